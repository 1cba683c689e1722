import type { ReactNode } from 'react';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { Select } from '@/components/ui/Select';
import { toIso } from '@/domain/time';
import { serverNow } from '@/store/server/clock';

interface UnitChangeFieldsProps {
  oldUnit: string;
  newUnit: string;
  /** When the device changed. Null if it has not, and undefined until the user has said. */
  value: string | null | undefined;
  error: string | undefined;
  onChange(value: string | null): void;
}

export function UnitChangeFields({ oldUnit, newUnit, value, error, onChange }: UnitChangeFieldsProps): ReactNode {
  const options = [
    {
      value: false,
      label: 'The label was wrong',
      detail: `It always sent ${newUnit}. Stored readings keep their numbers`,
    },
    {
      value: true,
      label: 'The device has changed',
      detail: `It used to send ${oldUnit}. Older readings are converted`,
    },
  ];
  return (
    <>
      <Select
        label="Why the new unit?"
        hint="Either way, rules, marks and calculations keep their meaning."
        error={error}
        options={options}
        value={value === undefined ? undefined : value !== null}
        onChange={(hasChanged) => onChange(hasChanged ? toIso(serverNow()) : null)}
      />
      {!!value && <DateTimeField label={`It has sent ${newUnit} since`} value={value} onChange={onChange} />}
    </>
  );
}

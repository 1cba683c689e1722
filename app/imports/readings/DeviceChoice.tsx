import type { ReactNode } from 'react';

import { Select } from '@/components/ui/Select';
import { Notice } from '@/components/ui/States';
import { countOf } from '@/domain/measures/format';

import { useDeviceOptions } from './useDeviceOptions';

const SEVERAL = {
  value: 'several',
  label: 'Several devices',
  detail: "Each file's name, or its station column, says which",
  icon: 'table-column',
} as const;

const BY_COLUMN = { value: 'column', label: 'Those in its station column', icon: 'table-column' } as const;

interface DeviceChoiceProps {
  /** Without an id, the readings are of several devices. */
  chosen: { device_id?: string } | undefined;
  onChoose(deviceId: string | undefined): void;
}

/** For all the files. `named` has the device that each is named after. */
export function DeviceChoice({
  chosen,
  named,
  onChoose,
}: DeviceChoiceProps & { named: (string | undefined)[] }): ReactNode {
  const strays = named.filter((id) => id && chosen?.device_id && id !== chosen.device_id).length;
  return (
    <>
      <Select
        label="Device"
        placeholder="Whose readings are these?"
        options={useDeviceOptions(SEVERAL)}
        value={chosen && (chosen.device_id ?? SEVERAL.value)}
        onChange={(value) => onChoose(value === SEVERAL.value ? undefined : value)}
      />
      {strays > 0 && (
        <Notice
          tone="warning"
          text={`${countOf(strays, 'file is', 'files are')} named after another device, but would be added to this one.`}
        />
      )}
    </>
  );
}

export function FileDeviceChoice({ chosen, onChoose }: DeviceChoiceProps): ReactNode {
  return (
    <Select
      label="This file goes to"
      placeholder="Choose its device"
      options={useDeviceOptions(BY_COLUMN)}
      value={chosen && (chosen.device_id ?? BY_COLUMN.value)}
      onChange={(value) => onChoose(value === BY_COLUMN.value ? undefined : value)}
    />
  );
}

import { rawTimeZones } from '@vvo/tzdb';
import { once, sortBy, uniqBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { deviceTimeZone } from '@/store/platform/timeZone';

import type { FieldBinding } from './form/Fields';
import type { Option } from './ui/Choices';
import { Select } from './ui/Select';
import type { FieldProps } from './ui/TextField';

function optionOf(zone: string, detail?: string): Option<string> {
  return { value: zone, label: zone.replaceAll('_', ' '), detail };
}

// Hermes has no `Intl.supportedValuesOf`. The country and cities are there to be searched.
const knownZones = once(() =>
  sortBy(rawTimeZones, ['name']).map((zone) =>
    optionOf(zone.name, `${zone.countryName} · ${zone.mainCities.join(', ')}`),
  ),
);

interface TimeZoneSelectProps extends Partial<FieldProps> {
  value: string | undefined;
  onChange(zone: string): void;
  placeholder?: string;
  /** Choices to put above all the others. */
  leading?: Option<string>[];
}

/** The chosen zone and the phone's own come first. */
export function TimeZoneSelect({ label = 'Time zone', value, leading, ...props }: TimeZoneSelectProps): ReactNode {
  const options = useMemo(() => {
    const first = [value || deviceTimeZone(), deviceTimeZone(), 'UTC'].map(
      (zone) => knownZones().find((option) => option.value === zone) ?? optionOf(zone),
    );
    return uniqBy([...(leading ?? []), ...first, ...knownZones()], (option) => option.value);
  }, [value, leading]);
  return <Select label={label} value={value} options={options} {...props} />;
}

export function FormTimeZone<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FieldBinding<Values, Output> & Omit<TimeZoneSelectProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return <TimeZoneSelect value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}

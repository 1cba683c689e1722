import type { ReactNode } from 'react';
import { get, useController } from 'react-hook-form';

import { unitOptions } from '@/components/options';
import { Select } from '@/components/ui/Select';
import { TANK_SENSOR_NAMES, TANK_SENSORS, tankSensorChannel, type TankSensor } from '@/domain/calculations/tanks';
import { QUANTITIES } from '@/domain/measures/quantities';
import { useUnits } from '@/hooks/useSession';

import { TankSizeFields, type TankSize } from '../calculations/TankSizeFields';
import type { DeviceForm } from './form';

const SENSOR_OPTIONS = [
  { value: null, label: 'How full it is, in %' },
  ...TANK_SENSORS.map((value) => ({ value, label: TANK_SENSOR_NAMES[value].label })),
];

/** For a new tank or trough. Few sensors send per cent, so the level is usually calculated from what they do send. */
export function TankSensorFields({ form }: { form: DeviceForm }): ReactNode {
  const system = useUnits();
  const { field, formState } = useController({ control: form.control, name: 'channels' });
  const index = field.value.findIndex(({ quantity }) => quantity === 'tank_level');
  if (index < 0) return null;
  const level = field.value[index];
  if (level.calculation && level.calculation.type !== 'tank') return null;
  const tank = level.calculation;
  const sensor = field.value.find(({ key }) => key === tank?.inputs.value);
  const measures = TANK_SENSORS.find((quantity) => quantity === sensor?.quantity);

  function chooseSensor(quantity: TankSensor | null, unit?: string): void {
    const added = quantity && tankSensorChannel(quantity, unit ?? QUANTITIES[quantity][system]);
    const size = quantity === measures ? tank : { empty: quantity === 'distance' ? null : 0, full: null };
    const calculation = added && { ...size, type: 'tank', inputs: { value: added.key }, input_units: undefined };
    const others = field.value.filter((channel) => channel !== sensor);
    field.onChange(
      others.flatMap((channel): object[] =>
        channel === level ? [{ ...level, calculation }, ...(added ? [added] : [])] : [channel],
      ),
    );
  }

  function resize(size: TankSize): void {
    field.onChange(
      field.value.map((channel) => (channel === level ? { ...level, calculation: { ...tank, ...size } } : channel)),
    );
  }

  return (
    <>
      <Select
        label="The sensor measures"
        placeholder={sensor?.label}
        options={SENSOR_OPTIONS}
        value={tank ? measures : null}
        onChange={(chosen) => chooseSensor(chosen)}
      />
      {sensor && measures && (
        <Select
          label="Unit that it sends"
          options={unitOptions(measures, sensor.unit)}
          value={sensor.unit}
          onChange={(unit) => chooseSensor(measures, unit)}
        />
      )}
      {tank && (
        <TankSizeFields
          value={tank}
          unit={tank.input_units?.value ?? sensor?.unit}
          errorOf={(name) => get(formState.errors, `channels.${index}.calculation.${name}.message`)}
          onChange={resize}
        />
      )}
    </>
  );
}

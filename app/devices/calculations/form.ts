// The editor's fields, and the calculation that they stand for.
import { isNil, pick, pickBy } from 'es-toolkit';
import { z } from 'zod';

import { channelWithKey } from '@/domain/calculations/inputs';
import { parsePastedTable } from '@/domain/calculations/pastedTable';
import { calculationSchema, type Calculation, type CalculationType } from '@/domain/calculations/schemas';
import { suggestedInputs } from '@/domain/calculations/suggest';
import { TANK_SENSORS, type TankSensor } from '@/domain/calculations/tanks';
import { CALCULATION_TYPES, STANDARD_WIND_HEIGHT_M } from '@/domain/calculations/types';
import { channelSpecSchema, type ChannelSpec } from '@/domain/devices/schemas';
import { nameField } from '@/domain/fields';
import { withDecimalMark } from '@/domain/locale';
import type { Quantity } from '@/domain/measures/quantities';
import { findUnit, type UnitSystem } from '@/domain/measures/units';
import { siteSchema } from '@/domain/sites/schemas';
import type { AppForm } from '@/hooks/useAppForm';

import type { TankSize } from './TankSizeFields';

const TWO_POINTS = ['low_in', 'low_out', 'high_in', 'high_out'] as const;
type NumberName =
  | (typeof TWO_POINTS)[number]
  | 'gain'
  | 'offset'
  | 'log_offset'
  | 'depth_cm'
  | 'wind_height_m'
  | 'base'
  | 'cap'
  | 'elevation_m';

export interface CalculationValues extends TankSize, Partial<Record<NumberName, number | null>> {
  type: CalculationType;
  inputs: Record<string, string | undefined>;
  label: string;
  unit: string;
  quantity: Quantity | null;
  from: string | null;
  sensor: TankSensor;
  /** For a tank's input that does not say yet what it measures. */
  sensor_unit?: string;
  /** Those typed here, for a root zone's sensors. */
  depths: Pick<ChannelSpec, 'key' | 'depth_cm'>[];
  scale_by: 'points' | 'gain';
  /** As pasted. */
  points: string;
  is_rating: boolean;
  expression: string;
  adds_alarm: boolean;
}

export type CalculationOutput = CalculationValues & { calculation: Calculation };
export type CalculationForm = AppForm<CalculationValues, CalculationOutput>;
export type FindInput = (reference: string | undefined) => ChannelSpec | undefined;

export function sensorOf(input: ChannelSpec | undefined): TankSensor {
  return TANK_SENSORS.find((quantity) => quantity === input?.quantity) ?? 'water_level';
}

/** It has no unit, or was taken for per cent although it is a depth or a distance. */
export function needsSensorUnit(input: ChannelSpec | undefined): boolean {
  return input !== undefined && !input.calculation && (!input.unit || input.quantity === 'tank_level');
}

export function depthOf(sensor: ChannelSpec, { depths }: CalculationValues): ChannelSpec['depth_cm'] {
  return (depths.find(({ key }) => key === sensor.key) ?? sensor).depth_cm;
}

/** The fields that begin anew with each type. */
export function valuesForType(
  type: CalculationType,
  channels: ChannelSpec[],
): Pick<CalculationValues, 'type' | 'inputs' | 'label' | 'sensor' | 'empty' | 'base'> {
  const inputs = suggestedInputs(type, channels);
  const lead = channelWithKey(channels, Object.values(inputs).at(0) ?? '');
  const sensor = sensorOf(lead);
  const { label, gives } = CALCULATION_TYPES[type];
  return {
    type,
    inputs,
    label: gives ? label : '',
    sensor,
    empty: sensor === 'distance' ? null : 0,
    base: lead?.unit === '°F' ? 50 : 10,
  };
}

/** What a table starts as once it is known to be a river's rating. */
export function ratingValues(system: UnitSystem): Partial<CalculationValues> {
  return { is_rating: true, label: 'Flow', quantity: 'flow', unit: system === 'us' ? 'cfs' : 'm³/s' };
}

export function startingValues(
  type: CalculationType,
  channels: ChannelSpec[],
  edited?: ChannelSpec,
): CalculationValues {
  const blank: CalculationValues = {
    ...valuesForType(type, channels),
    unit: '',
    quantity: null,
    from: null,
    depths: [],
    scale_by: 'points',
    points: '',
    is_rating: false,
    expression: '',
    wind_height_m: STANDARD_WIND_HEIGHT_M,
    adds_alarm: true,
  };
  if (!edited?.calculation) return blank;
  const { calculation } = edited;
  const inputs: CalculationValues['inputs'] = calculation.inputs;
  return {
    ...blank,
    ...calculation,
    ...pick(edited, ['label', 'unit', 'quantity']),
    inputs:
      calculation.type === 'et0'
        ? { ...inputs, humidity: inputs.dew_point ?? inputs.humidity, dew_point: undefined }
        : inputs,
    from: calculation.from ?? null,
    sensor:
      calculation.type === 'tank' && calculation.empty > calculation.full
        ? 'distance'
        : sensorOf(channelWithKey(channels, inputs.value ?? '')),
    scale_by: 'gain',
    points:
      calculation.type === 'table'
        ? calculation.points.map((row) => row.map(withDecimalMark).join('\t')).join('\n')
        : '',
    is_rating: calculation.type === 'table' && typeof calculation.log_offset === 'number',
  };
}

const twoPointsSchema = z
  .record(z.enum(TWO_POINTS), z.number('Enter a number'))
  .refine((ends) => ends.low_in !== ends.high_in, { path: ['high_in'], error: 'Use two different readings' })
  .transform((ends) => {
    const gain = (ends.high_out - ends.low_out) / (ends.high_in - ends.low_in);
    return { gain, offset: ends.low_out - gain * ends.low_in };
  });

const descriptionSchema = z.object({
  label: nameField,
  unit: channelSpecSchema.shape.unit,
  elevation_m: siteSchema.shape.elevation_m,
});

type Problem = Pick<z.core.$ZodIssue, 'path' | 'message'>;

function depthProblems(values: CalculationValues, find: FindInput): Problem[] {
  return Object.entries(values.inputs).flatMap(([role, reference]) => {
    const sensor = find(reference);
    const depth = sensor && depthOf(sensor, values);
    const message = isNil(depth)
      ? 'Enter its depth'
      : channelSpecSchema.shape.depth_cm.safeParse(depth).error?.issues[0].message;
    return message ? { path: ['inputs', role], message } : [];
  });
}

/** The settings that the editor asks for in other terms than the API's. */
function translatedSettings(values: CalculationValues, find: FindInput): object | Problem[] {
  const { type, inputs, empty, full } = values;
  if (type === 'scale' && values.scale_by === 'points') {
    const { data, error } = twoPointsSchema.safeParse(pick(values, TWO_POINTS));
    return error ? error.issues : data;
  }
  if (type === 'scale') return { gain: values.gain ?? 1, offset: values.offset ?? 0 };
  if (type === 'table') {
    const points = parsePastedTable(values.points);
    if (typeof points === 'string') return [{ path: ['points'], message: points }];
    return { points, log_offset: values.is_rating ? (values.log_offset ?? 0) : undefined };
  }
  if (type === 'root_zone') {
    const problems = depthProblems(values, find);
    if (problems.length > 0) return problems;
  }
  if (type === 'et0' && findUnit('temperature', find(inputs.humidity)?.unit ?? ''))
    return { inputs: { ...inputs, humidity: undefined, dew_point: inputs.humidity } };
  if (type === 'tank' && needsSensorUnit(find(inputs.value)) && !values.sensor_unit && find(inputs.value)?.quantity)
    return [{ path: ['sensor_unit'], message: 'Choose one' }];
  if (type === 'tank' && typeof empty === 'number' && typeof full === 'number') {
    const isDistance = values.sensor === 'distance';
    if (isDistance ? full > empty : full < empty)
      return [{ path: ['full'], message: `This sensor reads ${isDistance ? 'less' : 'more'} when the tank is full` }];
  }
  return {};
}

/** Settings keep the unit in which they were first typed, for as long as their input is the same. */
export function typedUnits(
  { inputs }: CalculationValues,
  edited: ChannelSpec | undefined,
): Record<string, string | undefined> {
  const before: CalculationValues['inputs'] = edited?.calculation?.inputs ?? {};
  return pickBy(edited?.calculation?.input_units ?? {}, (_unit, role) => inputs[role] === before[role]);
}

export function calculationOf(
  values: CalculationValues,
  find: FindInput,
  edited?: ChannelSpec,
): Calculation | Problem[] {
  const translated = translatedSettings(values, find);
  if (Array.isArray(translated)) return translated;
  const { data, error } = calculationSchema.safeParse({
    ...values,
    ...translated,
    input_units: typedUnits(values, edited),
  });
  return error ? error.issues : data;
}

export function calculationFormSchema(
  find: FindInput,
  edited?: ChannelSpec,
): z.ZodType<CalculationOutput, CalculationValues> {
  return z.custom<CalculationValues>().transform((values, context) => {
    const calculation = calculationOf(values, find, edited);
    const problems = [
      ...(Array.isArray(calculation) ? calculation : []),
      ...(descriptionSchema.safeParse(values).error?.issues ?? []),
    ];
    for (const { path, message } of problems) context.addIssue({ code: 'custom', path, message });
    return Array.isArray(calculation) ? z.NEVER : { ...values, calculation };
  });
}

export function setValues(form: CalculationForm, changes: Partial<CalculationValues>): void {
  for (const [name, value] of Object.entries(changes))
    form.setValue(name as keyof CalculationValues, value, { shouldDirty: true });
  if (form.formState.isSubmitted) void form.trigger();
}

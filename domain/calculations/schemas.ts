import * as z from 'zod';

import { textField, timeField } from '../fields';
import { formulaProblem } from './methods/formula';
import { tableProblem } from './methods/table';
import { TANK_SHAPES } from './methods/tank';

export const MAX_INPUTS = 24;
export const MAX_EARLIER_CALCULATIONS = 100;
const MAX_TABLE_ROWS = 5000;

const inputField = z
  .string('Choose a channel')
  .pipe(textField(100).min(1, 'Choose a channel'))
  .describe("A channel's id, or the key of a channel of the same device");

const namedInputs = z
  .record(textField(100).min(1), inputField)
  .refine((inputs) => Object.keys(inputs).length > 0, 'Choose at least one channel')
  .refine((inputs) => Object.keys(inputs).length <= MAX_INPUTS, `Use at most ${MAX_INPUTS} inputs`);
const oneInput = z.object({ value: inputField });
const temperatureInput = z.object({ temperature: inputField });
const airInputs = temperatureInput.extend({ humidity: inputField });
const weatherInputs = temperatureInput
  .extend({
    humidity: inputField.optional(),
    dew_point: inputField.optional(),
    wind: inputField,
    radiation: inputField,
  })
  .refine((inputs) => inputs.humidity ?? inputs.dew_point, {
    path: ['humidity'],
    error: 'Choose a humidity or a dew point',
  });

const numberField = z.number('Enter a number');

function settings<Type extends string, Inputs extends z.ZodType, Shape extends z.ZodRawShape>(
  type: Type,
  inputs: Inputs,
  shape: Shape,
) {
  return z.object({
    type: z.literal(type),
    inputs,
    input_units: z
      .record(textField(100), textField(20))
      .optional()
      .describe('The unit in which the settings take each input. By default the one that it has when they are saved'),
    from: timeField
      .nullish()
      .describe('Earlier readings keep the settings that they had. By default the first reading'),
    ...shape,
  });
}

export const calculationSchema = z.discriminatedUnion('type', [
  settings('tank', oneInput, {
    empty: numberField,
    full: numberField,
    shape: z.enum(TANK_SHAPES).optional(),
    capacity_l: numberField.positive('Use more than 0').nullish(),
  }).refine(({ empty, full }) => empty !== full, { path: ['full'], error: 'Full and empty cannot read the same' }),
  settings('scale', oneInput, { gain: numberField.optional(), offset: numberField.optional() }),
  settings('table', oneInput, {
    points: z
      .array(z.tuple([numberField, numberField]))
      .min(2, 'Give at least two rows')
      .max(MAX_TABLE_ROWS, 'Give at most 5,000 rows'),
    log_offset: numberField.nullish(),
  }).superRefine((table, context) => {
    const message = tableProblem(table);
    if (message) context.addIssue({ code: 'custom', path: ['points'], message });
  }),
  settings('formula', namedInputs, { expression: textField(500).min(1, 'Enter a formula') }).superRefine(
    ({ expression, inputs }, context) => {
      const message = context.issues.length === 0 && formulaProblem(expression, Object.keys(inputs));
      if (message) context.addIssue({ code: 'custom', path: ['expression'], message });
    },
  ),
  settings('root_zone', namedInputs, { depth_cm: numberField.positive('Use more than 0').max(10_000) }),
  settings('dew_point', airInputs, {}),
  settings('wet_bulb', airInputs, {}),
  settings('delta_t', airInputs, {}),
  settings('vpd', airInputs, {}),
  settings('et0', weatherInputs, {
    wind_height_m: numberField.min(0.5, 'Use at least 0.5 m').max(100, 'Use at most 100 m').optional(),
  }),
  settings('degree_days', temperatureInput, { base: numberField, cap: numberField.nullish() }).refine(
    ({ base, cap }) => base < (cap ?? Infinity),
    { path: ['cap'], error: 'The cap must be above the base' },
  ),
  settings('chill_hours', temperatureInput, {}),
  settings('chill_portions', temperatureInput, {}),
]);
export type Calculation = z.infer<typeof calculationSchema>;
export type CalculationType = Calculation['type'];
export type CalculationOf<Type extends CalculationType> = Extract<Calculation, { type: Type }>;

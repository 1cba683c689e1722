import * as z from 'zod';

import { FLAGS } from '../calculations/flags';
import { calculationSchema, MAX_EARLIER_CALCULATIONS } from '../calculations/schemas';
import { idField, latField, lonField, nameField, textField, timeField } from '../fields';
import { MARK_STYLE_NAMES } from '../marks/marks';
import { CHANNEL_KINDS, QUANTITY_NAMES } from '../measures/quantities';
import { channelIdField } from './channelId';
import { ALERT_LEVELS, STATUSES } from './status';

export const MAX_CHANNELS = 200;
export const MAX_CHANNEL_KEY_LENGTH = 100;
export const MAX_ALIASES = 20;
export const MAX_TAGS = 50;
export const DEFAULT_INTERVAL_S = 900;

export const DEVICE_TYPES = {
  sensor: { label: 'Sensor', icon: 'access-point' },
  weather_station: { label: 'Weather station', icon: 'weather-partly-cloudy' },
  pump: { label: 'Pump', icon: 'pump' },
  irrigation: { label: 'Irrigation', icon: 'sprinkler-variant' },
  other: { label: 'Other', icon: 'chip' },
} as const;
export type DeviceType = keyof typeof DEVICE_TYPES;
export const DEVICE_TYPE_NAMES = Object.keys(DEVICE_TYPES) as [DeviceType, ...DeviceType[]];

export const intervalField = z
  .number()
  .int()
  .min(1, 'Use at least 1 second')
  .max(31 * 86_400, 'Use at most 31 days');
export const tagsField = z.array(textField(40).min(1)).max(MAX_TAGS, `Use at most ${MAX_TAGS} tags`);

/** What only some channels have. Null clears one, and one that is not set is neither stored nor sent. */
export const channelExtrasSchema = z.object({
  depth_cm: z.number().min(0, 'Use a depth of 0 or more').max(100_000).nullish().describe('How deep the sensor lies'),
  low_mark: z.number().nullish().describe("Refill, empty or normal, in the channel's unit"),
  high_mark: z.number().nullish().describe("Full or flood, in the channel's unit"),
  mark_style: z.enum(MARK_STYLE_NAMES).nullish().describe('Names the marks and their bad side, if not by the quantity'),
  max_rise_per_hour: z
    .number()
    .positive('Use more than 0')
    .nullish()
    .describe("A counter's faster rise is flagged and not counted, in the channel's unit"),
  rules_judge_rise: z.boolean().nullish().describe("Rules judge a counter's rise within one interval, not its total"),
  alias_units: z
    .record(textField(MAX_CHANNEL_KEY_LENGTH), textField(20))
    .refine((units) => Object.keys(units).length <= MAX_ALIASES, `Give at most ${MAX_ALIASES}`)
    .nullish()
    .describe('The unit of each alias that is sent in another one, and converted'),
  from_device: z.boolean().nullish().describe('A message made or described it'),
  not_sent: z.boolean().nullish().describe('An admin has said that none of the fields that arrived is this channel'),
  calculation: calculationSchema.nullish().describe('How it is worked out from other channels'),
  earlier_calculations: z
    .array(calculationSchema)
    .max(MAX_EARLIER_CALCULATIONS)
    .nullish()
    .describe('The settings that apply before the date of the present ones. Kept by the server'),
  part_of: channelIdField.nullish().describe('The meter that counts this water or energy too'),
});

/** A channel without its id, so that devices of one make share a single list. See `channelIdOf`. */
export const channelSpecSchema = z.object({
  slot: z.number().int().describe('The number of the channel within its device; never used twice'),
  key: textField(MAX_CHANNEL_KEY_LENGTH).min(1, 'Enter the key that the device sends'),
  label: textField(120),
  unit: textField(20),
  kind: z.enum(CHANNEL_KINDS),
  quantity: z.enum(QUANTITY_NAMES).nullable(),
  expected_interval_s: intervalField.nullable(),
  aliases: z
    .array(textField(MAX_CHANNEL_KEY_LENGTH).min(1))
    .max(MAX_ALIASES)
    .describe('Other keys that feed this channel'),
  ...channelExtrasSchema.shape,
});
export type ChannelSpec = z.infer<typeof channelSpecSchema>;

/** What an admin sets on a device. The first channel is the main one, whose value the pin shows. */
export const deviceProfileSchema = z.object({
  id: idField,
  site_id: idField,
  name: nameField,
  type: z.enum(DEVICE_TYPE_NAMES),
  expected_interval_s: intervalField,
  lat: latField.nullable(),
  lon: lonField.nullable(),
  external_id: textField(120).nullable(),
  tags: tagsField,
  template_id: textField(120).nullable(),
  maintenance_until: timeField.nullable(),
  archived: z.boolean(),
  channels: z.array(channelSpecSchema).max(MAX_CHANNELS),
});
export type DeviceProfile = z.infer<typeof deviceProfileSchema>;

const flagField = z.enum(FLAGS).describe("Why a calculated channel's newest input gave no ordinary value");
const progressField = z.number().describe('The per cent of its history that is worked out, until all is');

/** What readings set on a device. Times are epoch milliseconds; `values` and `times` are indexed by channel slot. */
export const deviceStateSchema = z.object({
  id: idField,
  version: z.number(),
  status: z.enum(STATUSES),
  alert_level: z.enum(ALERT_LEVELS).describe('The status that open alerts alone would give'),
  blind: z.boolean().describe('A rule watches a channel that gets no data'),
  last_seen_at: z.number().nullable(),
  values: z.array(z.number().nullable()),
  times: z.array(z.number().nullable()),
  fix: z.tuple([latField, lonField]).optional().describe('The last position that the device reported'),
  failed_at: z
    .record(z.string(), z.number())
    .optional()
    .describe('By slot: when a channel sent what no working probe can, if it has sent nothing good since'),
  flags: z.record(z.string(), flagField).optional().describe('By slot'),
  calculating: z.record(z.string(), progressField).optional().describe('By slot'),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

export const channelSchema = channelSpecSchema.extend({
  id: z.string(),
  device_id: idField,
  last_value: z.number().nullable(),
  last_at: timeField.nullable(),
  flag: flagField.optional(),
  calculating: progressField.optional(),
});
export type Channel = z.infer<typeof channelSchema>;

export const deviceSchema = deviceProfileSchema.extend({
  org_id: idField,
  status: z.enum(STATUSES),
  last_seen_at: timeField.nullable(),
  channels: z.array(channelSchema),
});
export type Device = z.infer<typeof deviceSchema>;

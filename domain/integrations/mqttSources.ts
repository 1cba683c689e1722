import * as z from 'zod';

import { defineCall } from '../call';
import { idField, pageOf, pageQuery, textField, timeField } from '../fields';
import { patchOf } from '../patches';
import { ID_LEVEL, topicFault } from './mqttTopics';

export const MQTT_FORMATS = {
  json: { label: 'JSON', usualTopic: `sensors/${ID_LEVEL}` },
  chirpstack: { label: 'ChirpStack', usualTopic: 'application/+/device/+/event/+' },
  'things-stack': { label: 'The Things Stack', usualTopic: 'v3/+/devices/+/up' },
} as const;
export type MqttFormat = keyof typeof MQTT_FORMATS;
export const MQTT_FORMAT_NAMES = Object.keys(MQTT_FORMATS) as [MqttFormat, ...MqttFormat[]];

const sourceFields = z.object({
  name: textField(120).describe("The URL's host when empty"),
  url: textField(300)
    .check(
      z.url({ protocol: /^mqtts?$/, hostname: /./, error: 'Enter an address that starts with mqtts:// or mqtt://' }),
    )
    .refine((url) => !url.includes('@'), 'Put the username and the password in their own fields'),
  username: textField(300),
  password: z
    .string()
    .max(2000, 'Use at most 2000 characters')
    .regex(/^[^\0]*$/, 'Remove the NUL character')
    .describe('It is never shown again'),
  topic: textField(500)
    .min(1, 'Enter a topic')
    .superRefine((topic, context) => {
      const fault = topicFault(topic);
      if (fault) context.addIssue(fault);
    })
    .describe(`With the format json, the level written ${ID_LEVEL} is the device's external id`),
  format: z.enum(MQTT_FORMAT_NAMES),
  enabled: z.boolean(),
});

export const newMqttSourceSchema = sourceFields
  .extend({
    id: idField.optional(),
    name: sourceFields.shape.name.default(''),
    username: sourceFields.shape.username.default(''),
    password: sourceFields.shape.password.default(''),
    format: sourceFields.shape.format.default('json'),
    enabled: z.boolean().default(true),
  })
  .refine(({ format, topic }) => format !== 'json' || topic.includes(ID_LEVEL), {
    path: ['topic'],
    error: `Write ${ID_LEVEL} where the topic names the device, as in tele/${ID_LEVEL}/SENSOR`,
  });

const mqttSourceSchema = sourceFields.omit({ password: true }).extend({
  id: idField,
  org_id: idField,
  has_password: z.boolean(),
  state: z.enum(['connecting', 'connected', 'failing', 'off']),
  problem: z.string().nullable().describe('Why it is failing, or what the connection lacks'),
  last_message_at: timeField.nullable().describe('To the minute'),
  last_unreadable: z.string().nullable().describe('The topic and the fault of the last message that could not be read'),
});
export type MqttSource = z.infer<typeof mqttSourceSchema>;

const shared = { access: 'admin', topics: ['mqtt-sources'] } as const;

export const createMqttSource = defineCall({
  ...shared,
  method: 'POST',
  path: '/mqtt-sources',
  summary: 'Subscribe to a topic of your own MQTT broker',
  body: newMqttSourceSchema,
  response: mqttSourceSchema,
});

export const listMqttSources = defineCall({
  ...shared,
  method: 'GET',
  path: '/mqtt-sources',
  summary: 'List MQTT sources by name, with the state of each',
  query: pageQuery,
  response: pageOf(mqttSourceSchema),
});

export const getMqttSource = defineCall({
  ...shared,
  method: 'GET',
  path: '/mqtt-sources/:id',
  summary: 'Read an MQTT source',
  response: mqttSourceSchema,
});

export const updateMqttSource = defineCall({
  ...shared,
  method: 'PATCH',
  path: '/mqtt-sources/:id',
  summary: 'Change an MQTT source. Another host needs the password again',
  body: patchOf(sourceFields),
  response: mqttSourceSchema,
});

export const deleteMqttSource = defineCall({
  ...shared,
  method: 'DELETE',
  path: '/mqtt-sources/:id',
  summary: 'Stop subscribing. Its devices and their readings stay',
});

import * as z from 'zod';

import { defineCall } from '../call';
import { deviceSchema } from '../devices/schemas';
import { idField, MAX_PAGE_SIZE, pageOf, pageQuery, timeField } from '../fields';
import { ingestResultSchema } from '../readings/calls';
import { chirpStackSchema, thingsStackSchema } from './uplinks';

export const postThingsStackUplink = defineCall({
  method: 'POST',
  path: '/ingest/things-stack',
  summary: 'Take a webhook of The Things Stack v3. 202 means that its device is unknown or archived',
  access: 'integration_key',
  body: thingsStackSchema,
  response: ingestResultSchema,
});

export const postChirpStackEvent = defineCall({
  method: 'POST',
  path: '/ingest/chirpstack',
  summary: "Take an event of ChirpStack v4's HTTP integration. 202 means that its device is unknown or archived",
  access: 'integration_key',
  query: z.object({ event: z.string().default('up') }),
  body: chirpStackSchema,
  response: ingestResultSchema,
});

const unknownDeviceSchema = z.object({
  id: idField,
  external_id: z.string(),
  name: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  channel_keys: z.array(z.string()),
  last_seen_at: timeField,
});
export type UnknownDevice = z.infer<typeof unknownDeviceSchema>;

const topics = ['unknown-devices'];

export const listUnknownDevices = defineCall({
  method: 'GET',
  path: '/unknown-devices',
  summary: 'List the devices that a LoRaWAN server or an MQTT source reports and the organisation lacks',
  access: 'admin',
  query: pageQuery,
  response: pageOf(unknownDeviceSchema),
  topics,
});

export const addUnknownDevice = defineCall({
  method: 'POST',
  path: '/unknown-devices/:id/add',
  summary: 'Make it a device of a site, with the channels that it has sent',
  access: 'admin',
  body: z.object({ site_id: idField }),
  response: deviceSchema,
  topics,
});

export const addUnknownDevices = defineCall({
  method: 'POST',
  path: '/unknown-devices/add',
  summary: 'Make many of them devices of a site. Those that are no longer listed are passed over',
  access: 'admin',
  body: z.object({ ids: z.array(idField).max(MAX_PAGE_SIZE), site_id: idField }),
  response: z.object({ device_ids: z.array(idField) }),
  topics,
});

export const dismissUnknownDevice = defineCall({
  method: 'DELETE',
  path: '/unknown-devices/:id',
  summary: 'Take it off the list until its next uplink',
  access: 'admin',
  topics,
});

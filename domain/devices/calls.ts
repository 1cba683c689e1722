import { z } from 'zod';

import { defineCall } from '../call';
import { channelSpecSchema, deviceProfileSchema, deviceSchema, MAX_CHANNELS } from './schemas';

const newChannelSchema = channelSpecSchema.omit({ slot: true }).partial().required({ key: true });

export const createDevice = defineCall({
  method: 'POST',
  path: '/devices',
  summary: 'Create a device. Its key is shown only in this answer',
  access: 'admin',
  body: deviceProfileSchema
    .omit({ archived: true, maintenance_until: true })
    .extend({ channels: z.array(newChannelSchema).max(MAX_CHANNELS) })
    .partial()
    .required({ name: true, site_id: true }),
  response: deviceSchema.extend({ key: z.string().optional() }),
  secrets: ['key'],
});

export const getDevice = defineCall({
  method: 'GET',
  path: '/devices/:id',
  summary: 'Read a device with its status and latest values',
  access: 'viewer',
  response: deviceSchema,
});

import * as z from 'zod';

import { defineCall } from '../call';
import { idField, pageOf, pageQuery } from '../fields';
import { channelIdField } from './channelId';
import { channelDraftSchema, channelInputSchema, unitChangeSchema } from './channels';
import { channelSchema } from './schemas';

export const createChannel = defineCall({
  method: 'POST',
  path: '/channels',
  summary: 'Add a channel to a device',
  access: 'admin',
  body: channelInputSchema.omit({ slot: true }).extend({ device_id: idField }),
  response: channelSchema,
});

export const listChannels = defineCall({
  method: 'GET',
  path: '/channels',
  summary: 'List channels with their latest values, device by device',
  access: 'viewer',
  query: pageQuery.extend({ device_id: idField.optional() }),
  response: pageOf(channelSchema),
});

export const getChannel = defineCall({
  method: 'GET',
  path: '/channels/:id',
  summary: 'Read a channel with its latest value',
  access: 'viewer',
  response: channelSchema,
});

export const updateChannel = defineCall({
  method: 'PATCH',
  path: '/channels/:id',
  summary: "Change a channel. A new unit converts its rules' thresholds, and with convert_before its history too",
  access: 'admin',
  body: channelDraftSchema.partial().extend(unitChangeSchema.shape),
  response: channelSchema,
  topics: ['channels'],
});

export const deleteChannel = defineCall({
  method: 'DELETE',
  path: '/channels/:id',
  summary: 'Delete a channel with its readings and rules',
  access: 'admin',
  topics: ['channels'],
});

export const mergeChannel = defineCall({
  method: 'POST',
  path: '/channels/:id/merge',
  summary: "Point a channel's key at another channel of its device, which takes over its readings and rules",
  access: 'admin',
  body: z.object({ into: channelIdField }),
  response: channelSchema,
});

import * as z from 'zod';

import { notificationPolicySchema } from '../alerts/schemas';
import { defineCall } from '../call';
import { idField, idListField, nameField, pageOf, pageQuery, textField } from '../fields';
import { sharedMarksSchema } from '../marks/setting';
import { messageDetailSchema } from '../messages/calls';
import { lastMessageSchema } from '../readings/calls';
import { channelChangesSchema } from './channelChanges';
import { channelListSchema } from './channels';
import { templateAnswerSchema } from './pairing';
import { deviceProfileSchema, deviceSchema, MAX_CHANNELS, tagsField } from './schemas';
import { channelEditSchema } from './sharedEdits';
import { templateRulesField, templateSchema } from './templates';

const groupIdsField = z.array(idField).max(200);
const tagChanges = { add_tags: tagsField, remove_tags: tagsField };
const groupChanges = { add_group_ids: groupIdsField, remove_group_ids: groupIdsField };
const templateChange = {
  template_id: textField(120).min(1).describe('They take its type, channels and rules, and keep all of their own'),
  answers: z.array(templateAnswerSchema).max(MAX_CHANNELS).describe("Which field each of the template's channels is"),
  audience: notificationPolicySchema.describe("Who the template's new rules tell. By default the caller"),
};

export const createDevice = defineCall({
  method: 'POST',
  path: '/devices',
  summary: 'Create a device, taking what is not given from its template. Its key is shown only in this answer',
  access: 'admin',
  body: deviceProfileSchema
    .omit({ archived: true, maintenance_until: true })
    .extend({
      channels: channelListSchema,
      group_ids: groupIdsField,
      rules: templateRulesField,
      audience: notificationPolicySchema.describe('Who the rules tell, and how. By default the caller'),
    })
    .partial()
    .required({ name: true, site_id: true }),
  response: deviceSchema.extend({ key: z.string().optional() }),
  secrets: ['key'],
});
export type NewDevice = Omit<z.output<typeof createDevice.body>, 'audience'>;

export const listDevices = defineCall({
  method: 'GET',
  path: '/devices',
  summary: 'List devices by name',
  access: 'viewer',
  query: pageQuery.extend({
    q: textField(120).optional(),
    site_id: idField.optional(),
    external_id: textField(120).optional(),
    archived: z.stringbool().optional(),
  }),
  response: pageOf(deviceSchema),
});

export const getDevice = defineCall({
  method: 'GET',
  path: '/devices/:id',
  summary: 'Read a device with its status and latest values',
  access: 'viewer',
  response: deviceSchema,
});

export const updateDevice = defineCall({
  method: 'PATCH',
  path: '/devices/:id',
  summary: 'Change a device',
  access: 'admin',
  body: deviceProfileSchema
    .omit({ id: true, template_id: true })
    .extend({
      channels: channelListSchema.describe('Matched by slot, or else by key. Channels that are left out are kept'),
      remove_slots: z.array(z.int()).max(MAX_CHANNELS).describe('Channels to delete, with their readings and rules'),
      ...channelChangesSchema.shape,
      ...tagChanges,
      ...groupChanges,
    })
    .partial(),
  response: deviceSchema,
  topics: ['channels'],
});
export type DeviceChanges = Omit<
  z.output<typeof updateDevice.body>,
  keyof typeof groupChanges | keyof typeof channelChangesSchema.shape
>;

export const deleteDevice = defineCall({
  method: 'DELETE',
  path: '/devices/:id',
  summary: 'Delete a device with its readings, rules and alerts',
  access: 'admin',
  topics: ['rules', 'channels'],
});

export const updateDevices = defineCall({
  method: 'POST',
  path: '/devices/bulk',
  summary: 'Make one change to many devices: to all of them, or to none',
  access: 'admin',
  body: deviceProfileSchema
    .pick({ site_id: true, expected_interval_s: true, maintenance_until: true, archived: true })
    .extend({
      ...tagChanges,
      ...groupChanges,
      ...templateChange,
      marks: sharedMarksSchema,
      usual_marks: sharedMarksSchema.shape.quantity.describe(
        'Gives each channel of this quantity its own usual low and high as marks. `count` is then of the devices that got marks',
      ),
      channel_edits: z.array(channelEditSchema).max(MAX_CHANNELS).describe("One device's edits, to make on these too"),
    })
    .partial()
    .extend({ ids: idListField }),
  response: z.object({ count: z.number() }),
  topics: ['channels'],
});
export type BulkChanges = Omit<
  z.output<typeof updateDevices.body>,
  'ids' | 'usual_marks' | keyof typeof templateChange
>;

export const renewKey = defineCall({
  method: 'POST',
  path: '/devices/:id/key',
  summary: 'Give a device a new key, shown only in this answer. The old one stops working at once',
  access: 'admin',
  response: z.object({ key: z.string().optional() }),
  secrets: ['key'],
});

export const renewKeys = defineCall({
  method: 'POST',
  path: '/devices/keys',
  summary: 'Give many devices new keys, shown only in this answer',
  access: 'admin',
  body: z.object({ ids: idListField }),
  response: z.object({ keys: z.array(z.object({ id: idField, key: z.string() })).optional() }),
  secrets: ['keys'],
});

export const getLastMessage = defineCall({
  method: 'GET',
  path: '/devices/:id/last-message',
  summary: 'Read what became of the last message from a device',
  access: 'viewer',
  response: z.object({ last_message: lastMessageSchema.extend(messageDetailSchema.shape).nullable() }),
});

const TEMPLATES = { path: '/device-templates', access: 'admin', topics: ['templates'] } as const;
const TEMPLATE = { ...TEMPLATES, path: '/device-templates/:id' } as const;

export const createTemplate = defineCall({
  ...TEMPLATES,
  method: 'POST',
  summary: "Save a device's type, interval, channels and rules as a template",
  body: z.object({ id: idField.optional(), name: nameField, device_id: idField }),
  response: templateSchema,
});

export const listTemplates = defineCall({
  ...TEMPLATES,
  method: 'GET',
  summary: "List the organisation's own templates",
  query: pageQuery,
  response: pageOf(templateSchema),
});

export const getTemplate = defineCall({
  ...TEMPLATE,
  method: 'GET',
  summary: "Read a template, built in or the organisation's own",
  response: templateSchema,
});

export const renameTemplate = defineCall({
  ...TEMPLATE,
  method: 'PATCH',
  summary: 'Rename a template',
  body: z.object({ name: nameField }),
  response: templateSchema,
});

export const deleteTemplate = defineCall({
  ...TEMPLATE,
  method: 'DELETE',
  summary: 'Delete a template. Devices made from it stay as they are',
});

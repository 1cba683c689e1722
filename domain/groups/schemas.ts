import * as z from 'zod';

import { notificationPolicySchema, levelTestSchema, triggerSchema } from '../alerts/schemas';
import { DEVICE_TYPE_NAMES, tagsField } from '../devices/schemas';
import { STATUSES } from '../devices/status';
import { idField, idListField, nameField, textField } from '../fields';
import { QUANTITY_NAMES } from '../measures/quantities';
import { USE_NAMES } from '../sites/uses';

/** A device passes when it matches one value of every list that is not empty. A misspelt key is refused, as it would let all pass. */
export const deviceFilterSchema = z
  .strictObject({
    types: z.array(z.enum(DEVICE_TYPE_NAMES)).max(DEVICE_TYPE_NAMES.length),
    site_ids: idListField,
    project_ids: idListField,
    uses: z.array(z.enum(USE_NAMES)).max(USE_NAMES.length),
    tags: tagsField,
    quantities: z.array(z.enum(QUANTITY_NAMES)).max(QUANTITY_NAMES.length),
    statuses: z.array(z.enum(STATUSES)).max(STATUSES.length),
  })
  .partial();
export type DeviceFilter = z.infer<typeof deviceFilterSchema>;

export const groupSchema = z.object({
  id: idField,
  org_id: idField,
  name: nameField,
  device_ids: idListField,
  filter: deviceFilterSchema.nullable().describe('When set, the members are the devices that pass it'),
});
export type Group = z.infer<typeof groupSchema>;

/** A rule that each member of a group gets on every channel of the quantity, in that channel's own unit. */
export const groupRuleSchema = z.object({
  id: idField,
  group_id: idField,
  quantity: z.enum(QUANTITY_NAMES).nullable().describe('Null only for the condition `offline`'),
  unit: textField(20).describe("The unit of the threshold; by default the quantity's metric unit"),
  only_while: levelTestSchema
    .extend({ quantity: z.enum(QUANTITY_NAMES), unit: textField(20) })
    .nullish()
    .describe("Alerts open only while the member's channel of this quantity is above or below a threshold"),
  enabled: z.boolean(),
  ...triggerSchema.shape,
  ...notificationPolicySchema.shape,
});
export type GroupRule = z.infer<typeof groupRuleSchema>;

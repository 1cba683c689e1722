import * as z from 'zod';

import { alertSchema } from '../alerts/schemas';
import { defineCall } from '../call';
import { deviceStateSchema, type DeviceState } from '../devices/schemas';
import { idField, pageOf, pageQuery, textField } from '../fields';
import { ASSET_KINDS, estateSchema } from './protocol';

const assetKindField = z.enum(ASSET_KINDS);
const idsByKindField = z.partialRecord(assetKindField, z.array(idField));
const standingSchema = deviceStateSchema.pick({
  id: true,
  status: true,
  alert_level: true,
  blind: true,
  last_seen_at: true,
});

const catchUpSchema = z.object({
  reload: z.literal(false),
  now: z.number(),
  cursor: z.string(),
  upserts: estateSchema.partial().describe('What was made or changed since the cursor'),
  removed: idsByKindField,
  remaining: idsByKindField.describe('For a viewer of some sites: all the projects and groups that they still see'),
  counts: z
    .partialRecord(assetKindField, z.number())
    .describe('How many there are now. A copy that then holds another number must load the snapshot'),
  // A device's alerts stand beside its status, where compression finds their shared id.
  problems: z
    .array(standingSchema.extend({ alerts: z.array(alertSchema) }))
    .describe('Every device that is not OK, or has an open alert. All the others are OK'),
});
export type CatchUp = z.infer<typeof catchUpSchema>;

export const getChanges = defineCall({
  method: 'GET',
  path: '/changes',
  summary: 'Bring a snapshot up to date, but for its values',
  access: 'viewer',
  query: z.object({
    cursor: textField(10_000).default('').describe('The latest from the snapshot, this call or the live socket'),
  }),
  response: z.discriminatedUnion('reload', [
    catchUpSchema,
    z.object({ reload: z.literal(true).describe('The cursor cannot be followed, so load the snapshot') }),
  ]),
});

export const listStates = defineCall({
  method: 'GET',
  path: '/states',
  summary: 'List the latest values of the devices that have changed since a time',
  access: 'viewer',
  query: pageQuery.extend({
    since: z.coerce.number<number>().int().min(0).default(0).describe("Epoch milliseconds, by the server's clock"),
  }),
  response: pageOf(deviceStateSchema),
});

/** How a device stands when it is not among the `problems`. */
export const NO_PROBLEM = { status: 'ok', alert_level: 'ok', blind: false } as const;

export function hasProblem(state: DeviceState): boolean {
  return state.status !== 'ok' || state.blind || state.last_seen_at === null;
}

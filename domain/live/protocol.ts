import * as z from 'zod';

import { alertSchema } from '../alerts/schemas';
import { deviceProfileSchema, deviceStateSchema } from '../devices/schemas';
import { groupSchema } from '../groups/schemas';
import { lineSchema } from '../lines/schemas';
import { areaSchema, projectSchema, siteSchema } from '../sites/schemas';
import { SECOND } from '../time';

export const LIVE_PATH = '/live';

/** The server speaks at least this often, so a longer silence means that the connection is dead. */
export const HEARTBEAT_MS = 10 * SECOND;
/** How long routine values wait in low-data mode. Status changes and alerts never wait. */
export const LOW_DATA_SPACING_MS = 60 * SECOND;

export const CLOSE_CODES = { badMessage: 4400, signedOut: 4401, noAccess: 4403 } as const;

/** Everything that the app mirrors of one organisation. `alerts` holds only those not yet resolved. */
export const estateSchema = z.object({
  projects: z.array(projectSchema),
  sites: z.array(siteSchema),
  areas: z.array(areaSchema),
  lines: z.array(lineSchema),
  groups: z.array(groupSchema),
  devices: z.array(deviceProfileSchema),
  states: z.array(deviceStateSchema),
  alerts: z.array(alertSchema),
});
export type Estate = z.infer<typeof estateSchema>;
export type EstateKind = keyof Estate;
export const ESTATE_KINDS = estateSchema.keyof().options;

/** The client's first and only message. The token goes here because URLs end up in proxy logs. */
export const helloSchema = z.object({
  type: z.literal('hello'),
  token: z.string().max(200),
  org_id: z.guid().optional(),
  low_data: z.boolean().optional(),
});
export type Hello = z.infer<typeof helloSchema>;

export interface Changes {
  upserts: Partial<Estate>;
  removed: Partial<Record<EstateKind, string[]>>;
  /** The topics of calls whose answers have changed. */
  stale: string[];
}

/** `now` is the server's clock, against which ages are measured. */
export type ServerMessage =
  /** Changes flow from here on, so load the snapshot. Sent again whenever the caller's scope changes. */
  { type: 'ready'; now: number } | ({ type: 'changes'; now: number } & Changes) | { type: 'heartbeat'; now: number };

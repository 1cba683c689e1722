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

export const MOST_WATCHED = 400;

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

/** What people edit, and revisions follow. The rest of the estate changes with readings. */
export const ASSET_KINDS = ['projects', 'sites', 'areas', 'lines', 'groups', 'devices'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

export function isAssetKind(topic: string): topic is AssetKind {
  return (ASSET_KINDS as readonly string[]).includes(topic);
}

/** The client's first message. The token goes here because URLs end up in proxy logs. */
export const helloSchema = z.object({
  type: z.literal('hello'),
  token: z.string().max(200),
  org_id: z.guid().optional(),
  low_data: z.boolean().optional(),
  /**
   * Asks for routine values to be gathered for a few seconds, for packed states, and for longer messages as binary
   * frames of raw deflate. React Native's socket offers the standard `permessage-deflate` on Android, but not on iOS.
   */
  compact: z.boolean().optional(),
});
export type Hello = z.infer<typeof helloSchema>;

/** Asks for the states of these devices now. In low-data mode, only they get routine values from then on. */
export const watchSchema = z.object({
  type: z.literal('watch'),
  device_ids: z.union([z.array(z.guid()).max(MOST_WATCHED), z.literal('all')]),
});
export type Watch = z.infer<typeof watchSchema>;

export interface Changes {
  upserts: Partial<Estate>;
  removed: Partial<Record<EstateKind, string[]>>;
  /** The topics of calls whose answers have changed. */
  stale: string[];
  /** After edits: where a client that has applied every message since catching up now stands. */
  cursor?: string;
}

/** `now` is the server's clock, against which ages are measured. */
export type ServerMessage =
  /** Changes flow from here on, so catch up or load the snapshot. Sent again whenever the caller's scope changes. */
  { type: 'ready'; now: number } | ({ type: 'changes'; now: number } & Changes) | { type: 'heartbeat'; now: number };

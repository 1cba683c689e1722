import { MAX_PAGE_SIZE } from '@/domain/fields';
import { countOf } from '@/domain/measures/format';

import type { Db } from './database/types';
import { conflict } from './http/errors';

const MOST_IN_AN_ORGANISATION = {
  // Every member's phone holds a copy of these.
  sites: { most: 100_000, thing: 'site' },
  areas: { most: 100_000, thing: 'area' },
  lines: { most: 100_000, thing: 'line' },
  projects: { most: 5000, thing: 'project' },
  device_groups: { most: 5000, thing: 'group' },
  // The app reads each of these lists as one page.
  device_templates: { most: MAX_PAGE_SIZE, thing: 'template' },
  reports: { most: MAX_PAGE_SIZE, thing: 'report' },
  unknown_devices: { most: MAX_PAGE_SIZE, thing: 'unknown device' },
  webhooks: { most: 50, thing: 'webhook' },
  mqtt_sources: { most: 20, thing: 'MQTT source' },
  api_tokens: { most: 100, thing: 'API token' },
  integration_keys: { most: 100, thing: 'integration key' },
};
type LimitedTable = keyof typeof MOST_IN_AN_ORGANISATION;

export async function hasRoom(db: Db, table: LimitedTable, orgId: string, adding = 1): Promise<boolean> {
  const { most } = MOST_IN_AN_ORGANISATION[table];
  if (adding > most) return false;
  const rows = db.selectFrom(table).select('org_id').where('org_id', '=', orgId);
  const inTheWay = await rows
    .limit(1)
    .offset(most - adding)
    .executeTakeFirst();
  return !inTheWay;
}

/** Call it before inserting. */
export async function requireRoom(db: Db, table: LimitedTable, orgId: string, adding = 1): Promise<void> {
  const { most, thing } = MOST_IN_AN_ORGANISATION[table];
  if (!(await hasRoom(db, table, orgId, adding)))
    throw conflict('too_many', `An organisation can have at most ${countOf(most, thing)}. Delete some first.`);
}

/** Call it after inserting: it fails the transaction when the organisation now has too many. */
export function checkCount(db: Db, table: LimitedTable, orgId: string): Promise<void> {
  return requireRoom(db, table, orgId, 0);
}

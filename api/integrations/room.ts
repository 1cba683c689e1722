import type { Db } from '@/api/platform/database/types';
import { conflict } from '@/api/platform/http/errors';

const MOST_IN_AN_ORG = { webhooks: 50, api_tokens: 100, integration_keys: 100, unknown_devices: 1000 };
type LimitedTable = keyof typeof MOST_IN_AN_ORG;

export async function hasRoom(db: Db, table: LimitedTable, orgId: string): Promise<boolean> {
  const { count } = await db
    .selectFrom(table)
    .select(db.fn.countAll<number>().as('count'))
    .where('org_id', '=', orgId)
    .executeTakeFirstOrThrow();
  return count < MOST_IN_AN_ORG[table];
}

export async function requireRoom(db: Db, table: LimitedTable, orgId: string, noun: string): Promise<void> {
  if (!(await hasRoom(db, table, orgId)))
    throw conflict('limit', `An organisation has at most ${MOST_IN_AN_ORG[table]} ${noun}s. Remove one first.`);
}

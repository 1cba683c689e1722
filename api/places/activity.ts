import { randomUUID } from 'node:crypto';
import { isEqual, uniq } from 'es-toolkit';

import type { BulkInsert, Db, Tx } from '@/api/platform/database/types';
import { defineTask } from '@/api/platform/plans/steps';
import type { Scope } from '@/api/platform/scope';
import { listOf } from '@/domain/names';

const INSERT_ACTIVITY: BulkInsert = {
  table: 'activity',
  columns: { id: 'text', org_id: 'text', site_id: 'text', user_id: 'text', at: 'bigint', text: 'text' },
};

export interface ActivityEntry {
  site_id: string;
  text: string;
}

/** Notes who changed what at a site. The text follows the person's name, as in "added the device Bore pump 2". */
export async function recordActivity(tx: Tx, scope: Scope, entries: ActivityEntry[]): Promise<void> {
  await tx.bulkInsert(
    INSERT_ACTIVITY,
    entries.flatMap((entry) => [randomUUID(), scope.org_id, entry.site_id, scope.user_id, tx.now, entry.text]),
  );
  tx.announce({ topic: 'activity', org_id: scope.org_id });
}

export const activityStep = defineTask({
  kind: 'activity',
  smallestSlice: 500,
  apply: (tx, entries: ActivityEntry[], scope: Scope) => recordActivity(tx, scope, entries),
});

export const RENAMED_FROM = 'renamed the site from ';

/** The names that an organisation's sites have had, the oldest first. */
export async function formerSiteNames(db: Db, orgId: string): Promise<{ site_id: string; name: string }[]> {
  const renames = await db
    .selectFrom('activity')
    .select(['site_id', 'text'])
    .where('site_id', 'in', db.selectFrom('sites').select('id').where('org_id', '=', orgId))
    .where('text', 'like', `${RENAMED_FROM}%`)
    .orderBy('at')
    .execute();
  return renames.map(({ site_id, text }) => ({ site_id, name: text.slice(RENAMED_FROM.length) }));
}

/** The names of the parts that differ, as in "name, position and notes"; empty when none does. */
export function changedParts<Key extends string>(
  before: Partial<Record<NoInfer<Key>, unknown>>,
  after: Partial<Record<NoInfer<Key>, unknown>>,
  names: Record<Key, string>,
): string {
  const changed = (Object.keys(names) as Key[]).filter((key) => !isEqual(before[key], after[key]));
  return listOf(uniq(changed.map((key) => names[key])));
}

import { randomBytes } from 'node:crypto';

import { groupBy, sumBy, uniq } from 'es-toolkit';

import { isAssetKind, type AssetKind } from '@/domain/live/protocol';

import { lockName } from './queries';
import type { Change, Tx } from './types';

/** A revision's number counts the edits so far. An app that is further behind than this loads afresh. */
export const EDITS_REMEMBERED = 5000;

/** Things of one kind that a revision made, changed or deleted. */
export interface Edits {
  kind: AssetKind;
  ids: string[];
}

function editsIn(changes: Change[]): Edits[] {
  return Object.entries(groupBy(changes, ({ topic }) => topic)).map(([kind, ofKind]) => ({
    kind: kind as AssetKind,
    ids: uniq(ofKind.flatMap(({ ids }) => ids ?? [])),
  }));
}

async function addRevision(tx: Tx, orgId: string, edits: Edits[]): Promise<void> {
  await lockName(tx, `revision ${orgId}`);
  const latest = await tx.db
    .selectFrom('revisions')
    .select('number')
    .where('org_id', '=', orgId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const number = (latest?.number ?? 0) + sumBy(edits, ({ ids }) => ids.length);
  await tx.db
    .insertInto('revisions')
    .values({ org_id: orgId, number, stamp: randomBytes(9).toString('base64url'), edits: JSON.stringify(edits) })
    .execute();
  await tx.db
    .deleteFrom('revisions')
    .where('org_id', '=', orgId)
    .where('number', '<', number - EDITS_REMEMBERED)
    .execute();
}

/**
 * Gives a revision to each organisation whose assets a transaction has changed. This is its last step, so the lock is
 * held only over the commit, and revisions become visible in the order of their numbers.
 */
export async function recordRevisions(tx: Tx, changes: Change[]): Promise<void> {
  const ofAssets = changes.filter(({ topic, ids }) => ids && isAssetKind(topic));
  const byOrg = groupBy(ofAssets, (change) => String(change.org_id));
  for (const orgId of Object.keys(byOrg).sort()) await addRevision(tx, orgId, editsIn(byOrg[orgId]));
}

/** Apps may hold things that are newer than a backup, so restoring it ends all their cursors. */
export async function markRestored({ db, now }: Tx): Promise<void> {
  await db.updateTable('counters').set({ value: now }).where('name', '=', 'restored_at').execute();
}

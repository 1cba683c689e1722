import { hash } from 'node:crypto';

import { sumBy } from 'es-toolkit';

import { MIGRATIONS } from '@/api/migrations';
import { EDITS_REMEMBERED, type Edits } from '@/api/platform/database/revisions';
import type { Db } from '@/api/platform/database/types';
import { viewKey, type Scope } from '@/api/platform/scope';

/** Before an organisation's first revision, its number is 0 and its stamp is empty. */
interface Position {
  org_id: string;
  number: number;
  stamp: string;
}

export interface EditsSince {
  cursor: string;
  edits: (Edits & { org_id: string })[];
}

/** Of the scope's organisation, and of each that shares a site with it. */
async function latestPositions(db: Db, scope: Scope): Promise<Position[]> {
  const sharers = await db
    .selectFrom('sites')
    .select('org_id')
    .distinct()
    .where('id', 'in', scope.shared_site_ids)
    .execute();
  const rows = await db
    .selectFrom('orgs')
    .select(({ selectFrom }) => {
      const latest = selectFrom('revisions').whereRef('org_id', '=', 'orgs.id').orderBy('number', 'desc').limit(1);
      return ['id', latest.select('number').as('number'), latest.select('stamp').as('stamp')];
    })
    .where('id', 'in', [scope.org_id, ...sharers.map((sharer) => sharer.org_id)])
    .orderBy('id')
    .execute();
  return rows.map(({ id, number, stamp }) => ({ org_id: id, number: number ?? 0, stamp: stamp ?? '' }));
}

/** Changes with the scope, an upgrade or a restore. */
async function digestOf(db: Db, scope: Scope): Promise<string> {
  const restored = await db.selectFrom('counters').select('value').where('name', '=', 'restored_at').executeTakeFirst();
  const facts = JSON.stringify([viewKey(scope), Object.keys(MIGRATIONS).length, restored?.value]);
  return hash('sha256', facts, 'base64url').slice(0, 16);
}

/**
 * Revisions are named by their random stamps. Their numbers would tell how much was edited out of the caller's sight,
 * and are used again by a database that other tools have put back.
 */
function cursorOf(digest: string, positions: Position[]): string {
  return [digest, ...positions.map(({ stamp }) => stamp)].join('.');
}

async function numberOf(db: Db, orgId: string, stamp: string): Promise<number | undefined> {
  if (stamp === '') return 0;
  const revision = await db
    .selectFrom('revisions')
    .select('number')
    .where('org_id', '=', orgId)
    .where('stamp', '=', stamp)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return revision?.number;
}

/** Like `editsSince`, this needs the `db` of a snapshot. */
export async function currentCursor(db: Db, scope: Scope): Promise<string> {
  return cursorOf(await digestOf(db, scope), await latestPositions(db, scope));
}

/** Undefined if the cursor cannot be followed. The edits include things that the scope may not see. */
export async function editsSince(db: Db, scope: Scope, cursor: string): Promise<EditsSince | undefined> {
  const [digest, ...stamps] = cursor.split('.');
  const latest = await latestPositions(db, scope);
  if (stamps.length !== latest.length || digest !== (await digestOf(db, scope))) return undefined;
  const edits: EditsSince['edits'] = [];
  for (const [index, { org_id, number, stamp }] of latest.entries()) {
    if (stamps[index] === stamp) continue;
    const reached = await numberOf(db, org_id, stamps[index]);
    const room = EDITS_REMEMBERED - sumBy(edits, ({ ids }) => ids.length);
    if (reached === undefined || number - reached > room) return undefined;
    const revisions = await db
      .selectFrom('revisions')
      .select('edits')
      .where('org_id', '=', org_id)
      .where('number', '>', reached)
      .execute();
    for (const revision of revisions)
      for (const edit of JSON.parse(revision.edits) as Edits[]) edits.push({ ...edit, org_id });
  }
  return { cursor: cursorOf(digest, latest), edits };
}

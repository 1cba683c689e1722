import { hash } from 'node:crypto';

import { sumBy } from 'es-toolkit';

import { MIGRATIONS } from '@/api/migrations';
import { EDITS_REMEMBERED, type Edits } from '@/api/platform/database/revisions';
import type { Db } from '@/api/platform/database/types';
import { viewKey, type Scope } from '@/api/platform/scope';

/** Before an organisation's first revision, its number is 0 and it has no stamp. */
interface Position {
  org_id: string;
  number: number;
  stamp: string | null;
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
  return rows.map(({ id, number, stamp }) => ({ org_id: id, number: number ?? 0, stamp }));
}

/**
 * A cursor is a digest followed by revision numbers. The digest stops matching after a change of scope, an upgrade or
 * a restore. Its stamps also expose a database that other tools have put back, and that has since reached those numbers.
 */
async function cursorAt(db: Db, scope: Scope, positions: Position[]): Promise<string> {
  const restored = await db.selectFrom('counters').select('value').where('name', '=', 'restored_at').executeTakeFirst();
  const stamps = positions.map(({ stamp }) => stamp);
  const facts = JSON.stringify([viewKey(scope), Object.keys(MIGRATIONS).length, restored?.value, stamps]);
  return [hash('sha256', facts, 'base64url').slice(0, 16), ...positions.map(({ number }) => number)].join('.');
}

/** Like `editsSince`, this needs the `db` of a snapshot. */
export async function currentCursor(db: Db, scope: Scope): Promise<string> {
  return cursorAt(db, scope, await latestPositions(db, scope));
}

/** Undefined if the cursor cannot be followed. The edits include things that the scope may not see. */
export async function editsSince(db: Db, scope: Scope, cursor: string): Promise<EditsSince | undefined> {
  const latest = await latestPositions(db, scope);
  const numbers = cursor.split('.').slice(1).map(Number);
  const earlier: Position[] = [];
  const edits: EditsSince['edits'] = [];
  for (const [index, position] of latest.entries()) {
    const { org_id } = position;
    const number = numbers[index];
    const behind = position.number - number;
    const room = EDITS_REMEMBERED - sumBy(edits, ({ ids }) => ids.length);
    if (!Number.isInteger(number) || behind < 0 || behind > room) return undefined;
    if (behind === 0) {
      earlier.push(position);
      continue;
    }
    const revisions = await db
      .selectFrom('revisions')
      .selectAll()
      .where('org_id', '=', org_id)
      .where('number', '>=', number)
      .execute();
    earlier.push({ org_id, number, stamp: revisions.find((revision) => revision.number === number)?.stamp ?? null });
    for (const later of revisions.filter((revision) => revision.number > number))
      for (const edit of JSON.parse(later.edits) as Edits[]) edits.push({ ...edit, org_id });
  }
  if (cursor !== (await cursorAt(db, scope, earlier))) return undefined;
  return { cursor: await cursorAt(db, scope, latest), edits };
}

import { randomUUID } from 'node:crypto';

import { changedParts, recordActivity } from '@/api/places/activity';
import { loadLines, selectLines, toLine } from '@/api/places/lines';
import { ownSite } from '@/api/places/load';
import { among, locked, paginate } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { checkCount } from '@/api/platform/quotas';
import { found, owned, type Scope } from '@/api/platform/scope';
import { createLine, deleteLine, getLine, listLines, updateLine } from '@/domain/lines/calls';
import { metresAlong } from '@/domain/lines/geometry';
import type { Line } from '@/domain/lines/schemas';

const PART_NAMES = { name: 'name', kind: 'kind', geometry: 'course', site_id: 'site' };

async function ownLine(tx: Tx, scope: Scope, id: string): Promise<Line> {
  const row = await locked(tx, selectLines(tx.db, scope).where('id', '=', id)).executeTakeFirst();
  return toLine(owned(scope, row, 'line'));
}

async function announceChange(tx: Tx, scope: Scope, line: Line, text: string): Promise<void> {
  await recordActivity(tx, scope, [{ site_id: line.site_id, text }]);
  tx.announce({ topic: 'lines', org_id: scope.org_id, ids: [line.id] });
}

export const lineRoutes = [
  route(createLine, ({ body: { id = randomUUID(), ...fields }, scope, write }) => {
    const line = { ...fields, id, length_m: metresAlong(fields.geometry) };
    return write(async (tx) => {
      await ownSite(tx.db, scope, line.site_id, 'site_id');
      await tx.db
        .insertInto('lines')
        .values({ ...line, geometry: JSON.stringify(line.geometry), org_id: scope.org_id, created_at: tx.now })
        .execute();
      await checkCount(tx.db, 'lines', scope.org_id);
      await announceChange(tx, scope, line, `added the ${line.kind} ${line.name}`);
      return line;
    });
  }),

  route(listLines, ({ query, scope, db }) => {
    const lines = selectLines(db, scope).where(among('site_id', query.site_id ? [query.site_id] : undefined));
    return paginate(lines, query, { byText: 'lines.name' }, toLine);
  }),

  route(getLine, async ({ params, scope, db }) => found((await loadLines(db, scope, [params.id]))[0], 'line')),

  route(updateLine, ({ params: { id }, body, scope, write }) =>
    write(async (tx) => {
      const before = await ownLine(tx, scope, id);
      const after = { ...before, ...body, length_m: body.geometry ? metresAlong(body.geometry) : before.length_m };
      await ownSite(tx.db, scope, after.site_id, 'site_id');
      const parts = changedParts(before, after, PART_NAMES);
      if (!parts) return before;
      const columns = { ...after, geometry: JSON.stringify(after.geometry) };
      await tx.db.updateTable('lines').set(columns).where('id', '=', id).execute();
      await announceChange(tx, scope, after, `changed the ${parts} of ${after.name}`);
      return after;
    }),
  ),

  route(deleteLine, ({ params: { id }, scope, write }) =>
    write(async (tx) => {
      const line = await ownLine(tx, scope, id);
      await tx.db.deleteFrom('lines').where('id', '=', id).execute();
      await announceChange(tx, scope, line, `deleted the ${line.kind} ${line.name}`);
    }),
  ),
];

import { randomUUID } from 'node:crypto';

import { paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { found, inScope, type Scope } from '@/api/platform/scope';
import type { BodyOf } from '@/domain/call';
import { newAnnotationSchema, type Annotation } from '@/domain/graphs/annotations';
import {
  createAnnotation,
  deleteAnnotation,
  getAnnotation,
  listAnnotations,
  updateAnnotation,
} from '@/domain/graphs/calls';

import { annotationsInScope, toAnnotation } from './annotations';
import type { AnnotationRow } from './tables';

async function loadAnnotation(db: Db, scope: Scope, id: string): Promise<Annotation> {
  return toAnnotation(found(await annotationsInScope(db, scope).where('id', '=', id).executeTakeFirst(), 'event'));
}

async function checkedColumns(
  db: Db,
  scope: Scope,
  event: BodyOf<typeof createAnnotation>,
): Promise<Omit<AnnotationRow, 'id' | 'org_id' | 'author_id'>> {
  async function seenIn(table: 'sites' | 'devices'): Promise<string> {
    const target = db
      .selectFrom(table)
      .select('id')
      .where('id', '=', event.scope_id ?? '')
      .where(inScope(scope, table));
    return found(await target.executeTakeFirst(), event.scope, 'scope_id').id;
  }
  return {
    site_id: event.scope === 'site' ? await seenIn('sites') : null,
    device_id: event.scope === 'device' ? await seenIn('devices') : null,
    start_ts: Date.parse(event.start_ts),
    end_ts: event.end_ts ? Date.parse(event.end_ts) : null,
    text: event.text,
    category: event.category,
  };
}

export const annotationRoutes = [
  route(createAnnotation, ({ body, scope, write }) =>
    write(async ({ db }) => {
      const columns = await checkedColumns(db, scope, body);
      const row = { ...columns, id: body.id ?? randomUUID(), org_id: scope.org_id, author_id: scope.user_id };
      await db.insertInto('annotations').values(row).execute();
      return toAnnotation(row);
    }),
  ),
  route(listAnnotations, ({ query, scope, db }) => {
    const events = annotationsInScope(db, scope, {
      ...query,
      deviceIds: query.device_id ? [query.device_id] : undefined,
    });
    return paginate(events, query, { newestFirst: 'annotations.start_ts' }, toAnnotation);
  }),
  route(getAnnotation, ({ params, scope, db }) => loadAnnotation(db, scope, params.id)),
  route(updateAnnotation, ({ params: { id }, body, scope, write }) =>
    write(async ({ db }) => {
      const changed = newAnnotationSchema.parse({ ...(await loadAnnotation(db, scope, id)), ...body });
      const columns = await checkedColumns(db, scope, changed);
      await db.updateTable('annotations').set(columns).where('id', '=', id).execute();
      return loadAnnotation(db, scope, id);
    }),
  ),
  route(deleteAnnotation, ({ params: { id }, scope, write }) =>
    write(async ({ db }) => {
      await loadAnnotation(db, scope, id);
      await db.deleteFrom('annotations').where('id', '=', id).execute();
    }),
  ),
];

import type { Selectable, SelectQueryBuilder } from 'kysely';

import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { inScope, type Scope } from '@/api/platform/scope';
import type { Tables } from '@/api/tables';
import type { Line, LineGeometry } from '@/domain/lines/schemas';

type LineRow = Selectable<Tables['lines']>;

export function selectLines(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'lines', LineRow> {
  return db.selectFrom('lines').selectAll().where(inScope(scope, 'lines'));
}

export function toLine({ org_id, created_at, import_order, ...line }: LineRow): Line {
  return { ...line, geometry: JSON.parse(line.geometry) as LineGeometry };
}

export async function loadLines(db: Db, scope: Scope, ids?: string[]): Promise<Line[]> {
  return (await selectLines(db, scope).where(among('id', ids)).execute()).map(toLine);
}

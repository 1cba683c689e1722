import type { SelectQueryBuilder } from 'kysely';

import type { Db } from '@/api/platform/database/types';
import { found, inScope, type Scope } from '@/api/platform/scope';
import type { Tables } from '@/api/tables';
import type { Layer } from '@/domain/layers/schemas';

import type { LayerRow } from './tables';

/** A site that is shared with another organisation does not take its layers along. */
export function selectLayers(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'layers', LayerRow> {
  return db
    .selectFrom('layers')
    .selectAll()
    .where('layers.org_id', '=', scope.org_id)
    .where((where) => where.or([where('layers.site_id', 'is', null), inScope(scope, 'layers')]));
}

export async function seenLayer(db: Db, scope: Scope, id: string): Promise<Layer> {
  return toLayer(found(await selectLayers(db, scope).where('id', '=', id).executeTakeFirst(), 'layer'));
}

export function toLayer({ org_id, site_id, tiles, corners, ...row }: LayerRow): Layer {
  return {
    ...row,
    site_id: site_id ?? 'all',
    tiles: JSON.parse(tiles) as Layer['tiles'],
    corners: JSON.parse(corners) as Layer['corners'],
  };
}

export function toRow({ org_id }: Scope, { site_id, tiles, corners, ...layer }: Layer): LayerRow {
  return {
    ...layer,
    org_id,
    site_id: site_id === 'all' ? null : site_id,
    tiles: JSON.stringify(tiles),
    corners: JSON.stringify(corners),
  };
}

import { sendFile } from '@/api/files/store';
import { ownSite } from '@/api/places/load';
import { locked, paginate } from '@/api/platform/database/queries';
import { conflict, invalid } from '@/api/platform/http/errors';
import { route, type Feature, type Route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import * as calls from '@/domain/layers/calls';
import { isTileAddress, tileNumber } from '@/domain/layers/tiles';

import { seenLayer, selectLayers, toLayer, toRow } from './load';
import { isGzip } from './packs/pack';
import { layerSweep } from './sweep';
import { uploadLayer } from './upload';

function uploadRoute(): Route {
  const uploading = new Set<string>();
  return route(calls.createLayer, async (upload) => {
    const orgId = upload.scope.org_id;
    if (uploading.has(orgId)) throw conflict('busy', 'Another layer is being uploaded. Try again when it is done.');
    uploading.add(orgId);
    try {
      return await uploadLayer(upload);
    } finally {
      uploading.delete(orgId);
    }
  });
}

const layerRoutes = [
  route(calls.listLayers, ({ query, scope, db }) =>
    paginate(selectLayers(db, scope), query, { byText: 'layers.name' }, toLayer),
  ),

  route(calls.getLayer, ({ params, scope, db }) => seenLayer(db, scope, params.id)),

  route(calls.updateLayer, ({ params: { id }, body, scope, write }) =>
    write(async (tx) => {
      const row = await locked(tx, selectLayers(tx.db, scope).where('id', '=', id)).executeTakeFirst();
      const layer = { ...toLayer(found(row, 'layer')), ...body };
      if (body.corners && layer.kind !== 'plan') throw invalid('corners', 'A tile pack knows its own place');
      if (layer.site_id !== 'all') await ownSite(tx.db, scope, layer.site_id, 'site_id');
      await tx.db.updateTable('layers').set(toRow(scope, layer)).where('id', '=', id).execute();
      return layer;
    }),
  ),

  route(calls.deleteLayer, ({ params: { id }, scope, write }) =>
    write(async (tx) => {
      await seenLayer(tx.db, scope, id);
      await tx.db.deleteFrom('layers').where('id', '=', id).execute();
    }),
  ),

  route(calls.getLayerTile, async ({ params: { id, z, x, y }, scope, db, response }) => {
    await seenLayer(db, scope, id);
    const address = { z: Number(z), x: Number(x), y: Number(y) };
    if (!isTileAddress(address)) throw invalid('z', 'Use a zoom with a column and row of its grid');
    const tile = await db
      .selectFrom('layer_tiles')
      .select('bytes')
      .where('content_id', '=', id)
      .where('tile', '=', tileNumber(address))
      .executeTakeFirst();
    if (!tile) return void response.status(204).end();
    if (isGzip(tile.bytes)) response.set('Content-Encoding', 'gzip');
    response.type('application/octet-stream').end(tile.bytes);
  }),

  route(calls.getLayerImage, async ({ params: { id }, scope, db, response }) => {
    await seenLayer(db, scope, id);
    const content = await db.selectFrom('layer_contents').select('file_id').where('id', '=', id).executeTakeFirst();
    const fileId = found(content?.file_id ?? undefined, 'plan');
    await sendFile(db, response, fileId);
  }),
];

export function layerFeature(services: Services): Feature {
  return { routes: [uploadRoute(), ...layerRoutes], jobs: [layerSweep(services)] };
}

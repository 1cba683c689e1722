import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { setFileExpiry, storeFile } from '@/api/files/store';
import { ownSite } from '@/api/places/load';
import { lockOrg } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { conflict, invalid, tooLarge } from '@/api/platform/http/errors';
import type { RouteContext } from '@/api/platform/http/route';
import type { Position } from '@/domain/devices/view';
import type { createLayer } from '@/domain/layers/calls';
import { metresPerUnit, project, unproject } from '@/domain/layers/mercator';
import { formatBytes, LAYER_LIMITS, type Corners, type Layer } from '@/domain/layers/schemas';
import { DAY } from '@/domain/time';

import { toRow } from './load';
import type { PackFormat } from './packs/pack';
import { storePack } from './packs/store';
import { isCutOff, pictureSize } from './pictures';
import { discardContent } from './sweep';

type Upload = RouteContext<typeof createLayer>;

const NEW_PLAN_METRES = 200;
const NOT_A_LAYER = `Choose an MBTiles or PMTiles (version 3) pack, or a PNG, JPEG or WebP image of up to ${formatBytes(LAYER_LIMITS.planBytes)}`;

async function checkRoom(db: Db, orgId: string, bytes: number): Promise<void> {
  const layers = await db.selectFrom('layers').select('bytes').where('org_id', '=', orgId).execute();
  const { layersInOrg, bytesInOrg } = LAYER_LIMITS;
  if (layers.length >= layersInOrg || layers.reduce((sum, layer) => sum + layer.bytes, bytes) > bytesInOrg) {
    const limits = `${layersInOrg} map layers, of ${formatBytes(bytesInOrg)} in all`;
    throw conflict('too_many', `An organisation can have ${limits}. Delete one first.`);
  }
}

async function packFormatOf(path: string): Promise<PackFormat | null> {
  const start = (await buffer(createReadStream(path, { end: 15 }))).toString('latin1');
  return start === 'SQLite format 3\0' ? 'MBTiles' : start.startsWith('PMTiles\x03') ? 'PMTiles' : null;
}

function cornersAround(site: Position, { width, height }: { width: number; height: number }): Corners {
  const { x, y } = project(site.lat, site.lon);
  const half = NEW_PLAN_METRES / metresPerUnit(site.lat) / Math.max(width, height) / 2;
  return {
    top_left: unproject({ x: x - half * width, y: y - half * height }),
    bottom_right: unproject({ x: x + half * width, y: y + half * height }),
  };
}

async function storePlan({ services, scope, query }: Upload, image: Buffer | null, site: Position | null) {
  const size = image && pictureSize(image);
  if (!image || !size?.width || !size.height) throw invalid('file', NOT_A_LAYER);
  if (size.width * size.height > LAYER_LIMITS.planMegapixels * 1e6) {
    const limit = `${LAYER_LIMITS.planMegapixels} megapixels`;
    throw invalid(
      'file',
      `At ${size.width} by ${size.height}, this image is over ${limit}. Shrink it, or make it a tile pack`,
    );
  }
  if (isCutOff(image)) throw invalid('file', 'This image is incomplete. Download or export it again');
  if (!site) throw invalid('site_id', 'Choose the site that this plan shows');
  const description = { org_id: scope.org_id, name: query.name, content_type: 'application/octet-stream' };
  const file = await storeFile(services.database, description, [image]);
  const corners = cornersAround(site, size);
  return { kind: 'plan' as const, attribution: '', bytes: file.size, tiles: null, corners, fileId: file.id };
}

/** The content is stored in many short writes, and the layer appears with the last. */
export async function uploadLayer(upload: Upload): Promise<Layer> {
  const { request, query, scope, db, services, write } = upload;
  const { database } = services;
  const length = Number(request.get('Content-Length'));
  if (!(length > 0)) throw invalid('file', 'Send a file that is not empty, with its Content-Length');
  if (length > LAYER_LIMITS.packBytes) throw tooLarge(LAYER_LIMITS.packBytes);
  const site = query.site_id === 'all' ? null : await ownSite(db, scope, query.site_id, 'site_id');
  await checkRoom(db, scope.org_id, length);

  const id = randomUUID();
  const folder = await mkdtemp(join(tmpdir(), 'lapwing-layer-'));
  try {
    const path = join(folder, 'upload');
    await pipeline(request, createWriteStream(path));
    await database.write((tx) =>
      tx.db
        .insertInto('layer_contents')
        .values({ id, spared_until: tx.now + DAY })
        .execute(),
    );
    const format = await packFormatOf(path);
    const { fileId, ...content } = format
      ? { ...(await storePack(database, id, format, path)), corners: null, fileId: null }
      : await storePlan(upload, length <= LAYER_LIMITS.planBytes ? await readFile(path) : null, site);
    const layer = { id, ...query, ...content };
    return await write(async (tx) => {
      await lockOrg(tx, scope.org_id);
      await checkRoom(tx.db, scope.org_id, layer.bytes);
      await tx.db.insertInto('layers').values(toRow(scope, layer)).execute();
      await tx.db
        .updateTable('layer_contents')
        .set({ file_id: fileId, spared_until: 0 })
        .where('id', '=', id)
        .execute();
      if (fileId) await setFileExpiry(tx, [fileId], null);
      return layer;
    });
  } catch (error) {
    await discardContent(database, id);
    throw error;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

import { bbox } from '@turf/bbox';
import { chunk, differenceBy, omit, xorBy } from 'es-toolkit';

import { positionOf } from '@/domain/devices/view';
import { boxAt, extend, grown, metresPerUnit, nearestCopy, project, type Box } from '@/domain/layers/mercator';
import type { Layer } from '@/domain/layers/schemas';
import { tilesCovering } from '@/domain/layers/tiles';
import type { Site } from '@/domain/sites/schemas';

import { replica } from '../estate/replica';
import type { OnProgress } from '../server/request';
import { writeCache, readCache, type Owner } from '../storage/cache';
import { readDocument, removeDocument, writeDocument } from '../storage/documents';
import { documentKeyOf, fetchLayerFile, type LayerFile } from './files';

const MARGIN_METRES = 250;
/** Of each pack, for each site. Finer levels that would pass this are left out, and drawn from the coarser ones. */
const MOST_TILES = 2000;
const FETCHES_AT_ONCE = 6;
const RECORD = 'offline-layers';

/** Enough to work out again which files a site has on this phone. `bytes` is null until all of them are there. */
export interface OfflineSite {
  box: Box;
  layers: Layer[];
  bytes: number | null;
}

function surroundingsOf(site: Site): Box {
  const { devices, states, areas, lines } = replica.maps;
  const box = boxAt(project(site.lat, site.lon));
  const include = (lat: number, lon: number): void => {
    const { x, y } = project(lat, lon);
    extend(box, nearestCopy(x, box.left), y);
  };
  for (const device of devices.values()) {
    if (device.site_id !== site.id || device.archived) continue;
    const { lat, lon } = positionOf(device, states.get(device.id), site);
    include(lat, lon);
  }
  for (const shape of [...areas.values(), ...lines.values()]) {
    if (shape.site_id !== site.id) continue;
    const [west, south, east, north] = bbox(shape.geometry);
    include(south, west);
    include(north, east);
  }
  return grown(box, MARGIN_METRES / metresPerUnit(site.lat));
}

/** The site's own plans, and the packs that reach it. */
export function offlinePlanFor(site: Site, layers: Layer[]): OfflineSite {
  const box = surroundingsOf(site);
  const reaches = ({ tiles, site_id }: Layer): boolean =>
    tiles ? tilesCovering(box, tiles, MOST_TILES).length > 0 : site_id === site.id;
  return { box, layers: layers.filter(reaches), bytes: null };
}

function filesOf({ box, layers }: OfflineSite): LayerFile[] {
  return layers.flatMap(({ id, tiles }) =>
    (tiles ? tilesCovering(box, tiles, MOST_TILES) : [null]).map((tile) => ({ layerId: id, tile })),
  );
}

/** Why what is stored of a site will no longer do, if it will not. */
export function shortfallOf(stored: OfflineSite, needed: OfflineSite): string | undefined {
  if (stored.bytes === null) return 'Only partly kept';
  if (xorBy(stored.layers, needed.layers, ({ id }) => id).length > 0) return 'Its layers have changed';
  const missing = differenceBy(filesOf(needed), filesOf(stored), (file) => JSON.stringify(file));
  return missing.length > 0 ? 'The site now reaches beyond what was kept' : undefined;
}

/** By site id. */
export async function readOfflineSites(owner: Owner): Promise<Record<string, OfflineSite>> {
  return (await readCache<Record<string, OfflineSite>>(owner, RECORD))?.data ?? {};
}

/** Sets what a site keeps, or with null nothing, and removes the files that no site needs any longer. */
export async function recordOfflineSite(owner: Owner, siteId: string, plan: OfflineSite | null): Promise<void> {
  const before = await readOfflineSites(owner);
  const sites: Record<string, OfflineSite> = plan ? { ...before, [siteId]: plan } : omit(before, [siteId]);
  const keysOf = (site: OfflineSite): string[] => filesOf(site).map((file) => documentKeyOf(owner, file));
  const needed = new Set(Object.values(sites).flatMap(keysOf));
  for (const key of siteId in before ? keysOf(before[siteId]) : []) if (!needed.has(key)) await removeDocument(key);
  await writeCache(owner, RECORD, { data: sites, asOf: Date.now() });
}

/** After a break in the signal, a second try goes on from the files that are already there. */
export async function downloadSite(
  owner: Owner,
  siteId: string,
  plan: OfflineSite,
  onProgress: OnProgress,
): Promise<void> {
  await recordOfflineSite(owner, siteId, plan);
  const files = filesOf(plan);
  let [done, bytes] = [0, 0];
  async function downloadFile(file: LayerFile): Promise<void> {
    const key = documentKeyOf(owner, file);
    const stored = await readDocument(key);
    const base64 = stored ?? (await fetchLayerFile(file));
    if (stored === undefined) await writeDocument(key, base64);
    bytes += base64.length;
    done++;
    onProgress(done / files.length);
  }
  for (const some of chunk(files, FETCHES_AT_ONCE)) await Promise.all(some.map(downloadFile));
  await recordOfflineSite(owner, siteId, { ...plan, bytes });
}

import { bbox } from '@turf/bbox';
import { sql } from 'kysely';

import { devicesIn } from '@/api/fleet/select';
import type { Db } from '@/api/platform/database/types';
import { ownScope } from '@/api/platform/scope';
import { commonest } from '@/domain/commonest';
import type { Position } from '@/domain/devices/view';
import { NEAREST_SITE, type Change } from '@/domain/imports/calls';
import { nameKey } from '@/domain/imports/cells';
import { changedCells, externalIdFor, isEmptied, nameFor } from '@/domain/imports/changes';
import type { Entry } from '@/domain/imports/entries';
import type { StoredShape } from '@/domain/imports/locate';
import { extentFinder, type Extent } from '@/domain/imports/places';
import { matchEntries } from '@/domain/imports/questions';
import { formatHectares } from '@/domain/measures/format';
import { isWithin } from '@/domain/sites/containment';
import type { Area, Boundary } from '@/domain/sites/schemas';

import type { ImportJob, Planner } from './plan';
import { planAtSites } from './planAtSites';
import { SiteDirectory } from './siteDirectory';

/** In characters. With the size they identify a shape, so that the organisation's boundaries need not all be loaded. */
const FIRST_CORNERS = 120;

/** An area's row without a shape has been skipped already. */
type AreaEntry = Entry & { shape: StoredShape; extent: Extent };
type StoredArea = StoredShape & Pick<Area, 'id' | 'site_id' | 'name' | 'external_id' | 'purpose'>;

function outlineKey({ geometry, hectares }: Omit<StoredShape, 'circle'>): string {
  return geometry.slice(0, FIRST_CORNERS) + hectares;
}

/** The areas that share an id, a name or an outline with some row, in the order in which they were made. */
async function loadLookalikes(db: Db, orgId: string, entries: AreaEntry[]): Promise<StoredArea[]> {
  const keysOf = (...values: (string | null | undefined)[]): string[] =>
    values.flatMap((value) => (value ? nameKey(value) : []));
  const inFile = new Set(
    entries.flatMap((row) => keysOf(row.lapwing_id, row.external_id, row.name, outlineKey(row.shape))),
  );
  const areas = db.selectFrom('areas').where('org_id', '=', orgId);
  const start = sql<string>`substr(geometry, 1, ${sql.lit(FIRST_CORNERS)})`.as('geometry');
  const ids = (await areas.select(['id', 'external_id', 'name', 'hectares', start]).execute())
    .filter((area) => keysOf(area.id, area.external_id, area.name, outlineKey(area)).some((key) => inFile.has(key)))
    .map(({ id }) => id);
  return areas.selectAll().where('id', 'in', ids).orderBy('created_at').orderBy('import_order').execute();
}

/** For each boundary that is to go to the nearest site, the site of most of the devices that stand in it. */
async function occupantSiteIds(
  db: Db,
  { scope, options }: ImportJob,
  entries: AreaEntry[],
): Promise<(string | undefined)[]> {
  if (options.site_id !== NEAREST_SITE) return [];
  const devices = await devicesIn(db, ownScope(scope.org_id))
    .select(['site_id', 'lat', 'lon'])
    .where('archived', '=', 0)
    .where('lat', 'is not', null)
    .$narrowType<Position>()
    .execute();
  const devicesWithin = extentFinder(devices);
  function occupantOf({ shape, extent }: AreaEntry): string | undefined {
    const boundary = JSON.parse(shape.geometry) as Boundary;
    const inside = devicesWithin(extent).filter((device) => isWithin(boundary, device));
    return commonest(inside.map((device) => device.site_id));
  }
  return entries.map(occupantOf);
}

function changesTo(before: StoredArea, after: StoredArea, siteNames: (string | undefined)[]): Change[] {
  const [old, changed] = [before, after].map((area, side) => ({
    Name: area.name,
    'External id': area.external_id,
    Site: siteNames[side],
    'Crop or purpose': area.purpose,
  }));
  const changes = changedCells(old, changed);
  if (before.geometry === after.geometry && before.circle === after.circle) return changes;
  const [oldSize, newSize] = [before, after].map(({ hectares }) => formatHectares(hectares, 'metric'));
  return [...changes, { field: 'Boundary', old: oldSize, new: `${newSize}, redrawn` }];
}

export const planAreas: Planner = async (db, job) => {
  const { scope, options, file } = job;
  const entries = file.entries as AreaEntry[];
  const sites = await SiteDirectory.open(db, job);
  const occupants = await occupantSiteIds(db, job, entries);
  const siteMatches = entries.map((entry, index) => sites.find(entry, occupants[index]));
  const existing = (await loadLookalikes(db, scope.org_id, entries)).map((area) => ({
    ...area,
    extent: bbox(JSON.parse(area.geometry) as Boundary) as Extent,
  }));
  const matching = matchEntries(
    {
      ...file,
      things: existing,
      ofEntry: ({ shape, extent }) => ({ place: shape && outlineKey(shape), extent }),
      ofThing: (area) => ({ place: outlineKey(area), extent: area.extent }),
      siteNameOf: (area) => sites.nameOf(area.site_id),
    },
    options,
  );

  return planAtSites<'areas', AreaEntry, StoredArea>(db, job, 'areas', {
    entries,
    matching,
    sites,
    siteMatches,
    changesTo,
    toStored: ({ id, site_id }, entry, before) => ({
      id,
      site_id,
      name: nameFor(entry, before),
      external_id: externalIdFor(file, entry, before),
      purpose: entry.purpose ?? (isEmptied(file, entry, before, 'purpose') ? '' : (before?.purpose ?? '')),
      ...entry.shape,
    }),
  });
};

import { LRUCache } from 'lru-cache';

import { loadMeasuredDevices } from '@/api/fleet/measured';
import { loadAreaFinder } from '@/api/places/areaFinder';
import { loadSites } from '@/api/places/load';
import { route, type Route } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { getFigures, SOURCES_IN_BRIEF, type Figure } from '@/domain/sites/figures/calls';
import type { Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { SECOND, toIso } from '@/domain/time';

import { workOutFigure } from './workOut';

/** The figures of a site with more devices than this are shared by all who ask for a while. */
const LARGE_SITE = 250;
const SHARED_FOR = 30 * SECOND;

async function workOutFigures(
  { database }: Services,
  scope: Scope,
  site: Site,
  areaId: string | undefined,
  now: number,
): Promise<Figure[]> {
  let devices = await loadMeasuredDevices(database.read, scope, { siteIds: [site.id] }, now);
  if (areaId) {
    const areaOf = await loadAreaFinder(database.read, scope, [site.id]);
    devices = devices.filter((device) => areaOf(device) === areaId);
  }
  const figures = [];
  for (const id of USES[site.use].figures) figures.push(await workOutFigure(database, id, devices, site, now));
  return figures.filter((figure) => figure !== undefined);
}

function inBrief(figure: Figure): Figure {
  return {
    ...figure,
    sources: figure.sources.slice(0, SOURCES_IN_BRIEF),
    left_out: figure.left_out.slice(0, SOURCES_IN_BRIEF),
  };
}

export function figuresRoute(services: Services): Route {
  const shared = new LRUCache<string, { at: number; figures: Promise<Figure[]> }>({
    max: 50,
    ttl: SHARED_FOR,
    ttlAutopurge: true,
  });
  return route(getFigures, async ({ params, query: { area_id: areaId, figure: only }, scope, db }) => {
    const site = found((await loadSites(db, scope, [params.id]))[0], 'site');
    if (areaId)
      found(
        await db
          .selectFrom('areas')
          .select('id')
          .where('id', '=', areaId)
          .where('site_id', '=', site.id)
          .executeTakeFirst(),
        'area',
        'area_id',
      );
    const isLarge = await db
      .selectFrom('devices')
      .select('id')
      .where('site_id', '=', site.id)
      .limit(1)
      .offset(LARGE_SITE)
      .executeTakeFirst();

    const now = services.now();
    const key = [site.org_id, site.id, site.use, site.timezone, areaId].join();
    let answer = isLarge && shared.get(key);
    if (!answer || now - answer.at >= SHARED_FOR) {
      answer = { at: now, figures: workOutFigures(services, scope, site, areaId, now) };
      if (isLarge) shared.set(key, answer);
      answer.figures.catch(() => shared.delete(key));
    }
    const figures = await answer.figures;
    return { at: toIso(answer.at), figures: only ? figures.filter(({ id }) => id === only) : figures.map(inBrief) };
  });
}

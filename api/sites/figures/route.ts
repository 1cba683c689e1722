import { compact } from 'es-toolkit';

import { hasMoreDevicesThan, loadMeasuredDevices } from '@/api/fleet/measured';
import { devicesInArea, requireAreaOf } from '@/api/places/areaFinder';
import { loadSites } from '@/api/places/load';
import { route, type Route } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { sharedAnswers } from '@/api/platform/sharedAnswers';
import type { QueryOf } from '@/domain/call';
import { getFigures, SOURCES_IN_SUMMARY, type Figure } from '@/domain/sites/figures/calls';
import type { FigureId } from '@/domain/sites/figures/specs';
import type { Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { toIso } from '@/domain/time';

import { computeFigure } from './compute';

/** The figures of a site with more devices than this are shared by all who ask for a while. */
const LARGE_SITE = 250;

async function computeFigures(
  { database }: Services,
  scope: Scope,
  site: Site,
  { area_id: areaId, part, figure: only }: QueryOf<typeof getFigures>,
  now: number,
): Promise<Figure[]> {
  let devices = await loadMeasuredDevices(database.read, scope, { siteIds: [site.id] });
  if (areaId) devices = await devicesInArea(database.read, scope, devices, areaId);
  const use: Record<'figures' | 'seasonFigures', readonly FigureId[]> = USES[site.use];
  const isSeason = only ? use.seasonFigures.includes(only) : part === 'season';
  const figures = [];
  for (const id of isSeason ? use.seasonFigures : use.figures)
    figures.push(await computeFigure(database, id, devices, site, now));
  const allocation = areaId ? undefined : (site.water_allocation_m3 ?? undefined);
  return compact(figures).map((figure) => (figure.id === 'water_season' ? { ...figure, allocation } : figure));
}

function withFirstSources(figure: Figure): Figure {
  return {
    ...figure,
    sources: figure.sources.slice(0, SOURCES_IN_SUMMARY),
    left_out: figure.left_out.slice(0, SOURCES_IN_SUMMARY),
  };
}

export function figuresRoute(services: Services): Route {
  const shared = sharedAnswers<{ at: string; figures: Figure[] }>();
  return route(getFigures, async ({ params, query, scope, db }) => {
    const { area_id: areaId, figure: only } = query;
    const site = found((await loadSites(db, scope, [params.id]))[0], 'site');
    await requireAreaOf(db, site.id, areaId);
    const now = services.now();
    const compute = async () => ({ at: toIso(now), figures: await computeFigures(services, scope, site, query, now) });
    const isLarge = await hasMoreDevicesThan(db, scope, { siteIds: [site.id] }, LARGE_SITE);
    const { at, figures } = await (isLarge ? shared(JSON.stringify([site, query]), now, compute) : compute());
    return { at, figures: only ? figures.filter(({ id }) => id === only) : figures.map(withFirstSources) };
  });
}

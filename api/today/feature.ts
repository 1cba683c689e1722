import { sumBy, uniqBy } from 'es-toolkit';

import { hasMoreDevicesThan, loadMeasuredDevices, type MeasuredFilter, type StoredChannel } from '@/api/fleet/measured';
import { presentMembers } from '@/api/groups/candidates';
import { loadGroups } from '@/api/groups/load';
import { devicesInArea, requireAreaOf } from '@/api/places/areaFinder';
import { loadProjects, loadSites } from '@/api/places/load';
import type { Db } from '@/api/platform/database/types';
import { route, type Feature } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { sharedAnswers } from '@/api/platform/sharedAnswers';
import type { MeasuredDevice } from '@/domain/devices/measured';
import { DUE_SOON } from '@/domain/marks/wording';
import {
  getGroupToday,
  getOrgToday,
  getProjectToday,
  getSiteToday,
  type Today,
  type TodayItem,
} from '@/domain/today/calls';
import { TODAY_QUANTITIES } from '@/domain/today/items';

import { newItemCache, rankPlaces, readMachines, withAreasAndChecks } from './rank';

interface Question extends Pick<MeasuredFilter, 'siteIds' | 'deviceIds'> {
  limit: number;
  area_id?: string;
  /** The lists of the whole organisation, which go without machines. */
  show?: keyof typeof ORG_LISTS;
}

const ORG_LISTS = {
  due_soon: (ranked, now) =>
    ranked.filter(
      ({ standing, due_at: dueAt }) => standing === 'past' || (dueAt && Date.parse(dueAt) <= now + DUE_SOON),
    ),
  // A site's card counts its silent devices already.
  site_leads: (ranked) =>
    uniqBy(
      ranked.filter(({ standing }) => standing !== 'stale'),
      (item) => item.site_id,
    ),
} satisfies Record<string, (ranked: TodayItem[], now: number) => TodayItem[]>;

/** An answer that takes more devices or readings than this is shared for a while by all who ask the same. */
const MANY_DEVICES = 2000;
const MANY_READINGS_A_SECOND = 5;

type Device = MeasuredDevice<StoredChannel>;

async function loadDevices(db: Db, scope: Scope, question: Question): Promise<Device[]> {
  const { siteIds, deviceIds, area_id: areaId, show } = question;
  // Nothing is due without marks, and only a tank has them from the start.
  const quantities = show === 'due_soon' ? ['tank_level' as const] : TODAY_QUANTITIES;
  const devices = await loadMeasuredDevices(db, scope, { siteIds, deviceIds, quantities, orMarked: true });
  return areaId ? devicesInArea(db, scope, devices, areaId) : devices;
}

export function todayFeature(services: Services): Feature {
  const { database } = services;
  const [ofManyDevices, ofManyReadings] = [sharedAnswers<Today>(), sharedAnswers<Today>()];
  const memory = newItemCache();

  async function computeToday(scope: Scope, devices: Device[], { limit, show }: Question, now: number): Promise<Today> {
    const ranked = await rankPlaces(database, memory, devices, now);
    const listed = show ? ORG_LISTS[show](ranked, now) : ranked;
    return {
      items: await withAreasAndChecks(database.read, scope, listed.slice(0, limit), devices, now),
      total: listed.length,
      machines: show ? [] : await readMachines(database, devices, limit, now),
    };
  }

  async function answer(scope: Scope, question: Question): Promise<Today> {
    const now = services.now();
    const key = JSON.stringify([scope.org_id, scope.site_ids, scope.shared_site_ids, question]);
    const load = (): Promise<Device[]> => loadDevices(database.read, scope, question);
    const compute = (devices: Device[]): Promise<Today> => computeToday(scope, devices, question, now);
    if (await hasMoreDevicesThan(database.read, scope, question, MANY_DEVICES))
      return ofManyDevices(key, now, () => load().then(compute));
    const devices = await load();
    const readingsASecond = sumBy(devices, ({ channels }) =>
      sumBy(channels, (channel) => 1 / channel.expected_interval_s),
    );
    return readingsASecond > MANY_READINGS_A_SECOND
      ? ofManyReadings(key, now, () => compute(devices))
      : compute(devices);
  }
  const routes = [
    route(getOrgToday, ({ query, scope }) => answer(scope, query)),
    route(getSiteToday, async ({ params: { id }, query, scope, db }) => {
      found((await loadSites(db, scope, [id]))[0], 'site');
      await requireAreaOf(db, id, query.area_id);
      return answer(scope, { ...query, siteIds: [id] });
    }),
    route(getProjectToday, async ({ params: { id }, query, scope, db }) => {
      found((await loadProjects(db, scope, [id]))[0], 'project');
      const sites = await db.selectFrom('sites').select('id').where('project_id', '=', id).execute();
      return answer(scope, { ...query, siteIds: sites.map((site) => site.id) });
    }),
    route(getGroupToday, async ({ params: { id }, query, scope, db }) => {
      const group = found((await loadGroups(db, scope, [id]))[0], 'group');
      const members = await presentMembers(db, scope, group, services.now());
      return answer(scope, { ...query, deviceIds: members.map(({ device }) => device.id) });
    }),
  ];
  return { routes };
}

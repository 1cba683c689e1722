import { LRUCache } from 'lru-cache';

import type { StoredChannel } from '@/api/fleet/measured';
import { visitReadings } from '@/api/graphs/sums';
import { findAreasOf } from '@/api/places/areaFinder';
import type { Database, Db } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import { toPoints } from '@/api/readings/read';
import type { MeasuredDevice } from '@/domain/devices/measured';
import { startOfLocalWeek } from '@/domain/graphs/bars';
import { forecastPeriod } from '@/domain/marks/forecast';
import { withoutNoise } from '@/domain/sums/stats';
import { sumPeriod } from '@/domain/sums/sums';
import { DAY, HOUR, MINUTE, startOfLocalDay, toIso } from '@/domain/time';
import { CHECKED_EVENT, type Machine, type TodayItem } from '@/domain/today/calls';
import { itemOf, onePerProbe, placeChannels, rankItems, withHistory } from '@/domain/today/items';

type Device = MeasuredDevice<StoredChannel>;

/** Of more channels than this, those with the most room left are ranked by their last reading alone. */
const MOST_FORECASTS = 5000;

/** The week that an item looks back on moves, even while its device is silent. */
const REMEMBERED_FOR = 15 * MINUTE;

/** Each channel's last item, which holds until its readings or marks change. */
export type ItemCache = LRUCache<string, { basis: string; at: number; item: TodayItem }>;

export function newItemCache(): ItemCache {
  return new LRUCache({ max: 4 * MOST_FORECASTS });
}

function basisOf(channel: StoredChannel, { standing, marks, site_id: siteId }: TodayItem): string {
  return [channel.device_no, channel.device_version, siteId, standing, marks.low, marks.high, marks.style].join();
}

export async function rankPlaces(
  database: Database,
  memory: ItemCache,
  devices: Device[],
  now: number,
): Promise<TodayItem[]> {
  const channels = devices.flatMap((device) =>
    placeChannels(device).map((channel) => Object.assign(channel, { item: itemOf(channel, device.site_id, now) })),
  );
  let forecasted = channels;
  if (channels.length > MOST_FORECASTS) {
    const live = channels.map(({ item }) => item).filter(({ standing }) => standing !== 'stale');
    const nearest = new Set(rankItems(live).slice(0, MOST_FORECASTS));
    forecasted = channels.filter(({ item }) => nearest.has(item));
  }
  const changed: typeof channels = [];
  for (const channel of forecasted) {
    const known = memory.get(channel.id);
    if (known?.basis === basisOf(channel, channel.item) && now - known.at < REMEMBERED_FOR) channel.item = known.item;
    else changed.push(channel);
  }
  await visitReadings(database, changed, forecastPeriod(now), (channel, readings) => {
    const basis = basisOf(channel, channel.item);
    channel.item = withHistory(channel.item, readings, now);
    memory.set(channel.id, { basis, at: now, item: channel.item });
  });
  return onePerProbe(rankItems(channels.map(({ item }) => item)));
}

/** Adds the area that each device stands in, and when it was ticked off today. */
export async function withAreasAndChecks(
  db: Db,
  scope: Scope,
  items: TodayItem[],
  devices: Device[],
  now: number,
): Promise<TodayItem[]> {
  const byId = new Map(devices.map((device) => [device.id, device]));
  const listed = items.flatMap((item) => byId.get(item.device_id) ?? []);
  const areaIds = await findAreasOf(db, scope, listed);
  const events = await db
    .selectFrom('annotations')
    .select(['id', 'device_id', 'start_ts'])
    .where('org_id', '=', scope.org_id)
    .where('start_ts', '>', now - DAY - HOUR)
    .where('text', '=', CHECKED_EVENT.text)
    .orderBy('start_ts')
    .execute();
  const checks = new Map(events.map((event) => [event.device_id, event]));
  return items.flatMap((item) => {
    const device = byId.get(item.device_id);
    if (!device) return [];
    const placed = { ...item, area_id: areaIds.get(device.id) ?? null };
    const check = checks.get(device.id);
    const isToday = check && startOfLocalDay(check.start_ts, device.timezone) === startOfLocalDay(now, device.timezone);
    return isToday ? { ...placed, check_id: check.id, checked_at: toIso(check.start_ts) } : placed;
  });
}

/** The run hours and starts of each machine, the busiest today first. */
export async function readMachines(
  database: Database,
  devices: Device[],
  limit: number,
  now: number,
): Promise<Machine[]> {
  const running = devices.flatMap(({ channels, timezone }) =>
    channels
      .filter(({ quantity, latest }) => quantity === 'running' && latest)
      .map((channel) => ({ ...channel, timezone })),
  );
  const machines: Machine[] = [];
  const lastWeek = { from: now - 7 * DAY - HOUR, to: now + 1 };
  await visitReadings(database, running.slice(0, MOST_FORECASTS), lastWeek, (channel, readings) => {
    const points = toPoints(readings);
    const [today, week] = [startOfLocalDay, startOfLocalWeek].map((startOf) => {
      const period = { from: startOf(now, channel.timezone), to: startOfLocalDay(now, channel.timezone, 1) };
      const { valueHours, starts, gaps } = sumPeriod(channel, points, period, now);
      return { hours: withoutNoise(valueHours), starts, gaps };
    });
    machines.push({ device_id: channel.device_id, channel_id: channel.id, today, week });
  });
  return machines.sort((a, b) => b.today.hours - a.today.hours || b.week.hours - a.week.hours).slice(0, limit);
}

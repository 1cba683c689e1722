import { parseChannels } from '@/api/fleet/load';
import { devicesIn } from '@/api/fleet/select';
import type { Db } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
import { readPoints, type TimeRange } from '@/api/readings/read';
import type { SeriesRef } from '@/api/readings/series';
import { getTrail, trailOf } from '@/domain/map/trail';
import { FUTURE_ALLOWANCE, type Point } from '@/domain/monitor/readings';
import { DAY, QUARTER_HOUR } from '@/domain/time';

const MOST_RAW_FIXES = 10_000;

/** Of a tracker that reports every few seconds, only the first and last fix of each quarter of an hour are drawn. */
async function readCoordinate(
  db: Db,
  channel: SeriesRef,
  range: TimeRange,
): Promise<Record<'raw' | 'coarse', Point[]>> {
  const raw = await readPoints(db, channel, range);
  const quarterOf = (index: number): number => Math.floor(raw[index]?.ts / QUARTER_HOUR);
  return { raw, coarse: raw.filter((_point, index) => quarterOf(index - 1) !== quarterOf(index + 1)) };
}

export const trailRoute = route(getTrail, ({ params, scope, services: { database, now } }) =>
  database.snapshot(async (db) => {
    const row = await devicesIn(db, scope)
      .select(['id as device_id', 'no as device_no', 'channels'])
      .where('id', '=', params.id)
      .executeTakeFirst();
    const { channels, ...device } = found(row, 'device');
    const [latitude, longitude] = ['latitude', 'longitude'].map((name) =>
      parseChannels(channels).find(({ quantity }) => quantity === name),
    );
    if (!latitude || !longitude) return { points: [] };
    const range = { from: now() - DAY, to: now() + FUTURE_ALLOWANCE + 1 };
    const lat = await readCoordinate(db, { ...device, slot: latitude.slot }, range);
    const lon = await readCoordinate(db, { ...device, slot: longitude.slot }, range);
    const grain = Math.max(lat.raw.length, lon.raw.length) > MOST_RAW_FIXES ? 'coarse' : 'raw';
    return trailOf(lat[grain], lon[grain]);
  }),
);

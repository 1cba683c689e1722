import type { Db, Tx } from '@/api/platform/database/types';
import { ALL_TIME, byTime, readPoints } from '@/api/readings/read';
import { channelOf, type SeriesRef } from '@/api/readings/series';
import { noteRepeats } from '@/api/readings/write';
import { judgesRise } from '@/domain/devices/channels';
import type { Point, RateHistory, Reading } from '@/domain/monitor/readings';
import { risesOf } from '@/domain/monitor/rises';
import type { WatchedRule } from '@/domain/monitor/state';
import { HOUR, SECOND } from '@/domain/time';

import type { DeviceMonitor } from './types';

/** Enough to tell a count that returns after a glitch from one that rises. */
const READINGS_BEFORE_A_RISE = 4;

/** Drops readings whose channel already has one at that time. Only late ones need the database. Takes them in time order. */
export async function withoutDuplicates(tx: Tx, monitor: DeviceMonitor, readings: Reading[]): Promise<Reading[]> {
  const { state, accepted } = monitor;
  const previous: number[] = [];
  const distinct = readings.filter(({ slot, ts }) => {
    const isFirst = previous[slot] !== ts;
    previous[slot] = ts;
    return isFirst;
  });
  const late = distinct.filter(({ slot, ts }) => ts <= (state.times[slot] ?? 0) || ts <= (state.high_water ?? 0));
  if (late.length === 0) return distinct;

  const repeats = await noteRepeats(tx, monitor, late);
  for (const { slot, ts } of accepted) repeats.get(slot)?.add(ts);
  return distinct.filter(({ slot, ts }) => !repeats.get(slot)?.has(ts));
}

/** Whether anything is stored for a channel. One that was never fed may hold imported readings. */
export async function hasHistory(db: Db, monitor: DeviceMonitor, slot: number): Promise<boolean> {
  return (await readPoints(db, channelOf(monitor, slot), ALL_TIME, 1)).length > 0;
}

async function pointsForRates(db: Db, channel: SeriesRef, fresh: Point[]): Promise<Point[]> {
  const [from, to] = [fresh[0].ts - HOUR + 1, fresh[fresh.length - 1].ts - HOUR + 1];
  const earlier = await readPoints(db, channel, { from: 0, to: from }, 1, 'last');
  const within = from < to ? await readPoints(db, channel, { from, to }) : [];
  return earlier.length + within.length > 0
    ? [...earlier, ...within]
    : readPoints(db, channel, { from: to, to: to + HOUR }, 1);
}

async function pointsForRises(db: Db, channel: SeriesRef, [first]: Point[], intervalS: number): Promise<Point[]> {
  const from = first.ts - intervalS * SECOND;
  const earlier = await readPoints(db, channel, { from: 0, to: from }, READINGS_BEFORE_A_RISE, 'last');
  return [...earlier, ...(await readPoints(db, channel, { from, to: first.ts }))];
}

/** What the rules test, with "Only while" where it could be of a counter's rise. */
function testsOf({ rules, channels }: DeviceMonitor['config']): Pick<WatchedRule, 'condition' | 'slot'>[] {
  return channels.some(judgesRise) ? [...rules, ...rules.flatMap((rule) => rule.only_while ?? [])] : rules;
}

/** The earlier readings against which rules measure these new ones, which are in time order. Most rules need none. */
export async function rateHistoryFor(
  db: Db,
  { config, accepted }: DeviceMonitor,
  readings: Reading[],
): Promise<RateHistory | undefined> {
  let history: RateHistory | undefined;
  for (const { condition, slot } of testsOf(config)) {
    const counter =
      condition === 'rate_change'
        ? undefined
        : config.channels.find((channel) => channel.slot === slot && judgesRise(channel));
    if (slot === null || (condition !== 'rate_change' && !counter)) continue;
    history ??= { points: new Map(), rises: new Map() };
    if ((counter ? history.rises : history.points).has(slot)) continue;
    const fresh = readings.filter((reading) => reading.slot === slot);
    if (fresh.length === 0) continue;

    const channel = { device_id: config.id, device_no: config.no, slot };
    const unstored = [...accepted.filter((reading) => reading.slot === slot), ...fresh];
    if (counter) {
      const intervalS = counter.expected_interval_s ?? config.expected_interval_s;
      const points = [...(await pointsForRises(db, channel, fresh, intervalS)), ...unstored].sort(byTime);
      history.rises.set(slot, risesOf(points, { ...counter, expected_interval_s: intervalS }));
    } else {
      history.points.set(slot, [...(await pointsForRates(db, channel, fresh)), ...unstored].sort(byTime));
    }
  }
  return history;
}

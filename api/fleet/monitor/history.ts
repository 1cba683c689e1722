import type { Db, Tx } from '@/api/platform/database/types';
import { byTime, readPoints } from '@/api/readings/read';
import { noteRepeats } from '@/api/readings/write';
import type { RateHistory, Reading } from '@/domain/monitor/readings';
import { HOUR } from '@/domain/time';

import type { DeviceMonitor } from './types';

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

/** The earlier readings against which `rate_change` rules measure these new ones, which are in time order. */
export async function rateHistoryFor(
  db: Db,
  { config, accepted }: DeviceMonitor,
  readings: Reading[],
): Promise<RateHistory> {
  const history: RateHistory = new Map();
  for (const { condition, slot } of config.rules) {
    if (condition !== 'rate_change' || slot === null || history.has(slot)) continue;
    const fresh = readings.filter((reading) => reading.slot === slot);
    if (fresh.length === 0) continue;
    const channel = { device_id: config.id, device_no: config.no, slot };
    const [from, to] = [fresh[0].ts - HOUR + 1, fresh[fresh.length - 1].ts - HOUR + 1];
    const earlier = await readPoints(db, channel, { from: 0, to: from }, 1, 'last');
    const within = from < to ? await readPoints(db, channel, { from, to }, Number.MAX_SAFE_INTEGER) : [];
    const oldest =
      earlier.length + within.length > 0 ? [] : await readPoints(db, channel, { from: to, to: to + HOUR }, 1);
    history.set(
      slot,
      [...earlier, ...within, ...oldest, ...accepted.filter((reading) => reading.slot === slot), ...fresh].sort(byTime),
    );
  }
  return history;
}

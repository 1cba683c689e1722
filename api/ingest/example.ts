import { lockMonitors, withMonitors } from '@/api/fleet/monitor/monitors';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import type { Db, Tx } from '@/api/platform/database/types';
import { ALL_TIME, readPoints } from '@/api/readings/read';
import { channelOf } from '@/api/readings/series';
import { unconvertedBefore } from '@/api/readings/unconverted';
import { replaceRange } from '@/api/readings/write';
import { exampleReadings } from '@/domain/devices/snippets';

/** The Python and Arduino examples go on sending until they are stopped. */
const MOST_EXAMPLE_READINGS = 1000;

/** Zeros alone prove nothing, since an idle pump sends the same. */
async function holdsOnlyExample(db: Db, monitor: DeviceMonitor): Promise<boolean> {
  const { config, state } = monitor;
  const example = exampleReadings(config.channels);
  if (example.every(({ value }) => value === 0)) return false;
  if (example.some(({ slot, value }) => state.values[slot] !== value)) return false;
  for (const { slot, value } of example) {
    const channel = channelOf(monitor, slot);
    const [unreadBefore] = await unconvertedBefore(db, [channel]);
    if (unreadBefore !== null) return false;
    const points = await readPoints(db, channel, ALL_TIME, MOST_EXAMPLE_READINGS);
    if (points.length === MOST_EXAMPLE_READINGS || points.some((point) => point.value !== value)) return false;
  }
  return true;
}

/** If the Connect screen's made-up values are all that a device has sent, its channels become as if never fed. */
export async function forgetExample(tx: Tx, monitor: DeviceMonitor): Promise<void> {
  if (!(await holdsOnlyExample(tx.db, monitor))) return;
  const { id, channels } = monitor.config;
  await withMonitors(tx, [id], async ([device]) => {
    const { values, times, rules } = device.state;
    for (const { slot } of exampleReadings(channels)) {
      await replaceRange(tx, device, slot, ALL_TIME, []);
      values[slot] = null;
      times[slot] = null;
      for (const progress of Object.values(rules)) if (progress.watched.slot === slot) delete progress.measure;
    }
  });
  Object.assign(monitor, ...(await lockMonitors(tx, [id])));
}

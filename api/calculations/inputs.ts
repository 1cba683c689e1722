import type { DeviceConfig, DeviceMonitor } from '@/api/fleet/monitor/types';
import { loadStoredDevices } from '@/api/fleet/store';
import type { Db } from '@/api/platform/database/types';
import { correctReadings, loadAdjustments, type Adjustment } from '@/api/readings/corrections';
import { byTime, readPoints } from '@/api/readings/read';
import type { SeriesRef } from '@/api/readings/series';
import { isChannelId, referencesOf } from '@/domain/calculations/inputs';
import {
  planCalculations,
  type BoundCalculation,
  type Input,
  type InputChannel,
  type PlannedCalculation,
} from '@/domain/calculations/plan';
import { calculateReadings, intervalOf, type Result } from '@/domain/calculations/series';
import { channelIdOf, splitChannelId } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { freshFor } from '@/domain/devices/status';
import type { Point } from '@/domain/monitor/readings';

type Device = Pick<DeviceProfile, 'site_id' | 'channels'>;

/** Plans that need no other device. Devices of one make share their list of channels, and so their plan. */
const selfContained = new WeakMap<ChannelSpec[], PlannedCalculation[]>();

/** The channels of the other devices that this one's calculations name, by id. Only those at its site count. */
export async function loadOtherInputs(
  db: Db,
  { site_id: siteId, channels }: Device,
): Promise<Map<string, InputChannel> | undefined> {
  const ids = channels.flatMap(referencesOf).filter(isChannelId);
  if (ids.length === 0) return undefined;
  const devices = await loadStoredDevices(
    db,
    ids.map((id) => splitChannelId(id).deviceId),
  );
  const others = new Map<string, InputChannel>();
  for (const { id, no, ...device } of devices.filter((each) => each.site_id === siteId)) {
    for (const channel of device.channels) {
      const expected_interval_s = channel.expected_interval_s ?? device.expected_interval_s;
      others.set(channelIdOf(id, channel.slot), { ...channel, expected_interval_s, device: { id, no } });
    }
  }
  return others;
}

export async function loadPlan(db: Db, device: Device): Promise<PlannedCalculation[]> {
  const known = selfContained.get(device.channels);
  if (known) return known;
  const others = await loadOtherInputs(db, device);
  const plan = planCalculations(device.channels, others);
  if (!others) selfContained.set(device.channels, plan);
  return plan;
}

export function seriesOfInput({ channel }: Input, config: DeviceConfig): SeriesRef {
  const device = channel.device ?? config;
  return { device_id: device.id, device_no: device.no, slot: channel.slot };
}

/** Corrections never reach into the future, so a reading that comes on time needs no query. */
export async function adjustmentsFrom(db: Db, { config, state }: DeviceMonitor, time: number): Promise<Adjustment[]> {
  return time < (state.corrected_until ?? 0) ? loadAdjustments(db, [config.id]) : [];
}

/**
 * The results for some readings of the lead. Another input is read from the store, without a lock, unless `arrived`
 * has it at each of those times.
 */
export async function resultsFor(
  db: Db,
  { config, accepted }: DeviceMonitor,
  bound: BoundCalculation,
  leads: Result[],
  { arrived, adjustments }: { arrived: Result[]; adjustments: Adjustment[] },
): Promise<Result[]> {
  const series: Point[][] = [];
  for (const input of bound.inputs) {
    const isOfInput = ({ slot, flag }: Result): boolean =>
      !input.channel.device && slot === input.channel.slot && !flag;
    const together = input === bound.lead ? leads : arrived.filter(isOfInput);
    if (leads.every(({ ts }, index) => together[index]?.ts === ts)) {
      series.push(together);
      continue;
    }
    const range = { from: leads[0].ts - freshFor(intervalOf(input, config)), to: leads[leads.length - 1].ts + 1 };
    const stored = await readPoints(db, seriesOfInput(input, config), range);
    series.push(stored.concat(correctReadings(accepted.filter(isOfInput), adjustments)).sort(byTime));
  }
  const results = calculateReadings(bound, series, config);
  // What is made from a value beyond a table's end is no more exact than that value.
  for (const [index, result] of results.entries()) result.flag ??= leads[index].flag;
  return results;
}

import type { DeviceConfig } from '@/api/fleet/monitor/types';
import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs } from '@/api/platform/jobs/schedule';
import type { TimeRange } from '@/api/readings/read';
import { channelWithKey, referencesOf } from '@/domain/calculations/inputs';
import { END_OF_TIME } from '@/domain/calculations/plan';
import { channelFreshFor } from '@/domain/monitor/progress';
import type { Reading } from '@/domain/monitor/readings';
import { DAY } from '@/domain/time';

/** Two kinds of job, so that a late reading never waits behind years of history. */
export const RECALCULATE = { recent: 'calculations.recent', history: 'calculations.history' };
const LONGEST_RECENT = 7 * DAY;

/** A range of one of a device's channels. */
export interface SlotRange extends TimeRange {
  slot: number;
}

export interface Recalculation extends SlotRange {
  device_id: string;
}

export function isHistory({ from, to }: TimeRange): boolean {
  return to - from > LONGEST_RECENT;
}

export async function scheduleRecalculations(tx: Tx, work: Recalculation[], dueAt = tx.now): Promise<void> {
  for (const kind of Object.values(RECALCULATE)) {
    const jobs = work
      .filter((range) => isHistory(range) === (kind === RECALCULATE.history))
      .map(({ device_id, slot, from, to }) => ({ key: JSON.stringify({ device_id, slot, from, to }), due_at: dueAt }));
    if (jobs.length > 0) await scheduleJobs(tx, kind, jobs);
  }
}

/** The span of each channel's readings, which may be in any order. */
export function rangesOf(readings: Reading[]): SlotRange[] {
  const ranges = new Map<number, SlotRange>();
  for (const { slot, ts } of readings) {
    const range = ranges.get(slot);
    if (!range) ranges.set(slot, { slot, from: ts, to: ts + 1 });
    else if (ts < range.from) range.from = ts;
    else if (ts >= range.to) range.to = ts + 1;
  }
  return [...ranges.values()];
}

/** A reading is used for as long as it is fresh. */
export function reachOf(config: DeviceConfig, { slot, from, to }: SlotRange): TimeRange {
  return { from, to: Math.min(to + channelFreshFor(config, slot), END_OF_TIME) };
}

/** What other devices calculate from these ranges. */
export function affectedElsewhere(config: DeviceConfig, changes: SlotRange[]): Recalculation[] {
  return changes.flatMap((change) =>
    (config.dependents ?? [])
      .filter((dependent) => dependent.input_slot === change.slot)
      .map(({ device_id, slot }) => ({ device_id, slot, ...reachOf(config, change) })),
  );
}

/** To be called whenever stored readings change other than by ingest. What is calculated from them follows by a job. */
export function recalculateDependents(tx: Tx, config: DeviceConfig, changes: SlotRange[]): Promise<void> {
  const own = config.channels.flatMap((channel) => {
    const inputSlots = referencesOf(channel).map((key) => channelWithKey(config.channels, key)?.slot);
    return changes
      .filter(({ slot }) => inputSlots.includes(slot))
      .map((change) => ({ device_id: config.id, slot: channel.slot, ...reachOf(config, change) }));
  });
  return scheduleRecalculations(tx, [...own, ...affectedElsewhere(config, changes)]);
}

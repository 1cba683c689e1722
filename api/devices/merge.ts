import { groupBy, partition } from 'es-toolkit';

import { rangesOf, recalculateDependents } from '@/api/calculations/schedule';
import { rateHistoryFor, withoutDuplicates } from '@/api/fleet/monitor/history';
import { withMonitors } from '@/api/fleet/monitor/monitors';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import { requireOwned } from '@/api/fleet/store';
import type { Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import { writeInTurn } from '@/api/platform/plans/apply';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { correctReadings, inFormerUnits, loadAdjustments } from '@/api/readings/corrections';
import { purgeReadings } from '@/api/readings/purge';
import { ALL_TIME, readPoints } from '@/api/readings/read';
import type { SeriesRef } from '@/api/readings/series';
import { undoIdsByTime } from '@/api/readings/undo';
import { addMissing, replaceRange } from '@/api/readings/write';
import { inChannelsUnit } from '@/domain/devices/aliases';
import { splitChannelId } from '@/domain/devices/channelId';
import { keysOf, mergeChanges } from '@/domain/devices/channels';
import type { ChannelSpec } from '@/domain/devices/schemas';
import { validate } from '@/domain/messages/validate';
import { observe, type Reading } from '@/domain/monitor/readings';
import { raiseHighWater } from '@/domain/monitor/revise';

import { editDevices } from './edit';

const MERGE = 'channel.merge';
const READINGS_PER_WRITE = 10_000;

interface Merge {
  source: SeriesRef & { unit?: string };
  /** The key finds the target again should that be merged into a third channel meanwhile. */
  target: Pick<ChannelSpec, 'slot' | 'key'>;
}

/** What an import gave the source it now gives the target, so that it can still be undone. Returns the rest. */
async function moveImported(
  tx: Tx,
  monitor: DeviceMonitor,
  source: SeriesRef,
  readings: Reading[],
): Promise<Reading[]> {
  if (readings.length === 0) return [];
  const undoIds = await undoIdsByTime(tx.db, source, rangesOf(readings)[0]);
  const [imported, sent] = partition(readings, ({ ts }) => undoIds.has(ts));
  for (const [undoId, added] of Object.entries(groupBy(imported, ({ ts }) => undoIds.get(ts) ?? ''))) {
    await addMissing(tx, monitor, added, undoId);
    raiseHighWater(monitor.state, added[added.length - 1].ts);
  }
  return sent;
}

/**
 * Moves the source's newest readings, as if they had been sent to the target: its own reading wins at the same
 * instant, and a failed probe's code is not taken for a measurement. Returns whether any remain.
 */
async function moveReadings(
  tx: Tx,
  monitor: DeviceMonitor,
  source: Merge['source'],
  target: ChannelSpec,
): Promise<boolean> {
  const newest = await readPoints(tx.db, source, ALL_TIME, READINGS_PER_WRITE, 'last');
  const readings = newest.map(({ ts, value }) => ({
    slot: target.slot,
    ts,
    value: inChannelsUnit(value, source.unit, target),
  }));
  const adjustments = await loadAdjustments(tx.db, [source.device_id]);
  const valid = inFormerUnits(validate(monitor.config.channels, readings).valid, adjustments);
  const moved = await withoutDuplicates(tx, monitor, await moveImported(tx, monitor, source, valid));
  // Rules see only the latest: a frost that holds now opens an alert, and one that is over wakes nobody.
  const latest = correctReadings(moved.slice(-1), adjustments);
  observe(monitor, latest, tx.now, await rateHistoryFor(tx.db, monitor, latest));
  monitor.accepted = moved;
  await recalculateDependents(tx, monitor.config, rangesOf(valid));
  const anyRemain = newest.length === READINGS_PER_WRITE;
  await replaceRange(tx, monitor, source.slot, anyRemain ? { ...ALL_TIME, from: newest[0].ts } : ALL_TIME, []);
  return anyRemain;
}

export async function mergeChannels(tx: Tx, scope: Scope, sourceId: string, targetId: string): Promise<void> {
  const [from, into] = [splitChannelId(sourceId), splitChannelId(targetId)];
  const ids = [from.deviceId];
  await requireOwned(tx.db, scope, 'device', ids);
  if (into.deviceId !== from.deviceId || into.slot === from.slot)
    throw invalid('into', 'Choose another channel of the same device');

  const changes = await withMonitors(tx, ids, async (monitors) => {
    const monitor = found(monitors.at(0), 'device');
    const { id, no, channels } = monitor.config;
    const source = found(
      channels.find(({ slot }) => slot === from.slot),
      'channel',
    );
    const target = found(
      channels.find(({ slot }) => slot === into.slot),
      'channel',
      'into',
    );
    if (source.calculation || target.calculation) throw invalid('into', 'A calculated channel cannot be merged');
    // Moving it would put the corrected readings in the place of those as sent.
    if ((await loadAdjustments(tx.db, ids)).some(({ slot }) => slot === source.slot))
      throw invalid('into', `${source.label} has corrections. Undo them first`);
    if (source.kind === 'counter' && target.kind === 'amount')
      throw invalid('into', `${source.key} is a running total, but ${target.label} holds amounts that add up`);
    const merge: Merge = {
      source: { device_id: id, device_no: no, slot: source.slot, unit: source.unit },
      target: { slot: target.slot, key: source.key },
    };
    if (await moveReadings(tx, monitor, merge.source, target))
      await scheduleJobs(tx, MERGE, [{ key: JSON.stringify(merge), due_at: tx.now }]);
    else await purgeReadings(tx, [merge.source]);
    return mergeChanges(channels, source, target);
  });
  await editDevices(tx, scope, ids, () => ({ ...changes, heir_slot: into.slot }));
}

function continueMerge(tx: Tx, { source, target }: Merge): Promise<boolean> {
  return withMonitors(tx, [source.device_id], async (monitors) => {
    const channels = monitors.at(0)?.config.channels ?? [];
    const heir =
      channels.find(({ slot }) => slot === target.slot) ??
      channels.find((channel) => keysOf(channel).includes(target.key));
    if (heir && (await moveReadings(tx, monitors[0], source, heir))) return true;
    await purgeReadings(tx, [source]);
    return false;
  });
}

/** Moves the rest of a long history in small writes, so that years of readings block nothing. */
export function channelMerges({ database }: Services): JobHandler {
  return {
    kind: MERGE,
    batchSize: 1,
    async run([job], signal) {
      const merge = JSON.parse(job.key) as Merge;
      do signal.throwIfAborted();
      while (await writeInTurn(database, (tx) => continueMerge(tx, merge)));
    },
  };
}

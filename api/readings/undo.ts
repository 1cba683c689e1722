import type { Db, Tx } from '@/api/platform/database/types';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { DAY, HOUR } from '@/domain/time';

import { pack, stepsToTimes, timesToSteps, unpack } from './codec';
import { includes, without, type TimeRange } from './columns';
import { editHistory } from './edit';
import { channelOf, seriesOf, slotOf, type LockedDevice, type SeriesRef } from './series';

export const UNDO_PERIOD = 30 * DAY;

/** What one step of an undo has taken away. */
export interface UndoneRange {
  channel: SeriesRef;
  range: TimeRange;
  removed: number;
}

function packTimes(times: Float64Array): Uint8Array {
  return pack([timesToSteps(times)], { deflate: true });
}

function unpackTimes(packed: Uint8Array): Float64Array {
  return stepsToTimes(unpack(packed)[0]);
}

export async function recordForUndo(tx: Tx, undoId: string, channel: SeriesRef, times: Float64Array): Promise<void> {
  await tx.db
    .insertInto('reading_undo')
    .values({
      undo_id: undoId,
      series: seriesOf(channel),
      first_ts: times[0],
      last_ts: times[times.length - 1],
      device_id: channel.device_id,
      expires_at: tx.now + UNDO_PERIOD,
      packed: packTimes(times),
    })
    .execute();
}

/** The ids of the imports that would take away a channel's readings in this range, by the times of those readings. */
export async function undoIdsByTime(db: Db, channel: SeriesRef, { from, to }: TimeRange): Promise<Map<number, string>> {
  const notes = await db
    .selectFrom('reading_undo')
    .select(['undo_id', 'packed'])
    .where('series', '=', seriesOf(channel))
    .where('first_ts', '<', to)
    .where('last_ts', '>=', from)
    .execute();
  const undoIds = new Map<number, string>();
  for (const note of notes) {
    for (const time of unpackTimes(note.packed)) if (time >= from && time < to) undoIds.set(time, note.undo_id);
  }
  return undoIds;
}

/** Strikes these times from the notes of every import. */
export async function keepOnUndo(tx: Tx, series: number, times: Float64Array): Promise<void> {
  const notes = await tx.db
    .selectFrom('reading_undo')
    .select(['undo_id', 'first_ts', 'packed'])
    .where('series', '=', series)
    .where('first_ts', '<=', times[times.length - 1])
    .where('last_ts', '>=', times[0])
    .execute();
  for (const { packed, ...key } of notes) {
    await tx.db
      .updateTable('reading_undo')
      .set('packed', packTimes(unpackTimes(packed).filter((time) => !includes(times, time))))
      .where(({ and }) => and({ series, ...key }))
      .execute();
  }
}

/** A device that still has readings of this import. */
export async function nextDeviceToUndo(db: Db, undoId: string): Promise<string | undefined> {
  const note = await db
    .selectFrom('reading_undo')
    .innerJoin('device_states', 'device_states.device_id', 'reading_undo.device_id')
    .select('reading_undo.device_id')
    .where('undo_id', '=', undoId)
    .limit(1)
    .executeTakeFirst();
  return note?.device_id;
}

/** Takes away what one write of the import added to one of the device's channels. */
export async function undoStep(tx: Tx, device: LockedDevice, undoId: string): Promise<UndoneRange | undefined> {
  const note = await tx.db
    .selectFrom('reading_undo')
    .select(['series', 'first_ts', 'last_ts', 'packed'])
    .where(({ and }) => and({ undo_id: undoId, device_id: device.config.id }))
    .limit(1)
    .executeTakeFirst();
  if (!note) return undefined;
  const slot = slotOf(note.series);
  const times = unpackTimes(note.packed);
  let removed = 0;
  await editHistory(tx, device, slot, times, (stored) => {
    const rest = without(stored, times);
    removed += stored.times.length - rest.times.length;
    return rest.times.length < stored.times.length ? rest : stored;
  });
  await tx.db
    .deleteFrom('reading_undo')
    .where(({ and }) => and({ undo_id: undoId, series: note.series, first_ts: note.first_ts }))
    .execute();
  return { channel: channelOf(device, slot), range: { from: note.first_ts, to: note.last_ts + 1 }, removed };
}

export function undoExpiry({ database }: Services): JobHandler {
  return {
    kind: 'readings.expireUndo',
    batchSize: 1,
    every: HOUR,
    async run() {
      await database.write((tx) => tx.db.deleteFrom('reading_undo').where('expires_at', '<', tx.now).execute());
    },
  };
}

// Readings are stored as sent. Corrections are applied, in the order of their making, whenever they are read.
import type { Db } from '@/api/platform/database/types';
import { rounded } from '@/domain/measures/conversion';
import type { Reading } from '@/domain/monitor/readings';

import { countBefore, sliceRows, type Columns } from './columns';
import type { CorrectionRow } from './tables';

export type Adjustment = Pick<CorrectionRow, 'device_id' | 'slot' | 'from_ts' | 'to_ts' | 'action' | 'amount' | 'gain'>;

export function loadAdjustments(db: Db, deviceIds: string[]): Promise<Adjustment[]> {
  return db
    .selectFrom('corrections')
    .select(['device_id', 'slot', 'from_ts', 'to_ts', 'action', 'amount', 'gain'])
    .where('device_id', 'in', deviceIds)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
}

/** NaN stands for a reading that is left out. */
function adjust({ action, amount, gain, from_ts: from, to_ts: to }: Adjustment, time: number, value: number): number {
  switch (action) {
    case 'exclude':
      return NaN;
    // What was wrong with the sensor says nothing of a reading that a person has entered since.
    case 'enter':
      return amount;
    case 'drift':
      return rounded(value + (amount * (time - from)) / (to - from));
    default:
      return rounded(value * gain + amount);
  }
}

/** Takes the adjustments of this one channel. */
export function correctColumns(columns: Columns, adjustments: Adjustment[]): Columns {
  const { length } = columns.times;
  const touching = adjustments.filter(
    (each) => each.to_ts > columns.times[0] && each.from_ts <= columns.times[length - 1],
  );
  if (touching.length === 0) return columns;
  const times = columns.times.slice();
  const values = columns.values.slice();
  for (const adjustment of touching) {
    const end = countBefore(times, adjustment.to_ts);
    for (let row = countBefore(times, adjustment.from_ts); row < end; row++)
      values[row] = adjust(adjustment, times[row], values[row]);
  }
  let count = 0;
  for (let row = 0; row < length; row++) {
    if (!Number.isFinite(values[row])) continue;
    times[count] = times[row];
    values[count] = values[row];
    count++;
  }
  return sliceRows({ times, values }, 0, count);
}

/** The same for readings of one device that are not stored yet. */
export function correctReadings<Item extends Reading>(readings: Item[], adjustments: Adjustment[]): Item[] {
  if (adjustments.length === 0) return readings;
  return readings.flatMap((reading) => {
    const { slot, ts } = reading;
    const value = adjustments
      .filter((each) => each.slot === slot && ts >= each.from_ts && ts < each.to_ts)
      .reduce((current, each) => adjust(each, ts, current), reading.value);
    return Number.isFinite(value) ? { ...reading, value } : [];
  });
}

/** Imported history is in the channel's present unit, but will be read through the conversions that cover its time. */
export function inFormerUnits(readings: Reading[], adjustments: Adjustment[]): Reading[] {
  const inverses = adjustments
    .filter(({ action }) => action === 'convert')
    .map((each) => ({ ...each, gain: 1 / each.gain, amount: -each.amount / each.gain }));
  return correctReadings(readings, inverses.reverse());
}

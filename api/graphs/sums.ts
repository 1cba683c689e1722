import { setImmediate as giveWay } from 'node:timers/promises';

import { chunk, groupBy } from 'es-toolkit';

import type { Database, Db } from '@/api/platform/database/types';
import { columnsOfEach, readPoints, scanPoints } from '@/api/readings/read';
import type { SeriesRef } from '@/api/readings/series';
import { readTotals } from '@/api/readings/totals';
import { unconvertedBefore } from '@/api/readings/unconverted';
import type { Period } from '@/domain/graphs/ranges';
import type { Columns } from '@/domain/readings/columns';
import { statsOf, type Stats } from '@/domain/sums/stats';
import { noSums, PeriodSums, withMargins, type SummedChannel, type Sums } from '@/domain/sums/sums';
import { toIso } from '@/domain/time';

/** These let other requests in between the channels of a large site. */
const CHANNELS_A_SNAPSHOT = 500;
const READINGS_A_TURN = 100_000;

type Channel = SeriesRef & SummedChannel;

/** The sums of the periods between the edges, from every reading. */
export async function readSums(db: Db, channel: Channel, edges: number[], now: number): Promise<Sums[]> {
  const sums = new PeriodSums(channel, edges, now);
  const range = withMargins({ from: edges[0], to: edges[edges.length - 1] }, channel);
  for await (const page of scanPoints(db, channel, range)) sums.add(page);
  return sums.finish();
}

/** Only the count, sum, extremes and last reading, which the store can tell without unpacking every reading. */
export async function readPlainSums(db: Db, channel: Channel, period: Period): Promise<Sums> {
  const [totals] = await readTotals(db, channel, period, [period.from, period.to]);
  const [last = null] = await readPoints(db, channel, period, 1, 'last');
  return { ...noSums(), ...totals, last };
}

/** Sums as the API gives them, which also says when part of the period cannot be read yet. */
export async function presentSums(db: Db, channel: Channel, sums: Sums, { from }: Period): Promise<Stats> {
  const [before] = await unconvertedBefore(db, [channel]);
  return { ...statsOf(sums, channel), converting_before: before !== null && before > from ? toIso(before) : undefined };
}

/** Hands over each channel's readings of a short period, with the margins that its sums need. */
export async function visitReadings<Each extends SeriesRef & Pick<Channel, 'expected_interval_s'>>(
  database: Database,
  channels: Each[],
  period: Period,
  visit: (channel: Each, readings: Columns) => void,
): Promise<void> {
  const byInterval = Object.values(groupBy(channels, (channel) => channel.expected_interval_s));
  for (const part of byInterval.flatMap((alike) => chunk(alike, CHANNELS_A_SNAPSHOT))) {
    await database.snapshot(async (db) => {
      let unpacked = 0;
      for await (const [channel, readings] of columnsOfEach(db, part, withMargins(period, part[0]))) {
        visit(channel, readings);
        unpacked += readings.times.length;
        if (unpacked < READINGS_A_TURN) continue;
        unpacked = 0;
        await giveWay();
      }
    });
  }
}

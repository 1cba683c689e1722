import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { meanBy, median, range, sum, sumBy } from 'es-toolkit';

import { toColumns } from '@/api/readings/columns';
import { forecast, forecastPeriod } from '@/domain/marks/forecast';
import { DAY } from '@/domain/time';

const rowsOf = (file, separator) =>
  readFileSync(join(process.env.LAPWING_SAMPLES, file), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.trim().split(separator));

/** Each series is the sum of some columns. Missing values are negative in both records. */
const seriesOf = (rows, timeOf, columnSets) =>
  columnSets.map((columns) =>
    rows
      .map((row) => ({ ts: timeOf(row), cells: columns.map((column) => Number(row[column])) }))
      .filter(({ cells }) => cells.every((cell) => cell >= 0))
      .map(({ ts, cells }) => ({ ts, value: sum(cells) })),
  );

export const SOIL_RECORDS = {
  /** 5, 15, 25 and 35 cm, and the root zone to 60 cm. */
  Sentek: () =>
    seriesOf(
      rowsOf('loggers/sentek-irrimax-nine-depths.csv', ',').slice(1),
      (row) => Date.parse(`${row[0].replaceAll('/', '-').replace(' ', 'T')}Z`),
      [[3], [5], [7], [9], [3, 5, 7, 9, 11, 13]],
    ),
  /** 5, 10 and 20 cm. */
  Nevada: () =>
    seriesOf(
      rowsOf('series/uscrn-hourly-2025-nevada-mercury.txt', /\s+/),
      (row) => Date.parse((row[1] + row[2]).replace(/(....)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:00Z')),
      [[28], [29], [30]],
    ),
};

/** Runs of five days or more in which no day is clearly wetter than the driest so far, and that lose a tenth of the record's range. */
function dryDownsOf(points) {
  const days = range(points[0].ts, points.at(-1).ts, DAY)
    .map((ts) => ({ ts, value: meanBy(within(points, ts, ts + DAY), ({ value }) => value) }))
    .filter(({ value }) => !Number.isNaN(value));
  const spread = Math.max(...days.map(({ value }) => value)) - Math.min(...days.map(({ value }) => value));
  const runs = [[days[0]]];
  for (const day of days.slice(1)) {
    const run = runs.at(-1);
    const isWetter = day.value > Math.min(...run.map(({ value }) => value)) + 0.02 * spread || day.value > run[0].value;
    if (isWetter || day.ts - run.at(-1).ts > DAY) runs.push([day]);
    else run.push(day);
  }
  return runs.filter((run) => run.length >= 5 && run[0].value - run.at(-1).value > 0.1 * spread);
}

const within = (points, from, to) => points.filter(({ ts }) => ts >= from && ts < to);

function straightLine(points, mark) {
  const [midTime, midValue] = [meanBy(points, ({ ts }) => ts), meanBy(points, ({ value }) => value)];
  const slope =
    sumBy(points, ({ ts, value }) => (ts - midTime) * (value - midValue)) /
    sumBy(points, ({ ts }) => (ts - midTime) ** 2);
  return points.at(-1).ts + (mark - points.at(-1).value) / slope;
}

/**
 * Puts the refill mark 50, 70 and 90 % of the way down each dry-down, and forecasts from each day before it is reached.
 * The straight line is told when the dry-down began. Errors are in days, on the days for which the forecast speaks.
 */
export function tryForecasts(allSeries) {
  const trials = allSeries.flatMap((points) =>
    dryDownsOf(points).flatMap((run) =>
      [0.5, 0.7, 0.9].flatMap((share) => {
        const high = run[0].value;
        const low = high - share * (high - run.at(-1).value);
        const falling = within(points, run[0].ts, run.at(-1).ts + DAY);
        const peak = falling.reduce((best, point) => (point.value > best.value ? point : best));
        const reached = falling.find(({ ts, value }) => ts > peak.ts && value <= low)?.ts ?? 0;
        return range(peak.ts + 1.25 * DAY, Math.max(reached, peak.ts + 1.25 * DAY), DAY).map((now) => {
          const due = forecast(toColumns(within(points, forecastPeriod(now).from, now)), {
            low,
            high,
            style: 'soil',
          }).due_at;
          const line = straightLine(within(points, peak.ts, now), low);
          return { ahead: (reached - now) / DAY, own: due && (due - reached) / DAY, line: (line - reached) / DAY };
        });
      }),
    ),
  );
  const spoken = trials.filter(({ own }) => own !== null);
  const near = spoken.filter(({ ahead }) => ahead <= 7);
  const errorOf = (some, method) => Number(median(some.map((trial) => Math.abs(trial[method]))).toFixed(1));
  const lateShare = (method) => Math.round((100 * near.filter((trial) => trial[method] > 2).length) / near.length);
  return {
    trials: trials.length,
    spoken: spoken.length,
    error: { own: errorOf(spoken, 'own'), line: errorOf(spoken, 'line') },
    errorWithinAWeek: { own: errorOf(near, 'own'), line: errorOf(near, 'line') },
    percentOverTwoDaysLate: { own: lateShare('own'), line: lateShare('line') },
  };
}

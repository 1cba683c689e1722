import { quoted } from '../imports/cells';
import { extraCellsFault, type Row } from '../imports/table';
import { FUTURE_ALLOWANCE } from '../monitor/readings';
import { rowClock, type Run, type StationZones } from './clock';
import type { Layout } from './layout';
import { isMissingMark, isValue, readNumber, readWorded, type DecimalMark } from './numbers';
import type { Series, SeriesIndex } from './series';
import { noSkippedRows, skip, type SkippedRows } from './skipped';
import type { DateOrder } from './times';

/** What was decided after the survey. */
export interface ReadPlan {
  order: DateOrder;
  /** For each station its zones, or why its rows are skipped. */
  stations: (StationZones | string)[];
  /** For each series, whether it is read and how it is dated. */
  series: ('left_out' | 'amount' | 'instant')[];
  /** A batch ends with the row that brings it to so many readings. */
  batchSize: number;
  now: number;
}

/** Readings of one series in the order of the file, each with the number of its row. */
export interface SeriesReadings {
  series: number;
  times: Float64Array;
  values: Float64Array;
  rows: Int32Array;
}

export interface Batch {
  readings: SeriesReadings[];
  skipped: SkippedRows;
  /** By series, the newest time so far at which the logger wrote a mark such as `NAN` in place of a value. */
  missingAt: (number | undefined)[];
}

/** The number, undefined for no value, or why the cell cannot be read. */
function readCell(cell: string, series: Series, mark: DecimalMark | undefined): number | string | undefined {
  const value = readNumber(cell, mark);
  if (!Number.isNaN(value)) return value < 0 && series.missing.includes(value) ? undefined : value;
  if (isMissingMark(cell)) return undefined;
  const worded = readWorded(cell, mark);
  if (worded && (worded.sentAs ? series.sample?.sentAs : worded.unit === series.unit)) return worded.value;
  const isUnclear = !worded && !mark && isValue(cell);
  return `${series.label}: ${quoted(cell)} ${isUnclear ? 'may have a decimal comma or a thousands separator. Choose the decimal mark' : 'is not a number'}`;
}

/** Cells beyond the header have mostly pushed values out of their columns. Remarks after an empty cell have not. */
function shiftFault(cells: string[], width: number): string | undefined {
  return cells[width - 1] ? extraCellsFault(cells, width) : undefined;
}

/** The second pass over a file's rows, which gives their readings a batch at a time. */
export function* readBatches(
  rows: Iterable<Row>,
  layout: Layout,
  index: SeriesIndex,
  plan: ReadPlan,
): Generator<Batch, undefined> {
  const timeOf = rowClock(layout.time, plan.order, plan.now);
  const runs = index.series.map((): Run => ({}));
  const missingAt: Batch['missingAt'] = [];
  let gathered: { series: number; times: number[]; values: number[]; rows: number[] }[] = [];
  let skipped = noSkippedRows();
  let count = 0;

  function takeRow({ row, cells, fault }: Row): void {
    const inRow = index.known(cells);
    const zones = plan.stations[inRow?.[0]?.station ?? 0] ?? 'It holds no readings';
    const time =
      fault ??
      shiftFault(cells, layout.names.length) ??
      (typeof zones === 'string' ? zones : timeOf(cells, zones, runs[inRow?.[0]?.index ?? -1] ?? {}));
    if (typeof time === 'string') return skip(skipped, row, time);
    for (const series of inRow ?? []) {
      const cell = cells[series.column];
      const use = plan.series[series.index];
      const value = cell && use !== 'left_out' ? readCell(cell, series, layout.decimalMark) : undefined;
      if (value === undefined) {
        // A series without a single value is never read, yet it is the one whose probe has failed.
        if (cell && (use !== 'left_out' || !series.sample))
          missingAt[series.index] = Math.max(time.ts, missingAt[series.index] ?? 0);
        continue;
      }
      const ts = use === 'amount' ? time.periodEnd : time.ts;
      if (typeof value === 'string') {
        skip(skipped, row, value);
      } else if (ts > plan.now + FUTURE_ALLOWANCE) {
        skip(skipped, row, `${series.label}: the day is not over, so its total is not final`);
      } else {
        gathered[series.index] ??= { series: series.index, times: [], values: [], rows: [] };
        const own = gathered[series.index];
        own.times.push(ts);
        own.values.push(value);
        own.rows.push(row);
        count++;
      }
    }
  }

  function takeBatch(): Batch {
    const readings = Object.values(gathered).map((own) => ({
      series: own.series,
      times: new Float64Array(own.times),
      values: new Float64Array(own.values),
      rows: new Int32Array(own.rows),
    }));
    const batch = { readings, skipped, missingAt };
    gathered = [];
    skipped = noSkippedRows();
    count = 0;
    return batch;
  }

  for (const row of rows) {
    takeRow(row);
    if (count >= plan.batchSize) yield takeBatch();
  }
  yield takeBatch();
}

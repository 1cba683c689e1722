// Works a range of a calculated channel out afresh from what is stored, a slice to a write.
import { withMonitors } from '@/api/fleet/monitor/monitors';
import type { DeviceConfig, DeviceMonitor } from '@/api/fleet/monitor/types';
import type { Db, Tx } from '@/api/platform/database/types';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import { writeInTurn } from '@/api/platform/plans/apply';
import type { Services } from '@/api/platform/services';
import { readPoints, type TimeRange } from '@/api/readings/read';
import { channelOf } from '@/api/readings/series';
import { requireConverted } from '@/api/readings/unconverted';
import { replaceRange } from '@/api/readings/write';
import { isStopped, type BoundCalculation, type PlannedCalculation } from '@/domain/calculations/plan';
import { calculateDays, calculateReadings, intervalOf } from '@/domain/calculations/series';
import { isDaily, typeInfoOf, type CalculationSite } from '@/domain/calculations/types';
import { freshFor } from '@/domain/devices/status';
import { FUTURE_ALLOWANCE, type Point } from '@/domain/monitor/readings';
import { raiseHighWater } from '@/domain/monitor/revise';
import { startOfSeason } from '@/domain/sites/season';
import { startOfLocalDay } from '@/domain/time';

import { loadPlan, seriesOfInput } from './inputs';
import { refreshLatest } from './latest';
import { isHistory, RECALCULATE, recalculateDependents, scheduleRecalculations, type Recalculation } from './schedule';

/** Of all inputs together. About 20 ms of work. */
const READINGS_IN_A_SLICE = 50_000;

/** How far a job has come. `began` is the time of the first reading that it met. */
interface Cursor {
  reached: number;
  began?: number;
}

/** The start of the day or season that must be read whole for a result at this time, or of one that many later. */
function edgeOf({ calculation }: PlannedCalculation, site: CalculationSite, time: number, later = 0): number {
  if (typeInfoOf(calculation).carriesState) return startOfSeason(site, time, later);
  return isDaily(calculation) ? startOfLocalDay(time, site.timezone, later) : time + later;
}

/** The results that the job has yet to write under these settings. A day that is not over has none. */
function rangeLeft(
  planned: PlannedCalculation,
  job: TimeRange,
  reached: number,
  site: CalculationSite,
  now: number,
): TimeRange {
  const from = Math.max(planned.from, edgeOf(planned, site, job.from), reached);
  if (!isDaily(planned.calculation)) return { from, to: Math.min(planned.to, job.to) };
  const end = edgeOf(planned, site, Math.min(job.to - 1, now), 1);
  return { from, to: Math.min(planned.to, end, startOfLocalDay(now, site.timezone)) };
}

/** Each input's readings for the first part of the range, and where that part ends. */
async function readSlice(
  db: Db,
  config: DeviceConfig,
  bound: BoundCalculation,
  range: TimeRange,
): Promise<{ series: Point[][]; to: number }> {
  const channels = bound.inputs.map((input) => seriesOfInput(input, config));
  const from = edgeOf(bound, config.site, range.from);
  await requireConverted(db, channels, from);
  const limit = Math.ceil(READINGS_IN_A_SLICE / channels.length);
  const heads: Point[][] = [];
  for (const channel of channels) heads.push(await readPoints(db, channel, { from, to: range.to }, limit));
  const readUpTo = heads.map((points) => (points.length === limit ? points[limit - 1].ts + 1 : range.to));
  const to = Math.min(range.to, edgeOf(bound, config.site, Math.min(...readUpTo) - 1, 1));

  const series: Point[][] = [];
  for (const [index, input] of bound.inputs.entries()) {
    const stillFresh = { from: from - freshFor(intervalOf(input, config)), to: from };
    const isCarriedIn = bound.perReading && input !== bound.lead;
    const before = isCarriedIn ? await readPoints(db, channels[index], stillFresh, 1, 'last') : [];
    const rest = readUpTo[index] < to ? await readPoints(db, channels[index], { from: readUpTo[index], to }) : [];
    series.push(
      before.concat(
        heads[index].filter(({ ts }) => ts < to),
        rest,
      ),
    );
  }
  return { series, to };
}

/** Writes only what differs, so that a job which finds nothing new sets off no others. */
async function store(tx: Tx, monitor: DeviceMonitor, slot: number, range: TimeRange, points: Point[]): Promise<void> {
  const stored = await readPoints(tx.db, { ...channelOf(monitor, slot), as_sent: true }, range, points.length + 1);
  const isUnchanged =
    stored.length === points.length &&
    stored.every(({ ts, value }, index) => ts === points[index].ts && value === points[index].value);
  if (isUnchanged) return;
  await replaceRange(tx, monitor, slot, range, points);
  raiseHighWater(monitor.state, points.at(-1)?.ts ?? 0);
  await recalculateDependents(tx, monitor.config, [{ slot, ...range }]);
  tx.announce({ topic: 'states', org_id: monitor.config.org_id, ids: [monitor.config.id] });
}

/** Comes back to each day of the job that is not over, when it is. */
async function awaitDayEnds(tx: Tx, job: Recalculation, timeZone: string): Promise<void> {
  for (const time of [tx.now, tx.now + FUTURE_ALLOWANCE]) {
    const day = { from: startOfLocalDay(time, timeZone), to: startOfLocalDay(time, timeZone, 1) };
    if (job.to > day.from) await scheduleRecalculations(tx, [{ ...job, ...day }], day.to);
  }
}

function noteProgress(tx: Tx, { config, state }: DeviceMonitor, slot: number, percent: number | undefined): void {
  if (state.calculating?.[slot] === percent) return;
  if (percent === undefined) delete state.calculating?.[slot];
  else state.calculating = { ...state.calculating, [slot]: percent };
  tx.announce({ topic: 'states', org_id: config.org_id, ids: [config.id] });
}

/** Returns undefined once the job is done. A stopped calculation keeps the history that it has. */
async function computeSlice(
  tx: Tx,
  monitor: DeviceMonitor,
  job: Recalculation,
  cursor: Cursor,
): Promise<Cursor | undefined> {
  const { config } = monitor;
  const settings = (await loadPlan(tx.db, config)).filter(({ channel }) => channel.slot === job.slot);
  const [next, ...others] = settings
    .flatMap((bound) =>
      isStopped(bound) ? [] : { bound, range: rangeLeft(bound, job, cursor.reached, config.site, tx.now) },
    )
    .filter(({ range }) => range.from < range.to);
  if (next) {
    const { bound, range } = next;
    const { series, to } = await readSlice(tx.db, config, bound, range);
    const results = (bound.perReading ? calculateReadings : calculateDays)(bound, series, config);
    const points = results.filter(({ ts, flag }) => !flag && ts >= range.from && ts < to);
    await store(tx, monitor, job.slot, { from: range.from, to }, points);
    if (to < range.to || others.length > 0) {
      const began = cursor.began ?? results.at(0)?.ts;
      const share = began === undefined ? 0 : (to - began) / (Math.max(Math.min(job.to, tx.now), to) - began);
      if (isHistory(job)) noteProgress(tx, monitor, job.slot, Math.floor(100 * share));
      return { reached: to, began };
    }
  }
  if (settings.some(({ calculation }) => isDaily(calculation))) await awaitDayEnds(tx, job, config.timezone);
  if (settings.length > 0) await refreshLatest(tx, monitor, job.slot);
  if (isHistory(job)) noteProgress(tx, monitor, job.slot, undefined);
  return undefined;
}

export function calculationJobs({ database }: Services): JobHandler[] {
  async function compute(job: Recalculation, signal: AbortSignal, cursor: Cursor): Promise<void> {
    signal.throwIfAborted();
    const next = await writeInTurn(database, (tx) =>
      withMonitors(tx, [job.device_id], ([monitor]) => monitor && computeSlice(tx, monitor, job, cursor)),
    );
    if (next) await compute(job, signal, next);
  }
  return Object.values(RECALCULATE).map((kind) => ({
    kind,
    batchSize: 20,
    async run(jobs, signal) {
      for (const { key } of jobs) await compute(JSON.parse(key) as Recalculation, signal, { reached: 0 });
    },
  }));
}

import type { StoredChannel } from '@/api/fleet/measured';
import { readSums, visitReadings } from '@/api/graphs/sums';
import type { Database, Db } from '@/api/platform/database/types';
import { toColumns, toPoints } from '@/api/readings/read';
import type { MeasuredDevice } from '@/domain/devices/measured';
import type { Period } from '@/domain/graphs/ranges';
import type { Columns } from '@/domain/readings/columns';
import type { Figure, LeftOut, Source } from '@/domain/sites/figures/calls';
import { channelsFor } from '@/domain/sites/figures/channels';
import { combineSources } from '@/domain/sites/figures/combine';
import {
  FROM_LATEST,
  FROM_SUMS,
  isFromSums,
  isStale,
  whyLeftOut,
  type SourceValue,
} from '@/domain/sites/figures/methods';
import { seasonsUpTo, spanOf } from '@/domain/sites/figures/periods';
import { FIGURES, type FigureId, type FigurePeriod, type Method } from '@/domain/sites/figures/specs';
import type { Site } from '@/domain/sites/schemas';
import { sumPeriod } from '@/domain/sums/sums';

function refOf(channel: StoredChannel): Pick<Source, 'device_id' | 'channel_id'> {
  return { device_id: channel.device_id, channel_id: channel.id };
}

function find(method: Method, channel: StoredChannel, readings: Columns, period: Period, now: number): SourceValue {
  const isAwaited = period.to > now && !isStale(channel, now);
  if (isFromSums(method))
    return FROM_SUMS[method](channel, sumPeriod(channel, toPoints(readings), period, now), isAwaited);
  return channel.latest ? FROM_LATEST[method]({ channel, latest: channel.latest, readings, period, now }) : undefined;
}

async function findSeasonTotal(db: Db, channel: StoredChannel, site: Site, now: number): Promise<SourceValue> {
  const [current, last] = seasonsUpTo(now, site);
  const [sums] = await readSums(db, channel, [current.from, current.to], now);
  const [lastSums] = await readSums(db, channel, [last.from, last.to], now);
  const [finding, before] = [
    FROM_SUMS.total(channel, sums, !isStale(channel, now)),
    FROM_SUMS.total(channel, lastSums, false),
  ];
  return finding && { ...finding, last_season: before && { value: before.value, gaps: before.gaps } };
}

function startOf(period: FigurePeriod | undefined, site: Site, now: number): number {
  if (!period) return now;
  return (period === 'season' ? seasonsUpTo(now, site)[0] : spanOf(period, now, site.timezone)).from;
}

/** Undefined when nothing measures the figure, or what does has nothing to say. */
export async function computeFigure(
  database: Database,
  id: FigureId,
  devices: MeasuredDevice<StoredChannel>[],
  site: Site,
  now: number,
): Promise<Figure | undefined> {
  const spec = FIGURES[id];
  const since = startOf(spec.period, site, now);
  const isHeard = (channel: StoredChannel): boolean => !isStale(channel, now) || (channel.latest?.ts ?? 0) > since;
  const { channels, parts } = channelsFor(spec, devices, isHeard);
  const sources: Source[] = [];
  const leftOut: LeftOut[] = [];
  function leaveOut(channel: StoredChannel, reason: LeftOut['reason']): void {
    if (channel.latest) leftOut.push({ ...refOf(channel), reason });
  }

  const usable: StoredChannel[] = [];
  for (const channel of channels) {
    const reason = whyLeftOut(channel, spec.method, now);
    if (reason) leaveOut(channel, reason);
    else usable.push(channel);
  }
  function take(channel: StoredChannel, finding: SourceValue): void {
    if (finding) sources.push({ ...refOf(channel), ...finding });
    else if (isStale(channel, now)) leaveOut(channel, 'stale');
  }
  if (spec.period === 'season') {
    for (const channel of usable)
      take(channel, await database.snapshot((db) => findSeasonTotal(db, channel, site, now)));
  } else if (spec.period) {
    const period = spanOf(spec.period, now, site.timezone);
    await visitReadings(database, usable, period, (channel, readings) =>
      take(channel, find(spec.method, channel, readings, period, now)),
    );
  } else {
    for (const channel of usable) take(channel, find(spec.method, channel, toColumns([]), { from: now, to: now }, now));
  }

  const allLeftOut = leftOut.length > 0 && leftOut.length === channels.filter(({ latest }) => latest).length;
  for (const channel of parts) leaveOut(channel, 'part_of_another');
  return sources.length > 0 || allLeftOut ? combineSources(id, sources, leftOut) : undefined;
}

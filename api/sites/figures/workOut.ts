import { chunk, partition } from 'es-toolkit';

import type { Database } from '@/api/platform/database/types';
import { readSummaries } from '@/api/readings/read';
import { channelIdOf } from '@/domain/devices/channelId';
import { freshFor, isFresh } from '@/domain/devices/status';
import type { Figure, LeftOut, Source } from '@/domain/sites/figures/calls';
import { combineSources } from '@/domain/sites/figures/combine';
import { spanOf, type Span } from '@/domain/sites/figures/periods';
import { FIGURES, type FigureId, type Method } from '@/domain/sites/figures/specs';
import { DAY } from '@/domain/time';

import { channelsFor, type FedChannel, type SiteDevice } from './channels';
import { METHODS, metricValue, RATES } from './methods';

/** Bounds the memory of a large site, and lets other requests in between. */
const CHANNELS_AT_A_TIME = 100;
const LONGEST_LOOK_BACK = 3 * DAY;

function refOf({ device_id: deviceId, slot }: FedChannel): Pick<Source, 'device_id' | 'channel_id'> {
  return { device_id: deviceId, channel_id: channelIdOf(deviceId, slot) };
}

function whyLeftOut(channel: FedChannel, method: Method, span: Span): LeftOut['reason'] | undefined {
  if (METHODS[method].aboutArrival) return undefined;
  if (metricValue(0, channel) === null) return 'unknown_unit';
  const addsUp =
    channel.kind === 'amount' || channel.kind === 'counter' || (channel.quantity && RATES[channel.quantity]);
  if (method === 'total' && !addsUp) return 'not_a_total';
  return isFresh(channel.latest.ts, channel.interval_s, span.to) ? undefined : 'stale';
}

function findSources(database: Database, channels: FedChannel[], method: Method, span: Span): Promise<Source[]> {
  const { width, find } = METHODS[method];
  const lookBack = Math.min(LONGEST_LOOK_BACK, Math.max(...channels.map((channel) => freshFor(channel.interval_s))));
  return database.snapshot(async (db) => {
    const histories = width
      ? await readSummaries(db, channels, { from: span.from - lookBack - width, to: span.to + 1 }, width)
      : [];
    const sources: Source[] = [];
    for (const [index, channel] of channels.entries()) {
      const [earlier, summaries] = partition(histories[index] ?? [], ({ start }) => start < span.from);
      const finding = await find({ db, channel, span, summaries, earlier });
      if (finding) sources.push({ ...refOf(channel), ...finding });
    }
    return sources;
  });
}

/** Undefined when nothing measures the figure, or what does has nothing to say. */
export async function workOutFigure(
  database: Database,
  id: FigureId,
  devices: SiteDevice[],
  now: number,
  timeZone: string,
): Promise<Figure | undefined> {
  const spec = FIGURES[id];
  const span = spec.period ? spanOf(spec.period, now, timeZone) : { from: now, to: now };
  const usable: FedChannel[] = [];
  const leftOut: LeftOut[] = [];
  for (const channel of channelsFor(spec, devices)) {
    const reason = whyLeftOut(channel, spec.method, span);
    if (reason) leftOut.push({ ...refOf(channel), reason });
    else usable.push(channel);
  }
  const sources: Source[] = [];
  for (const part of chunk(usable, CHANNELS_AT_A_TIME))
    sources.push(...(await findSources(database, part, spec.method, span)));
  const allLeftOut = usable.length === 0 && leftOut.length > 0;
  return sources.length > 0 || allLeftOut ? combineSources(id, sources, leftOut) : undefined;
}

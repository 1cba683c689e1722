import { clamp, sumBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';

import { appliesTo, type Annotation } from '@/domain/graphs/annotations';
import { getGraphData, listAnnotations } from '@/domain/graphs/calls';
import { linesOf, newestReading, sharedNames, type Line } from '@/domain/graphs/lines';
import { periodOf, rangeParams, type Period } from '@/domain/graphs/ranges';
import type { GraphData, Plot } from '@/domain/graphs/schemas';
import { MINUTE, SECOND } from '@/domain/time';
import { useFromEstate } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useRead, type Read } from '@/hooks/useRead';
import { useUnits } from '@/hooks/useSession';
import { useValuesOnScreen } from '@/hooks/useValuesOnScreen';
import { useWithQueued } from '@/hooks/useWithQueued';
import { replica } from '@/store/estate/replica';

import { useSiteZone } from './useSiteZone';

export interface GraphContent {
  /** The site, device or channel label that all the lines share. */
  subject: string;
  lines: Line[];
  water: Line[];
  /** That of the first line's site. */
  timeZone: string;
  annotations: Annotation[];
  period: Period;
}

/** Reads again while a device is ahead of its line, but no more often than the picture can change. */
function useCatchUp({ data, asOf, reload }: Read<GraphData>): void {
  const series = data?.series ?? [];
  useValuesOnScreen(useMemo(() => data?.series.map((line) => ({ id: line.device_id })), [data]));
  const lag = useFromEstate(() =>
    sumBy(series, (line) => Math.max(0, (replica.maps.states.get(line.device_id)?.version ?? 0) - line.device_version)),
  );
  const spacing = clamp(Math.min(...series.map((line) => line.bucket_s * SECOND)), 3 * SECOND, MINUTE);
  const lastTry = useRef(-Infinity);
  const catchUp = useEffectEvent(() => {
    lastTry.current = performance.now();
    reload();
  });
  useEffect(() => {
    if (lag === 0) return;
    const timer = setTimeout(() => catchUp(), Math.max(0, lastTry.current + spacing - performance.now()));
    return () => clearTimeout(timer);
  }, [lag, asOf, spacing]);
}

/** A plot's lines and events, kept current and stored for offline use. A rolling range moves with the clock. */
export function useGraph(plot: Plot, asSent = false): Read<GraphContent> {
  const { channel_ids: channelIds, range, aggregation: agg, show_annotations: showsEvents } = plot;
  const query = { channel_ids: channelIds.join(), agg, ...rangeParams(range), ...(asSent && { as_sent: 'true' }) };
  const read = useRead(getGraphData, { query }, { cache: true });
  useCatchUp(read);

  const { series, water: waterSeries, annotations } = read.data ?? {};
  const system = useUnits();
  const lines = useMemo(() => series && linesOf(series, system), [series, system]);
  const water = useMemo(() => (waterSeries ?? []).flatMap((each) => linesOf([each], system)), [waterSeries, system]);
  const timeZone = useSiteZone(series?.map((each) => each.channel_id) ?? []);
  const events = useWithQueued(listAnnotations.path, annotations, read.asOf);
  const { from, to } = periodOf(range, Math.max(useNow() + SECOND, read.asOf ?? 0, newestReading(series ?? [])));
  const data = useMemo(
    () =>
      lines && {
        subject: sharedNames(series ?? []).join(' · '),
        lines,
        water,
        timeZone,
        annotations: events.filter((event) => showsEvents && series?.some((channel) => appliesTo(event, channel))),
        period: { from, to },
      },
    [lines, water, timeZone, series, events, showsEvents, from, to],
  );
  return { ...read, data };
}

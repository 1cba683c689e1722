import { useFocusEffect } from '@react-navigation/native';
import { pick, round } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState, Platform } from 'react-native';

import type { MapFilters } from '@/domain/map/filters';
import {
  getReplayStatuses,
  getReplayValues,
  replayWindow,
  type ReplayQuery,
  type ReplaySpan,
  type ReplayWindow,
} from '@/domain/map/replay';
import type { Camera } from '@/domain/map/views';
import { toIso } from '@/domain/time';
import { useRead } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import { recallMap, selectMapMemory } from '@/store/map/memory';
import { pastStatuses, type PastStatuses, type StatusHistory, type ValueHistory } from '@/store/map/past';
import { serverNow } from '@/store/server/clock';
import type { Failure } from '@/store/server/http';

const FRAME_MS = 250;
const NO_VALUES: ValueHistory['values'] = {};

interface Playhead {
  span: ReplaySpan;
  frame: number;
  playing: boolean;
  /** Those of the map at first. */
  filters: MapFilters;
}

export interface Replay extends Playhead {
  window: ReplayWindow;
  history: StatusHistory | undefined;
  values: ValueHistory['values'];
  /** Only the devices nearest to the middle of the map have values. */
  partial: boolean;
  statusReader: PastStatuses;
  failure: Failure | undefined;
  change(changes: Partial<Playhead>): void;
  reload(): void;
  stop(): void;
}

/** Values are loaded once, unless there are too many, in which case they follow the middle of the map. */
function useValueHistory(query: ReplayQuery | undefined, openedAt: Camera | null | undefined) {
  const quantity = useAppSelector((state) => selectMapMemory(state).quantity) ?? undefined;
  const subject = JSON.stringify([query, quantity]);
  const [loaded, setLoaded] = useState<{ subject: string; data: ValueHistory }>();
  const data = loaded?.subject === subject ? loaded.data : undefined;
  const centre = useAppSelector((state) => (data?.complete === false ? selectMapMemory(state).camera : openedAt));
  const near = centre && { lat: round(centre.lat, 3), lon: round(centre.lon, 3) };
  const read = useRead(getReplayValues, query ? { query: { ...query, ...near, quantity } } : null);
  if (read.data && read.data !== data) setLoaded({ subject, data: read.data });
  return { ...read, data };
}

export function useReplay(): [replay: Replay | undefined, start: () => void] {
  const [session, setSession] = useState<Playhead & { to: number; camera: Camera | null }>();
  const query = session && { span: session.span, to: toIso(session.to) };
  const statuses = useRead(getReplayStatuses, query ? { query } : null);
  const readings = useValueHistory(query, session?.camera);
  const [history, values] = [statuses.data, readings.data?.values ?? NO_VALUES];
  const { frame = 0, playing } = session ?? {};
  const statusReader = useMemo(() => pastStatuses(history, values, frame), [history, values, frame]);
  const change = useCallback(
    (changes: Partial<Playhead>) => setSession((current) => current && { ...current, ...changes }),
    [],
  );
  const stop = useCallback(() => setSession(undefined), []);

  useEffect(() => {
    if (!playing || !history) return;
    const timer = setTimeout(
      () => change(frame + 1 < history.frames ? { frame: frame + 1 } : { playing: false }),
      FRAME_MS,
    );
    return () => clearTimeout(timer);
  }, [playing, history, frame, change]);

  // Whoever comes back to the map, perhaps woken by an alert, must find the present.
  useFocusEffect(
    useCallback(() => {
      const listener = AppState.addEventListener(
        'change',
        (state) => state === 'background' && Platform.OS !== 'web' && stop(),
      );
      return () => (listener.remove(), stop());
    }, [stop]),
  );

  const replay = session && {
    ...session,
    window: replayWindow(session.span, session.to),
    history,
    values,
    partial: readings.data?.complete === false,
    statusReader,
    failure: statuses.failure ?? readings.failure,
    change,
    reload: () => (statuses.reload(), readings.reload()),
    stop,
  };
  return [
    replay,
    () =>
      setSession({
        span: '24h',
        frame: 0,
        playing: false,
        to: serverNow(),
        ...pick(recallMap(), ['camera', 'filters']),
      }),
  ];
}

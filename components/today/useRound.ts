import { useMemo } from 'react';

import type { Annotation } from '@/domain/graphs/annotations';
import { listAnnotations } from '@/domain/graphs/calls';
import { MINUTE, startOfLocalDay } from '@/domain/time';
import { CHECKED_EVENT, type TodayItem } from '@/domain/today/calls';
import { useAction } from '@/hooks/useAction';
import { useEstate } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useWithQueued } from '@/hooks/useWithQueued';
import { checkDevice, uncheckDevice } from '@/store/writes/today';

type Check = Pick<Annotation, 'id' | 'scope_id' | 'start_ts' | 'text'>;

interface Round {
  items: TodayItem[];
  toggle(deviceId: string, name: string): void;
}

/** The items with today's ticks: those that wait to be sent are added, and yesterday's in a stored list are dropped. */
export function useRound(items: TodayItem[], asOf: number | undefined): Round {
  const { sites } = useEstate('sites');
  const now = useNow(MINUTE);
  const stored = useMemo(
    () =>
      items.flatMap(({ check_id: id, checked_at: at, device_id: deviceId }): Check[] =>
        id && at ? [{ ...CHECKED_EVENT, id, scope_id: deviceId, start_ts: at }] : [],
      ),
    [items],
  );
  const checks = useWithQueued(listAnnotations.path, stored, asOf).filter(
    ({ text, pending }) => text === CHECKED_EVENT.text && pending !== 'removal pending',
  );
  const current = items.map((item) => {
    const midnight = startOfLocalDay(now, sites.get(item.site_id)?.timezone ?? 'UTC');
    const check = checks.find((each) => each.scope_id === item.device_id && Date.parse(each.start_ts) >= midnight);
    return { ...item, check_id: check?.id ?? null, checked_at: check?.start_ts ?? null };
  });
  const [toggle] = useAction((deviceId: string, name: string) => {
    const checkId = current.find((item) => item.device_id === deviceId)?.check_id;
    return checkId ? uncheckDevice(checkId, name) : checkDevice(deviceId, name);
  });
  return { items: current, toggle };
}

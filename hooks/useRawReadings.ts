import { useMemo } from 'react';

import type { Period } from '@/domain/graphs/ranges';
import type { Point } from '@/domain/monitor/readings';
import { getRawReadings } from '@/domain/readings/rawCall';
import { toIso } from '@/domain/time';

import { useRead } from './useRead';

/** The first page of a channel's readings in a short period. Undefined until they have been read. */
export function useRawReadings(channelId: string | undefined, period: Period | undefined): Point[] | undefined {
  const query = period && { from: toIso(period.from), to: toIso(period.to) };
  const { data } = useRead(getRawReadings, channelId && query ? { params: { id: channelId }, query } : null);
  return useMemo(() => data?.items.map(({ ts, value }) => ({ ts: Date.parse(ts), value })), [data]);
}

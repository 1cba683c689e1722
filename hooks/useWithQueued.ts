import { union } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { QueuedWrite } from '@/store/queue/slice';
import { selectPendingWrites } from '@/store/selectors';

import { useAppSelector } from './useStore';

/** A pending item that the server has never seen holds only the fields that were sent. */
export type MaybePending<Item> = Item & { pending?: boolean };

function applyWrite<Item extends { id: string }>(
  items: MaybePending<Item>[],
  path: string,
  { method, url, body }: QueuedWrite,
  pending: boolean,
): MaybePending<Item>[] {
  const sent = { ...(body as Item), pending };
  const isTarget = ({ id }: Item): boolean => url === `${path}/${id}`;
  if (url === path) return items.some(({ id }) => id === sent.id) ? items : [sent, ...items];
  if (method === 'DELETE') return items.filter((item) => !isTarget(item));
  return items.map((item) => (isTarget(item) ? { ...item, ...sent } : item));
}

/** The items of the resource at `path`, as they will be once the queued writes have gone through. */
export function useWithQueued<Item extends { id: string }>(
  path: string,
  items: Item[] | undefined,
  asOf: number | undefined,
): MaybePending<Item>[] {
  const orgId = useAppSelector((state) => state.session.orgId);
  const queue = useAppSelector(selectPendingWrites);
  // A write that has left the queue is shown until the items have been read again, so that nothing blinks.
  const [shown, setShown] = useState({ asOf, queue, writes: queue });
  if (shown.asOf !== asOf || shown.queue !== queue)
    setShown({ asOf, queue, writes: shown.asOf === asOf ? union(shown.writes, queue) : queue });
  return useMemo(
    () =>
      shown.writes
        .filter((write) => write.orgId === orgId && write.url.startsWith(path))
        .reduce((list, write) => applyWrite(list, path, write, shown.queue.includes(write)), items ?? []),
    [shown, orgId, path, items],
  );
}

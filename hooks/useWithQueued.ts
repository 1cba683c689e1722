import { useMemo, useState } from 'react';

import { countDeliveries, deliveredSince } from '@/store/estate/overlay';
import { listWithEdits, type ListedEdit, type MaybePending } from '@/store/queue/edits';
import { selectPendingWrites } from '@/store/selectors';

import { useAppSelector } from './useStore';

export type { MaybePending };

/** The items of the list at `path`, with the edits of the writes that were not yet made when it was read. */
export function useWithQueued<Item extends { id: string }>(
  path: string,
  items: Item[] | undefined,
  asOf: number | undefined,
): MaybePending<Item>[] {
  const orgId = useAppSelector((state) => state.session.orgId);
  const queue = useAppSelector(selectPendingWrites);
  const [read, setRead] = useState({ asOf, deliveries: countDeliveries() });
  if (read.asOf !== asOf) setRead({ asOf, deliveries: countDeliveries() });
  return useMemo(() => {
    const [delivered, pending] = [deliveredSince(read.deliveries), queue].map((writes) =>
      writes
        .filter((write) => write.orgId === orgId)
        .flatMap(({ edits }) => edits.filter(({ kind }) => kind === path) as ListedEdit<Item>[]),
    );
    return listWithEdits(items ?? [], delivered, pending);
  }, [read, queue, orgId, path, items]);
}

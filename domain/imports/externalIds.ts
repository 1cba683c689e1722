import { idKey } from './match';

interface IdChange {
  from: string | null;
  to: string | null;
}

/**
 * Readings find their device by its external id, so no two may share one. Gives the changes that must be refused for
 * that. An id that one device gives up is free for another, so two can swap.
 */
export function refusedIdChanges<Change extends IdChange>(storedIds: (string | null)[], changes: Change[]): Change[] {
  // Null stands for a device that keeps its id.
  const holders = new Map<string, Change | null>(storedIds.flatMap((id) => (id ? [[idKey(id), null]] : [])));
  for (const { from } of changes) if (from) holders.delete(idKey(from));

  const refused = new Set<Change>();
  for (const change of changes) {
    if (change.to && holders.has(idKey(change.to))) refused.add(change);
    else if (change.to) holders.set(idKey(change.to), change);
  }
  // A device that is refused keeps its old id, which whoever took that cannot have after all.
  for (const { from } of refused) {
    const taker = from && holders.get(idKey(from));
    if (taker) refused.add(taker);
  }
  return changes.filter((change) => refused.has(change));
}

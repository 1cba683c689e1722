import { foldExternalId } from '../devices/externalId';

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
  const holders = new Map<string, Change | null>(storedIds.flatMap((id) => (id ? [[foldExternalId(id), null]] : [])));
  for (const { from } of changes) if (from) holders.delete(foldExternalId(from));

  const refused = new Set<Change>();
  for (const change of changes) {
    if (change.to && holders.has(foldExternalId(change.to))) refused.add(change);
    else if (change.to) holders.set(foldExternalId(change.to), change);
  }
  // A device that is refused keeps its old id, which whoever took that cannot have after all.
  for (const { from } of refused) {
    const taker = from && holders.get(foldExternalId(from));
    if (taker) refused.add(taker);
  }
  return changes.filter((change) => refused.has(change));
}

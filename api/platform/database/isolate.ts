import { databaseFault } from './faults';

export interface Failure<Item> {
  items: Item[];
  error: unknown;
}

/** Tries a failed batch again in halves, so that one bad item costs the others nothing. Returns what still fails. */
export async function isolateFailure<Item>(
  { items, error }: Failure<Item>,
  work: (part: Item[]) => Promise<void>,
  signal?: AbortSignal,
): Promise<Failure<Item>[]> {
  if (items.length < 2 || signal?.aborted || databaseFault(error) === 'unavailable') return [{ items, error }];
  const middle = Math.ceil(items.length / 2);
  const failures: Failure<Item>[] = [];
  for (const part of [items.slice(0, middle), items.slice(middle)]) {
    try {
      await work(part);
    } catch (cause) {
      failures.push(...(await isolateFailure({ items: part, error: cause }, work, signal)));
    }
  }
  return failures;
}

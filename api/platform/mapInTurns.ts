import { setImmediate as giveWay } from 'node:timers/promises';

/** A reading needs several turns of the event loop, and can wait this long at each. */
const TURN_MS = 5;

/** As `items.map`, but other requests are served in between. */
export async function mapInTurns<Item, Result>(items: Item[], transform: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  let turnEnd = performance.now() + TURN_MS;
  for (const item of items) {
    results.push(transform(item));
    if (performance.now() > turnEnd) {
      await giveWay();
      turnEnd = performance.now() + TURN_MS;
    }
  }
  return results;
}

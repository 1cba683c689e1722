import type { Response } from 'express';

import { ANSWERED, route, type Route } from '@/api/platform/http/route';
import { viewKey, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { getSnapshot } from '@/domain/live/snapshot';

import { snapshotText } from './snapshot';

interface Round {
  responses: Response[];
  begun: boolean;
  done: Promise<void>;
}

/**
 * After a restart or an import, every phone asks at once. Those that see the same things share one reading, but never
 * one that had begun before they asked, which could lack changes that their sockets did not hear.
 */
export function snapshotRoute({ database, now }: Services): Route {
  const newestRounds = new Map<string, Round>();

  function planRound(key: string, scope: Scope, earlier: Round | undefined): Round {
    async function run(): Promise<void> {
      await Promise.allSettled([earlier?.done]);
      round.begun = true;
      await database.snapshot(async (db) => {
        for await (const text of snapshotText(db, scope, now())) {
          const bytes = Buffer.from(text);
          // Nothing waits for the sockets, so a slow phone holds up no other, and no connection to the database.
          for (const response of round.responses) if (!response.destroyed) response.write(bytes);
        }
      });
    }
    const done = run().finally(() => newestRounds.get(key) === round && newestRounds.delete(key));
    const round: Round = { responses: [], begun: false, done };
    newestRounds.set(key, round);
    return round;
  }

  return route(getSnapshot, async ({ scope, response }) => {
    const key = viewKey(scope);
    const newest = newestRounds.get(key);
    const round = newest && !newest.begun ? newest : planRound(key, scope, newest);
    round.responses.push(response.type('json'));
    await round.done;
    response.end();
    return ANSWERED;
  });
}

import { selectStates, toState } from '@/api/fleet/load';
import { paginate } from '@/api/platform/database/queries';
import { route, type Route } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';
import { getChanges, listStates } from '@/domain/live/catchUp';

import { loadCatchUp } from './catchUp';
import { editsSince } from './cursor';
import { snapshotRoute } from './snapshotRoute';

export function liveRoutes(services: Services): Route[] {
  const { database, now } = services;
  return [
    snapshotRoute(services),

    route(getChanges, ({ scope, query }) =>
      database.snapshot(async (db) => {
        const edits = await editsSince(db, scope, query.cursor);
        return edits ? loadCatchUp({ db, scope, now: now() }, edits) : { reload: true as const };
      }),
    ),

    route(listStates, ({ db, scope, query }) => {
      const changed = selectStates(db, scope).select('name').where('saved_at', '>=', query.since);
      return paginate(changed, query, { byText: 'devices.name' }, (row) => toState(row, now()));
    }),
  ];
}

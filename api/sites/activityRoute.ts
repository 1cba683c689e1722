import { sql } from 'kysely';

import { devicesAt } from '@/api/fleet/select';
import { loadSites } from '@/api/places/load';
import { paginate } from '@/api/platform/database/queries';
import { route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
import type { Status } from '@/domain/devices/status';
import { listActivity } from '@/domain/sites/calls';
import { DAY, toIso } from '@/domain/time';

/** Status changes are sorted for each request, so a site of thousands of devices must not bring years of them. */
const STATUS_HISTORY = 30 * DAY;

const STATUS_PHRASES: Record<Status, string> = {
  alarm: 'went into alarm',
  warning: 'showed a warning',
  offline: 'went offline',
  ok: 'turned OK',
};

export const activityRoute = route(listActivity, async ({ params, query, scope, db, services }) => {
  const site = found((await loadSites(db, scope, [params.id]))[0], 'site');
  const statusChanges = devicesAt(db, [site.id])
    .innerJoin('status_changes', 'device_id', 'devices.id')
    .select([
      sql<string>`device_id || '@' || at`.as('id'),
      'at',
      sql<string | null>`devices.name`.as('subject'),
      sql<string>`''`.as('text'),
      sql<string | null>`device_id`.as('device_id'),
      sql<Status | null>`status`.as('status'),
    ])
    .where('at', '>=', services.now() - STATUS_HISTORY);
  const edits = db
    .selectFrom('activity')
    .leftJoin('users', 'users.id', 'user_id')
    .select([
      'activity.id',
      'at',
      sql<string | null>`case when by_deleted_user = 1 then 'A former member' else display_name end`.as('subject'),
      'text',
      sql<string | null>`null`.as('device_id'),
      sql<Status | null>`null`.as('status'),
    ])
    .where('site_id', '=', site.id);
  // An edit names a member and can name another site, so only those who see the whole organisation read them.
  const seesEdits = site.shared_by === null && scope.site_ids === 'all';
  const entries = db.selectFrom((seesEdits ? statusChanges.unionAll(edits) : statusChanges).as('entries')).selectAll();
  return paginate(entries, query, { newestFirst: 'entries.at' }, ({ subject, text, at, ...entry }) => ({
    ...entry,
    at: toIso(at),
    text: `${subject ?? 'An integration'} ${entry.status ? STATUS_PHRASES[entry.status] : text}`,
  }));
});

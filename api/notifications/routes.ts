import { limit } from '@/api/accounts/limits';
import { loadAlert } from '@/api/alerts/load';
import { loadPeople } from '@/api/members/people';
import { paginate } from '@/api/platform/database/queries';
import { route, type Route } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import { listDeliveries, listRecentPushes, sendTestNotification } from '@/domain/alerts/calls';
import { IN_MAINTENANCE } from '@/domain/notifications/mute';
import { TEST_WORDING } from '@/domain/notifications/wording';
import { HOUR, MINUTE, toIso } from '@/domain/time';

import { attemptSending } from './attempt';
import { compose } from './compose';

const TESTS_AN_HOUR = 20;
const RECENT = 10 * MINUTE;
const MOST_RECENT_PUSHES = 10;

export const notificationRoutes = [
  route(listDeliveries, async ({ db, scope, params, query }) => {
    const alert = await loadAlert(db, { ...scope, shared_site_ids: [] }, params.id);
    const messages = db
      .selectFrom('message_subjects')
      .innerJoin('messages', 'messages.id', 'message_id')
      .innerJoin('users', 'users.id', 'messages.user_id')
      .select(['messages.id', 'user_id', 'display_name as user_name', 'way', 'kind', 'status', 'reason'])
      .select(['attempts', 'messages.created_at', 'retry_at'])
      .distinct()
      .where('alert_id', '=', alert.id);
    return paginate(messages, query, { newestFirst: 'messages.created_at' }, (row) => ({
      ...row,
      created_at: toIso(row.created_at),
      retry_at: toIso(row.retry_at),
    }));
  }),

  route(listRecentPushes, async ({ db, scope, services }) => {
    const messages = await db
      .selectFrom('messages')
      .selectAll()
      .where('user_id', '=', scope.user_id ?? '')
      .where('created_at', '>=', services.now() - RECENT)
      .where('org_id', '=', scope.org_id)
      .where('way', '=', 'push')
      .where('gathering', '=', 0)
      .where('reason', 'is distinct from', IN_MAINTENANCE)
      .orderBy('created_at', 'desc')
      .orderBy('id')
      .limit(MOST_RECENT_PUSHES)
      .execute();
    const items = [];
    for (const message of messages) {
      const composed = await compose(services, message);
      if ('wording' in composed && composed.person.accepts.push) items.push({ ...composed.wording, id: message.id });
    }
    return { items };
  }),
];

export function testMessageRoute(): Route {
  const perUser = limit(TESTS_AN_HOUR, 'calls', (_request, { locals }) => (locals.scope as Scope).user_id ?? '', HOUR);
  return route(
    sendTestNotification,
    async ({ db, scope, body: { way }, services }) => {
      const { status, reason } = await attemptSending(services, {
        person: found((await loadPeople(db, services, scope.org_id, [scope.user_id]))[0], 'member'),
        way,
        wording: { ...TEST_WORDING, link: `${services.publicUrl}/app/alerts` },
        allowance: { org_id: scope.org_id, purpose: 'routine' },
      });
      return { status, reason };
    },
    { before: [perUser] },
  );
}

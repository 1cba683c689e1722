import { alertTimers } from '@/api/notifications/alertTimers';
import { blindNotices } from '@/api/notifications/blindNotices';
import { deliveries, messageCleanup } from '@/api/notifications/delivery';
import { SEND_QUEUES } from '@/api/notifications/outbox';
import { notificationRoutes, testMessageRoute } from '@/api/notifications/routes';
import { route, type Feature } from '@/api/platform/http/route';
import type { Services } from '@/api/platform/services';
import { acknowledgeAlert, getAlert, listAlerts, resolveAlert, snoozeAlert } from '@/domain/alerts/calls';

import { loadAlert, pageOfAlerts } from './load';
import { acknowledge, resolve, snooze } from './responses';
import { ruleRoutes } from './ruleRoutes';

const alertRoutes = [
  route(listAlerts, ({ db, scope, query }) => pageOfAlerts(db, scope, query)),
  route(getAlert, ({ db, scope, params }) => loadAlert(db, scope, params.id)),
  route(acknowledgeAlert, ({ params: { id }, scope, write }) =>
    write(async (tx) => {
      await acknowledge(tx, scope, id);
      return loadAlert(tx.db, scope, id);
    }),
  ),
  route(snoozeAlert, ({ params: { id }, body, scope, write }) =>
    write(async (tx) => {
      await snooze(tx, scope, id, Date.parse(body.until));
      return loadAlert(tx.db, scope, id);
    }),
  ),
  route(resolveAlert, ({ params: { id }, body, scope, write }) =>
    write(async (tx) => {
      const warnings = await resolve(tx, scope, id, body.note);
      return { ...(await loadAlert(tx.db, scope, id)), warnings };
    }),
  ),
];

export function alertFeature(services: Services): Feature {
  return {
    routes: [...ruleRoutes, ...alertRoutes, ...notificationRoutes, testMessageRoute()],
    jobs: [
      alertTimers(services),
      blindNotices(services),
      ...SEND_QUEUES.map((queue) => deliveries(services, queue)),
      messageCleanup(services),
    ],
  };
}

import { route, type Feature } from '@/api/platform/http/route';
import {
  acknowledgeAlert,
  acknowledgeAlerts,
  getAlert,
  listAlerts,
  resolveAlert,
  snoozeAlert,
} from '@/domain/alerts/calls';

import { loadAlert, pageOfAlerts } from './load';
import { acknowledge, resolve, snooze } from './responses';
import { ruleRoutes } from './ruleRoutes';

const alertRoutes = [
  route(listAlerts, ({ db, scope, query }) => pageOfAlerts(db, scope, query)),
  route(getAlert, ({ db, scope, params }) => loadAlert(db, scope, params.id)),
  route(acknowledgeAlert, ({ params: { id }, scope, write }) =>
    write(async (tx) => {
      await acknowledge(tx, scope, [id]);
      return loadAlert(tx.db, scope, id);
    }),
  ),
  route(acknowledgeAlerts, ({ body, scope, write }) => write((tx) => acknowledge(tx, scope, body.ids))),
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

export const alertFeature: Feature = { routes: [...ruleRoutes, ...alertRoutes] };

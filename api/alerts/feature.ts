import { membershipsOf } from '@/api/accounts/profile';
import { memberScope } from '@/api/members/scopes';
import { route, type Feature } from '@/api/platform/http/route';
import { listOrgsInAlarm } from '@/domain/accounts/calls';
import {
  acknowledgeAlert,
  acknowledgeAlerts,
  getAlert,
  listAlerts,
  resolveAlert,
  snoozeAlert,
} from '@/domain/alerts/calls';

import { countDevicesInAlarm, loadAlert, pageOfAlerts } from './load';
import { acknowledge, resolve, snooze } from './responses';
import { ruleRoutes } from './ruleRoutes';

const alertRoutes = [
  route(listAlerts, ({ db, scope, query }) => pageOfAlerts(db, scope, query)),
  route(getAlert, ({ db, scope, params }) => loadAlert(db, scope, params.id)),
  route(listOrgsInAlarm, async ({ db, session, services }) => {
    const items = [];
    for (const { org_id } of await membershipsOf(db, session.user_id)) {
      const scope = await memberScope(db, session.user_id, org_id);
      const devices = scope ? await countDevicesInAlarm(db, scope, services.now()) : 0;
      if (devices > 0) items.push({ org_id, devices });
    }
    return { items };
  }),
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

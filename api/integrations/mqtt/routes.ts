import { randomUUID } from 'node:crypto';

import { pick } from 'es-toolkit';

import { paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { requireRoom } from '@/api/platform/quotas';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { toFlag } from '@/api/platform/tables';
import type { BodyOf } from '@/domain/call';
import {
  createMqttSource,
  deleteMqttSource,
  getMqttSource,
  listMqttSources,
  newMqttSourceSchema,
  updateMqttSource,
  type MqttSource,
} from '@/domain/integrations/mqttSources';
import { nameOrHost } from '@/domain/integrations/naming';
import { toIso } from '@/domain/time';

import { hostOf, isPlainlyPrivate, privateAddressFault } from '../address';
import type { MqttSourceRow } from '../tables';

type Fields = Omit<BodyOf<typeof createMqttSource>, 'id'>;

function toSource(row: MqttSourceRow): MqttSource {
  return {
    ...pick(row, ['id', 'org_id', 'name', 'url', 'username', 'topic', 'format', 'state', 'problem', 'last_unreadable']),
    enabled: row.enabled === 1,
    has_password: row.password !== '',
    last_message_at: toIso(row.last_message_at),
  };
}

/** A source that has been saved starts afresh. */
function toColumns(fields: Fields, { settings }: Services) {
  if (fields.enabled && isPlainlyPrivate(fields.url, settings.mqttAllow))
    throw invalid('url', privateAddressFault('LAPWING_MQTT_ALLOW'));
  const state: MqttSource['state'] = fields.enabled ? 'connecting' : 'off';
  const status = { state, problem: null, last_unreadable: null };
  return { ...fields, ...status, name: nameOrHost(fields), enabled: toFlag(fields.enabled) };
}

const sourcesOf = (db: Db, scope: Scope) =>
  db.selectFrom('mqtt_sources').selectAll().where('org_id', '=', scope.org_id);

async function loadRow(db: Db, scope: Scope, id: string): Promise<MqttSourceRow> {
  return found(await sourcesOf(db, scope).where('id', '=', id).executeTakeFirst(), 'MQTT source');
}

export const mqttSourceRoutes: Route[] = [
  route(listMqttSources, ({ db, scope, query }) =>
    paginate(sourcesOf(db, scope), query, { byText: 'mqtt_sources.name' }, toSource),
  ),
  route(getMqttSource, async ({ db, scope, params }) => toSource(await loadRow(db, scope, params.id))),

  route(createMqttSource, ({ scope, body: { id = randomUUID(), ...fields }, services, write }) =>
    write(async ({ db, now }) => {
      await requireRoom(db, 'mqtt_sources', scope.org_id);
      await db
        .insertInto('mqtt_sources')
        .values({ ...toColumns(fields, services), id, org_id: scope.org_id, created_at: now })
        .execute();
      return toSource(await loadRow(db, scope, id));
    }),
  ),

  route(updateMqttSource, ({ scope, params: { id }, body, services, write }) =>
    write(async ({ db }) => {
      const before = await loadRow(db, scope, id);
      const after = newMqttSourceSchema.parse({ ...toSource(before), password: before.password, ...body });
      // Otherwise an admin who does not know the password could have it sent to a broker of their own.
      if (before.password && body.password === undefined && hostOf(after.url) !== hostOf(before.url))
        throw invalid('password', 'Enter the password again, since the broker is another');
      await db
        .updateTable('mqtt_sources')
        .set({ ...toColumns(after, services), version: before.version + 1 })
        .where('id', '=', id)
        .execute();
      return toSource(await loadRow(db, scope, id));
    }),
  ),

  route(deleteMqttSource, ({ scope, params: { id }, write }) =>
    write(async ({ db }) => {
      await loadRow(db, scope, id);
      await db.deleteFrom('mqtt_sources').where('id', '=', id).execute();
    }),
  ),
];

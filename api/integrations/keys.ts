import { randomUUID } from 'node:crypto';

import { paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { route, type Route } from '@/api/platform/http/route';
import { requireRoom } from '@/api/platform/quotas';
import { found, type Scope } from '@/api/platform/scope';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import { apiTokenCalls, integrationKeyCalls, type KeyCalls, type NamedKey } from '@/domain/integrations/keys';
import { toIso } from '@/domain/time';

function toKey(row: { id: string; name: string; created_at: number }): NamedKey {
  return { ...row, created_at: toIso(row.created_at) };
}

function routesOf(
  calls: KeyCalls,
  table: 'api_tokens' | 'integration_keys',
  kind: 'apiToken' | 'integrationKey',
): Route[] {
  const keysOf = (db: Db, scope: Scope) =>
    db.selectFrom(table).select(['id', 'name', 'created_at']).where('org_id', '=', scope.org_id);
  const load = async (db: Db, scope: Scope, id: string): Promise<NamedKey> =>
    toKey(found(await keysOf(db, scope).where('id', '=', id).executeTakeFirst(), calls.noun));

  return [
    route(calls.list, ({ db, scope, query }) => paginate(keysOf(db, scope), query, { byText: `${table}.name` }, toKey)),
    route(calls.get, ({ db, scope, params }) => load(db, scope, params.id)),

    route(calls.create, ({ scope, body: { id = randomUUID(), name }, write }) =>
      write(async (tx) => {
        await requireRoom(tx.db, table, scope.org_id);
        const secret = newSecret(kind);
        await tx.db
          .insertInto(table)
          .values({ id, name, org_id: scope.org_id, token_hash: hashSecret(secret), created_at: tx.now })
          .execute();
        return { ...(await load(tx.db, scope, id)), [calls.secretField]: secret };
      }),
    ),

    route(calls.rename, ({ scope, params, body, write }) =>
      write(async (tx) => {
        const key = await load(tx.db, scope, params.id);
        await tx.db.updateTable(table).set(body).where('id', '=', key.id).execute();
        return { ...key, ...body };
      }),
    ),

    route(calls.revoke, ({ scope, params, write }) =>
      write(async (tx) => {
        const { id } = await load(tx.db, scope, params.id);
        await tx.db.deleteFrom(table).where('id', '=', id).execute();
        // This closes the live sockets that were opened with it.
        if (kind === 'apiToken') tx.announce({ topic: 'access', org_id: scope.org_id });
      }),
    ),
  ];
}

export const keyRoutes = [
  ...routesOf(apiTokenCalls, 'api_tokens', 'apiToken'),
  ...routesOf(integrationKeyCalls, 'integration_keys', 'integrationKey'),
];

import { randomUUID } from 'node:crypto';

import { paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { forbidden, notFound } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
import { createOrg, getOrg, listOrgs, updateOrg } from '@/domain/accounts/calls';
import type { Org } from '@/domain/accounts/schemas';
import { toIso } from '@/domain/time';

import { mayCreateOrgs } from './admission';
import type { Limits } from './limits';
import { lockSignedInUser } from './sessions';
import type { AccountTables } from './tables';

function orgsOf(db: Db, userId: string) {
  return db
    .selectFrom('orgs')
    .innerJoin('memberships', 'org_id', 'orgs.id')
    .selectAll('orgs')
    .where('user_id', '=', userId);
}

function toOrg(row: AccountTables['orgs']): Org {
  return { ...row, created_at: toIso(row.created_at) };
}

async function loadOrg(db: Db, userId: string, id: string): Promise<Org> {
  return toOrg(found(await orgsOf(db, userId).where('orgs.id', '=', id).executeTakeFirst(), 'organisation'));
}

export function orgRoutes(limits: Limits): Route[] {
  return [
    route(listOrgs, ({ db, session, query }) =>
      paginate(orgsOf(db, session.user_id), query, { byText: 'orgs.name' }, toOrg),
    ),

    route(getOrg, ({ db, session, params }) => loadOrg(db, session.user_id, params.id)),

    route(
      createOrg,
      ({ body, session, services, write }) =>
        write(async (tx) => {
          const { db, now } = tx;
          const { id: user_id, email } = await lockSignedInUser(tx, session);
          if (!(await mayCreateOrgs(db, services.settings, user_id)))
            throw forbidden('On this server only admins create organisations. Ask one of them for an invitation.');
          const org = { ...body, id: body.id ?? randomUUID(), created_at: now };
          await db.insertInto('orgs').values(org).execute();
          await db
            .insertInto('memberships')
            .values({ id: randomUUID(), org_id: org.id, user_id, role: 'admin', invited_email: email, created_at: now })
            .execute();
          return toOrg(org);
        }),
      { before: limits.newOrg },
    ),

    route(updateOrg, ({ scope, params: { id }, body, write }) =>
      write(async (tx) => {
        // The role was checked for the organisation in the header, and holds for no other.
        if (id !== scope.org_id) throw notFound('organisation');
        if (body.name || body.timezone) await tx.db.updateTable('orgs').set(body).where('id', '=', id).execute();
        const bearingItsName = await tx.db
          .selectFrom('shares')
          .select('site_id')
          .distinct()
          .where('from_org_id', '=', id)
          .execute();
        tx.announce({ topic: 'sites', org_id: id, ids: bearingItsName.map((share) => share.site_id) });
        return loadOrg(tx.db, scope.user_id, id);
      }),
    ),
  ];
}

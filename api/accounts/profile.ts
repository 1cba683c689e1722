import type { Db } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { getMe, setPushToken, updateMe } from '@/domain/accounts/calls';
import type { OwnMembership } from '@/domain/accounts/schemas';

import { loadUser, lockUser } from './users';

function membershipsOf(db: Db, userId: string): Promise<OwnMembership[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('orgs', 'orgs.id', 'org_id')
    .select(['memberships.id', 'org_id', 'name as org_name', 'timezone', 'role'])
    .where('user_id', '=', userId)
    .orderBy('name')
    .orderBy('org_id')
    .execute();
}

export const profileRoutes = [
  route(getMe, async ({ session, db }) => ({
    user: await loadUser(db, session.user_id),
    memberships: await membershipsOf(db, session.user_id),
  })),

  route(updateMe, ({ session: { user_id: id }, body, write }) =>
    write(async (tx) => {
      await lockUser(tx, 'id', id);
      const preferences = JSON.stringify({ ...(await loadUser(tx.db, id)).preferences, ...body.preferences });
      await tx.db
        .updateTable('users')
        .set({ ...body, preferences })
        .where('id', '=', id)
        .execute();
      for (const { org_id } of await membershipsOf(tx.db, id)) tx.announce({ topic: 'members', org_id });
      return loadUser(tx.db, id);
    }),
  ),

  route(setPushToken, ({ session, body: { token }, write }) =>
    write(async (tx) => {
      const sessions = tx.db.updateTable('sessions');
      // A phone that is passed on must stop getting the alerts of whoever held it before.
      if (token) await sessions.set({ push_token: null }).where('push_token', '=', token).execute();
      await sessions.set({ push_token: token }).where('token_hash', '=', session.token_hash).execute();
      for (const { org_id } of await membershipsOf(tx.db, session.user_id)) tx.announce({ topic: 'members', org_id });
    }),
  ),
];

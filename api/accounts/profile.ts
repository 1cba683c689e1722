import type { Db, Tx } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { getMe, setPushToken } from '@/domain/accounts/calls';
import { updateMe } from '@/domain/accounts/profile';
import type { OwnMembership } from '@/domain/accounts/schemas';

import { mayCreateOrgs } from './admission';
import { loadUser, lockUser } from './users';

export function membershipsOf(db: Db, userId: string): Promise<OwnMembership[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('orgs', 'orgs.id', 'org_id')
    .select(['memberships.id', 'org_id', 'name as org_name', 'timezone', 'role'])
    .where('user_id', '=', userId)
    .orderBy('name')
    .orderBy('org_id')
    .execute();
}

/** Tells the user's organisations that their name, or how they can be reached, has changed. */
export async function announceProfile(tx: Tx, userId: string): Promise<void> {
  for (const { org_id } of await membershipsOf(tx.db, userId)) tx.announce({ topic: 'members', org_id });
}

export const profileRoutes = [
  route(getMe, async ({ session, db, services }) => ({
    user: await loadUser(db, session.user_id),
    memberships: await membershipsOf(db, session.user_id),
    may_create_orgs: await mayCreateOrgs(db, services.settings, session.user_id),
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
      await announceProfile(tx, id);
      return loadUser(tx.db, id);
    }),
  ),

  route(setPushToken, ({ session, body: { token }, write }) =>
    write(async (tx) => {
      const sessions = tx.db.updateTable('sessions');
      // A phone that is passed on must stop getting the alerts of whoever held it before.
      if (token) await sessions.set({ push_token: null }).where('push_token', '=', token).execute();
      await sessions.set({ push_token: token }).where('token_hash', '=', session.token_hash).execute();
      await announceProfile(tx, session.user_id);
    }),
  ),
];

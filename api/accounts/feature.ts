import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import type { Db, Tx } from '@/api/platform/database/types';
import { unauthorized } from '@/api/platform/http/errors';
import { route, type Feature } from '@/api/platform/http/route';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { createOrg, getMe, logIn, signUp } from '@/domain/accounts/calls';
import { DEFAULT_PREFERENCES, type Preferences, type SignedIn, type User } from '@/domain/accounts/schemas';
import { toIso } from '@/domain/time';

async function loadUser(db: Db, id: string): Promise<User> {
  const { password_hash, created_at, ...row } = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...row,
    preferences: JSON.parse(row.preferences) as Preferences,
    email_confirmed: row.email_confirmed === 1,
    must_set_password: password_hash === null,
    push_tokens: [],
  };
}

async function startSession(tx: Tx, userId: string): Promise<SignedIn> {
  const token = newSecret('session');
  await tx.db
    .insertInto('sessions')
    .values({ token_hash: hashSecret(token), user_id: userId, created_at: tx.now, last_used_at: tx.now })
    .execute();
  return { token, user: await loadUser(tx.db, userId) };
}

export function accountFeature(_services: Services): Feature {
  return {
    routes: [
      route(signUp, async ({ body, write }) => {
        const passwordHash = await hash(body.password);
        return write(async (tx) => {
          const id = randomUUID();
          await tx.db
            .insertInto('users')
            .values({
              id,
              email: body.email,
              password_hash: passwordHash,
              display_name: body.display_name || body.email.split('@')[0],
              preferences: JSON.stringify(DEFAULT_PREFERENCES),
              email_confirmed: 0,
              created_at: tx.now,
            })
            .execute();
          return startSession(tx, id);
        });
      }),
      route(logIn, async ({ body, db, write }) => {
        const user = await db.selectFrom('users').selectAll().where('email', '=', body.email).executeTakeFirst();
        if (!user?.password_hash || !(await verify(user.password_hash, body.password)))
          throw unauthorized('Wrong email or password.');
        return write((tx) => startSession(tx, user.id));
      }),
      route(getMe, async ({ session, db }) => ({
        user: await loadUser(db, session.user_id),
        memberships: await db
          .selectFrom('memberships')
          .innerJoin('orgs', 'orgs.id', 'org_id')
          .select(['memberships.id', 'org_id', 'name as org_name', 'timezone', 'role'])
          .where('user_id', '=', session.user_id)
          .orderBy('name')
          .execute(),
      })),
      route(createOrg, ({ body, session, write }) =>
        write(async (tx) => {
          const org = { ...body, id: body.id ?? randomUUID(), created_at: tx.now };
          const { email } = await loadUser(tx.db, session.user_id);
          await tx.db.insertInto('orgs').values(org).execute();
          await tx.db
            .insertInto('memberships')
            .values({
              id: randomUUID(),
              org_id: org.id,
              user_id: session.user_id,
              role: 'admin',
              invited_email: email,
              created_at: tx.now,
            })
            .execute();
          return { ...org, created_at: toIso(tx.now) };
        }),
      ),
    ],
  };
}

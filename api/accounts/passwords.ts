import { randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import type { Database, Tx } from '@/api/platform/database/types';
import { ApiError, invalid, unauthorized } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { changePassword, logIn, logOut } from '@/domain/accounts/calls';

import type { Limits } from './limits';
import { endSessions, startSession } from './sessions';
import { lockUser } from './users';

/** Null asks the user for a new password. Every sign-in ends, except the one named. */
export async function replacePassword(
  tx: Tx,
  userId: string,
  passwordHash: string | null,
  except?: string,
): Promise<void> {
  await tx.db.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
  await endSessions(tx, userId, { except });
}

/** For whoever runs the server: gives an account a random password. Undefined when no account has that address. */
export async function resetPassword(database: Database, email: string): Promise<string | undefined> {
  const password = randomBytes(12).toString('base64url');
  const passwordHash = await hash(password);
  return database.write(async (tx) => {
    const user = await lockUser(tx, 'email', email.trim().toLowerCase());
    if (user) await replacePassword(tx, user.id, passwordHash);
    return user && password;
  });
}

/** Takes as long without a stored password, so the time of a refusal does not tell who has an account. */
function matches(stored: string | null | undefined, password: string): Promise<boolean> {
  return stored ? verify(stored, password) : hash(password).then(() => false);
}

function wrongPassword(): ApiError {
  return new ApiError(401, 'wrong_password', 'The email or the password is wrong.');
}

export function passwordRoutes(limits: Limits): Route[] {
  return [
    route(
      logIn,
      async ({ body, db, write }) => {
        const user = await db.selectFrom('users').selectAll().where('email', '=', body.email).executeTakeFirst();
        if (!(await matches(user?.password_hash, body.password)) || !user) throw wrongPassword();
        return write(async (tx) => {
          if ((await lockUser(tx, 'id', user.id))?.password_hash !== user.password_hash) throw wrongPassword();
          return startSession(tx, user.id);
        });
      },
      { before: limits.password },
    ),

    route(logOut, ({ session, write }) =>
      write((tx) => endSessions(tx, session.user_id, { only: session.token_hash })),
    ),

    route(
      changePassword,
      async ({ session, body, db, write }) => {
        const { password_hash: current } = await db
          .selectFrom('users')
          .select('password_hash')
          .where('id', '=', session.user_id)
          .executeTakeFirstOrThrow();
        if (current && !(await verify(current, body.current_password ?? '')))
          throw invalid('current_password', 'This is not your current password');
        const next = await hash(body.new_password);
        return write(async (tx) => {
          await lockUser(tx, 'id', session.user_id);
          // The address's owner may have just ended this sign-in, and the password with it.
          await tx.db
            .selectFrom('sessions')
            .select('user_id')
            .where('token_hash', '=', session.token_hash)
            .executeTakeFirstOrThrow(() => unauthorized());
          await replacePassword(tx, session.user_id, next, session.token_hash);
        });
      },
      { before: limits.passwordChange },
    ),
  ];
}

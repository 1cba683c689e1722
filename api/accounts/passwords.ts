import { randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import type { Database, Db, Tx } from '@/api/platform/database/types';
import { ApiError, invalid, unauthorized } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import type { Session } from '@/api/platform/scope';
import { changePassword, logIn, logOut } from '@/domain/accounts/calls';

import type { Limits } from './limits';
import { endSessions, lockSignedInUser, startSession } from './sessions';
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

/** For what a borrowed phone must not be enough for. An account that has no password yet passes. */
export async function requirePassword(db: Db, session: Session, field: string, password = ''): Promise<void> {
  const { password_hash: stored } = await db
    .selectFrom('users')
    .select('password_hash')
    .where('id', '=', session.user_id)
    .executeTakeFirstOrThrow(() => unauthorized());
  if (stored && !(await verify(stored, password))) throw invalid(field, 'This is not your current password');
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
      async ({ body, db, request, write }) => {
        const user = await db.selectFrom('users').selectAll().where('email', '=', body.email).executeTakeFirst();
        if (!(await matches(user?.password_hash, body.password)) || !user) throw wrongPassword();
        return write(async (tx) => {
          if ((await lockUser(tx, 'id', user.id))?.password_hash !== user.password_hash) throw wrongPassword();
          return startSession(tx, user.id, request);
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
        await requirePassword(db, session, 'current_password', body.current_password);
        const next = await hash(body.new_password);
        return write(async (tx) => {
          await lockSignedInUser(tx, session);
          await replacePassword(tx, session.user_id, next, session.token_hash);
        });
      },
      { before: limits.currentPassword },
    ),
  ];
}

import type { Request } from 'express';

import type { Tx } from '@/api/platform/database/types';
import { unauthorized } from '@/api/platform/http/errors';
import type { Session } from '@/api/platform/scope';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import type { SignedIn } from '@/domain/accounts/schemas';

import { loadUser, lockUser, type UserRow } from './users';

const LONGEST_USER_AGENT = 300;

export async function startSession(tx: Tx, userId: string, request: Request): Promise<SignedIn> {
  const token = newSecret('session');
  await tx.db
    .insertInto('sessions')
    .values({
      token_hash: hashSecret(token),
      user_id: userId,
      user_agent: request.get('User-Agent')?.slice(0, LONGEST_USER_AGENT),
      created_at: tx.now,
      last_used_at: tx.now,
    })
    .execute();
  return { token, user: await loadUser(tx.db, userId) };
}

/** Checks the sign-in again under the lock: the address's owner may have just ended it, and the password with it. */
export async function lockSignedInUser(tx: Tx, session: Session): Promise<UserRow> {
  const user = await lockUser(tx, 'id', session.user_id);
  const signIn = tx.db.selectFrom('sessions').select('user_id').where('token_hash', '=', session.token_hash);
  if (!user || !(await signIn.executeTakeFirst())) throw unauthorized();
  return user;
}

/** Ends sign-ins with their push tokens and open sockets. They are named by the hashes of their tokens. */
export async function endSessions(
  tx: Tx,
  userId: string,
  which: { only: string } | { except?: string },
): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where((is) => ('only' in which ? is('token_hash', '=', which.only) : is('token_hash', '!=', which.except ?? '')))
    .execute();
  tx.announce({ topic: 'access', org_id: null, ids: [userId] });
}

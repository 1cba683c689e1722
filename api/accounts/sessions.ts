import type { Tx } from '@/api/platform/database/types';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import type { SignedIn } from '@/domain/accounts/schemas';

import { loadUser } from './users';

export async function startSession(tx: Tx, userId: string): Promise<SignedIn> {
  const token = newSecret('session');
  await tx.db
    .insertInto('sessions')
    .values({ token_hash: hashSecret(token), user_id: userId, created_at: tx.now, last_used_at: tx.now })
    .execute();
  return { token, user: await loadUser(tx.db, userId) };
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

import { memberScope, orgScope } from '@/api/members/scopes';
import { prepared } from '@/api/platform/database/prepared';
import { ApiError, invalid, unauthorized } from '@/api/platform/http/errors';
import type { Authenticator } from '@/api/platform/http/router';
import type { Scope, Session } from '@/api/platform/scope';
import { hashSecret, SECRET_PREFIXES } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { DAY } from '@/domain/time';

/** Longer than a year, because a phone that is opened only in the frost season must still get its alerts. */
export const SESSION_IDLE_LIMIT = 400 * DAY;

export function createAuthenticator({ database, now, log }: Services): Authenticator {
  const db = database.inline.read;

  async function session(token: string): Promise<Session> {
    const tokenHash = hashSecret(token);
    const row = await db
      .selectFrom('sessions')
      .select(['user_id', 'last_used_at'])
      .where('token_hash', '=', tokenHash)
      .$call(prepared)
      .executeTakeFirst();
    if (!row || now() - row.last_used_at > SESSION_IDLE_LIMIT) throw unauthorized();
    if (now() - row.last_used_at > DAY) {
      await database
        .write((tx) =>
          tx.db.updateTable('sessions').set({ last_used_at: tx.now }).where('token_hash', '=', tokenHash).execute(),
        )
        .catch((error: unknown) => log.warn({ err: error }, 'Could not note the use of a sign-in'));
    }
    return { user_id: row.user_id, token_hash: tokenHash };
  }

  async function apiTokenScope(token: string, orgId: string | undefined): Promise<Scope | undefined> {
    const row = await db
      .selectFrom('api_tokens')
      .select('org_id')
      .where('token_hash', '=', hashSecret(token))
      .executeTakeFirst();
    if (!row) throw unauthorized('This API token is not known, or has been revoked.');
    return orgId && orgId !== row.org_id ? undefined : { ...(await orgScope(db, row.org_id)), role: 'viewer' };
  }

  async function userScope(token: string, orgId: string | undefined): Promise<Scope | undefined> {
    const { user_id: userId } = await session(token);
    if (!orgId) throw invalid('X-Org-Id', 'Send the id of the organisation in this header');
    return memberScope(db, userId, orgId);
  }

  return {
    session,
    async scope(token, orgId) {
      const scope = await (token.startsWith(SECRET_PREFIXES.apiToken) ? apiTokenScope : userScope)(token, orgId);
      if (!scope) throw new ApiError(403, 'not_a_member', 'You are not a member of this organisation.');
      return scope;
    },
  };
}

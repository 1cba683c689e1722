import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { lockOrg } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { ApiError, conflict } from '@/api/platform/http/errors';
import { hashSecret } from '@/api/platform/secrets';
import type { Tables } from '@/api/tables';
import type { Invitation, Member } from '@/domain/members/schemas';

import { loadMember } from './load';
import { memberScope } from './scopes';

function invitationGone(): ApiError {
  const message = 'This invitation has been used, withdrawn or replaced, or has expired. Ask for a new one.';
  return new ApiError(404, 'invitation_gone', message);
}

/** Matches the token that the admin was shown, or the one that was mailed. */
function hasToken(token: string): Expression<SqlBool> {
  const hash = hashSecret(token);
  return expressionBuilder<Tables, 'memberships'>().or({ invite_token_hash: hash, mailed_token_hash: hash });
}

function openInvitations(db: Db, now: number) {
  return db.selectFrom('memberships').where('user_id', 'is', null).where('invite_expires_at', '>', now);
}

export async function isInvited(db: Db, now: number, email: string): Promise<boolean> {
  return !!(await openInvitations(db, now).select('id').where('invited_email', '=', email).executeTakeFirst());
}

export async function readInvitation(db: Db, now: number, token: string): Promise<Invitation> {
  return openInvitations(db, now)
    .innerJoin('orgs', 'orgs.id', 'org_id')
    .leftJoin('users', 'users.id', 'invited_by')
    .select(['orgs.name as org_name', 'role', 'invited_email', 'display_name as invited_by'])
    .where(hasToken(token))
    .executeTakeFirstOrThrow(invitationGone);
}

/** The token stays on the row, so that whoever used it gets the same answer when a poor signal makes them try again. */
export async function claimInvitation(tx: Tx, userId: string, token: string): Promise<Member> {
  const byToken = tx.db.selectFrom('memberships').selectAll().where(hasToken(token));
  const { org_id } = await byToken.executeTakeFirstOrThrow(invitationGone);
  await lockOrg(tx, org_id);
  const {
    id,
    user_id: holder,
    invited_email: email,
    mailed_token_hash: mailedHash,
  } = await byToken.executeTakeFirstOrThrow(invitationGone);
  if (holder !== userId) {
    const { org_name: orgName } = await readInvitation(tx.db, tx.now, token);
    if (await memberScope(tx.db, userId, org_id)) throw conflict('already_member', `You are already in ${orgName}.`);
    await tx.db
      .updateTable('memberships')
      .set({ user_id: userId, invite_expires_at: null })
      .where('id', '=', id)
      .execute();
    tx.announce({ topic: 'members', org_id });
  }
  // Only the mailed token shows that the user reads this mailbox. The admin has seen the other.
  if (mailedHash === hashSecret(token))
    await tx.db
      .updateTable('users')
      .set({ email_confirmed: 1 })
      .where('id', '=', userId)
      .where('email', '=', email)
      .execute();
  return loadMember(tx.db, org_id, id);
}

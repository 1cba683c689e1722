import { randomUUID } from 'node:crypto';

import type { Tx } from '@/api/platform/database/types';
import { ApiError, conflict } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import type { Scope } from '@/api/platform/scope';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import { countSending } from '@/api/platform/sendingCap';
import type { Services } from '@/api/platform/services';
import { webLink } from '@/domain/accounts/links';
import { ROLE_WORDS } from '@/domain/accounts/roles';
import { acceptInvitation, inviteMember, previewInvitation, resendInvitation } from '@/domain/members/calls';
import { OFFER_DAYS, type Invited } from '@/domain/members/schemas';
import { DAY, SECOND } from '@/domain/time';

import { lockAsAdmin, storedSites } from './access';
import { claimInvitation, readInvitation } from './claim';
import { loadMember } from './load';

/** The admin must get the link before their app gives up on the call. */
const MAIL_PATIENCE = 8 * SECOND;

async function issueLink(tx: Tx, { publicUrl }: Services, scope: Scope, id: string): Promise<Invited> {
  const token = newSecret('link');
  await tx.db
    .updateTable('memberships')
    .set({
      invite_token_hash: hashSecret(token),
      mailed_token_hash: null,
      invite_expires_at: tx.now + OFFER_DAYS * DAY,
      invited_by: scope.user_id,
    })
    .where('id', '=', id)
    .execute();
  const member = await loadMember(tx.db, scope.org_id, id);
  return { ...member, invite_token: token, invite_url: webLink({ kind: 'invite', token, server: publicUrl }) };
}

/** The admin's link with a further secret, which only the invited address gets. Using it confirms that address. */
async function issueMailedLink({ database, publicUrl }: Services, invited: Invited): Promise<string> {
  const token = invited.invite_token + newSecret('link');
  await database.write((tx) =>
    tx.db
      .updateTable('memberships')
      .set({ mailed_token_hash: hashSecret(token) })
      .where('invite_token_hash', '=', hashSecret(invited.invite_token))
      .execute(),
  );
  return webLink({ kind: 'invite', token, server: publicUrl });
}

/** An invitation that cannot be mailed still stands: the admin passes the link on. */
async function mailed(services: Services, invited: Invited): Promise<Invited> {
  const { mailer, database, settings, now, log } = services;
  if (!mailer || !invited.invite_token) return { ...invited, emailed: false };
  try {
    const sending = { org_id: invited.org_id, channel: 'email', purpose: 'routine' } as const;
    const { allowed } = await database.write((tx) => countSending(tx, settings, sending));
    const {
      org_name: org,
      invited_by: inviter,
      role,
    } = await readInvitation(database.read, now(), invited.invite_token);
    const text = [
      `${inviter} has invited you to join ${org} on Lapwing as ${ROLE_WORDS[role].withArticle}.`,
      `Accept the invitation:\n${await issueMailedLink(services, invited)}`,
      `The link works once, for ${OFFER_DAYS} days. If you did not expect it, ignore this email.`,
    ].join('\n\n');
    const mail = { to: invited.invited_email, subject: `Join ${org} on Lapwing`, text };
    if (allowed) await mailer.send(mail, AbortSignal.timeout(MAIL_PATIENCE));
    return { ...invited, emailed: allowed };
  } catch (error) {
    log.warn(`An invitation could not be mailed: ${(error as Error).message}`);
    return { ...invited, emailed: false };
  }
}

async function refuseRepeat({ db }: Tx, orgId: string, email: string): Promise<void> {
  const earlier = await db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'user_id')
    .select('user_id')
    .where('org_id', '=', orgId)
    .where(db.fn.coalesce('users.email', 'memberships.invited_email'), '=', email)
    .executeTakeFirst();
  if (!earlier) return;
  const message = earlier.user_id
    ? 'This person is already a member'
    : 'Already invited. Resend that invitation instead';
  throw new ApiError(409, 'already_member', message, [{ field: 'email', message }]);
}

export const invitationRoutes = [
  route(inviteMember, async ({ scope, body: { id = randomUUID(), email, role, site_ids: sites }, services, write }) => {
    const invited = await write(async (tx) => {
      await lockAsAdmin(tx, scope);
      await refuseRepeat(tx, scope.org_id, email);
      const access = { role, site_ids: await storedSites(tx, scope, role, sites) };
      await tx.db
        .insertInto('memberships')
        .values({ id, org_id: scope.org_id, ...access, invited_email: email, created_at: tx.now })
        .execute();
      return issueLink(tx, services, scope, id);
    });
    return mailed(services, invited);
  }),

  route(resendInvitation, async ({ scope, params, services, write }) => {
    const invited = await write(async (tx) => {
      await lockAsAdmin(tx, scope);
      const { id, status } = await loadMember(tx.db, scope.org_id, params.id);
      if (status === 'active') throw conflict('already_member', 'This invitation has already been accepted.');
      return issueLink(tx, services, scope, id);
    });
    return mailed(services, invited);
  }),

  route(previewInvitation, ({ db, services, body }) => readInvitation(db, services.now(), body.token)),

  route(acceptInvitation, ({ session, body, write }) =>
    write((tx) => claimInvitation(tx, session.user_id, body.token)),
  ),
];

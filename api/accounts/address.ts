import type { Tx } from '@/api/platform/database/types';
import { ApiError } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { queueMails } from '@/api/platform/mailQueue';
import { hashSecret } from '@/api/platform/secrets';
import { changeEmail, confirmEmail, resendConfirmation } from '@/domain/accounts/calls';

import type { Limits } from './limits';
import { queueLinkMail } from './linkMail';
import { requirePassword } from './passwords';
import { announceProfile } from './profile';
import { lockSignedInUser } from './sessions';
import { loadUser, lockUser, type UserRow } from './users';

function notYourLink(): ApiError {
  const message = 'This link has expired or is for another account. Settings can send a new one.';
  return new ApiError(404, 'link_gone', message);
}

async function requireFree(tx: Tx, email: string): Promise<void> {
  const message = 'Another account has this address';
  if (await lockUser(tx, 'email', email))
    throw new ApiError(409, 'email_taken', message, [{ field: 'email', message }]);
}

async function readdressReports({ db }: Tx, user: UserRow, email: string): Promise<void> {
  const moved = await db
    .deleteFrom('report_recipients')
    .where((recipient) => recipient.and({ user_id: user.id, email: user.email }))
    .returningAll()
    .execute();
  for (const recipient of moved) {
    await db
      .insertInto('report_recipients')
      .values({ ...recipient, email })
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
}

async function moveAddress(tx: Tx, user: UserRow, email: string): Promise<void> {
  await requireFree(tx, email);
  await tx.db
    .updateTable('users')
    .set({ email, pending_email: null, email_confirmed: 0 })
    .where('id', '=', user.id)
    .execute();
  await tx.db.deleteFrom('mailed_links').where('email', '=', user.email).execute();
  await readdressReports(tx, user, email);
  await announceProfile(tx, user.id);
  // An address that was never confirmed may be a stranger's.
  if (!user.email_confirmed) return;
  const text = `Your Lapwing account now has the address ${email}, and its alerts and reports go there.\n\nIf you did not do this, tell whoever runs the server.`;
  await queueMails(tx, [{ to: user.email, subject: 'Your Lapwing address has changed', text }]);
}

export function addressRoutes(limits: Limits): Route[] {
  return [
    route(
      changeEmail,
      async ({ session, body: { email, password }, services, db, write }) => {
        await requirePassword(db, session, 'password', password);
        return write(async (tx) => {
          const user = await lockSignedInUser(tx, session);
          const own = tx.db.updateTable('users').where('id', '=', user.id);
          if (email === user.email) {
            await own.set({ pending_email: null }).execute();
          } else if (services.mailer) {
            // Until its link is opened the old address stays, so that a typing mistake loses no alert.
            await requireFree(tx, email);
            await own.set({ pending_email: email }).execute();
            await queueLinkMail(tx, services, 'confirm', email);
          } else {
            await moveAddress(tx, user, email);
          }
          return loadUser(tx.db, user.id);
        });
      },
      { before: [...limits.currentPassword, ...limits.addressChange] },
    ),

    // This needs the sign-in as well as the link, or the address's owner could unwittingly vouch for someone else.
    route(confirmEmail, ({ session, body, write }) =>
      write(async (tx) => {
        const user = await lockSignedInUser(tx, session);
        const { email } = await tx.db
          .selectFrom('mailed_links')
          .select('email')
          .where((link) => link.and({ purpose: 'confirm', token_hash: hashSecret(body.token) }))
          .where('expires_at', '>', tx.now)
          .executeTakeFirstOrThrow(notYourLink);
        if (email === user.pending_email) await moveAddress(tx, user, email);
        else if (email !== user.email) throw notYourLink();
        await tx.db.updateTable('users').set({ email_confirmed: 1 }).where('id', '=', user.id).execute();
      }),
    ),

    route(
      resendConfirmation,
      ({ session, services, write }) =>
        write(async (tx) => {
          const user = await loadUser(tx.db, session.user_id);
          if (user.pending_email || !user.email_confirmed)
            await queueLinkMail(tx, services, 'confirm', user.pending_email ?? user.email);
        }),
      { before: limits.confirmationMail },
    ),
  ];
}

import { hash } from '@node-rs/argon2';

import { claimInvitation, readInvitation } from '@/api/members/claim';
import { ApiError } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { hashSecret } from '@/api/platform/secrets';
import { confirmEmail, resendConfirmation, signUp } from '@/domain/accounts/calls';

import type { Limits } from './limits';
import { queueLinkMail } from './linkMail';
import { startSession } from './sessions';
import { admitsAnyone, insertUser, loadUser, lockUser } from './users';

export function invitationNeeded(): ApiError {
  return new ApiError(
    403,
    'invitation_needed',
    'This server admits only invited people. Open the link in your invitation, or ask an admin for one.',
  );
}

function addressTaken(): ApiError {
  const message = 'This address already has an account. Sign in instead';
  return new ApiError(409, 'email_taken', message, [{ field: 'email', message }]);
}

function notYourLink(): ApiError {
  return new ApiError(
    404,
    'link_gone',
    'This link has expired or is for another account. Settings can send a new one.',
  );
}

export function signUpRoutes(limits: Limits): Route[] {
  return [
    route(
      signUp,
      async ({ body: { password, invite_token: invitation, ...profile }, services, write }) => {
        const passwordHash = await hash(password);
        return write(async (tx) => {
          if (invitation) await readInvitation(tx.db, tx.now, invitation);
          else if (!(await admitsAnyone(tx, services.settings))) throw invitationNeeded();
          if (await lockUser(tx, 'email', profile.email)) throw addressTaken();
          const id = await insertUser(tx, { ...profile, password_hash: passwordHash, email_confirmed: 0 });
          // Claimed at once, so that one invitation cannot admit many accounts.
          if (invitation) await claimInvitation(tx, id, invitation);
          const signedIn = await startSession(tx, id);
          if (services.mailer && !signedIn.user.email_confirmed)
            await queueLinkMail(tx, services, 'confirm', profile.email);
          return signedIn;
        });
      },
      { before: limits.signUp },
    ),

    // This needs the sign-in as well as the link, or the address's owner could unwittingly vouch for someone else.
    route(confirmEmail, ({ session, body, write }) =>
      write(async ({ db, now }) => {
        const { id, email } = await loadUser(db, session.user_id);
        await db
          .selectFrom('mailed_links')
          .select('email')
          .where((link) => link.and({ email, purpose: 'confirm', token_hash: hashSecret(body.token) }))
          .where('expires_at', '>', now)
          .executeTakeFirstOrThrow(notYourLink);
        await db.updateTable('users').set({ email_confirmed: 1 }).where('id', '=', id).execute();
      }),
    ),

    route(
      resendConfirmation,
      ({ session, services, write }) =>
        write(async (tx) => {
          const user = await loadUser(tx.db, session.user_id);
          if (!user.email_confirmed) await queueLinkMail(tx, services, 'confirm', user.email);
        }),
      { before: limits.confirmationMail },
    ),
  ];
}

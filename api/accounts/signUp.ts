import { hash } from '@node-rs/argon2';

import { claimInvitation, readInvitation } from '@/api/members/claim';
import { ApiError } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { signUp } from '@/domain/accounts/calls';

import { admitsAnyone, linkNeeded, spendSetupLink } from './admission';
import type { Limits } from './limits';
import { queueLinkMail } from './linkMail';
import { startSession } from './sessions';
import { insertUser, lockUser } from './users';

function addressTaken(): ApiError {
  const message = 'This address already has an account. Sign in instead';
  return new ApiError(409, 'email_taken', message, [{ field: 'email', message }]);
}

export function signUpRoutes(limits: Limits): Route[] {
  return [
    route(
      signUp,
      async ({
        body: { password, invite_token: invitation, setup_token: setupToken, ...profile },
        services,
        request,
        write,
      }) => {
        const passwordHash = await hash(password);
        return write(async (tx) => {
          if (invitation) await readInvitation(tx.db, tx.now, invitation);
          else if (setupToken) await spendSetupLink(tx, setupToken);
          else if (!(await admitsAnyone(tx, services.settings))) throw await linkNeeded(tx);
          if (await lockUser(tx, 'email', profile.email)) throw addressTaken();
          const id = await insertUser(tx, { ...profile, password_hash: passwordHash, email_confirmed: 0 });
          // Claimed at once, so that one invitation cannot admit many accounts.
          if (invitation) await claimInvitation(tx, id, invitation);
          const signedIn = await startSession(tx, id, request);
          if (services.mailer && !signedIn.user.email_confirmed)
            await queueLinkMail(tx, services, 'confirm', profile.email);
          return signedIn;
        });
      },
      { before: limits.signUp },
    ),
  ];
}

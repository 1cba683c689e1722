import { verify } from '@node-rs/argon2';

import { isInvited } from '@/api/members/claim';
import type { Tx } from '@/api/platform/database/types';
import { ApiError } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { hashSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { redeemMagicLink, requestMagicLink } from '@/domain/accounts/calls';

import { admitsAnyone, linkNeeded } from './admission';
import type { Limits } from './limits';
import { queueLinkMail } from './linkMail';
import { replacePassword } from './passwords';
import { startSession } from './sessions';
import { insertUser, lockUser } from './users';

const CODE_TRIES = 5;

function linkGone(): ApiError {
  return new ApiError(401, 'link_gone', 'This link has been used or replaced, or has expired. Ask for a new one.');
}

function mailIsDown(): ApiError {
  const message =
    'The mail server is not working, so nothing was sent. Try later, or ask whoever runs Lapwing to reset your password.';
  return new ApiError(503, 'mail_down', message);
}

function wrongCode(): ApiError {
  const message = 'This code is wrong or no longer works. Use the newest email, or send a new one';
  return new ApiError(401, 'wrong_code', message, [{ field: 'code', message }]);
}

async function mayJoin(tx: Tx, { settings }: Services, email: string): Promise<boolean> {
  return (await admitsAnyone(tx, settings)) || isInvited(tx.db, tx.now, email);
}

/** The try is counted before the code is checked, so that guesses sent together gain nothing. */
async function tokenHashOfCode(
  { database }: Services,
  { email, code }: { email: string; code: string },
): Promise<string> {
  const link = await database.write((tx) =>
    tx.db
      .updateTable('mailed_links')
      .set((row) => ({ code_tries: row('code_tries', '+', 1) }))
      .where('email', '=', email)
      .where('purpose', '=', 'magic')
      .where('expires_at', '>', tx.now)
      .where('code_tries', '<', CODE_TRIES)
      .returningAll()
      .executeTakeFirstOrThrow(wrongCode),
  );
  if (link.code_hash && (await verify(link.code_hash, code))) return link.token_hash;
  if (link.code_tries === CODE_TRIES) {
    await database.write((tx) => tx.db.deleteFrom('mailed_links').where('token_hash', '=', link.token_hash).execute());
  }
  throw wrongCode();
}

async function ownerOfAddress(tx: Tx, services: Services, email: string, resetsPassword: boolean): Promise<string> {
  const user = await lockUser(tx, 'email', email);
  if (!user) {
    if (!(await mayJoin(tx, services, email))) throw await linkNeeded(tx);
    return insertUser(tx, { email, password_hash: null, email_confirmed: 1 });
  }
  // Someone else may have registered an address that was never confirmed, and they know its password.
  if (resetsPassword || !user.email_confirmed) await replacePassword(tx, user.id, null);
  await tx.db.updateTable('users').set({ email_confirmed: 1 }).where('id', '=', user.id).execute();
  return user.id;
}

export function magicLinkRoutes(limits: Limits): Route[] {
  return [
    route(
      requestMagicLink,
      async ({ body: { email, reset_password: reset }, services, write }) => {
        if (await services.mailer?.isDown()) throw mailIsDown();
        return write(async (tx) => {
          const welcome = (await lockUser(tx, 'email', email)) || (await mayJoin(tx, services, email));
          // A stranger gets the same answer as anyone else, so it does not tell who has an account.
          if (welcome || !services.mailer) await queueLinkMail(tx, services, reset ? 'reset' : 'signIn', email);
        });
      },
      { before: limits.magicMail },
    ),

    route(
      redeemMagicLink,
      async ({ body, services, request, write }) => {
        const tokenHash = 'token' in body ? hashSecret(body.token) : await tokenHashOfCode(services, body);
        return write(async (tx) => {
          const link = await tx.db
            .deleteFrom('mailed_links')
            .where('token_hash', '=', tokenHash)
            .where('purpose', '=', 'magic')
            .where('expires_at', '>', tx.now)
            .returningAll()
            .executeTakeFirstOrThrow(linkGone);
          return startSession(tx, await ownerOfAddress(tx, services, link.email, link.resets_password === 1), request);
        });
      },
      { before: limits.code },
    ),
  ];
}

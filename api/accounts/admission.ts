import { locked } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { ApiError } from '@/api/platform/http/errors';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import type { Settings } from '@/api/platform/settings';
import { webLink } from '@/domain/accounts/links';

/** The lock lets only one account be the first. */
async function hasNoAccounts(tx: Tx): Promise<boolean> {
  await locked(tx, tx.db.selectFrom('counters').select('name').where('name', '=', 'accounts')).execute();
  return !(await tx.db.selectFrom('users').select('id').limit(1).executeTakeFirst());
}

/** Whether an account can be made without any link. With no public URL, only this computer can reach the server. */
export async function admitsAnyone(tx: Tx, { signup, publicUrl }: Settings): Promise<boolean> {
  return signup === 'open' || (!publicUrl && hasNoAccounts(tx));
}

export async function linkNeeded(tx: Tx): Promise<ApiError> {
  if (await hasNoAccounts(tx)) {
    const message = 'This server has no account yet. Make the first with the link that it prints when it starts.';
    return new ApiError(403, 'setup_link_needed', message);
  }
  const message = 'This server admits only invited people. Open the link in your invitation, or ask an admin for one.';
  return new ApiError(403, 'invitation_needed', message);
}

/** The link that makes the first account, where one is needed. Each start makes its own, and all work until then. */
export function issueSetupLink({ database, settings, publicUrl }: Services): Promise<string | undefined> {
  return database.write(async (tx) => {
    if ((await admitsAnyone(tx, settings)) || !(await hasNoAccounts(tx))) return undefined;
    const token = newSecret('link');
    await tx.db
      .insertInto('setup_links')
      .values({ token_hash: hashSecret(token) })
      .execute();
    return webLink({ kind: 'setup', token, server: publicUrl });
  });
}

export async function spendSetupLink(tx: Tx, token: string): Promise<void> {
  const links = (await hasNoAccounts(tx)) ? await tx.db.deleteFrom('setup_links').returningAll().execute() : [];
  if (!links.some((link) => link.token_hash === hashSecret(token)))
    throw new ApiError(404, 'link_gone', 'This link is incomplete, or the first account has already been made.');
}

/**
 * Each organisation has its own allowance of SMS and calls, and may reach the allowed private ranges. So where accounts
 * need an invitation only admins make them, or the oldest account while there is no admin at all.
 */
export async function mayCreateOrgs(db: Db, { signup }: Settings, userId: string): Promise<boolean> {
  if (signup === 'open') return true;
  const admins = db.selectFrom('memberships').select('id').where('role', '=', 'admin').limit(1);
  if (await admins.where('user_id', '=', userId).executeTakeFirst()) return true;
  if (await admins.executeTakeFirst()) return false;
  const oldest = await db.selectFrom('users').select('id').orderBy('created_at').limit(1).executeTakeFirst();
  return oldest?.id === userId;
}

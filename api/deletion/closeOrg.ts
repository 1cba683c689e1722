import { lockAsAdmin, withdrawFromViewers } from '@/api/members/access';
import { tellBothSides } from '@/api/members/shares';
import type { Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { queueMails } from '@/api/platform/mailQueue';
import type { Scope } from '@/api/platform/scope';

import { startErasing } from './eraseOrg';

type AdminScope = Scope & { user_id: string };

/** Forgives letter case, and the curly apostrophe that a phone's keyboard types. */
function foldName(name: string): string {
  return name
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();
}

/** They stop getting alerts, and must not take the silence for calm. */
async function tellOtherMembers(tx: Tx, scope: AdminScope, orgName: string): Promise<void> {
  const others = await tx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'user_id')
    .select('email')
    .where('org_id', '=', scope.org_id)
    .where('user_id', '!=', scope.user_id)
    .execute();
  const subject = `${orgName} has been deleted from Lapwing`;
  const text = `An admin has deleted ${orgName}. Its devices are no longer watched, and it sends no more alerts or reports.`;
  await queueMails(
    tx,
    others.map(({ email }) => ({ to: email, subject, text })),
  );
}

async function endShares(tx: Tx, orgId: string): Promise<void> {
  const shares = await tx.db
    .deleteFrom('shares')
    .where((share) => share.or({ from_org_id: orgId, to_org_id: orgId }))
    .returningAll()
    .execute();
  for (const share of shares) {
    if (share.to_org_id) await withdrawFromViewers(tx, share.to_org_id, share.site_id);
    tellBothSides(tx, share);
  }
}

/** Ends every way into the organisation with this transaction. Its data is erased afterwards, in short writes. */
export async function closeOrg(tx: Tx, scope: AdminScope, typedName: string): Promise<void> {
  const orgId = scope.org_id;
  await lockAsAdmin(tx, scope);
  const { name } = await tx.db.selectFrom('orgs').select('name').where('id', '=', orgId).executeTakeFirstOrThrow();
  if (foldName(typedName) !== foldName(name)) throw invalid('name', `Type ${name} to delete it`);
  await tellOtherMembers(tx, scope, name);
  for (const table of ['memberships', 'api_tokens', 'integration_keys', 'mqtt_sources'] as const)
    await tx.db.deleteFrom(table).where('org_id', '=', orgId).execute();
  await endShares(tx, orgId);
  for (const topic of ['access', 'org-deleted']) tx.announce({ topic, org_id: orgId });
  await startErasing(tx, orgId);
}

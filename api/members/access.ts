import { uniq, without } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';

import { containsText, lockOrg } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { conflict, forbidden, invalid, notFound } from '@/api/platform/http/errors';
import { inScope, type Scope } from '@/api/platform/scope';
import type { Tables } from '@/api/tables';
import type { Role } from '@/domain/accounts/roles';
import type { Member, SiteAccess } from '@/domain/members/schemas';

import { memberScope } from './scopes';

/** The caller's role is read again under the lock, so that two admins cannot each remove the other. */
export async function lockAsAdmin(tx: Tx, scope: Scope & { user_id: string }): Promise<void> {
  await lockOrg(tx, scope.org_id);
  const current = await memberScope(tx.db, scope.user_id, scope.org_id);
  if (current?.role !== 'admin') throw forbidden('You are no longer an admin of this organisation.');
}

/** The `site_ids` column for a role, once the sites are known to be the organisation's to give. */
export async function storedSites(
  tx: Tx,
  scope: Scope,
  role: Role,
  sites: SiteAccess | undefined,
): Promise<string | null> {
  if (role !== 'viewer' || sites === 'all') return null;
  if (!sites) throw invalid('site_ids', 'Give the sites that this viewer sees, or "all"');
  const ids = uniq(sites).sort();
  const seen = await tx.db
    .selectFrom('sites')
    .select('id')
    .where(inScope(scope, 'sites'))
    .where('id', 'in', ids)
    .execute();
  if (seen.length < ids.length) throw notFound('site', 'site_ids');
  return JSON.stringify(ids);
}

/** Takes a site from the viewers who were given it by name, so that sharing it again does not give it back unasked. */
export async function withdrawFromViewers(tx: Tx, orgId: string, siteId: string): Promise<void> {
  await lockOrg(tx, orgId);
  const viewers = await tx.db
    .selectFrom('memberships')
    .select(['id', 'site_ids'])
    .where('org_id', '=', orgId)
    .where(containsText('site_ids', siteId))
    .execute();
  for (const viewer of viewers) {
    const others = without(JSON.parse(viewer.site_ids ?? '[]') as string[], siteId);
    await tx.db
      .updateTable('memberships')
      .set({ site_ids: JSON.stringify(others) })
      .where('id', '=', viewer.id)
      .execute();
  }
  tx.announce({ topic: 'members', org_id: orgId });
}

export function adminsOf(db: Db, orgId: string): SelectQueryBuilder<Tables, 'memberships', { user_id: string | null }> {
  return db
    .selectFrom('memberships')
    .select('user_id')
    .where('org_id', '=', orgId)
    .where('role', '=', 'admin')
    .where('user_id', 'is not', null);
}

/** Call under the lock, once the admin's row is changed or gone. */
async function retireAdmin({ db, now }: Tx, orgId: string, userId: string): Promise<void> {
  const successor = await adminsOf(db, orgId).executeTakeFirst();
  if (!successor) throw conflict('last_admin', 'An organisation needs an admin. Make someone else an admin first.');
  // They were shown these links and codes, and could let themselves back in with one.
  await db
    .updateTable('memberships')
    .set({ invite_token_hash: null, invite_expires_at: now })
    .where('org_id', '=', orgId)
    .where('invited_by', '=', userId)
    .where('user_id', 'is', null)
    .execute();
  await db
    .deleteFrom('shares')
    .where('from_org_id', '=', orgId)
    .where('offered_by', '=', userId)
    .where('to_org_id', 'is', null)
    .execute();
}

/** Gives a member new access, or with null removes them. The caller holds the lock. */
export async function setAccess(
  tx: Tx,
  { id, org_id, user_id: userId, role }: Pick<Member, 'id' | 'org_id' | 'user_id' | 'role'>,
  access: { role: Role; site_ids: string | null } | null,
): Promise<void> {
  if (access) await tx.db.updateTable('memberships').set(access).where('id', '=', id).execute();
  else await tx.db.deleteFrom('memberships').where('id', '=', id).execute();
  if (!userId) return;
  if (role === 'admin' && access?.role !== 'admin') {
    await retireAdmin(tx, org_id, userId);
    tx.announce({ topic: 'shares', org_id });
  }
  tx.announce({ topic: 'access', org_id: null, ids: [userId] });
}

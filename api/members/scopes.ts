import { prepared } from '@/api/platform/database/prepared';
import type { Db } from '@/api/platform/database/types';
import { ownScope, type Scope } from '@/api/platform/scope';

/** All that an organisation owns or has been given to read. */
export async function orgScope(db: Db, orgId: string): Promise<Scope> {
  const shares = await db
    .selectFrom('shares')
    .select('site_id')
    .where('to_org_id', '=', orgId)
    .orderBy('site_id')
    .execute();
  return { ...ownScope(orgId), shared_site_ids: shares.map((share) => share.site_id) };
}

/** Undefined when the user is not a member. Whatever sends data later asks again at that time. */
export async function memberScope(db: Db, userId: string, orgId: string): Promise<Scope | undefined> {
  // Every call asks this, and most organisations have been given nothing, which spares them a second query.
  const membership = await db
    .selectFrom('memberships')
    .select(['role', 'site_ids'])
    .select(({ selectFrom }) =>
      selectFrom('shares').select('site_id').where('to_org_id', '=', orgId).limit(1).as('shared_site_id'),
    )
    .where('user_id', '=', userId)
    .where('org_id', '=', orgId)
    .$call(prepared)
    .executeTakeFirst();
  if (!membership) return undefined;
  const ofOrg = membership.shared_site_id ? await orgScope(db, orgId) : ownScope(orgId);
  const scope = { ...ofOrg, role: membership.role, user_id: userId };
  if (membership.role !== 'viewer' || membership.site_ids === null) return scope;
  const siteIds = JSON.parse(membership.site_ids) as string[];
  return { ...scope, site_ids: siteIds, shared_site_ids: scope.shared_site_ids.filter((id) => siteIds.includes(id)) };
}

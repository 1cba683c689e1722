import { loadSites } from '@/api/places/load';
import { lockOrg } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import { getMember, leaveOrg, listMembers, removeMember, updateMember } from '@/domain/members/calls';
import type { Member, SiteAccess } from '@/domain/members/schemas';
import { changeList, isListChange, type ListChange } from '@/domain/patches';

import { lockAsAdmin, setAccess, storedSites } from './access';
import { loadMember, pageOfMembers } from './load';
import { queueRemovalMail } from './removalMail';

/** Sites that are gone drop out of the member's list, so that they refuse no edit. */
async function sitesAfter(
  db: Db,
  scope: Scope,
  member: Member,
  given: SiteAccess | ListChange = {},
): Promise<SiteAccess> {
  if (!isListChange(given)) return given;
  if (member.site_ids !== 'all') {
    const present = await loadSites(db, scope, member.site_ids);
    return changeList(
      present.map(({ id }) => id),
      given,
    );
  }
  if (given.remove?.length) throw invalid('site_ids', 'This member now sees all sites. Choose their sites again');
  return 'all';
}

export const memberRoutes = [
  route(listMembers, ({ db, scope, query }) => pageOfMembers(db, scope.org_id, query)),

  route(getMember, ({ db, scope, params }) => loadMember(db, scope.org_id, params.id)),

  route(updateMember, ({ scope, params, body, write }) =>
    write(async (tx) => {
      await lockAsAdmin(tx, scope);
      const member = await loadMember(tx.db, scope.org_id, params.id);
      const role = body.role ?? member.role;
      if (role === member.role && !body.site_ids) return member;
      const sites = await storedSites(tx, scope, role, await sitesAfter(tx.db, scope, member, body.site_ids));
      await setAccess(tx, member, { role, site_ids: sites });
      return loadMember(tx.db, scope.org_id, member.id);
    }),
  ),

  route(removeMember, ({ scope, params, write }) =>
    write(async (tx) => {
      await lockAsAdmin(tx, scope);
      const member = await loadMember(tx.db, scope.org_id, params.id);
      await setAccess(tx, member, null);
      if (member.user_id && member.user_id !== scope.user_id) await queueRemovalMail(tx, scope.org_id, member.user_id);
    }),
  ),

  route(leaveOrg, ({ session, params, write }) =>
    write(async (tx) => {
      await lockOrg(tx, params.id);
      const own = await tx.db
        .selectFrom('memberships')
        .selectAll()
        .where('org_id', '=', params.id)
        .where('user_id', '=', session.user_id)
        .executeTakeFirst();
      await setAccess(tx, found(own, 'organisation'), null);
      tx.announce({ topic: 'members', org_id: params.id });
    }),
  ),
];

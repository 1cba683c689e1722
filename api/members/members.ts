import { lockOrg } from '@/api/platform/database/queries';
import { route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
import { getMember, leaveOrg, listMembers, removeMember, updateMember } from '@/domain/members/calls';

import { lockAsAdmin, setAccess, storedSites } from './access';
import { loadMember, pageOfMembers } from './load';

export const memberRoutes = [
  route(listMembers, ({ db, scope, query }) => pageOfMembers(db, scope.org_id, query)),

  route(getMember, ({ db, scope, params }) => loadMember(db, scope.org_id, params.id)),

  route(updateMember, ({ scope, params, body, write }) =>
    write(async (tx) => {
      await lockAsAdmin(tx, scope);
      const member = await loadMember(tx.db, scope.org_id, params.id);
      const role = body.role ?? member.role;
      if (role === member.role && !body.site_ids) return member;
      const sites = await storedSites(tx, scope, role, body.site_ids ?? member.site_ids);
      await setAccess(tx, member, { role, site_ids: sites });
      return loadMember(tx.db, scope.org_id, member.id);
    }),
  ),

  route(removeMember, ({ scope, params, write }) =>
    write(async (tx) => {
      await lockAsAdmin(tx, scope);
      await setAccess(tx, await loadMember(tx.db, scope.org_id, params.id), null);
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

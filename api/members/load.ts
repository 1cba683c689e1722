import { containsText, paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { found } from '@/api/platform/scope';
import type { Page } from '@/domain/fields';
import type { Member, SearchQuery } from '@/domain/members/schemas';
import { toIso } from '@/domain/time';

function membersOf(db: Db, orgId: string) {
  return db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'user_id')
    .select(['memberships.id', 'org_id', 'user_id', 'role', 'site_ids', 'invited_email', 'invite_expires_at'])
    .select(['email', 'display_name', 'phone'])
    .where('org_id', '=', orgId);
}

type MemberRow = Awaited<ReturnType<ReturnType<typeof membersOf>['execute']>>[number];

function toMember({ phone, ...row }: MemberRow): Member {
  return {
    ...row,
    site_ids: row.site_ids === null ? 'all' : (JSON.parse(row.site_ids) as string[]),
    status: row.user_id ? 'active' : 'invited',
    invite_expires_at: toIso(row.invite_expires_at),
    email: row.email ?? row.invited_email,
    has_phone: phone !== null,
  };
}

export async function loadMember(db: Db, orgId: string, id: string): Promise<Member> {
  return toMember(found(await membersOf(db, orgId).where('memberships.id', '=', id).executeTakeFirst(), 'member'));
}

export function pageOfMembers(db: Db, orgId: string, { q, ...page }: SearchQuery): Promise<Page<Member>> {
  const matches = ['invited_email', 'email', 'display_name'].map((column) => containsText(column, q));
  const members = membersOf(db, orgId).where((any) => any.or(matches));
  return paginate(members, page, { byText: 'memberships.invited_email' }, toMember);
}

import { createOrg, signUp } from '@/domain/accounts/calls';
import { updateMe } from '@/domain/accounts/profile';
import type { Role } from '@/domain/accounts/roles';
import { acceptInvitation, inviteMember } from '@/domain/members/calls';

import { Client } from '../client';

export const PASSWORD = 'plover-on-the-levee';

/** The phone numbers are among those that Australia sets aside for fiction. */
const PEOPLE: Record<Role, { display_name: string; phone: string | null }> = {
  admin: { display_name: 'Maya Okafor', phone: '+61491570156' },
  operator: { display_name: 'Tom Ferraro', phone: '+61491570157' },
  viewer: { display_name: 'Priya Nair', phone: null },
};

export function emailOf(role: Role): string {
  return `${role}@riverbend.test`;
}

type Member = Client & { userId: string };

async function register(url: string, role: Role): Promise<Member> {
  const { token, user } = await new Client(url).call(signUp, { email: emailOf(role), password: PASSWORD });
  const person = Object.assign(new Client(url, token), { userId: user.id });
  await person.call(updateMe, PEOPLE[role]);
  return person;
}

/** The organisation, with one member of each role. */
export async function addPeople(url: string): Promise<Record<Role, Member>> {
  const founder = await register(url, 'admin');
  const org = await founder.call(createOrg, { name: 'Riverbend Farms', timezone: 'Australia/Melbourne' });
  const inOrg = ({ token, userId }: Member): Member => Object.assign(new Client(url, token, org.id), { userId });
  const admin = inOrg(founder);
  async function join(role: Role): Promise<Member> {
    const person = await register(url, role);
    const { invite_token: token = '' } = await admin.call(inviteMember, {
      email: emailOf(role),
      role,
      site_ids: 'all',
    });
    await person.call(acceptInvitation, { token });
    return inOrg(person);
  }
  const [operator, viewer] = await Promise.all([join('operator'), join('viewer')]);
  return { admin, operator, viewer };
}

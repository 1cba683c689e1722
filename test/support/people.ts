import { randomUUID } from 'node:crypto';

import { Client } from '@/dev/client';

export async function signUp({ url }: { url: string }, email = `${randomUUID()}@example.test`) {
  const password = randomUUID();
  const { token, user } = await new Client(url).post('/auth/signup', { email, password });
  return Object.assign(new Client(url, token), { email, password, userId: user.id });
}

export type Person = Awaited<ReturnType<typeof signUp>>;

export function inOrg({ url, token, email, password, userId }: Person, orgId: string): Person {
  return Object.assign(new Client(url, token, orgId), { email, password, userId });
}

/** A new user who is the admin of a new organisation. */
export async function newAdmin(server: { url: string }, org = {}) {
  const person = await signUp(server);
  const { id } = await person.post('/orgs', { name: 'Riverbend Farms', timezone: 'UTC', ...org });
  return inOrg(person, id);
}

/** A new user who has accepted an invitation to the admin's organisation. */
export async function newMember(admin: Person, role: string, siteIds: string[] | 'all' = 'all') {
  const person = await signUp(admin);
  const { invite_token: token } = await admin.post('/members', { email: person.email, role, site_ids: siteIds });
  await person.post('/invites/accept', { token });
  return inOrg(person, admin.orgId);
}

export async function membershipPath(admin: Client, { userId }: Person) {
  const { items } = await admin.get('/members');
  return `/members/${items.find((member) => member.user_id === userId).id}`;
}

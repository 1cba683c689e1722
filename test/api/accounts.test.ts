import { randomUUID } from 'node:crypto';

import { resetPassword } from '@/api/accounts/passwords';
import { Client } from '@/dev/client';
import { DAY } from '@/domain/time';

import { listen } from '../support/live';
import { inOrg, newAdmin, newMember, signUp } from '../support/people';
import { startTestServer } from '../support/server';

let server, guest;
beforeAll(async () => {
  server = await startTestServer();
  guest = new Client(server.url);
});
afterAll(() => server.stop());

const logIn = ({ email, password }, from = '192.0.2.1') =>
  guest.send('POST', '/auth/login', { email, password }, { 'X-Forwarded-For': from });
const secondPhone = async (person) => new Client(server.url, (await logIn(person)).body.token, person.orgId);
const statusOfMe = async (client) => (await client.send('GET', '/me')).status;

test('an address is one account whatever its case, and secrets are stored hashed', async () => {
  const person = await signUp(server, ' Mara@Example.test ');
  expect((await logIn({ ...person, email: 'MARA@example.test' })).body.user).toMatchObject({
    id: person.userId,
    email: 'mara@example.test',
    display_name: 'mara',
  });
  expect(
    await guest.send('POST', '/auth/signup', { email: 'mara@example.test', password: randomUUID() }),
  ).toMatchObject({
    status: 409,
    body: { details: [{ field: 'email' }] },
  });
  const stored = await server.services.database.read
    .selectFrom('users')
    .innerJoin('sessions', 'user_id', 'id')
    .selectAll()
    .execute();
  expect(stored[0].password_hash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(stored)).not.toContain(person.token);
});

test.each([
  ['email', { email: 'nobody', password: 'long enough' }],
  ['password', { email: 'short@example.test', password: 'short' }],
  ['display_name', { email: 'nul@example.test', password: 'long enough', display_name: 'a\0b' }],
])('a sign-up with a bad %s names it', async (field, body) => {
  expect(await guest.send('POST', '/auth/signup', body)).toMatchObject({ status: 400, body: { details: [{ field }] } });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const wrong = await logIn({ ...(await signUp(server)), password: 'not the one' });
  expect(wrong.status).toBe(401);
  expect((await logIn({ email: 'unknown@example.test', password: 'not the one' })).body).toEqual(wrong.body);
});

test('signing out ends that sign-in, its socket and its push token, and no other', async () => {
  const admin = await newAdmin(server);
  const other = await secondPhone(admin);
  await admin.expectOk('PUT', '/me/push-token', { token: 'first phone' });
  await other.expectOk('PUT', '/me/push-token', { token: 'second phone' });
  const live = await listen(admin);
  await admin.post('/auth/logout');
  expect(await live.closed).toBe(4401);
  expect(await statusOfMe(admin)).toBe(401);
  expect((await other.get('/me')).user.push_tokens).toEqual(['second phone']);
});

test('a push token follows the phone to its next user', async () => {
  const [before, after] = [await signUp(server), await signUp(server)];
  for (const person of [before, after]) await person.expectOk('PUT', '/me/push-token', { token: 'the ute phone' });
  expect((await before.get('/me')).user.push_tokens).toEqual([]);
  expect((await after.get('/me')).user.push_tokens).toEqual(['the ute phone']);
});

test('changing the password needs the current one, and signs out everywhere else', async () => {
  const admin = await newAdmin(server);
  const live = await listen(await secondPhone(admin));
  const next = randomUUID();
  for (const current of ['not the one', undefined]) {
    expect(await admin.send('POST', '/auth/password', { current_password: current, new_password: next })).toMatchObject(
      {
        status: 400,
        body: { code: 'invalid', details: [{ field: 'current_password' }] },
      },
    );
  }
  await admin.post('/auth/password', { current_password: admin.password, new_password: next });
  expect(await live.closed).toBe(4401);
  expect(await statusOfMe(admin)).toBe(200);
  expect((await logIn(admin)).status).toBe(401);
  expect((await logIn({ ...admin, password: next })).status).toBe(200);
});

test('whoever runs the server can reset a password without mail', async () => {
  const person = await signUp(server);
  expect((await guest.send('POST', '/auth/magic-link', { email: person.email })).body.code).toBe('no_mail');
  const password = await resetPassword(server.services.database, person.email.toUpperCase());
  expect(await statusOfMe(person)).toBe(401);
  expect((await logIn({ ...person, password })).status).toBe(200);
  expect(await resetPassword(server.services.database, 'unknown@example.test')).toBeUndefined();
});

test('a change of profile keeps what it does not name', async () => {
  const person = await signUp(server);
  await person.patch('/me', { phone: '+64 (21) 555-0100', preferences: { sms: false } });
  expect(await person.patch('/me', { display_name: 'Mara', preferences: { units: 'us' } })).toMatchObject({
    display_name: 'Mara',
    phone: '+64215550100',
    preferences: { sms: false, units: 'us', email: true },
  });
  expect((await person.send('PATCH', '/me', { phone: '021 555 0100' })).body.details).toMatchObject([
    { field: 'phone' },
  ]);
  expect((await person.patch('/me', { phone: null })).phone).toBeNull();
});

test('an organisation is read by its members, and changed only by its own admins', async () => {
  const [admin, stranger] = [await newAdmin(server), await newAdmin(server)];
  const viewer = await newMember(admin, 'viewer');
  const path = `/orgs/${admin.orgId}`;
  const elsewhereAdmin = inOrg(
    viewer,
    (await viewer.post('/orgs', { name: 'Advisers', timezone: 'Europe/Madrid' })).id,
  );
  expect((await elsewhereAdmin.send('PATCH', path, { name: 'Mine' })).status).toBe(404);
  expect((await stranger.send('GET', path)).status).toBe(404);
  expect((await stranger.send('POST', '/orgs', { id: admin.orgId, name: 'Mine', timezone: 'UTC' })).status).toBe(409);
  expect((await admin.send('PATCH', path, { timezone: 'Mars/Olympus' })).status).toBe(400);
  await admin.patch(path, {});
  await admin.patch(path, { timezone: 'Pacific/Auckland' });
  expect((await viewer.get('/orgs')).items).toMatchObject([
    { name: 'Advisers' },
    { name: 'Riverbend Farms', timezone: 'Pacific/Auckland' },
  ]);
});

describe('rate limits', () => {
  async function guess(person, from, times) {
    const statuses = [];
    while (statuses.length < times) statuses.push((await logIn({ ...person, password: 'a guess' }, from)).status);
    return statuses;
  }

  test('a guesser is stopped, while the owner and the crew at the same address are not', async () => {
    const [owner, workmate] = [await signUp(server), await signUp(server)];
    expect(await guess(owner, '192.0.2.7', 11)).toEqual([...Array(10).fill(401), 429]);
    const refused = await logIn({ ...owner, email: ` ${owner.email.toUpperCase()}` }, '192.0.2.7');
    expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited', details: [] } });
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await logIn(owner, '192.0.2.8')).status).toBe(200);
    for (let count = 0; count < 15; count++) expect((await logIn(workmate, '192.0.2.7')).status).toBe(200);
  });

  test('good sign-ins that arrive together all pass, also after callers who gave up waiting', async () => {
    const [person, { email, password }] = [await signUp(server), await signUp(server)];
    const impatience = new AbortController();
    const call = { method: 'POST', body: JSON.stringify({ email, password }), signal: impatience.signal };
    await Promise.any(Array.from({ length: 30 }, () => fetch(`${server.url}/auth/login`, call)));
    impatience.abort();
    const answers = await Promise.all(Array.from({ length: 30 }, () => logIn(person)));
    expect(answers.map(({ status }) => status)).toEqual(Array(30).fill(200));
  });

  test('guesses at one account are counted across addresses', async () => {
    const owner = await signUp(server);
    for (let host = 1; host <= 6; host++) await guess(owner, `198.51.100.${host}`, 10);
    expect(await guess(owner, '198.51.100.7', 1)).toEqual([429]);
  });

  test('guesses from one address are counted across accounts', async () => {
    const from = { 'X-Forwarded-For': '203.0.113.9' };
    for (let count = 0; count < 300; count++) {
      const body = { email: `${count}@example.test`, code: '12345678' };
      expect((await guest.send('POST', '/auth/magic-link/redeem', body, from)).status).toBe(401);
    }
    expect(await guess({ email: 'next@example.test' }, '203.0.113.9', 1)).toEqual([429]);
  });
});

test('an invite-only server admits one first account, and then one account for each invitation token', async () => {
  const closed = await startTestServer({ env: { LAPWING_SIGNUP: 'invite' } });
  try {
    const firsts = await Promise.allSettled([1, 2, 3, 4].map(() => newAdmin(closed)));
    const admitted = firsts.filter(({ status }) => status === 'fulfilled');
    expect(admitted).toHaveLength(1);
    const { invite_token } = await admitted[0].value.post('/members', { email: 'sam@example.test', role: 'operator' });
    const join = (fields) => new Client(closed.url).send('POST', '/auth/signup', { password: randomUUID(), ...fields });
    expect((await join({ email: 'sam@example.test' })).body.code).toBe('invitation_needed');
    const sam = new Client(closed.url, (await join({ email: 'sam@example.test', invite_token })).body.token);
    expect((await sam.get('/me')).memberships).toMatchObject([{ role: 'operator' }]);
    expect((await join({ email: 'friend@example.test', invite_token })).body.code).toBe('invitation_gone');
  } finally {
    await closed.stop();
  }
});

test('a sign-in lasts while it is used once a year', async () => {
  const [seasonal, gone] = [await signUp(server), await signUp(server)];
  for (let year = 0; year < 2; year++) {
    await server.advance(366 * DAY);
    expect(await statusOfMe(seasonal)).toBe(200);
  }
  expect(await statusOfMe(gone)).toBe(401);
});

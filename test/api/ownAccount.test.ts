import { randomUUID } from 'node:crypto';

import { issueSetupLink } from '@/api/accounts/admission';
import { Client } from '@/dev/client';
import { parseTokenLink } from '@/domain/accounts/links';
import { HOUR, MINUTE, toIso } from '@/domain/time';

import { addRule } from '../support/alerts';
import { listen } from '../support/live';
import { startMailbox } from '../support/mailbox';
import { inOrg, membershipPath, newAdmin, newMember, signUp } from '../support/people';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { addDevice, addSite } from '../support/things';

let server, mailbox;
beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({ env: { LAPWING_SMTP_URL: mailbox.url } });
});
afterAll(async () => {
  await server.stop();
  await mailbox.stop();
});

const newAddress = () => `${randomUUID()}@example.test`;
const logIn = ({ url, email, password }, headers = {}) =>
  new Client(url).send('POST', '/auth/login', { email, password }, headers);
const join = ({ url }, fields = {}) =>
  new Client(url).send('POST', '/auth/signup', { email: newAddress(), password: randomUUID(), ...fields });

test("a public server's first account needs a link that the server made, and all such links then end", async () => {
  const env = { LAPWING_PUBLIC_URL: 'https://farm.example.test', LAPWING_SMTP_URL: mailbox.url };
  const fresh = stopAfter(await startTestServer({ env }));
  const newToken = async () => parseTokenLink(await issueSetupLink(fresh.services)).token;
  const tokens = [await newToken(), await newToken()];

  expect((await join(fresh)).body.code).toBe('setup_link_needed');
  expect((await join(fresh, { setup_token: tokens[0].slice(0, -1) })).body.code).toBe('link_gone');
  await new Client(fresh.url).post('/auth/magic-link', { email: 'stranger@example.test' }).then(fresh.settle);
  expect(mailbox.to('stranger@example.test')).toEqual([]);

  const answers = await Promise.all([...tokens, ...tokens].map((setup_token) => join(fresh, { setup_token })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404]);
  expect((await join(fresh)).body.code).toBe('invitation_needed');
  expect(await issueSetupLink(fresh.services)).toBeUndefined();
});

test('where accounts need an invitation only admins make organisations, or the oldest account if none is left', async () => {
  const closed = stopAfter(await startTestServer({ env: { LAPWING_SIGNUP: 'invite' } }));
  const owner = await newAdmin(closed);
  await closed.advance(MINUTE);
  const { invite_token } = await owner.post('/members', { email: newAddress(), role: 'operator' });
  const { token, user } = (await join(closed, { invite_token })).body;
  const sam = new Client(closed.url, token);
  const create = (person) => person.send('POST', '/orgs', { name: 'Riverbend Farms', timezone: 'UTC' });
  const remove = (person, id) => inOrg(person, id).delete(`/orgs/${id}?name=Riverbend+Farms`);

  expect([(await create(sam)).status, (await sam.get('/me')).may_create_orgs]).toEqual([403, false]);
  await owner.patch(await membershipPath(owner, { userId: user.id }), { role: 'admin' });
  await remove(sam, (await create(sam)).body.id);
  await remove(owner, owner.orgId);
  expect([(await create(sam)).status, (await create(owner)).status]).toEqual([403, 200]);
});

describe('a new address', () => {
  const ask = (person, email, password = person.password) => person.send('POST', '/me/email', { email, password });
  async function confirm(person, email) {
    await server.settle();
    return person.send('POST', '/auth/confirm', { token: /#(\S+)/.exec(mailbox.to(email).at(-1).text)[1] });
  }

  test('takes over once its link is opened, with the reports, and the old one is told', async () => {
    const admin = await newAdmin(server);
    await confirm(admin, admin.email);
    const { id } = await admin.post('/dashboards', { name: 'Soil' });
    const source = { source_type: 'dashboard', source_id: id };
    const report = await admin.post('/reports', { ...source, name: 'Weekly', recipients: [admin.email] });
    const email = newAddress();

    expect((await ask(admin, email)).body).toMatchObject({ email: admin.email, pending_email: email });
    expect((await logIn({ ...admin, email })).status).toBe(401);
    expect((await confirm(await signUp(server), email)).status).toBe(404);
    await confirm(admin, email).then(server.settle);

    expect((await admin.get('/me')).user).toMatchObject({ email, pending_email: null, email_confirmed: true });
    expect([(await logIn(admin)).status, (await logIn({ ...admin, email })).status]).toEqual([401, 200]);
    expect((await admin.get(`/reports/${report.id}`)).recipients).toEqual([email]);
    expect(mailbox.to(admin.email).at(-1).text).toContain(email);
  });

  test("needs the password, can be called off, and cannot be another account's", async () => {
    const [person, other, email] = [await signUp(server), await signUp(server), newAddress()];
    expect((await ask(person, email, 'a guess')).body.details).toMatchObject([{ field: 'password' }]);
    expect((await ask(person, other.email.toUpperCase())).body.code).toBe('email_taken');
    await ask(person, email);
    await ask(person, person.email);
    expect((await confirm(person, email)).status).toBe(404);
    await ask(person, email).then(server.settle);
    await signUp(server, email);
    expect((await confirm(person, email)).body.code).toBe('email_taken');
  });

  test('takes over at once on a server without mail', async () => {
    const person = await signUp(stopAfter(await startTestServer()));
    const email = newAddress();
    expect((await ask(person, email)).body).toMatchObject({ email, email_confirmed: false });
  });
});

test('sign-ins are listed by what they are, and only their owner can end one', async () => {
  const admin = await newAdmin(server);
  const signInFrom = async (agent) =>
    new Client(server.url, (await logIn(admin, { 'User-Agent': agent })).body.token, admin.orgId);
  const office = await signInFrom('Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0');
  const lost = await signInFrom('okhttp/4.12.0');
  await lost.expectOk('PUT', '/me/push-token', { token: 'android:lost' });
  await admin.post('/auth/logout');
  const { closed } = await listen(lost);

  const items = (await office.get('/me/sign-ins')).items.toSorted((a, b) => a.client.localeCompare(b.client));
  expect(items).toMatchObject([
    { client: 'Firefox on Windows', current: true, gets_push: false },
    { client: 'Lapwing app on Android', current: false, gets_push: true },
  ]);
  const path = `/me/sign-ins/${items[1].id}`;
  expect((await (await signUp(server)).send('DELETE', path)).status).toBe(404);
  await office.delete(path);
  await closed;
  expect((await lost.send('GET', '/me')).status).toBe(401);
  expect((await office.get('/me')).user.push_tokens).toEqual([]);
});

test('devices in alarm are counted for each organisation, as far as the user sees them', async () => {
  const admin = await newAdmin(server);
  const viewer = await newMember(admin, 'viewer', [(await addSite(admin)).id]);
  const [alarmed, warned] = [await addDevice(admin), await addDevice(admin)];
  for (const name of ['Dry', 'Very dry']) await addRule(admin, alarmed, { name, severity: 'critical' });
  await addRule(admin, warned, { severity: 'warning' });
  for (const device of [alarmed, warned]) await device.report({ moisture: 5 });

  expect((await admin.get('/me/alarms')).items).toEqual([{ org_id: admin.orgId, devices: 1 }]);
  expect((await viewer.get('/me/alarms')).items).toEqual([]);
  await admin.patch(`/devices/${alarmed.id}`, { maintenance_until: toIso(server.now() + HOUR) });
  expect((await admin.get('/me/alarms')).items).toEqual([]);
});

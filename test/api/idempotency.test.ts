import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const KEY = { 'Idempotency-Key': 'one key' };
const SITE = { name: 'Home Orchard', lat: -34.18, lon: 142.16 };
const addSite = (person, site = SITE) => person.send('POST', '/sites', site, KEY);

test('repeats of a write, together or after a restart, make one thing and get one answer', async () => {
  const answers = await Promise.all([1, 2, 3, 4].map(() => addSite(admin)));
  await server.restart();
  answers.push(await addSite(admin));
  for (const answer of answers) expect(answer).toMatchObject({ status: 200, body: answers[0].body });
  expect((await admin.get('/snapshot')).sites).toHaveLength(1);
});

test('a key belongs to one request of one user', async () => {
  const first = await addSite(admin);
  expect((await addSite(admin, { ...SITE, name: 'Other' })).body.code).toBe('key_reused');
  const other = await addSite(await newAdmin(server));
  expect(other.status).toBe(200);
  expect(other.body.id).not.toBe(first.body.id);
});

test('a refused write does not use up its key', async () => {
  expect((await admin.send('POST', '/members', { email: admin.email, role: 'admin' }, KEY)).status).toBe(409);
  expect((await addSite(admin)).status).toBe(200);
});

test('a one-time secret is neither recorded nor repeated', async () => {
  const invite = async () =>
    (await admin.send('POST', '/members', { email: 'sam@example.test', role: 'operator' }, KEY)).body;
  const [first, second] = [await invite(), await invite()];
  const records = await server.services.database.read.selectFrom('idempotency_records').selectAll().execute();
  expect(second.id).toBe(first.id);
  expect(JSON.stringify([second, records])).not.toContain(first.invite_token);
});

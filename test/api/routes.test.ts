import { randomUUID } from 'node:crypto';

import { Client } from '@/dev/client';
import { isRole } from '@/domain/accounts/roles';

import { inOrg, newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';

/** The only calls that need no role in an organisation. A call is added here only when that is meant. */
const WITHOUT_A_ROLE = {
  public: [
    'GET /healthz',
    'GET /openapi.json',
    'GET /server',
    'POST /auth/signup',
    'POST /auth/login',
    'POST /auth/magic-link',
    'POST /auth/magic-link/redeem',
    'POST /invites/preview',
    'POST /ingest/k/:key',
    'GET /weatherstation/updateweatherstation.php',
    'GET /a/:token',
    'POST /a/:token',
  ],
  user: [
    'POST /auth/confirm',
    'POST /auth/confirm/resend',
    'POST /auth/logout',
    'POST /auth/password',
    'GET /me',
    'PATCH /me',
    'POST /me/email',
    'POST /me/delete',
    'GET /me/sign-ins',
    'DELETE /me/sign-ins/:id',
    'GET /me/alarms',
    'PUT /me/push-token',
    'GET /me/ntfy',
    'PUT /me/ntfy',
    'DELETE /me/ntfy',
    'GET /orgs',
    'POST /orgs',
    'GET /orgs/:id',
    'POST /orgs/:id/leave',
    'POST /invites/accept',
  ],
  device_key: ['POST /ingest'],
  integration_key: ['POST /ingest/things-stack', 'POST /ingest/chirpstack'],
};

/** Calls that are no GET, and yet change nothing of the organisation's. */
const OPEN_TO_VIEWERS = ['POST /exports', 'POST /notifications/test'];

/** What an operator may write. All else is for admins. */
const OPERATORS_WRITE =
  /^\/(alerts|rules|group-rules|dashboards|graphs|annotations|corrections|manual-readings|reports|map-views)\b/;

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const nameOf = ({ method, path }) => `${method} ${path}`;

/** The calls that do not answer with the status. */
async function escaping(client, status, chosen) {
  const calls = server.calls.filter(chosen);
  expect(calls.length).toBeGreaterThan(10);
  const escaped = [];
  for (const call of calls) {
    const answer = await client.send(
      call.method,
      call.path.replace(/:\w+/g, randomUUID()),
      call.method === 'GET' ? undefined : {},
    );
    if (answer.status !== status) escaped.push(`${nameOf(call)}: ${answer.status}`);
  }
  return escaped;
}

test('every call needs a role, but for those listed', () => {
  const unlisted = server.calls.filter(
    (call) => !isRole(call.access) && !WITHOUT_A_ROLE[call.access].includes(nameOf(call)),
  );
  expect(unlisted.map((call) => `${call.access} ${nameOf(call)}`)).toEqual([]);
});

test.each([
  ['no token', undefined],
  ['an unknown token', 'lws_unknown'],
])('%s is refused', async (_what, token) => {
  expect(await escaping(new Client(server.url, token, admin.orgId), 401, ({ access }) => access !== 'public')).toEqual(
    [],
  );
});

test("a device's key opens nothing but ingest", async () => {
  const device = new Client(server.url, (await addDevice(admin)).key, admin.orgId);
  expect(await escaping(device, 401, ({ access }) => access !== 'public' && access !== 'device_key')).toEqual([]);
});

test("another organisation's admin is refused", async () => {
  expect(await escaping(inOrg(await newAdmin(server), admin.orgId), 403, ({ access }) => isRole(access))).toEqual([]);
});

const isWrite = (call) => isRole(call.access) && call.method !== 'GET' && !OPEN_TO_VIEWERS.includes(nameOf(call));

test('a viewer who writes is refused', async () => {
  expect(await escaping(await newMember(admin, 'viewer'), 403, isWrite)).toEqual([]);
});

test("an operator is refused an admin's calls", async () => {
  const forAdmins = (call) => call.access === 'admin' || (isWrite(call) && !OPERATORS_WRITE.test(call.path));
  expect(await escaping(await newMember(admin, 'operator'), 403, forAdmins)).toEqual([]);
});

import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { Client } from '@/dev/client';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { addRule } from '../support/alerts';
import { addOneOfEverything } from '../support/everything';
import { png, uploadLayer } from '../support/layerFiles';
import { listen } from '../support/live';
import { startMailbox } from '../support/mailbox';
import { inOrg, newAdmin, newMember, signUp } from '../support/people';
import { rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { ALLOW_LOOPBACK, startTarget } from '../support/target';
import { addDevice, addSite, shareSite } from '../support/things';

/** Rows of the server or of a person. Every other table of the database must be empty when no organisation is left. */
const NOT_AN_ORGS = ['counters', 'jobs', 'users', 'sessions', 'mailed_links'];

let server, mailbox, target, errors;
beforeEach(async () => {
  mailbox = stopAfter(await startMailbox());
  target = stopAfter(await startTarget(500));
  server = stopAfter(await startTestServer({ env: { ...ALLOW_LOOPBACK, LAPWING_SMTP_URL: mailbox.url } }));
  errors = jest.spyOn(server.services.log, 'error');
});

/** The rows of each table that has any. */
async function contents() {
  const db = server.services.database.read;
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (rows.length > 0) tables[name] = rows;
  }
  return tables;
}

const orgTablesIn = (tables) => Object.keys(tables).filter((name) => !NOT_AN_ORGS.includes(name));
const jobsIn = ({ jobs }) => jobs.map(({ kind, key }) => `${kind} ${key}`).sort();
const deleteOrg = (admin, name = 'Riverbend Farms') =>
  admin.send('DELETE', `/orgs/${admin.orgId}?${new URLSearchParams({ name })}`);

async function furnish(admin) {
  const { ids, device } = await addOneOfEverything(admin, server.now(), target.url);
  const site = { name: 'Queued', lat: 1, lon: 1 };
  await admin.send('POST', '/sites', site, { 'Idempotency-Key': randomUUID() });
  await admin.send('POST', `/alerts/${ids.alerts}/acknowledge`, {}, { 'Idempotency-Key': randomUUID() });
  await uploadLayer(admin, png(60, 40), { site_id: ids.sites });
  await addRule(admin, device, { notify: ['email'], recipient_user_ids: [admin.userId], repeat_s: DAY / 1000 });
  const readings = range(5000).map((age) => ({ channel: 'moisture', value: 10, ts: server.now() - age * MINUTE }));
  await device.send({ readings });
  await admin.post(`/reports/${ids.reports}/run`);
  await server.advance(MINUTE);
  return { ids, device };
}

describe('deleting an organisation', () => {
  test('leaves no row in any table, and no timer', async () => {
    await server.settle();
    const recurring = jobsIn(await contents());
    const admin = await newAdmin(server);
    await furnish(admin);
    await newMember(admin, 'operator');
    const other = await signUp(server);
    const org = { name: 'Riverbend Farms', timezone: 'UTC' };
    const neighbour = inOrg(other, (await other.send('POST', '/orgs', org, { 'Idempotency-Key': 'first' })).body.id);
    await shareSite(neighbour, (await addSite(neighbour)).id, admin);
    expect(orgTablesIn(await contents()).length).toBeGreaterThan(40);

    for (const owner of [admin, neighbour]) expect((await deleteOrg(owner)).status).toBe(204);
    await server.settle();
    await server.advance(HOUR);
    const left = await contents();
    expect(orgTablesIn(left)).toEqual([]);
    expect(jobsIn(left)).toEqual(recurring);
    expect(errors).not.toHaveBeenCalled();
  });

  test("shuts everyone out at once, tells its members, and takes nothing of a neighbour's", async () => {
    const [admin, neighbour] = [await newAdmin(server), await newAdmin(server, { name: 'Water Board' })];
    const theirs = await furnish(neighbour);
    const device = await addDevice(admin);
    await shareSite(admin, device.site_id, neighbour);
    await shareSite(neighbour, theirs.ids.sites, admin);
    const operator = await newMember(admin, 'operator');
    const script = new Client(server.url, (await admin.post('/api-tokens', { name: 'Script' })).token);
    expect((await script.send('GET', '/sites')).status).toBe(200);
    const { closed } = await listen(operator);
    const theirReadings = await rawReadings(neighbour, theirs.ids.channels);
    expect(theirReadings.length).toBeGreaterThan(4000);

    await deleteOrg(admin);
    expect((await device.send({ values: { moisture: 1 } })).status).toBe(401);
    expect((await script.send('GET', '/sites')).status).toBe(401);
    expect((await operator.send('GET', '/sites')).status).toBe(403);
    expect((await neighbour.send('GET', `/sites/${device.site_id}`)).status).toBe(404);
    await closed;
    await server.advance(MINUTE);
    expect(mailbox.to(operator.email).map(({ subject }) => subject)).toContain(
      'Riverbend Farms has been deleted from Lapwing',
    );
    for (const kind of ['sites', 'devices', 'rules', 'alerts', 'groups', 'dashboards', 'reports', 'webhooks', 'layers'])
      await neighbour.get(`/${kind}/${theirs.ids[kind]}`);
    expect(await rawReadings(neighbour, theirs.ids.channels)).toEqual(theirReadings);
  });

  test('needs its own admin and its name', async () => {
    const [admin, stranger] = [await newAdmin(server, { name: "Ellis's Farm" }), await newAdmin(server)];
    expect((await deleteOrg(admin, 'Ellis')).body.details).toMatchObject([{ field: 'name' }]);
    expect((await stranger.send('DELETE', `/orgs/${admin.orgId}?name=Riverbend+Farms`)).status).toBe(404);
    expect((await contents()).orgs).toHaveLength(2);
    expect((await deleteOrg(admin, 'ellis’s farm ')).status).toBe(204);
  });

  test('is finished after a restart, however many devices there are', async () => {
    const admin = await newAdmin(server);
    const rows = range(2100).map((index) => `Probe ${index},-34.1,142.1`);
    await admin.post('/imports/devices?filename=probes.csv', ['name,lat,lon', ...rows].join('\n'));
    await server.stopJobs();
    await deleteOrg(admin);
    expect((await contents()).devices).toHaveLength(1100);
    await server.restart();
    await server.advance(MINUTE);
    expect(orgTablesIn(await contents())).toEqual([]);
  });
});

describe('deleting an account', () => {
  const deleteAccount = (person, password = person.password) => person.send('POST', '/me/delete', { password });

  test("is refused to a wrong password and to an organisation's only admin, and then changes nothing", async () => {
    const admin = await newAdmin(server);
    const { invite_token: token } = await (
      await newAdmin(server)
    ).post('/members', { email: admin.email, role: 'admin' });
    await admin.post('/invites/accept', { token });
    expect((await deleteAccount(admin, 'a guess')).body.details).toMatchObject([{ field: 'password' }]);
    expect((await deleteAccount(admin)).body.message).toContain('only admin of Riverbend Farms');
    expect((await admin.get('/me')).memberships).toHaveLength(2);
    await deleteOrg(admin);
    expect((await deleteAccount(admin)).status).toBe(204);
  });

  test("leaves their address, name and phone nowhere, and keeps the team's things", async () => {
    const admin = await newAdmin(server);
    const leaver = await newMember(admin, 'admin');
    await leaver.patch('/me', { display_name: 'Mara Ellis', phone: '+64215550100' });
    const { ids } = await furnish(leaver);
    await leaver.patch(`/dashboards/${ids.dashboards}`, { visibility: 'team' });
    await leaver.patch(`/map-views/${ids['map-views']}`, { shared: true });
    await leaver.post('/dashboards', { name: 'Mara Ellis', visibility: 'private' });

    expect((await deleteAccount(leaver)).status).toBe(204);
    expect((await leaver.send('GET', '/me')).status).toBe(401);
    await server.advance(HOUR);
    const naming = Object.entries(await contents()).filter(([, rows]) =>
      [leaver.email, 'Mara Ellis', '+64215550100'].some((text) => JSON.stringify(rows).includes(text)),
    );
    expect(naming).toEqual([]);
    for (const kind of ['dashboards', 'map-views'])
      expect((await admin.get(`/${kind}`)).items).toMatchObject([{ id: ids[kind] }]);
    await admin.patch(`/rules/${ids.rules}`, { threshold: 12 });
    const { items } = await admin.get(`/sites/${ids.sites}/activity`);
    expect(items.map(({ text }) => text)).toContainEqual(expect.stringMatching(/^A former member /));
    expect(errors).not.toHaveBeenCalled();
    expect((await (await signUp(server, leaver.email)).get('/me')).memberships).toEqual([]);
  });
});

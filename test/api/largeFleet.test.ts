import { countBy, range } from 'es-toolkit';

import { csvFile } from '@/domain/csv';
import { MAX_TAGS } from '@/domain/devices/schemas';
import { snapshotSchema, unpackSnapshot } from '@/domain/live/snapshot';
import { MINUTE } from '@/domain/time';

import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';

const DEVICES = 2300;
const SITES = 700;

let server, database, admin, group, keys;
beforeAll(async () => {
  server = await startTestServer();
  database = server.services.database;
  admin = await newAdmin(server);
  const rows = range(DEVICES).map((row) => [
    `Probe ${row}`,
    `Farm ${row % SITES}`,
    -35,
    140 + row / 1000,
    row % 2 ? 'Soil probe' : '',
  ]);
  ({ keys } = await admin.post('/imports/devices', csvFile(['Name', 'Site', 'Lat', 'Lon', 'Template'], rows)));
  group = await admin.post('/groups', { name: 'All', filter: { types: ['sensor'] } });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

const severitiesOf = async ({ id }) =>
  countBy(
    await database.read.selectFrom('rules').select('severity').where('group_rule_id', '=', id).execute(),
    (rule) => rule.severity,
  );

test('a snapshot of several pages holds everything once', async () => {
  const estate = unpackSnapshot(snapshotSchema.parse(await admin.get('/snapshot')));
  const idsOf = (things) => things.map(({ id }) => id).sort();
  expect(idsOf(estate.devices)).toEqual(idsOf(keys));
  expect(idsOf(estate.states)).toEqual(idsOf(keys));
  expect(estate.sites.map(({ name }) => name).sort()).toEqual(
    range(SITES)
      .map((site) => `Farm ${site}`)
      .sort(),
  );
  expect(estate.devices.filter(({ channels }) => channels.length > 0)).toHaveLength(DEVICES / 2);
});

test('snapshots asked for together each hold what their caller may see, as of the asking', async () => {
  const [site] = (await admin.get('/sites?limit=1')).items;
  const viewer = await newMember(admin, 'viewer', [site.id]);
  const hangUp = new AbortController();
  const headers = { Authorization: `Bearer ${admin.token}`, 'X-Org-Id': admin.orgId };
  const asked = [];
  for (const turn of range(8)) {
    await admin.patch(`/sites/${site.id}`, { notes: String(turn) });
    asked.push(Promise.all([admin.get('/snapshot'), viewer.get('/snapshot')]));
    fetch(`${server.url}/snapshot`, { headers, signal: hangUp.signal }).catch(() => {});
  }
  hangUp.abort();
  for (const [turn, [all, partial]] of (await Promise.all(asked)).entries()) {
    expect(all.devices).toHaveLength(DEVICES);
    expect(Number(all.sites.find(({ id }) => id === site.id).notes)).toBeGreaterThanOrEqual(turn);
    expect(partial.sites.map(({ id }) => id)).toEqual([site.id]);
  }
});

test("a group's rule has reached every member when its call answers", async () => {
  const rule = await admin.post('/group-rules', { group_id: group.id, condition: 'offline' });
  expect(await severitiesOf(rule)).toEqual({ warning: DEVICES });
  await admin.patch(`/group-rules/${rule.id}`, { severity: 'critical' });
  expect(await severitiesOf(rule)).toEqual({ critical: DEVICES });
  await admin.delete(`/group-rules/${rule.id}`);
  expect(await severitiesOf(rule)).toEqual({});
});

test('a rule that was cut short on its way reaches the other members after a restart', async () => {
  const { write } = database;
  let partsDone = 0;
  database.onChanges((changes) => {
    if (changes !== 'lost' && changes.some(({ topic }) => topic === 'rules')) partsDone += 1;
  });
  jest
    .spyOn(database, 'write')
    .mockImplementation((work) => (partsDone < 2 ? write(work) : Promise.reject(new Error('The power failed'))));
  const rule = await admin.post('/group-rules', { group_id: group.id, condition: 'offline' });
  expect((await severitiesOf(rule)).warning).toBeLessThan(DEVICES);

  await server.restart();
  database = server.services.database;
  await server.advance(MINUTE);
  expect(await severitiesOf(rule)).toEqual({ warning: DEVICES });
});

const devicesTagged = async (tag) =>
  (await database.read.selectFrom('devices').select('id').where('tags', 'like', `%"${tag}"%`).execute()).length;

test('a bulk edit that does not suit its last device changes none', async () => {
  const ids = keys.map(({ id }) => id).sort();
  await admin.patch(`/devices/${ids.at(-1)}`, { tags: range(MAX_TAGS).map(String) });
  expect((await admin.send('POST', '/devices/bulk', { ids, add_tags: ['north'] })).status).toBe(400);
  expect(await devicesTagged('north')).toBe(0);
});

test('a bulk edit of many slices is done when it answers, and is one entry of activity', async () => {
  const site = await admin.post('/sites', { name: 'Depot', lat: -35, lon: 139 });
  const ids = keys.slice(0, 300).map(({ id }) => id);
  await admin.post('/devices/bulk', { ids, site_id: site.id, add_tags: ['spare'] });
  expect(await devicesTagged('spare')).toBe(300);
  const { items } = await admin.get(`/sites/${site.id}/activity`);
  expect(items.map(({ text }) => text).filter((text) => text.includes('moved'))).toEqual([
    expect.stringContaining('moved 300 devices here'),
  ]);
});

test('the same large file sent twice at once makes each device once', async () => {
  const file = csvFile(
    ['Name', 'Serial', 'Site'],
    range(200).map((row) => [`Valve ${row}`, `V${row}`, 'Farm 1']),
  );
  const answers = await Promise.all([1, 2].map(() => admin.post('/imports/devices', file)));
  expect(answers.map(({ created }) => created).sort()).toEqual([0, 200]);
});

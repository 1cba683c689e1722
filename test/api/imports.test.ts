import { omit, range } from 'es-toolkit';

import { Client } from '@/dev/client';
import { NOT_REPORTING } from '@/domain/devices/templates';

import { fieldsGeoJson, importFile, listAll, sendImport, square } from '../support/importing';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

let server;
let admin;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const FLEET = `Name,Serial,Lat,Lon,Site,Template,Groups,Tags
Probe 1,001,-34.18,142.16,Home,Soil probe,Almonds; North,drip
Probe 2,002,-34.19,142.17,home,soil_probe,almonds,
Tank,003,,,Home,Tank,,`;
const DRY = {
  name: 'Dry',
  channel: 'soil_moisture',
  condition: 'below',
  threshold: 25,
  duration_s: 0,
  severity: 'critical',
};

const namesOf = async (path: string) => (await listAll(admin, path)).map(({ name }) => name);
const report = (key: string, values: object) => new Client(server.url, key).post('/ingest', { values });

test('the most rules that a template can have travel in a form, beside the file', async () => {
  const rules = range(200).map((threshold) => ({ ...DRY, threshold: threshold / 4 }));
  const body = new FormData();
  body.append('rules', JSON.stringify({ soil_probe: rules, tank: [] }));
  body.append('file', new Blob([FLEET]), 'fleet.csv');
  const form = new Response(body);
  const bytes = Buffer.from(await form.arrayBuffer());
  const send = (part: Buffer) =>
    admin.send('POST', '/imports/devices', part, { 'Content-Type': form.headers.get('Content-Type') });
  expect(await send(bytes.subarray(0, -60))).toMatchObject({ status: 400 });
  expect((await send(bytes)).body.also_created.rules).toBe(400);
});

test('a device file makes its sites, groups and rules, and its keys raise alerts', async () => {
  const operator = await newMember(admin, 'operator');
  const audience = { notify: ['sms'], recipient_user_ids: [operator.userId], repeat_s: 600 };
  const result = await importFile(admin, 'devices', FLEET, {
    rules: { soil_probe: [DRY], tank: [NOT_REPORTING] },
    audience,
    use: 'remote_asset',
  });
  expect(result).toMatchObject({
    total: 3,
    created: 3,
    updated: 0,
    skipped: [],
    also_created: { sites: 1, groups: 2, rules: 3 },
  });
  expect(await listAll(admin, '/sites')).toMatchObject([
    { name: 'Home', lat: -34.185, lon: 142.165, use: 'remote_asset' },
  ]);
  expect((await listAll(admin, '/groups')).map((group) => [group.name, group.device_ids.length])).toEqual([
    ['Almonds', 2],
    ['North', 1],
  ]);
  expect(await listAll(admin, '/rules')).toMatchObject([audience, audience, audience]);

  await report(result.keys[0].key, { soil_moisture: 24 });
  expect(await admin.get(`/devices/${result.keys[0].id}`)).toMatchObject({
    name: 'Probe 1',
    external_id: '001',
    tags: ['drip'],
    status: 'alarm',
  });
});

test("by default a template's own rules tell the maker, by the senders that are set up", async () => {
  await importFile(admin, 'devices', 'name,lat,lon\nA,1,2', { template_id: 'soil_probe' });
  const rules = await listAll(admin, '/rules');
  expect(rules.map(({ name }) => name)).toEqual(expect.arrayContaining(['Low soil moisture', 'Not reporting']));
  for (const rule of rules) expect(rule).toMatchObject({ recipient_user_ids: [admin.userId], notify: ['widget'] });
});

test('importing again updates by id, keeps the key and what is left blank, and doubles nothing', async () => {
  const { keys } = await importFile(admin, 'devices', FLEET);
  const rules = await listAll(admin, '/rules');
  expect(await importFile(admin, 'devices', FLEET)).toMatchObject({ created: 0, updated: 3, unchanged: 3, keys: [] });

  const edited = FLEET.replace('Probe 1,001,-34.18,142.16,Home', 'Renamed,001,-35,143,Away').replace(
    'North,drip',
    'South,',
  );
  expect(await importFile(admin, 'devices', edited)).toMatchObject({ created: 0, updated: 3, unchanged: 2 });
  const away = (await listAll(admin, '/sites'))[0];
  await importFile(admin, 'devices', 'Serial,Interval\n001,2 h', { filename: 'other.csv' });
  expect(await admin.get(`/devices/${keys[0].id}`)).toMatchObject({
    name: 'Renamed',
    lat: -35,
    site_id: away.id,
    tags: ['drip'],
    expected_interval_s: 7200,
  });
  expect(await report(keys[0].key, { soil_moisture: 30 })).toMatchObject({ accepted: 1 });
  expect(await listAll(admin, '/rules')).toHaveLength(rules.length);
  expect(await namesOf('/groups')).toEqual(['Almonds', 'North', 'South']);
  expect(await namesOf('/sites')).toEqual(['Away', 'Home']);
});

test('rows alike are never merged, and are paired in order the next time', async () => {
  const { keys } = await importFile(admin, 'devices', 'name,lat,lon\nPump,1,2\nPump,1,2', { filename: 'Bores.csv' });
  expect(
    await importFile(admin, 'devices', 'name,lat,lon\nPump,1.03,2\nPump,1.05,2\nPump,1.07,2', {
      filename: 'Bores.csv',
    }),
  ).toMatchObject({ created: 1, updated: 2 });
  expect(await Promise.all(keys.map(({ id }) => admin.get(`/devices/${id}`)))).toMatchObject([
    { lat: 1.03 },
    { lat: 1.05 },
  ]);
  expect(await namesOf('/sites')).toEqual(['Bores']);
});

test('a site is known by its id, or else by its position and name', async () => {
  await importFile(admin, 'sites', 'id,name,lat,lon\nW7,Weir,51.5,-0.1\n,Hill,3,4\n,Hill,3,4\n,,5,6');
  const again = await importFile(admin, 'sites', 'id,name,lat,lon\n,,5,6\nw7,Lock,48.9,2.3\n,Hill,3,4\n,Hill,9,9');
  expect(again).toMatchObject({
    updated: 3,
    skipped: [{ row: 5, reason: 'It has the name of "Hill", but may be another' }],
  });
  expect(await namesOf('/sites')).toEqual(['Hill', 'Hill', 'Lock', 'Site 5']);
  expect((await admin.get('/sites?q=Lock')).items[0].timezone).toBe('Europe/Paris');
});

test("another file's row numbers and default names replace nothing", async () => {
  await importFile(admin, 'sites', 'id,name,lat,lon\n1,A,1,2\n2,B,3,4');
  expect(await importFile(admin, 'sites', 'id,name,lat,lon\n1,C,5,6\n2,B,7,8')).toMatchObject({
    created: 1,
    updated: 1,
  });
  const [east, west] = [142.01, 142].map((lon) => fieldsGeoJson([[{ id: 0 }, square(lon, -34)]]));
  for (const file of [east, west, west, east]) await importFile(admin, 'areas', file);
  expect(await listAll(admin, '/areas')).toHaveLength(2);
});

test('areas go to the chosen or the nearest site, and a redrawn one is updated', async () => {
  const [north, south] = [
    await addSite(admin, { name: 'North', lat: -34 }),
    await addSite(admin, { name: 'South', lat: -34.1 }),
  ];
  const fields = (side?: number) =>
    fieldsGeoJson([
      [{ name: 'A' }, square(142.16, -34.01, side)],
      [{ name: 'B' }, square(142.16, -34.09)],
      [{ name: 'C' }, square(10, 50)],
    ]);
  await importFile(admin, 'areas', fields(), { site_id: 'nearest', filename: 'Far.json' });
  const before = await listAll(admin, '/areas');
  expect(before.map((area) => area.site_id)).toEqual([north.id, south.id, (await listAll(admin, '/sites'))[0].id]);
  expect(await importFile(admin, 'areas', fields(0.008), { site_id: north.id })).toMatchObject({
    created: 0,
    updated: 3,
  });
  expect((await admin.get(`/areas/${before[0].id}`)).hectares / before[0].hectares).toBeCloseTo(4, 2);
});

test('what cannot be placed or templated is skipped, until a choice settles it', async () => {
  await Promise.all([addSite(admin, { name: 'Twin' }), addSite(admin, { name: 'Twin', lat: 10 })]);
  await admin.post('/groups', { name: 'Pumps', filter: { types: ['pump'] } });
  const file =
    'name,serial,site,template,group,lat,lon\nA,1,Twin,,,,\nB,2,Nowhere,,,,\nC,3,Twin,Soil prob,,10,142\nD,4,Twin,,Pumps,10,142\nE,4,Twin,,,10,142';
  const result = await importFile(admin, 'devices', file, { preview: true });
  expect(result.skipped.map(({ reason }) => reason)).toEqual(
    [/Several sites/, /no site "Nowhere"/, /no template "Soil prob"/].map((text) => expect.stringMatching(text)),
  );
  expect(result.notes).toEqual([expect.stringContaining('row 6'), expect.stringContaining('by a filter')]);
  expect(result.preview.unknown_templates).toEqual(['Soil prob']);
  await importFile(admin, 'devices', file, { templates: { 'Soil prob': 'soil_probe' } });
  expect(await listAll(admin, '/devices')).toMatchObject([
    { name: 'C', template_id: 'soil_probe' },
    { external_id: '4' },
    { external_id: null },
  ]);
});

test('a dry run, and an import that fails halfway, change nothing', async () => {
  const dry = await importFile(admin, 'devices', FLEET, { dry_run: true });
  expect([dry.created, dry.keys]).toEqual([3, undefined]);
  const stranger = await newAdmin(server);
  const refused = await sendImport(admin, 'devices', FLEET, { audience: { recipient_user_ids: [stranger.userId] } });
  expect([refused.status, refused.body.details[0].field]).toEqual([400, 'recipient_user_ids']);
  for (const path of ['/sites', '/devices', '/groups', '/rules']) expect(await listAll(admin, path)).toEqual([]);
});

test.each(['sites', 'devices'])('the same file of %s sent twice at once lands once', async (kind) => {
  const file = `name,lat,lon\n${range(2500)
    .map((index) => `N${index % 900},1.5,${index / 100}`)
    .join('\n')}`;
  const results = await Promise.all([importFile(admin, kind, file), importFile(admin, kind, file)]);
  expect(results.map(({ created }) => created).sort()).toEqual([0, 2500]);
  expect(await listAll(admin, `/${kind}`)).toHaveLength(2500);
});

test('keys are in the first answer only, and are stored nowhere', async () => {
  const send = () => admin.send('POST', '/imports/devices', FLEET, { 'Idempotency-Key': 'once' });
  const [first, second] = [(await send()).body, (await send()).body];
  expect(first.keys).toHaveLength(3);
  expect(second).toEqual(omit(first, ['keys']));
  const records = await server.services.database.read.selectFrom('idempotency_records').selectAll().execute();
  expect(JSON.stringify(records)).not.toContain('lwd_');
});

test('only admins import, onto their own sites, and an export holds only what the caller sees', async () => {
  const [{ site_id: seen }] = [await addDevice(admin, { name: 'Seen' }), await addDevice(admin, { name: 'Hidden' })];
  expect((await sendImport(await newMember(admin, 'operator'), 'devices', FLEET)).status).toBe(403);
  const exported = String(await (await newMember(admin, 'viewer', [seen])).get('/devices/export'));
  expect([exported.includes('Seen'), exported.includes('Hidden')]).toEqual([true, false]);

  const stranger = await newAdmin(server);
  expect((await sendImport(stranger, 'devices', FLEET, { site_id: seen })).status).toBe(404);
  expect(await importFile(stranger, 'devices', exported.replace('Seen', 'Taken'))).toMatchObject({ created: 1 });
  expect(await namesOf('/devices')).toEqual(['Hidden', 'Seen']);
});

test.each([
  [{ mapping: '{' }, /mapping: Must be JSON/],
  [{ mapping: { colour: 'Name' } }, /mapping/],
  [{ mapping: { name: 'Nome' } }, /the column "Nome"/],
  [{ template_id: 'none' }, /template does not exist/],
])('the option %j is refused by name', async (options, message) => {
  expect((await sendImport(admin, 'devices', FLEET, options)).body.message).toMatch(message);
});

test.each(['csv', 'geojson'])(
  'an export as %s imports back unchanged, here and in a new organisation',
  async (format) => {
    const project = await admin.post('/projects', { name: '+Water' });
    const site = await addSite(admin, {
      name: '=SUM(A1)',
      external_id: '007',
      project_id: project.id,
      use: 'industrial',
      timezone: 'Asia/Tokyo',
      notes: 'Gate "2";\nask <Raúl>',
      location_label: '-',
    });
    const twin = await addSite(admin, { name: '=SUM(A1)', external_id: 'NA', lat: 1e-7, lon: -179.99999999 });
    const probe = await addDevice(admin, {
      site_id: site.id,
      name: "'@probe",
      external_id: '00AB',
      tags: ['a;b', '-c'],
      lat: -34.123456789012,
      lon: 142,
    });
    await addDevice(admin, {
      site_id: twin.id,
      name: 'Total',
      type: 'other',
      channels: undefined,
      template_id: 'tank',
    });
    await addDevice(admin, { site_id: twin.id, name: 'Bare', type: 'pump', channels: [], tags: ['none'] });
    await admin.post('/groups', { name: 'North, "upper"', device_ids: [probe.id] });
    await admin.post('/areas', {
      site_id: site.id,
      name: 'Pivot',
      purpose: '@oats',
      circle: { lat: -34.18, lon: 142.16, radius_m: 250.5 },
    });
    await admin.post('/areas', {
      site_id: twin.id,
      name: '12',
      geometry: { type: 'MultiPolygon', coordinates: [[square(1e-7, 2), square(0.001, 2.001, 0.001)], [square(3, 4)]] },
    });
    await admin.post('/areas', {
      site_id: twin.id,
      name: 'One part',
      geometry: { type: 'MultiPolygon', coordinates: [[square(5, 6)]] },
    });

    const other = await newAdmin(server);
    const withoutIds = (file: Buffer) =>
      String(file)
        .replace(/[\da-f-]{36}|,$/gm, '')
        .split('\n')
        .sort();
    for (const kind of ['sites', 'devices', 'areas']) {
      const path = `/${kind}/export?format=${format}`;
      const file = await admin.get(path);
      if (format === 'csv') expect(String(file)).toContain(`"'=SUM(A1)"`);
      const { total, unchanged } = await importFile(admin, kind, file);
      expect([kind, unchanged]).toEqual([kind, total]);
      await importFile(other, kind, file);
      expect(withoutIds(await other.get(path))).toEqual(withoutIds(file));
    }
    expect((await other.get('/devices?q=@probe')).items).toMatchObject([
      { name: "'@probe", tags: ['a;b', '-c'], channels: [{ key: 'moisture', unit: '%', quantity: 'soil_moisture' }] },
    ]);
  },
);

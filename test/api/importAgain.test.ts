import { range } from 'es-toolkit';
import Papa from 'papaparse';

import { Client } from '@/dev/client';

import { fieldsGeoJson, importFile, listAll, square } from '../support/importing';
import { newAdmin } from '../support/people';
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

const TANKS = 'Name,Site,Lat,Lon\nRidge,Home,-34.11,142.11\nCreek,Home,-34.12,142.12\nShed,Home,-34.13,142.13';
const FLEET = `Name,Serial,Site,Lat,Lon,Template,Groups,Tags
Ridge,0041,Home,-34.11,142.11,Tank,Stock; North,solar
Creek,0042,Home,-34.12,142.12,Tank,Stock,`;

const importDevices = (file: string, options = {}) => importFile(admin, 'devices', file, options);
const namesOf = async (path: string) => (await listAll(admin, path)).map(({ name }) => name);
const devicesOf = ({ keys }) => Promise.all(keys.map(({ id }) => admin.get(`/devices/${id}`)));

async function editedExport(kind: string, edit) {
  const { data } = Papa.parse(String(await admin.get(`/${kind}/export`)).trim(), { header: true });
  edit(Object.fromEntries(data.map((row) => [row.name, row])));
  return Papa.unparse(data);
}

test.each(['No.', 'ID', 'Serial no.'])(
  'a row put into a sheet numbered under %j is the only change',
  async (header) => {
    const sheet = (rows: string[]) =>
      [`${header},Name,Lat,Lon`, ...rows.map((row, at) => `${at + 1},${row}`)].join('\n');
    const rows = range(200).map((index) => `Probe ${index},${-34 - index / 1e4},142.1`);
    await importDevices(sheet(rows));
    const result = await importDevices(sheet(rows.toSpliced(4, 0, 'Extra,-34.1,142.2')));
    expect(result).toMatchObject({ created: 1, unchanged: 200, skipped: [], keys: [{ name: 'Extra' }] });
    expect(result.mapping.external_id).toBe(header === 'No.' ? undefined : header);
  },
);

test('without serials, a renamed row and a row with a new site are the same devices', async () => {
  const first = await importDevices(TANKS);
  const edited = TANKS.replace('Ridge', 'Top').replace('Creek,Home', 'Creek,Away');
  const { preview } = await importDevices(edited, { preview: true });
  expect(preview.rows.map(({ changes }) => changes)).toEqual([
    [{ field: 'Name', old: 'Ridge', new: 'Top' }],
    [{ field: 'Site', old: 'Home', new: 'Away' }],
    undefined,
  ]);
  expect(await importDevices(edited)).toMatchObject({ created: 0, updated: 3 });
  const [away] = await listAll(admin, '/sites');
  expect(await devicesOf(first)).toMatchObject([{ name: 'Top' }, { site_id: away.id }, { name: 'Shed' }]);
});

test('a sheet still finds a site that has been renamed', async () => {
  await importDevices(TANKS);
  const [site] = await listAll(admin, '/sites');
  await admin.patch(`/sites/${site.id}`, { name: 'Home Orchard', notes: 'Second gate' });
  expect(await importDevices(`${TANKS}\nBore,Home,,`)).toMatchObject({
    created: 1,
    unchanged: 3,
    notes: ['The site "Home" is now called "Home Orchard".'],
  });
  expect(await namesOf('/sites')).toEqual(['Home Orchard']);
});

test.each(['tanks (1).csv', 'Stock water, May.csv'])('tanks.csv is known again as %j', async (filename) => {
  const file = TANKS.replace(/Site,|Home,/g, '');
  await importDevices(file, { filename: 'tanks.csv' });
  const result = await importDevices(file.replace('-34.11', '-34.115'), { filename });
  expect(result).toMatchObject({ created: 0, updated: 3, unchanged: 2 });
  expect(await namesOf('/sites')).toEqual(['tanks']);
});

test("another farm's devices of the same names are new", async () => {
  await importDevices(TANKS);
  const other = TANKS.replaceAll('Home', 'Away').replaceAll('-34', '-36');
  expect(await importDevices(other)).toMatchObject({ created: 3, updated: 0 });
});

test('an edited export removes a group, clears tags, changes a template and swaps serials', async () => {
  const first = await importDevices(FLEET);
  const file = await editedExport('devices', ({ Ridge, Creek }) => {
    Object.assign(Ridge, { groups: 'Stock', tags: '', external_id: '0042' });
    Object.assign(Creek, { template: 'Weather station', external_id: '0041' });
  });
  const { preview } = await importDevices(file, { preview: true });
  expect(preview.rows.flatMap(({ changes }) => changes.map(Object.values))).toEqual([
    ['External id', '0042', '0041'],
    ['Template', 'Tank', 'Weather station'],
    ['External id', '0041', '0042'],
    ['Groups', 'North; Stock', 'Stock'],
    ['Tags', 'solar', ''],
  ]);
  await importDevices(file);
  await new Client(server.url, first.keys[1].key).post('/ingest', { values: { air_temperature: -1 } });
  const [ridge, creek] = await devicesOf(first);
  expect(ridge).toMatchObject({ name: 'Ridge', external_id: '0042', tags: [] });
  expect(creek).toMatchObject({ name: 'Creek', external_id: '0041', template_id: 'weather_station', status: 'alarm' });
  expect(creek.channels.map(({ key }) => key)).toContain('tank_level');
  expect(await listAll(admin, '/groups')).toMatchObject([{ name: 'North', device_ids: [] }, { name: 'Stock' }]);
  expect(await importDevices(file)).toMatchObject({ unchanged: 2 });
});

test('a cell that is emptied in an export of sites or areas is cleared', async () => {
  const site = await addSite(admin, { name: 'Home', notes: 'Gate', external_id: 'H' });
  const geometry = { type: 'Polygon', coordinates: [square(142, -34)] };
  await admin.post('/areas', { site_id: site.id, name: 'North', purpose: 'Oats', geometry });
  await importFile(
    admin,
    'sites',
    await editedExport('sites', ({ Home }) => Object.assign(Home, { notes: '', external_id: '' })),
  );
  await importFile(admin, 'areas', await editedExport('areas', ({ North }) => Object.assign(North, { purpose: '' })));
  expect(await listAll(admin, '/sites')).toMatchObject([{ notes: '', external_id: null }]);
  expect(await listAll(admin, '/areas')).toMatchObject([{ purpose: '' }]);
});

test('serials that a spreadsheet stripped of their zeros keep them', async () => {
  await importDevices(FLEET);
  const exported = String(await admin.get('/devices/export'));
  for (const file of [FLEET, exported])
    expect(await importDevices(file.replaceAll(',004', ',4'))).toMatchObject({ created: 0, unchanged: 2 });
});

test('a row that is an archived device says so', async () => {
  const { keys } = await importDevices(FLEET);
  await admin.patch(`/devices/${keys[1].id}`, { archived: true });
  expect(await importDevices(FLEET.replace('Creek', 'Gully'), { preview: true })).toMatchObject({
    notes: [expect.stringMatching(/archived.*row 3/)],
    preview: { rows: [{ name: 'Ridge' }, { name: 'Gully', archived: true }] },
  });
});

test('swapped serials are asked about, and skipped until they are answered', async () => {
  const first = await importDevices(FLEET);
  const swapped = FLEET.replace('Ridge,0041', 'Ridge,0042').replace('Creek,0042', 'Creek,0041');
  expect(await importDevices(swapped)).toMatchObject({
    created: 0,
    updated: 0,
    skipped: [
      { row: 2, reason: 'It has the id of "Creek" at Home, but the name and position of "Ridge" at Home' },
      { row: 3 },
    ],
  });
  const [ridge] = first.keys;
  const twice = await importDevices(swapped, { answers: { 2: ridge.id, 3: ridge.id }, dry_run: true });
  expect(twice.skipped).toEqual([{ row: 3, reason: 'Row 2 already updates "Ridge"' }]);
  await importDevices(swapped, { go_by: 'name' });
  expect(await devicesOf(first)).toMatchObject([
    { name: 'Ridge', external_id: '0042' },
    { name: 'Creek', external_id: '0041' },
  ]);
});

test('a new name with no serial or position is asked about when a device is missing from the sheet', async () => {
  await addSite(admin, { name: 'Home' });
  const first = await importDevices('Name,Site\nRidge,Home\nCreek,Home');
  const edited = 'Name,Site\nRidge,Home\nGully,Home\nBore,Home';
  const { preview } = await importDevices(edited, { preview: true });
  expect(preview.questions).toMatchObject([{ row: 3, candidates: [{ name: 'Creek' }] }, { row: 4 }]);
  await importDevices(edited, { answers: { 3: first.keys[1].id, 4: 'new' } });
  expect(await namesOf('/devices')).toEqual(['Bore', 'Gully', 'Ridge']);
});

test('a boundary goes to the site whose devices stand in it, and moves when another is chosen', async () => {
  const near = await addSite(admin, { name: 'Near', lat: -34.001, lon: 142 });
  const far = await addSite(admin, { name: 'Far', lat: -34.05, lon: 142 });
  await addDevice(admin, { site_id: far.id, lat: -33.998, lon: 142.002 });
  const file = fieldsGeoJson([[{ name: 'North' }, square(142, -34)]]);
  await importFile(admin, 'areas', file, { site_id: 'nearest' });
  expect(await listAll(admin, '/areas')).toMatchObject([{ site_id: far.id }]);
  await importFile(admin, 'areas', file, { site_id: near.id });
  expect(await listAll(admin, '/areas')).toMatchObject([{ site_id: near.id }]);
});

test('a field of the same name 14 km away is another field', async () => {
  for (const lat of [-34, -34.126])
    await importFile(admin, 'areas', fieldsGeoJson([[{ id: 1, name: 'North' }, square(142, lat)]]), {
      site_id: 'nearest',
    });
  expect(await namesOf('/areas')).toEqual(['North', 'North']);
});

test.each([
  ['Weather station', 'weather_station', 'agriculture'],
  ['River gauge', 'river_gauge', 'environmental'],
])('a file whose only type is %j gives its template, and sites of its use', async (type, template_id, use) => {
  await importDevices(`Name,Site,Type,Lat,Lon\nA,Weir,${type},-34.1,142.1`);
  expect(await listAll(admin, '/devices')).toMatchObject([{ template_id }]);
  expect(await listAll(admin, '/sites')).toMatchObject([{ use }]);
});

test('a site near a border takes the time zone of its own side, however it is made or moved', async () => {
  const renmark = { lat: -34.167, lon: 140.747 };
  await addSite(admin, renmark);
  await admin.patch(`/sites/${(await addSite(admin, { lat: -34.2, lon: 141.1 })).id}`, renmark);
  await importFile(admin, 'sites', 'Name,Lat,Lon\nRenmark,-34.1671,140.747');
  await importDevices('Name,Site,Lat,Lon\nProbe,Paringa,-34.167,140.747');
  expect((await listAll(admin, '/sites')).map(({ timezone }) => timezone)).toEqual(Array(4).fill('Australia/Adelaide'));
});

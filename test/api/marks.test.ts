import { newAdmin } from '../support/people';
import { addLevel } from '../support/places';
import { startTestServer } from '../support/server';
import { addDevice, addSite, SOIL_MOISTURE } from '../support/things';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const probe = (name, marks = {}) => addDevice(admin, { name, channels: [{ ...SOIL_MOISTURE, ...marks }] });
const rulesOf = async (device) => (await admin.get(`/rules?device_id=${device.id}`)).items;
const AT_REFILL = { condition: 'below', follows_mark: 'low' };

test('one group rule suits sand and clay, moves with their marks, and names a member without one', async () => {
  const devices = [await probe('Sand', { low_mark: 8 }), await probe('Clay', { low_mark: 28 }), await probe('New')];
  const [sand, clay, unmarked] = devices;
  const group = await admin.post('/groups', { name: 'Probes', device_ids: devices.map(({ id }) => id) });
  expect(
    await admin.post('/group-rules', { ...AT_REFILL, group_id: group.id, quantity: 'soil_moisture' }),
  ).toMatchObject({
    applied: 2,
    skipped: [{ name: 'New', reason: 'Has no refill mark' }],
  });
  await sand.report({ moisture: 13 });
  await clay.report({ moisture: 27 });
  expect((await admin.get('/alerts')).items).toMatchObject([{ device_id: clay.id, threshold: 28 }]);

  const marks = { quantity: 'soil_moisture', unit: '%', low_mark: 14 };
  await admin.post('/devices/bulk', { ids: [sand.id, unmarked.id], marks });
  for (const device of [sand, unmarked])
    expect(await rulesOf(device)).toMatchObject([{ threshold: 14, clear_threshold: 16 }]);
});

test("a device's rule needs the mark, follows it, and awaits the next when it is cleared", async () => {
  const device = await probe('Loam');
  const [{ id }] = device.channels;
  const body = { ...AT_REFILL, device_id: device.id, channel_id: id };
  expect((await admin.send('POST', '/rules', body)).body.details).toMatchObject([{ field: 'follows_mark' }]);
  await admin.patch(`/channels/${id}`, { low_mark: 20 });
  await admin.post('/rules', body);
  await admin.patch(`/channels/${id}`, { low_mark: 22 });
  expect(await rulesOf(device)).toMatchObject([{ threshold: 22, follows_mark: 'low' }]);
  await admin.patch(`/channels/${id}`, { low_mark: null });
  expect(await rulesOf(device)).toMatchObject([{ enabled: false, follows_mark: 'low' }]);
  await admin.patch(`/channels/${id}`, { low_mark: 30 });
  await device.report({ moisture: 25 });
  expect((await admin.get('/alerts')).items).toMatchObject([{ device_id: device.id, threshold: 30 }]);
});

test("an import's marks in millimetres go to a probe's root zone, and never to a depth", async () => {
  const site = await addSite(admin);
  const depth = { ...SOIL_MOISTURE, depth_cm: 20 };
  const rootZone = { key: 'root_zone', unit: 'mm', quantity: 'root_zone' };
  for (const name of ['Stated', 'Bare', 'Per cent'])
    await addDevice(admin, { name, site_id: site.id, channels: [depth, rootZone] });
  await addDevice(admin, { name: 'Without', site_id: site.id, channels: [depth] });
  const file = 'Name,Refill,Full\nStated,2 in,3 in\nBare,200,280\nPer cent,20,35\nWithout,200,280';
  expect(await admin.post(`/imports/devices?filename=marks.csv&site_id=${site.id}`, file)).toMatchObject({
    skipped: [{ row: 5, reason: expect.stringContaining('over 100 %') }],
  });
  const { items } = await admin.get('/devices');
  expect(
    Object.fromEntries(items.map(({ name, channels }) => [name, channels.map((each) => each.high_mark ?? null)])),
  ).toEqual({ Stated: [null, 76.2], Bare: [null, 280], 'Per cent': [35, null], Without: [null] });
});

test('an import sets marks on new and existing devices, and skips a row whose marks cannot be', async () => {
  const site = await addSite(admin);
  await addDevice(admin, { name: 'Old', site_id: site.id, channels: [{ ...SOIL_MOISTURE, unit: 'm³/m³' }] });
  const file = [
    'Name;Template;Refill point;Field capacity',
    'Old;;21 %;0,32',
    'Fresh;Soil probe;21,5;33',
    'Upside down;Soil probe;33;21',
    'Unclear;River gauge;1;1,200',
  ].join('\n');
  const path = `/imports/devices?filename=marks.csv&site_id=${site.id}`;
  expect(await admin.post(path, file)).toMatchObject({
    created: 1,
    updated: 1,
    skipped: [
      { row: 4, reason: 'The full mark must be above the refill mark' },
      { row: 5, reason: expect.stringContaining('is not a plain number') },
    ],
  });
  expect((await admin.get('/devices')).items.map(({ channels }) => channels[0])).toMatchObject([
    { low_mark: 21.5, high_mark: 33 },
    { low_mark: 0.21, high_mark: 0.32 },
  ]);
});

test("a river gauge's flood alarm waits for the flood mark, and then sounds above it", async () => {
  const gauge = await addDevice(admin, { template_id: 'river_gauge', channels: undefined });
  const path = `/channels/${gauge.channels[0].id}`;
  await admin.patch(path, { low_mark: 0.8 });
  await gauge.report({ water_level: 3.2 });
  expect((await admin.get('/alerts')).items).toEqual([]);
  await admin.patch(path, { high_mark: 3 });
  await gauge.report({ water_level: 3.2 });
  expect((await admin.get('/alerts')).items).toMatchObject([{ name: 'Flood', threshold: 3 }]);
});

test("applying the template leaves a gauge's own flood rule working", async () => {
  const gauge = await addDevice(admin, { channels: [{ key: 'stage', unit: 'm', quantity: 'water_level' }] });
  const own = { name: 'Flood', channel_id: gauge.channels[0].id, condition: 'above', threshold: 4, enabled: true };
  await admin.post('/rules', { ...own, device_id: gauge.id });
  await admin.post('/devices/bulk', { ids: [gauge.id], template_id: 'river_gauge' });
  expect((await rulesOf(gauge)).filter(({ name }) => name === 'Flood')).toMatchObject([own]);
});

test("a sheet's marks are in the unit of their header", async () => {
  const site = await addSite(admin);
  const file = 'Name,Template,Normal level (cm),Flood stage (ft)\nWeir,River gauge,80,10';
  await admin.post(`/imports/devices?filename=gauges.csv&site_id=${site.id}`, file);
  const [gauge] = (await admin.get('/devices')).items;
  expect(gauge.channels[0]).toMatchObject({ low_mark: 0.8, high_mark: 3.048 });
  expect(await rulesOf(gauge)).toContainEqual(expect.objectContaining({ threshold: 3.048, enabled: true }));
});

test('sand and clay each get marks from their own history, and a new or stuck probe gets none', async () => {
  // Watered every ten days, and 6 % drier by then: a twentieth of that is 0.3 %.
  const cycle = (full) => (daysAgo) => full - 6 + (daysAgo % 10) * 0.6;
  const withFaults = (daysAgo) => (daysAgo === 5 ? 98 : daysAgo >= 30 ? 0 : cycle(40)(daysAgo));
  const soil = { unit: '%', quantity: 'soil_moisture' };
  const ids = [];
  for (const [valueAt, days] of [
    [cycle(18), 30],
    [withFaults, 35],
    [cycle(30), 3],
    [() => 25, 30],
  ])
    ids.push((await addLevel(admin, server.now(), soil, valueAt, { days, name: `Probe ${ids.length}` })).id);

  expect(await admin.post('/devices/bulk', { ids, usual_marks: 'soil_moisture' })).toEqual({ count: 2 });
  const { items } = await admin.get('/devices');
  expect(items.map(({ channels: [{ low_mark, high_mark }] }) => [low_mark ?? null, high_mark ?? null])).toEqual([
    [12.3, 17.7],
    [34.3, 39.7],
    [null, null],
    [null, null],
  ]);
});

import { randomUUID } from 'node:crypto';

import { range, withTimeout } from 'es-toolkit';

import { MAX_JSON_BYTES } from '@/api/platform/http/router';
import { MAX_PERIOD_S } from '@/domain/alerts/schemas';
import { MAX_WIDGETS } from '@/domain/dashboards/schemas';
import { MAX_ALIASES, MAX_CHANNEL_KEY_LENGTH, MAX_CHANNELS, MAX_TAGS } from '@/domain/devices/schemas';
import { MAX_IDS_IN_A_CALL, MAX_PAGE_SIZE } from '@/domain/fields';
import { MAX_LINES } from '@/domain/graphs/schemas';
import { MAX_RULES_IN_A_GROUP } from '@/domain/groups/calls';
import { MAX_FILE_BYTES, MAX_ROWS } from '@/domain/imports/limits';
import { LAYER_LIMITS } from '@/domain/layers/schemas';
import { MAX_VIEWS_A_PERSON } from '@/domain/map/views';
import { MAX_EXPORT_CHANNELS } from '@/domain/reports/schemas';
import { MAX_BOUNDARY_POINTS } from '@/domain/sites/schemas';
import { HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { listAll, sendImport } from '../support/importing';
import { png, uploadLayer } from '../support/layerFiles';
import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { roundField } from '../support/shapes';
import { addDevice } from '../support/things';

const HEAP_MB = 512;
const REFUSED_WITHIN = 30 * SECOND;
jest.setTimeout(10 * MINUTE);

let server, admin, device;
beforeAll(async () => {
  server = await spawnTestServer({ NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` });
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await newAdmin(server);
  device = await addDevice(admin, { channels: range(100).map((index) => ({ key: `depth${index}` })) });
});

const post = (path: string, fields) => admin.send('POST', path, { name: 'At the limit', ...fields });
const channelIds = (count: number) => device.channels.slice(0, count).map(({ id }) => id);
const longKey = (...parts: number[]) => parts.join('-').padEnd(MAX_CHANNEL_KEY_LENGTH, 'k');
const padded = (start: Buffer | string, length: number, fill = ' ') =>
  Buffer.concat([Buffer.from(start), Buffer.alloc(length - start.length, fill)]);
const plan = (file: Buffer) => uploadLayer(admin, file, { site_id: device.site_id });
const siteRows = (count: number) =>
  ['name,lat,lon', ...range(count).map((index) => `Site ${index},${10 + index / 1e4},20`)].join('\n');

function expectTaken({ status, body }) {
  if (status >= 300) throw new Error(`At the limit, the answer was ${status}: ${body.message}`);
}

async function expectRefused(send) {
  expect([400, 409, 413]).toContain((await withTimeout(send, REFUSED_WITHIN)).status);
}

async function expectLimit(most: number, send) {
  await expectRefused(() => send(most + 1));
  expectTaken(await send(most));
}

test.each([
  ['bytes in a request', MAX_JSON_BYTES, (size) => admin.send('POST', '/projects', padded('{"name":"Vines"}', size))],
  ['bytes in a message', MAX_JSON_BYTES, (size) => device.send(padded('{"values":{"depth0":1}}', size))],
  [
    'readings in a message',
    10_000,
    (count) => device.send({ readings: Array(count).fill({ channel: 'depth0', value: 1 }) }),
  ],
  ['items in a page', MAX_PAGE_SIZE, (count) => admin.send('GET', `/channels?limit=${count}`)],
  ['tags', MAX_TAGS, (count) => post('/devices', { site_id: device.site_id, tags: range(count).map(String) })],
  [
    'seconds in an interval',
    MAX_PERIOD_S,
    (seconds) => post('/devices', { site_id: device.site_id, expected_interval_s: seconds }),
  ],
  [
    'seconds between repeats',
    MAX_PERIOD_S,
    (repeat_s) => post('/rules', { device_id: device.id, condition: 'offline', repeat_s }),
  ],
  [
    'channels of a device',
    MAX_CHANNELS,
    (count) => {
      const channel = (slot) => ({
        key: longKey(slot),
        aliases: range(MAX_ALIASES).map((alias) => longKey(slot, alias)),
      });
      return post('/devices', { site_id: device.site_id, channels: range(count).map(channel) });
    },
  ],
  [
    'points in a boundary',
    MAX_BOUNDARY_POINTS,
    (count) => post('/areas', { site_id: device.site_id, geometry: roundField(count) }),
  ],
  [
    'metres of radius',
    50_000,
    (radius_m) => post('/areas', { site_id: device.site_id, circle: { lat: 1, lon: 1, radius_m } }),
  ],
  ['lines in a graph', MAX_LINES, (count) => post('/graphs', { channel_ids: channelIds(count) })],
  [
    'widgets',
    MAX_WIDGETS,
    (count) => post('/dashboards', { widgets: Array(count).fill({ type: 'value', channel_ids: channelIds(100) }) }),
  ],
  ['pixel rows of a plan 6,000 wide', 6000, (height) => plan(png(6000, height))],
  ['bytes in a plan', LAYER_LIMITS.planBytes, (size) => plan(padded(png(64, 64), size))],
  [
    'columns in a file',
    1000,
    (count) => sendImport(admin, 'sites', `name,lat,lon${',x'.repeat(count - 3)}\nDam,1,2${',y'.repeat(count - 3)}`),
  ],
])('the limit of %s is %d', (_what, most, send) => expectLimit(most, send));

test.each([
  ['numbers for points', [Array(2e6).fill(0)]],
  ['empty rings', Array(1.3e6).fill([])],
  ['points of text', [Array(MAX_BOUNDARY_POINTS).fill(['', ''])]],
])('a boundary full of %s is refused', (_what, coordinates) =>
  expectRefused(() => post('/areas', { site_id: device.site_id, geometry: { type: 'Polygon', coordinates } })),
);

describe('slow', () => {
  const idOf = async (path: string, fields = {}) => (await post(path, fields)).body.id;

  test.each([
    ['/map-views', MAX_VIEWS_A_PERSON, () => ({ camera: { lat: 1, lon: 1, zoom: 5 } })],
    ['/group-rules', MAX_RULES_IN_A_GROUP, async () => ({ group_id: await idOf('/groups'), condition: 'offline' })],
    ['/rules', 500, () => ({ device_id: device.id, condition: 'offline' })],
    ['/device-templates', 1000, () => ({ device_id: device.id })],
    ['/dashboards', 1000, () => ({})],
    ['/graphs', 1000, () => ({ channel_ids: channelIds(1) })],
    ['/reports', 1000, async () => ({ source_type: 'dashboard', source_id: await idOf('/dashboards') })],
    ['/projects', 5000, () => ({})],
    ['/groups', 5000, () => ({})],
  ])('%s holds %d', async (path, most, fieldsOf) => {
    const fields = await fieldsOf();
    const add = () => post(path, { ...fields, name: randomUUID() });
    for (let made = 0; made < most; made++) expectTaken(await add());
    await expectRefused(add);
  });

  test('an import takes 100,000 rows, and an organisation that many sites', async () => {
    admin = await newAdmin(server);
    await expectLimit(MAX_ROWS, (count) => sendImport(admin, 'sites', siteRows(count)));
    await expectRefused(() => post('/sites', { lat: 1, lon: 1 }));
    expect((await admin.get('/snapshot')).sites).toHaveLength(MAX_ROWS);
  });

  test('an import takes 50 MB', () => {
    const rows = ['name,lat,lon,other', ...range(50_000).map((index) => `Site ${index},10,20,${'x'.repeat(1030)}`)];
    return expectLimit(MAX_FILE_BYTES, (size) => sendImport(admin, 'sites', padded(rows.join('\n'), size, 'x')));
  });

  test('a change, a group with rules and an export each take 50,000 devices', async () => {
    const rows = range(MAX_IDS_IN_A_CALL).map((index) => `Probe ${index},Home Orchard,"[{""key"":""moisture""}]"`);
    expectTaken(await sendImport(admin, 'devices', ['name,site,channels', ...rows].join('\n')));
    const devices = await listAll(admin, '/devices');
    const ids = (count) => devices.slice(0, count).map(({ id }) => id);
    await expectLimit(MAX_IDS_IN_A_CALL, (count) => post('/devices/bulk', { ids: ids(count), add_tags: ['north'] }));
    const group_id = randomUUID();
    await expectLimit(MAX_IDS_IN_A_CALL, (count) => post('/groups', { id: group_id, device_ids: ids(count) }));
    for (const name of 'ABCDEF') expectTaken(await post('/group-rules', { group_id, name, condition: 'offline' }));
    const period = { from: toIso(Date.now() - HOUR), to: toIso(Date.now()) };
    await expectLimit(MAX_EXPORT_CHANNELS, (count) =>
      post('/exports', { ...period, channel_ids: devices.slice(0, count).map(({ channels }) => channels[0].id) }),
    );
  });
});

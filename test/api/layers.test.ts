import { gzipSync } from 'node:zlib';

import Sqlite from 'better-sqlite3';
import { range } from 'es-toolkit';

import { HOUR } from '@/domain/time';

import { mbTiles, pmTiles, png, uploadLayer } from '../support/layerFiles';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addSite } from '../support/things';

const RED = png(256, 256, [255, 0, 0]);
const BLUE = png(256, 256, [0, 0, 255]);
const VECTOR = Buffer.from([0x1a, 5, 0x0a, 1, 0x61, 0x78, 2]);

let server;
let admin;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await newAdmin(server);
});

const rowsOf = (table: string) => server.services.database.read.selectFrom(table).selectAll().execute();

test('an MBTiles pack is served with rows counted from the north, and its credit as plain text', async () => {
  const attribution = '<a href="https://example.test">&copy; Shire</a><script>alert(1)</script>';
  const { body: layer } = await uploadLayer(
    admin,
    mbTiles(
      [
        [0, 0, 0, BLUE],
        [1, 1, 0, RED],
      ],
      { attribution },
    ),
  );
  expect(layer).toMatchObject({
    kind: 'raster',
    attribution: '© Shire',
    tiles: { count: 2, min_zoom: 0, max_zoom: 1 },
  });
  expect(layer.tiles.bounds).toEqual([0, expect.closeTo(-85.05), 180, 0]);

  expect(await admin.get(`/layers/${layer.id}/tiles/1/1/1`)).toEqual(RED);
  expect((await admin.send('GET', `/layers/${layer.id}/tiles/1/1/1`)).headers.get('Cache-Control')).toBe('no-store');
  expect((await admin.send('GET', `/layers/${layer.id}/tiles/1/1/0`)).status).toBe(204);
  for (const address of ['1/2/0', '99/0/0', 'a/b/c'])
    expect((await admin.send('GET', `/layers/${layer.id}/tiles/${address}`)).status).toBe(400);
});

test('a PMTiles pack gives every tile of a run, through its leaf directories', async () => {
  const { body: layer } = await uploadLayer(admin, pmTiles(gzipSync(VECTOR), 3, 2));
  expect(layer).toMatchObject({ kind: 'vector', attribution: 'District council', tiles: { count: 3, min_zoom: 1 } });
  for (const address of ['1/0/0', '1/0/1', '1/1/1'])
    expect(await admin.get(`/layers/${layer.id}/tiles/${address}`)).toEqual(VECTOR);
  expect((await admin.send('GET', `/layers/${layer.id}/tiles/1/1/0`)).status).toBe(204);
});

test('a plan starts around its site, and can be moved', async () => {
  const site = await addSite(admin);
  const image = png(400, 200);
  const { body: plan } = await uploadLayer(admin, image, { site_id: site.id });
  const { top_left: from, bottom_right: to } = plan.corners;
  expect([(from.lat + to.lat) / 2, (from.lon + to.lon) / 2]).toEqual([
    expect.closeTo(site.lat, 5),
    expect.closeTo(site.lon, 5),
  ]);
  expect((from.lat - to.lat) * 111_320).toBeCloseTo(100, 0);

  const corners = { top_left: from, bottom_right: { lat: -34.19, lon: 142.17 } };
  await admin.patch(`/layers/${plan.id}`, { corners });
  expect(await admin.get(`/layers/${plan.id}`)).toEqual({ ...plan, corners });
  const collapsed = await admin.send('PATCH', `/layers/${plan.id}`, {
    corners: { top_left: from, bottom_right: from },
  });
  expect(collapsed.status).toBe(400);
  await server.advance(25 * HOUR);
  expect(await admin.get(`/layers/${plan.id}/image`)).toEqual(image);
});

/** The headers of a JPEG that is stored 400 by 200, with an EXIF orientation of a quarter turn. */
const TURNED_PHOTO = Buffer.from(
  [
    'ffd8',
    'ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 00060000 00000000',
    'ffc0 000b 08 00c8 0190 01 011100',
    'ffda 0008 01 0100 003f00 00000000',
    'ffd9',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

test('a photo that was taken upright starts upright', async () => {
  const { body } = await uploadLayer(admin, TURNED_PHOTO, { site_id: (await addSite(admin)).id });
  expect((body.corners.top_left.lat - body.corners.bottom_right.lat) * 111_320).toBeCloseTo(200, 0);
});

test.each([
  ['PNG', png(400, 200).subarray(0, -20)],
  ['JPEG', TURNED_PHOTO.subarray(0, -4)],
  ['WebP', Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64').subarray(0, -3)],
])('a %s that is cut off is refused', async (_format, image) => {
  const { status, body } = await uploadLayer(admin, image, { site_id: (await addSite(admin)).id });
  expect([status, body.message]).toEqual([400, expect.stringContaining('incomplete')]);
});

const manyTiles = range(1200).map((index) => [6, index % 64, index >> 6, RED]);

test.each([
  ['an empty file', Buffer.alloc(0), /not empty/],
  ['an SVG', Buffer.from('<svg width="9" height="9"></svg>'), /Choose an MBTiles/],
  ['another database', new Sqlite(':memory:').exec('create table notes (text)').serialize(), /no tiles table/],
  ['a pack without tiles', mbTiles([]), /holds no tiles/],
  ['half an MBTiles file', mbTiles(manyTiles).subarray(0, 20_000), /damaged/],
  ['half a PMTiles file', pmTiles(VECTOR, 1).subarray(0, -3), /cut short/],
  ['a Brotli pack', pmTiles(VECTOR, 1, 3), /gzip instead/],
  ['a tile off the grid', mbTiles([[1, 5, 0, RED]]), /outside the Web Mercator grid/],
  ['a tile of text', mbTiles([[0, 0, 0, Buffer.from('<html>')]]), /not PNG/],
  ['a pack whose last tile is of another kind', mbTiles([...manyTiles, [0, 0, 0, VECTOR]]), /mixes/],
  ['a huge image', png(7000, 6000), /7000 by 6000/],
  ['a plan without a site', RED, /Choose the site/],
])('%s is refused with the reason, and leaves nothing behind', async (_name, file, reason) => {
  const before = await rowsOf('layer_contents');
  const answer = await uploadLayer(admin, file);
  expect(answer).toMatchObject({ status: 400, body: { message: expect.stringMatching(reason) } });
  expect((await admin.get('/layers')).items).toEqual([]);
  expect(await rowsOf('layer_contents')).toHaveLength(before.length);
});

test("a site's layers reach only the members who see the site", async () => {
  const [theirs, other] = [await addSite(admin), await addSite(admin)];
  const pack = mbTiles([[0, 0, 0, RED]]);
  await uploadLayer(admin, pack, { name: 'District' });
  await uploadLayer(admin, pack, { name: 'Theirs', site_id: theirs.id });
  const { body: hidden } = await uploadLayer(admin, pack, { site_id: other.id });
  const { body: plan } = await uploadLayer(admin, RED, { site_id: other.id });
  const viewer = await newMember(admin, 'viewer', [theirs.id]);
  const partner = await newAdmin(server);
  await partner.post('/shares/accept', { code: (await admin.post('/shares', { site_id: other.id })).code });

  expect((await viewer.get('/layers')).items.map(({ name }) => name)).toEqual(['District', 'Theirs']);
  expect((await partner.get('/layers')).items).toEqual([]);
  for (const outsider of [viewer, partner])
    for (const path of [hidden.id, `${hidden.id}/tiles/0/0/0`, `${plan.id}/image`])
      expect((await outsider.send('GET', `/layers/${path}`)).status).toBe(404);
  expect((await uploadLayer(partner, pack, { site_id: other.id })).status).toBe(403);
  expect((await uploadLayer(partner, pack, { site_id: theirs.id })).status).toBe(404);
});

test('what a deleted layer or site held is swept away, and nothing else', async () => {
  const site = await addSite(admin);
  const { body: kept } = await uploadLayer(admin, mbTiles([[0, 0, 0, RED]]));
  const sizes = () =>
    Promise.all(['layer_tiles', 'layer_contents', 'files'].map(async (table) => (await rowsOf(table)).length));
  const before = await sizes();
  const { body: pack } = await uploadLayer(admin, mbTiles(manyTiles));
  await uploadLayer(admin, RED, { site_id: site.id });
  expect(await sizes()).toEqual([before[0] + 1200, before[1] + 2, before[2] + 1]);

  await admin.delete(`/layers/${pack.id}`);
  await admin.delete(`/sites/${site.id}`);
  await server.advance(HOUR);
  await server.advance(HOUR);
  expect(await sizes()).toEqual(before);
  expect(await admin.get(`/layers/${kept.id}/tiles/0/0/0`)).toEqual(RED);
});

import { importFile, listAll } from '../support/importing';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addSite } from '../support/things';

let server, admin, site;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
  site = await addSite(admin);
});
afterAll(() => server.stop());

const points = (tag, ...lats) =>
  lats.map((lat) => `<${tag} lat="${lat}" lon="142.16"><ele>41</ele><name>Turn</name></${tag}>`).join('');
const gpx = (body) =>
  `<?xml version="1.0"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><metadata><name>Monday</name></metadata>${body}</gpx>`;
const ROUND = gpx(`
  <wpt lat="-34.17" lon="142.16"><name>Ridge tank</name></wpt>
  <rte><name>Bore main</name>${points('rtept', -34.18, -34.17)}</rte>
  <trk><name>Creek road</name><type>driving</type>
    <trkseg>${points('trkpt', -34.2, -34.195, -34.19)}</trkseg><trkseg/><trkseg>${points('trkpt', -34.16, -34.15)}</trkseg>
  </trk>`);
const importLines = (file, options?) => importFile(admin, 'lines', file, { site_id: 'nearest', ...options });

test("a GPX file's routes and tracks become lines at the nearest site, without their gaps, and its waypoints devices", async () => {
  const { preview } = await importLines(ROUND, { preview: true });
  expect(preview.rows.map(({ line }) => line.geometry.type)).toEqual(['LineString', 'MultiLineString']);
  expect(await importLines(ROUND)).toMatchObject({
    created: 2,
    skipped: [{ row: 1, reason: expect.stringContaining('point') }],
  });
  expect(await listAll(admin, '/lines')).toMatchObject([
    { name: 'Bore main', kind: 'pipe', site_id: site.id, length_m: expect.closeTo(1112, 0) },
    { name: 'Creek road', kind: 'track', length_m: expect.closeTo(2224, 0) },
  ]);
  await importFile(admin, 'devices', ROUND);
  expect(await listAll(admin, '/devices')).toMatchObject([{ name: 'Ridge tank', lat: -34.17 }]);
});

test('importing a file or an export again changes nothing, and keeps a kind that was corrected', async () => {
  await importLines(ROUND);
  const [main] = await listAll(admin, '/lines');
  await admin.patch(`/lines/${main.id}`, { kind: 'channel' });
  const exports = [await admin.get('/lines/export'), await admin.get('/lines/export?format=geojson')];
  for (const file of [ROUND, ...exports]) expect(await importLines(file)).toMatchObject({ created: 0, unchanged: 2 });
});

test("a named line is redrawn, but one day's log does not replace another's", async () => {
  for (const end of [-34.17, -34.171]) {
    const track = (name, start) => `<trk><name>${name}</name><trkseg>${points('trkpt', start, end)}</trkseg></trk>`;
    await importLines(gpx(track('ACTIVE LOG', -34.18) + track('North fence', -34.19)));
  }
  expect((await listAll(admin, '/lines')).map(({ kind }) => kind)).toEqual(['track', 'track', 'fence']);
});

test('an outline that crosses itself gets the size of its loops, imported or sent', async () => {
  const coordinates = [
    [
      [1, 0],
      [1.002, 0],
      [1, 0.002],
      [1.002, 0.002],
      [1, 0],
    ],
  ];
  const geometry = { type: 'Polygon', coordinates };
  await importFile(admin, 'areas', JSON.stringify({ type: 'Feature', properties: { name: 'Imported' }, geometry }));
  await admin.post('/areas', { site_id: site.id, name: 'Sent', geometry });
  // Half of a square of 222.4 m.
  expect((await listAll(admin, '/areas')).map(({ hectares }) => hectares.toFixed(2))).toEqual(['2.47', '2.47']);
});

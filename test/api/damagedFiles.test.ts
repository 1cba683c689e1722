import { errorBodySchema } from '@/domain/fields';

import { damagedCopies, garbledCopies } from '../support/damage';
import {
  fieldsGeoJson,
  kmlFile,
  kmlPolygon,
  sendImport,
  shapefileOf,
  square,
  workbookOf,
  zipOf,
} from '../support/importing';
import { mbTiles, pmTiles, png, uploadLayer } from '../support/layerFiles';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addSite } from '../support/things';

const CASES = Number(process.env.FUZZ_CASES ?? 10);
jest.setTimeout(CASES * 10_000);

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

async function expectTakenOrRefused(file: string | Uint8Array, count: number, send) {
  expect(await send(Buffer.from(file))).toMatchObject({ status: 200 });
  const garbled = typeof file === 'string' ? garbledCopies(file, count / 2) : [];
  for (const copy of [...damagedCopies(file, count), ...garbled]) {
    const { status, body } = await send(copy);
    if (status !== 200) expect({ status, ...errorBodySchema.parse(body) }).toMatchObject({ status: 400 });
  }
}

const RING = square(142, -34);
const KML = kmlFile(kmlPolygon('<name>Block 4</name>', RING));
const POINTS = RING.map(([lon, lat]) => `<trkpt lat="${lat}" lon="${lon}"><ele>52</ele></trkpt>`).join('');
const GPX = `<?xml version="1.0" encoding="UTF-8"?><gpx version="1.1"><wpt lat="-34.1" lon="142.2"><name>Dam</name></wpt>
  <trk><name>Bore run</name><type>pipe</type><trkseg>${POINTS}</trkseg></trk></gpx>`;
const { shp, dbf } = shapefileOf('Block 4', RING);
const ROWS = [
  ['name', 'site', 'lat', 'lon', 'External id'],
  ['Probe', 'Orchard', -34.18, 142.16, '0042'],
];

test.each([
  ['CSV of sites', 'sites', () => ROWS.join('\n')],
  ['CSV of devices', 'devices', () => ROWS.join('\n')],
  ['CSV of boundaries', 'areas', () => `name,WKT\nBlock 4,"POLYGON((${RING.map((point) => point.join(' '))}))"`],
  ['workbook', 'devices', () => workbookOf({ Devices: ROWS })],
  ['GeoJSON', 'areas', () => fieldsGeoJson([[{ name: 'Block 4' }, RING]])],
  ['KML', 'areas', () => KML],
  ['GPX of waypoints', 'sites', () => GPX],
  ['GPX track', 'lines', () => GPX],
  ['KMZ', 'areas', () => zipOf({ 'doc.kml': KML })],
])('a damaged %s is imported or refused', async (_format, kind, file) => {
  await expectTakenOrRefused(await file(), CASES, (bytes) => sendImport(admin, kind, bytes));
});

test.each(['f.shp', 'f.dbf'])('a sound zip with a damaged %s is imported or refused', async (name) => {
  const files = { 'f.shp': shp, 'f.dbf': dbf };
  await expectTakenOrRefused(files[name], CASES, async (bytes) =>
    sendImport(admin, 'areas', await zipOf({ ...files, [name]: bytes })),
  );
});

// Fewer of the packs, as each is read by a process of its own.
test.each([
  ['picture', CASES, () => png(64, 64)],
  ['MBTiles pack', CASES / 5, () => mbTiles([[0, 0, 0, png(256, 256)]], { attribution: 'District council' })],
  ['PMTiles pack', CASES / 5, () => pmTiles(png(256, 256), 2)],
])('a damaged %s becomes a layer or is refused', async (_format, count, file) => {
  const site = await addSite(admin);
  await expectTakenOrRefused(file(), count, (bytes) => uploadLayer(admin, bytes, { site_id: site.id }));
});

import fc from 'fast-check';

import { errorBodySchema } from '@/domain/fields';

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
const seed = Number(process.env.FUZZ_SEED ?? 1);
jest.setTimeout(CASES * 10_000);

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

/** Copies with a few bytes overwritten, one in four of them also cut short. */
function damagedCopies(file: string | Uint8Array, count: number) {
  const place = fc.nat(file.length - 1);
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 255, ...Buffer.from('9e-,"')));
  const damage = fc.array(fc.tuple(place, byte), { minLength: 1, maxLength: 3 });
  return fc.sample(fc.noBias(damage), { seed, numRuns: Math.ceil(count) }).map((edits, index) => {
    const copy = Buffer.from(file);
    for (const [at, value] of edits) copy[at] = value;
    return index % 4 === 1 ? copy.subarray(0, edits[0][0]) : copy;
  });
}

async function expectTakenOrRefused(file: string | Uint8Array, count: number, send) {
  expect(await send(Buffer.from(file))).toMatchObject({ status: 200 });
  for (const copy of damagedCopies(file, count)) {
    const { status, body } = await send(copy);
    if (status !== 200) expect({ status, ...errorBodySchema.parse(body) }).toMatchObject({ status: 400 });
  }
}

const RING = square(142, -34);
const KML = kmlFile(kmlPolygon('<name>Block 4</name>', RING));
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

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { range } from 'es-toolkit';

import { MAX_FILE_BYTES } from '@/domain/imports/limits';
import { SAMPLE_FILES } from '@/domain/imports/samples';

import {
  fieldsGeoJson,
  importFile,
  kmlFile,
  kmlPolygon,
  listAll,
  sendImport,
  shapefileOf,
  square,
  workbookOf,
  zipOf,
} from '../support/importing';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';

let server;
let admin;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const UTM_31N =
  'PROJCS["WGS_1984_UTM_Zone_31N",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",3.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';
/** A square kilometre whose corner is where the zone's meridian, 3°E, meets the equator. */
const IN_METRES = square(500_000, 0, 1000);
const { shp, dbf } = shapefileOf('Prés du château', IN_METRES);
const crs = (code: number) => ({ crs: { type: 'name', properties: { name: `urn:ogc:def:crs:EPSG::${code}` } } });

test.each([
  ['shapefile', zipOf({ 'a/f.shp': shp, 'a/f.DBF': dbf, 'a/f.prj': UTM_31N, '__MACOSX/a/._f.shp': 'x' })],
  ['GeoJSON', fieldsGeoJson([[{ NOM: 'Prés du château', AREA: 100.2 }, IN_METRES]], crs(25831))],
])('a projected %s lands in degrees', async (_format, file) => {
  await importFile(admin, 'areas', await file);
  const [area] = await listAll(admin, '/areas');
  expect(area.name).toBe('Prés du château');
  expect(area.geometry.coordinates[0][0]).toEqual([3, 0]);
  expect(Math.abs(area.hectares - 100)).toBeLessThan(1);
});

async function areasIn(fixture: string) {
  await importFile(admin, 'areas', readFileSync(join(__dirname, '../fixtures/imports', fixture)));
  return listAll(admin, '/areas');
}

// Positions are from pyproj 3.7.2, and are met within 5 m.
const near = (lon: number, lat: number) => [expect.closeTo(lon, 4), expect.closeTo(lat, 4)];

test.each([
  ['shp-belgian-lambert72.zip', 4.499993, 50.800001],
  ['shp-nz-map-grid.zip', 175.499995, -40.200003],
])('%s is placed by its datum', async (fixture, lon, lat) => {
  expect((await areasIn(fixture))[0].geometry.coordinates[0][0]).toEqual(near(lon, lat));
});

test.each([
  ['Irish Grid', 29903, 207_000, 239_000, -7.895499, 53.401332],
  ['Gauss-Krüger', 31467, 3_515_000, 5_407_000, 9.203152, 48.800306],
  ['Lambert II étendu', 27572, 567_000, 2_322_000, 1.89522, 47.896516],
  ['Greek Grid', 2100, 362_000, 4_384_000, 22.394507, 39.597235],
  ['RT90', 3021, 1_466_000, 6_576_000, 15.208335, 59.303497],
  ['AMG66', 20255, 356_000, 5_970_000, 145.395379, -36.402738],
  ['NAD27', 26714, 544_000, 4_261_000, -98.495788, 38.498155],
  ['Lo19', 2048, 9_000, 3_753_000, 18.902691, -33.903845],
])('%s is placed by its code', async (_name, code, x, y, lon, lat) => {
  await importFile(admin, 'areas', fieldsGeoJson([[{}, square(x, y, 100)]], crs(code)));
  expect((await listAll(admin, '/areas'))[0].geometry.coordinates[0][0]).toEqual(near(lon, lat));
});

test.each(['kml-one-spaced-corner.kml', 'kml-all-spaced.kml'])('%s keeps every corner', async (fixture) => {
  expect(await areasIn(fixture)).toMatchObject([{ hectares: expect.closeTo(79.47, 1) }]);
});

test('a row that a shapefile marks as deleted is left out', async () => {
  expect(await areasIn('shp-deleted-row.zip')).toHaveLength(2);
});

test("a shapefile's names are read in the code page that it states", async () => {
  expect(await areasIn('shp-cpg-88591.zip')).toMatchObject([{ name: 'Prés Étang' }]);
});

test('a KML of 24 MB, with a million small elements, is read', async () => {
  const data = range(26).map((column) => `<Data name="c${column}"><value>1</value></Data>`);
  const placemarks = range(20_000).map(
    (index) =>
      `<Placemark><name>Bore ${index}</name><ExtendedData>${data.join('\n')}</ExtendedData><Point><coordinates>142.1,${-34 - index / 1e4}</coordinates></Point></Placemark>`,
  );
  const file = kmlFile(placemarks.join('\n'));
  expect(file.length).toBeGreaterThan(23e6);
  expect(await importFile(admin, 'devices', file, { dry_run: true })).toMatchObject({ created: 20_000 });
});

test('a KMZ gives boundaries as areas and points as devices, with names from attributes', async () => {
  const described = (name: string) =>
    `<name>0</name><description><![CDATA[<table><tr><td>Paddock</td><td>${name}</td></tr><tr><td>Crop</td><td>Oats</td></tr></table>]]></description>`;
  const point = '<Placemark><name>0</name><Point><coordinates>142.001,-34.001</coordinates></Point></Placemark>';
  const file = await zipOf({
    'doc.kml': kmlFile(
      kmlPolygon(described('Creek &amp; flat'), square(142, -34)),
      kmlPolygon(described('Top'), square(142.01, -34).slice(0, -1)),
      point,
    ),
  });
  expect((await importFile(admin, 'areas', file)).skipped).toEqual([
    { row: 3, reason: expect.stringContaining('It is a point') },
  ]);
  expect(await listAll(admin, '/areas')).toMatchObject([{ name: 'Creek & flat', purpose: 'Oats' }, { name: 'Top' }]);
  expect(await importFile(admin, 'devices', file)).toMatchObject({ created: 1, skipped: [{ row: 1 }, { row: 2 }] });
});

test('a workbook is read from the sheet that fits, or the one that is asked for', async () => {
  const file = await workbookOf(
    {
      'Read me': [['Fill in the next sheet']],
      North: [
        ['Stations'],
        [],
        ['Id', 'Name', 'Lat', 'Lon'],
        ['007', 'Raúl', 24.57, -106.8],
        [42, 'Padded', 24.6, -106.9],
      ],
      South: [
        ['Name', 'Lat', 'Lon'],
        ['Sur', -40.5, -70.5],
      ],
    },
    (sheet) => {
      sheet.getCell('A5').numFmt = '00000';
    },
  );
  expect((await importFile(admin, 'sites', file)).notes).toContain('Of the 3 sheets, only "North" was read.');
  await importFile(admin, 'sites', file, { sheet: 'South' });
  expect(await listAll(admin, '/sites')).toMatchObject([
    { external_id: '00042' },
    { name: 'Raúl', external_id: '007', lat: 24.57, lon: -106.8 },
    { name: 'Sur' },
  ]);
});

test('the sample files import whole, and fit together', async () => {
  for (const [kind, file] of Object.entries(SAMPLE_FILES))
    expect((await importFile(admin, kind, file)).skipped).toEqual([]);
  expect((await listAll(admin, '/sites')).map(({ name }) => name)).toEqual([
    'Back Country',
    'Home Orchard',
    'Weir gauge',
  ]);
  expect(await listAll(admin, '/areas')).toMatchObject([
    { name: 'Block 4', circle: null },
    { name: 'Pivot 1', purpose: 'Lucerne', circle: { radius_m: 220 } },
  ]);
});

function statingSize(zip: Buffer, size: number) {
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}
const nested = (depth: number) => `${'{"type":"GeometryCollection","geometries":['.repeat(depth)}${']}'.repeat(depth)}`;
const PSAD_56 =
  'GEOGCS["GCS_Provisional_S_American_1956",DATUM["D_Provisional_S_American_1956",SPHEROID["International_1924",6378388.0,297.0]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';
const KML = kmlFile(kmlPolygon('', square(142, -34)));

test.each([
  ['empty', () => '', /is empty/],
  ['only a header', () => 'name,site,WKT\n', /no rows/],
  ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /kind of file cannot be imported/],
  ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old Excel workbook/],
  ['a lone .shp', () => shp, /Zip the .shp/],
  ['a list of points', () => 'name,lat,lon\nA,1,2', /No boundaries/],
  ['other JSON', () => '{"stations":[]}', /not GeoJSON/],
  ['a web page', () => '<!doctype html><html></html>', /not KML/],
  ['an open quote', () => 'name,site\nA,B\n"C,D\nE,F', /Row 3 has a quotation mark/],
  ['cut GeoJSON', () => fieldsGeoJson([[{}, square(1, 2)]]).slice(0, -9), /GeoJSON is damaged/],
  ['cut KML', () => KML.slice(0, -20), /KML is damaged/],
  ['a cut zip', async () => (await zipOf({ 'doc.kml': KML })).subarray(0, 99), /file is damaged/],
  [
    'a zip with a changed byte',
    async () => Buffer.from((await zipOf({ 'doc.kml': KML }, 0)).toString('latin1').replace('142', '143'), 'latin1'),
    /file is damaged/,
  ],
  ['a cut shapefile', () => zipOf({ 'f.shp': shp.subarray(0, 200), 'f.dbf': dbf }), /cut short/],
  ['metres without a .prj', () => zipOf({ 'f.shp': shp, 'f.dbf': dbf }), /does not name its projection/],
  ['in an unknown projection', () => fieldsGeoJson([[{}, IN_METRES]], crs(999_999)), /"EPSG:999999" is not known/],
  [
    'on a datum with no known shift',
    () => fieldsGeoJson([[{}, square(500_000, 4_400_000, 100)]], crs(2436)),
    /"EPSG:2436" has no known conversion/,
  ],
  [
    'on a datum whose shift is good only to 16 m',
    () => fieldsGeoJson([[{}, square(280_000, 8_670_000, 100)]], crs(24878)),
    /"EPSG:24878" has no conversion to GPS positions that is good to 10 m/,
  ],
  [
    'on that datum by its name',
    () => zipOf({ 'f.shp': shapefileOf('Fundo', square(-77, -12)).shp, 'f.prj': PSAD_56 }),
    /"GCS_Provisional_S_American_1956" has no conversion/,
  ],
  [
    'on a local grid',
    () => zipOf({ 'f.shp': shp, 'f.prj': 'LOCAL_CS["Mine grid",UNIT["Meter",1]]' }),
    /"Mine grid" is not known/,
  ],
  ['a shapefile with a cut table', () => zipOf({ 'f.shp': shp, 'f.dbf': dbf.subarray(0, 80) }), /dbf is cut short/],
  ['too large unpacked', async () => statingSize(await zipOf({ 'doc.kml': KML }), 2 ** 30), /unpacks to 1024 MB/],
  [
    'larger than it states',
    async () => statingSize(await zipOf({ 'doc.kml': KML.repeat(999) }), 10),
    /uncompressed size/,
  ],
  ['too many rows', () => `name,site\n${'a,b\n'.repeat(100_001)}`, /more than 100,000 rows/],
  ['too many columns', () => `${'a,'.repeat(2000)}\n`.repeat(2), /more than 1,000 columns/],
  ['too many points', () => fieldsGeoJson([[{}, Array(1_000_001).fill([1, 2])]]), /1,000,000 boundary points/],
  ['deep GeoJSON', () => nested(50_000), /levels of nesting/],
  ['deep KML', () => kmlFile('<Folder>'.repeat(50_000)), /levels of nesting/],
])('a file that is %s is refused with its cause', async (_what, file, message) => {
  expect(await sendImport(admin, 'areas', await file())).toMatchObject({
    status: 400,
    body: { code: 'bad_file', message: expect.stringMatching(message) },
  });
  expect(await listAll(admin, '/sites')).toEqual([]);
});

test('an oversized file is refused with the limit', async () => {
  const { status, body } = await sendImport(admin, 'sites', Buffer.alloc(MAX_FILE_BYTES + 1));
  expect([status, body.message]).toEqual([413, expect.stringContaining('50 MB')]);
});

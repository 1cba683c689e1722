import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { sumBy } from 'es-toolkit';

import { importFile, listAll } from '../support/importing';
import { startInstalledServer } from '../support/installed';
import { newAdmin } from '../support/people';

let server;
beforeAll(async () => {
  server = await startInstalledServer();
});
afterAll(() => server.stop());

const near = (degrees: number) => expect.closeTo(degrees, 3.7);

async function importTwice(kind: string, folder: string, filename: string, total: number, usable: number) {
  const admin = await newAdmin(server);
  const file = readFileSync(join(process.env.LAPWING_SAMPLES, folder, filename));
  const first = await importFile(admin, kind, file, { filename });
  expect([first.total, first.created, first.updated, first.skipped.length]).toEqual([total, usable, 0, total - usable]);
  const second = await importFile(admin, kind, file, { filename });
  expect([second.created, second.updated, second.unchanged]).toEqual([0, usable, usable]);
  const things = await listAll(admin, `/${kind}`);
  expect(things.length).toBe(usable);
  return things;
}

// A device may lack a position, and then stands at its site, so more rows are usable as devices.
describe.each([
  ['noaa-isd-history.csv', 29_660, { sites: 28_094, devices: 29_280 }, 'HEATHROW', 51.478, -0.461],
  ['usda-scan-snotel-stations.csv', 1191, { sites: 1191, devices: 1191 }, 'Abrams', 37.1313, -97.0859],
  ['brazil-inmet-automatic-stations.csv', 567, { sites: 567, devices: 567 }, 'ABROLHOS', -17.9631, -38.7033],
  ['fiji-power-plants.csv', 22, { sites: 13, devices: 22 }, 'Waiyevo', -16.7844, -179.9777],
  [
    'north-america-power-plants.xlsx',
    2266,
    { sites: 2266, devices: 2266 },
    'Raúl J. Marsal (Comedero)',
    24.5707,
    -106.8084,
  ],
])('%s', (filename, total, usable, name, lat, lon) => {
  test.each(['sites', 'devices'])(
    'imports as %s',
    async (kind) => {
      const things = await importTwice(kind, 'stations', filename, total, usable[kind]);
      expect(things.find((thing) => thing.name === name)).toMatchObject({ lat: near(lat), lon: near(lon) });
    },
    360_000,
  );
});

test.each([
  ['new-zealand-irrigated-land-epsg2193.zip', 100, 904.6, [168.7389, -45.0959, 169.2158, -45.0043], {}],
  ['brazil-bahia-lem-fields.zip', 100, 8996.63, [-46.0665, -12.2635, -45.7229, -12.135], { 0: [-45.8215, -12.1411] }],
  [
    'new-zealand-paddocks.kml',
    74,
    204.47,
    [175.467, -40.0855, 175.4983, -40.0689],
    { 'Polygon 1': [175.468, -40.0828] },
  ],
  ['fiboa-example-fields.json', 2, 3.53, [7.8752, 51.747, 9.2813, 51.9261], { 12324: [7.876, 51.7478] }],
  ['nigeria-kano-districts.kmz', 7, 381_608.06, [7.991, 10.9423, 9.045, 12.5907], { Bunkure: [8.5918, 11.674] }],
])('%s imports as areas', async (filename, count, hectares, box, centres) => {
  const areas = await importTwice('areas', 'boundaries', filename, count, count);
  expect(Math.abs(sumBy(areas, (area) => area.hectares) / hectares - 1)).toBeLessThan(0.01);
  expect(bbox({ type: 'GeometryCollection', geometries: areas.map((area) => area.geometry) })).toEqual(box.map(near));
  for (const [name, centre] of Object.entries(centres)) {
    expect(areas.filter((area) => booleanPointInPolygon(centre, area.geometry)).map((area) => area.name)).toEqual([
      name,
    ]);
  }
});

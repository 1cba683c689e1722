import iconv from 'iconv-lite';

import { parsing } from '@/api/imports/read/faults';
import { readFile } from '@/api/imports/read/file';
import { interpret } from '@/domain/imports/interpret';

async function read(file: string | Uint8Array, kind = 'sites', mapping = {}) {
  return interpret(await readFile(Buffer.from(file), kind), kind, mapping, ['soilprobe']);
}

const placesOf = ({ entries }) =>
  entries.map(({ name, position }) => [name, +position.lat.toFixed(4), +position.lon.toFixed(4)]);

test.each([
  ['plain', 'name,lat,lon\nAlto,-34.5,-142.25\nBajo,12.75,8.5'],
  ['a byte order mark and mixed line ends', '\ufeffname,lat,lon\r\nAlto,-34.5,-142.25\nBajo,12.75,8.5\r'],
  ['semicolons and decimal commas', 'Stationsname;geoBreite;geoLänge\nAlto;-34,5;-142,25\nBajo;12,75;8,5'],
  ['tabs, longitude first', 'Longitud\tLatitud\tNombre de la estación\n-142.25\t-34.5\tAlto\n8.5\t12.75\tBajo'],
  ['bars and padding', 'Site | Y | X\nAlto | -034.500 | -142.250\nBajo | +012.750 | +008.500'],
  [
    'a title, notes and empty rows',
    'sep=,\nStations, 2027,,\nSite:,Home,\n,,\n,name,lat,lon\n\n,Alto,-34.5,-142.25\n,,,\n,Bajo,12.75,8.5\n\nSource: survey',
  ],
  [
    'comments and a row of units',
    `${'# lat, the latitude; in degrees\n'.repeat(300)}station_nm\tdec_lat_va\tdec_long_va\n5s\t16s\t16s\nAlto\t-34.5\t-142.25\nBajo\t12.75\t8.5`,
  ],
  ['a commented header', '# name,lat,lon\nAlto,-34.5,-142.25\n# moved in May\nBajo,12.75,8.5'],
  ['degrees, minutes and seconds', `name,lat,lon\nAlto,34°30'00"S,142°15′W\nBajo,12 45 N,083000E`],
  [
    'a column for each part',
    'name,Lat deg,Lat min,N/S,Lon deg,Lon min,E/W\nAlto,34,30,S,142,15,W\nBajo,12,45,N,8,30,E',
  ],
  [
    'several coordinate columns',
    'Name,Easting,Northing,Latitude,Longitude,Latitude (Decimal Degrees),Longitude (Decimal Degrees)\nAlto,600100,6200100,-343000000,-1421500000,-34.5,-142.25\nBajo,600200,6200200,124500000,83000000,12.75,8.5',
  ],
  ['a position in one cell', 'name,where\nAlto,"-34.5, -142.25"\nBajo,"(12.75, 8.5)"'],
  ['one cell, longitude first', 'name,lon/lat\nAlto,"-142.25,-34.5"\nBajo,"8.5,12.75"'],
  ['WKT points', 'WKT,name\nPOINT (-142.25 -34.5),Alto\nPOINT Z (8.5 12.75 3),Bajo'],
  ['exponents and a typeset minus', 'name,lat,lon\nAlto,-3.45E+01,−142.25\nBajo,1.275e1,8.5'],
  ['full-width digits', 'name,lat,lon\nAlto,－３４．５,-142.25\nBajo,12.75,8.5'],
  [
    'names of other things',
    'Owner Name,countyName,Facility Name,lat,lon\nAna,Kern,Alto,-34.5,-142.25\nBen,Inyo,Bajo,12.75,8.5',
  ],
  ['hyphens and letters', 'name,lat,lon\nAlto,34-30S,142-15-00W\nBajo,12-45-00.0N,008-30E'],
  ['hyphens in one cell', 'name,position\nAlto,34-30S 142-15W\nBajo,12-45N 008-30E'],
  ['no header and no decimals', 'Alto,34-30S,142-15W\nBajo,12-45N,008-30E'],
  ['no header', 'Alto,-34.5000,-142.2500\nBajo,12.7500,8.5000'],
  ['an unknown language', 'Jina,Mashariki,Kaskazini\nAlto,-142.2500,-34.5000\nBajo,8.5000,12.7500'],
])('a list with %s gives the same sites', async (_what, file) => {
  expect(placesOf(await read(file))).toEqual([
    ['Alto', -34.5, -142.25],
    ['Bajo', 12.75, 8.5],
  ]);
});

test.each([
  ['windows-1252', 'Nome;Latitude;Longitude', 'São João'],
  ['utf-16', 'Name;Lat;Lon', 'Großer Müggelsee'],
  ['windows-1251', 'Название;Широта;Долгота', 'Станция Москва'],
  ['shift_jis', '地点名;緯度;経度', '東京'],
])('text in %s keeps its letters', async (encoding, header, name) => {
  expect(placesOf(await read(iconv.encode(`${header}\n${name};10,5;20,5`, encoding)))).toEqual([[name, 10.5, 20.5]]);
});

test.each(['Tank 1,Home\nTank 2,Home', 'Ridge,4411\nCreek,4502', 'Ridge,-34,142\nCreek,-35,143', 'Tank 1\nTank 2'])(
  'a table with no header and no decimals keeps its first row: %j',
  async (file) => {
    expect(await read(file, 'devices')).toMatchObject({ total: 2, notes: [expect.stringContaining('No header')] });
  },
);

test('the encoding is shown with a cell to check it by, and can be chosen', async () => {
  const file = iconv.encode('name,lat,lon\nforêt,1.5,2.5', 'windows-1252');
  expect((await read(file)).layout.encoding).toMatchObject({ example: expect.stringMatching(/^for.t$/) });
  const chosen = interpret(await readFile(file, 'sites', { encoding: 'windows-1252' }), 'sites', {}, []);
  expect(chosen.layout.encoding).toEqual({ name: 'windows-1252', example: 'forêt' });
  await expect(readFile(file, 'sites', { encoding: 'runes' })).rejects.toThrow('"runes" is not known');
  expect((await read('name,lat,lon\nplain,1.5,2.5')).layout.encoding).toBeNull();
});

test('a fault of our own is not blamed on the file', async () => {
  const fault = new ReferenceError('self is not defined');
  await expect(parsing('shapefile', () => Promise.reject(fault))).rejects.toBe(fault);
});

test('a header that says west makes its longitudes negative, and says so', async () => {
  const result = await read('Name,Lat (N),Lon (°W)\nAlto,37.1,97.2');
  expect(placesOf(result)).toEqual([['Alto', 37.1, -97.2]]);
  expect(result.notes).toEqual(['"Lon (°W)" was read as degrees west.']);
});

test.each([
  ['a,b,c\nAlto,34.5001,42.2501\nBajo,12.7501,8.5001', /not clear whether "b" or "c"/],
  ['name,lat,lon\nAlto,142.2,-34.5\nBajo,143.1,-35.5\nCerro,80.5,10.5', /look swapped/],
  ['name,Easting,Northing\nAlto,600100,6200100', /metres on a grid/],
  ['name,lat\nAlto,34.5', /No column was found for the longitude/],
  ['name,town\nAlto,Mildura', /No positions/],
])('what is ambiguous or missing is named and not guessed: %j', async (file, problem) => {
  expect(await read(file)).toMatchObject({ entries: [], layout: { problem: expect.stringMatching(problem) } });
});

test('a given mapping replaces the proposal only for its own fields', async () => {
  const result = await read('name,id,b,c\nAlto,A1,34.5001,42.2501', 'sites', { lat: 'c', lon: 'b', external_id: null });
  expect(result.mapping).toEqual({ name: 'name', lat: 'c', lon: 'b' });
  expect(placesOf(result)).toEqual([['Alto', 42.2501, 34.5001]]);
});

test('each unusable row is skipped with its number and reason', async () => {
  const rows = [
    'ok,1,1.5,2.5',
    'zero,2,0,0',
    'far,3,95.5,2',
    'none,4,,N/A',
    'half,5,1.5,',
    'odd,6,(34.2),2',
    'a,b,7,1.5,2.5',
    `${'x'.repeat(121)},8,1,2`,
    'imei,8.6123E+14,1,2',
    'name,id,lat,lon',
    'fine,9,3.5,4.5',
    'Total,11,,',
  ];
  const { total, entries, skipped } = await read(`name,id,lat,lon\n${rows.join('\n')}`);
  expect([total, entries.length]).toEqual([12, 2]);
  expect(skipped.map(({ row, reason }) => `${row} ${reason.split('. ')[0]}`)).toEqual([
    '3 Its position is 0, 0, which stands for unknown',
    '4 Latitude "95.5" is out of range',
    '5 It has no position',
    '6 Longitude is missing',
    '7 Latitude "(34.2)" cannot be read',
    '8 It has 5 cells where the header has 4',
    '9 Name: Use at most 120 characters',
    '10 External id "8.6123E+14" was rounded by a spreadsheet',
    '11 It repeats the header',
    '13 It is a total',
  ]);
});

test('an id keeps its zeros, can span two columns, and names a row that has no name', async () => {
  const { entries } = await read('USAF,WBAN,name,lat,lon\n007,999,Alto,1,2\n007,001,,1,2\n008,999,#3 pump,1,2');
  expect(entries.map((entry) => [entry.external_id, entry.name])).toEqual([
    ['007-999', 'Alto'],
    ['007-001', '007-001'],
    ['008-999', '#3 pump'],
  ]);
});

test("a device's columns are told from their values too", async () => {
  const { entries } = await read(
    'Farm,Sensor,Type,DevEUI,Group 1,Group 2,Tags,Interval (min)\nHome,P1,Soil probes,00A1,North,"A, B",x|y,15',
    'devices',
  );
  expect(entries).toEqual([
    {
      row: 2,
      name: 'P1',
      site: 'Home',
      template: 'Soil probes',
      external_id: '00A1',
      groups: ['North', 'A', 'B'],
      tags: ['x', 'y'],
      expected_interval_s: 900,
    },
  ]);
});

test('an interval without a unit is left out, with a note', async () => {
  const { entries, notes } = await read('Name,Interval\n(text),-\nP1,15\n,30\n```', 'devices');
  expect(entries).toEqual([{ row: 3, name: 'P1' }]);
  expect(notes).toEqual([expect.stringContaining('no unit')]);
});

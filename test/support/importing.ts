import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';

import type { Client } from '@/dev/client';

/** Resolves whatever the status. Options with a structure are sent as JSON. */
export function sendImport(admin: Client, kind: string, file: string | Uint8Array, options = {}) {
  const query = Object.entries({ filename: 'list.csv', ...options }).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return admin.send('POST', `/imports/${kind}?${new URLSearchParams(query)}`, file);
}

export async function importFile(...parameters: Parameters<typeof sendImport>) {
  const { status, body } = await sendImport(...parameters);
  if (status !== 200) throw new Error(`The import answered ${status}: ${body.message}`);
  return body;
}

export async function listAll(admin: Client, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.get(`${path}?limit=1000&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next_cursor;
  }
  return items;
}

/** Clockwise, as a shapefile has its outer rings. */
export function square(x: number, y: number, side = 0.004) {
  return [
    [x, y],
    [x, y + side],
    [x + side, y + side],
    [x + side, y],
    [x, y],
  ];
}

export function fieldsGeoJson(fields: [properties: object, ...rings: number[][][]][], extra = {}) {
  const features = fields.map(([properties, ...coordinates]) => ({
    type: 'Feature',
    properties,
    geometry: { type: 'Polygon', coordinates },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features, ...extra });
}

export function kmlPolygon(inside: string, ring: number[][]) {
  const coordinates = ring.map((point) => `${point},0`).join(' ');
  return `<Placemark>${inside}<Polygon><outerBoundaryIs><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`;
}

export function kmlFile(...placemarks: string[]) {
  return `<?xml version="1.0" encoding="UTF-8"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document xsi:schemaLocation="x">${placemarks.join('')}</Document></kml>`;
}

export async function zipOf(files: Record<string, string | Uint8Array>, level = 6) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level });
  for (const [name, content] of Object.entries(files)) await zip.add(name, new Uint8ArrayReader(Buffer.from(content)));
  return Buffer.from(await zip.close());
}

export async function workbookOf(sheets: Record<string, unknown[][]>, style = (_sheet) => {}) {
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  workbook.eachSheet(style);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

/** The .shp and .dbf of one named polygon, after ESRI's technical description. */
export function shapefileOf(name: string, ring: number[][]) {
  const shp = Buffer.alloc(156 + 16 * ring.length);
  for (const [at, value] of [
    [0, 9994],
    [24, shp.length / 2],
    [100, 1],
    [104, (shp.length - 108) / 2],
  ])
    shp.writeInt32BE(value, at);
  for (const [at, value] of [
    [28, 1000],
    [32, 5],
    [108, 5],
    [144, 1],
    [148, ring.length],
  ])
    shp.writeInt32LE(value, at);
  ring.flat().forEach((value, index) => shp.writeDoubleLE(value, 156 + 8 * index));

  const dbf = Buffer.alloc(106).fill(' ', 65);
  for (const [at, value] of [
    [0, 3],
    [4, 1],
    [8, 65],
    [10, 41],
    [48, 40],
    [64, 13],
  ])
    dbf[at] = value;
  for (const [at, text] of [
    [32, 'NAME'],
    [43, 'C'],
    [66, name],
  ])
    dbf.write(text, at);
  return { shp, dbf };
}

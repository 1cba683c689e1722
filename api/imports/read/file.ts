import type { Kind } from '@/domain/imports/fields';
import { checkLimit, FileError } from '@/domain/imports/limits';
import type { Table } from '@/domain/imports/table';

import { unpack, type Archive } from './archive';
import { readDelimited } from './delimited';
import { tableOfFeatures, type Layer } from './features';
import { readGeoJson } from './geojson';
import { isGpx, readGpx } from './gpx';
import { readKml } from './kml';
import { convertToDegrees } from './projection';
import { readShapefile } from './shapefile';
import { encodingOf, textOf } from './text';
import { readWorkbook } from './workbook';

const ZIP_IT = 'A shapefile is several files. Zip the .shp together with its .dbf and .prj, and import the zip.';

/** How files that people try by mistake begin. */
const ADVICE: [string, string][] = [
  [
    '\xd0\xcf\x11\xe0',
    'This is an old Excel workbook (.xls), or one with a password. Save it as .xlsx or CSV, without a password.',
  ],
  ['\0\0\x27\x0a', ZIP_IT],
  ['SQLite format', 'A GeoPackage cannot be imported. Export its layer as GeoJSON or as a shapefile.'],
  ['%PDF', 'A PDF cannot be imported. Use the spreadsheet or map file that it was made from.'],
];

/** What the user chose in the preview. Each is otherwise told from the file. */
export interface ReadOptions {
  sheet?: string;
  encoding?: string;
}

function isMarkup(text: string): boolean {
  return /^\s*(<[?!a-z]|\{\s*["}]|\[\s*[[{\]])/i.test(text);
}

async function readMarkup(text: string, encoding: string): Promise<Layer> {
  const readXml = isGpx(text) ? readGpx : readKml;
  const layer = text.trimStart().startsWith('<') ? { features: readXml(text) } : await readGeoJson(text);
  return { ...layer, encoding };
}

async function tableOfLayers(layers: Layer[]): Promise<Table> {
  await convertToDegrees(layers);
  return {
    ...tableOfFeatures(layers.flatMap((layer) => layer.features)),
    encoding: layers.find(({ encoding }) => encoding !== 'ascii')?.encoding,
    notes: layers.length > 1 ? [`The ${layers.length} layers were read as one.`] : [],
  };
}

async function readText(bytes: Buffer, kind: Kind, encoding = encodingOf(bytes)): Promise<Table> {
  const text = textOf(bytes, encoding);
  if (isMarkup(text)) return tableOfLayers([await readMarkup(text, encoding)]);
  return { ...readDelimited(text, kind), encoding };
}

function readLayer(archive: Archive, [path, bytes]: [string, Buffer], chosenEncoding?: string): Promise<Layer> {
  if (/\.shp$/i.test(path)) return readShapefile(archive, path, bytes, chosenEncoding);
  const encoding = chosenEncoding ?? encodingOf(bytes);
  return readMarkup(textOf(bytes, encoding), encoding);
}

/** Farm software exports a shapefile for each field, so all the layers of an archive are read as one. */
async function readArchive(archive: Archive, kind: Kind, { sheet, encoding }: ReadOptions): Promise<Table> {
  if (archive.has('xl/workbook.xml')) return readWorkbook(archive, kind, sheet);
  const ending = (pattern: RegExp): [string, Buffer][] => [...archive].filter(([path]) => pattern.test(path));
  const [shapefiles, tables] = [ending(/\.shp$/i), ending(/\.[ct]sv$/i)];
  const layerFiles = [shapefiles, ending(/\.(kml|gpx|geojson)$/i), tables.length > 0 ? [] : ending(/\.json$/i)].find(
    ({ length }) => length > 0,
  );
  if (layerFiles) {
    const layers: Layer[] = [];
    let count = 0;
    for (const file of layerFiles) {
      const layer = await readLayer(archive, file, encoding);
      count += layer.features.length;
      checkLimit('rows', count);
      layers.push(layer);
    }
    return tableOfLayers(layers);
  }
  if (tables.length === 1) return readText(tables[0][1], kind, encoding);
  if (tables.length > 1) throw new FileError('The zip holds several tables. Unpack it, and import them one at a time.');
  if (archive.has('content.xml')) throw new FileError('This is an OpenDocument file. Save it as .xlsx or CSV.');
  throw new FileError(ending(/\.dbf$/i).length > 0 ? ZIP_IT : 'The zip holds no shapefile, KML, GPX, GeoJSON or CSV.');
}

export function refuseKnownMistakes(bytes: Buffer): void {
  if (bytes.length === 0) throw new FileError('The file is empty.');
  const start = bytes.toString('latin1', 0, 16);
  const advice = ADVICE.find(([signature]) => start.startsWith(signature));
  if (advice) throw new FileError(advice[1]);
}

export function isZip(bytes: Buffer): boolean {
  return /^PK[\x03\x05]/.test(bytes.toString('latin1', 0, 3));
}

/** The format is told from the content, as names mislead: GeoJSON often ends in .json, and CSV in .txt or .xls. */
export async function readFile(bytes: Buffer, kind: Kind, options: ReadOptions = {}): Promise<Table> {
  refuseKnownMistakes(bytes);
  if (isZip(bytes)) return readArchive(await unpack(bytes), kind, options);
  return readText(bytes, kind, options.encoding);
}

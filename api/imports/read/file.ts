import type { Kind } from '@/domain/imports/fields';
import { checkLimit, FileError } from '@/domain/imports/limits';
import type { Table } from '@/domain/imports/table';

import { unpack, type Archive } from './archive';
import { readDelimited } from './delimited';
import { tableOfFeatures, type RawFeature } from './features';
import { readGeoJson } from './geojson';
import { readKml } from './kml';
import { readShapefile } from './shapefile';
import { textOf } from './text';
import { readWorkbook } from './workbook';

const LONGEST_DETAIL = 160;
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

/** Whatever a library throws on bad input becomes a message that names the format. */
async function reading<Result>(format: string, read: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof FileError) throw error;
    const detail = error instanceof Error ? error.message : String(error);
    throw new FileError(
      `The ${format} is damaged or incomplete (${detail.slice(0, LONGEST_DETAIL)}). Save or download it again.`,
    );
  }
}

function isMarkup(text: string): boolean {
  return /^\s*(<[?!a-z]|\{\s*["}]|\[\s*[[{\]])/i.test(text);
}

function readFeatures(text: string): Promise<RawFeature[]> {
  return text.trimStart().startsWith('<')
    ? reading('KML', () => readKml(text))
    : reading('GeoJSON', () => readGeoJson(text));
}

/** Farm software exports a shapefile for each field, so all the layers of an archive are read as one. */
async function readArchive(archive: Archive, kind: Kind, sheet: string | undefined): Promise<Table> {
  if (archive.has('xl/workbook.xml')) return reading('workbook', () => readWorkbook(archive, kind, sheet));
  const ending = (pattern: RegExp): [string, Buffer][] => [...archive].filter(([path]) => pattern.test(path));
  const [shapefiles, tables] = [ending(/\.shp$/i), ending(/\.[ct]sv$/i)];
  const layers = [shapefiles, ending(/\.(kml|geojson)$/i), tables.length > 0 ? [] : ending(/\.json$/i)].find(
    ({ length }) => length > 0,
  );
  if (layers) {
    const features: RawFeature[][] = [];
    let count = 0;
    for (const [path, bytes] of layers) {
      const layer = await (layers === shapefiles
        ? reading('shapefile', () => readShapefile(archive, path, bytes))
        : readFeatures(textOf(bytes)));
      checkLimit('rows', (count += layer.length));
      features.push(layer);
    }
    return {
      ...tableOfFeatures(features.flat()),
      notes: layers.length > 1 ? [`The ${layers.length} layers were read as one.`] : [],
    };
  }
  if (tables.length === 1) return readDelimited(textOf(tables[0][1]), kind);
  if (tables.length > 1) throw new FileError('The zip holds several tables. Unpack it, and import them one at a time.');
  if (archive.has('content.xml')) throw new FileError('This is an OpenDocument file. Save it as .xlsx or CSV.');
  throw new FileError(ending(/\.dbf$/i).length > 0 ? ZIP_IT : 'The zip holds no shapefile, KML, GeoJSON or CSV.');
}

/** The format is told from the content, as names mislead: GeoJSON often ends in .json, and CSV in .txt or .xls. */
export async function readFile(bytes: Buffer, kind: Kind, sheet?: string): Promise<Table> {
  if (bytes.length === 0) throw new FileError('The file is empty.');
  const start = bytes.toString('latin1', 0, 16);
  const advice = ADVICE.find(([signature]) => start.startsWith(signature));
  if (advice) throw new FileError(advice[1]);
  if (/^PK[\x03\x05]/.test(start)) {
    return readArchive(await reading('file', () => unpack(bytes)), kind, sheet);
  }
  const text = await reading('text', () => textOf(bytes));
  return isMarkup(text) ? tableOfFeatures(await readFeatures(text)) : readDelimited(text, kind);
}

import { Uint8ArrayReader, ZipReader, type FileEntry } from '@zip.js/zip.js';
import { sumBy } from 'es-toolkit';

import { checkLimit, FileError, MAX_UNPACKED_BYTES, megabytes } from '@/domain/imports/limits';

import { parsing } from './faults';

/** Contents by path. */
export type Archive = Map<string, Buffer>;

const WANTED = /\.(xml|rels|kml|gpx|shp|dbf|prj|cpg|(geo)?json|[ct]sv)$/i;
const MACOS_EXTRAS = /(^|\/)(__MACOSX\/|\._)/;

/** Windows PowerShell writes backslashes. */
function pathOf(entry: FileEntry): string {
  return entry.filename.replaceAll('\\', '/');
}

async function wantedEntries(bytes: Buffer): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  let count = 0;
  for await (const entry of new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntriesGenerator()) {
    count++;
    checkLimit('files inside it', count);
    if (!entry.directory && WANTED.test(pathOf(entry)) && !MACOS_EXTRAS.test(pathOf(entry))) entries.push(entry);
  }
  return entries;
}

/** Sizes are checked before anything is unpacked, and the reader stops at an entry that outgrows its stated size. */
export async function unpack(bytes: Buffer): Promise<Archive> {
  const entries = await parsing('file', () => wantedEntries(bytes));
  const size = sumBy(entries, (entry) => entry.uncompressedSize);
  if (size > MAX_UNPACKED_BYTES)
    throw new FileError(
      `The file unpacks to ${megabytes(size)}, and the limit is ${megabytes(MAX_UNPACKED_BYTES)}. Split it.`,
    );

  const archive: Archive = new Map();
  for (const entry of entries) {
    if (entry.encrypted) throw new FileError('The file is protected by a password. Save it without one.');
    const content = await parsing('file', () => entry.arrayBuffer({ checkSignature: true }));
    archive.set(pathOf(entry), Buffer.from(content));
  }
  return archive;
}

/** A copy of a workbook's archive, with the XML of each sheet changed. */
export function withSheetsEdited(archive: Archive, edit: (xml: string) => string): Archive {
  return new Map(
    Array.from(archive, ([path, bytes]) => [
      path,
      path.startsWith('xl/worksheets/') ? Buffer.from(edit(bytes.toString())) : bytes,
    ]),
  );
}

import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import { sumBy } from 'es-toolkit';
import { fromBufferPromise, type Entry } from 'yauzl';

import { checkLimit, FileError, MAX_UNPACKED_BYTES, megabytes } from '@/domain/imports/limits';

/** Contents by path. */
export type Archive = Map<string, Buffer>;

const WANTED = /\.(xml|rels|kml|shp|dbf|prj|cpg|(geo)?json|[ct]sv)$/i;
const MACOS_EXTRAS = /(^|\/)(__MACOSX\/|\._)/;

/** Sizes are checked before anything is unpacked, and the reader stops at an entry that outgrows its stated size. */
export async function unpack(bytes: Buffer): Promise<Archive> {
  const zip = await fromBufferPromise(bytes);
  checkLimit('files inside it', zip.entryCount);
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) {
    if (WANTED.test(entry.fileName) && !MACOS_EXTRAS.test(entry.fileName)) entries.push(entry);
  }
  const size = sumBy(entries, (entry) => entry.uncompressedSize);
  if (size > MAX_UNPACKED_BYTES)
    throw new FileError(
      `The file unpacks to ${megabytes(size)}, and the limit is ${megabytes(MAX_UNPACKED_BYTES)}. Split it.`,
    );

  const archive: Archive = new Map();
  for (const entry of entries) {
    if (entry.isEncrypted()) throw new FileError('The file is protected by a password. Save it without one.');
    const content = await buffer(await zip.openReadStreamPromise(entry));
    if (crc32(content) !== entry.crc32) throw new Error(`${entry.fileName} fails its checksum`);
    archive.set(entry.fileName, content);
  }
  return archive;
}

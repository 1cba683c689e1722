// Rows of readings shrink about twentyfold. Stored plain, they would keep the writer that ingest needs busy instead.
import { pipeline, Readable, type Transform } from 'node:stream';
import { createGunzip, createGzip, type Gzip } from 'node:zlib';

export type Content = AsyncIterable<Uint8Array | string> | Iterable<Uint8Array>;

/** A failure reaches whoever reads the result, so the callback has nothing to do. */
function through<Step extends Transform>(content: Content, step: Step): Step {
  pipeline(Readable.from(content, { highWaterMark: 1 }), step, () => {});
  return step;
}

export function pack(content: Content): Gzip {
  return through(content, createGzip({ level: 4 }));
}

export function unpack(content: Content): Readable {
  return through(content, createGunzip());
}

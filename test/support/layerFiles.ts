import { crc32, deflateSync } from 'node:zlib';

import Sqlite from 'better-sqlite3';

/** A PNG of one colour. */
export function png(width: number, height: number, rgb = [200, 40, 160]) {
  const word = (value: number) => Buffer.from(new Uint32Array([value]).buffer).reverse();
  const part = (type: string, ...data: Buffer[]) => {
    const body = Buffer.concat([Buffer.from(type), ...data]);
    return Buffer.concat([word(body.length - 4), body, word(crc32(body))]);
  };
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    part('IHDR', word(width), word(height), Buffer.from([1, 3, 0, 0, 0])),
    part('PLTE', Buffer.from(rgb)),
    part('IDAT', deflateSync(Buffer.alloc((Math.ceil(width / 8) + 1) * height))),
    part('IEND'),
  ]);
}

/** Rows are as the format stores them, counted from the south. */
export function mbTiles(tiles: [z: number, column: number, row: number, bytes: Buffer][], metadata = {}) {
  const file = new Sqlite(':memory:');
  file.exec(
    'create table metadata (name, value); create table tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data)',
  );
  for (const entry of Object.entries(metadata)) file.prepare('insert into metadata values (?, ?)').run(entry);
  for (const tile of tiles) file.prepare('insert into tiles values (?, ?, ?, ?)').run(tile);
  return file.serialize();
}

/** Version 3, uncompressed: the root points to one leaf, whose one entry stands for a run of tiles from number 1 on. */
export function pmTiles(tile: Buffer, runLength: number, compression = 1) {
  const leaf = Buffer.from([1, 1, runLength, tile.length, 1]);
  const root = Buffer.from([1, 1, 0, leaf.length, 1]);
  const sections = [root, Buffer.from('{"attribution":"District council"}'), leaf, tile];
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  sections.reduce((offset, section, index) => {
    header.writeUInt32LE(offset, 8 + 16 * index);
    header.writeUInt32LE(section.length, 16 + 16 * index);
    return offset + section.length;
  }, header.length);
  header.set([1, 1, compression, 1], 96);
  return Buffer.concat([header, ...sections]);
}

export function uploadLayer(admin, file: Buffer, query = {}) {
  return admin.send('POST', `/layers?${new URLSearchParams({ name: 'Drone photo', site_id: 'all', ...query })}`, file);
}

import Sqlite from 'better-sqlite3';

import { Refusal, type Pack, type PackTile } from './pack';

export function openMbTiles(path: string): Pack {
  const file = new Sqlite(path, { readonly: true });
  file.pragma('trusted_schema = off');
  const tables = file.prepare('select lower(name) from sqlite_schema').pluck().all();
  if (!tables.includes('tiles')) throw new Refusal('This SQLite file is not an MBTiles pack: it has no tiles table');
  return {
    attribution:
      tables.includes('metadata') &&
      file.prepare("select value from metadata where name = 'attribution'").pluck().get(),
    // MBTiles counts rows from the south.
    tiles: file
      .prepare<[], PackTile>(
        `select zoom_level as z, tile_column as x, (1 << zoom_level) - 1 - tile_row as y, cast(tile_data as blob) as bytes
         from tiles where tile_data is not null`,
      )
      .iterate(),
  };
}

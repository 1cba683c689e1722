import { mapValues } from 'es-toolkit';
import { Migrator, sql } from 'kysely';

import { MIGRATIONS } from '@/api/migrations';

import { StartupError } from '../startupError';
import type { Db, Engine } from './types';

export async function migrate(engine: Engine): Promise<void> {
  const migrations = mapValues(MIGRATIONS, (script) => ({
    async up(db: Db) {
      const portable = engine.name === 'sqlite' ? script : script.replaceAll(' without rowid', '');
      for (const statement of portable.split(/;$/m).filter((text) => text.trim())) await sql.raw(statement).execute(db);
    },
  }));
  const { error } = await new Migrator({
    db: engine.writer,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new StartupError('This database was written by a newer release of Lapwing. Upgrade Lapwing to open it.');
  }
  if (error) throw error;
}

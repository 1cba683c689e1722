import { mapValues } from 'es-toolkit';
import { Migrator, sql } from 'kysely';

import { MIGRATIONS } from '@/api/migrations';

import { StartupError } from '../startupError';
import type { Db, Engine, EngineName } from './types';

const ONLY_POSTGRES = /\s?\[postgres:([^\]]*)\]/g;

export function statementsOf(script: string, engine: EngineName): string[] {
  const own =
    engine === 'sqlite'
      ? script.replace(ONLY_POSTGRES, '')
      : script.replace(ONLY_POSTGRES, '$1').replaceAll(' without rowid', '');
  return own.split(/;$/m).filter((text) => text.trim());
}

export async function migrate(engine: Engine): Promise<void> {
  const migrations = mapValues(MIGRATIONS, (script) => ({
    async up(db: Db) {
      for (const statement of statementsOf(script, engine.name)) await sql.raw(statement).execute(db);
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

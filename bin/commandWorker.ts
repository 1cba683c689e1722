import { program } from 'commander';
import { throttle } from 'es-toolkit';

import { resetPassword } from '@/api/accounts/passwords';
import type { OnProgress } from '@/api/operations/copy';
import { backUp, compact, restore, transfer, withExistingDatabase } from '@/api/operations/transfers';
import { locationOf } from '@/api/platform/database/open';
import { readSettings } from '@/api/platform/settings';
import { StartupError } from '@/api/platform/startupError';
import { countOf, withThousands } from '@/domain/measures/format';
import { SECOND } from '@/domain/time';
import { description, version } from '@/package.json';

import { serve } from './serve';

const REPLACE = ['--replace', 'overwrite a database that already holds data'] as const;

const megabytes = (bytes: number): string => `${withThousands(Math.ceil(bytes / 1e6))} MB`;

const printProgress: OnProgress = (table, copied, total) =>
  console.log(`${table}: ${withThousands(copied)} of ${countOf(total, 'row')}`);
const printNowAndThen = throttle(printProgress, 2 * SECOND, { edges: ['leading'] });
const onProgress: OnProgress = (table, copied, total) =>
  (copied === total ? printProgress : printNowAndThen)(table, copied, total);

program
  .name('lapwing')
  .description(`${description}.\nSettings come from the environment or a .env file; see .env.example.`)
  .version(version);

program.command('serve').description('serve the API and the web app').action(serve);

program
  .command('backup <file>')
  .description('write all data to one file, also while the server runs')
  .action(async (file: string) => {
    await backUp(locationOf(readSettings(process.env)), file, onProgress);
    console.log(`Backed up to ${file}.`);
  });

program
  .command('restore <file>')
  .description('load a backup into the configured database')
  .option(...REPLACE)
  .action(async (file: string, { replace }: { replace?: boolean }) => {
    const settings = readSettings(process.env);
    const rows = await restore(file, locationOf(settings), settings.dataDir, { onProgress, replace });
    console.log(`Restored ${countOf(rows, 'row')}. The counts match.`);
  });

program
  .command('move-to-postgres')
  .description('copy the SQLite data in LAPWING_DATA_DIR into the database in DATABASE_URL')
  .option(...REPLACE)
  .action(async ({ replace }: { replace?: boolean }) => {
    const { databaseUrl, dataDir } = readSettings(process.env);
    if (!databaseUrl) throw new StartupError('Set DATABASE_URL to the PostgreSQL database that is to take the data.');
    const rows = await transfer(locationOf({ dataDir }), { url: databaseUrl }, { onProgress, replace });
    console.log(`Copied ${countOf(rows, 'row')}. The counts match. Start the server with DATABASE_URL set.`);
  });

program
  .command('compact')
  .description('give the unused space of a SQLite database back to the disk; stop the server first')
  .action(async () => {
    const [before, after] = (await compact(locationOf(readSettings(process.env)))).map(megabytes);
    console.log(before === after ? 'There is little to give back.' : `Compacted from ${before} to ${after}.`);
  });

program
  .command('reset-password <email>')
  .description('give an account a new password and sign it out everywhere')
  .action(async (email: string) => {
    const password = await withExistingDatabase(locationOf(readSettings(process.env)), (database) =>
      resetPassword(database, email.trim().toLowerCase()),
    );
    if (!password) throw new StartupError(`No account has the address ${email}.`);
    console.log(`The new password of ${email} is ${password}`);
  });

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // A fault of the system or the database has a code, and a message that says enough.
  console.error(error instanceof StartupError || error.code ? `lapwing: ${error.message}` : error);
  process.exit(1);
});

#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { program } from 'commander';

import { readSettings } from '@/api/platform/settings';
import { StartupError } from '@/api/platform/startupError';
import { startServer } from '@/api/server';
import { description, version } from '@/package.json';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer({ settings, adapters: {}, webDirectory: join(__dirname, '../web') });
  console.log(`Lapwing is ready at ${server.services.publicUrl}/app/`);
  if (!settings.publicUrl) {
    console.log(
      'Only this computer can reach it. To open it to phones and devices, start it with ' +
        `LAPWING_HOST=0.0.0.0 and LAPWING_PUBLIC_URL=http://THIS-COMPUTER:${server.port}`,
    );
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop().then(() => process.exit()));
}

if (existsSync('.env')) process.loadEnvFile();
program.name('lapwing').description(description).version(version);
program.command('serve').description('serve the API and the web app').action(serve);
program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? `lapwing: ${error.message}` : error);
  process.exit(1);
});

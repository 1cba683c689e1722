import { join } from 'node:path';
import { parentPort } from 'node:worker_threads';

import { issueSetupLink } from '@/api/accounts/admission';
import { readSettings } from '@/api/platform/settings';
import { startServer } from '@/api/server';

import { loadAdapters } from './adapters';

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer({
    settings,
    adapters: await loadAdapters(process.env),
    webDirectory: join(__dirname, '../web'),
  });
  parentPort?.on('message', () => void server.stop().then(() => process.exit())).postMessage(['SIGINT', 'SIGTERM']);
  const setupLink = await issueSetupLink(server.services);
  console.log(`Lapwing is ready at ${server.services.publicUrl}/app/`);
  if (setupLink) console.log(`Make the first account with this link, and show it to nobody else: ${setupLink}`);
  if (!settings.publicUrl) {
    console.log(
      'Only this computer can reach it. To open it to phones and devices, start it with ' +
        `LAPWING_HOST=0.0.0.0 and LAPWING_PUBLIC_URL=http://THIS-COMPUTER:${server.port}`,
    );
  }
}

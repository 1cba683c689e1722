import { createInterface } from 'node:readline';

import { pick } from 'es-toolkit';
import * as z from 'zod';

import { parseEnvironment, readSettings, type Environment } from '@/api/platform/settings';
import type { NotificationPolicy } from '@/domain/alerts/schemas';
import { DAY, SECOND } from '@/domain/time';

import { localWeather } from '../localWeather';
import { startFromSource } from '../sourceServer';
import { addEstate, addGroups } from './estate';
import { playHistory, WEEK } from './history';
import { NETWORK_MODES, startNetwork } from './network';
import { printMail, printMessages } from './outbox';
import { addPeople } from './people';
import { keepReporting } from './simulator';
import { addDashboards, addEvents, respondToAlerts } from './work';

const modeField = z.enum(NETWORK_MODES, 'must be normal, delay or fail');
const SWITCH_HELP = 'Type delay, fail or normal to change the connection.';

async function main(): Promise<void> {
  // Only where to listen is taken from the environment, so the demo can never reach a real database or mail server.
  const { host, port, publicUrl } = readSettings(
    pick<Environment, string>(process.env, ['PORT', 'LAPWING_HOST', 'LAPWING_PUBLIC_URL']),
  );
  const network = await startNetwork({ host, port });
  network.setMode(parseEnvironment(z.object({ DEMO_NETWORK: modeField.default('normal') }), process.env).DEMO_NETWORK);

  console.log('Filling the demo with a week of readings…');
  const startedAt = Date.now();
  let pastTime: number | undefined = startedAt - WEEK;
  let ready = false;
  const print = (text: string): void => void (ready && console.log(text));
  const server = await startFromSource(
    {
      PORT: '0',
      LAPWING_DATA_DIR: ':memory:',
      LAPWING_PUBLIC_URL: publicUrl ?? `http://localhost:${network.port}`,
      LAPWING_SMTP_URL: await printMail(print),
      LAPWING_SIGNUP: 'open',
      LAPWING_LOG_LEVEL: 'warn',
    },
    { now: () => pastTime ?? Date.now(), adapters: { ...printMessages(print), weather: localWeather() } },
  );
  async function moveClockTo(time: number | undefined): Promise<void> {
    await server.jobs.settle();
    pastTime = time;
  }

  const { admin, operator } = await addPeople(`http://127.0.0.1:${server.port}`);
  const policy: NotificationPolicy = {
    notify: ['sms', 'widget'],
    recipient_user_ids: [admin.userId, operator.userId],
    repeat_s: DAY / SECOND,
  };
  const devices = await addEstate(admin, policy, startedAt);
  await addGroups(admin, policy, devices);
  const history = await playHistory(admin, devices, startedAt, moveClockTo);
  await moveClockTo(undefined);
  for (const work of [respondToAlerts, addEvents, addDashboards])
    await work({ admin, operator, devices, now: startedAt });
  keepReporting(devices);

  ready = true;
  network.openTo(server.port);
  console.log(`The demo is ready at ${server.services.publicUrl}/app/ with ${devices.length} devices.`);
  console.log(`Its logins are in dev/README.md. ${SWITCH_HELP}`);
  createInterface({ input: process.stdin }).on('line', (line) => {
    const { data: mode } = modeField.safeParse(line.trim());
    if (mode) network.setMode(mode);
    console.log(mode ? `Connection: ${mode}` : SWITCH_HELP);
  });
  await history.sendSeasons();
  console.log("The rest of the season's readings are in.");
}

main().catch((error: Error) => {
  console.error(`The demo could not start: ${error.message}`);
  process.exit(1);
});

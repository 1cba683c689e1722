import { setTimeout as sleep } from 'node:timers/promises';

import { range } from 'es-toolkit';

import { MINUTE } from '@/domain/time';

import { startMailbox } from '../support/mailbox';
import { spawnTestServer } from '../support/process';
import { stopAfter } from '../support/stopAfter';
import { startWatchedFleet } from '../support/watchedFleet';

const KILLS = Number(process.env.CHAOS_KILLS ?? 100);
jest.setTimeout((KILLS + 3) * MINUTE);

test(`${KILLS} times kill -9 under load loses no reading, and misses or doubles no alert`, async () => {
  const mailbox = stopAfter(await startMailbox());
  const server = stopAfter(await spawnTestServer({ LAPWING_SMTP_URL: mailbox.url, LAPWING_EMAILS_PER_HOUR: '100000' }));
  const fleet = await startWatchedFleet(server);
  for (const round of range(KILLS)) {
    await fleet.flowing();
    await sleep((round * 137) % 400);
    await server.kill();
    await server.start();
  }
  await fleet.stopAndVerify();
});

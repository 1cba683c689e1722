import { setTimeout as sleep } from 'node:timers/promises';

import { range } from 'es-toolkit';

import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { addDevice } from '../support/things';
import { startTraffic } from '../support/traffic';

test('after kill -9 during ingest, every acknowledged reading is there, once', async () => {
  const server = await spawnTestServer();
  try {
    const admin = await newAdmin(server);
    const traffic = startTraffic([server.url], await Promise.all(range(12).map(() => addDevice(admin))));
    for (const pause of [0, 7, 19, 43]) {
      await traffic.flowing();
      await sleep(pause);
      await server.kill();
      await server.start();
    }
    await traffic.stopAndVerify(admin);
  } finally {
    await server.stop();
  }
});

import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';

import { range } from 'es-toolkit';

import { askStorage } from '@/dev/storage';
import { csvFile } from '@/domain/csv';
import { MINUTE } from '@/domain/time';

import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';
import { startTraffic } from '../support/traffic';
import { eventually } from '../support/waiting';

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

describe('an import that kill -9 cuts short', () => {
  const ROWS = 2000;
  const file = csvFile(
    ['Name', 'Latitude', 'Longitude', 'Site', 'Template'],
    range(ROWS).map((row) => [`Probe ${row}`, -34 - row / 100_000, 142, 'Orchard', 'Soil probe']),
  );
  const send = (admin) => admin.send('POST', '/imports/devices', file, { 'Idempotency-Key': 'probes' });

  async function progressOf({ env }) {
    const [counts] = await askStorage(
      env,
      'select count(*) as devices, count(distinct name) as names, (select count(*) from plans) as plans from devices',
    );
    return { devices: Number(counts.devices), names: Number(counts.names), plans: Number(counts.plans) };
  }

  async function restartMidway() {
    const server = stopAfter(await spawnTestServer());
    const admin = await newAdmin(server);
    const answer = send(admin).catch(() => 'cut off');
    await eventually(async () => assert((await progressOf(server)).devices > 0), MINUTE);
    await server.kill();
    expect(await answer).toBe('cut off');
    expect((await progressOf(server)).devices).toBeLessThan(ROWS);
    await server.start();
    return { server, admin };
  }

  test('is finished by itself after the restart, with each device once', async () => {
    const { server } = await restartMidway();
    await eventually(async () => assert.equal((await progressOf(server)).plans, 0), MINUTE);
    expect(await progressOf(server)).toEqual({ devices: ROWS, names: ROWS, plans: 0 });
  });

  test('is complete by the time that a repeat of its request is answered', async () => {
    const { server, admin } = await restartMidway();
    expect(await send(admin)).toMatchObject({ status: 200, body: { created: ROWS } });
    expect(await progressOf(server)).toEqual({ devices: ROWS, names: ROWS, plans: 0 });
  });
});

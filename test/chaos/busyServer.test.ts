import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';

import { range } from 'es-toolkit';

import { Client } from '@/dev/client';
import { DAY, MINUTE, SECOND, toIso } from '@/domain/time';

import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

const METRICS_TOKEN = 'a-token-for-the-metrics';
const READINGS_A_MESSAGE = 700;
jest.setTimeout(10 * MINUTE);

test('a server that is killed or stopped while readings have their own thread loses and doubles nothing', async () => {
  const server = stopAfter(await spawnTestServer({ LAPWING_METRICS_TOKEN: METRICS_TOKEN }));
  const admin = await newAdmin(server);
  const devices = await Promise.all(range(4).map(() => addDevice(admin)));
  const first = Date.now() - 300 * DAY;
  let stopping = false;

  async function flood(device) {
    let count = 0;
    for (; !stopping; count += READINGS_A_MESSAGE) {
      const times = range(count, count + READINGS_A_MESSAGE).map((index) => first + index * SECOND);
      const readings = times.map((ts) => ({ channel: 'moisture', value: 25, ts }));
      await eventually(async () => assert.equal((await device.send({ readings })).status, 200), MINUTE);
    }
    return count;
  }
  const floods = devices.map(flood);
  const metrics = async () => String(await new Client(server.url, METRICS_TOKEN).get('/metrics'));
  try {
    for (const signal of ['SIGKILL', 'SIGTERM', 'SIGKILL'] as const) {
      await eventually(async () => expect(await metrics()).toContain('\nlapwing_ingest_thread 1'), MINUTE);
      await sleep(SECOND / 2);
      await server.kill(signal);
      await server.start();
    }
  } finally {
    stopping = true;
  }

  for (const [index, { channels }] of devices.entries()) {
    const count = await floods[index];
    const period = `from=${toIso(first)}&to=${toIso(Date.now())}`;
    expect(await admin.get(`/channels/${channels[0].id}/stats?${period}`)).toMatchObject({ count });
  }
});

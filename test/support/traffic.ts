import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';

import { range, sum, sumBy } from 'es-toolkit';

import { Client } from '@/dev/client';
import { HOUR, toIso } from '@/domain/time';

import { rawReadings } from './readings';
import { eventually } from './waiting';

const BATCH_SIZES = [1, 4, 30, 2, 90];
const STEP_MS = 10;

/** The reading numbered `index`. It is below 20 for five readings in every five hundred. */
const valueOf = (index: number) => (index % 500 >= 495 ? 10 : 30 + (index % 7));

export const breachesAmong = (count: number) => Math.floor((count + 4) / 500);

/** Devices that post numbered readings in turn to the given servers, and repeat a batch until it is acknowledged. */
export function startTraffic(urls: string[], devices) {
  const first = Date.now() - 12 * HOUR;
  const acknowledged = devices.map(() => 0);
  let stopping = false;

  async function report({ key }, position: number) {
    for (let batch = 0, tries = position; !stopping; batch++) {
      const indexes = range(acknowledged[position], acknowledged[position] + BATCH_SIZES[batch % BATCH_SIZES.length]);
      const readings = indexes.map((index) => ({
        channel: 'moisture',
        value: valueOf(index),
        ts: first + index * STEP_MS,
      }));
      await eventually(async () => {
        const url = urls[tries % urls.length];
        tries++;
        const { status } = await new Client(url, key).send('POST', '/ingest', { readings });
        assert.equal(status, 200);
      }, 60_000);
      acknowledged[position] += readings.length;
      await sleep(1);
    }
  }
  const reporting = Promise.allSettled(devices.map(report));

  return {
    acknowledged,
    /** Resolves once more readings have been acknowledged. */
    flowing() {
      const before = sum(acknowledged);
      return eventually(() => assert(sum(acknowledged) > before + 300), 60_000);
    },
    /** Each acknowledged reading must be there exactly once. */
    async stopAndVerify(admin: Client) {
      stopping = true;
      assert.deepEqual(
        (await reporting).filter(({ status }) => status === 'rejected'),
        [],
      );
      for (const [position, { channels }] of devices.entries()) {
        const sent = range(acknowledged[position]).map((index) => ({
          ts: first + index * STEP_MS,
          value: valueOf(index),
        }));
        assert.equal(
          JSON.stringify(await rawReadings(admin, channels[0].id, `from=${toIso(first)}`)),
          JSON.stringify(sent),
        );
        const { points } = await admin.get(
          `/channels/${channels[0].id}/readings?from=${toIso(first - HOUR)}&bucket=3600&agg=sum`,
        );
        assert.equal(
          sumBy(points, ({ value }) => value),
          sumBy(sent, ({ value }) => value),
        );
      }
    },
  };
}

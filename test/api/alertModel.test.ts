import fc from 'fast-check';

import { Client } from '@/dev/client';

import { AlertModel, anyBatch, anyPause, anyRule, INTERVAL_S, MODEL_START, readingsOf } from '../support/alertModel';
import { addRule, alertsOf, statusOf } from '../support/alerts';
import { startMailbox } from '../support/mailbox';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { POSTGRES_URL } from '../support/storage';
import { addDevice, SOIL_MOISTURE } from '../support/things';

const SEED = 20_260_311;
const [DEVICES, STEPS] = [16, 40];
const onPostgres = POSTGRES_URL ? test : test.skip;

let server, admin, mailbox, peer;
beforeEach(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({
    startAt: MODEL_START,
    env: { LAPWING_SMTP_URL: mailbox.url },
  });
  admin = await newAdmin(server);
});
afterEach(async () => {
  await peer?.stop();
  peer = undefined;
  await Promise.all([server.stop(), mailbox.stop()]);
});

/** No connection is kept open, since a restart would close it under the next request. */
async function post(url: string, device, readings) {
  const { status } = await new Client(url, device.key).send('POST', '/ingest', { readings }, { Connection: 'close' });
  expect(status).toBe(200);
}

const inOrder = (alerts) =>
  alerts.toSorted((a, b) => a.opened_at - b.opened_at || (a.resolved_at ?? Infinity) - (b.resolved_at ?? Infinity));
const spansOf = (alerts) =>
  inOrder(
    alerts.map((alert) => ({
      started_at: Date.parse(alert.started_at),
      opened_at: Date.parse(alert.opened_at),
      resolved_at: alert.resolved_at && Date.parse(alert.resolved_at),
    })),
  );

async function expectTheModelsAlerts(urls: string[], restarts: boolean) {
  const pauses = fc.sample(anyPause, { seed: SEED, numRuns: STEPS });
  const plans = fc.sample(fc.tuple(anyRule, fc.array(anyBatch, { minLength: STEPS, maxLength: STEPS })), {
    seed: SEED,
    numRuns: DEVICES,
  });
  const fleet = await Promise.all(
    plans.map(async ([rule, batches]) => {
      const device = await addDevice(admin, {
        expected_interval_s: INTERVAL_S,
        channels: [SOIL_MOISTURE, { key: 'load' }],
      });
      const onlyWhile = rule.only_while && { ...rule.only_while, channel_id: device.channels[1].id };
      await addRule(admin, device, { ...rule, only_while: onlyWhile, notify: [] });
      await addRule(admin, device, { condition: 'offline', schedule: rule.schedule, notify: [] });
      return { device, rule, batches, model: new AlertModel(rule, server.now()) };
    }),
  );

  for (const [step, { wait, down }] of pauses.entries()) {
    await (down && restarts ? server.restart(wait) : server.advance(wait));
    const now = server.now();
    await Promise.all(
      fleet.map(async ({ device, rule, batches, model }) => {
        if (down && restarts) model.startedAt = now;
        model.passTime(now);
        const readings = readingsOf(batches[step], rule, now);
        if (readings.length === 0) return;
        model.receive(readings, now);
        await post(
          urls[step % urls.length],
          device,
          readings.map(({ slot, ...reading }) => ({ channel: device.channels[slot].key, ...reading })),
        );
      }),
    );
  }

  await Promise.all([server.settle(), peer?.jobs.settle()]);
  for (const { device, model } of fleet) {
    const alerts = await alertsOf(admin, device);
    expect(spansOf(alerts.filter(({ condition }) => condition !== 'offline'))).toEqual(inOrder(model.alerts));
    expect(spansOf(alerts.filter(({ condition }) => condition === 'offline'))).toEqual(model.silences);
    expect(await statusOf(admin, device)).toBe(model.status(server.now()));
  }
  expect(pauses.filter(({ down }) => down).length).toBeGreaterThan(2);
  expect(fleet.flatMap(({ model }) => model.alerts).length).toBeGreaterThan(DEVICES);
}

test(
  'the whole pipeline gives the alerts of the reference model, across restarts',
  () => expectTheModelsAlerts([server.url], true),
  180_000,
);

onPostgres(
  'readings split between two processes give the same alerts',
  async () => {
    peer = await server.startPeer();
    await expectTheModelsAlerts([server.url, `http://127.0.0.1:${peer.port}`], false);
  },
  180_000,
);

onPostgres('two processes that race over one device open one alert and send one message', async () => {
  peer = await server.startPeer();
  const device = await addDevice(admin);
  await addRule(admin, device);
  await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      post(index % 2 ? server.url : `http://127.0.0.1:${peer.port}`, device, [
        { channel: 'moisture', ts: server.now() + index, value: 18 },
      ]),
    ),
  );
  for (const jobs of [peer.jobs, server, peer.jobs, server]) await jobs.settle();
  expect(await alertsOf(admin, device)).toHaveLength(1);
  expect(mailbox.received.filter(({ subject }) => subject.startsWith('Critical'))).toHaveLength(1);
});

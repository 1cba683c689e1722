import { createHmac } from 'node:crypto';

import { range } from 'es-toolkit';

import { BACKLOG_LIMITS } from '@/domain/integrations/webhooks';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { addRule, alertsOf } from '../support/alerts';
import { startNotifyingServer } from '../support/notifying';
import { newAdmin, newMember } from '../support/people';
import { evenly, postHistory } from '../support/readings';
import { addWebhook, ALLOW_LOOPBACK, startTarget } from '../support/target';
import { addDevice, shareSite } from '../support/things';
import { eventually } from '../support/waiting';

let rig, server, admin, device, target;
beforeAll(async () => {
  rig = await startNotifyingServer(ALLOW_LOOPBACK);
  server = rig.server;
});
afterAll(() => rig.stop());
beforeEach(async () => {
  admin = await rig.reachableAdmin();
  device = await addDevice(admin);
  target = await startTarget();
});
afterEach(async () => {
  jest.restoreAllMocks();
  for (const { id } of (await admin.get('/webhooks')).items) await admin.delete(`/webhooks/${id}`);
  target.stop();
});

const logOf = async ({ id }) => (await admin.get(`/webhooks/${id}/deliveries`)).items;
const current = ({ id }) => admin.get(`/webhooks/${id}`);
const report = (moisture, from = device) => from.report({ moisture }).then(server.settle);
async function exhaustRetries() {
  for (const retry of range(5)) await server.advance(30 * SECOND * 2 ** retry);
}

test('alerts go at once to a webhook that asks for them, as they open, are answered and resolve', async () => {
  await addWebhook(admin, target, [], { alerts: true, batch_s: 3600 });
  await addWebhook(admin, target, [device], { batch_s: 3600 });
  await addRule(admin, device, { notify: [] });
  await admin.patch('/me', { display_name: 'Ana' });
  await report(18);
  const [alert] = await alertsOf(admin, device);
  await admin.post(`/alerts/${alert.id}/acknowledge`, {});
  await server.advance(MINUTE).then(() => report(25));
  const about = { alert_id: alert.id, value: 18, unit: '%', channel: 'moisture', device_name: device.name };
  expect(target.requests.map(({ body }) => JSON.parse(body))).toMatchObject(
    [
      { event: 'opened', at: alert.opened_at },
      { event: 'acknowledged', by: 'Ana' },
      { event: 'resolved', by: null, cause: 'recovered' },
    ].map((change) => ({ type: 'alerts', readings: [], alerts: [{ ...about, ...change }] })),
  );
});

test('a batch holds the new readings of the chosen channels, signed, and later readings do not put it off', async () => {
  const webhook = await addWebhook(admin, target, [device], { batch_s: 60 });
  const first = server.now();
  await device.report({ moisture: 21, battery: 3.6 }, first);
  await device.report({ moisture: 21 }, first);
  await server.advance(59 * SECOND);
  await report(22);
  expect(target.requests).toEqual([]);
  await server.advance(SECOND);

  const [{ headers, body }] = target.requests;
  const [delivery] = await logOf(webhook);
  expect(headers['x-lapwing-signature']).toBe(
    `sha256=${createHmac('sha256', 'a shared secret').update(body).digest('hex')}`,
  );
  expect(JSON.parse(body)).toMatchObject({
    delivery_id: delivery.id,
    created_at: toIso(server.now()),
    readings: [
      { channel_id: device.channels[0].id, channel: 'moisture', ts: toIso(first), value: 21, unit: '%' },
      { value: 22 },
    ],
  });
  expect(delivery).toMatchObject({ status: 'ok', reading_count: 2, retries: 0 });
  expect(await current(webhook)).toMatchObject({ last_status: 200, name: `127.0.0.1:${target.port}` });
  expect(JSON.stringify([webhook, await admin.get('/webhooks')])).not.toContain('secret');
});

test('a failing delivery is retried five times with doubling delays, across a restart, and then follows with the next', async () => {
  const webhook = await addWebhook(admin, target, [device]);
  target.status = 500;
  await report(18);
  await server.restart();
  for (const retry of range(5)) {
    await server.advance(30 * SECOND * 2 ** retry - 1);
    expect(target.requests).toHaveLength(retry + 1);
    await server.advance(1);
  }
  await server.advance(MINUTE);
  expect(target.requests.map(({ body }) => body)).toEqual(Array(6).fill(target.requests[0].body));
  expect(await logOf(webhook)).toMatchObject([
    { status: 'failed', retries: 5, attempts: Array(6).fill({ status: 500 }) },
  ]);

  target.status = 200;
  await report(19);
  expect(target.values()).toEqual([18, 19]);
  expect(await current(webhook)).toMatchObject({ last_status: 200, failing_since: null });
});

test.each([
  ['a rest', () => server.advance(15 * MINUTE)],
  ['a good test', ({ id }) => admin.post(`/webhooks/${id}/test`).then(server.settle)],
])('without new readings, a recovered target gets the old ones after %s', async (_what, act) => {
  const webhook = await addWebhook(admin, target, [device]);
  target.status = 503;
  await report(18);
  await exhaustRetries();
  target.status = 200;
  await act(webhook);
  expect(target.values()).toEqual([18]);
});

test('24 hours of failures disable it and tell only the admins, once; enabling it sends what has waited', async () => {
  const operator = await newMember(admin, 'operator');
  const webhook = await addWebhook(admin, target, [device], { name: 'Pivot control' });
  target.status = 500;
  await report(18);
  for (const [wait, enabled] of [
    [23 * HOUR, true],
    [HOUR, false],
  ]) {
    await exhaustRetries();
    await server.advance(wait);
    await exhaustRetries();
    expect((await current(webhook)).enabled).toBe(enabled);
  }
  const tried = target.requests.length;
  await report(19);
  await server.advance(HOUR);
  expect(target.requests).toHaveLength(tried);
  expect((await admin.get('/webhooks/stopped')).items).toEqual([{ id: webhook.id, name: 'Pivot control' }]);
  expect(admin.alertMails().map(({ subject }) => subject)).toEqual(['Webhook disabled: Pivot control']);
  expect(admin.pushTitles()).toEqual(['Webhook disabled: Pivot control']);
  expect(JSON.stringify(rig.mailbox.to(operator.email))).not.toContain('Pivot control');

  target.status = 200;
  expect(await admin.patch(`/webhooks/${webhook.id}`, { enabled: true })).toMatchObject({
    stopped_at: null,
    batch_s: 0,
    name: 'Pivot control',
  });
  await server.settle();
  expect(target.values()).toEqual([18, 19]);
});

test('a backlog goes out in order, a thousand at a time, without what is beyond its limits', async () => {
  jest.replaceProperty(BACKLOG_LIMITS, 'readings', 2500);
  const webhook = await addWebhook(admin, target, [device], { enabled: false });
  await report(99);
  await server.advance(7 * DAY + HOUR);
  expect((await current(webhook)).dropped_readings).toBe(1);
  const readings = evenly(server.now(), SECOND, 3500, (index) => index / 100);
  await postHistory(device, readings);
  await server.advance(10 * MINUTE);
  expect((await admin.patch(`/webhooks/${webhook.id}`, { enabled: true })).dropped_readings).toBe(1001);
  await server.settle();
  expect(target.values()).toEqual(readings.slice(1000).map(({ value }) => value));
  expect(target.requests).toHaveLength(3);
});

test('edits and deletions take effect with the next reading, and leave nothing queued', async () => {
  const [other, doomed] = [await addDevice(admin), await addDevice(admin)];
  await report(1);
  const { id, channel_ids: chosen } = await addWebhook(admin, target, [device, doomed]);
  await report(2);
  await admin.delete(`/devices/${doomed.id}`);
  await admin.patch(`/webhooks/${id}`, { channel_ids: [chosen[1], other.channels[0].id] });
  await report(3);
  await report(4, other);
  await admin.patch(`/webhooks/${id}`, { batch_s: 60 });
  await report(5, other);
  await admin.delete(`/webhooks/${id}`);
  await report(6, other);
  await server.advance(10 * MINUTE);
  expect(target.values()).toEqual([2, 4]);
  expect(await server.services.database.read.selectFrom('webhook_backlog').selectAll().execute()).toEqual([]);
});

test('a target that never answers holds up neither ingest nor another webhook', async () => {
  const silent = await startTarget(null);
  const stuck = await addWebhook(admin, silent, [device]);
  await addWebhook(admin, target, [device]);
  await device.report({ moisture: 1 });
  await eventually(() => expect(silent.requests).toHaveLength(1));
  await device.report({ moisture: 2 });
  await eventually(() => expect(target.values()).toEqual([1, 2]));
  expect(await logOf(stuck)).toMatchObject([{ status: 'pending', attempts: [] }]);
  silent.stop();
  await server.settle();
  expect(await logOf(stuck)).toMatchObject([{ attempts: [{ status: 0, error: 'The connection was cut' }] }]);
});

test('readings of a shared site that are queued or being retried stay behind when the share ends', async () => {
  const owner = await newAdmin(server);
  const shared = await addDevice(owner);
  const share = await shareSite(owner, shared.site_id, admin);
  await addWebhook(admin, target, [device, shared]);
  await report(1, shared);
  target.status = 500;
  await report(2, shared);
  await report(3, shared);
  await report(4);
  await owner.delete(`/shares/${share.id}`);
  target.status = 200;
  await report(5, shared);
  await server.advance(MINUTE);
  expect(target.values()).toEqual([1, 4]);
});

test('a test is one logged attempt, and a redirect is a failure that is not followed', async () => {
  const webhook = await addWebhook(admin, target, [device]);
  Object.assign(target, { status: 307, headers: { Location: `${target.url}/elsewhere` } });
  const delivery = await admin.post(`/webhooks/${webhook.id}/test`);
  await server.advance(HOUR);
  expect(delivery).toMatchObject({
    type: 'test',
    status: 'failed',
    attempts: [{ status: 307, error: expect.stringContaining('redirects') }],
  });
  expect(await logOf(webhook)).toEqual([delivery]);
  expect(target.requests.map(({ url }) => url)).toEqual(['/hook']);
});

test.each([
  [{ url: 'ftp://127.0.0.1/' }, 'url', 'https://'],
  [{ url: 'http://127.0.0.2/' }, 'url', 'LAPWING_WEBHOOK_ALLOW'],
  [{ secret: '' }, 'secret', 'Enter'],
  [{ channel_ids: [] }, 'channel_ids', 'Choose'],
  [{ batch_s: -1 }, 'batch_s', '0'],
])('%j is refused when making and when changing', async (fields, field, words) => {
  const { id, url, channel_ids } = await addWebhook(admin, target, [device], { enabled: false });
  const good = { url, channel_ids, secret: 'x', enabled: false };
  for (const answer of [
    await admin.send('POST', '/webhooks', { ...good, ...fields }),
    await admin.send('PATCH', `/webhooks/${id}`, fields),
  ])
    expect(answer).toMatchObject({
      status: 400,
      body: { details: [{ field, message: expect.stringContaining(words) }] },
    });
});

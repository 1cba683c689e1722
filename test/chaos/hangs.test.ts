import { connect } from 'node:net';

import { withTimeout } from 'es-toolkit';

import { Client } from '@/dev/client';
import { MINUTE, SECOND } from '@/domain/time';

import { addRule } from '../support/alerts';
import { listen } from '../support/live';
import { startMailbox } from '../support/mailbox';
import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { startRelay } from '../support/relay';
import { roundField } from '../support/shapes';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

jest.setTimeout(5 * MINUTE);

/** Well over the five seconds that requests get, and under the shortest time-out of a sender. */
const PROMPTLY = 12 * SECOND;
const METRICS_TOKEN = 'for-counting-the-sockets';

let mailbox, mailRelay, server, admin, device;
beforeEach(async () => {
  mailbox = stopAfter(await startMailbox());
  mailRelay = stopAfter(await startRelay(mailbox.url));
  server = stopAfter(await spawnTestServer({ LAPWING_SMTP_URL: mailRelay.url, LAPWING_METRICS_TOKEN: METRICS_TOKEN }));
  admin = await newAdmin(server);
  device = await addDevice(admin, { expected_interval_s: 3600 });
  await addRule(admin, device);
  await eventually(() => expect(mailbox.received).toHaveLength(1));
});

const shutDown = () => withTimeout(() => server.kill('SIGTERM'), PROMPTLY);
const arrivesOnce = (subject: RegExp) =>
  eventually(() => expect(mailbox.received.filter((mail) => subject.test(mail.subject))).toHaveLength(1), MINUTE);

test('an alert gets through by itself after the mail server has hung', async () => {
  mailRelay.hanging = true;
  await device.report({ moisture: 18 });
  await eventually(() => expect(mailRelay.hung).toBe(1));
  mailRelay.hanging = false;
  await arrivesOnce(/^Critical/);
});

test('a mail server that hangs does not hold up a shutdown, and all mail goes out after it', async () => {
  const graph = await admin.post('/graphs', { name: 'Moisture', channel_ids: [device.channels[0].id] });
  const source = { source_type: 'graph', source_id: graph.id };
  const report = await admin.post('/reports', { ...source, name: 'Weekly', format: 'csv', recipients: [admin.email] });
  mailRelay.hanging = true;
  await device.report({ moisture: 18 });
  await admin.post(`/reports/${report.id}/run`);
  expect((await admin.send('POST', '/auth/magic-link', { email: admin.email })).body.code).toBe('mail_down');
  await eventually(() => expect(mailRelay.hung).toBe(3));
  await shutDown();
  mailRelay.hanging = false;
  await server.start();
  for (const subject of [/^Critical/, /^Weekly/]) await arrivesOnce(subject);
});

test('an app that stops reading is dropped, and the others miss nothing', async () => {
  const [stuck, healthy] = [await listen(admin), await listen(admin)];
  stuck.socket.pause();
  const area = await admin.post('/areas', { site_id: device.site_id, name: 'Pivot', geometry: roundField(50_000) });
  const metrics = new Client(server.url, METRICS_TOKEN);
  for (let edits = 0; (await metrics.get('/metrics')).includes('lapwing_live_sockets 2'); edits++) {
    expect(edits).toBeLessThan(200);
    await admin.patch(`/areas/${area.id}`, { name: `Pivot ${edits}` });
    await eventually(() => expect(healthy.upserts('areas').at(-1)?.name).toBe(`Pivot ${edits}`));
    healthy.messages.length = 0;
  }
  expect(healthy.socket.readyState).toBe(healthy.socket.OPEN);
  stuck.socket.terminate();
});

test('clients that hang do not hold up a shutdown', async () => {
  const { socket } = await listen(admin);
  socket.pause();
  for (const start of ['', 'GET /heal', 'POST /auth/login HTTP/1.1\r\nHost: lapwing\r\nContent-Length: 99\r\n\r\n{'])
    connect(Number(server.env.PORT), '127.0.0.1')
      .on('error', () => {})
      .resume()
      .write(start);
  await device.report({ moisture: 25 });
  await expect(shutDown()).resolves.toBeUndefined();
  socket.terminate();
});

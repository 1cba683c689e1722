import { SECOND, toIso } from '@/domain/time';

import { addRule, alertsOf, deliveriesOf } from '../support/alerts';
import { startMailbox } from '../support/mailbox';
import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { startRelay } from '../support/relay';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

/** On PostgreSQL a dead process's jobs wait for their lease to run out. */
const PATIENCE = 45 * SECOND;

let server, mailbox, relay, admin, device;
beforeAll(async () => {
  mailbox = await startMailbox();
  relay = await startRelay(mailbox.url);
  server = await spawnTestServer({ LAPWING_SMTP_URL: relay.url });
  admin = await newAdmin(server);
});
afterAll(async () => {
  await server.stop();
  await relay.stop();
  await mailbox.stop();
});
beforeEach(async () => {
  device = await addDevice(admin);
});

const subjects = () =>
  mailbox.received.filter(({ text }) => text.includes(device.id)).map(({ subject }) => subject.split(':')[0]);

function oneActiveAlertWith(...kinds: string[]) {
  return eventually(async () => {
    const alerts = await alertsOf(admin, device);
    expect(alerts).toMatchObject([{ state: 'active' }]);
    expect(await deliveriesOf(admin, alerts[0])).toMatchObject(kinds.map((kind) => ({ kind, status: 'sent' })));
    return alerts[0];
  }, PATIENCE);
}

test('kill -9 during a duration: the alert opens when it was due, once', async () => {
  await addRule(admin, device, { duration_s: 4 });
  const began = Date.now();
  await device.report({ moisture: 18 }, began);
  await server.kill();
  await server.start();
  expect((await oneActiveAlertWith('opened')).opened_at).toBe(toIso(began + 4 * SECOND));
  await device.report({ moisture: 18 });
  expect(await alertsOf(admin, device)).toHaveLength(1);
  expect(subjects()).toEqual(['Critical']);
});

test('kill -9 during a snooze: the alert still comes back at its end', async () => {
  await addRule(admin, device);
  await device.report({ moisture: 18 });
  const alert = await oneActiveAlertWith('opened');
  const until = Date.now() + 5 * SECOND;
  await admin.post(`/alerts/${alert.id}/snooze`, { until: toIso(until) });
  await server.kill();
  await server.start();
  await oneActiveAlertWith('opened', 'reminder');
  expect(Date.parse((await deliveriesOf(admin, alert))[1].created_at)).toBeGreaterThanOrEqual(until);
  expect(subjects()).toEqual(['Critical', 'Critical, still active']);
});

test('kill -9 during a delivery: the message is sent after the restart', async () => {
  await addRule(admin, device);
  relay.hanging = true;
  await device.report({ moisture: 18 });
  await eventually(() => expect(relay.hung).toBe(1));
  await server.kill();
  relay.hanging = false;
  await server.start();
  await oneActiveAlertWith('opened');
  expect(subjects()).toEqual(['Critical']);
});

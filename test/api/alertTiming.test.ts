import { HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { addRule, alertsOf, deliveriesOf, statusOf } from '../support/alerts';
import { startNotifyingServer } from '../support/notifying';
import { addDevice, addSite } from '../support/things';

const WHAT = 'Low soil moisture - Block 4 probe at Home Orchard';
const [OPENED, REMINDER] = [`Critical: ${WHAT}`, `Critical, still active: ${WHAT}`];

let rig, server, admin;
beforeAll(async () => {
  rig = await startNotifyingServer();
  server = rig.server;
});
afterAll(() => rig.stop());
beforeEach(async () => {
  admin = await rig.reachableAdmin();
});

async function watchedDevice(rule = {}, fields = {}) {
  const device = await addDevice(admin, { expected_interval_s: 3600, ...fields });
  const { id } = await addRule(admin, device, { notify: ['push'], repeat_s: 300, ...rule });
  return {
    ...device,
    rulePath: `/rules/${id}`,
    read: (values) => device.report(values).then(server.settle),
    respond: async (action, body) => admin.post(`/alerts/${(await alertsOf(admin, device)).at(-1).id}/${action}`, body),
    maintain: (until) => admin.patch(`/devices/${device.id}`, { maintenance_until: toIso(until) }).then(server.settle),
  };
}

async function siteOf(count: number, rule) {
  const fields = { site_id: (await addSite(admin)).id, expected_interval_s: 60 };
  return Promise.all(Array.from({ length: count }, () => watchedDevice({ repeat_s: 86_400, ...rule }, fields)));
}

test('an active alert repeats, across a restart too, until it is acknowledged', async () => {
  const device = await watchedDevice();
  await device.read({ moisture: 18 });
  await server.restart(299 * SECOND);
  await server.settle();
  expect(admin.pushTitles()).toEqual([OPENED]);
  await server.advance(SECOND);
  await device.respond('acknowledge');
  await server.advance(HOUR);
  expect(admin.pushTitles()).toEqual([OPENED, REMINDER]);
});

test('a snooze is quiet to its end, and the alert is then active again', async () => {
  const device = await watchedDevice();
  await device.read({ moisture: 18 });
  await device.respond('snooze', { until: toIso(server.now() + 15 * MINUTE) });
  await server.advance(15 * MINUTE - 1);
  await device.read({ moisture: 16 });
  expect(admin.pushTitles()).toEqual([OPENED]);
  await server.advance(1);
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'active', snooze_until: null }]);
  expect(admin.pushTitles()).toEqual([OPENED, REMINDER]);
  expect(rig.senders.push.to(admin.pushToken)[1].text).toContain('Latest reading: 16.0 %');
});

test('an alert that nobody could hear of is announced when its rule gets an audience', async () => {
  const device = await watchedDevice({ notify: ['widget'] });
  await device.read({ moisture: 18 });
  for (const change of [{ notify: ['push'] }, { duration_s: 60 }])
    await admin.patch(device.rulePath, change).then(server.settle);
  expect(admin.pushTitles()).toEqual([OPENED]);
});

test('an alert that opens and resolves within one batch sends one message', async () => {
  const device = await watchedDevice();
  await device.send({
    readings: [25, 18, 17, 24].map((value, index) => ({
      channel: 'moisture',
      value,
      ts: server.now() - (4 - index) * MINUTE,
    })),
  });
  for (const wait of [0, HOUR]) await server.advance(wait);
  expect(admin.pushTitles()).toEqual([`Happened and cleared: ${WHAT}`]);
});

describe('maintenance', () => {
  test('sends nothing, and at its end announces only the alerts that are still open', async () => {
    const device = await watchedDevice();
    await device.maintain(server.now() + HOUR);
    for (const moisture of [18, 25, 18]) await server.advance(MINUTE).then(() => device.read({ moisture }));
    await server.advance(57 * MINUTE - 1);
    expect(admin.pushTitles()).toEqual([]);
    await server.advance(1);
    expect(admin.pushTitles()).toEqual([OPENED]);
    expect(await deliveriesOf(admin, (await alertsOf(admin, device))[1])).toMatchObject([
      { status: 'skipped', reason: 'The device is in maintenance' },
      { status: 'sent' },
    ]);
  });

  test('can be lengthened, and ended early', async () => {
    const device = await watchedDevice({ repeat_s: 86_400 });
    await device.read({ moisture: 18 });
    for (const length of [10 * MINUTE, HOUR]) await device.maintain(server.now() + length);
    await server.advance(20 * MINUTE);
    expect(admin.pushTitles()).toEqual([OPENED]);
    await device.maintain(null);
    expect(admin.pushTitles()).toEqual([OPENED, REMINDER]);
  });

  test('holds back the notice of a blind rule', async () => {
    const device = await watchedDevice();
    await device.maintain(server.now() + HOUR);
    await device.read({ battery: 3.6 });
    await server.advance(5 * MINUTE);
    expect(admin.pushTitles()).toEqual([]);
    await device.maintain(null);
    expect(admin.pushTitles()).toEqual([`No data: ${WHAT}`]);
  });
});

test('the recipients of a blind rule are told once each time that it goes blind', async () => {
  const device = await watchedDevice({}, { expected_interval_s: 60 });
  for (const times of [1, 2]) {
    await device.read({ moisture: 25 });
    for (let minute = 0; minute < 10; minute++) await server.advance(MINUTE).then(() => device.read({ battery: 3.6 }));
    expect(admin.pushTitles()).toEqual(Array(times).fill(`No data: ${WHAT}`));
  }
});

describe('silence', () => {
  test('a device never heard from raises no alert, and one that fails alone is told of at once', async () => {
    const [neverHeard, failing, healthy] = await siteOf(3, { condition: 'offline' });
    await failing.read({ moisture: 25 });
    for (const wait of [MINUTE, MINUTE, MINUTE, SECOND])
      await healthy.read({ moisture: 25 }).then(() => server.advance(wait));
    expect(await alertsOf(admin, neverHeard)).toEqual([]);
    expect(admin.pushTitles()).toEqual(['Critical: Not reporting - Block 4 probe at Home Orchard']);
  });

  test('devices of one site that go silent together make one message, though they reported at different seconds', async () => {
    const devices = await siteOf(4, { condition: 'offline' });
    for (const device of devices) await device.read({ moisture: 25 }).then(() => server.advance(15 * SECOND));
    for (let step = 0; step < 20; step++) await server.advance(10 * SECOND);
    expect(admin.pushTitles()).toEqual(['Critical: Not reporting - 4 devices at Home Orchard']);
    for (const device of devices)
      expect(await deliveriesOf(admin, (await alertsOf(admin, device))[0])).toMatchObject([{ status: 'sent' }]);
  });

  test('a restart after an hour down shows devices offline at once, but tells only of those that stay silent', async () => {
    const [dead, ...alive] = await siteOf(8, { condition: 'offline' });
    for (const device of [dead, ...alive]) await device.read({ moisture: 25 });
    await server.restart(HOUR);
    await server.advance(59 * SECOND);
    expect(await statusOf(admin, alive[0])).toBe('offline');
    for (const device of alive) await device.read({ moisture: 25 });
    await server.advance(SECOND);
    expect((await admin.get('/alerts')).items).toMatchObject([{ device_id: dead.id }]);
    expect(admin.pushTitles()).toHaveLength(1);
  });
});

test('many alerts of one name at one site at once share a message', async () => {
  for (const device of await siteOf(25, { duration_s: 60 })) await device.report({ moisture: 18 });
  await server.advance(MINUTE);
  expect(rig.senders.push.to(admin.pushToken)).toMatchObject([
    { title: 'Critical: Low soil moisture - 25 devices at Home Orchard', text: expect.stringMatching(/And 5 more\.$/) },
  ]);
});

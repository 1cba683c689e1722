import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { addRule, alertsOf, statusOf } from '../support/alerts';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, shareSite } from '../support/things';

let server, admin, device, path;
beforeAll(async () => {
  server = await startTestServer();
  admin = await newAdmin(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
  device = await addDevice(admin, { expected_interval_s: 3600 });
  await addRule(admin, device, { duration_s: 60 });
  await device.report({ moisture: 18 });
  await server.advance(MINUTE);
  path = `/alerts/${(await alertsOf(admin, device))[0].id}`;
});

async function recover() {
  for (const step of [SECOND, MINUTE]) {
    await server.advance(step);
    await device.report({ moisture: 25 });
  }
}

test('acknowledging keeps the pin red, and names the first to respond', async () => {
  const operator = await newMember(admin, 'operator');
  await operator.post(`${path}/acknowledge`);
  expect(await admin.post(`${path}/acknowledge`)).toMatchObject({ state: 'acknowledged', ack_by: operator.userId });
  expect(await statusOf(admin, device)).toBe('alarm');
});

test('a late response never reopens a resolved alert, but a late note is kept', async () => {
  await recover();
  const resolved = await admin.get(path);
  expect(resolved.state).toBe('resolved');
  expect(await admin.post(`${path}/acknowledge`)).toEqual(resolved);
  expect(await admin.post(`${path}/snooze`, { until: toIso(server.now() + HOUR) })).toEqual(resolved);
  expect(await admin.post(`${path}/resolve`, { note: 'Watered' })).toEqual({
    ...resolved,
    note: 'Watered',
    warnings: [],
  });
});

test('a snooze that ran out on its way changes nothing, and an endless one is refused', async () => {
  expect((await admin.post(`${path}/snooze`, { until: toIso(server.now()) })).state).toBe('active');
  expect((await admin.send('POST', `${path}/snooze`, { until: toIso(server.now() + 32 * DAY) })).status).toBe(400);
});

test('an alert that recovers during its snooze stays resolved', async () => {
  await admin.post(`${path}/snooze`, { until: toIso(server.now() + 15 * MINUTE) });
  await recover();
  await server.advance(15 * MINUTE);
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'resolved', snooze_until: null }]);
});

test('resolving by hand warns while the condition holds, and the next breach opens a new alert at once', async () => {
  expect(await admin.post(`${path}/resolve`, { note: 'Valve opened' })).toMatchObject({
    state: 'resolved',
    note: 'Valve opened',
    warnings: [expect.stringContaining('still holds')],
  });
  await server.advance(5 * MINUTE);
  expect(await statusOf(admin, device)).toBe('ok');
  await device.report({ moisture: 17 });
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'resolved' }, { state: 'active', value: 17 }]);
  expect((await admin.get(`/alerts?site_id=${device.site_id}&state=active`)).items).toHaveLength(1);
});

test('archiving a device closes its alerts', async () => {
  await admin.patch(`/devices/${device.id}`, { archived: true });
  expect((await admin.get(path)).state).toBe('resolved');
});

test('a share shows the state of an alert and nothing of its people; only its own operators respond', async () => {
  await admin.post(`${path}/acknowledge`);
  const partner = await newAdmin(server);
  await shareSite(admin, device.site_id, partner);
  expect((await partner.get('/alerts')).items).toMatchObject([
    { state: 'acknowledged', rule_id: null, ack_by: null, ack_by_name: null },
  ]);
  expect((await partner.send('GET', `${path}/deliveries`)).status).toBe(404);

  const body = { until: toIso(server.now() + HOUR) };
  for (const [person, status] of [
    [partner, 403],
    [await newMember(admin, 'viewer'), 403],
    [await newAdmin(server), 404],
  ])
    for (const action of ['acknowledge', 'snooze', 'resolve'])
      expect((await person.send('POST', `${path}/${action}`, body)).status).toBe(status);
  const elsewhere = await newMember(admin, 'viewer', [(await addDevice(admin)).site_id]);
  expect((await elsewhere.get('/alerts')).items).toEqual([]);
});

import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { addRule, alertsOf, deliveriesOf, givePhone } from '../support/alerts';
import { startNotifyingServer } from '../support/notifying';
import { membershipPath, newMember } from '../support/people';
import { addDevice, addSite } from '../support/things';

let rig, server, senders, admin, ben, devices;
beforeAll(async () => {
  rig = await startNotifyingServer();
  ({ server, senders } = rig);
});
afterAll(() => rig.stop());
beforeEach(async () => {
  admin = await rig.reachableAdmin();
  ben = await newMember(admin, 'operator');
  Object.assign(ben, await givePhone(ben));
  await Promise.all([admin.patch('/me', { display_name: 'Ana' }), ben.patch('/me', { display_name: 'Ben' })]);
  devices = [];
});
afterEach(() => Promise.all(devices.map(({ id }) => admin.patch(`/devices/${id}`, { archived: true }))));

async function watchedDevice(rule = {}, fields = {}) {
  const device = await addDevice(admin, { expected_interval_s: 86_400, ...fields });
  devices.push(device);
  return { ...device, rule: await addRule(admin, device, { notify: ['push'], ...rule }) };
}

async function raise(rule = {}) {
  const device = await watchedDevice(rule);
  await device.report({ moisture: 18 }).then(server.settle);
  return (await alertsOf(admin, device))[0];
}

const headings = (way, address) => senders[way].to(address).map(({ title }) => title.split(':')[0]);
const reread = (alert, person = admin) => person.get(`/alerts/${alert.id}`);

describe('escalation', () => {
  const callBenThenAna = () => ({
    escalation: [
      { after_s: 1200, notify: ['voice'], recipient_user_ids: [admin.userId] },
      { after_s: 600, notify: ['voice'], recipient_user_ids: [ben.userId] },
    ],
  });

  test('goes on across a restart, shows who was told and who is next, and stops at an acknowledgement', async () => {
    const alert = await raise(callBenThenAna());
    const next = { names: ['Ben'], at: toIso(server.now() + 10 * MINUTE) };
    expect(alert.notified).toEqual({ told: ['Ana'], all_failed: false, next });
    expect((await reread(alert, await newMember(admin, 'viewer'))).notified).toBeUndefined();
    await server.restart(10 * MINUTE - 1).then(server.settle);
    expect(headings('voice', ben.phone)).toEqual([]);
    await server.advance(1);
    expect(headings('voice', ben.phone)).toEqual(['Critical, unanswered']);
    expect((await reread(alert)).notified).toMatchObject({ told: ['Ana', 'Ben'], next: { names: ['Ana'] } });
    await ben.post(`/alerts/${alert.id}/acknowledge`, {});
    await server.advance(2 * HOUR);
    expect([headings('voice', ben.phone).length, headings('voice', admin.phone)]).toEqual([1, []]);
  });

  test('is paused by a snooze, which shows who asked for it', async () => {
    const alert = await raise(callBenThenAna());
    await server.advance(4 * MINUTE);
    const snoozed = await admin.post(`/alerts/${alert.id}/snooze`, { until: toIso(server.now() + 15 * MINUTE) });
    expect(snoozed.responded_by_name).toBe('Ana');
    for (const wait of [15 * MINUTE, 6 * MINUTE - 1]) await server.advance(wait);
    expect(headings('voice', ben.phone)).toEqual([]);
    await server.advance(1);
    expect(headings('voice', ben.phone)).toHaveLength(1);
  });
});

test('a recipient who is added, and everyone when the alert is raised to critical, is told at once', async () => {
  const path = `/rules/${(await raise({ severity: 'warning' })).rule_id}`;
  await admin.patch(path, { recipient_user_ids: [admin.userId, ben.userId] }).then(server.settle);
  expect([headings('push', admin.pushToken), headings('push', ben.pushToken)]).toEqual([['Warning'], ['Warning']]);
  for (const severity of ['critical', 'info']) await admin.patch(path, { severity }).then(server.settle);
  expect(headings('push', admin.pushToken)).toEqual(['Warning', 'Critical']);
});

test('"since" is when the breach began, or when the device was last heard', async () => {
  const device = await watchedDevice({ duration_s: 1800 }, { expected_interval_s: 900 });
  await addRule(admin, device, { condition: 'offline', notify: ['push'] });
  await device.report({ moisture: 18 });
  const began = toIso(server.now());
  await server.advance(46 * MINUTE);
  expect(await alertsOf(admin, device)).toMatchObject([{ started_at: began }, { started_at: began }]);
  const [dry, silent] = senders.push.to(admin.pushToken).map(({ text }) => text.split(' since ')[1]);
  expect(dry).toBe(silent);
});

describe('a storm', () => {
  test('is told at once, and the rest in one message across sites; another name does not wait for it', async () => {
    const frosts = [];
    for (const name of 'ABCDE')
      frosts.push(await watchedDevice({ name: 'Frost' }, { site_id: (await addSite(admin, { name })).id }));
    for (const device of frosts) await device.report({ moisture: 18 }).then(server.settle);
    await raise({ name: 'Pump failed' });
    await server.advance(5 * SECOND);
    expect(admin.pushTitles()).toEqual([
      'Critical: Frost - Block 4 probe at A',
      expect.stringContaining('Pump failed'),
      'Critical: Frost - 4 devices at 4 sites',
    ]);
    const ids = (await admin.get('/alerts')).items.filter(({ name }) => name === 'Frost').map(({ id }) => id);
    await ben.post('/alerts/acknowledge', { ids });
    expect((await admin.get('/alerts?state=active')).items).toMatchObject([{ name: 'Pump failed' }]);
  });

  test('that is over is told once, and by a call only to someone who has no other way', async () => {
    await ben.patch('/me', { preferences: { push: false } });
    const device = await watchedDevice({ notify: ['push', 'voice'], recipient_user_ids: [admin.userId, ben.userId] });
    const readings = Array.from({ length: 576 }, (_, index) => ({
      channel: 'moisture',
      ts: server.now() - (575 - index) * MINUTE,
      value: index % 2 ? 21 : 19,
    }));
    await device.send({ readings });
    for (const wait of [0, HOUR]) await server.advance(wait);
    expect([headings('push', admin.pushToken), headings('voice', admin.phone), headings('voice', ben.phone)]).toEqual([
      ['Happened and cleared'],
      [],
      ['Happened and cleared'],
    ]);
  });
});

describe("a message's link", () => {
  const linkOf = (person) => /Acknowledge: (\S+)/.exec(rig.mailbox.to(person.email).at(-1).text)?.[1];
  const open = (link, method = 'GET') => fetch(server.url + new URL(link).pathname, { method });

  test('changes nothing when fetched, and acknowledges that alert as its recipient with no sign-in', async () => {
    const other = await raise();
    const alert = await raise({ name: '<b>Dry</b>', notify: ['email'], recipient_user_ids: [ben.userId] });
    const page = await (await open(linkOf(ben))).text();
    expect(page).toMatch(/&lt;b&gt;Dry.*<form method="post">/s);
    expect((await reread(alert)).state).toBe('active');
    for (let tap = 0; tap < 2; tap++) expect(await (await open(linkOf(ben), 'POST')).text()).toContain('Acknowledged');
    expect(await reread(alert)).toMatchObject({ state: 'acknowledged', ack_by_name: 'Ben' });
    expect((await reread(other)).state).toBe('active');
  });

  test('is not given to viewers, and ends with the role or after a week', async () => {
    const viewer = await newMember(admin, 'viewer');
    await server.settle();
    const everyone = [admin.userId, ben.userId, viewer.userId];
    const alert = await raise({ notify: ['email'], recipient_user_ids: everyone, repeat_s: 30 * 86_400 });
    expect(linkOf(viewer)).toBeUndefined();
    await admin.patch(await membershipPath(admin, ben), { role: 'viewer', site_ids: 'all' });
    expect((await open(linkOf(ben), 'POST')).status).toBe(404);
    await server.advance(7 * DAY);
    expect((await open(linkOf(admin), 'POST')).status).toBe(404);
    expect((await reread(alert)).state).toBe('active');
  });
});

test("an alert shows that every message failed, and its deliveries give the sender's words", async () => {
  senders.sms.refusing.add(admin.phone);
  senders.push.dead.add(admin.pushToken);
  const alert = await raise({ notify: ['sms', 'push'] });
  expect(alert.notified).toMatchObject({ told: [], all_failed: true });
  expect((await deliveriesOf(admin, alert)).map(({ reason }) => reason).sort()).toEqual([
    'A phone of Ana no longer takes push, and was removed',
    'SMS sender refused it: “No credit left for …”',
  ]);
  expect((await admin.get('/me')).user.push_tokens).toEqual([]);
  senders.sms.refusing.clear();
  await server.advance(MINUTE);
  expect((await reread(alert)).notified).toMatchObject({ told: ['Ana'], all_failed: false });
  expect(await ben.post(`/alerts/${alert.id}/resolve`, {})).toMatchObject({
    resolve_cause: 'by_hand',
    responded_by_name: 'Ben',
  });
});

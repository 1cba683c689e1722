import { once } from 'node:events';

import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { addRule, alertsOf, deliveriesOf } from '../support/alerts';
import { startNotifyingServer } from '../support/notifying';
import { inOrg, membershipPath, newMember } from '../support/people';
import { addDevice, addSite } from '../support/things';
import { eventually } from '../support/waiting';

let rig, server, senders, admin, device;
beforeAll(async () => {
  rig = await startNotifyingServer({ LAPWING_CALLS_PER_HOUR: '2' });
  ({ server, senders } = rig);
});
afterAll(() => rig.stop());
beforeEach(async () => {
  admin = await rig.reachableAdmin();
  device = await addDevice(admin, { expected_interval_s: 86_400 });
});
afterEach(() => admin.patch(`/devices/${device.id}`, { archived: true }));

async function raise(fields) {
  await addRule(admin, device, fields);
  await device.report({ moisture: 17.8 });
  await server.settle();
  return (await alertsOf(admin, device))[0];
}

test('a message says what, where, the value and since when in the time of the site, with a link', async () => {
  const alert = await raise({ notify: ['push', 'email', 'sms', 'voice'] });
  const message = {
    title: 'Critical: Low soil moisture - Block 4 probe at Home Orchard',
    text: 'Soil moisture: 17.8 %, below 20 % since 10 Mar, 16:00 GMT+11.',
    link: `${server.services.publicUrl}/app/alerts/device/${device.id}?org=${admin.orgId}`,
  };
  expect(admin.alertMails()).toMatchObject([
    { subject: message.title, text: expect.stringContaining(`${message.text}\n\n${message.link}`) },
  ]);
  expect(senders.push.to(admin.pushToken)).toMatchObject([message]);
  expect(senders.voice.to(admin.phone)).toMatchObject([message]);
  expect(senders.sms.to(admin.phone)).toMatchObject([
    { title: message.title, text: '17.8 %, below 20 % since 16:00', link: expect.stringContaining('/a/') },
  ]);
  expect((await admin.get('/notifications/push')).items).toMatchObject([message]);
  expect((await deliveriesOf(admin, alert)).map(({ status }) => status)).toEqual(['sent', 'sent', 'sent', 'sent']);
});

test('a line break in a name adds no header to the email', async () => {
  await raise({ name: 'Dry\r\nBcc: other@example.test' });
  expect(admin.alertMails()).toMatchObject([{ recipients: [admin.email] }]);
  expect(admin.alertMails()[0].bcc).toBeUndefined();
});

test('whoever has no phone number, or has turned a way off, is skipped with the reason', async () => {
  const operator = await newMember(admin, 'operator');
  await operator.patch('/me', { display_name: 'Oli', preferences: { email: false } });
  const alert = await raise({ notify: ['sms', 'email'], recipient_user_ids: [operator.userId, admin.userId] });
  const skipped = (await deliveriesOf(admin, alert)).filter(({ status }) => status === 'skipped');
  expect(skipped.map(({ reason }) => reason).sort()).toEqual(['Oli has no phone number', 'Oli has turned off email']);
  expect(senders.sms.to(admin.phone)).toHaveLength(1);
});

test('a failed email is tried again after a restart, and is then sent once', async () => {
  rig.mailbox.refusing = true;
  const alert = await raise({});
  expect(await deliveriesOf(admin, alert)).toMatchObject([
    { status: 'failed', retry_at: toIso(server.now() + 5 * SECOND) },
  ]);
  await server.restart();
  rig.mailbox.refusing = false;
  for (const wait of [5 * SECOND, 10 * MINUTE]) await server.advance(wait);
  expect(await deliveriesOf(admin, alert)).toMatchObject([
    { status: 'sent', attempts: 2, reason: null, retry_at: null },
  ]);
  expect(admin.alertMails()).toHaveLength(1);
});

test('reminders do not pile up behind a broken sender, and the first notice is given up after a day', async () => {
  senders.sms.refusing.add(admin.phone);
  const alert = await raise({ notify: ['sms'], repeat_s: 300 });
  for (let round = 0; round < 4; round++) await server.advance(5 * MINUTE);
  const waiting = async () =>
    (await deliveriesOf(admin, alert)).filter((each) => each.retry_at).map(({ kind }) => kind);
  expect(await waiting()).toEqual(['opened', 'reminder']);
  await server.advance(DAY);
  expect(await waiting()).toEqual(['reminder']);
});

test('a retry for one phone does not ring the other again', async () => {
  const { token } = await admin.post('/auth/login', { email: admin.email, password: admin.password });
  await inOrg({ ...admin, token }, admin.orgId).expectOk('PUT', '/me/push-token', { token: 'android:tablet' });
  senders.push.refusing.add('android:tablet');
  await raise({ notify: ['push'] });
  senders.push.refusing.clear();
  await server.advance(MINUTE);
  expect([admin.pushTitles().length, senders.push.to('android:tablet').length]).toEqual([1, 1]);
});

test('a sender that hangs holds up no other', async () => {
  const line = new EventTarget();
  const hanging = jest.spyOn(senders.sms, 'send').mockImplementation(() => once(line, 'free'));
  await addRule(admin, device, { notify: ['sms', 'push'] });
  await device.report({ moisture: 18 });
  await eventually(() => expect([hanging.mock.calls.length, admin.pushTitles().length]).toEqual([1, 1]));
  line.dispatchEvent(new Event('free'));
  hanging.mockRestore();
});

test('a critical alert does not queue behind warnings', async () => {
  const line = new EventTarget();
  const free = once(line, 'free');
  const slow = jest.spyOn(senders.sms, 'send').mockImplementation(() => free);
  for (const name of 'abcdef') await addRule(admin, device, { name, severity: 'warning', notify: ['sms'] });
  await addRule(admin, device, { name: 'Frost', threshold: 10, notify: ['sms'] });
  await device.report({ moisture: 18 });
  await eventually(() => expect(slow).toHaveBeenCalledTimes(4));
  await device.report({ moisture: 5 });
  await eventually(() => expect(slow.mock.lastCall[0].title).toContain('Critical: Frost'));
  line.dispatchEvent(new Event('free'));
  slow.mockRestore();
});

test.each(['first notices', 'reminders'])("a first critical notice does not queue behind others' %s", async (kind) => {
  const line = new EventTarget();
  const free = once(line, 'free');
  const pumpOwner = kind === 'reminders' ? admin : await rig.reachableAdmin();
  const pump = await addDevice(pumpOwner);
  await addRule(pumpOwner, pump, { name: 'Pump failed', notify: ['sms'], repeat_s: 30 * 86_400 });
  for (const name of 'abcdefghi') await addRule(admin, device, { name, notify: ['sms'], repeat_s: 300 });
  if (kind === 'reminders') await device.report({ moisture: 18 }).then(server.settle);
  const slow = jest.spyOn(senders.sms, 'send').mockImplementation(() => free);
  const storm = kind === 'reminders' ? server.advance(5 * MINUTE) : device.report({ moisture: 18 });
  await eventually(() => expect(slow).toHaveBeenCalledTimes(4));
  await pump.report({ moisture: 5 });
  await eventually(() => expect(slow.mock.lastCall[0].title).toContain('Critical: Pump failed'));
  line.dispatchEvent(new Event('free'));
  await storm.then(server.settle);
  slow.mockRestore();
});

test('access is checked when a message is sent', async () => {
  const [leaver, viewer] = [await newMember(admin, 'operator'), await newMember(admin, 'viewer')];
  rig.mailbox.refusing = true;
  const alert = await raise({ recipient_user_ids: [leaver.userId, viewer.userId] });
  await admin.delete(await membershipPath(admin, leaver));
  await admin.patch(await membershipPath(admin, viewer), { site_ids: [(await addSite(admin)).id] });
  rig.mailbox.refusing = false;
  await server.advance(MINUTE);
  expect(await deliveriesOf(admin, alert)).toMatchObject([{ status: 'skipped' }, { status: 'skipped' }]);
  expect(rig.mailbox.received.filter(({ text }) => text.includes(device.id))).toEqual([]);
});

describe('the hourly cap', () => {
  const byCall = { notify: ['voice'], repeat_s: 86_400 };
  const calls = () => senders.voice.to(admin.phone).map(({ title }) => title.split(' - ')[0]);
  beforeEach(() => server.advance(HOUR - (server.now() % HOUR)));

  test('skips reminders until the next hour, and they take nothing from a first notice', async () => {
    const alert = await raise({ ...byCall, repeat_s: 900 });
    for (let round = 0; round < 3; round++) await server.advance(15 * MINUTE);
    await raise({ ...byCall, name: 'Frost' });
    expect(calls().at(-1)).toBe('Critical: Frost');
    await server.advance(15 * MINUTE);
    const deliveries = await deliveriesOf(admin, alert);
    expect(deliveries.map(({ status }) => status)).toEqual(['sent', 'sent', 'sent', 'skipped', 'sent']);
    expect(deliveries[3].reason).toBe('The organisation has reached its limit for voice calls, 2 an hour');
  });

  test('makes a first notice wait, and lesser alerts take nothing from a critical one', async () => {
    await raise({ ...byCall, name: 'Door', severity: 'info' });
    await raise({ ...byCall, name: 'Wind', severity: 'warning' });
    await server.advance(MINUTE);
    await raise({ ...byCall, name: 'Battery', severity: 'warning' });
    const waiting = (await alertsOf(admin, device)).at(-1);
    await raise({ ...byCall, name: 'Frost' });
    expect(calls()).toEqual(['Info: Door', 'Warning: Wind', 'Critical: Frost']);
    expect(await deliveriesOf(admin, waiting)).toMatchObject([
      { status: 'pending', reason: expect.stringContaining('limit'), retry_at: toIso(server.now() + 59 * MINUTE) },
    ]);
    await server.advance(59 * MINUTE);
    expect(calls().slice(3)).toEqual(['Warning: Battery']);
  });
});

test('a test goes to the caller, or says why it cannot, and is limited', async () => {
  expect(await admin.post('/notifications/test', { way: 'sms' })).toEqual({ status: 'sent', reason: null });
  expect(senders.sms.to(admin.phone)).toMatchObject([{ title: 'Test from Lapwing' }]);
  const viewer = await newMember(admin, 'viewer');
  const ask = () => viewer.send('POST', '/notifications/test', { way: 'sms' });
  expect((await ask()).body).toEqual({ status: 'skipped', reason: expect.stringContaining('no phone number') });
  await Promise.all(Array.from({ length: 20 }, ask));
  expect((await ask()).status).toBe(429);
});

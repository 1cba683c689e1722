import { randomUUID } from 'node:crypto';

import { recordingSenders } from '@/dev/recordingSenders';
import { SECOND } from '@/domain/time';

import { addRule, alertsOf, givePhone, statusOf } from '../support/alerts';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, shareSite } from '../support/things';

let server, admin, device;
beforeAll(async () => {
  server = await startTestServer({ adapters: { sms: recordingSenders().sms } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await newAdmin(server);
  await admin.patch('/me', { display_name: 'Ana' });
  device = await addDevice(admin);
});

test('a rule is made with defaults, listed, changed one field at a time and deleted', async () => {
  const fields = { device_id: device.id, channel_id: device.channels[0].id, condition: 'below', threshold: 20 };
  const rule = await admin.post('/rules', fields);
  expect(rule).toMatchObject({
    ...fields,
    name: 'Low soil moisture',
    enabled: true,
    recipient_user_ids: [admin.userId],
  });
  expect((await admin.get(`/rules?device_id=${device.id}`)).items).toEqual([rule]);
  expect(await admin.patch(`/rules/${rule.id}`, { duration_s: 60 })).toEqual({ ...rule, duration_s: 60 });
  await admin.delete(`/rules/${rule.id}`);
  expect((await admin.send('GET', `/rules/${rule.id}`)).status).toBe(404);
});

test('bad input is refused, naming its field', async () => {
  const other = await addDevice(admin);
  const rule = await addRule(admin, device);
  for (const change of [
    { repeat_s: 299 },
    { threshold: null },
    { threshold: '20' },
    { duration_s: -1 },
    { channel_id: null },
    { channel_id: other.channels[0].id },
    { recipient_user_ids: [(await newAdmin(server)).userId] },
    { recipient_user_ids: [randomUUID()] },
  ]) {
    const refusal = { status: 400, body: { details: [{ field: Object.keys(change)[0] }] } };
    expect(await admin.send('POST', '/rules', { ...rule, id: undefined, ...change })).toMatchObject(refusal);
    expect(await admin.send('PATCH', `/rules/${rule.id}`, change)).toMatchObject(refusal);
  }
  expect((await admin.get('/rules')).items).toEqual([rule]);
});

test('warnings name whoever would not be reached, and senders that are not set up', async () => {
  const viewer = await newMember(admin, 'viewer', [(await addDevice(admin)).site_id]);
  await viewer.patch('/me', { display_name: 'Vic' });
  const rule = await addRule(admin, device, {
    notify: ['sms', 'email'],
    recipient_user_ids: [admin.userId, viewer.userId],
  });
  expect(rule.warnings).toEqual([
    'Ana has no phone number and will be skipped for SMS.',
    'Vic cannot see this site and will be skipped.',
    'Email is not set up on this server.',
  ]);
});

test('rules in force that reach nobody are listed until they are given an audience that can be reached', async () => {
  const unheard = [await addRule(admin, device, { notify: ['widget'] }), await addRule(admin, device)];
  await addRule(admin, device, { notify: ['sms'] });
  await addRule(admin, device, { enabled: false });
  expect(await admin.get('/rules/unheard?limit=1')).toMatchObject({ total: 3, items: [{}] });
  await givePhone(admin);
  const ids = unheard.map(({ id }) => id).sort();
  expect((await admin.get('/rules/unheard')).items.map(({ id }) => id).sort()).toEqual(ids);
  await admin.post('/rules/audience', {
    rule_ids: ids,
    notify: ['sms'],
    recipient_user_ids: [admin.userId],
    repeat_s: 900,
  });
  expect((await admin.get('/rules/unheard')).total).toBe(0);
});

test('a rule that tells only a viewer is unheard outside their sites', async () => {
  const viewer = await newMember(admin, 'viewer', [device.site_id]);
  await givePhone(viewer);
  const audience = { notify: ['sms'], recipient_user_ids: [viewer.userId] };
  await addRule(admin, device, audience);
  const { id } = await addRule(admin, await addDevice(admin), audience);
  expect(await admin.get('/rules/unheard')).toMatchObject({ total: 1, items: [{ id }] });
});

test("an open alert follows its rule's name, severity and threshold", async () => {
  const rule = await addRule(admin, device);
  await device.report({ moisture: 18 });
  const change = { name: 'Water soon', severity: 'warning' };
  await admin.patch(`/rules/${rule.id}`, change);
  expect(await alertsOf(admin, device)).toMatchObject([{ ...change, state: 'active' }]);
  expect(await statusOf(admin, device)).toBe('warning');
});

test.each([
  ['PATCH', { enabled: false }],
  ['PATCH', { threshold: 10 }],
  ['PATCH', { condition: 'above' }],
  ['PATCH', { condition: 'offline' }],
  ['DELETE', undefined],
])('%s %j leaves no stuck alert or wrong pin', async (method, body) => {
  const rule = await addRule(admin, device);
  await device.report({ moisture: 18 });
  await admin.expectOk(method, `/rules/${rule.id}`, body);
  expect(await statusOf(admin, device)).toBe('ok');
  await device.report({ moisture: 18 }, server.now() + SECOND);
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'resolved', condition: 'below', threshold: 20 }]);
});

test('viewers read rules without recipients; other sites, strangers and shares get none', async () => {
  const rule = await addRule(admin, device);
  const path = `/rules/${rule.id}`;
  const viewer = await newMember(admin, 'viewer');
  expect(await viewer.get(path)).toMatchObject({ name: rule.name, recipient_user_ids: [], warnings: [] });
  expect((await viewer.send('PATCH', path, { threshold: 1 })).status).toBe(403);
  expect((await viewer.send('GET', '/rules/recipients')).status).toBe(403);

  const partner = await newAdmin(server);
  await shareSite(admin, device.site_id, partner);
  const elsewhere = await newMember(admin, 'viewer', [(await addDevice(admin)).site_id]);
  for (const outsider of [partner, elsewhere, await newAdmin(server)]) {
    expect((await outsider.send('GET', path)).status).toBe(404);
    expect((await outsider.get(`/rules?device_id=${device.id}`)).items).toEqual([]);
  }
  const audience = { notify: [], recipient_user_ids: [], repeat_s: 300 };
  expect((await partner.send('POST', '/rules', { ...rule, ...audience, id: undefined })).status).toBe(403);
  expect((await partner.send('POST', '/rules/audience', { ...audience, rule_ids: [rule.id] })).status).toBe(404);
  expect((await partner.send('DELETE', path)).status).toBe(404);
});

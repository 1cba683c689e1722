import { range } from 'es-toolkit';

import { Client } from '@/dev/client';
import { startBuiltServer } from '@/dev/processes';

import { listen } from '../support/live';
import { startMailbox } from '../support/mailbox';
import { newAdmin } from '../support/people';
import { emptyStorage, POSTGRES_URL } from '../support/storage';
import { addDevice } from '../support/things';
import { breachesAmong, startTraffic } from '../support/traffic';
import { eventually } from '../support/waiting';

(POSTGRES_URL ? describe : describe.skip)('three processes on PostgreSQL', () => {
  let storage, mailbox, servers, admin, admins;
  beforeAll(async () => {
    [storage, mailbox] = [await emptyStorage(), await startMailbox()];
    servers = await Promise.all(
      range(3).map(() => startBuiltServer({ ...storage.env, LAPWING_SMTP_URL: mailbox.url })),
    );
    admin = await newAdmin(servers[0]);
    admins = servers.map(({ url }) => new Client(url, admin.token, admin.orgId));
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([storage.remove(), mailbox.stop()]);
  });

  const postTo = (index, { key }, moisture) =>
    new Client(servers[index].url, key).send('POST', '/ingest', { values: { moisture } });
  const addRule = (device, fields = {}) =>
    admin.post('/rules', {
      device_id: device.id,
      channel_id: device.channels[0].id,
      condition: 'below',
      threshold: 20,
      duration_s: 0,
      severity: 'critical',
      notify: ['widget'],
      ...fields,
    });

  test('a reading reaches sockets on the others, and a changed rule or key applies on all', async () => {
    const device = await addDevice(admin);
    const rule = await addRule(device);
    const live = await listen(admins[2]);
    for (const index of [0, 1, 2]) await postTo(index, device, 40);
    await admin.patch(`/rules/${rule.id}`, { threshold: 30 });
    await postTo(1, device, 25);
    await eventually(() => expect(live.upserts('states').at(-1)).toMatchObject({ status: 'alarm', values: [25] }));
    await admin.post(`/devices/${device.id}/key`);
    for (const index of [0, 1, 2]) expect((await postTo(index, device, 40)).status).toBe(401);
  });

  test('each message is sent by one of them', async () => {
    const devices = await Promise.all(range(12).map((index) => addDevice(admin, { name: `Mailed probe ${index}.` })));
    for (const device of devices) await addRule(device, { notify: ['email'], recipient_user_ids: [admin.userId] });
    await Promise.all(devices.map((device, index) => postTo(index % 3, device, 5)));
    const mailsOf = ({ name }) => mailbox.received.filter(({ text }) => text.includes(name)).length;
    await eventually(() => expect(devices.map(mailsOf)).not.toContain(0));
    expect(devices.map(mailsOf)).toEqual(Array(12).fill(1));
  });

  test('a file made by one is served by another', async () => {
    const device = await addDevice(admin);
    await device.report({ moisture: 33.25 });
    const range = { from: '2020-01-01T00:00:00Z', to: new Date(Date.now() + 1000).toISOString() };
    const { files } = await admin.post('/exports', { channel_ids: [device.channels[0].id], ...range, format: 'csv' });
    expect(String(await admins[1].get(new URL(files[0].url, admin.url).pathname))).toContain('33.25');
  });

  test('killing one under load loses no reading, and misses or doubles no alert', async () => {
    const devices = await Promise.all(range(9).map(() => addDevice(admin)));
    for (const device of devices) await addRule(device);
    const traffic = startTraffic(
      servers.map(({ url }) => url),
      devices,
    );
    await eventually(() => expect(Math.min(...traffic.acknowledged)).toBeGreaterThan(700));
    await servers[2].stop('SIGKILL');
    await eventually(() => expect(Math.min(...traffic.acknowledged)).toBeGreaterThan(1600));
    await traffic.stopAndVerify(admin);
    const alertCounts = await Promise.all(
      devices.map(async ({ id }) => (await admin.get(`/alerts?device_id=${id}&limit=1000`)).items.length),
    );
    expect(alertCounts).toEqual(traffic.acknowledged.map(breachesAmong));
  });
});

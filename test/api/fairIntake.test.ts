import { countBy, range } from 'es-toolkit';

import { FairQueue } from '@/api/ingest/queue';
import { Client } from '@/dev/client';
import { getLastMessage } from '@/domain/devices/calls';
import { SECOND } from '@/domain/time';

import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';

const single = (senderKey, orgId = 'farm') => ({ senderKey, orgId, weight: 34 });
const backlog = (senderKey) => ({ senderKey, orgId: 'farm', weight: 10_030 });

function filledWith(loadOf) {
  const queue = new FairQueue();
  for (let count = 0; queue.hasRoomFor(loadOf(count)); count++) queue.push(loadOf(count));
  return queue;
}

test("a single reading passes other devices' backlogs, but not its own", () => {
  const queue = filledWith((count) => backlog(`logger ${count}`));
  const [frost, follower] = [single('frost probe'), single('logger 20')];
  expect(queue.hasRoomFor(frost)).toBe(true);
  queue.push(follower);
  queue.push(frost);
  expect(queue.takeBatch()).toEqual([backlog('logger 0'), frost]);
  queue.push(frost);
  expect(queue.takeBatch()).toEqual([frost]);
  queue.push(frost);
  expect(queue.takeBatch()).toEqual([backlog('logger 1'), frost]);

  const rest = [];
  while (!queue.isEmpty) rest.push(...queue.takeBatch());
  expect(rest.filter(({ senderKey }) => senderKey === 'logger 20')).toEqual([backlog('logger 20'), follower]);
});

test("a single reading passes another organisation's flood of them", () => {
  const queue = filledWith((count) => single(`meter ${count}`));
  const frost = single('frost probe', 'orchard');
  expect(queue.hasRoomFor(frost)).toBe(true);
  queue.push(frost);
  expect(queue.takeBatch()).toContain(frost);
  expect(queue.isEmpty).toBe(false);
});

test('the sender of many backlogs is refused while another still has room for one', () => {
  expect(filledWith(() => backlog('greedy')).hasRoomFor(backlog('modest'))).toBe(true);
});

test('a backlog that flaps across many rules is stored whole, and leaves each rule with the right alert', async () => {
  const server = await startTestServer();
  try {
    const admin = await newAdmin(server);
    const site = await admin.post('/sites', { name: 'Farm', lat: -35, lon: 140 });
    const channels = [{ key: 'level', label: 'Level', unit: 'm' }];
    const device = await admin.post('/devices', { name: 'Weir', site_id: site.id, channels });
    const rule = { device_id: device.id, channel_id: device.channels[0].id, condition: 'above', duration_s: 0 };
    for (const threshold of range(1, 41)) await admin.post('/rules', { ...rule, threshold });

    const timeOf = (index) => server.now() - (9999 - index) * SECOND;
    const readings = range(9999).map((index) => ({ channel: 'level', ts: timeOf(index), value: index % 2 ? 50 : 0 }));
    readings[9998].value = 10.5;
    const answer = await new Client(server.url, device.key).post('/ingest', {
      readings: [{ channel: 'level', value: 'high' }, ...readings.toReversed()],
    });
    expect(answer).toMatchObject({ accepted: 9999, duplicates: 0, rejected: [{ index: 0 }] });
    expect((await admin.call(getLastMessage, undefined, { id: device.id })).last_message).toMatchObject(answer);

    const alerts = await server.services.database.read.selectFrom('alerts').selectAll().orderBy('opened_at').execute();
    expect(alerts.length).toBeLessThan(2000);
    expect(alerts[0]).toMatchObject({ opened_at: timeOf(1), resolved_at: timeOf(2) });
    const endings = countBy(alerts, (alert) => alert.resolved_at);
    expect(endings).toMatchObject({ null: 10, [timeOf(9998)]: 30 });

    await new Client(server.url, device.key).post('/ingest', { values: { level: 0 } });
    expect((await admin.get('/alerts?state=active')).items).toEqual([]);
  } finally {
    await server.stop();
  }
});

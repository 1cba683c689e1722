import { MINUTE } from '@/domain/time';

import { addRule, alertsOf } from '../support/alerts';
import { listen } from '../support/live';
import { startMailbox } from '../support/mailbox';
import { newAdmin } from '../support/people';
import { startPostgresCluster } from '../support/postgresCluster';
import { spawnTestServer } from '../support/process';
import { startRelay } from '../support/relay';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';
import { startWatchedFleet } from '../support/watchedFleet';

jest.setTimeout(5 * MINUTE);

let cluster, mailbox;
beforeAll(async () => {
  [cluster, mailbox] = await Promise.all([startPostgresCluster(), startMailbox()]);
});
afterAll(() => Promise.all([cluster.stop(), mailbox.stop()]));

test('PostgreSQL restarting or crashing under load loses nothing, and apps stop showing "Live"', async () => {
  const server = stopAfter(await spawnTestServer({ DATABASE_URL: cluster.url, LAPWING_SMTP_URL: mailbox.url }));
  const fleet = await startWatchedFleet(server);
  const app = await listen(await newAdmin(server));
  for (const mode of ['fast', 'immediate']) {
    await fleet.flowing();
    await cluster.halt(mode);
    expect((await fleet.admin.send('GET', '/sites')).status).toBe(503);
    expect(await app.closed).toBe(1013);
    await cluster.start();
  }
  await fleet.flowing();
  await fleet.stopAndVerify();
});

test('commits whose answers are lost store nothing twice', async () => {
  const relay = stopAfter(await startRelay(cluster.url));
  const server = stopAfter(await spawnTestServer({ DATABASE_URL: relay.url, LAPWING_SMTP_URL: mailbox.url }));
  const fleet = await startWatchedFleet(server);
  let commits = 0;
  relay.losesAnswerTo = (bytes) => {
    if (relay.lost >= 12 || !bytes.includes('commit\0')) return false;
    commits++;
    return commits % 4 === 0;
  };
  while (relay.lost < 12) await fleet.flowing();
  await fleet.stopAndVerify();
});

test('open apps load afresh after a commit whose answer was lost', async () => {
  const relay = stopAfter(await startRelay(cluster.url));
  const admin = await newAdmin(stopAfter(await spawnTestServer({ DATABASE_URL: relay.url })));
  const device = await addDevice(admin);
  const app = await listen(admin);
  let announced = false;
  relay.losesAnswerTo = (bytes) => {
    announced ||= bytes.includes('pg_notify');
    return announced && bytes.includes('commit\0');
  };
  expect((await device.send({ values: { moisture: 18 } })).status).toBe(503);
  await eventually(() => expect(app.socket.readyState).toBe(app.socket.CLOSED));
});

test("a long outage is not taken for the devices' silence", async () => {
  const server = stopAfter(await startTestServer({ env: { DATABASE_URL: cluster.url, LAPWING_LOG_LEVEL: 'silent' } }));
  const admin = await newAdmin(server);
  const [alive, dead] = [await addDevice(admin), await addDevice(admin)];
  for (const device of [alive, dead]) {
    await addRule(admin, device, { condition: 'offline', channel_id: null });
    await device.report({ moisture: 25 });
  }
  await server.advance(2 * MINUTE);
  await cluster.halt('fast');
  await server.advance(30 * MINUTE);
  await cluster.start();
  await server.settle();
  await alive.report({ moisture: 25 });
  await server.advance(2 * MINUTE);
  expect(await alertsOf(admin, alive)).toEqual([]);
  expect(await alertsOf(admin, dead)).toMatchObject([{ state: 'active' }]);
});

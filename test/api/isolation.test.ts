import { range } from 'es-toolkit';

import { MINUTE } from '@/domain/time';

import { addRule, alertsOf } from '../support/alerts';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';

test('a device with a damaged record costs the others no reading and no alert', async () => {
  const server = stopAfter(await startTestServer({ env: { LAPWING_LOG_LEVEL: 'silent' } }));
  const { database } = server.services;
  const admin = await newAdmin(server);
  const devices = await Promise.all(range(7).map(() => addDevice(admin)));
  for (const device of devices) {
    await addRule(admin, device, { condition: 'offline', channel_id: null });
    await device.report({ moisture: 25 });
  }
  const ofDamaged = ['device_id', '=', devices[4].id];
  const { state } = await database.read
    .selectFrom('device_states')
    .select('state')
    .where(...ofDamaged)
    .executeTakeFirst();
  const setState = (text: string) =>
    database.write((tx) =>
      tx.db
        .updateTable('device_states')
        .set({ state: text })
        .where(...ofDamaged)
        .execute(),
    );
  const alertCounts = () => Promise.all(devices.map(async (device) => (await alertsOf(admin, device)).length));

  await setState('{');
  const answers = await Promise.all(devices.map((device) => device.send({ values: { moisture: 24 } })));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200, 503, 200, 200]);
  await server.advance(4 * MINUTE);
  expect(await alertCounts()).toEqual([1, 1, 1, 1, 0, 1, 1]);

  await setState(state);
  await server.advance(MINUTE);
  expect(await alertCounts()).toEqual([1, 1, 1, 1, 1, 1, 1]);
});

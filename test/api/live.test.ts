import { Client } from '@/dev/client';
import { SECOND } from '@/domain/time';

import { listen } from '../support/live';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test("a socket hears its own organisation's devices, values and silences, and nothing of another's", async () => {
  const [admin, stranger] = [await newAdmin(server), await newAdmin(server)];
  const [live, foreign] = [await listen(admin), await listen(stranger)];
  const device = await addDevice(admin);
  await device.report({ moisture: 22 });
  await eventually(() =>
    expect(live.upserts('states').at(-1)).toMatchObject({ id: device.id, status: 'ok', values: [22] }),
  );
  await server.advance(181 * SECOND);
  await eventually(() => expect(live.upserts('states').at(-1).status).toBe('offline'));
  expect(live.upserts('devices')).toMatchObject([{ id: device.id, name: 'Block 4 probe' }]);
  expect(foreign.messages.filter(({ type }) => type === 'changes')).toEqual([]);
});

test('in low-data mode values wait, and status changes do not', async () => {
  const admin = await newAdmin(server);
  const device = await addDevice(admin);
  const [full, frugal] = [await listen(admin), await listen(admin, { low_data: true })];
  await device.report({ moisture: 22 });
  await eventually(() => expect(frugal.upserts('states')).toMatchObject([{ status: 'ok' }]));
  await device.report({ moisture: 23 });
  await eventually(() => expect(full.upserts('states').at(-1).values).toEqual([23]));
  await server.advance(181 * SECOND);
  await eventually(() => expect(frugal.upserts('states').map(({ status }) => status)).toEqual(['ok', 'offline']));
});

test('a socket without the right to listen is closed', async () => {
  const [admin, stranger] = [await newAdmin(server), await newAdmin(server)];
  expect(await (await listen(new Client(server.url, 'lws_wrong', admin.orgId))).closed).toBe(4401);
  expect(await (await listen(new Client(server.url, stranger.token, admin.orgId))).closed).toBe(4403);
  expect(await (await listen(admin, { type: 'other' })).closed).toBe(4400);
});

import { Client } from '@/dev/client';
import { MINUTE, SECOND } from '@/domain/time';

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

test('in low-data mode a socket gets the values that it watches, and every status', async () => {
  const admin = await newAdmin(server);
  const [shown, hidden] = [await addDevice(admin), await addDevice(admin)];
  await shown.report({ moisture: 20 });
  const [watching, other] = [await listen(admin, { low_data: true }), await listen(admin, { low_data: true })];
  const valuesOn = (live) => live.upserts('states').map(({ values }) => values[0]);
  watching.socket.send(JSON.stringify({ type: 'watch', device_ids: [shown.id] }));
  await eventually(() => expect(valuesOn(watching)).toEqual([20]));
  await hidden.report({ moisture: 30 });
  await eventually(() => expect(valuesOn(watching)).toEqual([20, 30]));

  await server.advance(SECOND);
  await hidden.report({ moisture: 31 });
  await shown.report({ moisture: 21 });
  const realNow = performance.now.bind(performance);
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => realNow() + MINUTE);
  await eventually(() => expect(valuesOn(other).sort()).toEqual([21, 30, 31]));
  await eventually(() => expect(valuesOn(watching)).toEqual([20, 30, 21]));
  clock.mockRestore();
});

test("watching another organisation's device gives nothing", async () => {
  const [admin, stranger] = [await newAdmin(server), await newAdmin(server)];
  const [own, foreign] = [await addDevice(admin), await addDevice(stranger)];
  const live = await listen(admin);
  live.socket.send('not JSON');
  live.socket.send(JSON.stringify({ type: 'watch', device_ids: [foreign.id, own.id] }));
  await eventually(() => expect(live.upserts('states')).toMatchObject([{ id: own.id }]));
});

test('messages are text under permessage-deflate, or deflated binary for those that ask', async () => {
  const admin = await newAdmin(server);
  const sockets = [await listen(admin), await listen(admin, { compact: true })];
  const gotBinary = [false, false];
  for (const [index, { socket }] of sockets.entries()) {
    socket.on('message', (_data, isBinary) => {
      gotBinary[index] ||= isBinary;
    });
  }
  const { id, report } = await addDevice(admin, { name: 'Viña Ñuble' });
  await report({ battery: 80, depth: 2 }, server.now() - SECOND);
  const { states } = await admin.get('/snapshot');
  for (const live of sockets) await eventually(() => expect(live.upserts('states').slice(-1)).toEqual(states));
  for (const live of sockets)
    await eventually(() => expect(live.upserts('devices')[0]).toMatchObject({ id, name: 'Viña Ñuble' }));
  expect([sockets[0].socket.extensions, gotBinary]).toEqual(['permessage-deflate', [false, true]]);
});

test('a socket without the right to listen is closed', async () => {
  const [admin, stranger] = [await newAdmin(server), await newAdmin(server)];
  expect(await (await listen(new Client(server.url, 'lws_wrong', admin.orgId))).closed).toBe(4401);
  expect(await (await listen(new Client(server.url, stranger.token, admin.orgId))).closed).toBe(4403);
  expect(await (await listen(admin, { type: 'other' })).closed).toBe(4400);
});

import { MINUTE, toIso } from '@/domain/time';

import { newAdmin } from '../support/people';
import { evenly, postHistory, rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';

let server, admin, channelId, readings;
beforeAll(async () => {
  server = await startTestServer();
  admin = await newAdmin(server);
  const device = await addDevice(admin);
  channelId = device.channels[0].id;
  readings = evenly(server.now(), MINUTE, 10_020);
  await postHistory(device, readings);
});
afterAll(() => server.stop());

test('all readings come oldest first, at most 10,000 at a time', async () => {
  expect((await admin.get(`/channels/${channelId}/raw`)).items).toHaveLength(10_000);
  expect(await rawReadings(admin, channelId)).toEqual(readings);
});

test('a range includes its start and not its end, and a full last page has no cursor', async () => {
  const query = `from=${toIso(readings[9990].ts)}&to=${toIso(readings[10_010].ts)}`;
  expect(await rawReadings(admin, channelId, `${query}&limit=7`)).toEqual(readings.slice(9990, 10_010));
  expect((await admin.get(`/channels/${channelId}/raw?${query}&limit=20`)).next_cursor).toBeNull();
});

test.each([
  ['limit', 'limit=10001'],
  ['cursor', 'cursor=page2'],
  ['to', 'from=2026-02-01T00:00:00Z&to=2026-01-01T00:00:00Z'],
])('a bad %s is named', async (field, query) => {
  expect(await admin.send('GET', `/channels/${channelId}/raw?${query}`)).toMatchObject({
    status: 400,
    body: { details: [{ field }] },
  });
});

test("another organisation's channel does not exist", async () => {
  expect((await (await newAdmin(server)).send('GET', `/channels/${channelId}/raw`)).status).toBe(404);
});

import { DAY, SECOND, toIso } from '@/domain/time';

import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { evenly, postHistory } from '../support/readings';
import { addDevice } from '../support/things';

let server;
beforeAll(async () => void (server = await spawnTestServer()));
afterAll(() => server.stop());

test('past 1,000,000 rows an export is split, with no row lost or repeated', async () => {
  const admin = await newAdmin(server);
  const now = Date.now();
  const [few, many] = [
    await addDevice(admin),
    await addDevice(admin, { channels: [{ key: 'n', label: 'N', unit: '' }] }),
  ];
  await postHistory(few, evenly(now, SECOND, 7));
  await postHistory(
    many,
    evenly(now, SECOND, 1_000_000, (index) => index),
    'n',
  );
  const { files } = await admin.post('/exports', {
    channel_ids: [few, many].map(({ channels }) => channels[0].id),
    from: toIso(now - 30 * DAY),
    to: toIso(now + 1),
    format: 'csv',
  });
  expect(files.map(({ rows }) => rows)).toEqual([1_000_000, 7]);
  const texts = await Promise.all(files.map(async ({ url }) => (await admin.get(url)).toString()));
  const values = texts
    .flatMap((text) => text.split('\r\n').slice(1, -1))
    .slice(7)
    .map((row) => Number(row.split(',')[4]));
  expect(values).toHaveLength(1_000_000);
  expect(values.findIndex((value, index) => value !== index)).toBe(-1);
}, 300_000);

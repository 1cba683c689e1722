import { DAY, SECOND, toIso } from '@/domain/time';

import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { evenly, postHistory } from '../support/readings';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

let server;
beforeAll(async () => {
  server = await spawnTestServer();
});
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

test('the built server finds the thread and the fonts that draw a PDF', async () => {
  const admin = await newAdmin(server);
  const device = await addDevice(admin);
  await device.report({ moisture: 30 });
  const graph = await admin.post('/graphs', { name: 'Soil', channel_ids: [device.channels[0].id] });
  const { id } = await admin.post('/reports', { source_type: 'graph', source_id: graph.id, format: 'pdf' });
  await admin.post(`/reports/${id}/run`);
  const drawn = { status: 'ok', files: [{ content_type: 'application/pdf' }] };
  await eventually(async () => expect((await admin.get(`/reports/${id}/runs`)).items).toMatchObject([drawn]));
});

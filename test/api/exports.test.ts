import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';

import { DAY, HOUR, SECOND, toIso } from '@/domain/time';

import { newAdmin, newMember } from '../support/people';
import { evenly, postHistory } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

let server, admin;
beforeAll(async () => {
  server = await startTestServer({ startAt: Date.UTC(2026, 9, 25, 12) });
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await newAdmin(server);
});

function exportOf(devices, fields = {}) {
  const range = { from: toIso(server.now() - 30 * DAY), to: toIso(server.now() + 1) };
  return {
    channel_ids: devices.flatMap(({ channels }) => channels.map(({ id }) => id)),
    ...range,
    format: 'csv',
    ...fields,
  };
}

test('each format holds the same rows, in site time, with text as text and numbers as numbers', async () => {
  const site = await addSite(admin, { name: 'Viña "Ñ", <Поле> & co', timezone: 'Europe/Madrid' });
  const device = await addDevice(admin, {
    site_id: site.id,
    name: '=1+1',
    channels: [{ key: 't', label: 'Air', unit: '°C' }],
  });
  const change = Date.UTC(2026, 9, 25, 1);
  await postHistory(
    device,
    [
      { ts: change, value: 0.125 },
      { ts: change - HOUR, value: -2.5 },
      { ts: change + HOUR, value: 9 },
    ],
    't',
  );
  const download = async (format: string) => {
    const { files } = await admin.post(
      '/exports',
      exportOf([device], { format, from: toIso(change - HOUR), to: toIso(change + HOUR) }),
    );
    expect(files).toMatchObject([{ rows: 2, name: `Readings 2026-10-25 to 2026-10-25.${format}` }]);
    return admin.get(files[0].url);
  };
  const header = ['time', 'site', 'device', 'channel', 'value', 'unit', 'channel_id'];
  const rows = (name: string) => [
    ['2026-10-25T02:00:00.000+02:00', site.name, name, 'Air', -2.5, '°C', device.channels[0].id],
    ['2026-10-25T02:00:00.000+01:00', site.name, name, 'Air', 0.125, '°C', device.channels[0].id],
  ];
  expect(Papa.parse((await download('csv')).toString().trimEnd()).data).toEqual([
    header,
    ...rows("'=1+1").map((row) => row.map(String)),
  ]);
  expect(await readSheet(await download('xlsx'))).toEqual([
    [...header, 'utc_offset_h'],
    ...rows('=1+1').map(([, ...cells], index) => [new Date('2026-10-25T02:00Z'), ...cells, 2 - index]),
  ]);
  const json = await download('json');
  expect([Object.keys(json[0]), ...json.map(Object.values)]).toEqual([header, ...rows('=1+1')]);
});

test('a client that takes no gzip gets the same bytes', async () => {
  const device = await addDevice(admin);
  await postHistory(device, evenly(server.now(), SECOND, 3000));
  const [file] = (await admin.post('/exports', exportOf([device]))).files;
  const plain = await admin.send('GET', file.url, undefined, { 'Accept-Encoding': 'identity' });
  expect(plain.headers.get('Content-Encoding')).toBeNull();
  expect(plain.body).toHaveLength(file.size);
  expect(plain.body.equals(await admin.get(file.url))).toBe(true);
});

test('an empty range gives no file, and a backward one is refused', async () => {
  const device = await addDevice(admin);
  expect(await admin.post('/exports', exportOf([device]))).toMatchObject({ status: 'ok', files: [] });
  expect(await admin.send('POST', '/exports', exportOf([device], { to: toIso(0) }))).toMatchObject({
    status: 400,
    body: { details: [{ field: 'to' }] },
  });
});

test('a viewer exports their own sites only, and nobody else gets the file', async () => {
  const [seen, unseen] = [await addDevice(admin), await addDevice(admin)];
  await seen.report({ moisture: 30 });
  const viewer = await newMember(admin, 'viewer', [seen.site_id]);
  expect((await viewer.send('POST', '/exports', exportOf([seen, unseen]))).status).toBe(404);
  const { id, files } = await viewer.post('/exports', exportOf([seen]));
  expect((await viewer.send('GET', files[0].url)).status).toBe(200);
  for (const path of [files[0].url, `/exports/${id}`]) expect((await admin.send('GET', path)).status).toBe(404);
});

test('a file of a shared site is refused once the share has ended', async () => {
  const [device, partner] = [await addDevice(admin), await newAdmin(server)];
  await device.report({ moisture: 30 });
  const share = await admin.post('/shares', { site_id: device.site_id });
  await partner.post('/shares/accept', { code: share.code });
  const { files } = await partner.post('/exports', exportOf([device]));
  expect((await partner.send('GET', files[0].url)).status).toBe(200);
  await admin.delete(`/shares/${share.id}`);
  expect((await partner.send('GET', files[0].url)).status).toBe(404);
});

test('an export survives a restart, and its file expires after a day', async () => {
  const device = await addDevice(admin);
  await postHistory(device, evenly(server.now(), SECOND, 5000));
  const { id } = await admin.post('/exports', exportOf([device], { wait: false }));
  await server.restart(HOUR);
  await server.settle();
  const { files } = await admin.get(`/exports/${id}`);
  expect(files).toMatchObject([{ rows: 5000 }]);
  await server.advance(DAY);
  expect((await admin.send('GET', files[0].url)).status).toBe(404);
});

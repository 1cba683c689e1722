import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import iconv from 'iconv-lite';

import { HOUR, toIso } from '@/domain/time';

import { addRule, givePhone } from '../support/alerts';
import { button, expect, signIn } from '../support/browser';
import {
  fieldsGeoJson,
  importFile,
  kmlFile,
  kmlPolygon,
  listAll,
  square,
  workbookOf,
  zipOf,
} from '../support/importing';
import { INSTALL_FOLDER, startInstalledServer } from '../support/installed';
import { test } from '../support/installedBrowser';
import { mbTiles, pmTiles, png, uploadLayer } from '../support/layerFiles';
import { startMailbox } from '../support/mailbox';
import { newAdmin } from '../support/people';
import { ALLOW_LOOPBACK, addWebhook, startTarget } from '../support/target';
import { addDevice, addSite } from '../support/things';

test('the packed server, installed elsewhere without Expo, turns a reading into a live pin', async ({
  page,
  admin,
}) => {
  const isInstalled = (name: string) => existsSync(join(INSTALL_FOLDER, 'node_modules', name));
  expect(['lapwing', 'expo', 'react-native', 'lapwing/dev'].filter(isInstalled)).toEqual(['lapwing']);
  const missing = [];
  page.on('response', (response) => response.status() >= 400 && missing.push(response.url()));
  const device = await addDevice(admin);
  await signIn(page, admin);
  await expect(button(page, 'Offline: 1')).toBeVisible();
  await device.report({ moisture: 24.1 });
  await expect(button(page, 'OK: 1')).toBeVisible();
  expect(missing).toEqual([]);
});

const ROWS = [
  ['Name', 'Lat', 'Lon'],
  ['São João', -34.2, 142.2],
];
const KML = kmlFile(kmlPolygon('<name>São João</name>', square(142, -34)));

for (const [format, kind, file] of [
  ['CSV', 'sites', () => iconv.encode(ROWS.join('\n'), 'windows-1252')],
  ['XLSX', 'devices', () => workbookOf({ Devices: ROWS })],
  ['GeoJSON', 'areas', () => fieldsGeoJson([[{ name: 'São João' }, square(142, -34)]])],
  ['KML', 'areas', () => KML],
  ['KMZ', 'areas', () => zipOf({ 'doc.kml': KML })],
]) {
  test(`it imports ${format}`, async ({ admin }) => {
    await importFile(admin, kind, await file());
    expect(await listAll(admin, `/${kind}`)).toMatchObject([{ name: 'São João' }]);
  });
}

test('it imports a shapefile on a national grid, and knows its time zone', async ({ admin }) => {
  await importFile(admin, 'areas', readFileSync(join(__dirname, '../fixtures/imports/shp-belgian-lambert72.zip')));
  const [area] = await listAll(admin, '/areas');
  expect(area.geometry.coordinates[0][0]).toEqual([expect.closeTo(4.499993, 4), expect.closeTo(50.800001, 4)]);
  expect(await listAll(admin, '/sites')).toMatchObject([{ timezone: 'Europe/Brussels' }]);
});

const LOGGED = [
  ['Time', 'Level (m)'],
  ['2026-03-01 00:00', 1.25],
  ['2026-03-01 00:15', 1.5],
];

for (const [format, file] of [
  ['text', () => LOGGED.join('\n')],
  ['XLSX', () => workbookOf({ Readings: LOGGED })],
]) {
  test(`it imports a logger's readings from ${format}`, async ({ admin }) => {
    const { id } = await addDevice(admin);
    expect(await importFile(admin, 'readings', await file(), { device_id: id })).toMatchObject({ accepted: 2 });
  });
}

test('it measures a boundary of thousands of points', async ({ admin }) => {
  const westSide = Array.from({ length: 2000 }, (_, index) => [0, index / 200_000]);
  const geometry = { type: 'Polygon', coordinates: [[...westSide, ...square(0, 0, 0.01).slice(1)]] };
  const area = await admin.post('/areas', { site_id: (await addSite(admin)).id, name: 'Catchment', geometry });
  expect(area.hectares).toBeCloseTo(123.6, 1);
});

for (const [format, file] of [
  ['a picture', png(64, 64)],
  ['MBTiles', mbTiles([[0, 0, 0, png(256, 256)]])],
  ['PMTiles', pmTiles(png(256, 256), 2)],
]) {
  test(`it makes a layer of ${format}`, async ({ admin }) => {
    expect(await uploadLayer(admin, file, { site_id: (await addSite(admin)).id })).toMatchObject({ status: 200 });
  });
}

for (const [format, content] of [
  ['csv', '24.1'],
  ['json', '24.1'],
  ['xlsx', 'xl/worksheets/sheet1.xml'],
]) {
  test(`it exports readings as ${format}`, async ({ admin }) => {
    const device = await addDevice(admin);
    await device.report({ moisture: 24.1 });
    const range = { from: toIso(Date.now() - HOUR), to: toIso(Date.now() + HOUR) };
    const { files } = await admin.post('/exports', { channel_ids: [device.channels[0].id], ...range, format });
    const file = await admin.get(files[0].url);
    expect(format === 'json' ? JSON.stringify(file) : String(file)).toContain(content);
  });
}

test('it draws a PDF report', async ({ admin }) => {
  const device = await addDevice(admin);
  await device.report({ moisture: 30 });
  const graph = await admin.post('/graphs', { name: 'Soil', channel_ids: [device.channels[0].id] });
  const { id } = await admin.post('/reports', { source_type: 'graph', source_id: graph.id, format: 'pdf' });
  await admin.post(`/reports/${id}/run`);
  await expect
    .poll(() => listAll(admin, `/reports/${id}/runs`))
    .toMatchObject([{ status: 'ok', files: [{ content_type: 'application/pdf' }] }]);
});

test('it reaches mail, a webhook, and each adapter that its settings name', async () => {
  const [gateway, mailbox] = [await startTarget(), await startMailbox()];
  gateway.answer = { temperature: 7 };
  const adapters = ['PUSH', 'SMS', 'VOICE', 'WEATHER'];
  const server = await startInstalledServer({
    env: {
      ...ALLOW_LOOPBACK,
      ...Object.fromEntries(adapters.map((name) => [`LAPWING_${name}_URL`, `${gateway.url}/${name}`])),
      LAPWING_SMTP_URL: mailbox.url,
    },
  });
  try {
    const admin = await newAdmin(server);
    await givePhone(admin);
    const device = await addDevice(admin);
    await addRule(admin, device, { name: 'Too dry', notify: ['email', 'push', 'sms', 'voice'] });
    await addWebhook(admin, gateway, [device]);
    await device.report({ moisture: 5 });
    await admin.get(`/weather?site_ids=${device.site_id}`);
    await expect
      .poll(() => gateway.requests.map(({ url }) => url.slice(1)))
      .toEqual(expect.arrayContaining([...adapters, 'hook']));
    await expect.poll(() => mailbox.to(admin.email).some(({ subject }) => subject.includes('Too dry'))).toBe(true);
  } finally {
    await Promise.all([server.stop(), gateway.stop(), mailbox.stop()]);
  }
});

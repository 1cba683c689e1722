import { range } from 'es-toolkit';

import { startMosquitto } from '@/dev/mosquitto';
import { freePort } from '@/dev/processes';
import { MINUTE } from '@/domain/time';

import { test as base, button, choose, expect, openTab, shown, signIn } from '../support/browser';
import { connectDevice } from '../support/mqtt';
import { addDevice, addSite } from '../support/things';

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern. */
const test = base.extend({
  serverOptions: async ({}, provide) =>
    provide({ env: { LAPWING_MQTT_ALLOW: '127.0.0.1/32', LAPWING_MQTT_PORT: String(await freePort()) } }),
  broker: async ({}, provide) => {
    const broker = await startMosquitto();
    await provide(broker);
    await broker.stop();
  },
});

/** Probes 10 to 49. Each has `moisture` at its second depth, with its own number as the decimals. */
async function publishUplinks(broker, moisture: number) {
  const network = await connectDevice(Number(new URL(broker.url).port), 'unused');
  for (const number of range(10, 50)) {
    const deviceInfo = { devEui: `a8404100000000${number}`, deviceName: `Probe ${number}` };
    const depths = range(1, 5).flatMap((depth) => [
      [`water_SOIL${depth}`, `${moisture + (depth - 2) * 5}.${number}`],
      [`temp_SOIL${depth}`, `${depth + 10}.20`],
    ]);
    const uplink = JSON.stringify({ deviceInfo, object: { BatV: 3.6, ...Object.fromEntries(depths) } });
    await network.publishAsync(`application/farm/device/${deviceInfo.devEui}/event/up`, uplink, { qos: 1 });
  }
  await network.stop();
}

test('forty four-depth probes go from first uplink to right values and working rules in under 15 taps', async ({
  page,
  admin,
  server,
  broker,
}) => {
  await addSite(admin);
  await signIn(page, admin, '/app/more/integrations');
  await shown(page, /^MQTT$/).click();
  await button(page, 'Add MQTT source').click();
  await page.getByLabel('Broker', { exact: true }).fill(broker.url);
  await choose(page, 'Messages', 'ChirpStack');
  await button(page, 'Save').click();
  await expect(shown(page, /^Connected$/)).toBeVisible();

  await publishUplinks(broker, 18);

  await page.goto('/app/');
  let taps = 0;
  await page.exposeFunction('countTap', () => {
    taps++;
  });
  await page.evaluate(() => document.addEventListener('pointerdown', () => window.countTap(), true));
  await openTab(page, 'More');
  await button(page, /^Integrations/).click();
  await shown(page, /^MQTT$/).click();
  await button(page, 'Add all 40').click();
  await choose(page, 'Template', 'Soil probe');
  await page.getByRole('radio', { name: /Soil moisture 2/ }).click();
  await page.getByRole('radio', { name: /Soil temperature 1/ }).click();
  await expect(shown(page, 'New rule Low soil moisture')).toBeVisible();
  await expect(shown(page, /until you say which field/)).toBeHidden();
  await button(page, 'Apply').click();
  await expect(shown(page, '40 devices changed.')).toBeVisible();
  expect(taps).toBe(9);

  const valuesOf = ({ channels }) => [
    channels[0].last_value,
    ...['soil_moisture', 'soil_temperature'].map(
      (wanted) => channels.filter(({ quantity }) => quantity === wanted).length,
    ),
  ];
  const expectMoisture = (moisture) =>
    expect
      .poll(async () => (await admin.get('/devices')).items.map(valuesOf))
      .toEqual(range(10, 50).map((number) => [Number(`${moisture}.${number}`), 4, 4]));
  await expectMoisture(18);
  // A new rule starts with the next reading.
  await publishUplinks(broker, 17);
  await expectMoisture(17);
  await server.advance(31 * MINUTE);
  const alertNames = async () => (await admin.get('/alerts')).items.map(({ name }) => name);
  await expect.poll(alertNames).toEqual(Array(40).fill('Low soil moisture'));

  await broker.stop();
  await openTab(page, 'Map');
  await button(page, /^MQTT source not connected/).click();
  await expect(shown(page, /Lapwing keeps trying/)).toBeVisible();
});

test("a rule's edit is repeated for the others of its template, and a selection changes who is told", async ({
  page,
  admin,
}) => {
  const fields = { site_id: (await addSite(admin)).id, template_id: 'soil_probe', channels: undefined };
  const [probe] = await Promise.all(range(3).map((number) => addDevice(admin, { ...fields, name: `Probe ${number}` })));
  const rules = async () => (await admin.get('/rules')).items;
  await signIn(page, admin, `/app/sites/device/${probe.id}`);
  await button(page, /^Low soil moisture/).click();
  await page.getByLabel(/^Threshold/).fill('15');
  await button(page, 'Save').click();
  await expect(shown(page, '2 other devices of this template')).toBeVisible();
  await button(page, 'Do the same').click();
  await button(page, 'Change 2 devices').click();
  await expect.poll(async () => (await rules()).filter(({ threshold }) => threshold === 15).length).toBe(3);
  await expect(button(page, 'Do the same')).toBeHidden();

  await page.goto('/app/sites?list=devices');
  await expect(shown(page, 'Probe 2')).toBeVisible();
  for (const name of ['Select', 'All', 'Change', 'Choose who is told']) await button(page, name).click();
  await page.getByRole('dialog').getByText('SMS', { exact: true }).click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await rules()).filter(({ notify }) => notify.includes('sms')).length).toBe(6);
});

test('a device publishes with what the Connect screen says to enter', async ({ page, admin }) => {
  await addSite(admin);
  await signIn(page, admin, '/app/sites?list=devices');
  await button(page, 'Add device').click();
  await button(page, /^Soil probe/).click();
  await page.getByLabel('Name', { exact: true }).fill('Row 3');
  await button(page, 'Add device').click();
  await shown(page, /^MQTT$/).click();
  const setting = async (name) => (await page.getByRole('group', { name, exact: true }).innerText()).split('\n')[1];
  const device = await connectDevice(Number(await setting('Port')), await setting('Password'));
  await device.publishAsync('tele/row3/SENSOR', '{"soil_moisture": 31}', { qos: 1 });
  await device.stop();
  await expect(shown(page, 'Row 3 is connected.')).toBeVisible();
});

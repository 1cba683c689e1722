import { range } from 'es-toolkit';

import { Client } from '@/dev/client';
import { MINUTE } from '@/domain/time';

import { button, expect, shown, signIn, test } from '../support/browser';
import { addDevice, addSite } from '../support/things';

test('a weather console connects with what the screen says to type', async ({ page, admin }) => {
  await addSite(admin);
  await signIn(page, admin, '/app/sites?list=devices');
  await button(page, 'Add device').click();
  await button(page, /^Weather station/).click();
  await page.getByLabel('Name', { exact: true }).fill('Shed roof');
  await button(page, 'Add device').click();
  const setting = async (name) => (await page.getByRole('group', { name, exact: true }).innerText()).split('\n')[1];
  const address = `http://${await setting('Server')}:${await setting('Port')}${await setting('Path')}`;
  await fetch(address, {
    method: 'POST',
    body: 'PASSKEY=A1B2&dateutc=now&tempf=30.2&humidity=91&windspeedmph=2&dailyrainin=0.1&model=GW2000A',
  });

  await expect(shown(page, 'Shed roof is connected.')).toBeVisible();
  await button(page, 'Show the message').click();
  await expect(shown(page, /PASSKEY=\(removed\)/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, /-1\.0 °C, below 2 °C/)).toBeVisible();
});

test('forty four-depth probes get working rules in four taps', async ({ page, admin, server }) => {
  const fields = {
    site_id: (await addSite(admin)).id,
    template_id: 'soil_probe',
    channels: undefined,
    expected_interval_s: 1200,
  };
  const network = new Client(admin.url, (await admin.post('/integration-keys', { name: 'Network' })).key);
  const depths = range(1, 5).flatMap((depth) => [
    [`water_SOIL${depth}`, `${36 - depth * 9}.50`],
    [`temp_SOIL${depth}`, `${depth + 10}.20`],
  ]);
  const probes = [];
  for (const number of range(40)) {
    const devEui = `a8404100000000${number + 10}`;
    probes.push(await addDevice(admin, { ...fields, name: `Probe ${number + 1}`, external_id: devEui }));
    await network.post('/ingest/chirpstack', {
      deviceInfo: { devEui },
      object: { BatV: 3.6, ...Object.fromEntries(depths) },
    });
  }

  await signIn(page, admin, `/app/sites/device/${probes[0].id}`);
  await button(page, 'Match the fields').click();
  await page.getByRole('radio', { name: /Soil moisture 2/ }).click();
  await page.getByRole('radio', { name: /Soil temperature 1/ }).click();
  await button(page, 'Save for 40 devices').click();
  await expect(button(page, 'Show on map')).toBeVisible();
  await expect(button(page, 'Match the fields')).toBeHidden();

  const onPins = async () =>
    (await admin.get('/devices')).items.map(({ channels: [{ key, last_value }] }) => `${key} ${last_value}`);
  await expect.poll(onPins).toEqual(Array(40).fill('soil_moisture 18.5'));
  await server.advance(31 * MINUTE);
  await expect.poll(async () => (await admin.get('/alerts')).items.length).toBe(40);
});

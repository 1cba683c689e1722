import { readFile } from 'node:fs/promises';

import { Client } from '@/dev/client';

import { button, choose, expect, shown, signIn, test } from '../support/browser';
import { newAdmin, newMember } from '../support/people';
import { addDevice, addSite, shareSite } from '../support/things';

test('an admin adds a device from a template, connects it, sorts out its keys, edits and deletes it', async ({
  page,
  admin,
}) => {
  await addSite(admin);
  await signIn(page, admin, '/app/sites?list=devices');
  await expect(shown(page, 'Copy its device key')).toBeVisible();
  await button(page, 'Add device').click();
  await button(page, /^Weather station/).click();
  await page.getByLabel('Name', { exact: true }).fill('Gully station');
  await button(page, /^Frost risk/).click();
  await page.getByLabel('Threshold').fill('3,5');
  await button(page, 'Done').click();
  await button(page, 'Add device').click();

  const key = await shown(page, /^lwd_/).textContent();
  await expect(shown(page, 'Waiting for the first reading')).toBeVisible();
  await new Client(admin.url, key).post('/ingest', { values: { temperature_2: 3.2, humidity: 91, wind_speed: -9999 } });
  await expect(shown(page, '91.0 %')).toBeVisible();
  await expect(shown(page, /wind_speed: .* impossible/)).toBeVisible();
  await button(page, /^Unknown key: temperature_2/).click();
  await choose(page, 'Channel', 'Air temperature');
  await button(page, 'Point it there').click();
  await expect(shown(page, '3.2 °C')).toBeVisible();
  expect(
    await page.evaluate(() => JSON.stringify([location.href, history.state, localStorage, sessionStorage])),
  ).not.toContain(key);

  await button(page, 'Done').click();
  await expect(shown(page, /3.2 °C, below 3.5 °C/)).toBeVisible();
  await button(page, 'More actions').click();
  await button(page, 'How to connect').click();
  await expect(shown(page, 'The key was shown once')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Edit device').click();
  await page.getByLabel('Name', { exact: true }).fill('Hollow station');
  await page.getByRole('switch', { name: 'Own position' }).click();
  await page.getByLabel('Coordinates').fill('34°12′S 142°06′E');
  await button(page, 'Add channel').click();
  await page.getByLabel('Key', { exact: true }).fill('batt_volt');
  await button(page, 'Is it Battery voltage?').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(shown(page, '-34.2, 142.1')).toBeVisible();
  await expect(shown(page, 'Battery voltage')).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Delete device')).toBeDisabled();
  await page.getByLabel("Type the device's name to confirm").fill('Hollow station');
  await button(page, 'Delete device').click();
  await expect(shown(page, 'No devices yet')).toBeVisible();
  await expect.poll(async () => (await admin.get('/devices')).items).toEqual([]);
});

test('many devices are found, moved, given new keys and archived together', async ({ page, admin }) => {
  const [home, hill] = [await addSite(admin), await addSite(admin, { name: 'Hill Vineyard' })];
  for (const name of ['Probe 1', 'Probe 2', 'Tank']) await addDevice(admin, { name, site_id: home.id });
  await signIn(page, admin, '/app/sites?list=devices');
  // Each change ends the selection, and leaves alone the selected tank that the search hides.
  const change = async (action: string) => {
    await page.getByRole('searchbox').clear();
    await expect(shown(page, /^Tank$/)).toBeVisible();
    await button(page, 'Select').click();
    await button(page, 'All').click();
    await page.getByRole('searchbox').fill('probe');
    await expect(shown(page, '2 selected')).toBeVisible();
    await button(page, 'Change').click();
    await button(page, action).click();
  };

  await change('Move to a site');
  await choose(page, 'To site', 'Hill Vineyard');
  await button(page, 'Move').click();
  await expect.poll(async () => (await admin.get(`/devices?site_id=${hill.id}`)).items.length).toBe(2);

  await change('Issue new keys');
  await button(page, 'Issue new keys').click();
  const download = page.waitForEvent('download');
  await button(page, 'Save the keys').click();
  const keys = (await readFile(await (await download).path(), 'utf8')).match(/lwd_[\w-]+/g);
  expect(keys).toHaveLength(2);
  expect(await new Client(admin.url, keys[0]).post('/ingest', { values: { moisture: 21 } })).toMatchObject({
    accepted: 1,
  });
  await button(page, 'Done').click();

  await change('Archive');
  await button(page, 'Archive').click();
  await expect(shown(page, 'No device matches')).toBeVisible();
  await button(page, 'Archived 2').click();
  await expect(shown(page, 'Probe 2')).toBeVisible();
});

for (const reader of ['a viewer', 'the admin of another organisation']) {
  test(`${reader} sees a device with no edit or delete controls, and the API refuses an edit`, async ({
    page,
    admin,
    server,
  }) => {
    const device = await addDevice(admin, { template_id: 'weather_station', channels: undefined });
    await device.report({ air_temperature: 1.5 });
    const person = reader === 'a viewer' ? await newMember(admin, 'viewer') : await newAdmin(server);
    if (reader !== 'a viewer') await shareSite(admin, device.site_id, person);

    await signIn(page, person, `/app/sites/device/${device.id}`);
    await expect(shown(page, /1.5 °C, below 2 °C/)).toBeVisible();
    await expect(button(page, 'Export')).toBeVisible();
    await expect(button(page, /edit|delete|more actions|add rule|acknowledge|snooze|key/i)).toHaveCount(0);
    expect((await person.send('PATCH', `/devices/${device.id}`, { name: 'Mine' })).status).toBe(403);
  });
}

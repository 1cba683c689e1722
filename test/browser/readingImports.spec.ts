import { range } from 'es-toolkit';

import { button, choose, expect, shown, signIn, test } from '../support/browser';
import { rawReadings } from '../support/readings';
import { addDevice } from '../support/things';

const fileOf = (name: string, lines: string[]) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(lines.join('\n')),
});
const dayOf = (date: string) => [
  'Date,Time,Temp Out,Rain (mm),Battery (V)',
  ...range(24).map((hour) => `${date},${hour}:00,${(50 - 12 * Math.cos(hour / 4)).toFixed(1)},0.2,12.6`),
];

test('logger files are asked about, imported together, and undone one at a time', async ({ page, admin }) => {
  const device = await addDevice(admin, { name: 'Orchard weather', channels: [] });
  await signIn(page, admin, '/app/more/import/readings');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (
    await chooser
  ).setFiles([
    fileOf('day1.csv', dayOf('01/02/2024')),
    fileOf('day2.csv', dayOf('03/02/2024')),
    fileOf('notes.txt', ['Mast repainted']),
  ]);
  await choose(page, 'Device', 'Orchard weather');
  await expect(shown(page, 'Cannot be read')).toBeVisible();
  await expect(button(page, 'Choose the dates first')).toBeDisabled();

  await page.getByRole('radio', { name: /Day first/ }).click();
  await button(page, 'Temp Out: °F').click();
  await choose(page, "The logger's clock", 'UTC+10:00 all year');
  await expect(shown(page, '1 Feb 2024, 01:00 to 2 Feb 2024, 00:00, site time')).toBeVisible();
  await button(page, 'Import 2 files').click();
  await expect(shown(page, 'Imported 144 readings from 2 files.')).toBeVisible();

  const [air] = (await admin.get(`/devices/${device.id}`)).channels;
  expect(air).toMatchObject({ unit: '°F', quantity: 'air_temperature' });
  await button(page, 'Undo').first().click();
  await button(page, 'Undo import').click();
  await expect(shown(page, /Undone/)).toBeVisible();
  const left = await rawReadings(admin, air.id);
  expect([left.length, left[0]]).toEqual([24, { ts: Date.parse('2024-02-01T00:00+10:00'), value: 38 }]);
});

test('the files of several stations go each to the device that it is named after', async ({ page, admin }) => {
  const weir = await addDevice(admin, { name: 'Weir', external_id: '405201', channels: [] });
  const ford = await addDevice(admin, { name: 'Ford', channels: [] });
  await signIn(page, admin, '/app/more/import/readings');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  const levelFile = (name: string, level: number) => fileOf(name, ['Time,Level (m)', `2024-02-20 10:00,${level}`]);
  await (await chooser).setFiles([levelFile('405201_Hourly.csv', 1), levelFile('download.csv', 2)]);
  await page.getByRole('radio', { name: /download.csv Needs a device/ }).click();
  await choose(page, 'This file goes to', 'Ford');
  await button(page, 'Import 2 files').click();
  await expect(shown(page, 'Imported 2 readings from 2 files.')).toBeVisible();
  for (const [index, { id }] of [weir, ford].entries()) {
    const [level] = (await admin.get(`/devices/${id}`)).channels;
    expect(await rawReadings(admin, level.id)).toMatchObject([{ value: index + 1 }]);
  }
});

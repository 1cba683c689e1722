import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { countBy, range } from 'es-toolkit';

import { Client } from '@/dev/client';

import { button, choose, expect, shown, signIn, test } from '../support/browser';
import { importFile, kmlFile, kmlPolygon, listAll, square, workbookOf } from '../support/importing';

const FARMS = ['Home Orchard', 'Hill Vineyard', 'River Flats', 'Back Country', 'North Block'];
const MAKES = [...Array(7).fill('Soil probe'), 'Weather station', 'Tank', 'Bore'];
const cornerOf = (field: number) => [
  142 + (field % 5) * 0.05 + Math.floor(field / 5) * 0.0045,
  -34.2 + ((field % 5) % 2) * 0.04,
];

async function pick(page: Page, label: string, name: string, content: Buffer | string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function save(page: Page, label: string) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return readFileSync(await (await download).path(), 'utf8');
}

test('a spreadsheet of 500 devices and a file of boundaries become an organised operation with alert rules', async ({
  page,
  admin,
}) => {
  const devices = range(500).map((index) => {
    const [lon, lat] = cornerOf(index % 20).map(
      (degrees, axis) => degrees + 0.0004 + (Math.floor(index / (axis ? 100 : 20)) % 5) * 0.0008,
    );
    const make = MAKES[Math.floor(index / 5) % 10];
    return [
      String(index).padStart(5, '0'),
      `${make} ${index + 1}`,
      FARMS[index % 5],
      make,
      `Crew ${1 + (index % 3)}`,
      lat,
      lon,
    ];
  });
  const header = ['Serial no.', 'Device', 'Farm', 'Type', 'Group', 'GPS lat', 'GPS long'];
  const register = await workbookOf({
    Register: [['Device register'], header, ...devices, ['99999', 'Spare', 'Shed', 'Tank', '', 0, 0]],
  });

  await signIn(page, admin, '/app/sites/import');
  await pick(page, 'Choose a file', 'Device register.xlsx', register);
  await button(page, 'Skipped: 51').click();
  await expect(shown(page, 'There is no template "Bore"')).toBeVisible();
  await page.keyboard.press('Escape');
  await choose(page, 'Template for "Bore"', 'Bore pump');
  await expect(shown(page, 'Also creates 5 sites and 3 groups.')).toBeVisible();
  await button(page, 'Next: alert rules').click();
  await button(page, /Low soil moisture/).click();
  await page.getByRole('textbox', { name: /^Threshold/ }).fill('24');
  await button(page, 'Done').click();
  await button(page, 'Import 500 devices').click();

  await expect(shown(page, 'Save the sheet of 500 keys now')).toBeVisible();
  await page.getByRole('dialog', { name: 'Device keys' }).getByRole('button', { name: 'Close' }).click();
  await expect(button(page, 'Go on without the keys')).toBeVisible();
  const keyRows = (await save(page, 'Save the keys')).trim().split('\r\n').slice(1);
  expect(keyRows).toHaveLength(500);
  await button(page, 'Done').click();

  await button(page, /Import areas/).click();
  await pick(
    page,
    'Choose a file',
    'fields.kml',
    kmlFile(...range(20).map((field) => kmlPolygon(`<name>Block ${field + 1}</name>`, square(...cornerOf(field))))),
  );
  await button(page, 'Import 20 areas').click();
  await button(page, 'Open the map').click();

  await new Client(admin.url, keyRows[0].split(',').at(-1)).post('/ingest', {
    readings: range(5).map((step) => ({ channel: 'soil_moisture', value: 23, ts: Date.now() - step * 900_000 })),
  });
  await expect(button(page, 'Offline: 499')).toBeVisible();
  await expect(shown(page, 'Low soil moisture')).toBeVisible();
  const perSite = async (path: string) => Object.values(countBy(await listAll(admin, path), (thing) => thing.site_id));
  expect([await perSite('/devices'), await perSite('/areas')]).toEqual([Array(5).fill(100), Array(5).fill(4)]);
});

test('a wrong file is explained, unclear columns are chosen, and the result exports', async ({ page, admin }) => {
  await signIn(page, admin, '/app/sites/import?kind=sites');
  await pick(page, 'Choose a file', 'sites.pdf', '%PDF-1.7');
  await expect(shown(page, 'A PDF cannot be imported')).toBeVisible();
  await pick(page, 'Choose another file', 'wells.csv', 'Well,A,B\n=Spring,12.5001,41.9001\nOld bore,12.6001,41.8001');
  await expect(shown(page, 'It is not clear whether "A" or "B" is the latitude')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
  await choose(page, 'Latitude', '41.9001');
  await choose(page, 'Longitude', '12.5001');
  await button(page, 'Import 2 sites').click();
  await expect(shown(page, 'Imported 2 sites')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'More actions').click();
  await button(page, /Export/).click();
  const exported = await save(page, 'Export sites');
  expect(exported).toContain(`"'=Spring",,41.9001,12.5001`);
  expect(await importFile(admin, 'sites', exported)).toMatchObject({ created: 0, unchanged: 2 });
});

test('an edited sheet shows each change, asks where it is unclear, and is read in the chosen encoding', async ({
  page,
  admin,
}) => {
  const header = 'Name,Serial,Site,Lat,Lon,Tags';
  const { keys } = await importFile(
    admin,
    'devices',
    `${header}\nRidge,T-41,Home,-34.11,142.11,\nCreek,T-42,Home,-34.12,142.12,\nWood,T-43,Home,-34.13,142.13,solar`,
  );
  const edited = `${header}\nRidge,T-42,Home,-34.11,142.11,\nCreek,T-41,Home,-34.12,142.12,\nforêt,T-43,Home,-34.135,142.13,mains`;
  await signIn(page, admin, '/app/sites/import');
  await pick(page, 'Choose a file', 'tanks (1).csv', Buffer.from(edited, 'latin1'));
  await choose(page, 'Text encoding', 'windows-1252');
  await expect(shown(page, '“forêt”')).toBeVisible();

  await button(page, 'Answer 2 questions').click();
  for (const name of ['Ridge', 'Creek'])
    await page
      .getByRole('radiogroup', { name })
      .getByRole('radio', { name: `Update ${name}` })
      .click();
  await button(page, 'Done').click();
  await button(page, 'Updated: 3').click();
  await expect(shown(page, 'Wood → forêt')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Import 3 devices').click();
  await expect(shown(page, 'Imported 3 devices')).toBeVisible();
  expect(await admin.get(`/devices/${keys[0].id}`)).toMatchObject({ name: 'Ridge', external_id: 'T-42' });
});

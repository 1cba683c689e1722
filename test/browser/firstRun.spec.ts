import { randomUUID } from 'node:crypto';

import { CHROMIUM } from '@/dev/chromium';
import { Client } from '@/dev/client';

import { button, choose, expect, openTab, shown, test } from '../support/browser';
import { drawn } from '../support/map';

// A server on a farm's own network has a name and plain HTTP, where browsers hold back their clipboard and crypto.
const HOST = 'shed.test';
test.use({ launchOptions: { ...CHROMIUM, args: [...CHROMIUM.args, `--host-resolver-rules=MAP ${HOST} 127.0.0.1`] } });

test('a new user gets from signing up to an alert and a dashboard, over plain HTTP', async ({ page, server }) => {
  const field = (label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  await page.goto(`http://${HOST}:${new URL(server.url).port}`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await button(page, 'Create account').click();
  await field('Email').fill('mara@example.test');
  await field('Password').fill(randomUUID());
  await button(page, 'Sign up').click();
  await field('Organisation name').fill('Riverbend Farms');
  await button(page, 'Create organisation').click();

  await button(page, 'Add site').click();
  await field('Name').fill('Home Orchard');
  await field('Coordinates').fill('-34.18, 142.16');
  await button(page, 'Save').click();

  await button(page, 'Add device').click();
  await button(page, /^Weather station/).click();
  await field('Name').fill('Gully station');
  await button(page, 'Add device').click();
  const key = await shown(page, /^lwd_/).textContent();
  await button(page, 'Copy device key').click();
  const station = new Client(server.url, key);
  await station.post('/ingest', { values: { humidity: 61 } });
  await expect(shown(page, 'Gully station is connected.')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Add rule').click();
  await choose(page, 'Channel', 'Humidity');
  await page.getByLabel('Threshold').press('ControlOrMeta+V');
  await expect(page.getByLabel('Threshold'), 'What Copy put on the clipboard').toHaveValue(key);
  await page.getByLabel('Threshold').fill('30');
  await page.getByRole('tab', { name: 'Critical' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, /^Rule saved/)).toBeVisible();

  await station.post('/ingest', { values: { humidity: 22 } });
  await openTab(page, 'Alerts');
  await expect(shown(page, /22.0 %, below 30 %/)).toBeVisible();
  await button(page, /^Acknowledge(?!d)/).click();
  await expect(shown(page, /Acknowledged by/)).toBeVisible();

  await openTab(page, 'Dashboards');
  await button(page, 'Add dashboard').click();
  await field('Name').fill('Morning check');
  await button(page, 'Save').click();
  await button(page, 'Add widget').click();
  await choose(page, 'Channels', 'Humidity');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/dashboard\//);
  await page.reload();
  await expect(shown(page, /^22.0 %$/)).toBeVisible();

  await openTab(page, 'Map');
  await expect(button(page, 'Alarm: 1')).toBeVisible();
  await expect(drawn(page, /^Gully station, Alarm/)).toBeVisible();
});

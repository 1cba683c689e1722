import { MINUTE } from '@/domain/time';

import { addRule } from '../support/alerts';
import { button, expect, openTab, shown, signIn, test } from '../support/browser';
import { drawn } from '../support/map';
import { addDevice } from '../support/things';

const AGE = /\d+ min ago$/;

let probe, neighbour;
test.beforeEach(async ({ admin }) => {
  probe = await addDevice(admin, { expected_interval_s: 900 });
  neighbour = await addDevice(admin, {
    name: 'Block 5 probe',
    lat: -34.183,
    lon: 142.163,
    site_id: probe.site_id,
    expected_interval_s: 900,
  });
  await addRule(admin, neighbour);
  for (const device of [probe, neighbour]) await device.report({ moisture: 31 }, Date.now() - 10 * MINUTE);
});

test('after an outage the statuses are live first, and values show their age until they have followed', async ({
  page,
  context,
  admin,
}) => {
  await signIn(page, admin, '/app/sites?list=devices');
  await expect(button(page, /Block 4 probe.* 31\.0 %$/)).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, AGE)).toBeVisible();
  await probe.report({ moisture: 32 }, Date.now() - 2 * MINUTE);
  await neighbour.report({ moisture: 12 });
  await admin.patch(`/devices/${neighbour.id}`, { name: 'Dry corner' });

  const pagesOfValues = [];
  await page.route('**/snapshot', (route) => route.abort());
  await page.route('**/states?*', (route) => pagesOfValues.push(route));
  await context.setOffline(false);
  await expect(shown(page, /^Live$/)).toBeVisible();
  await expect(button(page, /^Alarm Dry corner.* 12\.0 %/)).toBeVisible();
  await expect(button(page, /Block 4 probe.* 32\.0 % \d+ min ago$/)).toBeVisible();
  await expect.poll(() => pagesOfValues.length).toBeGreaterThan(0);
  await pagesOfValues.at(-1).continue();
  await expect(button(page, /Block 4 probe.* 32\.0 %$/)).toBeVisible();
});

test('in low-data mode a value comes when its device is on screen', async ({ page, admin }) => {
  await signIn(page, admin, '/app/more/settings');
  await openTab(page, 'Alerts');
  await expect(shown(page, /^Live$/)).toBeVisible();
  await openTab(page, 'More');
  const caughtUp = page.waitForResponse('**/changes?*');
  await shown(page, 'Use less data').click();
  await caughtUp;
  await probe.report({ moisture: 32 }, Date.now() - 2 * MINUTE);
  await openTab(page, 'Map');
  await expect(drawn(page, /^Block 4 probe, OK, 32\.0 % · \d+ min/)).toBeVisible();
});

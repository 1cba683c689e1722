import type { Page } from '@playwright/test';

import { localWeather } from '@/dev/localWeather';
import { HOUR } from '@/domain/time';

import { button, choose, expect, openTab, shown, signIn, test } from '../support/browser';
import { addFarm } from '../support/farm';
import { centreOf, drag, drawn, mapAtRest, tapAt, tapDrawn } from '../support/map';
import { newMember } from '../support/people';
import { addDevice, addSite, SOIL_MOISTURE } from '../support/things';

function sheet(page: Page, name: string) {
  return page.getByRole('region', { name, exact: true });
}

test('an empty map says what to do next, and a first reading turns the pin ok with its value', async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await expect(shown(page, 'Add your first site')).toBeVisible();
  const site = await addSite(admin);
  await expect(sheet(page, 'No devices yet')).toContainText('how to connect it');

  const device = await addDevice(admin, { site_id: site.id });
  await button(page, /Awaiting first reading/).click();
  await expect(drawn(page, /^Block 4 probe.*Awaiting first reading/)).toBeVisible();
  await device.report({ moisture: 24.1 });
  await expect(drawn(page, 'Block 4 probe, OK, 24.1 %')).toBeVisible({ timeout: 10_000 });
  await expect(sheet(page, 'Block 4 probe')).toContainText('24.1 %');
  await button(page, 'Close the sheet').click();
  await expect(button(page, 'OK: 1')).toBeVisible();
  await expect(sheet(page, 'Needs attention')).toContainText('All clear');
});

test('the worst problem leads to its pin, whose sheet and view hold still through updates', async ({
  page,
  admin,
  context,
}) => {
  const farm = await addFarm(admin);
  await farm.report();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, admin);
  await expect(sheet(page, 'Needs attention')).toContainText(
    /Low soil moisture.*Probe west · Home Orchard.*17\.8 %.*Low pressure/,
  );

  await button(page, /Low soil moisture/).click();
  const pin = sheet(page, 'Probe west');
  await pin.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(drawn(page, /^Probe west, Alarm.*Acknowledged/)).toBeVisible();
  await pin.getByRole('button', { name: /^Soil temp/ }).click();
  await expect(pin.getByRole('img', { name: /^Last 24 hours: 19.2 °C/ })).toBeVisible();
  await pin.getByRole('button', { name: 'Directions' }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('-34.1785, 142.156');

  // For this long after a flight starts, it still makes room for its sheet.
  await page.waitForTimeout(1200);
  const before = await centreOf(page, 'Probe west');
  await addDevice(admin, { name: 'Far probe', site_id: (await addSite(admin, { name: 'Far away', lat: 50 })).id });
  await farm.west.report({ moisture: 26.5 });
  await expect(pin).toContainText('26.5 %');
  expect(await centreOf(page, 'Probe west, OK')).toEqual(before);
});

test('filters own up to the alarms that they hide, outlive a reload and can be saved', async ({ page, admin }) => {
  const farm = await addFarm(admin);
  await farm.report();
  await signIn(page, admin);
  await centreOf(page, 'Hill Vineyard');
  await button(page, 'Warning: 1').click();
  await expect(drawn(page, 'Hill Vineyard')).toBeHidden();
  await expect(sheet(page, 'Needs attention')).not.toContainText('Low soil moisture');
  await centreOf(page, 'Bore pump');
  await button(page, 'Show all').click();
  await button(page, 'Fit everything in view').click();
  await expect(drawn(page, 'Hill Vineyard')).toBeVisible();

  await button(page, 'Filters').click();
  await choose(page, 'Group', 'Pumps');
  await button(page, 'Show on the map').click();
  await centreOf(page, 'Bore pump');
  await button(page, 'Saved views').click();
  await button(page, 'Save this view').click();
  await page.getByLabel('Name', { exact: true }).fill('Pump round');
  await page.getByRole('switch', { name: 'Share with the organisation' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await admin.get('/map-views')).items)
    .toMatchObject([{ shared: true, filters: { group_ids: [farm.group.id] } }]);

  await page.reload();
  await expect(shown(page, 'Filters hide 1 alarm')).toBeVisible();
  await expect(drawn(page, 'Bore pump')).toBeVisible();

  await page.goto(`/app/map?projectId=${farm.project.id}`);
  await expect(shown(page, 'Only Vines')).toBeVisible();
  await expect(drawn(page, 'Gully station')).toBeVisible();
  await page.goto(`/app/map?deviceId=${farm.west.id}`);
  await expect(drawn(page, 'Probe west')).toBeVisible();
  await button(page, 'Close the sheet').click();

  await button(page, 'Saved views').click();
  await button(page, /^Pump round/).click();
  await expect(button(page, 'Alarm: 0')).toBeVisible();
  await expect(drawn(page, 'Bore pump')).toBeVisible();
});

test('a viewer can change nothing, and keeps their views on the device', async ({ page, admin }) => {
  const farm = await addFarm(admin);
  await farm.report();
  await signIn(page, await newMember(admin, 'viewer', [farm.orchard.id]), `/app/map?siteId=${farm.orchard.id}`);
  await expect(sheet(page, 'Home Orchard')).toContainText('3 devices');
  await expect(button(page, 'More actions')).toBeHidden();
  await sheet(page, 'Home Orchard')
    .getByRole('button', { name: /Low soil moisture/ })
    .click();
  await expect(sheet(page, 'Probe west')).toContainText('below 20 %');
  await expect(button(page, 'Acknowledge')).toBeHidden();
  await button(page, 'Close the sheet').click();

  await button(page, 'Saved views').click();
  await button(page, 'Save this view').click();
  await page.getByLabel('Name', { exact: true }).fill('My block');
  await button(page, 'Save').click();
  await button(page, 'Edit My block').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete view').click();
  await expect(shown(page, 'No saved views yet')).toBeVisible();
});

test('search finds areas and sites, markup stays text, and pins on one spot are listed', async ({ page, admin }) => {
  const name = '<img src=x onerror=alert(1)> Shed';
  await (await addFarm(admin)).report();
  const shed = await addSite(admin, { name, lat: -34.5 });
  for (let meter = 1; meter <= 30; meter++) await addDevice(admin, { site_id: shed.id, name: `Meter <b>${meter}</b>` });
  await signIn(page, admin);

  await page.getByRole('searchbox').fill('almonds');
  await button(page, /^Block 4/).click();
  await expect(sheet(page, 'Block 4')).toContainText(/Almonds · 20\.\d ha.*2 devices.*1 alarm.*Driest probe17\.8 %/);

  await page.getByRole('searchbox').fill('<img');
  await button(page, /^<img/).click();
  await expect(sheet(page, name).getByRole('heading')).toHaveText(name);
  await mapAtRest(page);
  await tapDrawn(page, 'Cluster, 30 devices');
  await sheet(page, '30 devices here')
    .getByRole('button', { name: /Meter <b>/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: /^Meter <b>\d+<\/b>$/ })).toBeVisible();
});

test('colouring by a measurement converts units and names those that it cannot', async ({ page, admin }) => {
  const farm = await addFarm(admin);
  await farm.report();
  for (const [name, unit, moisture, lon] of [
    ['Fraction probe', 'm3/m3', 0.38, 142.155],
    ['Raw probe', 'counts', 812, 142.159],
  ]) {
    const fields = { site_id: farm.orchard.id, name, lat: -34.183, lon, channels: [{ ...SOIL_MOISTURE, unit }] };
    await (await addDevice(admin, fields)).report({ moisture });
  }
  await signIn(page, admin, `/app/map?siteId=${farm.orchard.id}`);
  await button(page, 'Close the sheet').click();
  await button(page, 'Layers and colours').click();
  await button(page, 'Soil moisture').click();

  await expect(page.getByRole('img', { name: 'Scale from 15 % to 40 %' })).toBeVisible();
  await expect(shown(page, 'Unknown unit, left out: Raw probe (counts)')).toBeVisible();
  await expect(drawn(page, /^Fraction probe.*38\.0 %/)).toBeVisible();
  await expect(drawn(page, /^Bore pump.*kPa/)).toBeHidden();
  await button(page, 'Colour by status').click();
  await expect(drawn(page, /^Bore pump.*kPa/)).toBeVisible();
});

test('a replay shows statuses and values as they were, and never says Live', async ({
  page,
  admin,
  server,
  isMobile,
}) => {
  const farm = await addFarm(admin);
  await farm.west.report({ moisture: 15 });
  await server.advance(25 * HOUR);
  await farm.west.report({ moisture: 30 });
  await server.advance(HOUR);
  await signIn(page, admin, `/app/map?deviceId=${farm.west.id}`);
  await button(page, 'Close the sheet').click();
  await button(page, 'Replay').click();

  await expect(drawn(page, 'Probe west, Alarm, 15.0 %')).toBeVisible();
  await expect(button(page, 'Alarm: 1')).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeHidden();
  if (isMobile) await button(page, /^Problems at that time/).click();
  await expect(sheet(page, 'Problems at that time')).toContainText(/Probe west.*Alarm since/);
  await button(page, 'Play').click();
  await expect(drawn(page, 'Probe west, Offline')).toBeVisible();

  const slider = page.getByRole('slider', { name: 'Replay time' });
  const { x, y, width, height } = await slider.boundingBox();
  await tapAt(page, { x: x + width - 2, y: y + height / 2 });
  await expect(drawn(page, 'Probe west, OK, 30.0 %')).toBeVisible();
  await page.getByRole('tab', { name: '7 days' }).click();
  await expect(slider).toHaveAttribute('aria-valuemax', '168');
  await expect(shown(page, 'No device had begun to report')).toBeVisible();
  await expect(drawn(page, 'Probe west')).toBeHidden();
  await button(page, 'Offline: 0').click();

  await button(page, 'Back to now').click();
  await expect(shown(page, /^Live$/)).toBeVisible();
  await expect(drawn(page, 'Probe west, OK, 30.0 %')).toBeVisible();
});

test('new devices fold into one row, and the sheet is dragged up for more and down for the map', async ({
  page,
  admin,
  isMobile,
}) => {
  test.skip(!isMobile, 'A wide screen has panels');
  const site = await addSite(admin);
  for (let probe = 1; probe <= 20; probe++) await addDevice(admin, { site_id: site.id });
  await signIn(page, admin);
  const top = async () => (await sheet(page, 'Needs attention').boundingBox()).y;
  await mapAtRest(page);
  await expect(button(page, /Awaiting first reading/)).toHaveCount(1);
  await button(page, /Awaiting first reading · 20 probes/).click();
  await expect(button(page, /Block 4 probe/).first()).toBeVisible();
  await button(page, 'Expand the sheet').click({ trial: true });
  await drag(page, { x: 60, y: (await top()) + 24 }, { x: 60, y: 120 });
  await expect.poll(top).toBeLessThan(70);
  await drag(page, { x: 60, y: (await top()) + 24 }, { x: 60, y: 840 });
  await expect.poll(top).toBeGreaterThan(590);
});

test.describe('with a weather source', () => {
  test.use({ serverOptions: { adapters: { weather: localWeather() } } });

  test("a site shows its own station's weather, else the source's, else none", async ({ page, admin }) => {
    const farm = await addFarm(admin);
    await farm.report();
    await signIn(page, admin);
    await expect(drawn(page, /^Home Orchard.*°C/)).toBeVisible();
    await tapDrawn(page, /^Hill Vineyard.*2 °C · frost risk/);
    const weather = page.getByRole('group', { name: 'Weather' });
    await expect(weather).toContainText(/Frost risk · 2 °C.*Gully station · \d+ (s|min) ago/);

    await page.goto(`/app/map?siteId=${farm.orchard.id}`);
    await expect(weather).toContainText('Simulated weather');
    const answered = page.waitForResponse('**/weather?*');
    await page.goto(`/app/map?siteId=${(await addSite(admin, { name: 'Ice camp', lat: -77 })).id}`);
    await answered;
    await expect(sheet(page, 'Ice camp')).toBeVisible();
    await expect(weather).toBeHidden();
  });
});

async function storedBaseMapFiles() {
  const [name] = await caches.keys();
  return (await (await caches.open(name)).keys()).filter(({ url }) => url.includes('/basemap/')).length;
}

test('pins are drawn while the base map is still on its way', async ({ page, admin }) => {
  await (await addFarm(admin)).report();
  const heldBack = [];
  await page.route('**/basemap/*', (route) => heldBack.push(route));
  await signIn(page, admin);
  await expect(drawn(page, 'Home Orchard, site, 3 devices, 1 alarm')).toBeVisible();
  await expect.poll(() => heldBack.length).toBeGreaterThan(0);
});

test('a view saved on a desktop is whole on a small phone, clear of its buttons', async ({ page, admin, isMobile }) => {
  test.skip(isMobile, 'It starts on a desktop');
  await (await addFarm(admin)).report();
  await signIn(page, admin);
  await centreOf(page, 'Hill Vineyard');
  await button(page, 'Saved views').click();
  await button(page, 'Save this view').click();
  await page.getByLabel('Name', { exact: true }).fill('District');
  await button(page, 'Save').click();
  await expect.poll(async () => (await admin.get('/map-views')).items).toHaveLength(1);

  await page.setViewportSize({ width: 360, height: 660 });
  await page.reload();
  await button(page, 'Saved views').click();
  await button(page, /^District/).click();
  const buttons = await button(page, 'Saved views').boundingBox();
  expect(buttons.x).toBeGreaterThan(300);
  for (const name of ['Home Orchard', 'Hill Vineyard']) expect((await centreOf(page, name)).x).toBeLessThan(buttons.x);
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a cold start with no signal still says what is wrong, where and as of when', async ({
    page,
    admin,
    context,
    server,
  }) => {
    await (await addFarm(admin)).report();
    await signIn(page, admin);
    await expect(drawn(page, 'Home Orchard')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await expect
      .poll(async () => JSON.stringify(await context.storageState({ indexedDB: true })))
      .toContain('Probe west');
    await expect.poll(() => page.evaluate(storedBaseMapFiles), { timeout: 30_000 }).toBe(81);
    await page.close();
    await server.halt();
    await context.setOffline(true);

    const reopened = await context.newPage();
    await reopened.goto('/app/');
    await expect(shown(reopened, /^Offline — data last updated/)).toBeVisible();
    await expect(button(reopened, 'Alarm: 1')).toBeVisible();
    await expect(sheet(reopened, 'Needs attention')).toContainText(/As of \d\d:\d\d.*Low soil moisture/);
    await button(reopened, /Low soil moisture/).click();
    await expect(drawn(reopened, 'Probe west, Alarm')).toBeVisible();
  });
});

test('the keyboard does not reach the map behind another tab', async ({ page, admin }) => {
  await addSite(admin);
  await signIn(page, admin);
  const fit = page.locator('[aria-label="Fit everything in view"]');
  const takesFocus = () => fit.evaluate((control) => (control.focus(), document.activeElement === control));
  await openTab(page, 'Sites');
  await expect.poll(takesFocus).toBe(false);
  await openTab(page, 'Map');
  await expect.poll(takesFocus).toBe(true);
});

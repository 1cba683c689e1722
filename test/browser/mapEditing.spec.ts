import type { Page } from '@playwright/test';

import { MINUTE } from '@/domain/time';

import { button, expect, openTab, shown, signIn, test } from '../support/browser';
import { addFarm } from '../support/farm';
import { png, uploadLayer } from '../support/layerFiles';
import { centreOf, drag, drawn, longPressAt, mapPoint, tapAt, tapDrawn } from '../support/map';
import { addDevice } from '../support/things';

async function sheetAction(page: Page, name: string) {
  await button(page, 'More actions').click();
  await button(page, name).click();
}

test('a long press adds a device where it was made', async ({ page, admin }) => {
  const farm = await addFarm(admin);
  await signIn(page, admin, `/app/map?areaId=${farm.area.id}`);
  const [west, east] = [await centreOf(page, 'Probe west'), await centreOf(page, 'Probe east')];
  await longPressAt(page, { x: (west.x + east.x) / 2, y: (west.y + east.y) / 2 });
  await expect(button(page, 'Add a site here')).toBeVisible();
  await button(page, /^Add a device here/).click();

  await expect(page).toHaveURL(new RegExp(`siteId=${farm.orchard.id}`));
  const { searchParams } = new URL(page.url());
  expect(Number(searchParams.get('lat'))).toBeCloseTo(-34.178, 3);
  expect(Number(searchParams.get('lon'))).toBeCloseTo(142.1575, 3);
});

test('a dragged pin is saved, and Undo puts it back', async ({ page, admin }) => {
  const { west } = await addFarm(admin);
  const longitude = async () => (await admin.get(`/devices/${west.id}`)).lon;
  await signIn(page, admin, `/app/map?deviceId=${west.id}`);
  await sheetAction(page, 'Move pin');
  const from = await centreOf(page, 'Probe west');
  await drag(page, from, { x: from.x + 80, y: from.y + 40 });
  await expect.poll(longitude).toBeGreaterThan(west.lon);

  await button(page, 'Undo').click();
  await expect.poll(longitude).toBe(west.lon);
  await expect.poll(() => centreOf(page, 'Probe west')).toEqual(from);
});

test('an area is drawn corner by corner, with its size shown', async ({ page, admin }) => {
  const { vineyard } = await addFarm(admin);
  await signIn(page, admin, `/app/map?drawAreaIn=${vineyard.id}`);
  await centreOf(page, 'Gully station');
  for (const [across, down] of [
    [0.2, 0.1],
    [0.7, 0.1],
    [0.7, 0.5],
    [0.2, 0.5],
  ])
    await tapAt(page, await mapPoint(page, across, down));
  await expect(page.getByRole('group', { name: 'Drawing' })).toContainText(/\d ha/);
  await button(page, 'Cancel').click();
  await button(page, 'Keep drawing').click();
  await button(page, 'Undo').click();
  await button(page, 'Next').click();
  await page.getByLabel('Name', { exact: true }).fill('Shiraz');
  await button(page, 'Add area').click();

  await expect(page.getByRole('region', { name: 'Shiraz' })).toBeVisible();
  const corners = async () =>
    (await admin.get(`/areas?site_id=${vineyard.id}`)).items[0]?.geometry.coordinates[0].slice(1);
  await expect.poll(corners).toHaveLength(3);
});

test('a pivot is placed and then reshaped', async ({ page, admin }) => {
  const { vineyard } = await addFarm(admin);
  const circle = async () => (await admin.get(`/areas?site_id=${vineyard.id}`)).items[0]?.circle;
  await signIn(page, admin, `/app/map?siteId=${vineyard.id}`);
  await sheetAction(page, 'Draw an area');
  await button(page, 'Pivot').click();
  await tapAt(page, await centreOf(page, 'Gully station'));
  await button(page, 'Next').click();
  await page.getByLabel('Name', { exact: true }).fill('Pivot 1');
  await button(page, 'Add area').click();
  await expect
    .poll(circle)
    .toMatchObject({ lat: expect.closeTo(vineyard.lat, 3), lon: expect.closeTo(vineyard.lon, 3) });
  const placed = await circle();

  await sheetAction(page, 'Reshape');
  await expect(shown(page, 'Reshape Pivot 1')).toBeVisible();
  const centre = await centreOf(page, 'Gully station');
  await drag(page, centre, { x: centre.x - 50, y: centre.y });
  await button(page, 'Save').click();
  await expect.poll(async () => (await circle()).lon).toBeLessThan(placed.lon);
});

test('a tracker moves its own pin and brings its trail', async ({ page, admin, server }) => {
  const channels = ['latitude', 'longitude'].map((quantity) => ({ key: quantity, unit: '°', quantity }));
  const tracker = await addDevice(admin, { name: 'Ute', channels });
  await tracker.report({ latitude: -34.1805, longitude: 142.1595 }, server.now() - 10 * MINUTE);
  await tracker.report({ latitude: -34.18, longitude: 142.16 }, server.now() - MINUTE);
  const trail = page.waitForResponse('**/trail');
  await signIn(page, admin, `/app/map?deviceId=${tracker.id}`);
  expect((await (await trail).json()).points).toHaveLength(2);

  const before = await centreOf(page, 'Ute');
  await tracker.report({ latitude: -34.18, longitude: 142.1603 });
  await expect.poll(async () => (await centreOf(page, 'Ute')).x).toBeGreaterThan(before.x);
  await button(page, 'More actions').click();
  await expect(button(page, 'Edit device')).toBeVisible();
  await expect(button(page, 'Move pin')).toBeHidden();
});

test('a line is drawn, outlives "Show on map", and gives its length', async ({ page, admin }) => {
  const { vineyard } = await addFarm(admin);
  await signIn(page, admin, `/app/map?drawLineIn=${vineyard.id}`);
  await centreOf(page, 'Gully station');
  for (const [across, down] of [
    [0.1, 0.1],
    [0.7, 0.15],
    [0.7, 0.5],
  ])
    await tapAt(page, await mapPoint(page, across, down));
  await expect(page.getByRole('group', { name: 'Drawing' })).toContainText(/\d k?m/);

  await openTab(page, 'Sites');
  await button(page, /^Home Orchard/).click();
  await page.getByRole('tablist', { name: 'About the site' }).getByRole('tab', { name: 'Devices' }).click();
  await button(page, 'Show on the map').click();
  await button(page, 'Keep drawing').click();

  await button(page, 'Next').click();
  await page.getByLabel('Name', { exact: true }).fill('Rising main');
  await button(page, 'Pipe').click();
  await button(page, 'Add line').click();
  await expect
    .poll(async () => (await admin.get('/lines')).items)
    .toMatchObject([{ kind: 'pipe', geometry: { coordinates: { length: 3 } } }]);
  await button(page, 'Close the sheet').click();
  await tapDrawn(page, 'Rising main, pipe');
  await expect(page.getByRole('region', { name: 'Rising main' })).toContainText(/Hill Vineyard · Pipe · [\d.]+ k?m/);
  await sheetAction(page, 'Delete line');
  await button(page, 'Delete').click();
  await expect(drawn(page, 'Rising main')).toBeHidden();
});

test('a plan is not saved with a mistyped corner, and says when it lies at another site', async ({ page, admin }) => {
  const { orchard, vineyard } = await addFarm(admin);
  const { body: plan } = await uploadLayer(admin, png(400, 200), { site_id: orchard.id, name: 'Shed plan' });
  await signIn(page, admin);
  await openTab(page, 'More');
  await button(page, /^Map layers/).click();
  await button(page, /^Shed plan/).click();
  const corner = page.getByLabel('Coordinates of this corner');
  await corner.clear();
  await corner.pressSequentially('-34.1786, 142..1581');
  await button(page, 'Save').click();
  await expect(shown(page, 'Check the fields marked in red')).toBeVisible();
  expect(await admin.get(`/layers/${plan.id}`)).toEqual(plan);

  await corner.fill('-34.3, 142.299');
  await button(page, 'Assign to Hill Vineyard').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => admin.get(`/layers/${plan.id}`))
    .toMatchObject({ site_id: vineyard.id, corners: { top_left: { lon: 142.299 } } });
});

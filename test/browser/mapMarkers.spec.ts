import { range } from 'es-toolkit';

import { PALETTES } from '@/constants/theme';

import { button, expect, shown, signIn, test } from '../support/browser';
import {
  centreOf,
  coloursOn,
  drag,
  drawn,
  mapFrame,
  mapPoint,
  pinchAt,
  stallPainter,
  tapAt,
  tapDrawn,
} from '../support/map';
import { addDevice, addSite } from '../support/things';

function alarmWhenDry(admin, probe) {
  const rule = { condition: 'below', threshold: 20, duration_s: 0, severity: 'critical', notify: [] };
  return admin.post('/rules', { ...rule, device_id: probe.id, channel_id: probe.channels[0].id });
}

const pixelsOf = (page, colour) => async () => (await coloursOn(page))[colour] ?? 0;
const canvasOf = (page) => mapFrame(page).contentFrame().locator('canvas');

test('an alarm shows on its cluster, its site and its pin, and never moves the view', async ({
  page,
  admin,
  colorScheme,
}) => {
  const orchard = await addSite(admin, { name: '<b>Home</b> Orchard' });
  await addSite(admin, { name: 'Hill Vineyard', lat: -34.3, lon: 142.3 });
  await addSite(admin, { name: 'Back Country', lat: -25, lon: 133 });
  const probe = await addDevice(admin, { site_id: orchard.id, lat: -34.181, lon: 142.158 });
  const other = await addDevice(admin, { site_id: orchard.id, name: 'Block 5 probe', lat: -34.18, lon: 142.162 });
  await alarmWhenDry(admin, probe);
  for (const device of [probe, other]) await device.report({ moisture: 24 });
  await signIn(page, admin);

  const redPixels = pixelsOf(page, PALETTES[colorScheme].alarm);
  await expect(drawn(page, 'Back Country, site, 0 devices')).toBeVisible();
  const start = await centreOf(page, 'Cluster, 2 devices, 2 sites');
  await drag(page, start, { x: start.x - 20, y: start.y - 20 });
  const before = await centreOf(page, 'Cluster');
  expect(await redPixels()).toBe(0);
  await probe.report({ moisture: 17.8 });
  expect(await centreOf(page, 'Cluster, 2 devices, 1 alarm')).toEqual(before);
  expect(await redPixels()).toBeGreaterThan(100);
  await probe.report({ moisture: 24 });
  await expect.poll(redPixels).toBe(0);

  await probe.report({ moisture: 17.8 });
  await tapDrawn(page, 'Cluster, 2 devices, 1 alarm');
  await tapDrawn(page, '<b>Home</b> Orchard, site, 2 devices, 1 alarm');
  const pin = await centreOf(page, 'Block 4 probe, Alarm, 17.8 %');

  // As when a phone ends the page's process.
  const reloaded = page.waitForEvent('framenavigated');
  await mapFrame(page).evaluate((frame: HTMLIFrameElement) => frame.contentWindow.location.reload());
  await reloaded;
  const again = await centreOf(page, 'Block 4 probe, Alarm, 17.8 %');
  expect(Math.hypot(again.x - pin.x, again.y - pin.y)).toBeLessThan(2);

  await drawn(page, 'Block 5 probe').press('Enter');
  await expect(button(page, 'Device detail')).toBeVisible();
});

test('an alarm shows while the map is still being dragged, and the canvas keeps up with the pan', async ({
  page,
  admin,
  colorScheme,
}) => {
  const probe = await addDevice(admin, { site_id: (await addSite(admin)).id });
  await alarmWhenDry(admin, probe);
  await probe.report({ moisture: 24 });
  await signIn(page, admin);
  const redPixels = pixelsOf(page, PALETTES[colorScheme].alarm);
  const widestGap = () =>
    canvasOf(page).evaluate((canvas) => {
      const { left, top, right, bottom } = canvas.getBoundingClientRect();
      return Math.max(left, top, innerWidth - right, innerHeight - bottom);
    });

  const { x, y } = await mapPoint(page, 0.1, 0.4);
  await page.mouse.move(x, y);
  await page.mouse.down();
  for (const away of [100, 290, 170, 0, 300]) {
    await page.mouse.move(x + away, y + away / 2, { steps: 3 });
    await expect.poll(widestGap).toBeLessThanOrEqual(0);
  }
  await page.mouse.move(x + 10, y);
  expect(await redPixels()).toBe(0);
  await probe.report({ moisture: 17.8 });
  await expect.poll(redPixels).toBeGreaterThan(100);
});

test('an alarm that comes while a slow picture is being drawn shows in the next', async ({
  page,
  admin,
  colorScheme,
}) => {
  const probe = await addDevice(admin, { site_id: (await addSite(admin)).id });
  // A site of two devices shows no value, so only its marker is drawn again.
  const other = await addDevice(admin, { site_id: probe.site_id, name: 'Block 5 probe' });
  await other.report({ moisture: 24 });
  await addSite(admin, { name: 'Back Country', lat: -25, lon: 133 });
  await alarmWhenDry(admin, probe);
  await signIn(page, admin);
  await centreOf(page, /, site, 2 devices, 1 offline/);
  const redPixels = pixelsOf(page, PALETTES[colorScheme].alarm);

  const resume = await stallPainter(page);
  await probe.report({ moisture: 24 });
  await expect(drawn(page, /1 offline/)).toBeHidden();
  await probe.report({ moisture: 17.8 });
  await expect(drawn(page, /, site, 2 devices, 1 alarm/)).toBeVisible();
  expect(await redPixels()).toBe(0);
  await resume();
  await expect.poll(redPixels).toBeGreaterThan(100);
});

test('with the whole world in view, a site that leaves at one edge comes in at the other', async ({
  page,
  admin,
  hasTouch,
}) => {
  test.skip(!hasTouch);
  await addSite(admin, { lat: 0, lon: 133 });
  await signIn(page, admin);
  await centreOf(page, /, site, /);
  await mapFrame(page).evaluate((frame: HTMLIFrameElement) => {
    const move = { to: 'view', view: { lat: 0, lon: 0, zoom: 1 } };
    frame.contentWindow.postMessage(JSON.stringify({ type: 'camera', move, animate: false }));
  });
  await expect.poll(async () => (await centreOf(page, /, site, /)).x).toBeGreaterThan(370);

  const { x, y } = await mapPoint(page, 0.2, 0.4);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 140, y);
  await page.mouse.up();
  expect((await centreOf(page, /, site, /)).x).toBeLessThan(20);
});

test('a pinch follows the fingers without waiting for a picture', async ({ page, admin, hasTouch }) => {
  test.skip(!hasTouch);
  await addDevice(admin, { site_id: (await addSite(admin)).id });
  await signIn(page, admin);
  const pin = await centreOf(page, 'Block 4 probe');
  const canvasWidth = async () => (await canvasOf(page).boundingBox()).width;
  const width = await canvasWidth();

  const resume = await stallPainter(page);
  const fingers = await pinchAt(page, { x: pin.x - 30, y: pin.y }, 40);
  for (const away of [50, 60, 70, 80]) await fingers.spread(away);
  await expect.poll(canvasWidth).toBeCloseTo(2 * width, -1);
  await resume();
  await fingers.lift();
  expect((await centreOf(page, 'Block 4 probe')).x).toBeCloseTo(pin.x + 30, -1);
  expect(await canvasWidth()).toBe(width);
});

test.describe('a map that cannot be drawn', () => {
  test.use({ expectedError: /worker-src|No memory/ });
  const notice = (page) => mapFrame(page).contentFrame().getByText('The map cannot be drawn');

  test("says so when a proxy's policy forbids its worker", async ({ page, admin }) => {
    await page.route('**/map*.html*', async (route) => {
      const response = await route.fetch();
      const headers = { ...response.headers(), 'content-security-policy': "worker-src 'self'" };
      await route.fulfill({ response, headers });
    });
    await addSite(admin);
    await signIn(page, admin);
    await expect(notice(page)).toBeVisible();
  });

  test('covers its old picture, and comes back by itself', async ({ page, admin, colorScheme }) => {
    const probe = await addDevice(admin, { site_id: (await addSite(admin)).id });
    await alarmWhenDry(admin, probe);
    await signIn(page, admin);
    await centreOf(page, 'Block 4 probe');
    const resume = await stallPainter(page, 'No memory');
    await probe.report({ moisture: 17.8 });
    await expect(notice(page)).toBeVisible();
    await resume();
    await expect(notice(page)).toBeHidden();
    await expect.poll(pixelsOf(page, PALETTES[colorScheme].alarm)).toBeGreaterThan(100);
  });
});

test('two quick taps zoom in only when they are on one spot', async ({ page, admin }) => {
  await addDevice(admin, { site_id: (await addSite(admin)).id });
  await signIn(page, admin);
  const before = await centreOf(page, 'Block 4 probe');
  const [left, right] = [await mapPoint(page, 0.3, 0.35), await mapPoint(page, 0.7, 0.35)];
  for (const point of [left, right]) await tapAt(page, point);
  await page.waitForTimeout(600);
  expect(await centreOf(page, 'Block 4 probe')).toEqual(before);

  await page.mouse.dblclick(left.x, left.y);
  await expect
    .poll(async () => (await centreOf(page, 'Block 4 probe')).x - left.x)
    .toBeCloseTo(2 * (before.x - left.x), -1);
});

test('pins on one spot fan out, or are listed when there are too many', async ({ page, admin }) => {
  const { id } = await addSite(admin);
  for (const index of range(10))
    await addDevice(admin, { site_id: id, name: `Valve ${index}`, lat: -34.18, lon: 142.16 });
  for (const index of range(13))
    await addDevice(admin, { site_id: id, name: `Meter ${index}`, lat: -34.18, lon: 142.17 });
  await addDevice(admin, { site_id: id, lat: -34.18, lon: 142.15 });
  await signIn(page, admin, `/app/map?siteId=${id}`);

  await tapDrawn(page, 'Cluster, 10 devices');
  await tapDrawn(page, 'Valve 3, Offline, Awaiting first reading');
  await expect(page.getByRole('heading', { name: 'Valve 3' })).toBeVisible();
  await button(page, 'Close the sheet').click();
  await expect(drawn(page, 'Cluster, 10 devices')).toBeVisible();
  await tapDrawn(page, 'Cluster, 13 devices');
  await expect(shown(page, 'Meter 1')).toBeVisible();
});

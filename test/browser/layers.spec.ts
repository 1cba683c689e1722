import { range } from 'es-toolkit';

import { project } from '@/domain/layers/mercator';

import { button, choose, expect, openTab, shown, signIn, test } from '../support/browser';
import { mbTiles, png, uploadLayer } from '../support/layerFiles';
import { coloursOn, drawn, mapPoint, tapAt } from '../support/map';
import { addSite } from '../support/things';

const PINK = [200, 40, 160];
const pinkPixels = (page) => expect.poll(async () => (await coloursOn(page))['#c828a0'] ?? 0);

async function pick(page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Choose a|Replace the) file/).click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('an admin uploads a site plan, places it by its corners, and deletes it', async ({ page, admin }) => {
  await addSite(admin);
  await signIn(page, admin, '/app/more/layers');
  await button(page, 'Add layer').click();
  await button(page, 'Upload').click();
  await expect(shown(page, 'Choose a site, or all')).toBeVisible();
  await pick(page, 'Notes.png', Buffer.from('not a picture'));
  await choose(page, 'Site', 'Home Orchard');
  await button(page, 'Upload').click();
  await expect(shown(page, /^Choose an MBTiles or PMTiles/)).toBeVisible();

  await pick(page, 'Packhouse.png', png(600, 400, PINK));
  await button(page, 'Upload').click();
  await pinkPixels(page).toBeGreaterThan(20_000);
  await page.getByLabel('Coordinates of this corner').fill('-34.1793, 142.1592');
  await page.getByRole('tab', { name: 'Bottom right' }).click();
  await tapAt(page, await mapPoint(page, 0.5, 0.9));
  await expect(page.getByLabel('Coordinates of this corner')).toHaveValue(/, 142\.(16$|1600|1599)/);
  await button(page, 'Save').click();
  await expect(shown(page, /Home Orchard · Site plan/)).toBeVisible();
  const corners = { top_left: { lat: -34.1793, lon: 142.1592 }, bottom_right: { lon: expect.closeTo(142.16, 3) } };
  await expect.poll(async () => (await admin.get('/layers')).items).toMatchObject([{ name: 'Packhouse', corners }]);

  await openTab(page, 'Map');
  await pinkPixels(page).toBeGreaterThan(1000);
  await openTab(page, 'More');
  await shown(page, 'Packhouse').click();
  await button(page, 'Delete layer').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Put your own ground under the pins')).toBeVisible();
  await openTab(page, 'Map');
  await pinkPixels(page).toBe(0);
});

test("a site's tiles are kept for use without a signal, and a layer can be switched off", async ({ page, admin }) => {
  const site = await addSite(admin);
  const { x, y } = project(site.lat, site.lon);
  const tile = (z) => [z, Math.floor(x * 2 ** z), 2 ** z - 1 - Math.floor(y * 2 ** z), png(256, 256, PINK)];
  await uploadLayer(admin, mbTiles(range(12, 16).map(tile), { attribution: '<i>Flown in May</i>' }));
  await signIn(page, admin, '/app/more/layers');
  await button(page, 'Keep a site offline').click();
  await page.getByRole('radio', { name: 'Home Orchard' }).click();
  await expect(shown(page, /^1 layer · \d+ kB$/)).toBeVisible();

  await page.route('**/tiles/**', (route) => route.abort());
  await openTab(page, 'Map');
  await expect(drawn(page, 'Home Orchard')).toBeVisible();
  await pinkPixels(page).toBeGreaterThan(50_000);
  await expect(page.frameLocator('iframe').getByText(/^Flown in May · /)).toBeVisible();

  await button(page, 'Layers and colours').click();
  await page.getByRole('switch', { name: 'Drone photo' }).click();
  await pinkPixels(page).toBe(0);
});

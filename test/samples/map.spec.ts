import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, signIn } from '../support/browser';
import { test } from '../support/installedBrowser';
import { uploadLayer } from '../support/layerFiles';
import { coloursOn, drawn, mapAtRest, mapFrame } from '../support/map';

const sample = (path: string) => readFileSync(join(process.env.LAPWING_SAMPLES, path));

// Any layer gives the names of towns a halo, so a pack that covers the ground must change far more pixels than that.
const PACKS = [
  ['geography-class-raster.mbtiles', 'raster', 5, 1, 100_000],
  ['stamen-toner-raster-z0-3.pmtiles', 'raster', 85, 3, 100_000],
  ['protomaps-world-vector-z0-2.pmtiles', 'vector', 21, 2, 100_000],
  ['world-cities-vector.mbtiles', 'vector', 196, 6, 2000],
] as const;

for (const [file, kind, count, max_zoom, leastChange] of PACKS) {
  test(`${file} draws`, async ({ page, admin }) => {
    await signIn(page, admin);
    await mapAtRest(page);
    const before = await coloursOn(page);
    const tile = page.waitForResponse((response) => response.url().includes('/tiles/') && response.status() === 200);
    const { body: layer } = await uploadLayer(admin, sample(`tiles/${file}`));
    expect(layer).toMatchObject({
      kind,
      tiles: { count, min_zoom: 0, max_zoom },
      attribution: expect.not.stringContaining('<'),
    });
    const changedPixels = async () =>
      Object.entries(await coloursOn(page)).reduce(
        (sum, [colour, pixels]) => sum + Math.abs(pixels - (before[colour] ?? 0)),
        0,
      );
    await tile;
    await expect.poll(changedPixels).toBeGreaterThan(leastChange);
  });
}

test("Fiji's power plants, on both sides of 180°, fit one view", async ({ page, admin }) => {
  await admin.post('/imports/sites?filename=fiji.csv', sample('stations/fiji-power-plants.csv'));
  await signIn(page, admin);
  const sitesInView = async () => {
    const names = await drawn(page, /./).evaluateAll((buttons) => buttons.map(({ ariaLabel }) => ariaLabel));
    return names.reduce((sum, name) => sum + Number(/(\d+) sites/.exec(name)?.[1] ?? 1), 0);
  };
  await expect.poll(sitesInView).toBe(13);
  await expect(
    mapFrame(page)
      .contentFrame()
      .getByText(/^(20|50|100|200) km$/),
  ).toBeVisible();
});

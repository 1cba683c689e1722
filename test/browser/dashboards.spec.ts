import type { Page } from '@playwright/test';

import { HOUR, MINUTE } from '@/domain/time';

import { button, expect, openTab, shown, signIn, test } from '../support/browser';
import { evenly, postHistory } from '../support/readings';
import { addDevice, addSite } from '../support/things';

/** Two probes on two sites, which reported at the same moments. */
async function twoProbes(admin, server) {
  const hill = await addSite(admin, { name: 'Hill Vineyard' });
  const probes = [
    await addDevice(admin, { expected_interval_s: 1800 }),
    await addDevice(admin, { name: 'Gully probe', site_id: hill.id, expected_interval_s: 1800 }),
  ];
  const end = server.now() - MINUTE;
  for (const [index, probe] of probes.entries())
    await postHistory(
      probe,
      evenly(end, 30 * MINUTE, 40, (step) => 20 + 10 * index + step / 10),
    );
  return probes;
}

const graphs = (page: Page) => page.getByRole('img', { name: /^Graph of/ });

test('a line widget draws channels of two sites on one time axis, live and offline', async ({
  page,
  context,
  admin,
  server,
}) => {
  const [orchard] = await twoProbes(admin, server);
  await signIn(page, admin, '/app/dashboards');
  await button(page, 'Add dashboard').click();
  await page.getByLabel('Name').fill('Soil');
  await button(page, 'Save').click();
  await button(page, 'Add widget').click();
  await button(page, /^Channels:/).click();
  await page.getByRole('checkbox', { name: /Block 4 probe/ }).click();
  await page.getByRole('searchbox').fill('hill moist');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: /Gully probe/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Line graph' })).toBeVisible();
  await expect(graphs(page)).toHaveAccessibleName('Graph of Block 4 probe · Home Orchard, Gully probe · Hill Vineyard');
  const lines = graphs(page).getByTestId('graph-line');
  await expect(lines).toHaveCount(2);
  const [first, second] = await lines.evaluateAll((paths) =>
    paths.map((path) => path.getAttribute('d').match(/[\d.]+(?=,)/g)),
  );
  expect(first).toHaveLength(40);
  expect(second).toEqual(first);

  await orchard.report({ moisture: 17.5 });
  await expect(shown(page, '17.5 %')).toBeVisible();

  await context.setOffline(true);
  await expect(shown(page, /^As of \d\d:\d\d/)).toBeVisible();
  await button(page, 'Add widget').click();
  await page.getByRole('tab', { name: 'Value tile' }).click();
  await button(page, /^Channels:/).click();
  await button(page, 'Choose all 2').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await button(page, 'Actions for Value tile').click();
  await button(page, 'Move earlier').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Value tile', 'Line graph']);
  await expect(shown(page, /^Pending/)).toBeVisible();
  await expect(lines).toHaveCount(2);

  await context.setOffline(false);
  await expect
    .poll(async () => (await admin.get('/dashboards')).items[0].widgets.map(({ type }) => type))
    .toEqual(['value', 'line']);
});

test('an irrigation event is marked on every graph of its device', async ({ page, admin, server }) => {
  const probes = await twoProbes(admin, server);
  const [own, other] = probes.map(({ channels }) => channels[0].id);
  const widgets = [[own], [other], [own, other]].map((ids) => ({ type: 'line', channel_ids: ids }));
  await admin.post('/dashboards', { name: 'Soil', widgets });
  const markers = button(page, 'Irrigation event: Drip line, 12 mm');

  await signIn(page, admin, `/app/sites/device/${probes[0].id}`);
  await graphs(page).click({ delay: 900 });
  await button(page, 'Irrigation').click();
  await page.getByLabel('What happened').fill('Drip line, 12 mm');
  await button(page, 'Save').click();
  await expect(markers).toHaveCount(1);
  const [event] = (await admin.get('/annotations')).items;
  expect(Math.abs(server.now() - 12 * HOUR - Date.parse(event.start_ts))).toBeLessThan(2 * HOUR);

  await openTab(page, 'Dashboards');
  await button(page, /^Soil 3 widgets/).click();
  await expect(graphs(page)).toHaveCount(3);
  await expect(markers).toHaveCount(2);

  await page.goto(`/app/sites/compare?siteId=${probes[0].site_id}`);
  await markers.click();
  await button(page, /^Drip line, 12 mm/).click();
  await button(page, 'Delete event').click();
  await button(page, 'Delete').click();
  await expect(graphs(page)).toHaveCount(1);
  await expect(markers).toHaveCount(0);
  await button(page, 'Save as a graph').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Soil moisture, Home Orchard' })).toBeVisible();
});

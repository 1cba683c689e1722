import { range } from 'es-toolkit';

import { HOUR, toIso } from '@/domain/time';

import { addRule } from '../support/alerts';
import { button, expect, shown, signIn, test } from '../support/browser';
import { addLevel } from '../support/places';
import { addDevice, addSite } from '../support/things';

async function drag(page, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 4 });
  await page.mouse.up();
}

test('a grower sets marks from history, drags one, zooms in, and sees when the field is due', async ({
  page,
  admin,
  server,
}) => {
  const soil = { label: 'Soil moisture', unit: '%', quantity: 'soil_moisture' };
  const probe = await addLevel(admin, server.now(), soil, (daysAgo) => 24 + daysAgo / 2, { days: 20 });
  await signIn(page, admin, `/app/sites/site/${probe.site_id}`);
  await button(page, /^Block 4 probe.*No marks set/)
    .last()
    .click();
  await expect(page.getByRole('group', { name: 'Mean: 29.0 %' })).toBeVisible();

  await button(page, 'Set marks').click();
  await button(page, 'Highest 34').click();
  const refill = page.getByRole('textbox', { name: 'Refill' });
  await refill.fill('40');
  await button(page, 'Save').click();
  await expect(shown(page, 'The full mark must be above the refill mark')).toBeVisible();
  await refill.fill('20');
  await button(page, 'Save').click();
  await expect(shown(page, 'in 8 days')).toBeVisible();

  const graph = page.getByRole('img', { name: /^Graph of/ });
  await graph.scrollIntoViewIfNeeded();
  const [handle, box] = [await button(page, 'Move the refill mark').boundingBox(), await graph.boundingBox()];
  const middle = box.y + box.height / 2;
  await drag(page, [handle.x + 30, handle.y + 22], [handle.x + 30, middle]);
  await expect(refill).toHaveValue(/^2[5-7]/);
  await button(page, 'Save').click();
  await expect(shown(page, /^Refill 2[5-7]/)).toBeVisible();

  await drag(page, [box.x + box.width * 0.5, middle - 40], [box.x + box.width * 0.7, middle - 40]);
  await expect(shown(page, /^1\d\d readings · site time$/)).toBeVisible();
  await button(page, 'Zoom in').click();
  await expect(page.getByRole('group', { name: /^Last: 2[89]/ })).toBeVisible();
  await button(page, 'Zoom out').click();
  await button(page, 'Export').click();
  await expect(page.getByRole('tab', { name: '30 d', selected: true })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, /^Block 4 probe.*Due since/)).toBeVisible();
});

test('probes that send no depths get a root zone, and each its own marks', async ({ page, admin, server }) => {
  const site = await addSite(admin);
  const channels = ['Top', 'Deep'].map((key) => ({ key, unit: '%', quantity: 'soil_moisture' }));
  const probes = [];
  for (const [name, full] of [
    ['Sand', 28],
    ['Clay', 40],
  ]) {
    const probe = await addDevice(admin, {
      name,
      site_id: site.id,
      template_id: 'soil_probe',
      expected_interval_s: 3600,
      channels,
      rules: [],
    });
    const readings = range(201).flatMap((hour) =>
      channels.map(({ key }) => ({ channel: key, ts: server.now() - (200 - hour) * HOUR, value: full - hour / 20 })),
    );
    await probe.send({ readings });
    probes.push(probe);
  }
  await signIn(page, admin, `/app/sites/device/${probes[0].id}`);
  await button(page, 'Calculate Root zone').click();
  await page.getByLabel('Top is at').fill('15');
  await page.getByLabel('Roots reach down to').fill('60');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter its depth')).toBeVisible();
  await page.getByLabel('Deep is at').fill('45');
  // 18 % of 600 mm.
  await expect(shown(page, /^108 mm$/)).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Do the same').click();
  await button(page, 'Change 1 device').click();

  const rootZoneOf = async ({ id }) => (await admin.get(`/devices/${id}`)).channels.find((each) => each.calculation);
  const from = toIso(server.now() - 201 * HOUR);
  for (const probe of probes) {
    await expect.poll(() => rootZoneOf(probe)).toBeDefined();
    const stats = `/channels/${(await rootZoneOf(probe)).id}/stats?from=${from}`;
    await expect.poll(async () => (await admin.get(stats)).count).toBe(201);
  }
  await page.goto(`/app/sites/site/${site.id}`);
  await button(page, 'Set marks for 2 probes').click();
  await button(page, 'Save').click();
  // Clay's usual high is 39.5 % of 600 mm, and it holds 180 mm.
  await expect(button(page, /^Clay.*Due since.* 57 mm/)).toBeVisible();
});

test('a water run is read and ticked off without a connection', async ({ page, admin, server }) => {
  const site = await addSite(admin, { name: 'Back Country', use: 'remote_asset' });
  const level = { label: 'Level', unit: '%', quantity: 'tank_level' };
  const fields = { site_id: site.id, name: 'Ridge tank', days: 3 };
  const tank = await addLevel(admin, server.now(), level, (daysAgo) => 50 + 5 * daysAgo, fields);
  await signIn(page, admin, `/app/sites/site/${site.id}`);
  await expect(button(page, /^Ridge tank 50 % Empty in 10 days/)).toBeVisible();

  await server.halt();
  const tick = page.getByRole('checkbox', { name: 'Checked Ridge tank' });
  await tick.click();
  await expect(shown(page, '1 of 1 checked today')).toBeVisible();
  await expect(shown(page, /^As of /)).toBeVisible();
  await server.resume();
  const events = async () => (await admin.get(`/annotations?device_id=${tank.id}`)).items;
  await expect.poll(events, { timeout: 45_000 }).toMatchObject([{ text: 'Checked' }]);
  await expect(tick).toBeChecked();
  await tick.click();
  await expect.poll(events).toEqual([]);
});

test('the last good value of a probe that sends a failure code shows its age at once', async ({
  page,
  admin,
  server,
}) => {
  const probe = await addDevice(admin, {
    expected_interval_s: 3600,
    channels: [{ key: 'soil', label: 'Soil moisture', unit: '%', quantity: 'soil_moisture', low_mark: 20 }],
  });
  await addRule(admin, probe, { name: 'Dry soil', threshold: 20 });
  await probe.report({ soil: 31 }, server.now() - HOUR);
  await signIn(page, admin, `/app/sites/device/${probe.id}`);
  await expect(page.getByRole('group', { name: 'Mean: 31.0 %' })).toBeVisible();
  await expect(shown(page, /^1 h ago$/)).toBeHidden();

  await probe.send({ values: { soil: -9999 } });
  await expect(shown(page, /^1 h ago$/)).toBeVisible();
  await expect(shown(page, /^No soil moisture arrives, so “Dry soil” cannot warn you/)).toBeVisible();
  await page.goto('/app/sites');
  await expect(shown(page, '1 with no data')).toBeVisible();
  await expect(shown(page, 'All OK')).toBeHidden();
});

test('a filtered map still lists what is due among the devices that it shows', async ({ page, admin, server }) => {
  const level = { label: 'Level', unit: '%', quantity: 'tank_level' };
  const project = await admin.post('/projects', { name: 'North' });
  for (const [name, projectId] of [
    ['Ridge tank', project.id],
    ['Yard tank', null],
  ]) {
    const site = await addSite(admin, { name: `${name} site`, use: 'remote_asset', project_id: projectId });
    await addLevel(admin, server.now(), level, (daysAgo) => 20 + 20 * daysAgo, { site_id: site.id, name, days: 3 });
  }
  await signIn(page, admin, `/app/map?projectId=${project.id}`);
  await expect(button(page, /^Ridge tank.* 20 % Empty/)).toBeVisible();
  await expect(button(page, /^Yard tank.* 20 % Empty/)).toBeHidden();
  await expect(shown(page, /^No problems/)).toBeHidden();
});

import { DAY, HOUR, MINUTE } from '@/domain/time';

import { button, choose, expect, shown, signIn, test } from '../support/browser';
import { evenly, postHistory, rawReadings } from '../support/readings';
import { addDevice } from '../support/things';

const DISTANCE = { key: 'distance', label: 'Distance', unit: 'mm', quantity: 'distance' };
const LEVEL = { key: 'level', label: 'River level', unit: 'm', quantity: 'water_level' };

const field = (page, name: string) => page.getByRole('textbox', { name, exact: true });

test('a distance sensor becomes a tank in %, whose "Water shortage" works', async ({ page, admin, server }) => {
  const sensor = await addDevice(admin, { name: 'Ridge tank', expected_interval_s: 1800, channels: [DISTANCE] });
  await sensor.report({ distance: 1100 }, server.now() - 50 * MINUTE);
  await signIn(page, admin, `/app/sites/device/${sensor.id}`);
  await button(page, 'Calculate Tank level').click();
  await field(page, 'Reads when empty').fill('200');
  await field(page, 'Reads when full').fill('3200');
  await button(page, 'Save').click();
  await expect(shown(page, 'This sensor reads less when the tank is full')).toBeVisible();
  await field(page, 'Reads when empty').fill('3200');
  await field(page, 'Reads when full').fill('200');
  await field(page, 'Holds').fill('22000');
  await expect(shown(page, /^70.0 % · 15,400 /)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, /^Water shortage/)).toBeVisible();

  for (const minutesAgo of [40, 5]) await sensor.report({ distance: 2750 }, server.now() - minutesAgo * MINUTE);
  await expect(button(page, /^Acknowledge/).first()).toBeVisible();
  await expect(shown(page, /^15.0 %$/)).toBeVisible();
});

test("a spike leaves a year's graph in three taps, and comes back on Undo", async ({ page, admin, server }) => {
  const gauge = await addDevice(admin, { name: 'Weir gauge', expected_interval_s: 3600, channels: [LEVEL] });
  const levelAt = (hour: number) => (hour === 4400 ? 87 : Math.round(150 + 50 * Math.sin(hour / 700)) / 100);
  await postHistory(gauge, evenly(server.now(), HOUR, 8700, levelAt), 'level');
  const count = async () => (await rawReadings(admin, gauge.channels[0].id)).length;
  await signIn(page, admin, `/app/sites/device/${gauge.id}`);
  await page.getByRole('tab', { name: '1 y' }).click();
  const spiked = page.getByRole('group', { name: 'Highest: 87.00 m' });
  await expect(spiked).toBeVisible();

  const graph = page.getByRole('img', { name: /^Graph of/ });
  await graph.scrollIntoViewIfNeeded();
  const box = await graph.boundingBox();
  await graph.dragTo(graph, {
    sourcePosition: { x: 0.45 * box.width, y: 60 },
    targetPosition: { x: 0.62 * box.width, y: 60 },
    steps: 4,
  });
  await button(page, /^Leave out only the spike/).click();
  await button(page, 'Leave out').click();
  await expect(page.getByRole('group', { name: 'Highest: 2.00 m' })).toBeVisible();
  expect(await count()).toBe(8699);

  await button(page, 'Show as sent').click();
  await expect(spiked).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Undo it').click();
  await expect.poll(count).toBe(8700);
});

test('a gauge is read by hand without a signal, and its sensor changes to centimetres', async ({
  page,
  admin,
  server,
  context,
}) => {
  const gauge = await addDevice(admin, { name: 'Weir gauge', channels: [LEVEL] });
  await gauge.report({ level: 0.45 }, server.now() - DAY / 2);
  const values = async () => (await rawReadings(admin, gauge.channels[0].id)).map(({ value }) => value);
  await signIn(page, admin, `/app/sites/device/${gauge.id}`);
  await button(page, 'Enter a reading').click();
  await context.setOffline(true);
  await field(page, 'Value').fill('0,6');
  await button(page, 'Save').click();
  await expect(shown(page, /^River level · .* · pending$/)).toBeVisible();
  await context.setOffline(false);
  await expect.poll(values).toEqual([0.45, 0.6]);

  await button(page, 'Edit device').click();
  await button(page, /^River level/).click();
  await choose(page, 'Unit that the device sends', 'cm');
  await button(page, 'Done').click();
  await button(page, 'Why the new unit?: Choose').click();
  await page.getByRole('radio', { name: 'The device has changed' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect.poll(values).toEqual([45, 60]);
});

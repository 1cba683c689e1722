import { readFileSync } from 'node:fs';

import type { Locator } from '@playwright/test';

import { HOUR } from '@/domain/time';

import { button, choose, expect, shown, signIn, test as base } from '../support/browser';
import { startMailbox } from '../support/mailbox';
import { newMember } from '../support/people';
import { evenly, postHistory } from '../support/readings';
import { addDevice } from '../support/things';

const test = base.extend<{ mailbox: Awaited<ReturnType<typeof startMailbox>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
  mailbox: async ({}, provide) => {
    const mailbox = await startMailbox();
    await provide(mailbox);
    await mailbox.stop();
  },
  serverOptions: ({ mailbox }, provide) => provide({ env: { LAPWING_SMTP_URL: mailbox.url } }),
});

async function downloadBy(control: Locator) {
  const download = control.page().waitForEvent('download');
  await control.click();
  return readFileSync(await (await download).path(), 'utf8');
}

test('a daily CSV report that is run now arrives by email and is logged as ok', async ({
  page,
  admin,
  server,
  mailbox,
}) => {
  const device = await addDevice(admin);
  await postHistory(device, evenly(server.now(), HOUR, 5));
  await admin.post('/graphs', { name: 'Block 4 soil', channel_ids: [device.channels[0].id] });

  await signIn(page, admin, '/app/more');
  await button(page, /^Reports/).click();
  await button(page, 'Add report').click();
  await choose(page, 'Source', 'Block 4 soil');
  await choose(page, 'Format', 'CSV');
  await choose(page, 'Schedule', 'Daily');
  await page.getByLabel('Recipients').fill('agronomist@example.test, grower');
  await button(page, 'Save').click();
  await expect(shown(page, 'grower is not an email address')).toBeVisible();
  await page.getByLabel('Recipients').fill('agronomist@example.test');
  await button(page, 'Save').click();
  await button(page, 'Run now').click();

  await expect(shown(page, 'Sent to 1 address.')).toBeVisible();
  const [report] = (await admin.get('/reports')).items;
  expect((await admin.get(`/reports/${report.id}/runs`)).items).toMatchObject([{ status: 'ok' }]);
  const [{ attachments }] = mailbox.to('agronomist@example.test');
  const mailed = Buffer.from(attachments[0].content).toString();
  expect(mailed).toContain('Home Orchard,Block 4 probe,Soil moisture,24,%');
  expect(await downloadBy(button(page, /^Download Block 4 soil/))).toBe(mailed);
});

test("a viewer exports a device's readings, and is told when a range is empty", async ({ page, admin, server }) => {
  const device = await addDevice(admin);
  await postHistory(device, evenly(server.now() - 2 * HOUR, HOUR, 3));
  await signIn(page, await newMember(admin, 'viewer'), `/app/more/export?deviceId=${device.id}`);
  await page.getByRole('tab', { name: '1 h' }).click();
  await button(page, 'Export').click();
  await expect(shown(page, /no readings in this range/)).toBeVisible();
  await button(page, 'Close').click();

  await page.getByRole('tab', { name: '24 h' }).click();
  await page.getByRole('tab', { name: 'JSON' }).click();
  const rows = JSON.parse(await downloadBy(button(page, 'Export')));
  expect(rows.map(({ value }) => value)).toEqual([20, 21, 22]);
});

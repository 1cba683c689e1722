import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { issueSetupLink } from '@/api/accounts/admission';

import { addRule } from '../support/alerts';
import { button, expect, shown, signIn, test } from '../support/browser';
import { inOrg } from '../support/people';
import { addDevice } from '../support/things';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test.describe('on a public server', () => {
  const env = { LAPWING_PUBLIC_URL: 'https://farm.example.test', LAPWING_PRIVACY_URL: 'https://example.test/privacy' };
  test.use({ serverOptions: { env } });

  test('the printed link makes the first account', async ({ page, server }) => {
    await page.goto((await issueSetupLink(server.services)).replace(env.LAPWING_PUBLIC_URL, ''));
    await expect(button(page, 'Privacy notice')).toBeVisible();
    await field(page, 'Email').fill('mara@example.test');
    await field(page, 'Password').fill(randomUUID());
    await button(page, 'Sign up').click();
    await expect(button(page, 'Create organisation')).toBeVisible();
  });
});

test('a user changes their address and signs out another phone', async ({ page, admin }) => {
  await signIn(page, admin, '/app/more/settings');
  await button(page, 'Change email').click();
  await field(page, 'New email').fill('mara@example.test');
  await field(page, 'Password').fill(admin.password);
  await page.keyboard.press('Enter');
  await expect(button(page, /mara@example\.test/).first()).toBeVisible();

  await button(page, /^Sign-ins/).click();
  await expect(shown(page, 'Elsewhere')).toBeVisible();
  await button(page, /^Sign out Unknown/).click();
  await button(page, 'Sign it out').click();
  await expect(shown(page, 'You are signed in nowhere else.')).toBeVisible();
  expect((await admin.send('GET', '/me')).status).toBe(401);
});

test("the switcher shows another organisation's alarm", async ({ page, admin }) => {
  const board = inOrg(admin, (await admin.post('/orgs', { name: 'Water Board', timezone: 'UTC' })).id);
  const device = await addDevice(board);
  await addRule(board, device, { severity: 'critical' });
  await device.report({ moisture: 5 });
  await signIn(page, admin, '/app/more');
  await button(page, 'Switch organisation: Riverbend Farms. Another has an alarm').click();
  await button(page, /^Water Board.*1 device in alarm/).click();
  await expect(button(page, 'Switch organisation: Water Board')).toBeVisible();
});

test('an admin exports the readings, deletes the organisation, and then their account', async ({ page, admin }) => {
  await (await addDevice(admin)).report({ moisture: 21.5 }, Date.parse('2019-03-01T00:00:00Z'));
  await signIn(page, admin, '/app/more/settings');
  await button(page, 'Delete organisation').click();
  await button(page, 'Export all readings').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/2019-03-01.*21\.5/);
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await field(page, 'Organisation name').fill('Riverbend');
  await button(page, 'Delete permanently').click();
  await expect(shown(page, 'Type Riverbend Farms to delete it')).toBeVisible();
  await field(page, 'Organisation name').fill('Riverbend Farms');
  await button(page, 'Delete permanently').click();
  await expect(shown(page, 'Create your organisation')).toBeVisible();

  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(admin.password);
  await button(page, 'Delete permanently').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await admin.send('GET', '/me')).status).toBe(401);
});

import { randomUUID } from 'node:crypto';

import { test as base, button, choose, expect, openTab, shown, signIn } from '../support/browser';
import { startMailbox } from '../support/mailbox';
import { inOrg, newAdmin } from '../support/people';
import { addDevice, addSite } from '../support/things';
import { eventually } from '../support/waiting';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  mailbox: async ({}, provide) => {
    const mailbox = await startMailbox();
    await provide(mailbox);
    await mailbox.stop();
  },
  serverOptions: ({ mailbox }, provide) => provide({ env: { LAPWING_SMTP_URL: mailbox.url } }),
});

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const mailed = (mailbox, pattern) =>
  eventually(() => pattern.exec(mailbox.received.findLast(({ text }) => pattern.test(text)).text)[1]);

test('a new user signs up, becomes the admin of an empty map, and confirms their address', async ({
  page,
  mailbox,
}) => {
  await page.goto('/');
  await button(page, 'Create account').click();
  await field(page, 'Email').fill('mara@example.test');
  await field(page, 'Password').fill('short');
  await button(page, 'Sign up').click();
  await expect(shown(page, 'Use at least 8 characters')).toBeVisible();
  await field(page, 'Password').fill(randomUUID());
  await button(page, 'Sign up').click();

  await field(page, 'Organisation name').fill('Riverbend Farms');
  await choose(page, 'Time zone', 'Wellington');
  await button(page, 'Create organisation').click();
  await expect(shown(page, 'Add your first site')).toBeVisible();

  await page.goto('/app/more/settings');
  await expect(shown(page, 'You are an admin')).toBeVisible();
  await expect(shown(page, 'Pacific/Auckland')).toBeVisible();
  await expect(shown(page, 'not confirmed yet')).toBeVisible();
  await page.goto(await mailed(mailbox, /(\/app\/confirm#\S+)/));
  await button(page, 'Confirm address').click();
  await expect(shown(page, 'Your address is confirmed')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/map$/);
});

test('a magic link signs in once, and a mailed code resets a password', async ({ page, admin, mailbox }) => {
  async function choosePassword() {
    await field(page, 'New password').fill(randomUUID());
    await button(page, 'Save password').click();
    await expect(shown(page, 'Add your first site')).toBeVisible();
  }
  await page.goto('/');
  await field(page, 'Email').fill(admin.email);
  await button(page, 'Send me a sign-in link').click();
  await button(page, 'Send link').click();
  const link = await mailed(mailbox, /(\S+\/magic#\S+)/);
  await page.goto(link);
  await button(page, 'Sign in here').click();
  await choosePassword();

  await openTab(page, 'More');
  await button(page, /^Settings/).click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.goto(link);
  await button(page, 'Sign in here').click();
  await expect(shown(page, 'This link has been used')).toBeVisible();
  await button(page, 'Cancel').click();

  await button(page, 'Locked out?').click();
  await field(page, 'Email').fill(admin.email);
  await button(page, 'Send link').click();
  await field(page, 'Code').fill(await mailed(mailbox, /new password is (\d+)/));
  await button(page, 'Continue').click();
  await choosePassword();
});

test('a link outlasts signing in and names its organisation, and a switch leaves nothing behind', async ({
  page,
  admin,
}) => {
  await addSite(admin);
  const second = inOrg(admin, (await admin.post('/orgs', { name: 'Water Board', timezone: 'UTC' })).id);
  const weir = await addSite(second, { name: 'Lock 11' });
  const gauge = await addDevice(second, { name: 'Weir gauge', site_id: weir.id });
  const link = `/app/sites/device/${gauge.id}?org=${second.orgId}`;

  await signIn(page, admin, link);
  await expect(page.getByRole('heading', { name: 'Weir gauge' })).toBeVisible();
  await openTab(page, 'More');
  await expect(page).toHaveURL(/more$/);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Weir gauge' })).toBeVisible();

  await openTab(page, 'More');
  await button(page, 'Switch organisation: Water Board').click();
  await button(page, /^Riverbend Farms/).click();
  await expect(button(page, 'Switch organisation: Riverbend Farms')).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'Device not found')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Home Orchard')).toBeVisible();
  await expect(page.getByText(/Lock 11|Weir gauge/)).toHaveCount(0);

  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'Weir gauge' })).toBeVisible();
});

test('signing out offline warns of unsent changes, and reaches the server later', async ({ page, admin, server }) => {
  await signIn(page, admin, '/app/more/settings');
  const signIns = () => server.services.database.read.selectFrom('sessions').selectAll().execute();
  await button(page, /^Phone number/).click();
  await field(page, 'Phone number').fill('+64 21 555 0100');
  await button(page, 'Save').click();
  await expect(button(page, /^Phone number \+64215550100/)).toBeVisible();
  expect(await signIns()).toHaveLength(2);

  await server.halt();
  await page.getByRole('switch', { name: 'Email' }).click();
  await expect(page.getByRole('switch', { name: 'Email' })).not.toBeChecked();
  await button(page, 'Sign out').click();
  await button(page, 'Discard and sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await server.resume();
  await page.reload();
  await expect.poll(signIns).toHaveLength(1);
  expect((await admin.get('/me')).user).toMatchObject({ phone: '+64215550100', preferences: { email: true } });
});

test('an invitation waits through a sign-in link that opens in a new tab', async ({
  page,
  context,
  server,
  admin,
  mailbox,
}) => {
  const host = await newAdmin(server, { name: 'Weir Trust' });
  await host.post('/members', { email: admin.email, role: 'operator' });
  await page.goto(await mailed(mailbox, /(\S+\/invite#\S+)/));
  await button(page, 'I already have an account').click();
  await field(page, 'Email').fill(admin.email);
  await button(page, 'Send me a sign-in link').click();
  await expect(shown(page, 'signing in this way ends your password')).toBeVisible();
  await button(page, 'Send link').click();
  await expect(shown(page, 'Check your email')).toBeVisible();

  const tab = await context.newPage();
  await tab.goto(await mailed(mailbox, /(\S+\/magic#\S+)/));
  await button(tab, 'Sign in here').click();
  await field(tab, 'New password').fill(randomUUID());
  await button(tab, 'Save password').click();
  await button(tab, 'Accept invitation').click();
  await expect(shown(tab, 'You have joined Weir Trust')).toBeVisible();
});

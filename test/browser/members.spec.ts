import { randomUUID } from 'node:crypto';

import { button, choose, expect, openTab, shown, signIn, test } from '../support/browser';
import { newAdmin, newMember } from '../support/people';
import { addSite } from '../support/things';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('an invited viewer signs up by the link, sees one site, and loses it on removal', async ({ page, admin }) => {
  await addSite(admin);
  await addSite(admin, { name: 'Packhouse' });
  await signIn(page, admin, '/app/more/members');
  await button(page, 'Invite someone').click();
  await field(page, 'Email').fill('adviser@example.test');
  await page.getByRole('radio', { name: /^Viewer/ }).click();
  await button(page, 'Invite').click();
  await expect(shown(page, 'Choose at least one site')).toBeVisible();
  await choose(page, 'Sites', 'Home Orchard');
  await button(page, 'Invite').click();
  const link = await shown(page, /\/app\/invite#/).innerText();
  await button(page, 'Done').click();
  await expect(shown(page, /Viewer · 1 site · Not accepted yet/)).toBeVisible();

  await page.goto(link.slice(link.indexOf('/app/')));
  await button(page, 'Sign out').click();
  await button(page, 'Create account').click();
  await field(page, 'Password').fill(randomUUID());
  await button(page, 'Sign up and join').click();
  await openTab(page, 'Sites');
  await expect(shown(page, 'Home Orchard')).toBeVisible();
  await expect(page.getByText('Packhouse')).toHaveCount(0);

  await admin.delete(`/members/${(await admin.get('/members?q=adviser')).items[0].id}`);
  await expect(shown(page, 'Create your organisation')).toBeVisible();
  await expect(page.getByText('Home Orchard')).toHaveCount(0);
});

test('a user pastes an invitation, joins, and leaves again', async ({ page, admin, server }) => {
  const host = await newAdmin(server, { name: 'Water Board' });
  const { invite_url: link } = await host.post('/members', { email: admin.email, role: 'operator' });
  await signIn(page, admin, '/app/more/settings');
  await button(page, 'Leave organisation').click();
  await button(page, 'Leave').click();
  await expect(shown(page, 'An organisation needs an admin')).toBeVisible();
  await button(page, 'Cancel').click();

  await button(page, 'Join another organisation').click();
  await field(page, 'Invitation link').fill(link);
  await button(page, 'Continue').click();
  await button(page, 'Accept invitation').click();
  await expect(button(page, 'Switch organisation: Water Board')).toBeVisible();

  await openTab(page, 'More');
  await button(page, /^Settings/).click();
  await button(page, 'Leave organisation').click();
  await button(page, 'Leave').click();
  await expect(button(page, 'Switch organisation: Riverbend Farms')).toBeVisible();
});

test('an admin changes a role offline, and removes the member', async ({ page, admin, server }) => {
  const sam = await newMember(admin, 'viewer');
  await sam.patch('/me', { display_name: 'Sam Okoro' });
  await signIn(page, admin, '/app/more/members');
  await expect(shown(page, 'Viewer · All sites')).toBeVisible();
  await server.halt();
  await button(page, /^Sam Okoro/).click();
  await page.getByRole('radio', { name: /^Operator/ }).click();
  await button(page, 'Save').click();
  await expect(shown(page, /Operator · .* · Change pending/)).toBeVisible();
  await server.resume();
  await expect.poll(async () => (await sam.get('/me')).memberships).toMatchObject([{ role: 'operator' }]);

  await button(page, /^Sam Okoro/).click();
  await button(page, 'Remove member').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Invite someone')).toBeVisible();
  await expect(page.getByText('Sam Okoro')).toHaveCount(0);
  await expect.poll(async () => (await sam.get('/me')).memberships).toEqual([]);
});

test('sites are shared by code in both directions, until either side ends it', async ({ page, admin, server }) => {
  const neighbour = await newAdmin(server, { name: 'Water Board' });
  await addSite(admin);
  const theirs = await neighbour.post('/shares', { site_id: (await addSite(neighbour, { name: 'Lock 11' })).id });
  await signIn(page, admin, '/app/more/members');
  await page.getByRole('tab', { name: 'Shared sites' }).click();

  await button(page, 'Share a site').click();
  await choose(page, 'Site', 'Home Orchard');
  await button(page, 'Get a code').click();
  await neighbour.post('/shares/accept', { code: await shown(page, /^(\w{4}-){3}\w{4}$/).innerText() });
  await button(page, 'Done').click();
  await expect(shown(page, 'Shared with Water Board')).toBeVisible();
  await button(page, 'End the share of Home Orchard').click();
  await button(page, 'End share').click();
  await expect(shown(page, 'No shared sites')).toBeVisible();

  await button(page, 'Enter a code').click();
  await field(page, 'Share code').fill(theirs.code);
  await button(page, 'Accept').click();
  await openTab(page, 'Sites');
  await expect(button(page, /^Lock 11/)).toBeVisible();
  await neighbour.delete(`/shares/${theirs.id}`);
  await expect(button(page, /^Lock 11/)).toBeHidden();
});

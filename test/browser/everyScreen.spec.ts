import type { Page } from '@playwright/test';

import { addressOf, registeredScreens, screenParameters } from '@/dev/screens';

import { button, expect, shown, signIn, test } from '../support/browser';
import { addFarm } from '../support/farm';
import { png, uploadLayer } from '../support/layerFiles';
import { newMember, signUp, type Person } from '../support/people';
import { accessFaults, overflowing, visit } from '../support/screens';
import { addWebhook, ALLOW_LOOPBACK } from '../support/target';

const SCREENS = registeredScreens();
const OWN_ACCOUNT = ['Settings', 'Profile', 'ChangePassword'];
const LONG_NAME = 'Lower_Murray_Darling_Irrigation_Cooperative_North and the old river road pumping district';
const NOT_THE_SCREEN = /^(Something went wrong|No access|This could not be loaded|(\w+ )?not found)$/i;

test.use({
  serverOptions: { env: ALLOW_LOOPBACK },
  viewport: async ({ viewport, isMobile }, provide) => provide(isMobile ? { width: 360, height: 740 } : viewport),
});

/** One of everything, with long names. Returns the parameters of the screens that take any. */
async function addEverything(admin: Person) {
  const { project, orchard, area, west, group, report } = await addFarm(admin);
  await report();
  const name = LONG_NAME;
  const renamed = { projects: project, sites: orchard, areas: area, devices: west, groups: group };
  for (const [kind, { id }] of Object.entries(renamed)) await admin.patch(`/${kind}/${id}`, { name });
  await admin.patch(`/orgs/${admin.orgId}`, { name });
  const plot = { channel_ids: [west.channels[0].id] };
  const widgets = ['line', 'value', 'status'].map((type) => ({ ...plot, type, title: name.slice(0, 60) }));
  const dashboard = await admin.post('/dashboards', { name, visibility: 'org', widgets });
  const graph = await admin.post('/graphs', { ...plot, name, visibility: 'org' });
  const ofGraph = { source_type: 'graph', source_id: graph.id };
  const mailed = await admin.post('/reports', { ...ofGraph, name, schedule: 'daily', recipients: [admin.email] });
  const broker = { url: admin.url.replace('http', 'mqtt'), topic: 'farm/{id}', enabled: false };
  const source = await admin.post('/mqtt-sources', broker);
  const webhook = await addWebhook(admin, admin, [west], { enabled: false });
  const member = await admin.post('/members', { email: `${name.split(' ')[0]}@example.test`, role: 'operator' });
  const { body: layer } = await uploadLayer(admin, png(60, 40, [0, 0, 0]), { name, site_id: orchard.id });
  const things = { site: orchard, device: west, report: mailed };
  return screenParameters({ ...things, area, group, project, dashboard, graph, webhook, source, member, layer });
}

async function expectFinished(page: Page, name: string) {
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true }), name).toHaveCount(0);
  expect.soft([...(await overflowing(page)), ...(await accessFaults(page))], name).toEqual([]);
}

test('every screen opens for an admin, is accessible, and holds long names', async ({ page, admin }) => {
  test.slow();
  const params = await addEverything(admin);
  await signIn(page, admin, '/app/more');
  for (const { name, path } of SCREENS) {
    const address = addressOf(path, params[name]);
    await visit(page, address);
    await expectFinished(page, name);
    expect(page.url(), name).toContain(address.replace(/\/?\?.*/, ''));
    await expect(shown(page, NOT_THE_SCREEN), name).toBeHidden();
  }
});

for (const role of ['operator', 'viewer']) {
  test(`each screen either opens for the ${role} with nothing refused, or says who it is for`, async ({
    page,
    admin,
    isMobile,
  }) => {
    test.skip(!isMobile, 'Access does not depend on the layout');
    const params = await addEverything(admin);
    const refused = [];
    page.on('response', (response) => response.status() === 403 && refused.push(response.url()));
    await signIn(page, await newMember(admin, role), '/app/more');
    for (const { name, path, role: needed = role } of SCREENS) {
      await visit(page, addressOf(path, params[name]));
      await expect(shown(page, /^For (operators and )?admins$/), name).toBeVisible({ visible: needed !== role });
      if (role === 'viewer' && !OWN_ACCOUNT.includes(name))
        await expect(button(page, /^(Save|Add|Edit|Delete|Upload)\b/), name).toHaveCount(0);
    }
    expect(refused).toEqual([]);
  });
}

test('the screens before the tabs are accessible and fit', async ({ page, server, admin }) => {
  const { invite_token: token } = await admin.post('/members', { email: 'mara@example.test', role: 'operator' });
  await page.goto('/app/');
  await expect(button(page, 'Sign in')).toBeVisible();
  for (const path of ['sign-up', 'email-code', 'join', 'sign-in']) {
    await visit(page, `/app/${path}`);
    await expectFinished(page, path);
  }
  const { email, password } = await signUp(server);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Create organisation')).toBeVisible();
  await expectFinished(page, 'first organisation');
  await page.goto(`/app/invite#${token}`);
  await expect(shown(page, /Riverbend Farms/)).toBeVisible();
  await expectFinished(page, 'invitation');
});

test('a switch takes the space bar, and a dialog gives the focus back', async ({ page, admin, isMobile }) => {
  test.skip(isMobile, 'A phone has no keys');
  await signIn(page, admin, '/app/dashboards/edit-graph');
  await button(page, /^Channels:/).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Channels' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, /^Channels:/)).toBeFocused();

  const events = page.getByRole('switch', { name: 'Show events' });
  await events.press('Space');
  await expect(events).not.toBeChecked();
});

import { addRule, alertsOf } from '../support/alerts';
import { button, expect, openTab, shown, signIn, test } from '../support/browser';
import { drawn } from '../support/map';
import { newMember } from '../support/people';
import { addDevice } from '../support/things';

const BANNER = /^Offline — data last updated \d\d:\d\d/;
const PENDING = 'Acknowledged by Oli · pending';
const CONFIRMED = /^Acknowledged by Oli$/;

let operator, device;
test.beforeEach(async ({ page, admin }) => {
  operator = await newMember(admin, 'operator');
  await operator.patch('/me', { display_name: 'Oli' });
  device = await addDevice(admin, { expected_interval_s: 900 });
  await addRule(admin, device);
  await device.report({ moisture: 18 });
  await signIn(page, operator, '/app/alerts');
  await expect(button(page, 'Acknowledge')).toBeVisible();
});

async function acknowledgeOffline(page) {
  await page.context().setOffline(true);
  await expect(shown(page, BANNER)).toBeVisible();
  await button(page, 'Acknowledge').click();
  await expect(shown(page, PENDING)).toBeVisible();
}

test('an acknowledgement in airplane mode is pending, and goes through on reconnect', async ({
  page,
  context,
  admin,
}) => {
  await acknowledgeOffline(page);
  await expect(shown(page, /^As of \d\d:\d\d/)).toBeVisible();
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'active' }]);
  await context.setOffline(false);
  await expect(shown(page, CONFIRMED)).toBeVisible();
  await expect(shown(page, BANNER)).toBeHidden();
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'acknowledged', ack_by: operator.userId }]);
});

test.describe('with the app kept by its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the map, sites, alerts and a pending acknowledgement survive closing the app', async ({ page, context }) => {
    await page.evaluate(() => navigator.serviceWorker.ready);
    await acknowledgeOffline(page);
    await page.close();

    const reopened = await context.newPage();
    await reopened.goto('/app/');
    await expect(drawn(reopened, 'Block 4 probe, Alarm')).toBeVisible();
    await openTab(reopened, 'Sites');
    await expect(shown(reopened, 'Home Orchard')).toBeVisible();
    await expect(shown(reopened, BANNER)).toBeVisible();
    await openTab(reopened, 'Alerts');
    await expect(shown(reopened, PENDING)).toBeVisible();
    await context.setOffline(false);
    await expect(shown(reopened, CONFIRMED)).toBeVisible();
  });
});

test('a write whose reply is lost is applied once', async ({ page, context, admin, server }) => {
  await acknowledgeOffline(page);
  const keys = [];
  await page.route('**/acknowledge', async (route) => {
    if (keys.push(route.request().headers()['idempotency-key']) > 1) return route.continue();
    const { id } = await (await route.fetch()).json();
    // Applied a second time, the acknowledgement would undo this.
    await admin.post(`/alerts/${id}/snooze`, { until: new Date(server.now() + 3_600_000) });
    await route.abort();
  });
  await context.setOffline(false);
  await expect(shown(page, /^Snoozed until [^·]+$/)).toBeVisible();
  expect(keys).toEqual([keys[0], keys[0]]);
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'snoozed' }]);
});

test('a 401 returns to sign-in, and the write is sent only when its own user is back', async ({
  page,
  context,
  admin,
}) => {
  await acknowledgeOffline(page);
  const password = `${operator.password}!`;
  await operator.post('/auth/password', { current_password: operator.password, new_password: password });
  await context.setOffline(false);
  await expect(button(page, 'Sign in')).toBeVisible();

  await signIn(page, admin, '/app/alerts');
  await expect(button(page, 'Active 1')).toBeVisible();
  await admin.post('/auth/password', { current_password: admin.password, new_password: password });
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'active' }]);

  await signIn(page, { ...operator, password }, '/app/alerts');
  await expect(shown(page, CONFIRMED)).toBeVisible();
});

test('a 403 shows its reason, drops the write and returns to what the server says', async ({
  page,
  context,
  admin,
}) => {
  await acknowledgeOffline(page);
  const { items } = await admin.get('/members');
  await admin.patch(`/members/${items.find((member) => member.user_id === operator.userId).id}`, {
    role: 'viewer',
    site_ids: 'all',
  });
  await context.setOffline(false);
  await shown(page, 'Not saved: Acknowledge Low soil moisture. Only an operator or admin can do this.').click();
  await button(page, 'OK').click();
  await expect(button(page, 'Active 1')).toBeVisible();
  for (const gone of [shown(page, /pending|Not saved/), button(page, 'Acknowledge')]) await expect(gone).toBeHidden();
});

test('a rule made offline is listed as pending until it has been sent', async ({ page, context, admin }) => {
  await page.getByRole('link', { name: /^Low soil moisture/ }).click();
  await expect(shown(page, 'Soil moisture is below 20 %')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Add rule').click();
  await page.getByLabel('Threshold').fill('10');
  await button(page, 'Save').click();
  await expect(button(page, /below 10 %/)).toContainText('pending');
  await context.setOffline(false);
  await expect(button(page, /below 10 %/)).not.toContainText('pending');
  expect((await admin.get('/rules')).items).toHaveLength(2);
});

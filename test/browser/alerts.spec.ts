import { recordingSenders } from '@/dev/recordingSenders';
import { MINUTE, SECOND } from '@/domain/time';

import { addRule, alertsOf, givePhone } from '../support/alerts';
import { button, choose, expect, openTab, shown, signIn, test } from '../support/browser';
import { drawn, tapDrawn } from '../support/map';
import { inOrg, newMember } from '../support/people';
import { addDevice } from '../support/things';

const senders = recordingSenders();
test.use({ serverOptions: { adapters: senders } });

const card = (page, name: string) => page.getByRole('group', { name });
const dialog = (page) => page.getByRole('dialog');

test('181 s of silence turns the pin offline and opens the offline alert', async ({ page, server, admin }) => {
  const device = await addDevice(admin);
  await addRule(admin, device, { condition: 'offline', notify: ['widget'] });
  await signIn(page, admin, '/app/alerts');
  await expect(page.getByRole('heading', { name: 'All clear', exact: true })).toBeVisible();
  await openTab(page, 'Map');
  await device.report({ moisture: 25 });
  await expect(drawn(page, 'Block 4 probe, OK')).toBeVisible();

  await server.advance(181 * SECOND);
  await expect(shown(page, 'Not reporting: Block 4 probe')).toBeVisible();
  await expect(drawn(page, 'Block 4 probe, Offline')).toBeVisible();
  await openTab(page, 'Alerts, 1 active');
  await expect(card(page, 'Not reporting')).toContainText('Offline since');
});

test.describe('with notifications allowed', () => {
  test.use({ serviceWorkers: 'allow', permissions: ['notifications'] });

  test('dry soil for 5 minutes opens the alert, pushes and turns the pin red; a tap opens the device', async ({
    page,
    context,
    server,
    admin,
  }) => {
    const device = await addDevice(admin);
    const { pushToken } = await givePhone(admin);
    await addDevice(inOrg(admin, (await admin.post('/orgs', { name: 'Weir Trust', timezone: 'UTC' })).id), {
      name: 'Weir gauge',
    });
    await signIn(page, admin, `/app/sites/device/${device.id}?org=${admin.orgId}`);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await button(page, 'Add rule').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Enter a number')).toBeVisible();
    await page.getByLabel('Threshold').fill('20');
    await page.getByLabel('Duration').fill('5');
    await page.getByRole('tab', { name: 'Critical' }).click();
    await expect(
      shown(
        page,
        /^When soil moisture is below 20 % for 5 min, open a critical alert\. It clears at 22 %\. Tell .* by push/,
      ),
    ).toBeVisible();
    await button(page, 'Save').click();
    await expect(button(page, /^Low soil moisture/)).toBeVisible();

    await openTab(page, 'Map');
    for (let minute = 0; minute < 5; minute++) {
      await device.report({ moisture: 18 });
      expect(await alertsOf(admin, device)).toEqual([]);
      await server.advance(MINUTE);
    }
    await expect(drawn(page, 'Block 4 probe, Alarm')).toBeVisible();
    const title = 'Critical: Low soil moisture - Block 4 probe at Home Orchard';
    expect(senders.push.to(pushToken)).toMatchObject([{ title }]);
    const [worker] = context.serviceWorkers();
    // Lets the browser finish showing it before it is asked for.
    await page.waitForTimeout(1000);
    await expect
      .poll(() => worker.evaluate(async () => (await self.registration.getNotifications()).map((each) => each.title)))
      .toEqual([title]);

    await button(page, /^Switch organisation/).click();
    await button(page, /^Weir Trust/).click();
    await expect(drawn(page, 'Weir gauge')).toBeVisible();
    await worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      // A browser lets only a real tap keep the worker alive or raise a window.
      self.dispatchEvent(
        Object.assign(new Event('notificationclick'), { notification, waitUntil: (work) => work.catch(() => {}) }),
      );
    });
    await expect(page.getByRole('heading', { name: 'Block 4 probe' })).toBeVisible();
  });
});

test('a snooze from the pin sheet stops the repeats for 15 minutes, and the alert is then active again', async ({
  page,
  server,
  admin,
}) => {
  const device = await addDevice(admin);
  const { pushToken } = await givePhone(admin);
  await addRule(admin, device, { notify: ['push'], repeat_s: 300 });
  await device.report({ moisture: 18 });
  await signIn(page, admin);
  await tapDrawn(page, 'Block 4 probe');
  await button(page, 'Snooze').click();
  await button(page, /^15 min/).click();
  await openTab(page, 'Alerts');
  await expect(shown(page, /^Snoozed until [^·]+$/)).toBeVisible();

  const stayDry = () => server.advance(2 * MINUTE).then(() => device.report({ moisture: 18 }));
  for (let minute = 0; minute < 14; minute += 2) await stayDry();
  expect(senders.push.to(pushToken)).toHaveLength(1);
  await stayDry();
  await expect(button(page, 'Active 1')).toBeVisible();
  expect(senders.push.to(pushToken)).toHaveLength(2);
});

test('a rule with SMS warns of a user without a phone, who is then skipped', async ({ page, admin }) => {
  await admin.patch('/me', { display_name: 'Ana', preferences: { units: 'us' } });
  const device = await addDevice(admin, {
    channels: [{ key: 'air', label: 'Air temperature', unit: '°C', quantity: 'air_temperature' }],
  });
  await signIn(page, admin, `/app/alerts/rule/${device.id}`);
  await page.getByLabel('Threshold').pressSequentially('35.6');
  await page.getByLabel('Rule name').fill('Frost risk');
  await button(page, 'SMS').click();
  await expect(shown(page, 'Ana has no phone number and will be skipped for SMS.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, /^Rule saved.*Ana has no phone number/)).toBeVisible();
  await expect(shown(page, /push alerts will not arrive/)).toBeVisible();
  expect((await admin.get('/rules')).items).toMatchObject([{ threshold: 2 }]);

  await device.report({ air: 1 });
  await expect(card(page, 'Frost risk')).toContainText('33.8 °F, below 35.6 °F');
  await button(page, 'More for Frost risk').click();
  await button(page, /^Deliveries/).click();
  await expect(dialog(page)).toContainText(/SMS to Ana.*Ana has no phone numberSkipped/s);
});

test('resolving by hand warns that the condition holds, and keeps the note', async ({ page, admin }) => {
  const device = await addDevice(admin);
  await addRule(admin, device);
  await device.report({ moisture: 18 });
  await signIn(page, admin, '/app/alerts');
  await button(page, 'Acknowledge').click();
  await button(page, 'Resolve').click();
  await expect(dialog(page)).toContainText('The condition still holds');
  await page.getByLabel('Note').fill('Opened valve 4');
  await button(dialog(page), 'Resolve').click();
  await expect(shown(page, 'All clear')).toBeVisible();
  await button(page, 'Resolved').click();
  await expect(card(page, 'Low soil moisture')).toContainText('Opened valve 4');

  await card(page, 'Low soil moisture').getByRole('link').click();
  await button(page, /^Low soil moisture/).click();
  await page.getByLabel('Threshold').fill('15');
  await button(page, 'Save').click();
  await button(page, /^Low soil moisture.*below 15 %/).click();
  await button(page, 'Delete rule').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No rule watches this device')).toBeVisible();
});

test('an admin learns on the map of a rule that reaches nobody, mends it, and proves the way with a test', async ({
  page,
  admin,
}) => {
  const { phone } = await givePhone(admin);
  await addRule(admin, await addDevice(admin), { notify: ['widget'] });
  await signIn(page, admin);
  await button(page, '1 rule reaches nobody outside the app').click();
  await button(page, 'Choose who is told').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Every rule reaches someone')).toBeVisible();

  await openTab(page, 'More');
  await button(page, /^Settings/).click();
  await button(page, 'Send me a test').click();
  await button(dialog(page), 'SMS').click();
  await expect(shown(page, 'SMS test sent.')).toBeVisible();
  expect(senders.sms.to(phone)).toHaveLength(1);
});

test('a rule with a condition, hours and escalation reads back, and its card shows who is next', async ({
  page,
  admin,
}) => {
  const ben = await newMember(admin, 'operator');
  await Promise.all([admin.patch('/me', { display_name: 'Ana' }), ben.patch('/me', { display_name: 'Ben' })]);
  await Promise.all([givePhone(admin), givePhone(ben)]);
  const pump = await addDevice(admin, {
    channels: [
      { key: 'flow', label: 'Flow', unit: 'L/s', quantity: 'flow' },
      { key: 'running', label: 'Running', quantity: 'running' },
    ],
  });
  await signIn(page, admin, `/app/alerts/rule/${pump.id}`);
  await page.getByLabel('Threshold').fill('2');
  await expect(page.getByLabel('Clears at')).toHaveValue('2.1');
  await page.getByLabel('Clears at').fill('1');
  await expect(shown(page, 'must clear at or above its threshold')).toBeVisible();
  await page.getByLabel('Clears at').fill('3');
  await page.getByLabel('Duration').pressSequentially('1.5');
  await button(page, 'Limit when it applies').click();
  await choose(page, 'Only while', 'Running');
  await choose(page, 'Months', 'Dec', 'Jan');
  await choose(page, 'Hours', '22:00');
  await button(page, /^If nobody answers/).click();
  await expect(shown(page, /^When flow/)).toHaveText(
    'When flow is below 2 L/s for 90 s while the device is running between 22:00 and 06:00 in Dec to Jan, ' +
      'open a warning alert. It clears at 3 L/s. Tell Ana by push and SMS, and again every 1 h until someone ' +
      'responds. If nobody answers in 10 min, also tell Ben by voice calls.',
  );
  await button(page, 'Save').click();
  await expect(shown(page, /^Rule saved/)).toBeVisible();

  await admin.patch(`/rules/${(await admin.get('/rules')).items[0].id}`, { schedule: null, duration_s: 0 });
  await pump.report({ flow: 0, running: 1 });
  await expect(card(page, 'Low flow')).toContainText(/Told Ana · Next: Ben at /);
});

async function frostOn(count: number, admin) {
  for (let index = 0; index < count; index++) {
    const device = await addDevice(admin, { name: `Row ${index}`, expected_interval_s: 3600 });
    await addRule(admin, device, { name: 'Frost', notify: [] });
    await device.report({ moisture: 18 });
  }
}

test("a double tap acknowledges one alert, and a frost's others are acknowledged together", async ({ page, admin }) => {
  await frostOn(4, admin);
  await signIn(page, admin, '/app/alerts');
  await expect(shown(page, 'Push is off for you')).toBeVisible();
  await button(page, 'Active 4').click();
  await button(page, 'Acknowledge').first().dblclick({ delay: 100 });
  await expect(button(page, 'Active 3')).toBeVisible();
  await button(page, 'Acknowledge several').click();
  await button(dialog(page), /^Frost.*3 alerts/s).click();
  await expect.poll(async () => (await admin.get('/alerts?state=acknowledged')).items.length).toBe(4);
});

test('night watch sounds for a critical alert until it is answered, and for a lost server', async ({
  page,
  server,
  admin,
}) => {
  await page.clock.install();
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.siren = this;
      return play.call(this);
    };
  });
  const expectSound = (on: boolean) =>
    expect.poll(() => page.evaluate(() => !window.siren.paused && window.siren.currentTime > 0)).toBe(on);
  await signIn(page, admin, '/app/alerts');
  await button(page, 'Night watch').click();
  await button(page, 'Test the sound').click();
  await expectSound(true);
  await button(page, 'Yes, start watching').click();
  await expectSound(false);

  await frostOn(2, admin);
  await expectSound(true);
  await button(page, 'Acknowledge 2 alerts').click();
  await expectSound(false);
  await expect.poll(async () => (await admin.get('/alerts?state=active')).items).toEqual([]);

  await server.halt();
  await expect(shown(page, 'Not connected to the server')).toBeVisible();
  await page.clock.fastForward(3 * MINUTE + SECOND);
  await expect(shown(page, 'The server is lost')).toBeVisible();
  await expectSound(true);
  await server.resume();
  await expectSound(false);
});

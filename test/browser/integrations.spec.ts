import { Client } from '@/dev/client';
import { DAY } from '@/domain/time';

import { button, choose, expect, shown, signIn, test } from '../support/browser';
import { addWebhook, ALLOW_LOOPBACK, startTarget } from '../support/target';
import { addDevice, addSite } from '../support/things';

test.use({ serverOptions: { env: { ...ALLOW_LOOPBACK, LAPWING_WEBHOOK_BACKOFF_MS: '10' } } });

let target;
test.beforeEach(async () => {
  target = await startTarget(500);
});
test.afterEach(() => target.stop());

test('a target that answers 500 shows five retries and a failure', async ({ page, admin }) => {
  const device = await addDevice(admin);
  await signIn(page, admin, '/app/more');
  await button(page, /^Integrations/).click();
  await expect(shown(page, 'No webhooks yet')).toBeVisible();
  await button(page, 'Add webhook').click();
  await page.getByLabel('URL', { exact: true }).fill(target.url);
  await page.getByLabel('Name', { exact: true }).fill('Pivot control');
  await choose(page, 'Channels', 'Soil moisture');
  await choose(page, 'Batch interval', 'As readings arrive');
  await button(page, 'Save').click();
  await expect(shown(page, 'Nothing has been sent yet')).toBeVisible();

  await device.report({ moisture: 18 });
  await expect(shown(page, 'Failed after 5 retries')).toBeVisible();
  await expect(page.getByText(/^Retry \d · .* · HTTP 500/)).toHaveCount(5);
  expect(target.requests).toHaveLength(6);

  target.status = 200;
  await button(page, 'Send test').click();
  await expect(shown(page, /^Delivering$/)).toBeVisible();
  expect(target.values()).toEqual([18]);

  await button(page, 'Edit webhook').click();
  await choose(page, 'Batch interval', 'Every 5 min');
  await button(page, 'Save').click();
  await expect(button(page, 'Send test')).toBeVisible();
  await expect(shown(page, 'Every 5 min')).toBeVisible();
  await button(page, 'More actions').click();
  await button(page, 'Delete webhook').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No webhooks yet')).toBeVisible();
});

test('without mail, an admin learns of a disabled webhook on the map and enables it again', async ({
  page,
  server,
  admin,
}) => {
  const device = await addDevice(admin);
  const { id } = await addWebhook(admin, target, [device], { name: 'Pivot control' });
  await device.report({ moisture: 18 });
  await expect.poll(async () => (await admin.get(`/webhooks/${id}/deliveries`)).items[0]?.status).toBe('failed');
  await server.advance(DAY);

  await signIn(page, admin);
  await expect(shown(page, 'Pivot control failed for 24 hours')).toBeVisible();
  await button(page, /^Webhook disabled/).click();
  await expect(shown(page, 'Disabled after 24 hours of failures')).toBeVisible();
  target.status = 200;
  await page.getByRole('switch', { name: 'Enabled' }).click();
  await expect(shown(page, /^Delivered$/)).toBeVisible();
  expect(target.values()).toEqual([18]);
});

test('a LoRaWAN device is added with one tap, and a token is made and revoked', async ({ page, server, admin }) => {
  async function makeKey(noun: string, name: string) {
    await button(page, `Add ${noun}`).click();
    await page.getByLabel('Name', { exact: true }).fill(name);
    await button(page, 'Create').click();
    const secret = await shown(page, /^lw\w_/).innerText();
    await button(page, 'Done').click();
    return new Client(server.url, secret);
  }
  await addSite(admin);
  await signIn(page, admin, '/app/more/integrations');
  await shown(page, /^LoRaWAN$/).click();
  const network = await makeKey('integration key', 'Shed gateway');
  await network.post('/ingest/chirpstack?event=up', {
    deviceInfo: { devEui: '70b3d57ed0001a2b', deviceName: 'Dam probe' },
    object: { level: 1.5 },
  });
  await expect(shown(page, 'Heard but not added')).toBeVisible();
  await button(page, 'Add Dam probe').click();
  await expect(shown(page, 'Dam probe is now on your map')).toBeVisible();
  await expect(button(page, 'Add Dam probe')).toBeHidden();

  await shown(page, /^API tokens$/).click();
  const tool = await makeKey('API token', 'Analytics');
  expect((await tool.get('/devices')).items).toMatchObject([{ name: 'Dam probe', channels: [{ last_value: 1.5 }] }]);
  await button(page, 'Revoke Analytics').click();
  await button(page, 'Revoke').click();
  await expect.poll(async () => (await tool.send('GET', '/devices')).status).toBe(401);
});

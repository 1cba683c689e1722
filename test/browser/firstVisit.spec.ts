import { chromium } from '@playwright/test';

import { CHROMIUM } from '@/dev/chromium';

import { button, expect, openTab, shown, signIn, test } from '../support/browser';
import { drawn } from '../support/map';
import { addDevice, addSite } from '../support/things';

test.skip(({ isMobile }) => !isMobile, 'None of this depends on the layout');

test('the pins need none of the other screens, which say so when they cannot be fetched', async ({ page, admin }) => {
  await addDevice(admin);
  await page.route('**/deferredScreens-*', (route) => route.abort());
  await signIn(page, admin);
  await expect(drawn(page, 'Block 4 probe')).toBeVisible();

  await page.context().setOffline(true);
  await openTab(page, 'Sites');
  await expect(shown(page, 'It opens when the signal is back.')).toBeVisible();
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(button(page, 'Add site')).toBeVisible();
});

test('the script is sent as the build compressed it, in the best way that the browser accepts', async ({ request }) => {
  const [script] = /\/app\/_expo\/[^"]+\.js/.exec(await (await request.get('/app/')).text());
  for (const [accepted, chosen] of [
    ['gzip, deflate, br, zstd', 'br'],
    ['gzip, deflate', 'gzip'],
  ]) {
    const answer = await request.head(script, { headers: { 'Accept-Encoding': accepted } });
    expect(answer.headers()).toMatchObject({
      'content-encoding': chosen,
      'content-length': expect.stringMatching(/^\d{6}$/),
      'cache-control': expect.stringContaining('immutable'),
    });
  }
});

test('the font for an alphabet is fetched when a name needs it', async ({ page, admin }) => {
  await addSite(admin, { name: 'Південне поле' });
  const fonts = [];
  page.on('response', (response) => response.ok() && fonts.push(/fonts\/([a-z-]+)-\d/.exec(response.url())?.[1]));
  await signIn(page, admin, '/app/sites');
  await expect.poll(() => fonts).toContain('inter-cyrillic');
  expect(fonts).not.toContain('inter-vietnamese');
});

test('Chromium finds that the app can be installed', async ({ server }) => {
  // The contexts of other tests are private windows, from which nothing installs.
  const context = await chromium.launchPersistentContext('', CHROMIUM);
  const page = await context.newPage();
  await page.goto(`${server.url}/app/`);
  await expect(button(page, 'Sign in')).toBeVisible();
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();
  expect([...errors, ...installabilityErrors]).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Lapwing', display: 'standalone' });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('the map and forms use a decimal comma, and 1.250 is not guessed', async ({ page, admin }) => {
    const device = await addDevice(admin, { expected_interval_s: 3600 });
    await device.report({ moisture: 17.8 });
    await signIn(page, admin, `/app/sites/device/${device.id}`);
    await button(page, 'Add rule').click();
    await page.getByLabel('Threshold').fill('1.250');
    await expect(shown(page, 'This could be read two ways. Type 1250 or 1,250')).toBeVisible();
    await page.getByLabel('Threshold').fill('1,250');
    await button(page, 'Save').click();
    await expect.poll(async () => (await admin.get('/rules')).items).toMatchObject([{ threshold: 1.25 }]);
    await expect(button(page, /below 1,25 %/)).toBeVisible();
    await openTab(page, 'Map');
    await expect(drawn(page, /^Block 4 probe, .*17,8 %/)).toBeVisible();
  });
});

import { join } from 'node:path';

import { expect, type Browser, type Page } from '@playwright/test';

import { getMe, logIn } from '@/domain/accounts/calls';
import { MINUTE } from '@/domain/time';

import { Client } from '../client';
import { emailOf, PASSWORD } from '../demo/people';
import { environmentWith, freePort, startProcess, type ServerProcess } from '../processes';
import { button, DESKTOP, field, openPage, PHONE, savePicture, screenshot, scrollToTop, text } from './screenshots';

async function startDemo(): Promise<ServerProcess> {
  const port = String(await freePort());
  const demo = await startProcess(
    process.execPath,
    ['--import', 'tsx', 'dev/demo/main.ts'],
    `tcp://127.0.0.1:${port}`,
    {
      cwd: join(__dirname, '../..'),
      env: environmentWith({ PORT: port }),
    },
  );
  await expect.poll(demo.output, { timeout: 10 * MINUTE }).toContain("season's readings are in");
  return { ...demo, url: `http://127.0.0.1:${port}` };
}

async function signIn(page: Page): Promise<void> {
  await page.goto('/app/');
  await field(page, 'Email').fill(emailOf('admin'));
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await text(page, 'Needs attention').waitFor();
}

/** The ids of the demo's sites and devices, by name. */
async function idsIn(url: string): Promise<Record<string, string>> {
  const { token } = await new Client(url).call(logIn, { email: emailOf('admin'), password: PASSWORD });
  const { memberships } = await new Client(url, token).call(getMe);
  const admin = new Client(url, token, memberships[0].org_id);
  const lists = await Promise.all(
    ['/sites', '/devices'].map((path) => admin.get<{ items: { id: string; name: string }[] }>(`${path}?limit=1000`)),
  );
  return Object.fromEntries(lists.flatMap(({ items }) => items.map(({ id, name }) => [name, id])));
}

function hidePushNotice(page: Page): Promise<void> {
  return button(page, 'Hide this notice').click();
}

async function visit(page: Page, path: string, prepare?: () => Promise<void>): Promise<Buffer> {
  await page.goto(`/app/${path}`, { waitUntil: 'networkidle' });
  await prepare?.();
  return screenshot(page);
}

async function picturePhone(browser: Browser, url: string, ids: Record<string, string>): Promise<void> {
  const page = await openPage(browser, PHONE, url);
  await signIn(page);
  await hidePushNotice(page);
  const map = await screenshot(page);
  const pin = await visit(page, `map?deviceId=${ids['Ridge tank']}`);
  const orchard = await visit(page, `sites/site/${ids['Home Orchard']}`);
  const tanks = await visit(page, `sites/site/${ids['Back Country']}`);
  const river = await visit(page, `sites/site/${ids['Weir Reach']}`);
  const graph = await visit(page, `sites/device/${ids['Block 5 probe']}?range=7d`, () =>
    scrollToTop(button(page, /marks$/)),
  );
  await savePicture(browser, 'phone', map, pin, orchard, graph);
  await savePicture(browser, 'today', orchard, tanks, river);
  await page.close();
}

async function pictureDesktop(browser: Browser, url: string, ids: Record<string, string>): Promise<void> {
  const page = await openPage(browser, DESKTOP, url);
  await signIn(page);
  await savePicture(browser, 'graph', await visit(page, `sites/device/${ids['Block 5 probe']}?range=30d`));
  // The map needs room between its two panels.
  await page.setViewportSize({ width: 1700, height: 860 });
  await savePicture(browser, 'map', await visit(page, `map?siteId=${ids['Home Orchard']}`, () => hidePushNotice(page)));
  await page.close();
}

export async function pictureDemo(browser: Browser): Promise<void> {
  const demo = await startDemo();
  const ids = await idsIn(demo.url);
  await picturePhone(browser, demo.url, ids);
  await pictureDesktop(browser, demo.url, ids);
  await demo.stop();
}

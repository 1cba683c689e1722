import { test as base, expect, type Page } from '@playwright/test';

import { newAdmin, type Person } from './people';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** Refusals and lost connections that a test brings about are logged by the browser itself, not by the app. */
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

export const test = base.extend<{
  serverOptions: TestServerOptions;
  expectedError: RegExp | null;
  server: TestServer;
  admin: Person;
  cleanRun: void;
}>({
  serverOptions: [{}, { option: true }],
  expectedError: [null, { option: true }],
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ ticking: true, ...serverOptions });
    await provide(server);
    await server.stop();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  admin: async ({ server }, provide) => provide(await newAdmin(server)),
  /** Every test also proves that the console stays clean and that no other host is asked for anything. */
  cleanRun: [
    async ({ context, server, expectedError }, provide) => {
      const problems = [];
      const { port } = new URL(server.url);
      context.on('weberror', (error) => problems.push(error.error().stack));
      context.on(
        'console',
        (message) => message.type() === 'error' && !NETWORK_NOISE.test(message.text()) && problems.push(message.text()),
      );
      context.on(
        'request',
        (request) =>
          /^http/.test(request.url()) && new URL(request.url()).port !== port && problems.push(request.url()),
      );
      await provide();
      expect(problems.filter((problem) => !expectedError?.test(problem))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Opens a screen of the app, signs in through the form, and waits until the data is live. */
export async function signIn(page: Page, { email, password }: Person, path = '/app/') {
  await page.goto(path);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  const snapshot = page.waitForResponse('**/snapshot');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await snapshot;
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens behind the open one stay in the page, so text is looked for only where it can be seen. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function openTab(page: Page, name: string) {
  return page
    .getByRole('tab', { name: new RegExp(`^${name}`) })
    .and(page.locator('a'))
    .click();
}

/** Picks an option of a `Select` or `MultiSelect` by the field's label. */
export async function choose(page: Page, label: string, ...options: string[]) {
  await button(page, new RegExp(`^${label}:`)).click();
  const dialog = page.getByRole('dialog', { name: label, exact: true });
  await expect(dialog).toBeVisible();
  for (const option of options) {
    if (await dialog.getByRole('searchbox').isVisible()) await dialog.getByRole('searchbox').fill(option);
    await dialog
      .getByRole('radio', { name: option })
      .or(dialog.getByRole('checkbox', { name: option }))
      .first()
      .click();
  }
  if (await dialog.getByRole('button', { name: 'Done' }).isVisible())
    await dialog.getByRole('button', { name: 'Done' }).click();
}

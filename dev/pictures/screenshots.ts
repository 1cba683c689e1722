import { join } from 'node:path';

import { expect, type Browser, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';

import { MINUTE, SECOND } from '@/domain/time';

const FOLDER = join(__dirname, '../../docs/images');
/** Long enough for a sheet to slide in, and for the map to fly to its place. */
const SETTLING_TIME = 3 * SECOND;
const SCALE = 1.5;
const QUALITY = 70;

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 800 },
  hasTouch: true,
  isMobile: true,
  colorScheme: 'dark',
};
export const DESKTOP: BrowserContextOptions = { viewport: { width: 1280, height: 740 }, colorScheme: 'light' };

export async function openPage(browser: Browser, screen: BrowserContextOptions, baseURL?: string): Promise<Page> {
  const page = await browser.newPage({
    deviceScaleFactor: SCALE,
    locale: 'en-GB',
    timezoneId: 'Australia/Melbourne',
    permissions: ['notifications'],
    serviceWorkers: 'block',
    baseURL,
    ...screen,
  });
  page.setDefaultTimeout(MINUTE);
  return page;
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function text(page: Page, words: string | RegExp): Locator {
  return page.getByText(words).filter({ visible: true }).first();
}

export function scrollToTop(part: Locator): Promise<void> {
  return part.evaluate((element) => {
    element.style.scrollMarginTop = '12px';
    element.scrollIntoView();
  });
}

export async function settle(page: Page): Promise<void> {
  const spinners = page.locator('[role="progressbar"]:not([aria-valuenow])').filter({ visible: true });
  await expect(spinners).toHaveCount(0, { timeout: MINUTE });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLING_TIME);
}

export async function screenshot(page: Page): Promise<Buffer> {
  await settle(page);
  return page.screenshot();
}

export function pathOf(name: string): string {
  return join(FOLDER, `${name}.webp`);
}

/** Saves the screenshots side by side, as one picture. */
export async function savePicture(browser: Browser, name: string, ...screenshots: Buffer[]): Promise<void> {
  const page = await openPage(browser, DESKTOP);
  const images = screenshots.map((png) => `<img srcset="data:image/png;base64,${png.toString('base64')} ${SCALE}x">`);
  await page.setContent(`
    <style>
      main { display: flex; width: max-content; gap: 12px; padding: 12px; background: #475569 }
      img { border-radius: 12px }
    </style>
    <main>${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: pathOf(name), quality: QUALITY });
  await page.close();
}

// Follows docs/first-alert.md on an empty server.
import { randomUUID } from 'node:crypto';

import { expect, type Browser, type Page } from '@playwright/test';

import { printMail } from '../demo/outbox';
import { startBuiltServer } from '../processes';
import { button, field, openPage, PHONE, savePicture, screenshot, scrollToTop, text } from './screenshots';

const SETUP_PATH = /\/app\/setup#\S+/;

async function signUp(page: Page): Promise<Buffer[]> {
  await field(page, 'Your name').fill('Ana');
  await field(page, 'Email').fill('ana@example.com');
  await field(page, 'Password').fill(randomUUID());
  const account = await screenshot(page);
  await button(page, 'Sign up').click();
  await field(page, 'Organisation name').fill('Riverbend Farms');
  const organisation = await screenshot(page);
  await button(page, 'Create organisation').click();
  return [account, organisation];
}

async function addSite(page: Page): Promise<Buffer> {
  await button(page, 'Add site').click();
  await field(page, 'Name').fill('Home Orchard');
  await field(page, 'Coordinates').fill('-34.18, 142.16');
  await field(page, 'Name').focus();
  const form = await screenshot(page);
  await button(page, 'Save').click();
  return form;
}

async function addStation(page: Page): Promise<Buffer[]> {
  await button(page, 'Add device').click();
  const templates = await screenshot(page);
  await button(page, /^Weather station/).click();
  await field(page, 'Name').fill('Gully station');
  await scrollToTop(text(page, /^Alert rules/));
  const rules = await screenshot(page);
  await button(page, 'Add device').click();
  await scrollToTop(text(page, 'Send a reading'));
  return [templates, rules, await screenshot(page)];
}

async function answerFrost(page: Page): Promise<Buffer[]> {
  const key = await text(page, /^lwd_/).textContent();
  const report = (tempf: number): Promise<unknown> =>
    page.request.post(`/ingest/k/${key}`, {
      form: { tempf, humidity: 91, windspeedmph: 2, dailyrainin: 0 },
      failOnStatusCode: true,
    });
  await report(41);
  await text(page, 'Gully station is connected.').waitFor();
  await button(page, 'Done').click();
  await button(page, 'Show on map').click();
  const mild = await screenshot(page);
  await report(30.2);
  await button(page, /^Acknowledge\b/).waitFor();
  const frost = await screenshot(page);
  await button(page, /^Acknowledge\b/).click();
  await text(page, /Acknowledged by/).waitFor();
  return [mild, frost, await screenshot(page)];
}

export async function pictureFirstAlert(browser: Browser): Promise<void> {
  // The screens show the public URL, but the server listens on loopback and is reached only there.
  const server = await startBuiltServer({
    LAPWING_DATA_DIR: ':memory:',
    LAPWING_PUBLIC_URL: 'http://192.168.1.20:8080',
    LAPWING_SMTP_URL: await printMail(console.log),
  });
  await expect.poll(server.output).toMatch(SETUP_PATH);
  const page = await openPage(browser, PHONE, server.url);
  await page.goto(String(SETUP_PATH.exec(server.output())));
  await savePicture(browser, 'first-site', ...(await signUp(page)), await addSite(page));
  await savePicture(browser, 'first-device', ...(await addStation(page)));
  await savePicture(browser, 'first-alert', ...(await answerFrost(page)));
  await page.close();
  await server.stop();
}

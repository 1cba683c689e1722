// Takes the manual's pictures. With arguments, it takes only the sets that they name.
import { chromium } from '@playwright/test';

import { CHROMIUM } from '../chromium';
import { pictureDemo } from './demo';
import { pictureFirstAlert } from './firstAlert';
import { picturePins } from './pins';

const SETS = { 'first-alert': pictureFirstAlert, pins: picturePins, demo: pictureDemo };

async function main(wanted: string[]): Promise<void> {
  const sets = Object.entries(SETS).filter(([name]) => wanted.length === 0 || wanted.includes(name));
  if (sets.length < wanted.length) throw new Error(`The sets are ${Object.keys(SETS).join(', ')}.`);
  const browser = await chromium.launch(CHROMIUM);
  for (const [name, takePictures] of sets) {
    console.log(`Taking the pictures of ${name}…`);
    await takePictures(browser);
  }
  await browser.close();
}

// Exiting also ends the mail server, and any server that a failure left running.
main(process.argv.slice(2)).then(
  () => process.exit(),
  (error: Error) => {
    console.error(error);
    process.exit(1);
  },
);

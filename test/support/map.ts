import { expect, type Page } from '@playwright/test';

type Point = { x: number; y: number };

const SETTLING_MS = 150;

/** The map that can be seen. Screens behind the open one keep theirs. */
export function mapFrame(page: Page) {
  return page.locator('iframe').filter({ visible: true }).last();
}

/**
 * Something drawn on the map, by the name that the keyboard and screen readers get. A string matches the start:
 * "Block 4 probe, Alarm, 17.8 %", "Home Orchard, site, 3 devices, 1 alarm", "Block 4, area, 18.2 ha", "Cluster, 38 devices".
 */
export function drawn(page: Page, name: string | RegExp) {
  const pattern = typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}(,|$)`) : name;
  return mapFrame(page).contentFrame().getByRole('button', { name: pattern });
}

/** Waits until the map has started and stands still. */
export async function mapAtRest(page: Page) {
  await expect(mapFrame(page).contentFrame().locator('[aria-busy="false"]')).toBeAttached();
}

export async function centreOf(page: Page, name: string | RegExp): Promise<Point> {
  await expect(drawn(page, name).first()).toBeVisible();
  // A sheet that has just opened or closed moves the map a moment later.
  for (let before; ; await page.waitForTimeout(SETTLING_MS)) {
    await mapAtRest(page);
    const { x, y, width, height } = await drawn(page, name).first().boundingBox();
    if (before?.x === x && before.y === y) return { x: x + width / 2, y: y + height / 2 };
    before = { x, y };
  }
}

/** A point of the page, from fractions of the map's width and height. */
export async function mapPoint(page: Page, across: number, down: number): Promise<Point> {
  await mapFrame(page).scrollIntoViewIfNeeded();
  await mapAtRest(page);
  const { x, y, width, height } = await mapFrame(page).boundingBox();
  return { x: x + width * across, y: y + height * down };
}

const hasTouch = (page: Page) => page.evaluate(() => navigator.maxTouchPoints > 0);

/** By touch on a phone, by mouse on a desktop, as are all the gestures here. */
export async function tapAt(page: Page, { x, y }: Point) {
  await ((await hasTouch(page)) ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
}

export async function tapDrawn(page: Page, name: string | RegExp) {
  await tapAt(page, await centreOf(page, name));
}

export async function longPressAt(page: Page, point: Point) {
  if (!(await hasTouch(page))) return page.mouse.click(point.x, point.y, { button: 'right' });
  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizeTapGesture', { ...point, duration: 1200, gestureSourceType: 'touch' });
}

export async function drag(page: Page, from: Point, to: Point) {
  if (!(await hasTouch(page))) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 8 });
    return page.mouse.up();
  }
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (const part of [0.25, 0.5, 0.75, 1]) {
    const point = { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Puts two fingers down either side of a point. They can then be spread to a distance from it, and lifted. */
export async function pinchAt(page: Page, { x, y }: Point, from: number) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, away?: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: away ? [-away, away].map((side, id) => ({ id, x: x + side, y })) : [],
    });
  await touch('touchStart', from);
  return { spread: (to: number) => touch('touchMove', to), lift: () => touch('touchEnd') };
}

/** Holds the map's pictures back as a slow phone does, or fails them, until the returned function is called. */
export async function stallPainter(page: Page, error?: string) {
  const release = await page
    .workers()
    .at(-1)
    .evaluateHandle((message) => {
      const { promise, resolve } = Promise.withResolvers<void>();
      const original = createImageBitmap;
      self.createImageBitmap = (source) =>
        message ? Promise.reject(new Error(message)) : promise.then(() => original(source));
      void promise.then(() => {
        self.createImageBitmap = original;
      });
      return resolve;
    }, error);
  return () => release.evaluate((resolve) => resolve());
}

/** The colours of the map's canvas, as `#rrggbb`, with how many pixels have each. */
export function coloursOn(page: Page): Promise<Record<string, number>> {
  return mapFrame(page)
    .contentFrame()
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const copy = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');
      copy.drawImage(canvas, 0, 0);
      const pixels = new DataView(copy.getImageData(0, 0, canvas.width, canvas.height).data.buffer);
      const counts = new Map<number, number>();
      for (let at = 0; at < pixels.byteLength; at += 4) {
        const colour = pixels.getUint32(at) >>> 8;
        counts.set(colour, (counts.get(colour) ?? 0) + 1);
      }
      return Object.fromEntries(
        [...counts].map(([colour, count]) => [`#${colour.toString(16).padStart(6, '0')}`, count]),
      );
    });
}

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Goes to an address as the browser's Back and Forward do, which is far quicker than loading the app again. */
export function visit(page: Page, path: string) {
  return page.evaluate(async (address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, path);
}

export async function accessFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Text and controls that reach past a side of the window, unless they are in a strip that scrolls sideways. */
export function overflowing(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const inStrip = (element: Element | null): boolean =>
      !!element && (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"], input, textarea, button, [tabindex="0"]')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > document.documentElement.clientWidth + 1) && !inStrip(element);
      })
      .map((element) => `overflows: ${element.ariaLabel ?? element.textContent}`);
  });
}

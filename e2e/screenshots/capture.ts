import type { Page } from '@playwright/test';

import { scaleText } from './fontScale';
import type { App } from '../support/app';
import { waitForPaint } from '../support/routes';

const OUTPUT_DIRECTORY = 'screenshots';
const HIDDEN_DEV_CONTROLS = '[data-testid=test-logins] { display: none }';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

// Ordered so that each step changes either the viewport or the color scheme.
const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', viewport: REGULAR_VIEWPORT },
  { name: 'dark-390', colorScheme: 'dark', viewport: REGULAR_VIEWPORT },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL_VIEWPORT },
] as const;

const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
const selectedVariants = VARIANTS.filter(({ name }) => selectedNames?.includes(name) ?? true);

/** Saves `screenshots/<variant>/<label>.png`, and `<label>-2.png` and so on for a long screen. */
export async function captureScreen({ page }: App, label: string) {
  for (const { name, colorScheme, viewport } of selectedVariants) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await scaleText(page);
    for (const [index, scrollTop] of (await listScrollOffsets(page)).entries()) {
      await scrollContent(page, scrollTop);
      await waitForPaint(page);
      await scaleText(page);
      const suffix = index === 0 ? '' : `-${index + 1}`;
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}/${label}${suffix}.png`,
        style: HIDDEN_DEV_CONTROLS,
      });
    }
  }
  await scrollContent(page, 0);
}

/** Returns the offsets of the top, the second page and the end. A long list gets only two. */
async function listScrollOffsets(page: Page) {
  const { maxScrollTop, pageHeight } = await scrollContent(page, 0);
  const step = pageHeight * 0.8;
  if (maxScrollTop < 40) return [0];
  if (maxScrollTop < step * 1.2) return [0, maxScrollTop];
  return maxScrollTop < step * 4 ? [0, step, maxScrollTop] : [0, step];
}

/** Scrolls the frontmost vertical scroll view, and returns its dimensions. */
function scrollContent(page: Page, scrollTop: number) {
  return page.evaluate((top) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    if (!element) return { maxScrollTop: 0, pageHeight: innerHeight };
    element.scrollTop = top;
    const { scrollHeight, clientHeight } = element;
    return { maxScrollTop: scrollHeight - clientHeight, pageHeight: clientHeight };
  }, scrollTop);
}

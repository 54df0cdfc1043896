// Measures the rendered page. Each function describes the offending elements.
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]';

function locateExposed(page: Page, selector: string) {
  return page
    .locator(`:is(${selector}):not([aria-hidden=true], [aria-hidden=true] *)`)
    .filter({ visible: true });
}

export function listSmallTargets(page: Page) {
  return locateExposed(page, CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        // A tap anywhere on the box around a text input focuses the input.
        .map(
          (control) =>
            (control.matches('input') && control.closest<HTMLElement>('[tabindex="-1"]')) ||
            control,
        )
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `"${ariaLabel ?? textContent}" is ${offsetWidth} by ${offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Lists texts that cross an edge of the window, other than in a row that scrolls sideways. */
export function listOverflowingTexts(page: Page) {
  return locateExposed(page, '[dir=auto]').evaluateAll((texts) => {
    const isInScroller = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
    return texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return (left < 0 || right > innerWidth) && !isInScroller(text);
      })
      .map(({ textContent }) => `"${textContent}" overflows the window`);
  });
}

/** Lists amounts that are clipped, end in an ellipsis or are split over two lines. */
export function listTruncatedAmounts(page: Page) {
  return locateExposed(page, '[dir=auto]').evaluateAll((elements) => {
    const amountPattern = /\d[\d,]*\.\d\d/g;
    const isSplit = (node) =>
      node.nodeType === Node.TEXT_NODE &&
      [...node.data.matchAll(amountPattern)].some((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      });
    return elements
      .map((element) => ({ element, text: element.textContent || element.getAttribute('value') }))
      .filter(({ text }) => text?.match(amountPattern))
      .filter(
        ({ element }) =>
          element.scrollWidth > element.clientWidth + 1 || [...element.childNodes].some(isSplit),
      )
      .map(({ text }) => `"${text}" is truncated`);
  });
}

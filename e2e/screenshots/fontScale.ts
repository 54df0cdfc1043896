// Approximates a phone's text size setting, which react-native-web ignores.
import type { Page } from '@playwright/test';

/** Call before opening the app. The preview then reports `fontScale` in its window dimensions. */
export function setFontScale(page: Page, fontScale: number) {
  return page.addInitScript(
    (value) => localStorage.setItem('dev/fontScale', value),
    `${fontScale}`,
  );
}

/** Enlarges each rendered text once, within its `allowFontScaling` and `maxFontSizeMultiplier`. */
export function scaleText(page: Page) {
  return page.evaluate(() => {
    const fontScale = Number(localStorage.getItem('dev/fontScale') ?? 1);
    if (fontScale === 1) return;

    // The props do not reach the DOM, so they are read from the element's React fiber.
    const getMultiplier = (element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      }
      return fontScale;
    };
    const selector = ':is([dir=auto], [dir=auto] span, input, textarea):not([data-scaled])';
    const texts = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, multiplier: getMultiplier(element) };
    });
    for (const { element, fontSize, lineHeight, multiplier } of texts) {
      if (multiplier === 1) continue;
      element.dataset.scaled = '';
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }
  });
}

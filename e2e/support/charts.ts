import type { Locator, Page } from '@playwright/test';

/** Drags from the chart's trailing side to `fraction` of its width, and keeps the pointer down. */
export async function dragChartTo(chart: Locator, fraction: number) {
  await chart.hover();
  const { x, y, width, height } = (await chart.boundingBox())!;
  const { mouse } = chart.page();
  await mouse.move(x + width * 0.9, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * fraction, y + height / 2, { steps: 5 });
}

/** Uses real touch events, because a mouse drag never scrolls. */
export async function swipeUp(page: Page, { x, y }: { x: number; y: number }, distance: number) {
  const devTools = await page.context().newCDPSession(page);
  for (let offset = 0; offset <= distance; offset += 10) {
    const type = offset === 0 ? 'touchStart' : 'touchMove';
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: y - offset }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

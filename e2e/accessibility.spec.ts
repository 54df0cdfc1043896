import AxeBuilder from '@axe-core/playwright';

import { expect, test, type App } from './support/app';
import { listOverflowingTexts, listSmallTargets, listTruncatedAmounts } from './support/layout';
import { listSampleVisits, visitRoute } from './support/routes';
import { createStressUser, signInDemoUser } from './support/sampleUsers';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These concern a web document and its keyboard navigation, which a phone app does not have.
const WEB_ONLY_RULES = ['document-title', 'html-has-lang', 'bypass', 'scrollable-region-focusable'];

/** Returns what `inspect` finds on every route, each prefixed with the route's label. */
async function inspectRoutes(app: App, user, inspect: () => Promise<string[]>) {
  await app.open(user);
  const findings: string[] = [];
  for (const visit of await listSampleVisits(app, user)) {
    await visitRoute(app, visit);
    findings.push(...(await inspect()).map((finding) => `${visit.label}: ${finding}`));
  }
  return findings;
}

async function createAxeBuilder(page) {
  // By default every run injects axe again, which takes longer than the analysis.
  const isInjected = await page.evaluate(() => 'axe' in globalThis);
  // Legacy mode skips a blank page per run, which only cross-origin frames need.
  return new AxeBuilder({ page, axeSource: isInjected ? ';' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
}

async function listViolations(builder: AxeBuilder) {
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

test('every route has valid roles, labels and contrast in light mode', async ({ app, page }) => {
  const inspect = async () =>
    listViolations((await createAxeBuilder(page)).withTags(WCAG_TAGS).disableRules(WEB_ONLY_RULES));

  const findings = await inspectRoutes(app, await signInDemoUser(), inspect);

  expect(findings).toEqual([]);
});

test('every route has enough contrast in dark mode', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const inspect = async () =>
    listViolations((await createAxeBuilder(page)).withRules('color-contrast'));

  const findings = await inspectRoutes(app, await signInDemoUser(), inspect);

  expect(findings).toEqual([]);
});

test('every route keeps 44-point targets and whole amounts at 320 wide', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  const findings = await inspectRoutes(app, await createStressUser(), async () => [
    ...(await listSmallTargets(page)),
    ...(await listOverflowingTexts(page)),
    ...(await listTruncatedAmounts(page)),
  ]);

  expect(findings).toEqual([]);
});

import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

import { test } from '../support/app';
import { visitRoute, waitForPaint } from '../support/routes';
import { signInDemoUser } from '../support/sampleUsers';

const OUTPUT_PATH = resolve('docs/images/screens.png');
// A 256-color palette cuts the file's size to a third. Pillow is installed with the server.
const QUANTIZE_SCRIPT = `
import sys
from PIL import Image
image = Image.open(sys.argv[1]).convert("RGB")
image.quantize(method=Image.Quantize.MAXCOVERAGE, kmeans=10).save(sys.argv[1], optimize=True)
`;
const STRIP_CSS = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; padding: 20px; background: #d5d9de; }
  img { width: 390px; border-radius: 36px; }
`;

test.use({ deviceScaleFactor: 2 });

test('README strip', async ({ app, page }) => {
  const images: Buffer[] = [];
  const addImage = async () => {
    await waitForPaint(page);
    images.push(await page.screenshot());
  };
  await app.open(await signInDemoUser());
  await app.getText(/^1 EUR = /).waitFor();
  await addImage();

  await app.tap('Add transaction');
  await app.select('Transfer');
  await app.choose('From', 'Main account');
  await app.choose('To', 'Household');
  await app.fill('Amount', '500.00');
  const suggestedAmount = Number(await app.getField('Amount received').inputValue());
  await app.fill(
    'Amount received',
    Math.round(suggestedAmount * 0.988).toLocaleString('en-US', { minimumFractionDigits: 2 }),
  );
  await app.tap('Transfer app');
  await addImage();

  await visitRoute(app, { name: 'Tabs', params: { screen: 'Transactions' } });
  await addImage();

  await page.emulateMedia({ colorScheme: 'dark' });
  await visitRoute(app, { name: 'MonthlyReport' });
  await app.tap('Previous month');
  await addImage();

  await page.emulateMedia({ colorScheme: 'light' });
  await visitRoute(app, { name: 'Remittances' });
  await app.tap('Previous year');
  await addImage();

  const stripPage = await page.context().newPage();
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await stripPage.setContent(`<!doctype html><style>${STRIP_CSS}</style>${tags.join('')}`);
  await stripPage.locator('body').screenshot({ path: OUTPUT_PATH });
  execFileSync('poetry', ['-C', 'server', 'run', 'python', '-c', QUANTIZE_SCRIPT, OUTPUT_PATH]);
});

import { test } from '../support/app';
import { visitRoute, waitForPaint } from '../support/routes';
import { signInDemoUser } from '../support/sampleUsers';

const OUTPUT_PATH = 'docs/images/screens.png';
const STRIP_CSS = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; }
  img { width: 390px; border: 1px solid #8885; border-radius: 36px; }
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
  await app.fill('Amount', '500');
  const suggestedAmount = Number(await app.getField('Amount received').inputValue());
  await app.fill('Amount received', String(Math.round(suggestedAmount * 0.988)));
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
  await stripPage.locator('body').screenshot({ path: OUTPUT_PATH, omitBackground: true });
});

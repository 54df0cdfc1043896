// The states before the main screens, and the failures that replace them.
import { captureScreen } from './capture';
import { API_URL } from '../support/addresses';
import { ApiUser, generateEmail } from '../support/api';
import { test } from '../support/app';

test('states: sign-in', async ({ app }) => {
  await app.open();
  await app.getField('E-mail').waitFor();
  await captureScreen(app, 'states/sign-in');

  await app.fill('E-mail', 'not an address');
  await app.tap('Send me a code');
  await captureScreen(app, 'states/sign-in-invalid');

  await app.fill('E-mail', generateEmail());
  await app.tap('Send me a code');
  await app.fill('Code', '481');
  await captureScreen(app, 'states/sign-in-code');
});

test('states: first download and Setup', async ({ app, page }) => {
  let requestFailure;
  const failureRequested = new Promise((resolve) => (requestFailure = resolve));
  await page.route(`${API_URL}/sync*`, (route) => failureRequested.then(() => route.abort()));
  await app.open(await ApiUser.signIn());
  await app.getText('Getting your data').waitFor();
  await captureScreen(app, 'states/first-download');

  requestFailure();
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'states/first-download-failed');

  await page.unrouteAll();
  await page.reload();
  await app.getButton('Get started').waitFor();
  await captureScreen(app, 'states/setup');

  await app.tap(/^Host currency:/);
  await page.getByRole('radio').first().waitFor();
  await captureScreen(app, 'states/picker-currency');
});

test('states: crash and start failure', async ({ app, user, page }) => {
  await app.open(user);
  await app.getButton('Settings').waitFor();

  // This screen throws without its parameters.
  await page.evaluate(() => globalThis.twoShores.navigationRef.navigate('AccountDetail'));
  await app.getButton('Settings').waitFor({ state: 'detached' });
  await captureScreen(app, 'states/crash');

  await app.tap('Back to Home');
  await page.evaluate(() => globalThis.twoShores.controller.store.setState({ status: 'failed' }));
  await captureScreen(app, 'states/start-failed');
});

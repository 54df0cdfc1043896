import { ApiUser, generateEmail, readEmailCode } from './support/api';
import { expect, test } from './support/app';

async function requestCode(app, email) {
  await app.open();
  await app.fill('E-mail', email);
  await app.tap('Send me a code');
  await expect(app.getText('Check your e-mail')).toBeVisible();
}

test('acceptance 1: a new user signs in, sets up EUR and sees an empty Home', async ({ app }) => {
  const email = generateEmail();
  await requestCode(app, email);
  await app.fill('Code', await readEmailCode(email));
  await app.tap('Sign in');

  await app.choose('Host currency', 'Euro');
  await app.tap('Get started');

  await expect(app.getText('0.00 EUR')).toBeVisible();
  await expect(app.getButton('Add your first account')).toBeVisible();
});

test('a wrong code shows a toast and keeps the form', async ({ app }) => {
  const email = generateEmail();
  await requestCode(app, email);
  const wrongCode = (await readEmailCode(email)) === '000000' ? '111111' : '000000';

  await app.fill('Code', wrongCode);
  await app.tap('Sign in');

  await expect(app.getToast()).toContainText('That code is wrong or has expired.');
  await expect(app.getField('Code')).toHaveValue(wrongCode);
});

test('a returning user who types the address in capitals skips Setup', async ({ app }) => {
  const { email } = await ApiUser.create();
  await requestCode(app, ` ${email.toUpperCase()} `);

  await app.fill('Code', await readEmailCode(email));
  await app.tap('Sign in');

  await expect(app.getText('Net worth')).toBeVisible();
});

import { expect, test } from './support/app';

async function attachAuthenticator({ page }) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function signOut(app) {
  await app.tap('Sign out');
  await app.answerDialog('Sign out');
}

test('a passkey added from the offer signs its owner in', async ({ app, user }) => {
  await app.open();
  await attachAuthenticator(app);
  await app.signInWithCode(user.email);

  await app.tap('Add a passkey');
  await expect(app.getButton('Not now')).toBeHidden();
  await app.tap('Settings');
  await signOut(app);
  await app.tap('Sign in with a passkey');
  await app.tap('Settings');

  await expect(app.getText(user.email)).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ app, user }) => {
  await app.open(user);
  await attachAuthenticator(app);
  await app.tap('Settings');
  await app.tap('Passkeys');
  await app.tap('Add a passkey');

  await app.tap('Remove the passkey of Test phone');
  await app.answerDialog('Remove');
  await expect(app.getText('Sign in without a code')).toBeVisible();
  await app.tap('Back');
  await signOut(app);
  await app.tap('Sign in with a passkey');

  await expect(app.getToast()).toContainText('That passkey was not accepted.');
});

test('a dismissed passkey offer does not return at the next sign-in', async ({ app, user }) => {
  await app.open();
  await app.signInWithCode(user.email);

  await app.tap('Not now');
  await app.tap('Settings');
  await signOut(app);
  await app.signInWithCode(user.email);

  await expect(app.getButton('Add your first account')).toBeVisible();
  await expect(app.getButton('Not now')).toBeHidden();
});

// The states of the private space and of family sharing.
import { captureScreen } from './capture';
import { ApiUser, generateEmail } from '../support/api';
import { test } from '../support/app';
import { enterPin, setPin } from '../support/pin';
import { signInDemoUser } from '../support/sampleUsers';

test('states: unlocked private space', async ({ app }) => {
  await app.open(await signInDemoUser());
  await app.tap('Private space');
  await enterPin(app, '25');
  await captureScreen(app, 'states/pin');

  await enterPin(app, '80');
  await app.getButton('Lock now').waitFor();
  await captureScreen(app, 'states/private-space');

  await app.tap('Back');
  await captureScreen(app, 'states/home-unlocked');
});

test('states: wrong PIN and lockout', async ({ app, user }) => {
  await setPin(user);
  await app.open(user);
  await app.tap('Private space');
  for (const remaining of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await enterPin(app, '1111');
    await app.getText(`Wrong PIN. ${remaining} left.`).waitFor();
  }
  await captureScreen(app, 'states/pin-wrong');

  await enterPin(app, '1111');
  await app.getText(/^Too many attempts/).waitFor();
  await captureScreen(app, 'states/pin-lockout');
});

test('states: invitation and viewer', async ({ app, user }) => {
  const email = generateEmail();
  const account = await user.createAccount({
    name: 'Household',
    shared: true,
    openingBalanceMinor: 1_200_00,
  });
  await user.createTransaction(account, { note: 'School books' });
  await user.request('POST', '/family/invite', { email });
  await app.open(await ApiUser.signIn(email));
  await app.getButton('Accept').waitFor();
  await captureScreen(app, 'states/invitation');

  await app.tap('Accept');
  await app.getText('Household').waitFor();
  await captureScreen(app, 'states/viewer-home');

  await app.tap(/Household/);
  await app.getText('School books').waitFor();
  await captureScreen(app, 'states/viewer-account');
});

test('states: inviting', async ({ app, user }) => {
  await app.open(user);
  await app.openTab('Shared');
  await app.tap('Invite by e-mail');
  await app.getField('E-mail').waitFor();
  await captureScreen(app, 'states/invite');
});

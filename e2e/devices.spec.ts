import { ApiUser } from './support/api';
import { expect, test } from './support/app';

test('a device that is signed out elsewhere returns to Sign in and clears its cache', async ({
  app,
  user,
  openSecondDevice,
}) => {
  await user.createAccount({ name: 'Holiday fund' });
  const tablet = await openSecondDevice(await ApiUser.signIn(user.email, 'Tablet'));
  await expect.poll(() => tablet.readStorage()).toContain('Holiday fund');
  await app.open(user);
  await app.tap('Settings');
  await app.tap('Devices');
  await expect(app.getText('This device')).toBeVisible();

  await app.tap('Sign out Tablet');
  await app.answerDialog('Sign out');

  await expect(app.getButton('Sign out Tablet')).toBeHidden();
  await expect(tablet.getButton('Send me a code')).toBeVisible();
  await expect.poll(() => tablet.readStorage()).not.toContain(user.uid);
});

test('a save on one device appears on another', async ({ app, user, openSecondDevice }) => {
  const tablet = await openSecondDevice(await ApiUser.signIn(user.email, 'Tablet'));
  await tablet.openTab('Accounts');
  await app.open(user);

  await app.tap('Add your first account');
  await app.fill('Name', 'Holiday fund');
  await app.save();

  await expect(tablet.getText('Holiday fund')).toBeVisible();
});

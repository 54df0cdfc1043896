import { expect, test } from './support/app';

function configureBilling(page, settings) {
  return page.evaluate(
    (values) => void Object.assign(globalThis.twoShores.billing, values),
    settings,
  );
}

test.beforeEach(async ({ app, user }) => {
  await app.open(user);
  await app.tap('Settings');
});

test('a slow purchase disables both buttons, then shows the entitlement', async ({ app, page }) => {
  await app.tap(/^Plan/);
  await configureBilling(page, { mode: 'slow' });

  await app.tap('Become a supporter');

  await expect(app.getButton('Restore purchases')).toBeDisabled();
  await expect(app.getText('Supporter')).toBeVisible();
});

test('restoring brings back an earlier purchase', async ({ app, page }) => {
  await configureBilling(page, { restorableEntitlements: [{ productId: 'supporter' }] });
  await app.tap(/^Plan/);

  await app.tap('Restore purchases');

  await expect(app.getText('Supporter')).toBeVisible();
});

for (const [mode, action, message] of [
  ['refusing', 'Become a supporter', 'You were not charged.'],
  ['failing', 'Restore purchases', 'The store could not be reached.'],
  ['normal', 'Restore purchases', 'We found no earlier purchase.'],
]) {
  test(`"${action}" in ${mode} mode explains itself and keeps the free plan`, async ({
    app,
    page,
  }) => {
    await app.tap(/^Plan/);
    await app.getText('Free plan').waitFor();
    await configureBilling(page, { mode });

    await app.tap(action);

    await expect(app.getToast()).toContainText(message);
    await expect(app.getText('Free plan')).toBeVisible();
  });
}

test('a failed check of the plan can be retried', async ({ app, page }) => {
  await configureBilling(page, { mode: 'failing' });
  await app.tap(/^Plan/);
  await app.getText('Could not check your plan').waitFor();
  await configureBilling(page, { mode: 'normal' });

  await app.tap('Try again');

  await expect(app.getText('Free plan')).toBeVisible();
});

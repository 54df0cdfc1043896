import { expect, test } from './support/app';
import { PHOTO_PATH, pickPhoto } from './support/receipts';

test.beforeEach(async ({ app, user }) => {
  await user.createAccount();
  await app.open(user);
  await app.openTab('Transactions');
  await app.tap('Add a transaction');
  await app.fill('Amount', '12.5');
});

async function saveWithPhoto(app, file) {
  await pickPhoto(app, file);
  await expect(app.getButton('View receipt')).toBeVisible();
  await app.save();
}

function buildJpegFile(buffer) {
  return { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer };
}

function getRow(app) {
  return app.page.getByTestId('transaction-row');
}

async function fetchReceiptId(user) {
  return (await user.sync()).transactions[0]?.receiptId ?? null;
}

test('a receipt is uploaded, and opens full screen on another device', async ({
  app,
  user,
  openSecondDevice,
}) => {
  await saveWithPhoto(app, PHOTO_PATH);
  await expect.poll(() => fetchReceiptId(user)).not.toBeNull();

  const tablet = await openSecondDevice(user);
  await tablet.openTab('Transactions');
  await getRow(tablet).click();
  await tablet.tap('View receipt');

  const photo = tablet.page.getByAltText('Photo of the receipt');
  await expect(photo).toHaveJSProperty('naturalWidth', 240);
});

test('a photo taken offline survives restarts, and is uploaded later', async ({
  app,
  user,
  page,
}) => {
  await app.goOffline();
  await pickPhoto(app, PHOTO_PATH);
  await expect(page.getByTestId('receipt-thumbnail')).toBeVisible();
  await page.reload();
  await app.save();
  await page.reload();
  await app.openTab('Transactions');
  await expect(getRow(app)).toContainText('Receipt pending');

  await app.goOnline();

  await expect(getRow(app)).not.toContainText('Receipt pending');
  expect(await fetchReceiptId(user)).not.toBeNull();
});

test('a text file named .jpg is refused, and can be replaced', async ({ app, user }) => {
  await saveWithPhoto(app, buildJpegFile(Buffer.from('Not a photo')));

  await expect(app.getToast()).toContainText('Receipt not saved. That file is not a photo.');
  await expect(getRow(app)).toContainText('Receipt not saved');

  await getRow(app).click();
  await app.tap('View receipt');
  await pickPhoto(app, PHOTO_PATH, 'Replace');
  await expect(app.page.getByAltText('Photo of the receipt')).toHaveJSProperty('naturalWidth', 240);
  await app.tap('Close');
  await app.save();
  await expect.poll(() => fetchReceiptId(user)).not.toBeNull();
});

test('a file over the size limit is refused on the device', async ({ app, page }) => {
  await pickPhoto(app, buildJpegFile(Buffer.alloc(15 * 1024 ** 2 + 1)));

  await expect(page.getByRole('alertdialog')).toContainText('It is over 15 MB.');
  await app.answerDialog('Close');
  await expect(app.getButton('Add a receipt')).toBeVisible();
});

test('removing a receipt deletes it on the server', async ({ app, user }) => {
  await saveWithPhoto(app, PHOTO_PATH);
  await expect.poll(() => fetchReceiptId(user)).not.toBeNull();

  await getRow(app).click();
  await app.tap('View receipt');
  await app.tap('Remove');
  await app.save();

  await expect.poll(() => fetchReceiptId(user)).toBeNull();
});

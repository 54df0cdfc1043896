import { join } from 'node:path';

export const PHOTO_PATH = join(__dirname, '..', 'fixtures', 'receipt.jpg');

export async function pickPhoto(app, file, buttonName = 'Add a receipt') {
  await app.tap(buttonName);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.answerDialog('Choose a photo');
  await (await fileChooser).setFiles(file);
}

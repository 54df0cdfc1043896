import { createHash } from 'node:crypto';

import type { ApiUser } from './api';
import type { App } from './app';

export const PIN = '2580';

export function setPin(user: ApiUser, pin = PIN) {
  const pinSalt = 'salt';
  const pinHash = createHash('sha256').update(`${pinSalt}:${pin}`).digest('hex');
  return user.request('PUT', '/profile/pin', { pinHash, pinSalt, pinLength: pin.length });
}

export async function enterPin(app: App, pin = PIN) {
  for (const digit of pin) await app.tap(digit);
}

/** Enters a new PIN, and repeats it. */
export async function choosePin(app: App, pin: string) {
  await app.getText('Use 4 to 6 digits').waitFor();
  await enterPin(app, pin);
  await app.tap('Continue');
  await enterPin(app, pin);
}

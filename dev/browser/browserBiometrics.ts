import { browserDialogs } from './browserDialogs';
import type { Biometrics } from '../../src/device/types';

/** A dialog in which the developer chooses the sensor's answer. */
export const browserBiometrics: Biometrics = {
  isAvailable: async () => true,
  async authenticate({ promptMessage, cancelLabel }) {
    const choice = await browserDialogs.choose({
      title: promptMessage,
      message: 'The preview has no sensor. Choose what it would report.',
      cancelLabel,
      choices: [
        { value: 'match', label: 'Match' },
        { value: 'mismatch', label: 'No match' },
      ],
    });
    return choice === 'match';
  },
};

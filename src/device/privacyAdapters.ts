import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Biometrics } from './types';

const MAX_BLUR_INTENSITY = 1;

export const nativeBiometrics: Biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  async authenticate({ promptMessage, cancelLabel }) {
    const result = await authenticateAsync({
      promptMessage,
      cancelLabel,
      biometricsSecurityLevel: 'strong',
      // Family members often know the phone's passcode, so it must not open the private space.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success;
  },
};

/** Android has no separate setting for the preview: FLAG_SECURE blanks it, and blocks screenshots. */
export function setPreviewCovered(isCovered: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isCovered
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  return isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

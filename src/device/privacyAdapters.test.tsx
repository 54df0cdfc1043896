import { authenticateAsync } from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativeBiometrics, setPreviewCovered } from './privacyAdapters';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])('setPreviewCovered(%s) uses the mechanism of the platform', async (isCovered, functionNames) => {
  await setPreviewCovered(isCovered);

  expect(screenCapture).toHaveProperty([functionNames[Platform.OS], 'mock', 'calls', 'length'], 1);
});

test('the biometric prompt does not accept the phone’s passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_fallback' });

  const isMatch = await nativeBiometrics.authenticate({ promptMessage: 'A', cancelLabel: 'B' });

  expect(isMatch).toBe(false);
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});

import { applicationName, nativeApplicationVersion } from 'expo-application';
import { deviceName, modelName } from 'expo-device';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { Appearance, Platform } from 'react-native';

import { t } from '../locales';
import { NativeDatePicker } from './NativeDatePicker';
import { createCommonAdapters } from './commonAdapters';
import { nativeDialogs } from './dialogs';
import { nativeFileSharing } from './fileSharing';
import { openNativeFileStore } from './fileStore';
import { nativePasskeys } from './passkeys';
import { nativePhotoPicker } from './photoPicker';
import { nativeBiometrics, setPreviewCovered } from './privacyAdapters';
import type { Device } from './types';

// A backup restored on another phone must not carry the session with it.
const KEYCHAIN_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createNativeDevice(apiUrl: string): Device {
  return {
    ...createCommonAdapters(apiUrl),
    deviceName: modelName || deviceName || Platform.OS,
    appName: `${applicationName ?? t('common.appName')} (${Platform.OS === 'ios' ? 'iOS' : 'Android'})`,
    appVersion: nativeApplicationVersion ?? '',
    secureStorage: {
      getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    biometrics: nativeBiometrics,
    setPreviewCovered,
    dialogs: nativeDialogs,
    fileSharing: nativeFileSharing,
    passkeys: nativePasskeys,
    photoPicker: nativePhotoPicker,
    openFileStore: openNativeFileStore,
    DatePicker: NativeDatePicker,
    applyAppearance: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  };
}

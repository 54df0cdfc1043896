import { BrowserDatePicker } from './BrowserDatePicker';
import { browserBiometrics } from './browserBiometrics';
import { browserDialogs } from './browserDialogs';
import { browserFileSharing } from './browserFileSharing';
import { openBrowserFileStore } from './browserFileStore';
import { browserPasskeys } from './browserPasskeys';
import { browserPhotoPicker } from './browserPhotoPicker';
import { installPreviewFontScale } from './previewFontScale';
import { installPreviewStyles } from './previewStyles';
import packageJson from '../../package.json';
import { createCommonAdapters } from '../../src/device/commonAdapters';
import type { Device } from '../../src/device/types';

/** Stand-ins for the adapters that need a phone. */
export function createBrowserDevice(apiUrl: string): Device {
  installPreviewStyles();
  installPreviewFontScale();
  return {
    ...createCommonAdapters(apiUrl),
    deviceName: 'Browser',
    appName: 'Two Shores (preview)',
    appVersion: packageJson.version,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure/${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
    },
    biometrics: browserBiometrics,
    setPreviewCovered: async () => undefined,
    dialogs: browserDialogs,
    fileSharing: browserFileSharing,
    passkeys: browserPasskeys,
    photoPicker: browserPhotoPicker,
    openFileStore: openBrowserFileStore,
    DatePicker: BrowserDatePicker,
    applyAppearance: (preference) => {
      document.documentElement.style.colorScheme =
        preference === 'system' ? 'light dark' : preference;
    },
  };
}

import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { createMemoryFileStores } from './memoryFileStore';
import { MemoryStorage } from './memoryStorage';
import type { Device } from '../device/types';

export function createStatusSource() {
  const listeners = new Set<(isOn: boolean) => void>();
  return {
    subscribe(listener: (isOn: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (isOn: boolean) => listeners.forEach((listener) => listener(isOn)),
  };
}

export function createFakeDevice(overrides: Partial<Device> = {}) {
  const secrets = new Map<string, string>();
  return {
    deviceName: 'Test phone',
    appName: 'Two Shores',
    appVersion: '1.0.0',
    storage: new MemoryStorage(),
    secureStorage: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
      removeItem: async (key: string) => void secrets.delete(key),
    },
    cryptography: {
      computeSha256: async (text: string) => createHash('sha256').update(text).digest('hex'),
      generateRandomBytes: (byteCount: number) => randomBytes(byteCount),
    },
    biometrics: { isAvailable: async () => true, authenticate: async () => true },
    setPreviewCovered: async () => undefined,
    network: createStatusSource(),
    foreground: createStatusSource(),
    dialogs: { choose: async () => null },
    fileSharing: { share: async () => undefined, removeSharedFiles: () => undefined },
    passkeys: {
      isSupported: () => false,
      createCredential: async () => ({ failure: 'cancelled' }) as const,
      getAssertion: async () => ({ failure: 'cancelled' }) as const,
    },
    photoPicker: {
      pick: async () => ({ status: 'cancelled' as const }),
      takePendingResult: async () => ({ status: 'cancelled' as const }),
      openSettings: async () => undefined,
    },
    openFileStore: createMemoryFileStores(),
    DatePicker: () => null,
    applyAppearance: () => undefined,
    generateId: randomUUID,
    ...overrides,
  };
}

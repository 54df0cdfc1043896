// Adapters whose libraries work on every platform that React Native supports.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import type { Device, StatusSource } from './types';

export function createCommonAdapters(
  apiUrl: string,
): Pick<Device, 'storage' | 'network' | 'foreground' | 'generateId' | 'cryptography'> {
  return {
    storage: AsyncStorage,
    network: createNetworkSource(apiUrl),
    foreground: foregroundSource,
    generateId: randomUUID,
    cryptography: {
      computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
      generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    },
  };
}

function createNetworkSource(apiUrl: string): StatusSource {
  // By default NetInfo polls a Google address.
  configureNetInfo({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return {
    subscribe(listener) {
      let wasConnected = true;
      return addNetworkListener((state) => {
        const isConnected = state.isConnected !== false;
        if (isConnected !== wasConnected) listener(isConnected);
        wasConnected = isConnected;
      });
    },
  };
}

const foregroundSource: StatusSource = {
  subscribe(listener) {
    // iOS reports "inactive" during a Face ID prompt or a system dialog, which is not a departure.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

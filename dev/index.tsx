import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { TestLogins } from './TestLogins';
import { getDevApiUrl } from './apiUrl';
import { FakeBilling } from './fakeBilling';
import { createApp } from '../src/App';
import { createBrowserDevice } from './browser/browserDevice';
import { createNativeDevice } from '../src/device/nativeDevice';

const apiUrl = getDevApiUrl();
const device = Platform.OS === 'web' ? createBrowserDevice(apiUrl) : createNativeDevice(apiUrl);
const billing = new FakeBilling();
const { App, controller, navigationRef } = createApp({ apiUrl, device, billing });

// For the debugger's console, and for the tests that visit every route.
Object.assign(globalThis, { twoShores: { billing, controller, navigationRef } });

function DevApp(): ReactElement {
  return (
    <>
      <App />
      <TestLogins controller={controller} />
    </>
  );
}

registerRootComponent(DevApp);

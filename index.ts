import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { requireApiUrl } from './src/config';
import { createNativeDevice } from './src/device/nativeDevice';

const apiUrl = requireApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createApp({ apiUrl, device: createNativeDevice(apiUrl) }).App);

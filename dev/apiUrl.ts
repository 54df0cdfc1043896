import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '5050';

/** The development API runs on the computer that served this bundle. */
export function getDevApiUrl(): string {
  if (Platform.OS === 'web') {
    // One exported bundle serves test runs on any port.
    const port = localStorage.getItem('dev/apiPort') ?? DEFAULT_API_PORT;
    return `http://${location.hostname}:${port}`;
  }
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${DEFAULT_API_PORT}`;
}

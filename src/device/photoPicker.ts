import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoPicker, PhotoPickResult } from './types';

// Recompressing keeps the photos of high-resolution cameras under the upload limit.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 0.8 };

export const nativePhotoPicker: PhotoPicker = {
  async pick(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return toPickResult(await launchPicker(PICKER_OPTIONS));
  },
  async takePendingResult() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`The picker failed: ${result.message}`);
    return toPickResult(result);
  },
  openSettings: () => Linking.openSettings(),
};

function toPickResult(result: ImagePickerResult | null): PhotoPickResult {
  const uri = result?.assets?.[0]?.uri;
  return uri ? { status: 'picked', uri, byteCount: new File(uri).size } : { status: 'cancelled' };
}

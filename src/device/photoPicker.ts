import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoPicker } from './types';

// Recompressing keeps the photos of high-resolution cameras under the upload limit.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 0.8 };

export const nativePhotoPicker: PhotoPicker = {
  async pick(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const uri = (await launchPicker(PICKER_OPTIONS)).assets?.[0]?.uri;
    if (!uri) return { status: 'cancelled' };
    return { status: 'picked', uri, byteCount: new File(uri).size };
  },
  openSettings: () => Linking.openSettings(),
};

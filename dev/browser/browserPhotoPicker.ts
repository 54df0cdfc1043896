import type { PhotoPicker } from '../../src/device/types';

/** Both sources open the browser's file chooser. */
export const browserPhotoPicker: PhotoPicker = {
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () => {
        const file = input.files![0]!;
        resolve({ status: 'picked', uri: URL.createObjectURL(file), byteCount: file.size });
      };
      input.click();
    }),
  takePendingResult: async () => ({ status: 'cancelled' }),
  openSettings: async () => undefined,
};

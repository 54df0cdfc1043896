import type { FileSharing } from '../../src/device/types';

const objectUrls: string[] = [];

/** Downloads the file in place of opening a share sheet. */
export const browserFileSharing: FileSharing = {
  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    objectUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  removeSharedFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};

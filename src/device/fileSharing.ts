import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './types';

const UNIFORM_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const nativeFileSharing: FileSharing = {
  // The file outlives the call: on Android the chosen app reads it after the sheet has closed.
  async share({ name, mimeType, text }) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },

  removeSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};

import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './types';

/** Files are addressed by name, because iOS moves the app's directories on an update. */
export function openNativeFileStore(location: 'documents' | 'cache', path: string): FileStore {
  const directory = new Directory(location === 'cache' ? Paths.cache : Paths.document, path);
  const prepareFile = (name: string): File => {
    directory.create({ intermediates: true, idempotent: true });
    return new File(directory, name);
  };
  const findFile = (name: string): File | null => {
    const file = new File(directory, name);
    return file.exists ? file : null;
  };
  return {
    importFile: (sourceUri, name) => new File(sourceUri).move(prepareFile(name)),
    writeBytes: async (name, bytes) => prepareFile(name).write(bytes),
    findUri: async (name) => findFile(name)?.uri ?? null,
    findFormPart: async (name) => {
      const uri = findFile(name)?.uri;
      // React Native's FormData streams a file from this object, which its types do not declare.
      return uri ? ({ uri, name, type: 'application/octet-stream' } as unknown as Blob) : null;
    },
    listNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    remove: async (name) => findFile(name)?.delete(),
  };
}

import type { Device } from '../device/types';

/** Returns an `openFileStore` whose directories outlive a session. A file's content is a Blob. */
export function createMemoryFileStores(): Device['openFileStore'] {
  const directories = new Map<string, Map<string, Blob>>();
  return (location, path) => {
    const files = directories.get(`${location}/${path}`) ?? new Map<string, Blob>();
    directories.set(`${location}/${path}`, files);
    return {
      importFile: async (sourceUri, name) => void files.set(name, new Blob([sourceUri])),
      writeBytes: async (name, bytes) => void files.set(name, new Blob([bytes])),
      findUri: async (name) => (files.has(name) ? `memory://${location}/${name}` : null),
      findFormPart: async (name) => files.get(name) ?? null,
      listNames: async () => [...files.keys()],
      remove: async (name) => void files.delete(name),
    };
  };
}

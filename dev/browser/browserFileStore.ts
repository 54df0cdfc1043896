import type { FileStore } from '../../src/device/types';

/** Keeps files in the Cache API, which survives a reload. */
export function openBrowserFileStore(location: string, path: string): FileStore {
  const openCache = (): Promise<Cache> => caches.open(`${location}/${path}`);
  const findBlob = async (name: string): Promise<Blob | null> =>
    (await (await openCache()).match(`/${name}`))?.blob() ?? null;
  const writeBody = async (name: string, body: BodyInit): Promise<void> =>
    (await openCache()).put(`/${name}`, new Response(body));
  return {
    importFile: async (sourceUri, name) => writeBody(name, await (await fetch(sourceUri)).blob()),
    writeBytes: writeBody,
    findUri: async (name) => {
      const blob = await findBlob(name);
      return blob && URL.createObjectURL(blob);
    },
    findFormPart: findBlob,
    listNames: async () =>
      (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    remove: async (name) => void (await (await openCache()).delete(`/${name}`)),
  };
}

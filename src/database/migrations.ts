import { z } from 'zod';

import { createDeviceScope, type KeyValueStorage } from './storage';

const VERSION_KEY = 'formatVersion';

type Migration = (storage: KeyValueStorage) => Promise<void>;

/** The migration at index `n` converts version `n + 1` to `n + 2`. Each must be safe to repeat. */
const MIGRATIONS: readonly Migration[] = [];

/** Brings the stored data to the latest format version. Throws if a newer release wrote it. */
export async function migrateStorage(
  storage: KeyValueStorage,
  migrations = MIGRATIONS,
): Promise<void> {
  const latestVersion = migrations.length + 1;
  const scope = createDeviceScope(storage);
  const storedVersion = await scope.read(VERSION_KEY, z.int());
  if (storedVersion === undefined) return scope.write(VERSION_KEY, latestVersion);
  if (storedVersion > latestVersion) {
    throw new Error(
      `Storage has format version ${storedVersion}, expected at most ${latestVersion}`,
    );
  }
  for (let version = storedVersion; version < latestVersion; version++) {
    await migrations[version - 1]?.(storage);
    await scope.write(VERSION_KEY, version + 1);
  }
}

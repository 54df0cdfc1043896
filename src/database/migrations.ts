import { z } from 'zod';

import { createDeviceScope, type KeyValueStorage } from './storage';

const VERSION_KEY = 'formatVersion';

/** The migration at index `n` converts version `n + 1` to `n + 2`. Each must be safe to repeat. */
const MIGRATIONS: readonly ((storage: KeyValueStorage) => Promise<void>)[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Brings the stored data to FORMAT_VERSION. Throws if a newer release wrote it. */
export async function migrateStorage(storage: KeyValueStorage): Promise<void> {
  const scope = createDeviceScope(storage);
  const storedVersion = await scope.read(VERSION_KEY, z.int());
  if (storedVersion === undefined) return scope.write(VERSION_KEY, FORMAT_VERSION);
  if (storedVersion > FORMAT_VERSION) {
    throw new Error(
      `Storage has format version ${storedVersion}, expected at most ${FORMAT_VERSION}`,
    );
  }
  for (let version = storedVersion; version < FORMAT_VERSION; version++) {
    await MIGRATIONS[version - 1]?.(storage);
    await scope.write(VERSION_KEY, version + 1);
  }
}

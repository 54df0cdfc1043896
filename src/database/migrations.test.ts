import { migrateStorage } from './migrations';
import { MemoryStorage } from '../testing/memoryStorage';

const VERSION_KEY = 'device/formatVersion';

function createStorage(version: number) {
  const storage = new MemoryStorage();
  storage.values.set(VERSION_KEY, String(version));
  return storage;
}

test('empty storage gets the latest version without any migration', async () => {
  const storage = new MemoryStorage();
  const migration = jest.fn();

  await migrateStorage(storage, [migration]);

  expect(storage.values.get(VERSION_KEY)).toBe('2');
  expect(migration).not.toHaveBeenCalled();
});

test('migrations run in order from the stored version', async () => {
  const storage = createStorage(2);
  const targetVersions = [];
  const migrations = [2, 3, 4].map((version) => async () => void targetVersions.push(version));

  await migrateStorage(storage, migrations);

  expect(targetVersions).toEqual([3, 4]);
  expect(storage.values.get(VERSION_KEY)).toBe('4');
});

test('after a failure only the unfinished migration runs again', async () => {
  const storage = createStorage(1);
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('Writing failed'))];
  await expect(migrateStorage(storage, migrations)).rejects.toThrow('Writing failed');

  await migrateStorage(storage, migrations);

  expect(migrations.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
});

test('storage from a newer release is refused and left unchanged', async () => {
  const storage = createStorage(99);

  await expect(migrateStorage(storage, [])).rejects.toThrow(
    'format version 99, expected at most 1',
  );

  expect(storage.values.get(VERSION_KEY)).toBe('99');
});

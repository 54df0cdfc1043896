import { MemoryStorage } from './memoryStorage';

/** Writes one key at a time, as iOS does, and can fail between any two. */
export class FaultyStorage extends MemoryStorage {
  hasFailed = false;
  private remainingWriteCount = Infinity;

  /** Lets `writeCount` more keys be written or removed, and fails every write after those. */
  failAfter(writeCount: number) {
    this.remainingWriteCount = writeCount;
  }

  recover() {
    this.remainingWriteCount = Infinity;
    this.hasFailed = false;
  }

  override async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) {
      this.countWrite(key);
      this.values.set(key, value);
    }
  }

  override async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.countWrite(key);
      this.values.delete(key);
    }
  }

  private countWrite(key: string) {
    if (this.remainingWriteCount-- > 0) return;
    this.hasFailed = true;
    throw new Error(`Writing ${key} failed`);
  }
}

/** Runs `scenario` with a failure after 0, 1, 2 and more writes. It returns whether one occurred. */
export async function runWithEachFailure(scenario: (writeCount: number) => Promise<boolean>) {
  let writeCount = 0;
  while (await scenario(writeCount)) writeCount += 1;
  expect(writeCount).toBeGreaterThan(0);
}

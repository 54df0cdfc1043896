import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. `multiSet` is not atomic on iOS. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keys of a KeyValueStorage that start with one prefix. Values are stored as JSON. */
export class StorageScope {
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly parent?: StorageScope,
  ) {}

  createChild(name: string): StorageScope {
    return new StorageScope(this.storage, `${this.prefix}${name}/`, this);
  }

  /** Returns undefined if the value is missing or does not match `schema`. */
  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const [entry] = await this.storage.multiGet([this.prefix + key]);
    return entry?.[1] ? parseStoredValue(entry[1], schema) : undefined;
  }

  /** Returns the JSON text of every key in this scope. */
  async readAll(): Promise<Map<string, string>> {
    const keys = await this.listFullKeys();
    const entries = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    return new Map(entries.map(([key, text]) => [key.slice(this.prefix.length), text ?? '']));
  }

  write(key: string, value: unknown): Promise<void> {
    return this.writeMany([[key, value]]);
  }

  async writeMany(entries: [key: string, value: unknown][]): Promise<void> {
    this.requireOpen();
    if (entries.length === 0) return;
    await this.storage.multiSet(
      entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
    );
  }

  async remove(...keys: string[]): Promise<void> {
    this.requireOpen();
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  async clear(shouldKeep: (key: string) => boolean = () => false): Promise<void> {
    const keys = (await this.listFullKeys()).map((key) => key.slice(this.prefix.length));
    await this.remove(...keys.filter((key) => !shouldKeep(key)));
  }

  /** Makes later writes fail, so that a request still in flight cannot store data after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  private async listFullKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }

  private requireOpen(): void {
    if (this.isClosed) throw new Error(`Storage scope ${this.prefix} is closed`);
    this.parent?.requireOpen();
  }
}

export function createDeviceScope(storage: KeyValueStorage): StorageScope {
  return new StorageScope(storage, 'device/');
}

export function createUserScope(storage: KeyValueStorage, uid: string): StorageScope {
  return new StorageScope(storage, `user/${uid}/`);
}

/** Throws if `text` is not JSON that matches `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value {
  // A stored value is read once, so compiling its schema would cost more time than it saves.
  return schema.parse(JSON.parse(text), { jitless: true });
}

/** Returns undefined if `text` is not JSON that matches `schema`. */
export function parseStoredValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return parseJson(text, schema);
  } catch {
    return undefined;
  }
}

import { randomUUID } from 'node:crypto';

import { FaultyStorage } from './faultyStorage';
import type { Write } from '../domain/writes';
import type { Credentials } from '../services/auth';
import { AppController } from '../store/appController';
import { selectCompleteLedger } from '../store/selectors';

/** Reports its value to each new listener, and then on each change. */
class ManualStatus {
  private readonly listeners = new Set<(isOn: boolean) => void>();

  constructor(private isOn: boolean) {}

  set(isOn: boolean) {
    this.isOn = isOn;
    this.listeners.forEach((listener) => listener(isOn));
  }

  subscribe(listener: (isOn: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOn);
    return () => this.listeners.delete(listener);
  }
}

/** The app without its screens. It starts in the background, so it opens no socket. */
export class HeadlessApp {
  readonly storage = new FaultyStorage();
  readonly secureValues = new Map<string, string>();
  readonly foreground = new ManualStatus(false);
  readonly network = new ManualStatus(true);
  readonly rejectionCodes: string[] = [];
  readonly sessionEndCodes: string[] = [];
  controller: AppController;

  constructor(private readonly apiUrl: string) {
    this.controller = this.createController();
  }

  get session() {
    return this.controller.store.getState().session;
  }

  get state() {
    return this.session.store.getState();
  }

  get ledger() {
    return selectCompleteLedger(this.state);
  }

  async signIn(credentials: Credentials) {
    await this.controller.start();
    await this.controller.signIn(credentials);
    await this.sync();
  }

  sync() {
    return this.session?.sync.sync();
  }

  async save(write: Write, clientRequestId: string = randomUUID()) {
    await this.session.sync.enqueue(write, clientRequestId);
    await this.sync();
  }

  /** Keeps only what is stored, as after the process was killed. */
  async restart() {
    this.stop();
    this.storage.recover();
    this.controller = this.createController();
    await this.controller.start();
  }

  stop() {
    this.controller.closeSession();
  }

  listKeys(uid: string) {
    const prefix = `user/${uid}/`;
    const keys = [...this.storage.values.keys()].filter((key) => key.startsWith(prefix));
    return keys.map((key) => key.slice(prefix.length)).sort();
  }

  private createController() {
    const { storage, secureValues, foreground, network } = this;
    return new AppController({
      apiUrl: this.apiUrl,
      device: {
        storage,
        foreground,
        network,
        secureStorage: {
          getItem: async (key) => secureValues.get(key) ?? null,
          setItem: async (key, value) => void secureValues.set(key, value),
          removeItem: async (key) => void secureValues.delete(key),
        },
        applyAppearance: () => undefined,
        generateId: randomUUID,
      },
      onWriteRejected: ({ code }) => this.rejectionCodes.push(code),
      onSessionEnded: ({ code }) => this.sessionEndCodes.push(code),
    });
  }
}

import { randomUUID } from 'node:crypto';

import { createFakeDevice, createStatusSource } from './fakeDevice';
import { FaultyStorage } from './faultyStorage';
import type { Write } from '../domain/writes';
import { readCredentials, type Credentials } from '../services/auth';
import { AppController } from '../store/appController';
import { selectCompleteLedger } from '../store/selectors';

/** Also reports the background state to each new listener, so that the app opens no socket. */
function createForegroundSource() {
  const source = createStatusSource();
  const subscribe = (listener: (isOn: boolean) => void) => {
    listener(false);
    return source.subscribe(listener);
  };
  return { ...source, subscribe };
}

/** The app without its screens. It starts in the background. */
export class HeadlessApp {
  readonly storage = new FaultyStorage();
  readonly device = createFakeDevice({
    storage: this.storage,
    foreground: createForegroundSource(),
  });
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

  readCredentials() {
    return readCredentials(this.device.secureStorage);
  }

  listKeys(uid: string) {
    const prefix = `user/${uid}/`;
    const keys = [...this.storage.values.keys()].filter((key) => key.startsWith(prefix));
    return keys.map((key) => key.slice(prefix.length)).sort();
  }

  private createController() {
    return new AppController({
      apiUrl: this.apiUrl,
      device: this.device,
      onWriteRejected: ({ code }) => this.rejectionCodes.push(code),
      onReceiptRejected: ({ code }) => this.rejectionCodes.push(code),
      onSessionEnded: ({ code }) => this.sessionEndCodes.push(code),
    });
  }
}

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { startBackgroundTasks } from './backgroundTasks';
import { openUserSession, type UserSession } from './userSession';
import { migrateStorage } from '../database/migrations';
import { OUTBOX_SCOPE_NAME } from '../database/outbox';
import { RECEIPT_QUEUE_SCOPE_NAME } from '../database/receiptQueue';
import { CACHE_SCOPE_NAME, eraseRecordCache } from '../database/recordCache';
import { createDeviceScope, createUserScope, type StorageScope } from '../database/storage';
import { TaskQueue } from '../database/taskQueue';
import type { AppearancePreference, Device, Unsubscribe } from '../device/types';
import { createApiClient, type ApiClient, type ApiError } from '../services/api/client';
import {
  readCredentials,
  removeCredentials,
  revokeCurrentSession,
  writeCredentials,
  type Credentials,
} from '../services/auth';
import { removeBiometricFlag } from '../services/privateSpace/biometricFlag';
import { LiveUpdates } from '../services/sync/liveUpdates';

const UNSENT_SCOPE_NAMES = [OUTBOX_SCOPE_NAME, RECEIPT_QUEUE_SCOPE_NAME];
const APPEARANCE_KEY = 'appearance';
const appearanceSchema = z.enum(['system', 'light', 'dark']);

export interface AppState {
  status: 'starting' | 'ready' | 'failed';
  session: UserSession | null;
  appearance: AppearancePreference;
}

export interface AppOptions {
  device: Device;
  apiUrl: string;
  onWriteRejected: (error: ApiError) => void;
  onReceiptRejected: (error: ApiError) => void;
  /** The server ended the session, as after a sign-out from another device. */
  onSessionEnded: (error: ApiError) => void;
}

/** Starts the app, and opens and closes the user's session. */
export class AppController {
  readonly store = createStore<AppState>(() => ({
    status: 'starting',
    session: null,
    appearance: 'system',
  }));
  readonly device: Device;
  /** The client for requests that need no session. */
  readonly publicApi: ApiClient;
  /** Storage that outlives a sign-out. */
  readonly deviceScope: StorageScope;
  private stopBackgroundTasks: Unsubscribe | undefined;
  // A sign-out that is still erasing must not erase the data of the next sign-in.
  private readonly sessionChanges = new TaskQueue();

  constructor(private readonly options: AppOptions) {
    this.device = options.device;
    this.publicApi = createApiClient({ baseUrl: options.apiUrl });
    this.deviceScope = createDeviceScope(options.device.storage);
  }

  async start(): Promise<void> {
    try {
      await migrateStorage(this.device.storage);
      this.applyAppearance(
        (await this.deviceScope.read(APPEARANCE_KEY, appearanceSchema)) ?? 'system',
      );
      await this.sessionChanges.run(async () => {
        const credentials = await readCredentials(this.device.secureStorage);
        if (credentials) await this.openSession(credentials);
      });
      this.store.setState({ status: 'ready' });
    } catch (error) {
      console.error('Reading the stored data failed', error);
      this.store.setState({ status: 'failed' });
    }
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { session } = this.store.getState();
    if (session && session.credentials.uid !== credentials.uid) {
      await this.endSession(session, { keepsOutbox: true });
    }
    await this.sessionChanges.run(async () => {
      await writeCredentials(this.device.secureStorage, credentials);
      await this.openSession(credentials);
    });
  }

  /** Removes everything of the user from the device, unsent writes included. It works offline. */
  async signOut(): Promise<void> {
    const { session } = this.store.getState();
    if (!session) return;
    // Offline, the session stays in the device list until it is signed out there or expires.
    revokeCurrentSession(session.api).catch(() => undefined);
    await this.endSession(session, { keepsOutbox: false });
  }

  async setAppearance(appearance: AppearancePreference): Promise<void> {
    this.applyAppearance(appearance);
    await this.deviceScope.write(APPEARANCE_KEY, appearance);
  }

  /** Stops the session's work and keeps its stored data. */
  closeSession(): void {
    this.stopBackgroundTasks?.();
    this.stopBackgroundTasks = undefined;
    this.store.getState().session?.close();
    this.store.setState({ session: null });
  }

  private applyAppearance(appearance: AppearancePreference): void {
    this.device.applyAppearance(appearance);
    this.store.setState({ appearance });
  }

  private async openSession(credentials: Credentials): Promise<void> {
    this.closeSession();
    const session: UserSession = await openUserSession({
      credentials,
      storage: this.device.storage,
      device: this.device,
      api: createApiClient({
        baseUrl: this.options.apiUrl,
        token: credentials.token,
        onUnauthorized: (error) => void this.handleUnauthorized(session, error),
      }),
      live: new LiveUpdates(this.options.apiUrl, credentials.token),
      generateId: () => this.device.generateId(),
      onWriteRejected: this.options.onWriteRejected,
      onReceiptRejected: this.options.onReceiptRejected,
    });
    this.store.setState({ session });
    this.stopBackgroundTasks = startBackgroundTasks(session, this.device);
  }

  private async handleUnauthorized(session: UserSession, error: ApiError): Promise<void> {
    if (session !== this.store.getState().session) return;
    await this.endSession(session, { keepsOutbox: error.code !== 'account_deleted' }).catch(
      (cause: unknown) => console.error('Erasing the stored data failed', cause),
    );
    this.options.onSessionEnded(error);
  }

  private endSession(
    session: UserSession,
    { keepsOutbox }: { keepsOutbox: boolean },
  ): Promise<void> {
    this.closeSession();
    const scope = createUserScope(this.device.storage, session.credentials.uid);
    return this.sessionChanges.run(async () => {
      try {
        // The cache goes first and on its own, so that an interruption leaves no partial cache.
        await eraseRecordCache(scope.createChild(CACHE_SCOPE_NAME));
        await scope.clear(
          (key) => keepsOutbox && UNSENT_SCOPE_NAMES.some((name) => key.startsWith(`${name}/`)),
        );
        await removeBiometricFlag(this.device.secureStorage, session.credentials.uid);
        await session.receipts.files.removeDownloads();
        if (!keepsOutbox) await session.receipts.files.removeOriginals();
      } finally {
        // If the app is killed earlier, the next start receives a 401 and erases the rest.
        await removeCredentials(this.device.secureStorage);
      }
    });
  }
}

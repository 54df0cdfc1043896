import { createStore } from 'zustand/vanilla';

import type { UserState, UserStore } from './userState';
import { Drafts } from '../database/drafts';
import { Outbox, OUTBOX_SCOPE_NAME } from '../database/outbox';
import { CACHE_SCOPE_NAME, RecordCache } from '../database/recordCache';
import { createDeviceScope, createUserScope, type KeyValueStorage } from '../database/storage';
import type { Device } from '../device/types';
import { toDateString } from '../domain/dates';
import type { ApiClient, ApiError } from '../services/api/client';
import type { Credentials } from '../services/auth';
import { FamilyService } from '../services/family/familyService';
import { PinAttempts } from '../services/privateSpace/pinAttempts';
import { PrivateSpace, type PrivateSpaceOptions } from '../services/privateSpace/privateSpace';
import { RateService } from '../services/rates';
import { openReceipts, type Receipts } from '../services/receipts/openReceipts';
import type { LiveUpdates } from '../services/sync/liveUpdates';
import { SyncEngine } from '../services/sync/syncEngine';

/** The state and services of the signed-in user. Signing out drops the whole object. */
export interface UserSession {
  credentials: Credentials;
  store: UserStore;
  api: ApiClient;
  sync: SyncEngine;
  live: LiveUpdates;
  rates: RateService;
  drafts: Drafts;
  receipts: Receipts;
  family: FamilyService;
  privateSpace: PrivateSpace;
  close(): void;
}

export interface UserSessionOptions {
  credentials: Credentials;
  storage: KeyValueStorage;
  device: PrivateSpaceOptions['device'] & Pick<Device, 'openFileStore'>;
  api: ApiClient;
  live: LiveUpdates;
  generateId: () => string;
  onWriteRejected: (error: ApiError) => void;
  onReceiptRejected: (error: ApiError) => void;
}

/** Reads the user's stored data. It sends no request; see startBackgroundTasks. */
export async function openUserSession({
  credentials,
  storage,
  device,
  api,
  live,
  generateId,
  onWriteRejected,
  onReceiptRejected,
}: UserSessionOptions): Promise<UserSession> {
  const scope = createUserScope(storage, credentials.uid);
  const publishState = (state: Partial<UserState>): void => store.setState(state);

  const [cache, outbox, rates, family] = await Promise.all([
    RecordCache.open(scope.createChild(CACHE_SCOPE_NAME)),
    Outbox.open(scope.createChild(OUTBOX_SCOPE_NAME)),
    RateService.open(api, scope, publishState),
    FamilyService.open(api, scope, publishState),
  ]);
  const drafts = await Drafts.open(
    scope.createChild('drafts'),
    new Set(outbox.listQueuedEntries().map((entry) => entry.clientRequestId)),
  );
  const sync = new SyncEngine({
    api,
    cache,
    outbox,
    generateId,
    onChange: publishState,
    onConfirmed: (clientRequestIds) => drafts.removeSaved(clientRequestIds),
    onRejected: onWriteRejected,
    onReset: async () => {
      await drafts.clear();
      await receipts.clear();
    },
  });
  const receipts: Receipts = await openReceipts({
    uid: credentials.uid,
    scope,
    device,
    api,
    sync,
    onRejected: onReceiptRejected,
  });

  const privateSpace = new PrivateSpace({
    uid: credentials.uid,
    device,
    attempts: await PinAttempts.open(createDeviceScope(storage), credentials.uid),
    getProfile: () => cache.ledger.profile,
    onChange: publishState,
  });

  const store: UserStore = createStore<UserState>(() => ({
    ...sync.getState(),
    ...rates.getState(),
    ...family.getState(),
    today: toDateString(new Date()),
    isNetworkAvailable: true,
    isUnlocked: false,
  }));

  const close = (): void => {
    privateSpace.close();
    receipts.close();
    family.close();
    sync.close();
    scope.close();
  };
  return {
    credentials,
    store,
    api,
    sync,
    live,
    rates,
    drafts,
    receipts,
    family,
    privateSpace,
    close,
  };
}

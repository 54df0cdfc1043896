import type { ComponentType } from 'react';

import type { KeyValueStorage } from '../database/storage';
import type { Schemas } from '../services/api/client';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A boolean that changes over time. A listener is called on each change. */
export interface StatusSource {
  subscribe(listener: (isOn: boolean) => void): Unsubscribe;
}

export interface DialogChoice<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface DialogOptions<Value extends string> {
  title: string;
  message: string;
  cancelLabel: string;
  /** At most two, because an Android alert has three buttons. */
  choices: DialogChoice<Value>[];
}

export interface Dialogs {
  /** Resolves to null if the user cancels. */
  choose<Value extends string>(options: DialogOptions<Value>): Promise<Value | null>;
}

export interface DatePickerProps {
  title: string;
  date: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export interface Cryptography {
  /** Returns the digest of the UTF-8 bytes of `text`, in lowercase hexadecimal. */
  computeSha256(text: string): Promise<string>;
  generateRandomBytes(byteCount: number): Uint8Array;
}

export interface BiometricPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Whether the device has a sensor with an enrolled face or finger. */
  isAvailable(): Promise<boolean>;
  authenticate(prompt: BiometricPrompt): Promise<boolean>;
}

export interface FileSharing {
  /** Offers a text file in the system's share sheet. */
  share(file: {
    name: string;
    mimeType: 'text/csv' | 'application/json';
    text: string;
  }): Promise<void>;
  /** Removes the copies that `share` left on the device. */
  removeSharedFiles(): void;
}

export type PasskeyFailure = 'cancelled' | 'noPasskey' | 'alreadyExists' | 'noProvider' | 'unknown';

export type PasskeyResult<Credential> = { credential: Credential } | { failure: PasskeyFailure };

export interface PasskeyAuthenticator {
  isSupported(): boolean;
  createCredential(
    options: Schemas['PasskeyCreationOptions'],
  ): Promise<PasskeyResult<Schemas['PasskeyRegistration']>>;
  getAssertion(
    options: Schemas['PasskeyRequestOptions'],
  ): Promise<PasskeyResult<Schemas['VerifyInput.PasskeyAssertion']>>;
}

export type PhotoSource = 'camera' | 'library';

/** A picked photo is a temporary file, until a FileStore imports it. */
export type PhotoPickResult =
  | { status: 'picked'; uri: string; byteCount: number }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface PhotoPicker {
  pick(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns, once, the result of a `pick` during which Android killed the app. */
  takePendingResult(): Promise<PhotoPickResult>;
  /** Opens the system settings in which a denied permission can be granted. */
  openSettings(): Promise<void>;
}

/** One directory of the app's files. The `find` methods resolve to null for a missing file. */
export interface FileStore {
  importFile(sourceUri: string, name: string): Promise<void>;
  writeBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns a URI that an Image can show. */
  findUri(name: string): Promise<string | null>;
  /** Returns the value that a FormData needs to upload the file. */
  findFormPart(name: string): Promise<Blob | null>;
  listNames(): Promise<string[]>;
  /** Removing a missing file succeeds. */
  remove(name: string): Promise<void>;
}

export type AppearancePreference = 'system' | 'light' | 'dark';

/** Everything that only a phone provides. The entry point passes an implementation to createApp. */
export interface Device {
  deviceName: string;
  appName: string;
  appVersion: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  cryptography: Cryptography;
  biometrics: Biometrics;
  /** Hides the app's content in the app switcher. */
  setPreviewCovered(isCovered: boolean): Promise<void>;
  /** Whether the device has a network connection. */
  network: StatusSource;
  /** Whether the app is in the foreground. */
  foreground: StatusSource;
  dialogs: Dialogs;
  fileSharing: FileSharing;
  passkeys: PasskeyAuthenticator;
  photoPicker: PhotoPicker;
  /** The system may evict the files of `cache`, but never those of `documents`. */
  openFileStore(location: 'documents' | 'cache', path: string): FileStore;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Makes native controls, such as the keyboard and alerts, follow the preference. */
  applyAppearance(preference: AppearancePreference): void;
  generateId(): string;
}

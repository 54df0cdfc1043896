import { z } from 'zod';

import { parseStoredValue } from '../database/storage';
import type { Device, SecureStorage } from '../device/types';
import type { ApiClient, Schemas } from './api/client';

const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({ uid: z.string(), email: z.string(), token: z.string() });

export type Credentials = z.infer<typeof credentialsSchema>;

export async function requestEmailCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/email-code', { email } satisfies Schemas['EmailCodeInput']);
}

export async function verifyEmailCode(
  api: ApiClient,
  { deviceName, appName }: Pick<Device, 'deviceName' | 'appName'>,
  email: string,
  code: string,
): Promise<Credentials> {
  const body = { email, code, deviceName, appName };
  const { data } = await api.post<Schemas['SignInResult']>('/auth/verify', body);
  return { uid: data.uid, token: data.token, email };
}

export async function revokeCurrentSession(api: ApiClient): Promise<void> {
  await api.delete('/sessions/current');
}

export async function readCredentials(
  secureStorage: SecureStorage,
): Promise<Credentials | undefined> {
  const text = await secureStorage.getItem(CREDENTIALS_KEY);
  return text ? parseStoredValue(text, credentialsSchema) : undefined;
}

export function writeCredentials(
  secureStorage: SecureStorage,
  credentials: Credentials,
): Promise<void> {
  return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(CREDENTIALS_KEY);
}

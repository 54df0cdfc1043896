import { z } from 'zod';

import { parseStoredValue } from '../database/storage';
import type { Device, SecureStorage } from '../device/types';
import type { ApiClient, Schemas } from './api/client';

const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({ uid: z.string(), email: z.string(), token: z.string() });

export type Credentials = z.infer<typeof credentialsSchema>;

type DeviceNames = Pick<Device, 'deviceName' | 'appName'>;

export async function requestEmailCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/email-code', { email } satisfies Schemas['EmailCodeInput']);
}

export function verifyEmailCode(
  api: ApiClient,
  device: DeviceNames,
  email: string,
  code: string,
): Promise<Credentials> {
  return createSession(api, device, { email, code });
}

export function verifyPasskey(
  api: ApiClient,
  device: DeviceNames,
  passkey: Schemas['VerifyInput.PasskeyAssertion'],
): Promise<Credentials> {
  return createSession(api, device, { passkey });
}

async function createSession(
  api: ApiClient,
  { deviceName, appName }: DeviceNames,
  proof: Partial<Schemas['VerifyInput']>,
): Promise<Credentials> {
  const body = { ...proof, deviceName, appName };
  const { data } = await api.post<Schemas['SignInResult']>('/auth/verify', body);
  return { uid: data.uid, token: data.token, email: data.email };
}

export async function fetchSessions(api: ApiClient): Promise<Schemas['SessionList.Session'][]> {
  return (await api.get<Schemas['SessionList']>('/sessions')).data.sessions;
}

export async function revokeSession(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/sessions/${id}`);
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

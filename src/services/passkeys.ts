import { z } from 'zod';

import type { ApiClient, Schemas } from './api/client';
import type { StorageScope } from '../database/storage';

const OFFER_KEY = 'passkeyOffer';
const offerSchema = z.enum(['due', 'answered']);

export async function fetchPasskeys(api: ApiClient): Promise<Schemas['Passkey'][]> {
  return (await api.get<Schemas['PasskeyList']>('/passkeys')).data.passkeys;
}

export async function fetchCreationOptions(
  api: ApiClient,
): Promise<Schemas['PasskeyCreationOptions']> {
  return (await api.post<Schemas['PasskeyCreationOptions']>('/passkeys/options')).data;
}

export async function fetchRequestOptions(
  api: ApiClient,
): Promise<Schemas['PasskeyRequestOptions']> {
  return (await api.post<Schemas['PasskeyRequestOptions']>('/auth/passkey-options')).data;
}

export async function registerPasskey(
  api: ApiClient,
  credential: Schemas['PasskeyRegistration'],
): Promise<void> {
  await api.post('/passkeys', credential);
}

export async function deletePasskey(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/passkeys/${id}`);
}

/** Makes the offer to add a passkey due, unless it was already answered on this device. */
export async function schedulePasskeyOffer(deviceScope: StorageScope): Promise<void> {
  if (!(await deviceScope.read(OFFER_KEY, offerSchema))) await deviceScope.write(OFFER_KEY, 'due');
}

export async function isPasskeyOfferDue(deviceScope: StorageScope): Promise<boolean> {
  return (await deviceScope.read(OFFER_KEY, offerSchema)) === 'due';
}

export function closePasskeyOffer(deviceScope: StorageScope): Promise<void> {
  return deviceScope.write(OFFER_KEY, 'answered');
}

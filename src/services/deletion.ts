import type { ApiClient } from './api/client';

/** Each device, this one included, erases its copy at its next download. */
export async function deleteAllData(api: ApiClient): Promise<void> {
  await api.delete('/data');
}

export async function deleteUser(api: ApiClient): Promise<void> {
  await api.delete('/account');
}

/** Returns the API's address without a trailing slash. Throws unless it uses HTTPS. */
export function requireApiUrl(url: string | undefined): string {
  if (!url?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${JSON.stringify(url)}`);
  }
  return url.replace(/\/+$/, '');
}

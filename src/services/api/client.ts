import { create, isAxiosError, type AxiosInstance } from 'axios';

import type { components } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

export type Schemas = components['schemas'];
export type ApiClient = AxiosInstance;

/** `network`: no reply arrived. `server_restored`: a restore from a backup lost an accepted write. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network' | 'server_restored';

export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: ApiErrorCode,
    message: string,
    /** The delay that the reply's Retry-After header asks for. */
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  /** The server judged the request itself, so repeating it cannot succeed. */
  get isRefusal(): boolean {
    const isClientError = this.status !== null && this.status >= 400 && this.status < 500;
    return isClientError && this.code !== 'unavailable' && ![401, 408, 429].includes(this.status);
  }

  /** The cause is the connection, the session or the server's load, and not this request. */
  get affectsAllRequests(): boolean {
    const isGeneralStatus =
      this.status === null || [401, 408, 429, 502, 503, 504].includes(this.status);
    return isGeneralStatus || this.retryAfterMs !== undefined;
  }
}

export interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  onUnauthorized?: (error: ApiError) => void;
}

/** Returns a client whose failed requests reject with an ApiError. */
export function createApiClient({ baseUrl, token, onUnauthorized }: ApiClientOptions): ApiClient {
  const client = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(
    (response) => {
      // A captive portal answers any request with 200 and a page of its own.
      const isHtml = String(response.headers['content-type']).startsWith('text/html');
      if (isHtml && response.status !== 204) {
        throw new ApiError(null, 'network', 'The reply is an HTML page');
      }
      return response;
    },
    (cause: unknown) => {
      const error = toApiError(cause);
      if (error.status === 401 && error.code !== 'unavailable') onUnauthorized?.(error);
      throw error;
    },
  );
  return client;
}

function toApiError(cause: unknown): ApiError {
  const response = isAxiosError<Partial<Schemas['ErrorBody']> | undefined>(cause) && cause.response;
  if (!response) return new ApiError(null, 'network', String(cause));
  // A reply without a code comes from a proxy, and says nothing about the request.
  const { code = 'unavailable', message = `HTTP status ${response.status}` } = response.data ?? {};
  return new ApiError(
    response.status,
    code,
    message,
    parseRetryAfter(response.headers['retry-after']),
  );
}

/** The header holds either a number of seconds or an HTTP date. */
function parseRetryAfter(header: unknown): number | undefined {
  const text = String(header);
  const delayMs = /^\d+$/.test(text) ? Number(text) * 1000 : Date.parse(text) - Date.now();
  return delayMs > 0 ? delayMs : undefined;
}

import { createClient, type Client } from '../../api/client';
import { zErrorBody } from '../../api/zod.gen';
import type { Scheduler } from '../scheduler';
import { ApiError, hasStatus, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;

interface OperationOptions {
  client: Client;
  auth: string | undefined;
  signal: AbortSignal;
  throwOnError: true;
}

/** A call to a generated SDK function, such as `(options) => getRun({ ...options, path })`. */
export type Operation<T> = (options: OperationOptions) => Promise<{ data: T }>;

interface RequestOptions {
  timeoutMs?: number;
  accessToken?: string;
}

export interface ApiClient {
  /** Resolves with the validated response body. Rejects with ApiError or NetworkError. */
  sendRequest<T>(operation: Operation<T>, options?: RequestOptions): Promise<T>;
}

export interface TokenSource {
  getAccessToken(): Promise<string>;
  /** Returns a token that is newer than `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

interface Dependencies {
  apiUrl: string;
  fetch: typeof fetch;
  scheduler: Scheduler;
}

export function createApiClient({ apiUrl, fetch, scheduler }: Dependencies): ApiClient {
  // With the default parseAs, a captive portal's HTML page would count as a successful response.
  const client = createClient({ baseUrl: apiUrl, fetch, parseAs: 'json' });
  client.interceptors.error.use((error, response) => {
    const body = zErrorBody.safeParse(error);
    return body.success ? new ApiError(response.status, body.data) : error;
  });

  return {
    async sendRequest(operation, { timeoutMs = DEFAULT_TIMEOUT_MS, accessToken } = {}) {
      const abortController = new AbortController();
      const { signal } = abortController;
      try {
        const response = operation({ client, auth: accessToken, signal, throwOnError: true });
        return (await scheduler.applyTimeout(response, timeoutMs)).data;
      } catch (error) {
        abortController.abort();
        throw error instanceof ApiError ? error : new NetworkError(error);
      }
    },
  };
}

/** Adds the access token to each request, and repeats a request once if the token has expired. */
export function authorizeApiClient(api: ApiClient, tokens: TokenSource): ApiClient {
  return {
    async sendRequest(operation, options) {
      const accessToken = await tokens.getAccessToken();
      try {
        return await api.sendRequest(operation, { ...options, accessToken });
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
        const refreshedToken = await tokens.refreshAccessToken(accessToken);
        return api.sendRequest(operation, { ...options, accessToken: refreshedToken });
      }
    },
  };
}

import { Mutex } from 'async-mutex';
import { create as createHttpClient, isAxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { z } from 'zod';

import { CloudError } from '@/services/sync';
import { decodeJson } from '@/sync/recordFiles';

const REQUEST_TIMEOUT_MS = 60_000;
const MAX_RETRY_COUNT = 4;
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});
const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });

export interface DriveOptions {
  baseUrl: string;
  /** Returns null when signed out. `rejectedToken` must be evicted from any cache. */
  getAccessToken: (rejectedToken?: string) => Promise<string | null>;
  /** Retry N waits for 2^N times this value, plus jitter. */
  retryDelayFactorMs?: number;
}

export interface DriveClient {
  /** Selects the signed-in account for later requests, and returns its id. */
  openSession(): Promise<string | null>;
  /** Returns the response body. */
  sendRequest(request: AxiosRequestConfig): Promise<Uint8Array>;
}

interface Session {
  accessToken: string;
  accountId: string;
}

function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns a rejection handler that turns an error with one of `statuses` into null. */
export function ignoreStatuses(statuses: number[]): (error: unknown) => null {
  return error => {
    if (!statuses.includes(getErrorStatus(error) ?? 0)) {
      throw error;
    }
    return null;
  };
}

function getErrorReason(error: unknown): string {
  const body = isAxiosError<ArrayBuffer>(error) ? error.response?.data : undefined;
  const errorBody = errorBodySchema.safeParse(body && decodeJson(new Uint8Array(body))).data;
  return errorBody?.error.errors[0]?.reason ?? '';
}

function isRetryable(error: unknown): boolean {
  const status = getErrorStatus(error);
  return (
    !status || status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(getErrorReason(error))
  );
}

export function createDriveClient({
  baseUrl,
  getAccessToken,
  retryDelayFactorMs = 500,
}: DriveOptions): DriveClient {
  const httpClient = createHttpClient({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'arraybuffer',
    // Otherwise the platform's HTTP cache keeps copies of deleted records.
    headers: { 'Cache-Control': 'no-store' },
  });
  axiosRetry(httpClient, {
    retries: MAX_RETRY_COUNT,
    // A repeated create can leave a duplicate file, which sync merges.
    retryCondition: isRetryable,
    retryDelay: (retryCount, error) => exponentialDelay(retryCount, error, retryDelayFactorMs),
  });
  // The sign-in library rejects a token request while another is pending.
  const sessionMutex = new Mutex();
  let session: Session | null = null;

  async function sendWithToken(
    request: AxiosRequestConfig,
    accessToken: string
  ): Promise<Uint8Array> {
    try {
      const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
      return new Uint8Array((await httpClient.request<ArrayBuffer>({ ...request, headers })).data);
    } catch (error) {
      switch (getErrorReason(error)) {
        case 'storageQuotaExceeded':
          throw new CloudError('storageFull');
        case 'insufficientPermissions':
          throw new CloudError('signedOut');
        default:
          throw error;
      }
    }
  }

  /** Returns null when Drive rejects `accessToken`. */
  function attemptRequest(
    request: AxiosRequestConfig,
    accessToken: string
  ): Promise<Uint8Array | null> {
    return sendWithToken(request, accessToken).catch(ignoreStatuses([401]));
  }

  async function createSession(rejectedToken?: string): Promise<Session | null> {
    const accessToken = await getAccessToken(rejectedToken);
    if (accessToken === null) {
      return null;
    }
    const request = { url: '/drive/v3/about', params: { fields: 'user(permissionId)' } };
    const body = await attemptRequest(request, accessToken);
    if (!body) {
      return rejectedToken === undefined ? createSession(accessToken) : null;
    }
    return { accessToken, accountId: aboutSchema.parse(decodeJson(body)).user.permissionId };
  }

  /** Ends the session if the new token belongs to another account. */
  function refreshSession(expiredSession: Session): Promise<Session | null> {
    return sessionMutex.runExclusive(async () => {
      if (session === expiredSession) {
        const newSession = await createSession(expiredSession.accessToken);
        session = newSession?.accountId === expiredSession.accountId ? newSession : null;
      }
      return session;
    });
  }

  return {
    openSession: () =>
      sessionMutex.runExclusive(async () => {
        session = await createSession();
        return session?.accountId ?? null;
      }),
    sendRequest: async request => {
      const firstSession = session;
      let body = firstSession && (await attemptRequest(request, firstSession.accessToken));
      if (firstSession && !body) {
        const newSession = await refreshSession(firstSession);
        body = newSession && (await attemptRequest(request, newSession.accessToken));
      }
      if (!body) {
        throw new CloudError('signedOut');
      }
      return body;
    },
  };
}

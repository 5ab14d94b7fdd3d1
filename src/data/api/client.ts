import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';
import type { Credentials } from '@platform/services/tokenStorage';
import { endSession, useSessionStore } from '../auth/session';
import { ApiError, OfflineError } from './errors';
import type { paths } from './schema';
import { recordServerTime } from './serverTime';
import type { Schemas } from './types';

type Fetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
type ApiResult<Data> =
  | { data: Data; error?: never; response: Response }
  | { data?: never; error: Schemas['ErrorResponse']; response: Response };

const READ_TIMEOUT_MS = 8_000;
const WRITE_TIMEOUT_MS = 30_000;
// A proxy sends these when the server behind it is down.
const GATEWAY_ERROR_STATUSES = [502, 504];

export let api: Client<paths>;
let apiUrl = '';

async function fetchWithTimeout(fetchResponse: Fetch, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeoutMs = request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetchResponse(request, { signal: controller.signal });
    if (GATEWAY_ERROR_STATUSES.includes(response.status)) {
      throw new Error(`gateway returned status ${response.status}`);
    }
    onlineManager.setOnline(true);
    return response;
  } catch (cause) {
    onlineManager.setOnline(false);
    throw new OfflineError(`${request.method} request received no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Pass these to a request that must not use whichever session is current when it is sent. */
export function buildAuthHeaders({ token }: Credentials): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

function getSessionAuthorization(): string | undefined {
  const { credentials } = useSessionStore.getState();
  return credentials ? buildAuthHeaders(credentials).Authorization : undefined;
}

async function fetchWithSession(fetchResponse: Fetch, request: Request): Promise<Response> {
  const authorization = request.headers.get('Authorization') ?? getSessionAuthorization();
  if (authorization) {
    request.headers.set('Authorization', authorization);
  }
  const response = await fetchWithTimeout(fetchResponse, request);
  const serverTime = response.headers.get('X-Server-Time');
  if (serverTime) {
    recordServerTime(serverTime);
  }
  // A late 401 for an earlier token must not end a newer session.
  if (response.status === 401 && authorization && authorization === getSessionAuthorization()) {
    await endSession();
  }
  return response;
}

export function configureApiClient(baseUrl: string, fetchResponse: Fetch = fetch): void {
  apiUrl = baseUrl;
  api = createClient<paths>({
    baseUrl,
    fetch: request => fetchWithSession(fetchResponse, request),
  });
}

/** Converts a path on the server, such as a `photoUrl`, into an absolute URL. */
export function buildServerUrl(path: string): string {
  return `${apiUrl}${path}`;
}

/** Returns the response body. Throws ApiError or OfflineError. */
export async function unwrapResponse<Data>(pendingResult: Promise<ApiResult<Data>>): Promise<Data> {
  const result = await pendingResult;
  const { status, ok } = result.response;
  if (ok && result.error === undefined) {
    return result.data;
  }
  // A proxy's error page has no `code`.
  const code = result.error?.code ?? (status === 413 ? 'payload_too_large' : 'internal_error');
  throw new ApiError(status, {
    code,
    detail: result.error?.detail ?? `status ${status}`,
    fields: result.error?.fields,
  });
}

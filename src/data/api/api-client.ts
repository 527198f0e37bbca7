import createClient, { type Client } from 'openapi-fetch';

import { isErrorBody } from './api-error';
import { REQUEST_TIMEOUT_MS } from './request-timeout';
import type { paths } from './schema.generated';

export type ApiClient = Client<paths>;

export type SendRequest = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

interface ApiClientOptions {
  baseUrl: string;
  sendRequest: SendRequest;
  getToken: () => string | null;
  /** Receives the token that the server answered with 401. */
  onUnauthorized: (token: string, isAccountDeleted: boolean) => void;
}

async function reportsDeletedAccount(response: Response): Promise<boolean> {
  const body: unknown = await response
    .clone()
    .json()
    .catch(() => null);
  return isErrorBody(body) && body.reason === 'account_deleted';
}

export function createApiClient({ baseUrl, sendRequest, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: async (request) => {
      const token = getToken();
      if (token) request.headers.set('Authorization', `Bearer ${token}`);
      const response = await sendRequest(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      if (token && response.status === 401) onUnauthorized(token, await reportsDeletedAccount(response));
      return response;
    },
  });
}

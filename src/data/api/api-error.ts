import { enforceRequestTimeout } from './request-timeout';
import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];
type ErrorBody = ApiSchemas['ErrorBody'];

/** A refused or failed request. A network failure, a timeout and an unreadable response are `service_down`. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.body = body;
  }
}

export function hasErrorReason(error: unknown, reason: ErrorBody['reason']): error is ApiError {
  return error instanceof ApiError && error.body.reason === reason;
}

export function isErrorBody(value: unknown): value is ErrorBody {
  return typeof value === 'object' && value !== null && 'reason' in value && 'message' in value;
}

/** Resolves to the body of a successful response. Rejects with an `ApiError` otherwise. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await enforceRequestTimeout(request).catch((cause: unknown) => {
    throw new ApiError({ reason: 'service_down', message: `Request failed: ${String(cause)}` });
  });
  if (response.ok) return data as Data;
  throw new ApiError(
    isErrorBody(error) ? error : { reason: 'service_down', message: `Unexpected status ${response.status}` },
  );
}

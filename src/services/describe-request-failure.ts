import type { ApiError } from '@/data/api/api-error';
import { formatCount } from '@/domain/text';

function formatDelay(seconds: number): string {
  const minuteCount = Math.ceil(seconds / 60);
  return minuteCount < 60 ? formatCount(minuteCount, 'minute') : formatCount(Math.ceil(minuteCount / 60), 'hour');
}

/** Returns the user-facing text for the failures that any request can have: a rate limit, or no answer. */
export function describeRequestFailure({ body: { retryAfterSeconds } }: ApiError): string {
  return retryAfterSeconds
    ? `Too many tries. Try again in ${formatDelay(retryAfterSeconds)}.`
    : 'Picot’s service isn’t answering right now. Try again in a few minutes.';
}

import { ApiError } from '@/data/api/api-error';
import { INVALID_EMAIL_MESSAGE } from '@/domain/email';
import { formatCount } from '@/domain/text';

/** Returns the user-facing cause of a failed share or Library request. */
export function describeFailure(error: Error, isOnline: boolean): string {
  if (!isOnline) return 'You’re offline. Connect, then try again.';
  if (!(error instanceof ApiError)) return 'Something went wrong on this device. Free up some space or update the app.';
  const { reason, field, retryAfterSeconds } = error.body;
  if (field === 'recipientEmail') return INVALID_EMAIL_MESSAGE;
  if (field === 'patternId') return 'This pattern is only on this device so far. You can share it once it has synced.';
  if (reason === 'too_many_attempts') {
    return `Too many tries. Try again in ${formatCount(Math.ceil((retryAfterSeconds ?? 1) / 60), 'minute')}.`;
  }
  return 'Picot’s service isn’t answering right now. Try again in a few minutes.';
}

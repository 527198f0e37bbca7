import { ApiError } from '@/data/api/api-error';
import { INVALID_EMAIL_MESSAGE } from '@/domain/email';
import { describeRequestFailure } from '@/services/describe-request-failure';

/** Returns the user-facing cause of a failed share or Library request. */
export function describeShareFailure(error: Error, isOnline: boolean): string {
  if (!isOnline) return 'You’re offline. Connect, then try again.';
  if (!(error instanceof ApiError)) return 'Something went wrong on this device. Free up some space or update the app.';
  const { field } = error.body;
  if (field === 'recipientEmail') return INVALID_EMAIL_MESSAGE;
  if (field === 'patternId') return 'This pattern is only on this device so far. You can share it once it has synced.';
  return describeRequestFailure(error);
}

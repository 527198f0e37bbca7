import { ApiError } from '@/data/api/api-error';
import { INVALID_EMAIL_MESSAGE } from '@/domain/email';
import { describeRequestFailure } from '@/services/describe-request-failure';

/** Returns the user-facing text for a failed sign-in or account request. */
export function describeAuthFailure(error: Error): string {
  if (!(error instanceof ApiError)) return 'Picot couldn’t save that on this device. Try again.';
  const { reason, field, retryAfterSeconds } = error.body;
  if (field === 'email') return INVALID_EMAIL_MESSAGE;
  switch (reason) {
    case 'wrong_code':
      return 'That code isn’t right. Check it against the newest one we sent.';
    case 'expired_code':
      return 'That code has expired. Ask for a new one.';
    case 'wrong_password':
      return 'That password doesn’t match this e-mail address.';
    case 'reauthentication_required':
      return 'It’s been a while since your code. Enter your current password, or get a new code.';
    case 'too_many_attempts':
      // Without a delay, the failed attempts have invalidated the code.
      return retryAfterSeconds ? describeRequestFailure(error) : 'Too many tries with this code. Ask for a new one.';
    default:
      return describeRequestFailure(error);
  }
}

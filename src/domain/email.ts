import * as v from 'valibot';

export const INVALID_EMAIL_MESSAGE = 'That doesn’t look like an e-mail address. Check it for a typo.';

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.minLength(1, 'Enter an e-mail address.'),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE),
);

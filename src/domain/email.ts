import { z } from 'zod';

export const INVALID_EMAIL_MESSAGE = 'That doesn’t look like an e-mail address. Check it for a typo.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address.')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);

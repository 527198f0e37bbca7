import * as v from 'valibot';

export const CODE_LENGTH = 8;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

/** A whole code, with any separators between its digits. */
const CODE_REGEX = new RegExp(`\\d(\\W*\\d){${CODE_LENGTH - 1}}`);

/** Counts code points, as the server does. */
function createPasswordSchema(minLength: number, tooShortMessage: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => Array.from(text).length >= minLength, tooShortMessage),
    v.check((text) => Array.from(text).length <= MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
  );
}

export const passwordSchema = createPasswordSchema(1, 'Enter your password.');
export const newPasswordSchema = createPasswordSchema(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

/** Returns the digits of the code field after an edit. A pasted code replaces `previousCode`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const normalizedText = text.normalize('NFKC');
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const code = CODE_REGEX.exec(insertedText)?.[0] ?? normalizedText;
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

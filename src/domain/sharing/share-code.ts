import * as v from 'valibot';

/** Omits 0, O, 1, I and L, which are easy to confuse. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
/** Random bytes from this value up are discarded, so that every character is equally likely. */
const BYTE_LIMIT = 256 - (256 % CODE_ALPHABET.length);

const CODE_IN_LINK = /\/s\/([a-z0-9-]+)/i;
const SEPARATORS = /[\s\p{Pd}\p{Cf}]/gu;

export function generateShareCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  let code = '';
  while (code.length < CODE_LENGTH) {
    for (const byte of getRandomBytes(CODE_LENGTH - code.length)) {
      if (byte < BYTE_LIMIT) code += CODE_ALPHABET[byte % CODE_ALPHABET.length];
    }
  }
  return code;
}

/** Reduces a typed code, a link or a message that contains a link to the bare uppercase code. */
export function normalizeShareCode(text: string): string {
  return (CODE_IN_LINK.exec(text)?.[1] ?? text).replace(SEPARATORS, '').toUpperCase();
}

export const shareCodeSchema = v.pipe(
  v.string(),
  v.transform(normalizeShareCode),
  v.minLength(1, 'Enter the code, or paste the link.'),
  v.length(CODE_LENGTH, `A code has ${CODE_LENGTH} letters and digits.`),
  v.regex(/^[A-Z0-9]*$/, 'A code has only the letters A to Z and digits.'),
  v.regex(new RegExp(`^[${CODE_ALPHABET}]*$`), 'Codes never contain 0, O, 1, I or L. Check those characters.'),
);

/** Groups a code for reading: "ABCD-EFGH". */
export function formatShareCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

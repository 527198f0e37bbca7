import * as v from 'valibot';

/** Replaces control characters and runs of white space with one space, and trims the ends. */
export function normalizeText(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Cuts `text` to `maxLength` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Normalizes single-line text and bounds its length in code points, as the server counts it. */
export function createTextSchema(minLength: 0 | 1, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.minLength(minLength, 'This can’t be empty.'),
    v.check((text) => Array.from(text).length <= maxLength, `Use at most ${formatCount(maxLength, 'character')}.`),
  );
}

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats `count` with a noun that takes a regular plural: "1 bead", "1,470 beads". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

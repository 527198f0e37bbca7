/** Converts 3 or 6 hex digits, with optional "#" and surrounding space, to `#RRGGBB`. Returns null for other text. */
export function parseHex(text: string): string | null {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

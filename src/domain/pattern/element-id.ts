function createHexDigits(count: number): string {
  return Array.from({ length: count }, () => Math.floor(Math.random() * 16).toString(16)).join('');
}

/** Returns a UUID for a section or a pendant bead. It must be unique within one pattern only. */
export function createElementId(): string {
  return [
    createHexDigits(8),
    createHexDigits(4),
    `4${createHexDigits(3)}`,
    `8${createHexDigits(3)}`,
    createHexDigits(12),
  ].join('-');
}

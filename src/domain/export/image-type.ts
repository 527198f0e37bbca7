const SIGNATURES = [
  { contentType: 'image/png', prefix: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] },
  { contentType: 'image/jpeg', prefix: [0xff, 0xd8, 0xff] },
] as const;

/** Reads the type from the leading bytes, because a file's name can be wrong. */
export function detectImageType(bytes: Uint8Array): 'image/png' | 'image/jpeg' | undefined {
  return SIGNATURES.find(({ prefix }) => prefix.every((value, index) => bytes[index] === value))?.contentType;
}

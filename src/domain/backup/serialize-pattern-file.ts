import { fromUint8Array } from 'js-base64';

import { SCHEMA_VERSION } from './file-schema';
import type { Pattern } from '../pattern/types';

interface Attachments {
  /** Defaults to the pattern's name. */
  paletteName?: string;
  /** JPEG bytes. */
  referencePhoto?: Uint8Array;
}

/** The inverse of `parsePatternFile`. The media key is left out, because it is valid in one account only. */
export function serializePatternFile(pattern: Pattern, { paletteName, referencePhoto }: Attachments = {}): string {
  const { colors, cells, referenceImageKey, ...fields } = pattern;
  const text = JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    pattern: { ...fields, cells: Array.from(cells) },
    palette: { name: paletteName ?? pattern.name, colors },
    referencePhoto: referencePhoto && fromUint8Array(referencePhoto),
  });
  // The parser takes a literal U+FFFD for an encoding error.
  return text.replace(/\uFFFD/g, '\\ufffd');
}

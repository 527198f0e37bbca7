import { isValid as isBase64, toUint8Array } from 'js-base64';
import * as v from 'valibot';

import { checkPatternFields, parseCells } from './check-pattern';
import { describeIssue, formatIssuePath } from './describe-issue';
import { patternFileSchema } from './file-schema';
import { PatternFileError } from './pattern-file-error';
import { findUnusedSymbol, getSymbolPath } from '../color/symbols';
import type { Color } from '../color/types';
import { detectImageType } from '../export/image-type';
import type { Pattern } from '../pattern/types';
import { normalizeText } from '../text';

const MAX_FILE_MEGABYTES = 10;

interface PatternFile {
  /** Its `referenceImageKey` is null until the caller stores `referencePhoto`. */
  pattern: Pattern;
  /** JPEG bytes. */
  referencePhoto: Uint8Array | null;
}

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new PatternFileError(null, `This file is too large. A Picot backup is at most ${MAX_FILE_MEGABYTES} MB.`);
  }
}

function parseJson(text: string): unknown {
  // A decoder writes U+FFFD for each byte that is not UTF-8.
  if (text.includes('\uFFFD')) throw new PatternFileError(null, 'This isn’t a JSON file saved as UTF-8.');
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new PatternFileError(null, 'This file is empty.');
  try {
    return JSON.parse(json);
  } catch (error) {
    // The engine's message can quote several lines of the file.
    const detail = error instanceof SyntaxError ? ` (${normalizeText(error.message)})` : '';
    throw new PatternFileError(null, `This isn’t a JSON file, or it is damaged or cut short${detail}.`);
  }
}

function replaceUndrawableSymbols(colors: readonly Color[]): Color[] {
  const result = [...colors];
  colors.forEach((color, index) => {
    if (getSymbolPath(color.symbol) === undefined) result[index] = { ...color, symbol: findUnusedSymbol(result) };
  });
  return result;
}

function decodeReferencePhoto(base64: string): Uint8Array {
  const bytes = isBase64(base64) ? toUint8Array(base64) : null;
  if (!bytes || detectImageType(bytes) !== 'image/jpeg') {
    throw new PatternFileError('referencePhoto', 'Expected a JPEG picture in base64.');
  }
  return bytes;
}

/** Returns a pattern that the editor and the server accept, or throws a `PatternFileError` for the first fault. */
export function parsePatternFile(text: string): PatternFile {
  checkFileSize(text.length);
  const result = v.safeParse(patternFileSchema, parseJson(text), { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new PatternFileError(formatIssuePath(issue), describeIssue(issue));
  }
  const { pattern, palette, referencePhoto } = result.output;
  const fields = { ...pattern, colors: palette.colors, referenceImageKey: null };
  checkPatternFields(fields);
  return {
    pattern: {
      ...fields,
      cells: parseCells(pattern.cells, fields),
      colors: replaceUndrawableSymbols(fields.colors),
      pendantBeads: [...fields.pendantBeads]
        .sort((first, second) => first.position - second.position)
        .map((bead, position) => ({ ...bead, position })),
    },
    referencePhoto: referencePhoto ? decodeReferencePhoto(referencePhoto) : null,
  };
}

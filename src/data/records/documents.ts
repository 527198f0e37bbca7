/** The synced document types, and their encoding as SQLite columns and as API payloads. */
import { fromUint8Array, toUint8Array } from 'js-base64';
import * as v from 'valibot';

import { paletteSchema } from '@/domain/color/schema';
import type { Palette } from '@/domain/color/types';
import { type PdfBranding, pdfBrandingSchema } from '@/domain/export/branding-schema';
import { patternFieldsSchema } from '@/domain/pattern/schema';
import type { Pattern } from '@/domain/pattern/types';
import { type WeaveProgress, weaveProgressSchema } from '@/domain/weave/progress-schema';

/** `weaveProgress` is keyed by its pattern's id, and `pdfBranding` by the user's id. */
export interface Documents {
  pattern: Pattern;
  palette: Palette;
  weaveProgress: WeaveProgress;
  pdfBranding: PdfBranding;
}

export type Entity = keyof Documents;

/** Concurrent edits of these merge without asking. Those of the other entities go to the user as a conflict. */
export type MergedEntity = 'weaveProgress' | 'pdfBranding';

export function isMergedEntity(entity: Entity): entity is MergedEntity {
  return entity === 'weaveProgress' || entity === 'pdfBranding';
}

export interface DocumentColumns {
  /** JSON of every field except `cells`. */
  fields: string;
  /** Little-endian 16-bit values. Null for every entity but `pattern`. */
  cells: Uint8Array | null;
}

export type PatternPayload = Omit<Pattern, 'cells'> & { cells: string };

function getCellBytes(cells: Uint16Array): Uint8Array {
  return new Uint8Array(cells.buffer, cells.byteOffset, cells.byteLength);
}

function parsePattern(fields: unknown, cellBytes: Uint8Array | null): Pattern {
  const pattern = v.parse(patternFieldsSchema, fields);
  const cells = new Uint16Array(pattern.width * pattern.height);
  if (cellBytes?.byteLength !== cells.byteLength) {
    throw new Error(`cells has ${cellBytes?.byteLength} bytes, expected ${cells.byteLength}`);
  }
  getCellBytes(cells).set(cellBytes);
  return { ...pattern, cells };
}

const PARSERS: { [E in Entity]: (fields: unknown, cellBytes: Uint8Array | null) => Documents[E] } = {
  pattern: parsePattern,
  palette: (fields) => v.parse(paletteSchema, fields),
  weaveProgress: (fields) => v.parse(weaveProgressSchema, fields),
  pdfBranding: (fields) => v.parse(pdfBrandingSchema, fields),
};

export function encodeDocument(document: Documents[Entity]): DocumentColumns {
  if (!('cells' in document)) return { fields: JSON.stringify(document), cells: null };
  const { cells, ...fields } = document;
  return { fields: JSON.stringify(fields), cells: getCellBytes(cells) };
}

/** Throws if the columns do not hold a valid document. */
export function decodeDocument<E extends Entity>(entity: E, columns: DocumentColumns): Documents[E] {
  return PARSERS[entity](JSON.parse(columns.fields), columns.cells);
}

export function encodePatternPayload(pattern: Pattern): PatternPayload {
  return { ...pattern, cells: fromUint8Array(getCellBytes(pattern.cells)) };
}

export function decodePatternPayload(payload: { cells: string }): Pattern {
  return parsePattern(payload, toUint8Array(payload.cells));
}

/** Does not validate: the server has, and `decodeDocument` does on read. */
export function convertPayloadToColumns(payload: object): DocumentColumns {
  const { cells, ...fields }: { cells?: string } = payload;
  return { fields: JSON.stringify(fields), cells: cells === undefined ? null : toUint8Array(cells) };
}

export function convertColumnsToPayload({ fields, cells }: DocumentColumns): unknown {
  return { ...JSON.parse(fields), ...(cells && { cells: fromUint8Array(cells) }) };
}

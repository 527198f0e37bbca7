/** The structure and bounds of a backup file. `check-pattern.ts` holds the rules that span several fields. */
import * as v from 'valibot';

import { colorSchema } from '../color/schema';
import { MAX_COLOR_COUNT } from '../color/types';
import { DEFAULT_REFERENCE_OPACITY, DEFAULT_REFERENCE_TRANSFORM } from '../pattern/create-pattern';
import { createElementId } from '../pattern/element-id';
import { nameSchema, patternFieldsSchema, pendantBeadSchema, sectionSchema } from '../pattern/schema';
import { MAX_GRID_SIZE, MAX_PENDANT_BEAD_COUNT } from '../pattern/types';
import { formatNumber } from '../text';

export const SCHEMA_VERSION = 1;

/** The server's bound on each part of a reference transform. */
const MAX_COORDINATE = 1_000_000;

const fields = patternFieldsSchema.entries;
const coordinateSchema = v.pipe(v.number(), v.minValue(-MAX_COORDINATE), v.maxValue(MAX_COORDINATE));
const anchorSchema = v.optional(fields.pendantAnchors.entries.start, null);
const uncheckedListSchema = v.custom<unknown[]>(Array.isArray, 'Expected a list.');
const elementIdSchema = v.nullish(
  v.pipe(v.string(), v.regex(/^[ -~]{1,64}$/, 'Expected 1 to 64 ASCII characters.')),
  createElementId,
);

/** Checks the length first, so that a huge list fails at once. */
function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
  maxLength: number,
): v.GenericSchema<unknown[], Item[]> {
  return v.pipe(
    uncheckedListSchema,
    v.maxLength(maxLength, `Expected at most ${formatNumber(maxLength)} entries.`),
    v.array(itemSchema),
  );
}

/** JSON can escape a lone surrogate, which the server's database cannot store. */
function requireWellFormed(schema: v.GenericSchema<string>): v.GenericSchema<string> {
  return v.pipe(
    schema,
    v.check((text) => !/\p{Cs}/u.test(text), 'It holds a broken character.'),
  );
}

const fileColorSchema = v.object({
  ...colorSchema.entries,
  hex: v.pipe(v.string(), v.trim(), v.regex(/^#[0-9A-F]{6}$/i, 'Expected a color such as #B5121B.'), v.toUpperCase()),
  name: requireWellFormed(colorSchema.entries.name),
  productCode: v.nullish(requireWellFormed(colorSchema.entries.productCode.wrapped), null),
});

const fileSectionSchema = v.object({
  ...sectionSchema.entries,
  id: elementIdSchema,
  endWidth: v.optional(sectionSchema.entries.endWidth, null),
  mask: v.optional(sectionSchema.entries.mask, null),
});

const filePendantBeadSchema = v.object({ ...pendantBeadSchema.entries, id: elementIdSchema });

export const patternFileSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  pattern: v.object({
    ...v.omit(patternFieldsSchema, ['colors', 'referenceImageKey']).entries,
    name: requireWellFormed(nameSchema),
    cells: uncheckedListSchema,
    paletteId: v.nullish(v.pipe(v.string(), v.uuid('Expected a UUID or null.')), null),
    sections: v.nullish(createListSchema(fileSectionSchema, MAX_GRID_SIZE), []),
    fringeStartRow: v.optional(fields.fringeStartRow, null),
    pendantBeads: v.nullish(createListSchema(filePendantBeadSchema, MAX_PENDANT_BEAD_COUNT), []),
    pendantAnchors: v.nullish(v.object({ start: anchorSchema, end: anchorSchema }), {}),
    referenceOpacity: v.nullish(fields.referenceOpacity, DEFAULT_REFERENCE_OPACITY),
    referenceTransform: v.nullish(
      v.object({ x: coordinateSchema, y: coordinateSchema, scale: v.pipe(coordinateSchema, v.gtValue(0)) }),
      DEFAULT_REFERENCE_TRANSFORM,
    ),
  }),
  palette: v.object({ colors: createListSchema(fileColorSchema, MAX_COLOR_COUNT) }),
  referencePhoto: v.nullish(v.string()),
});

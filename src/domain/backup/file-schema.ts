/** The structure and bounds of a backup file. `check-pattern.ts` holds the rules that span several fields. */
import { z } from 'zod';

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

const fields = patternFieldsSchema.shape;
const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
const anchorSchema = fields.pendantAnchors.shape.start.default(null);
const uncheckedListSchema = z.custom<unknown[]>(Array.isArray, 'Expected a list.');
const elementIdSchema = z
  .string()
  .regex(/^[ -~]{1,64}$/, 'Expected 1 to 64 ASCII characters.')
  .nullish()
  .transform((id) => id ?? createElementId());

/** Checks the length first, so that a huge list fails at once and not once for each item. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>, maxLength: number): z.ZodType<Item[]> {
  return uncheckedListSchema
    .refine((items) => items.length <= maxLength, `Expected at most ${formatNumber(maxLength)} entries.`)
    .pipe(z.array(itemSchema));
}

/** A missing key and null both give `defaultValue`. */
function createOptionalSchema<Value>(schema: z.ZodType<Value>, defaultValue: Value): z.ZodType<Value> {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

/** JSON can escape a lone surrogate, which the server's database cannot store. */
function requireWellFormed(schema: z.ZodString): z.ZodString {
  return schema.refine((text) => !/\p{Cs}/u.test(text), 'It holds a broken character.');
}

const fileColorSchema = colorSchema.extend({
  hex: z
    .string()
    .trim()
    .regex(/^#[0-9A-F]{6}$/i, 'Expected a color such as #B5121B.')
    .toUpperCase(),
  name: requireWellFormed(colorSchema.shape.name),
  productCode: requireWellFormed(colorSchema.shape.productCode.unwrap()).nullable().default(null),
});

const fileSectionSchema = sectionSchema.extend({
  id: elementIdSchema,
  endWidth: sectionSchema.shape.endWidth.default(null),
  mask: z
    .custom<boolean[]>(
      (mask) => Array.isArray(mask) && mask.every((value) => typeof value === 'boolean'),
      'Expected a list of true and false.',
    )
    .nullable()
    .default(null),
});

export const patternFileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  pattern: patternFieldsSchema.omit({ colors: true, referenceImageKey: true }).extend({
    name: requireWellFormed(nameSchema),
    cells: uncheckedListSchema,
    paletteId: z.guid('Expected a UUID or null.').nullable().default(null),
    sections: createOptionalSchema(createListSchema(fileSectionSchema, MAX_GRID_SIZE), []),
    fringeStartRow: fields.fringeStartRow.default(null),
    pendantBeads: createOptionalSchema(
      createListSchema(pendantBeadSchema.extend({ id: elementIdSchema }), MAX_PENDANT_BEAD_COUNT),
      [],
    ),
    pendantAnchors: createOptionalSchema(z.object({ start: anchorSchema, end: anchorSchema }), {
      start: null,
      end: null,
    }),
    referenceOpacity: createOptionalSchema(fields.referenceOpacity, DEFAULT_REFERENCE_OPACITY),
    referenceTransform: createOptionalSchema(
      z.object({ x: coordinateSchema, y: coordinateSchema, scale: coordinateSchema.positive() }),
      DEFAULT_REFERENCE_TRANSFORM,
    ),
  }),
  palette: z.object({ colors: createListSchema(fileColorSchema, MAX_COLOR_COUNT) }),
  referencePhoto: z.string().nullish(),
});

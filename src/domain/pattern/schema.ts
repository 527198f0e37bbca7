import * as v from 'valibot';

import { paletteSchema } from '../color/schema';
import { createTextSchema } from '../text';
import {
  BEAD_SHAPES,
  GRID_TYPES,
  MAX_GRID_SIZE,
  MAX_NAME_LENGTH,
  MAX_PENDANT_BEAD_COUNT,
  type Pattern,
  PIECE_TYPES,
  ROW_OFFSETS,
  SECTION_SHAPES,
  STITCHES,
} from './types';

const GRID_SIZE_MESSAGE = `Enter a whole number from 1 to ${MAX_GRID_SIZE}.`;

export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);
export const gridSizeSchema = v.pipe(
  v.number(GRID_SIZE_MESSAGE),
  v.integer(GRID_SIZE_MESSAGE),
  v.minValue(1, GRID_SIZE_MESSAGE),
  v.maxValue(MAX_GRID_SIZE, GRID_SIZE_MESSAGE),
);

const gridIndexSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_GRID_SIZE - 1));
const cellSchema = v.object({ row: gridIndexSchema, column: gridIndexSchema });

/** `v.array` would allocate a result for each of up to 250,000 values. */
const maskSchema = v.custom<boolean[]>(
  (mask) => Array.isArray(mask) && mask.every((value) => typeof value === 'boolean'),
  'Expected a list of true and false.',
);

export const sectionSchema = v.object({
  id: v.pipe(v.string(), v.maxLength(64)),
  startRow: gridIndexSchema,
  endRow: gridIndexSchema,
  shape: v.picklist(SECTION_SHAPES),
  width: gridSizeSchema,
  endWidth: v.nullable(gridSizeSchema),
  mask: v.nullable(maskSchema),
});

export const pendantBeadSchema = v.object({
  id: v.pipe(v.string(), v.maxLength(64)),
  position: v.pipe(v.number(), v.integer(), v.minValue(0)),
  colorIndex: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(255)),
  size: v.string(),
});

/** Every field of a pattern except `cells`, whose encoding depends on the medium. */
export const patternFieldsSchema = v.object({
  name: nameSchema,
  pieceType: v.picklist(PIECE_TYPES),
  stitch: v.picklist(STITCHES),
  gridType: v.picklist(GRID_TYPES),
  rowOffset: v.picklist(ROW_OFFSETS),
  width: gridSizeSchema,
  height: gridSizeSchema,
  beadShape: v.picklist(BEAD_SHAPES),
  defaultBeadSize: v.string(),
  paletteId: v.nullable(v.pipe(v.string(), v.uuid())),
  colors: paletteSchema.entries.colors,
  sections: v.array(sectionSchema),
  fringeStartRow: v.nullable(gridIndexSchema),
  pendantBeads: v.pipe(v.array(pendantBeadSchema), v.maxLength(MAX_PENDANT_BEAD_COUNT)),
  pendantAnchors: v.object({ start: v.nullable(cellSchema), end: v.nullable(cellSchema) }),
  referenceImageKey: v.nullable(v.pipe(v.string(), v.uuid())),
  referenceOpacity: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  referenceTransform: v.object({ x: v.number(), y: v.number(), scale: v.pipe(v.number(), v.gtValue(0)) }),
}) satisfies v.GenericSchema<Omit<Pattern, 'cells'>>;

import { z } from 'zod';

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
export const gridSizeSchema = z.int(GRID_SIZE_MESSAGE).min(1, GRID_SIZE_MESSAGE).max(MAX_GRID_SIZE, GRID_SIZE_MESSAGE);

const gridIndexSchema = z
  .int()
  .min(0)
  .max(MAX_GRID_SIZE - 1);
const cellSchema = z.object({ row: gridIndexSchema, column: gridIndexSchema });

export const sectionSchema = z.object({
  id: z.string().max(64),
  startRow: gridIndexSchema,
  endRow: gridIndexSchema,
  shape: z.enum(SECTION_SHAPES),
  width: gridSizeSchema,
  endWidth: gridSizeSchema.nullable(),
  mask: z.array(z.boolean()).nullable(),
});

export const pendantBeadSchema = z.object({
  id: z.string().max(64),
  position: z.int().min(0),
  colorIndex: z.int().min(0).max(255),
  size: z.string(),
});

/** Every field of a pattern except `cells`, whose encoding depends on the medium. */
export const patternFieldsSchema = z.object({
  name: nameSchema,
  pieceType: z.enum(PIECE_TYPES),
  stitch: z.enum(STITCHES),
  gridType: z.enum(GRID_TYPES),
  rowOffset: z.enum(ROW_OFFSETS),
  width: gridSizeSchema,
  height: gridSizeSchema,
  beadShape: z.enum(BEAD_SHAPES),
  defaultBeadSize: z.string(),
  paletteId: z.guid().nullable(),
  colors: paletteSchema.shape.colors,
  sections: z.array(sectionSchema),
  fringeStartRow: gridIndexSchema.nullable(),
  pendantBeads: z.array(pendantBeadSchema).max(MAX_PENDANT_BEAD_COUNT),
  pendantAnchors: z.object({ start: cellSchema.nullable(), end: cellSchema.nullable() }),
  referenceImageKey: z.guid().nullable(),
  referenceOpacity: z.number().min(0).max(1),
  referenceTransform: z.object({ x: z.number(), y: z.number(), scale: z.number().positive() }),
}) satisfies z.ZodType<Omit<Pattern, 'cells'>>;

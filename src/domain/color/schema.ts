import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../pattern/types';
import { createTextSchema } from '../text';
import { parseHex } from './hex';
import { type Color, MAX_COLOR_COUNT, MAX_COLOR_NAME_LENGTH, MAX_PRODUCT_CODE_LENGTH, type Palette } from './types';

export const colorSchema = z.object({
  index: z.int().min(1).max(MAX_COLOR_COUNT),
  hex: z.string().regex(/^#[0-9A-F]{6}$/),
  name: createTextSchema(1, MAX_COLOR_NAME_LENGTH),
  symbol: createTextSchema(1, 1),
  productCode: createTextSchema(0, MAX_PRODUCT_CODE_LENGTH).nullable(),
}) satisfies z.ZodType<Color>;

export const paletteSchema = z.object({
  name: createTextSchema(1, MAX_NAME_LENGTH),
  colors: z.array(colorSchema).max(MAX_COLOR_COUNT),
}) satisfies z.ZodType<Palette>;

/** The color form's fields, as people type them. */
export const colorFormSchema = z.object({
  hex: z.string().transform(parseHex).pipe(z.string('Enter a code like #B5121B.')),
  name: createTextSchema(0, MAX_COLOR_NAME_LENGTH),
  symbol: colorSchema.shape.symbol,
  productCode: colorSchema.shape.productCode.unwrap().transform((code) => code || null),
});

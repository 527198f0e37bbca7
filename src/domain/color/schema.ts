import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../pattern/types';
import { createTextSchema } from '../text';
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

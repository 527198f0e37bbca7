import * as v from 'valibot';

import { MAX_NAME_LENGTH } from '../pattern/types';
import { createTextSchema } from '../text';
import { parseHex } from './hex';
import { type Color, MAX_COLOR_COUNT, MAX_COLOR_NAME_LENGTH, MAX_PRODUCT_CODE_LENGTH, type Palette } from './types';

export const colorSchema = v.object({
  index: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_COLOR_COUNT)),
  hex: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/)),
  name: createTextSchema(1, MAX_COLOR_NAME_LENGTH),
  symbol: createTextSchema(1, 1),
  productCode: v.nullable(createTextSchema(0, MAX_PRODUCT_CODE_LENGTH)),
}) satisfies v.GenericSchema<Color>;

export const paletteSchema = v.object({
  name: createTextSchema(1, MAX_NAME_LENGTH),
  colors: v.pipe(v.array(colorSchema), v.maxLength(MAX_COLOR_COUNT)),
}) satisfies v.GenericSchema<Palette>;

/** The color form's fields, as people type them. */
export const colorFormSchema = v.object({
  hex: v.pipe(v.string(), v.transform(parseHex), v.string('Enter a code like #B5121B.')),
  name: createTextSchema(0, MAX_COLOR_NAME_LENGTH),
  symbol: colorSchema.entries.symbol,
  productCode: v.pipe(
    colorSchema.entries.productCode.wrapped,
    v.transform((code) => code || null),
  ),
});

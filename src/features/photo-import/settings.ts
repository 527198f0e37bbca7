import * as v from 'valibot';

import { gridSizeSchema } from '@/domain/pattern/schema';
import { MAX_GRID_SIZE } from '@/domain/pattern/types';
import { colorCountSchema, type ConversionOptions } from '@/domain/photo/convert-photo';
import type { ImageSize } from '@/domain/photo/image';
import { findMaxWidth } from '@/domain/photo/photo-grid';
import { FREE_GRID_SIZE, isPaidPlan, type Plan } from '@/domain/plans/limits';

export const DEFAULT_PATTERN_NAME = 'Photo pattern';

const DEFAULT_OPTIONS: ConversionOptions = {
  width: 60,
  colorCount: 12,
  stitch: 'peyote',
  beadShape: 'cylinder',
  defaultBeadSize: '11/0',
  palette: null,
  hasCleanup: false,
};

export interface ImportSettings {
  name: string;
  keepsReference: boolean;
  /** The options that the user has changed. */
  chosenOptions: Partial<ConversionOptions>;
}

export const INITIAL_IMPORT_SETTINGS: ImportSettings = { name: '', keepsReference: false, chosenOptions: {} };

export function hasValidNumbers({ width, colorCount }: ConversionOptions): boolean {
  return v.is(gridSizeSchema, width) && v.is(colorCountSchema, colorCount);
}

export function getMaxGridSize(plan: Plan): number {
  return isPaidPlan(plan) ? MAX_GRID_SIZE : FREE_GRID_SIZE;
}

/** Adds the defaults. The default width narrows for a tall picture, so that the result fits every plan. */
export function resolveOptions(imageSize: ImageSize, chosenOptions: Partial<ConversionOptions>): ConversionOptions {
  const options = { ...DEFAULT_OPTIONS, ...chosenOptions };
  const defaultWidth = Math.min(DEFAULT_OPTIONS.width, findMaxWidth(imageSize, options, FREE_GRID_SIZE) ?? 1);
  return { ...options, width: chosenOptions.width ?? defaultWidth };
}

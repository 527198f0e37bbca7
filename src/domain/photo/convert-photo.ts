/** Photo to pattern: sample each bead, quantize, match the palette, clean up. */
import * as v from 'valibot';

import { cleanUpPattern } from './clean-up';
import { findFlatColors, type FlatColors } from './flat-colors';
import { removeAntialiasing } from './icon/antialiasing';
import type { RgbaImage } from './image';
import { matchPaletteColors, nameOwnColors } from './match-colors';
import { type PhotoGridOptions, planPhotoGrid } from './photo-grid';
import { createQuantizationTask, TRANSPARENT_CLUSTER } from './quantize-pixels';
import { sampleBeads } from './sample-beads';
import type { Task } from './task';
import { listUsedColors } from '../color/pattern-color-edits';
import type { Color, Palette } from '../color/types';
import { buildGridLayout } from '../grid/grid-layout';
import { createPattern } from '../pattern/create-pattern';
import { MAX_GRID_SIZE, type Pattern } from '../pattern/types';

export const MIN_PHOTO_COLOR_COUNT = 2;
export const MAX_PHOTO_COLOR_COUNT = 64;

const COLOR_COUNT_MESSAGE = `Enter a whole number from ${MIN_PHOTO_COLOR_COUNT} to ${MAX_PHOTO_COLOR_COUNT}.`;

export const colorCountSchema = v.pipe(
  v.number(COLOR_COUNT_MESSAGE),
  v.integer(COLOR_COUNT_MESSAGE),
  v.minValue(MIN_PHOTO_COLOR_COUNT, COLOR_COUNT_MESSAGE),
  v.maxValue(MAX_PHOTO_COLOR_COUNT, COLOR_COUNT_MESSAGE),
);

export interface ConversionOptions extends PhotoGridOptions {
  colorCount: number;
  /** Null keeps the photo's own colors. */
  palette: (Palette & { id: string }) | null;
  hasCleanup: boolean;
}

/** The part of the work that does not depend on the options. */
export interface ConversionSource {
  image: RgbaImage;
  flatColors: FlatColors | null;
}

export function prepareConversion(originalImage: RgbaImage): ConversionSource {
  const image = removeAntialiasing(originalImage);
  return { image, flatColors: findFlatColors(image) };
}

function buildCells(clusterIndexes: Uint8Array, clusterColors: Color[]): Uint16Array {
  const colorIndexesByCluster = new Uint16Array(TRANSPARENT_CLUSTER + 1);
  colorIndexesByCluster.set(clusterColors.map((color) => color.index));
  return new Uint16Array(clusterIndexes).map((cluster) => colorIndexesByCluster[cluster]);
}

/** The pattern holds only the colors that it uses. */
export function* convertPhoto({ image, flatColors }: ConversionSource, options: ConversionOptions): Task<Pattern> {
  const { palette } = options;
  const grid = planPhotoGrid(image, options);
  if (Math.max(grid.width, grid.height) > MAX_GRID_SIZE) {
    throw new RangeError(`A grid of ${grid.width} × ${grid.height} exceeds MAX_GRID_SIZE of ${MAX_GRID_SIZE}`);
  }
  const beadPixels = yield* sampleBeads(image, flatColors, buildGridLayout(grid));
  const { hexColors, clusterIndexes } = yield* createQuantizationTask(beadPixels, options.colorCount);
  const clusterColors = yield* palette ? matchPaletteColors(hexColors, palette.colors) : nameOwnColors(hexColors);
  const quantizedPattern = createPattern({
    ...grid,
    paletteId: palette?.id ?? null,
    colors: palette?.colors ?? [...clusterColors].sort((first, second) => first.index - second.index),
    cells: buildCells(clusterIndexes, clusterColors),
  });
  const pattern = options.hasCleanup ? yield* cleanUpPattern(quantizedPattern) : quantizedPattern;
  return { ...pattern, colors: listUsedColors(pattern) };
}

/** The size of the grid that a photo becomes. */
import type { ImageSize } from './image';
import { buildGridLayout, type LayoutSource } from '../grid/grid-layout';
import { getGridBounds } from '../grid/positions';
import { resolveGridSettings, resolveWidth } from '../pattern/grid-settings';
import type { Pattern } from '../pattern/types';

export type PhotoGridOptions = Pick<Pattern, 'width' | 'stitch' | 'beadShape' | 'defaultBeadSize'>;

/** The height keeps the proportions of `imageSize` in the woven piece. It may exceed `MAX_GRID_SIZE`. */
export function planPhotoGrid(imageSize: ImageSize, options: PhotoGridOptions): LayoutSource {
  const { stitch, beadShape, defaultBeadSize } = options;
  const singleRow = {
    ...resolveGridSettings({}, { stitch }),
    beadShape,
    defaultBeadSize,
    width: resolveWidth(stitch, options.width),
    height: 1,
    sections: [],
    fringeStartRow: null,
  };
  const layout = buildGridLayout(singleRow);
  const rowBounds = getGridBounds(layout);
  const remainingHeight = (rowBounds.width * imageSize.height) / imageSize.width - rowBounds.height;
  return { ...singleRow, height: 1 + Math.max(Math.round(remainingHeight / layout.rowPitch), 0) };
}

/** Returns the largest width at which neither side of the grid exceeds `maxGridSize`, or null if there is none. */
export function findMaxWidth(imageSize: ImageSize, options: PhotoGridOptions, maxGridSize: number): number | null {
  let fittingWidth = 0;
  let excessiveWidth = maxGridSize + 1;
  while (excessiveWidth - fittingWidth > 1) {
    const width = Math.floor((fittingWidth + excessiveWidth) / 2);
    const grid = planPhotoGrid(imageSize, { ...options, width });
    if (Math.max(grid.width, grid.height) <= maxGridSize) fittingWidth = width;
    else excessiveWidth = width;
  }
  return fittingWidth > 0 ? fittingWidth : null;
}

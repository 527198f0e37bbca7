/** Where the reference photo lies under the grid, and the edits that change it. */
import { getContainScale, getCoverScale, type ImageSize } from './image';
import type { Editor, ToolGesture } from '../editor/types';
import { buildGridLayout } from '../grid/grid-layout';
import { getGridBounds, getRowTop, type GridPoint, type GridRect } from '../grid/positions';
import { DEFAULT_REFERENCE_OPACITY, DEFAULT_REFERENCE_TRANSFORM } from '../pattern/create-pattern';
import { type Cell, EMPTY_CELL, type Pattern, type ReferenceTransform } from '../pattern/types';

/** From 0 to 255. */
const CELL_OPACITIES = { bead: 90, empty: 255 };

/** Returns the photo's rectangle in millimeters. `bounds` is the result of `getGridBounds`. */
export function getReferenceRect(bounds: ImageSize, photoSize: ImageSize, transform: ReferenceTransform): GridRect {
  'worklet';
  const scale = getContainScale(photoSize, bounds) * transform.scale;
  const width = photoSize.width * scale;
  const height = photoSize.height * scale;
  return {
    x: bounds.width * (0.5 + transform.x) - width / 2,
    y: bounds.height * (0.5 + transform.y) - height / 2,
    width,
    height,
  };
}

/** Centers the photo at the smallest scale that covers the grid. */
export function getCoverTransform(bounds: ImageSize, photoSize: ImageSize): ReferenceTransform {
  return { x: 0, y: 0, scale: getCoverScale(photoSize, bounds) / getContainScale(photoSize, bounds) };
}

/**
 * Keeps the photo at its size and under the same beads after lines were added to `pattern` or deleted from it.
 * `startChange` counts the lines added at the top and the left edge, and is negative for deleted ones.
 * Without `photoSize`, the photo is taken to have the proportions of the grid.
 */
export function alignReference(pattern: Pattern, resized: Pattern, startChange: Cell, photoSize?: ImageSize): Pattern {
  if (pattern.referenceImageKey === null || resized === pattern) return resized;
  const [layout, resizedLayout] = [buildGridLayout(pattern), buildGridLayout(resized)];
  const [bounds, resizedBounds] = [getGridBounds(layout), getGridBounds(resizedLayout)];
  const rect = getReferenceRect(bounds, photoSize ?? bounds, pattern.referenceTransform);
  const shiftX = startChange.column * layout.columnPitch;
  const shiftY = startChange.row > 0 ? getRowTop(resizedLayout, startChange.row) : -getRowTop(layout, -startChange.row);
  const referenceTransform = {
    x: (rect.x + rect.width / 2 + shiftX) / resizedBounds.width - 0.5,
    y: (rect.y + rect.height / 2 + shiftY) / resizedBounds.height - 0.5,
    scale: 1 / getContainScale(rect, resizedBounds),
  };
  return { ...resized, referenceTransform };
}

/** Returns an opacity for each cell at which the photo shows through its bead. */
export function buildFadedOpacities(cells: Uint16Array): Uint8Array {
  return new Uint8Array(cells).map((colorIndex) => CELL_OPACITIES[colorIndex === EMPTY_CELL ? 'empty' : 'bead']);
}

export function isReferenceVisible(pattern: Pattern): boolean {
  return pattern.referenceImageKey !== null && pattern.referenceOpacity > 0;
}

/** Adds, replaces or, with a null `imageKey`, removes the photo. A new photo starts centered and visible. */
export function setReferenceImage(pattern: Pattern, imageKey: string | null): Pattern {
  return {
    ...pattern,
    referenceImageKey: imageKey,
    referenceOpacity: pattern.referenceOpacity > 0 ? pattern.referenceOpacity : DEFAULT_REFERENCE_OPACITY,
    referenceTransform: DEFAULT_REFERENCE_TRANSFORM,
  };
}

/** The tool that drags the photo. It ignores the press if no photo is visible. */
export function beginReferenceDrag(editor: Editor, start: GridPoint): ToolGesture | null {
  const { pattern, layout } = editor.store.getState();
  if (!isReferenceVisible(pattern)) return null;
  const bounds = getGridBounds(layout);
  const startTransform = pattern.referenceTransform;
  let referenceTransform = startTransform;
  return {
    movePointer(point) {
      referenceTransform = {
        ...startTransform,
        x: startTransform.x + (point.x - start.x) / bounds.width,
        y: startTransform.y + (point.y - start.y) / bounds.height,
      };
      return { referenceTransform };
    },
    commitGesture: () => editor.applyEdit((current) => ({ ...current, referenceTransform })),
  };
}

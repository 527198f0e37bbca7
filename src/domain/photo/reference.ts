/** Where the reference photo lies under the grid, and the edits that change it. */
import { getContainScale, getCoverScale, type ImageSize } from './image';
import type { Editor, ToolGesture } from '../editor/types';
import type { GridGeometry } from '../grid/grid-layout';
import { getRowTop, type GridPoint, type GridRect } from '../grid/positions';
import { DEFAULT_REFERENCE_TRANSFORM } from '../pattern/create-pattern';
import { EMPTY_CELL, type Pattern, type ReferenceTransform } from '../pattern/types';

export const DEFAULT_REFERENCE_OPACITY = 0.5;

/** From 0 to 255. */
const CELL_OPACITIES = { bead: 90, empty: 255 };

/** Returns the size of the full grid in millimeters. It ignores sections, so that shaping does not move the photo. */
export function getGridBounds(geometry: GridGeometry): ImageSize {
  const { width, height, columnPitch, rowPitch, offsetLines } = geometry;
  return {
    width: (width + (offsetLines === 'rows' ? 0.5 : 0)) * columnPitch,
    height: getRowTop(geometry, height) + (offsetLines === 'columns' ? rowPitch / 2 : 0),
  };
}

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

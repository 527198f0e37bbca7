/** Beads lifted off the grid, in half-bead coordinates. */
import { getPlacedBounds, getTransform, type Placement } from './placement';
import { getSelectionRange, listSelectedSpans, type Selection } from './selection';
import type { GridLayout } from '../../grid/grid-layout';
import { getColumnShift, getRowShift, type Lattice } from '../../grid/lattice';
import { clampNumber } from '../../math';
import { EMPTY_CELL, type Pattern } from '../../pattern/types';

interface FragmentAnchors {
  /** True for woven netting, which fits only where its nodes lie on nodes. */
  isMesh: boolean;
  /** Cells of the first and the last woven row. Any other fragment fits wherever the upper one lies on a cell. */
  topAnchor: { x: number; y: number };
  bottomAnchor: { x: number; y: number };
}

/** Parallel arrays with one entry for each bead. Empty cells are left out, so they cover nothing. */
export interface Fragment extends FragmentAnchors {
  bounds: Selection;
  xPositions: Int16Array;
  yPositions: Int16Array;
  colorIndexes: Uint16Array;
}

/** A fragment that is already part of the pattern, but still uncovers the beads below it when it moves. */
export interface FloatingFragment {
  fragment: Fragment;
  placement: Placement;
  /** The pattern without the fragment. */
  basePattern: Pattern;
  /** The placement before the latest run of mirror commands, to which mirroring twice returns. */
  mirrorOrigin: Placement | null;
  /** Set for a paste, which is one undo step however often it moves. */
  paste: { mergeKey: string; previousPattern: Pattern } | null;
}

function getAnchors(lattice: Lattice, selection: Selection): FragmentAnchors {
  const { startRow, endRow, startColumn } = getSelectionRange(lattice, selection);
  const lastWovenRow = clampNumber(lattice.fringeStartRow - 1, startRow, endRow);
  const [topAnchor, bottomAnchor] = [startRow, lastWovenRow].map((row) => ({
    x: 2 * startColumn + getRowShift(lattice, row),
    y: 2 * row + getColumnShift(lattice, startColumn),
  }));
  return { isMesh: lattice.isMesh && startRow < lattice.fringeStartRow, topAnchor, bottomAnchor };
}

/** Returns the selected beads, and a copy of `cells` without them. */
export function extractFragment(
  layout: GridLayout,
  cells: Uint16Array,
  bounds: Selection,
): { fragment: Fragment; remainingCells: Uint16Array } {
  const xPositions = new Int16Array(cells.length);
  const yPositions = new Int16Array(cells.length);
  const colorIndexes = new Uint16Array(cells.length);
  const remainingCells = cells.slice();
  let beadCount = 0;
  const oddColumnShift = getColumnShift(layout, 1);
  for (const { row, startColumn, endColumn, columnStep } of listSelectedSpans(layout, bounds)) {
    const rowStart = row * layout.width;
    const rowShift = getRowShift(layout, row);
    for (let column = startColumn; column <= endColumn; column += columnStep) {
      const colorIndex = cells[rowStart + column];
      if (colorIndex === EMPTY_CELL) continue;
      xPositions[beadCount] = 2 * column + rowShift;
      yPositions[beadCount] = 2 * row + (column & oddColumnShift);
      colorIndexes[beadCount] = colorIndex;
      remainingCells[rowStart + column] = EMPTY_CELL;
      beadCount += 1;
    }
  }
  const fragment = {
    ...getAnchors(layout, bounds),
    bounds,
    xPositions: xPositions.slice(0, beadCount),
    yPositions: yPositions.slice(0, beadCount),
    colorIndexes: colorIndexes.slice(0, beadCount),
  };
  return { fragment, remainingCells };
}

/**
 * A column of brick zigzags over two half-bead positions, and so does a row of peyote. Tells whether rounding down
 * would divide each such line between two straight ones, in a fragment that is placed from `start` to `end`.
 */
function splitsZigzags(start: number, end: number): boolean {
  return start % 2 !== 0 && end % 2 === 0;
}

/** Returns what to add to a position before rounding it down, so that a zigzag becomes one strand of the fringe. */
function getRoundingBiases(lattice: Lattice, bounds: Selection): { xBiasByRow: Int8Array; yBias: number } {
  const xBiasByRow = new Int8Array(lattice.height);
  if (splitsZigzags(bounds.left, bounds.right)) {
    const { startRow, endRow } = getSelectionRange(lattice, bounds);
    for (let row = startRow; row <= endRow; row += 1) xBiasByRow[row] = getRowShift(lattice, row) === 0 ? 1 : -1;
  }
  return { xBiasByRow, yBias: lattice.offsetLines !== 'columns' && splitsZigzags(bounds.top, bounds.bottom) ? 1 : 0 };
}

/**
 * Writes the fragment into `cells`, and returns the number of its beads that fall outside the outline.
 * It stops once that number exceeds `maxOutsideCount`.
 */
export function stampFragment(
  layout: GridLayout,
  cells: Uint16Array,
  fragment: Fragment,
  placement: Placement,
  maxOutsideCount = Infinity,
): number {
  const { originX, originY, signX, signY } = getTransform(fragment, placement);
  const { xBiasByRow, yBias } = getRoundingBiases(layout, getPlacedBounds(fragment, placement));
  const biasedOriginY = originY + yBias;
  const { xPositions, yPositions, colorIndexes } = fragment;
  const { width, outline } = layout;
  const beadCount = colorIndexes.length;
  let outsideCount = 0;
  for (let beadIndex = 0; beadIndex < beadCount; beadIndex += 1) {
    // Halving and rounding down drops the shift of an offset line.
    const row = (biasedOriginY + signY * yPositions[beadIndex]) >> 1;
    const column = (originX + xBiasByRow[row] + signX * xPositions[beadIndex]) >> 1;
    const index = row * width + column;
    if (column >= 0 && column < width && outline[index] === 1) {
      cells[index] = colorIndexes[beadIndex];
    } else {
      outsideCount += 1;
      if (outsideCount > maxOutsideCount) break;
    }
  }
  return outsideCount;
}

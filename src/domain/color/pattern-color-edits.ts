/** Edits of a pattern's colors. Each returns a new pattern, for `Editor.applyEdit`. */
import { findBuiltInPalette } from './built-in-palettes';
import { appendColors, moveItem, upsertColor } from './color-list';
import type { Color } from './types';
import { buildOutline } from '../grid/outline';
import { countBeads } from '../pattern/count-beads';
import { EMPTY_CELL, type Pattern, type PendantBead } from '../pattern/types';

export interface PaletteImport {
  paletteId: string;
  colors: readonly Color[];
  /** Removes the pattern's colors that have no beads before it adds `colors`. */
  replacesUnusedColors: boolean;
}

function recolorStrand(beads: readonly PendantBead[], sourceIndex: number, targetIndex: number): PendantBead[] {
  return beads.map((bead) => (bead.colorIndex === sourceIndex ? { ...bead, colorIndex: targetIndex } : bead));
}

/** Adds `color`, or changes the color that has its index. */
export function setColor(pattern: Pattern, color: Color): Pattern {
  return { ...pattern, colors: upsertColor(pattern.colors, color) };
}

export function moveColor(pattern: Pattern, sourcePosition: number, targetPosition: number): Pattern {
  return { ...pattern, colors: moveItem(pattern.colors, sourcePosition, targetPosition) };
}

/** Gives every cell and pendant bead of `sourceIndex` the color `targetIndex`. Both colors stay in the list. */
export function replaceColor(pattern: Pattern, sourceIndex: number, targetIndex: number): Pattern {
  const cells = pattern.cells.slice();
  const cellCount = cells.length;
  for (let index = 0; index < cellCount; index += 1) {
    if (cells[index] === sourceIndex) cells[index] = targetIndex;
  }
  return { ...pattern, cells, pendantBeads: recolorStrand(pattern.pendantBeads, sourceIndex, targetIndex) };
}

/** Removes the color from the list. Its beads become `replacementIndex`, which by default empties them. */
export function removeColor(pattern: Pattern, colorIndex: number, replacementIndex = EMPTY_CELL): Pattern {
  return {
    ...replaceColor(pattern, colorIndex, replacementIndex),
    colors: pattern.colors.filter((color) => color.index !== colorIndex),
  };
}

export function listUsedColors(pattern: Pattern): Color[] {
  const beadCounts = countBeads(pattern);
  return pattern.colors.filter((color) => beadCounts.has(color.index));
}

/** A blank pattern keeps its first color, because the tools need one. */
export function removeUnusedColors(pattern: Pattern): Pattern {
  const usedColors = listUsedColors(pattern);
  return { ...pattern, colors: usedColors.length > 0 ? usedColors : pattern.colors.slice(0, 1) };
}

/** Makes later changes of the palette available to the pattern. A built-in palette has none, so it is ignored. */
export function linkPalette(pattern: Pattern, paletteId: string): Pattern {
  return findBuiltInPalette(paletteId) ? pattern : { ...pattern, paletteId };
}

export function importColors(pattern: Pattern, { paletteId, colors, replacesUnusedColors }: PaletteImport): Pattern {
  const keptColors = replacesUnusedColors ? listUsedColors(pattern) : pattern.colors;
  return { ...linkPalette(pattern, paletteId), colors: appendColors(keptColors, colors) };
}

/** Colors the empty cells inside the outline and the empty pendant beads. */
export function fillEmptyBeads(pattern: Pattern, colorIndex: number): Pattern {
  const outline = buildOutline(pattern);
  const cells = pattern.cells.slice();
  const cellCount = cells.length;
  for (let index = 0; index < cellCount; index += 1) {
    if (cells[index] === EMPTY_CELL && outline[index] === 1) cells[index] = colorIndex;
  }
  return { ...pattern, cells, pendantBeads: recolorStrand(pattern.pendantBeads, EMPTY_CELL, colorIndex) };
}

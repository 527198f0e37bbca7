/** Carries the edits of a palette over to the patterns that copied its colors. */
import { appendColors, findMatchingColor, findUnusedIndex, upsertColor } from './color-list';
import { type Color, MAX_COLOR_COUNT } from './types';
import { countBeads } from '../pattern/count-beads';
import type { Pattern } from '../pattern/types';

const EDITABLE_FIELDS = ['hex', 'name', 'symbol', 'productCode'] as const;

/** Avoids the indexes of `savedColors`, so that a removal followed by an addition does not read as an edit. */
export function addPaletteColor(colors: readonly Color[], savedColors: readonly Color[], color: Color): Color[] {
  const freshIndex = findUnusedIndex([...colors, ...savedColors]);
  return upsertColor(colors, { ...color, index: freshIndex <= MAX_COLOR_COUNT ? freshIndex : findUnusedIndex(colors) });
}

function pickChangedFields(before: Color, after: Color): Partial<Color> {
  const changedFields = EDITABLE_FIELDS.filter((field) => before[field] !== after[field]);
  return Object.fromEntries(changedFields.map((field) => [field, after[field]]));
}

/**
 * Applies the difference between the palette colors `before` and `after` to `pattern`. It changes no cell:
 * a removed color stays while it has beads. A color whose hex or shop code the pattern changed is its own, and stays.
 */
export function applyPaletteChange(pattern: Pattern, before: readonly Color[], after: readonly Color[]): Pattern {
  const beadCounts = countBeads(pattern);
  let colors = pattern.colors;
  for (const patternColor of pattern.colors) {
    const source = findMatchingColor(before, patternColor);
    // An earlier change may have given this color another symbol.
    const color = colors.find(({ index }) => index === patternColor.index);
    if (!source || !color) continue;
    const editedSource = after.find(({ index }) => index === source.index);
    if (editedSource) colors = upsertColor(colors, { ...color, ...pickChangedFields(source, editedSource) });
    else if (!beadCounts.has(color.index)) colors = colors.filter((other) => other !== color);
  }
  const addedColors = after.filter((color) => before.every(({ index }) => index !== color.index));
  colors = appendColors(colors, addedColors);
  const hasChanged = JSON.stringify(colors) !== JSON.stringify(pattern.colors);
  return hasChanged && colors.length > 0 ? { ...pattern, colors } : pattern;
}

import { formatRows } from './pattern-rows';
import { buildOutline } from '../grid/outline';
import type { Pattern, Section } from '../pattern/types';
import { createSection } from '../shape/sections';

/** Like `formatRows`, with a space for each cell outside the outline. */
export function formatShape(pattern: Pattern): string[] {
  const outline = buildOutline(pattern);
  return formatRows(pattern).map((letters, row) =>
    Array.from(letters, (letter, column) => (outline[row * pattern.width + column] === 1 ? letter : ' ')).join(''),
  );
}

export function createTaper(startRow: number, endRow: number, width: number, endWidth: number): Section {
  return { ...createSection({ startRow, endRow }, width), shape: 'taper', endWidth };
}

/** In `rows`, a space is a cell that the mask removes. */
export function createCustomSection(startRow: number, rows: readonly string[]): Section {
  const section = createSection({ startRow, endRow: startRow + rows.length - 1 }, rows[0].length);
  return { ...section, shape: 'custom', mask: Array.from(rows.join(''), (letter) => letter !== ' ') };
}

/** Text notation for patterns in tests: one string a row, "A" for color index 1, "B" for 2, "." for empty. */
import { createPattern } from '../pattern/create-pattern';
import { EMPTY_CELL, type Pattern } from '../pattern/types';

const CHAR_CODE_OFFSET = 'A'.charCodeAt(0) - 1;

export function parseRows(rows: readonly string[], fields: Partial<Pattern> = {}): Pattern {
  const cells = Uint16Array.from(rows.join(''), (letter) =>
    letter === '.' ? EMPTY_CELL : letter.charCodeAt(0) - CHAR_CODE_OFFSET,
  );
  return createPattern({ width: rows[0].length, height: rows.length, cells, ...fields });
}

export function formatRows({ cells, width, height }: Pick<Pattern, 'cells' | 'width' | 'height'>): string[] {
  const letters = Array.from(cells, (value) =>
    value === EMPTY_CELL ? '.' : String.fromCharCode(value + CHAR_CODE_OFFSET),
  );
  return Array.from({ length: height }, (_, row) => letters.slice(row * width, (row + 1) * width).join(''));
}

/** Inserts and deletes columns. The caller passes the result to `normalizeShape`. */
import { getAnchorsAfterDeletion, getAnchorsAfterInsertion, type LineRange } from './lines';
import { buildMask, fitSection, type Mask } from './mask';
import type { Pattern } from '../pattern/types';

interface Splice {
  index: number;
  deleteCount: number;
  insertCount: number;
}

function copyAroundSplice<Row extends Uint8Array | Uint16Array>(source: Row, target: Row, splice: Splice): Row {
  const { index, deleteCount, insertCount } = splice;
  target.set(source.subarray(0, index));
  target.set(source.subarray(index + deleteCount), index + insertCount);
  return target;
}

function spliceColumns(pattern: Pattern, splice: Splice, mask: Mask): Pattern {
  const width = pattern.width - splice.deleteCount + splice.insertCount;
  const cells = new Uint16Array(width * pattern.height);
  for (let row = 0; row < pattern.height; row += 1) {
    const sourceRow = pattern.cells.subarray(row * pattern.width, (row + 1) * pattern.width);
    copyAroundSplice(sourceRow, cells.subarray(row * width, (row + 1) * width), splice);
  }
  const grid = { ...pattern, width, cells };
  return { ...grid, sections: pattern.sections.map((section) => fitSection(grid, section, mask)) };
}

/** Tells whether the cell at `column` is one of a row of single cells with single gaps, as in a spaced fringe. */
function isSpacedCell(maskRow: Uint8Array, column: number): boolean {
  const hasCellAt = (distance: number): boolean => maskRow[column - distance] === 1 || maskRow[column + distance] === 1;
  return !hasCellAt(1) && hasCellAt(2);
}

/** Returns the cell that an insertion at `index` repeats, or -1. At an edge of the grid it is the row's outermost. */
function findSourceColumn(maskRow: Uint8Array, index: number): number {
  if (index === 0) return maskRow.indexOf(1);
  if (index === maskRow.length) return maskRow.lastIndexOf(1);
  return [index - 1, index].find((column) => maskRow[column] === 1) ?? -1;
}

function widenMaskRow(maskRow: Uint8Array, splice: Splice): Uint8Array {
  const widenedRow = copyAroundSplice(maskRow, new Uint8Array(maskRow.length + splice.insertCount), splice);
  const sourceColumn = findSourceColumn(maskRow, splice.index);
  if (sourceColumn === -1) return widenedRow;
  const step = isSpacedCell(maskRow, sourceColumn) ? 2 : 1;
  for (let offset = 0; offset <= splice.insertCount; offset += step) widenedRow[sourceColumn + offset] = 1;
  return widenedRow;
}

/** At an edge every row grows by `range.count` cells, so a centered shape stays centered. */
export function insertColumns(pattern: Pattern, range: LineRange): Pattern {
  const splice = { index: range.index, deleteCount: 0, insertCount: range.count };
  const mask = buildMask(pattern).map((maskRow) => widenMaskRow(maskRow, splice));
  return {
    ...spliceColumns(pattern, splice, mask),
    pendantAnchors: getAnchorsAfterInsertion(pattern, 'column', range),
  };
}

export function deleteColumns(pattern: Pattern, range: LineRange): Pattern {
  const splice = { index: range.index, deleteCount: range.count, insertCount: 0 };
  const mask = buildMask(pattern).map((maskRow) =>
    copyAroundSplice(maskRow, new Uint8Array(pattern.width - range.count), splice),
  );
  return { ...spliceColumns(pattern, splice, mask), pendantAnchors: getAnchorsAfterDeletion(pattern, 'column', range) };
}

/** Inserts and deletes rows. The caller passes the result to `normalizeShape`. */
import { readFringe, setFringe } from './fringe';
import { getAnchorsAfterDeletion, getAnchorsAfterInsertion, type LineRange, mapDeletedLine } from './lines';
import { buildMask, convertToCustom, fitSection, type Mask, measureRowWidth } from './mask';
import { createSection, findSectionAt } from './sections';
import { buildLattice, getRowShift } from '../grid/lattice';
import type { Pattern, Section } from '../pattern/types';

function spliceCells({ cells, width }: Pattern, index: number, deleteCount: number, insertCount: number): Uint16Array {
  const splicedCells = new Uint16Array(cells.length + (insertCount - deleteCount) * width);
  splicedCells.set(cells.subarray(0, index * width));
  splicedCells.set(cells.subarray((index + deleteCount) * width), (index + insertCount) * width);
  return splicedCells;
}

function shiftSection(section: Section, rowCount: number): Section {
  return { ...section, startRow: section.startRow + rowCount, endRow: section.endRow + rowCount };
}

function insertMaskRows(mask: Mask, { index, count }: LineRange, createRow: (row: number) => Uint8Array): Mask {
  const newRows = Array.from({ length: count }, (_, offset) => createRow(index + offset));
  return [...mask.slice(0, index), ...newRows, ...mask.slice(index)];
}

/** Keeps the slope of `taper`, and adds `count` straight rows at its wider end. */
function extendTaper(pattern: Pattern, taper: Section, count: number): Section[] {
  const endWidth = taper.startRow === taper.endRow ? taper.width : (taper.endWidth ?? taper.width);
  if (endWidth === taper.width) return [{ ...taper, endRow: taper.endRow + count, endWidth }];
  const isWiderAtTop = taper.width > endWidth;
  const width = Math.max(taper.width, endWidth);
  const movedTaper = isWiderAtTop ? shiftSection(taper, count) : taper;
  const adjacentRow = isWiderAtTop ? taper.startRow - 1 : taper.endRow + 1;
  const isAdjacentRowWoven = adjacentRow >= 0 && adjacentRow < (pattern.fringeStartRow ?? pattern.height);
  if (width === pattern.width && isAdjacentRowWoven && !findSectionAt(pattern, adjacentRow)) return [movedTaper];
  const startRow = isWiderAtTop ? taper.startRow : taper.endRow + 1;
  const straightSection = createSection({ startRow, endRow: startRow + count - 1 }, width);
  // Unlike a rect, a taper of constant width stays symmetric on offset rows.
  return [movedTaper, { ...straightSection, shape: 'taper', endWidth: width }];
}

/** Makes each column of `section` longer by `range.count` cells, at the end that faces `range`. */
function extendCustomSection(pattern: Pattern, section: Section, range: LineRange): Section {
  const mask = insertMaskRows(buildMask(pattern), range, () => new Uint8Array(pattern.width));
  const extendedSection = { ...section, endRow: section.endRow + range.count };
  const rowsFromEdge = mask.slice(extendedSection.startRow, extendedSection.endRow + 1);
  if (range.index > 0) rowsFromEdge.reverse();
  for (let column = 0; column < pattern.width; column += 1) {
    const depth = rowsFromEdge.findIndex((maskRow) => maskRow[column] === 1);
    if (depth === -1) continue;
    for (let offset = 1; offset <= range.count; offset += 1) rowsFromEdge[depth - offset][column] = 1;
  }
  return convertToCustom(extendedSection, mask);
}

/** Rows at the top or the bottom move the shaped end of the piece outward. */
function getSectionsAfterEdgeInsertion(pattern: Pattern, range: LineRange): Section[] {
  const edgeSection = findSectionAt(pattern, Math.max(range.index - 1, 0));
  return pattern.sections.flatMap((section) => {
    if (section !== edgeSection) return range.index === 0 ? shiftSection(section, range.count) : section;
    if (section.shape === 'taper') return extendTaper(pattern, section, range.count);
    if (section.shape === 'custom') return extendCustomSection(pattern, section, range);
    return { ...section, endRow: section.endRow + range.count };
  });
}

/** Rows between two others repeat the outline of the wider one. `grid` is `pattern` with the new rows. */
function getSectionsAfterInnerInsertion(pattern: Pattern, grid: Pattern, range: LineRange): Section[] {
  const { index, count } = range;
  const oldMask = buildMask(pattern);
  const isLowerRowWider = measureRowWidth(oldMask[index]) > measureRowWidth(oldMask[index - 1]);
  const sourceRow = isLowerRowWider && index !== pattern.fringeStartRow ? index : index - 1;
  const source = findSectionAt(pattern, sourceRow);
  const shiftIfBelow = (section: Section): Section =>
    section.startRow >= index ? shiftSection(section, count) : section;
  if (!source) return pattern.sections.map(shiftIfBelow);

  // On offset rows, every other new row repeats an adjacent row of the same section, which has the other offset.
  const alternateRow = sourceRow > source.startRow ? sourceRow - 1 : Math.min(sourceRow + 1, source.endRow);
  const sourceShift = getRowShift(buildLattice(pattern), sourceRow);
  const lattice = buildLattice(grid);
  const mask = insertMaskRows(
    oldMask,
    range,
    (row) => oldMask[getRowShift(lattice, row) === sourceShift ? sourceRow : alternateRow],
  );
  const isBesideTaper = source.shape === 'taper' && (index === source.startRow || index > source.endRow);
  const section = isBesideTaper
    ? createSection({ startRow: index, endRow: index + count - 1 }, pattern.width)
    : { ...source, endRow: source.endRow + count };
  return [...pattern.sections.filter(({ id }) => id !== section.id).map(shiftIfBelow), fitSection(grid, section, mask)];
}

/** Rows directly above the fringe are woven. Rows below it make every strand longer. */
export function insertRows(pattern: Pattern, range: LineRange): Pattern {
  const { index, count } = range;
  const { height, fringeStartRow } = pattern;
  const pendantAnchors = getAnchorsAfterInsertion(pattern, 'row', range);
  const fringe = index === height ? readFringe(pattern) : null;
  if (fringe) return { ...setFringe(pattern, { ...fringe, length: fringe.length + count }), pendantAnchors };
  const grid = {
    ...pattern,
    height: height + count,
    cells: spliceCells(pattern, index, 0, count),
    fringeStartRow: fringeStartRow !== null && index <= fringeStartRow ? fringeStartRow + count : fringeStartRow,
    pendantAnchors,
  };
  const isAtEdge = index === 0 || index === height;
  return {
    ...grid,
    sections: isAtEdge
      ? getSectionsAfterEdgeInsertion(pattern, range)
      : getSectionsAfterInnerInsertion(pattern, grid, range),
  };
}

export function deleteRows(pattern: Pattern, range: LineRange): Pattern {
  const height = pattern.height - range.count;
  // A fringe needs one woven row to hang from.
  const wovenRowCount = Math.max(mapDeletedLine(pattern.fringeStartRow ?? pattern.height, range), 1);
  const grid = {
    ...pattern,
    height,
    cells: spliceCells(pattern, range.index, range.count, 0),
    fringeStartRow: wovenRowCount < height ? wovenRowCount : null,
    pendantAnchors: getAnchorsAfterDeletion(pattern, 'row', range),
  };
  const mask = buildMask(pattern);
  mask.splice(range.index, range.count);
  const sections = pattern.sections
    .map((section) => ({
      ...section,
      startRow: mapDeletedLine(section.startRow, range),
      endRow: mapDeletedLine(section.endRow + 1, range) - 1,
    }))
    .filter((section) => section.startRow <= section.endRow)
    .map((section) => fitSection(grid, section, mask));
  return { ...grid, sections };
}

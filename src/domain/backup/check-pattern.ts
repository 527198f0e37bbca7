/** The rules that span several fields of a backup file. Each check throws a `PatternFileError`. */
import { PatternFileError } from './pattern-file-error';
import type { Color } from '../color/types';
import { buildLattice, getCellAtIndex, isInsideGrid } from '../grid/lattice';
import { buildOutline } from '../grid/outline';
import { BEAD_SIZES, findBeadSize } from '../pattern/beads';
import { resolveGridSettings, resolveWidth } from '../pattern/grid-settings';
import { type BeadShape, EMPTY_CELL, type Pattern, type Section } from '../pattern/types';
import { formatCount, formatNumber } from '../text';

type PatternFields = Omit<Pattern, 'cells'>;

const UNKNOWN_COLOR_PROBLEM = 'Expected 0 or the index of a color in palette.colors.';

function checkUniqueValues<Item>(field: string, items: readonly Item[], key: keyof Item & string): void {
  const values = items.map((item) => item[key]);
  values.forEach((value, index) => {
    const firstIndex = values.indexOf(value);
    if (firstIndex < index) {
      throw new PatternFileError(`${field}[${index}].${key}`, `${field}[${firstIndex}] already has this ${key}.`);
    }
  });
}

function checkBeadSize(field: string, shape: BeadShape, sizeName: string): void {
  if (findBeadSize(shape, sizeName)) return;
  const sizeNames = BEAD_SIZES[shape].map((size) => size.name);
  throw new PatternFileError(field, `Expected one of ${sizeNames.join(', ')} for ${shape} beads.`);
}

function checkRowIndex(field: string, row: number, height: number): void {
  if (row >= height) throw new PatternFileError(field, `Expected at most ${height - 1}, the pattern’s last row.`);
}

function checkGrid(pattern: PatternFields): void {
  const { stitch, width } = pattern;
  const validSettings = resolveGridSettings({}, pattern);
  for (const key of ['gridType', 'rowOffset'] as const) {
    if (pattern[key] !== validSettings[key]) {
      throw new PatternFileError(`pattern.${key}`, `Expected ${validSettings[key]} for ${stitch} stitch.`);
    }
  }
  if (resolveWidth(stitch, width) !== width) {
    throw new PatternFileError('pattern.width', `Expected an even number for ${stitch} stitch.`);
  }
  checkRowIndex('pattern.fringeStartRow', pattern.fringeStartRow ?? 0, pattern.height);
}

function checkSection(field: string, section: Section, { width, height }: PatternFields): void {
  checkRowIndex(`${field}.startRow`, section.startRow, height);
  checkRowIndex(`${field}.endRow`, section.endRow, height);
  if (section.endRow < section.startRow) throw new PatternFileError(`${field}.endRow`, 'It comes before startRow.');
  for (const key of ['width', 'endWidth'] as const) {
    if ((section[key] ?? 0) > width) {
      throw new PatternFileError(`${field}.${key}`, `Expected at most ${width}, the pattern’s width.`);
    }
  }
  const maskLength = (section.endRow - section.startRow + 1) * width;
  if ((section.shape === 'custom' || section.mask) && section.mask?.length !== maskLength) {
    throw new PatternFileError(`${field}.mask`, `Expected ${formatCount(maskLength, 'value')}, one for each cell.`);
  }
}

function checkSections(pattern: PatternFields): void {
  const { sections } = pattern;
  checkUniqueValues('pattern.sections', sections, 'id');
  sections.forEach((section, index) => {
    const field = `pattern.sections[${index}]`;
    checkSection(field, section, pattern);
    const firstIndex = sections.findIndex(
      (other) => other.startRow <= section.endRow && section.startRow <= other.endRow,
    );
    if (firstIndex < index) throw new PatternFileError(field, `Its rows overlap pattern.sections[${firstIndex}].`);
  });
}

function collectColorIndexes(colors: readonly Color[]): Set<number> {
  return new Set([EMPTY_CELL, ...colors.map((color) => color.index)]);
}

function checkPendant(pattern: PatternFields): void {
  const colorIndexes = collectColorIndexes(pattern.colors);
  checkUniqueValues('pattern.pendantBeads', pattern.pendantBeads, 'id');
  checkUniqueValues('pattern.pendantBeads', pattern.pendantBeads, 'position');
  pattern.pendantBeads.forEach((bead, index) => {
    const field = `pattern.pendantBeads[${index}]`;
    checkBeadSize(`${field}.size`, pattern.beadShape, bead.size);
    if (!colorIndexes.has(bead.colorIndex)) throw new PatternFileError(`${field}.colorIndex`, UNKNOWN_COLOR_PROBLEM);
  });
  for (const key of ['start', 'end'] as const) {
    const anchor = pattern.pendantAnchors[key];
    if (anchor && !isInsideGrid(buildLattice(pattern), anchor)) {
      throw new PatternFileError(`pattern.pendantAnchors.${key}`, 'It lies outside the pattern.');
    }
  }
}

export function checkPatternFields(pattern: PatternFields): void {
  checkGrid(pattern);
  checkBeadSize('pattern.defaultBeadSize', pattern.beadShape, pattern.defaultBeadSize);
  checkUniqueValues('palette.colors', pattern.colors, 'index');
  checkUniqueValues('palette.colors', pattern.colors, 'symbol');
  checkSections(pattern);
  checkPendant(pattern);
}

function createCellError(pattern: PatternFields, index: number, problem: string): PatternFileError {
  const { row, column } = getCellAtIndex(pattern, index);
  return new PatternFileError(`pattern.cells[${index}] (row ${row + 1}, bead ${column + 1})`, problem);
}

/** `pattern` must have passed `checkPatternFields`. */
export function parseCells(values: readonly unknown[], pattern: PatternFields): Uint16Array {
  const { width, height } = pattern;
  const cellCount = width * height;
  if (values.length !== cellCount) {
    throw new PatternFileError(
      'pattern.cells',
      `Expected ${formatCount(cellCount, 'value')} for ${width} × ${height} beads, not ${formatNumber(values.length)}.`,
    );
  }
  const colorIndexes = collectColorIndexes(pattern.colors);
  const outline = buildOutline(pattern);
  const cells = new Uint16Array(cellCount);
  for (let index = 0; index < cellCount; index += 1) {
    const value = values[index];
    if (typeof value !== 'number' || !colorIndexes.has(value))
      throw createCellError(pattern, index, UNKNOWN_COLOR_PROBLEM);
    if (value !== EMPTY_CELL && outline[index] === 0) {
      throw createCellError(pattern, index, 'This bead lies outside the pattern’s outline.');
    }
    cells[index] = value;
  }
  return cells;
}

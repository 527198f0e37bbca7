/** Adds, changes, splits and removes sections. */
import { buildMask, convertToCustom, fitSection, measureRowWidth } from './mask';
import { normalizeShape, sortSections } from './normalize-shape';
import { createElementId } from '../pattern/element-id';
import type { Pattern, Section, SectionShape } from '../pattern/types';

const NEW_SECTION_ROW_COUNT = 8;

/** Both bounds are inclusive. */
export type RowRange = Pick<Section, 'startRow' | 'endRow'>;

export function createSection({ startRow, endRow }: RowRange, width: number): Section {
  return { id: createElementId(), startRow, endRow, shape: 'rect', width, endWidth: null, mask: null };
}

export function containsRow({ startRow, endRow }: RowRange, row: number): boolean {
  return startRow <= row && row <= endRow;
}

export function findSectionAt({ sections }: Pattern, row: number): Section | undefined {
  return sections.find((section) => containsRow(section, row));
}

/** Returns a section that changes no cell, on the first rows without one, or else on the last rows. */
export function suggestSection(pattern: Pattern): Section {
  const { height, sections } = pattern;
  let firstFreeRow = 0;
  while (findSectionAt(pattern, firstFreeRow)) firstFreeRow += 1;
  const startRows = sortSections(sections).map((section) => section.startRow);
  const lastSectionMiddle = Math.floor((Math.max(0, ...startRows) + height) / 2);
  const startRow = firstFreeRow < height ? firstFreeRow : Math.max(height - NEW_SECTION_ROW_COUNT, lastSectionMiddle);
  const nextStartRow = startRows.find((row) => row > startRow) ?? height;
  const endRow = Math.min(startRow + NEW_SECTION_ROW_COUNT, nextStartRow) - 1;
  return fitSection(pattern, createSection({ startRow, endRow }, pattern.width), buildMask(pattern));
}

/** Returns the parts of the sections of `pattern` that lie outside `range`, each with its exact shape. */
export function excludeRows(pattern: Pattern, range: RowRange): Section[] {
  return pattern.sections.flatMap((section) => {
    if (section.endRow < range.startRow || section.startRow > range.endRow) return [section];
    const mask = buildMask({ ...pattern, sections: [section] });
    return [
      { ...section, endRow: range.startRow - 1 },
      { ...section, id: createElementId(), startRow: range.endRow + 1 },
    ]
      .filter((part) => part.startRow <= part.endRow)
      .map((part) => fitSection(pattern, part, mask));
  });
}

function omitSection(pattern: Pattern, sectionId: string): Pattern {
  return { ...pattern, sections: pattern.sections.filter(({ id }) => id !== sectionId) };
}

/** Adds `section`, or replaces the one with its id. Other sections give up the rows that it covers. */
export function setSection(pattern: Pattern, section: Section): Pattern {
  return normalizeShape({ ...pattern, sections: [...excludeRows(omitSection(pattern, section.id), section), section] });
}

/** The rows of the section return to full width. */
export function removeSection(pattern: Pattern, sectionId: string): Pattern {
  return normalizeShape(omitSection(pattern, sectionId));
}

/** Starts a new section at `row`, which must lie in `section` after its first row. The outline does not change. */
export function splitSection(pattern: Pattern, section: Section, row: number): Pattern {
  const lowerPart = { ...section, id: createElementId(), startRow: row };
  return setSection(pattern, fitSection(pattern, lowerPart, buildMask(pattern)));
}

/** Returns `section` in `shape`, with the widths that it has now. */
export function changeSectionShape(pattern: Pattern, section: Section, shape: SectionShape): Section {
  if (shape === section.shape) return section;
  const mask = buildMask({ ...pattern, sections: [section] });
  if (shape === 'custom') return convertToCustom(section, mask);
  const rowWidths = mask.slice(section.startRow, section.endRow + 1).map(measureRowWidth);
  return shape === 'rect'
    ? { ...section, shape, width: Math.max(...rowWidths), endWidth: null, mask: null }
    : { ...section, shape, width: rowWidths[0], endWidth: rowWidths[rowWidths.length - 1], mask: null };
}

/** Returns `section` on the rows of `range`. A mask stays in place, and its new rows keep their cells of `pattern`. */
export function changeSectionRows(pattern: Pattern, section: Section, { startRow, endRow }: RowRange): Section {
  if (startRow === section.startRow && endRow === section.endRow) return section;
  const movedSection = { ...section, startRow, endRow };
  if (section.shape !== 'custom') return movedSection;
  return convertToCustom(movedSection, buildMask({ ...pattern, sections: [...pattern.sections, section] }));
}

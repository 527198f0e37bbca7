/** Splits the woven body into panels: the parts between the rows where its outline divides or joins. */
import { buildLattice, hasDiagonalNeighbor, type Lattice } from '../grid/lattice';
import { buildOutline, type OutlineSource } from '../grid/outline';
import { visitRuns } from '../grid/runs';

/** Adjacent columns of one line. A line is one grid row or, in netting, the grid rows of one step. */
export interface Span {
  lineIndex: number;
  /** Every bound is inclusive. A line without cells has one span whose `endColumn` is -1. */
  startRow: number;
  endRow: number;
  startColumn: number;
  endColumn: number;
  /** The spans of the line above that touch this one. */
  upperSpans: Span[];
  lowerSpanCount: number;
}

export interface Panel {
  /** One for each line, from top to bottom. */
  spans: Span[];
  /** True if another panel lies beside this one. */
  isBranch: boolean;
}

export function getSpanWidth(span: Span): number {
  return span.endColumn - span.startColumn + 1;
}

/** Returns 1 for each column that has a cell in any of the rows. */
function mergeRows(outline: Uint8Array, width: number, startRow: number, endRow: number): Uint8Array {
  const columns = outline.slice(startRow * width, (startRow + 1) * width);
  for (let row = startRow + 1; row <= endRow; row += 1) {
    for (let column = columns.indexOf(0); column !== -1; column = columns.indexOf(0, column + 1)) {
      columns[column] = outline[row * width + column];
    }
  }
  return columns;
}

function findColumnRanges(columns: Uint8Array): [startColumn: number, endColumn: number][] {
  const ranges: [number, number][] = [];
  visitRuns(columns, 1, 0, (start, end) => ranges.push([start, end - 1]));
  return ranges.length > 0 ? ranges : [[0, -1]];
}

/** Records which spans of two consecutive lines touch. Both lists are ordered by column. */
function linkSpans(lattice: Lattice, upperSpans: Span[], lowerSpans: Span[]): void {
  let firstIndex = 0;
  for (const upper of upperSpans.filter((span) => getSpanWidth(span) > 0)) {
    const minColumn = upper.startColumn - Number(hasDiagonalNeighbor(lattice, upper.endRow, upper.startColumn, 1, -1));
    const maxColumn = upper.endColumn + Number(hasDiagonalNeighbor(lattice, upper.endRow, upper.endColumn, 1, 1));
    while (firstIndex < lowerSpans.length && lowerSpans[firstIndex].endColumn < Math.max(minColumn, 0)) firstIndex += 1;
    for (let index = firstIndex; index < lowerSpans.length && lowerSpans[index].startColumn <= maxColumn; index += 1) {
      lowerSpans[index].upperSpans.push(upper);
      upper.lowerSpanCount += 1;
    }
  }
}

/** Lists the spans of each line above the fringe, from top to bottom and from left to right. */
export function buildLines(pattern: OutlineSource): Span[][] {
  const lattice = buildLattice(pattern);
  // Brick has netting's layout without its openings, which would otherwise count as splits.
  const outline = buildOutline(lattice.isMesh ? { ...pattern, stitch: 'brick' } : pattern);
  const bodyRowCount = Math.min(lattice.height, lattice.fringeStartRow);
  const lines: Span[][] = [];
  let startRow = 0;
  while (startRow < bodyRowCount) {
    const lineIndex = lines.length;
    const endRow = lattice.isMesh ? Math.min(2 * lineIndex + 2, bodyRowCount - 1) : startRow;
    const spans: Span[] = [];
    for (const [startColumn, endColumn] of findColumnRanges(mergeRows(outline, lattice.width, startRow, endRow))) {
      spans.push({ lineIndex, startRow, endRow, startColumn, endColumn, upperSpans: [], lowerSpanCount: 0 });
    }
    if (lineIndex > 0) linkSpans(lattice, lines[lineIndex - 1], spans);
    lines.push(spans);
    startRow = endRow + 1;
  }
  return lines;
}

/** Returns the span above that `span` continues without a split or a join, if there is one. */
function findContinuedSpan(lines: Span[][], span: Span): Span | undefined {
  const { lineIndex, upperSpans } = span;
  if (lines[lineIndex].length === 1 && lines[lineIndex - 1]?.length === 1) return lines[lineIndex - 1][0];
  return upperSpans.length === 1 && upperSpans[0].lowerSpanCount === 1 ? upperSpans[0] : undefined;
}

/** Lists the panels by their first line, then from left to right, so each follows the panels that it hangs from. */
export function buildPanels(lines: Span[][]): Panel[] {
  const panels: Panel[] = [];
  const panelsBySpan = new Map<Span | undefined, Panel>();
  for (const spans of lines) {
    for (const span of spans) {
      const panel = panelsBySpan.get(findContinuedSpan(lines, span)) ?? { spans: [], isBranch: false };
      if (panel.spans.length === 0) panels.push(panel);
      panel.spans.push(span);
      panel.isBranch ||= spans.length > 1;
      panelsBySpan.set(span, panel);
    }
  }
  return panels;
}

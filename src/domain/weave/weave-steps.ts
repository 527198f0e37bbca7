/** The weaving order of a pattern, for Weaving mode and the PDF. docs/weaving-order.md states the rules. */
import { getSpanWidth, type Span } from './panels';
import { encodeCells, encodePendantBeads, type StepBeads } from './runs';
import { listOrderedSpans, type OrderedSpan } from './span-order';
import type { WeaveDirection, WeaveStep } from './types';
import { buildOutline } from '../grid/outline';
import type { Pattern } from '../pattern/types';

/** Encodes the cells of a one-row span. With `columnParity`, only its even (0) or odd (1) columns. */
function encodeRow(pattern: Pattern, span: Span, direction: WeaveDirection, columnParity?: 0 | 1): StepBeads {
  const stride = columnParity === undefined ? 1 : 2;
  const startColumn = span.startColumn + (columnParity === undefined ? 0 : (span.startColumn + columnParity) % 2);
  const cellCount = Math.floor((span.endColumn - startColumn) / stride) + 1;
  const firstCellIndex = span.startRow * pattern.width + startColumn;
  const path = new Uint32Array(cellCount);
  for (let position = 0; position < cellCount; position += 1) path[position] = firstCellIndex + position * stride;
  return encodeCells(pattern.cells, direction === 'rightToLeft' ? path.reverse() : path);
}

/**
 * Encodes the rows of a netting span in x order. x counts half beads: it is even in even rows and odd in odd ones.
 * It runs half a bead past the span on the right, where the last loop can end in a bead of the step before.
 */
function encodeMesh(pattern: Pattern, outline: Uint8Array, span: Span, direction: WeaveDirection): StepBeads {
  const { cells, width } = pattern;
  const { startRow, endRow } = span;
  const minX = 2 * span.startColumn;
  const maxX = Math.min(2 * span.endColumn + 2, 2 * width - 1);
  const path = new Uint32Array(maxX - minX + 1);
  const passThroughColors = new Uint16Array(path.length);
  const stepX = direction === 'leftToRight' ? 1 : -1;
  let cellCount = 0;
  for (let x = stepX === 1 ? minX : maxX; x >= minX && x <= maxX; x += stepX) {
    const column = x >> 1;
    for (let row = startRow + ((startRow + x) & 1); row <= endRow; row += 2) {
      if (outline[row * width + column] === 0) continue;
      path[cellCount] = row * width + column;
      cellCount += 1;
    }
    // The last row of the step before is even.
    if ((x & 1) === 0 && startRow > 0 && cellCount > 0) {
      passThroughColors[cellCount - 1] ||= cells[(startRow - 1) * width + column];
    }
  }
  return encodeCells(cells, path.subarray(0, cellCount), passThroughColors);
}

/** A span with nothing above it is strung whole, as two working rows. Any other gives one step for each. */
function buildPeyoteSteps(pattern: Pattern, { span, lineNumber, branch }: OrderedSpan): WeaveStep[] {
  const buildStep = (direction: WeaveDirection, columnParity?: 0 | 1): WeaveStep => ({
    kind: 'row',
    number: 2 * lineNumber - 1 + (columnParity ?? 0),
    rowCount: columnParity === undefined ? 2 : 1,
    branch,
    centerRow: span.startRow + (columnParity === 1 ? 1 : 0.5),
    direction,
    ...encodeRow(pattern, span, direction, columnParity),
  });
  const isStart = span.lineIndex === 0 || (span.upperSpans.length === 0 && getSpanWidth(span) > 0);
  return isStart ? [buildStep('rightToLeft')] : [buildStep('leftToRight', 0), buildStep('rightToLeft', 1)];
}

function buildBodySteps(pattern: Pattern, outline: Uint8Array): WeaveStep[] {
  const orderedSpans = listOrderedSpans(pattern);
  if (pattern.stitch === 'peyote') return orderedSpans.flatMap((orderedSpan) => buildPeyoteSteps(pattern, orderedSpan));
  return orderedSpans.map(({ span, lineNumber, branch, isBelowFirstRow }) => {
    const direction = pattern.stitch === 'loom' || lineNumber % 2 === 1 ? 'leftToRight' : 'rightToLeft';
    const beads =
      pattern.stitch === 'netting'
        ? encodeMesh(pattern, outline, span, direction)
        : encodeRow(pattern, span, direction);
    const centerRow = (span.startRow + span.endRow + 1) / 2;
    return { kind: 'row', number: lineNumber, rowCount: 1, branch, isBelowFirstRow, centerRow, direction, ...beads };
  });
}

function buildFringeSteps({ cells, width, height, fringeStartRow }: Pattern, outline: Uint8Array): WeaveStep[] {
  if (fringeStartRow === null) return [];
  const steps: WeaveStep[] = [];
  for (let column = 0; column < width; column += 1) {
    const path: number[] = [];
    for (let cellIndex = fringeStartRow * width + column; cellIndex < width * height; cellIndex += width) {
      if (outline[cellIndex] === 1) path.push(cellIndex);
    }
    if (path.length === 0) continue;
    steps.push({
      kind: 'fringe',
      number: steps.length + 1,
      rowCount: 1,
      branch: null,
      centerRow: fringeStartRow,
      direction: 'topToTip',
      ...encodeCells(cells, new Uint32Array(path)),
    });
  }
  return steps;
}

function buildPendantSteps({ pendantBeads }: Pattern): WeaveStep[] {
  if (pendantBeads.length === 0) return [];
  const beads = encodePendantBeads(pendantBeads);
  return [{ kind: 'pendant', number: 1, rowCount: 1, branch: null, centerRow: 0, direction: 'startToEnd', ...beads }];
}

/** Lists the steps in weaving order: the body, the fringe, the pendant strand. They hold each bead exactly once. */
export function buildWeaveSteps(pattern: Pattern): WeaveStep[] {
  const outline = buildOutline(pattern);
  return [...buildBodySteps(pattern, outline), ...buildFringeSteps(pattern, outline), ...buildPendantSteps(pattern)];
}

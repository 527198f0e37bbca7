import { appendRunShapes, type RunShapes, SWATCH_SIZE, wrapRuns } from './word-chart-runs';
import { mapColorsByIndex } from '../../color/color-list';
import { formatStepLabel, listOrderNotes } from '../../weave/step-labels';
import type { WeaveDirection, WeaveRun, WeaveStep } from '../../weave/types';
import type { Chart } from '../chart/chart';
import { createSwatchStyle } from '../drawing/bead-style';
import { type Block, buildHeadingBlock, buildPageBlock, splitIntoChunks } from '../drawing/blocks';
import { createGroup, createRule, createText, INK, type Shape, type Size, TEXT_STYLES } from '../drawing/shapes';
import { estimateTextWidth } from '../drawing/text-layout';

const LINE_HEIGHT = 13;
const STEP_PADDING = 2.5;
const COLUMN_GAP = 16;
const CHECKBOX_WIDTH = 13;
const ARROW_WIDTH = 16;
const ARROW_HALF_LENGTH = 4;
/** Steps with more runs than this on average fill a whole line, so a second column would save no paper. */
const MAX_TWO_COLUMN_RUN_COUNT = 10;
const LABEL_STYLE = { ...TEXT_STYLES.strong, size: 8.5 };

/** Relative path data, starting at the center of the arrow. */
const ARROW_PATHS: Record<WeaveDirection, string> = {
  leftToRight: 'm-4 0h8m-3 -3l3 3l-3 3',
  rightToLeft: 'm4 0h-8m3 -3l-3 3l3 3',
  topToTip: 'm0 -4v8m-3 -3l3 3l3 -3',
  startToEnd: 'm-4 0h8m-3 -3l3 3l-3 3',
};

/** A step, or the part of a step that fits one column. */
interface Entry {
  step: WeaveStep;
  lines: WeaveRun[][];
  isContinuation: boolean;
}

interface ColumnMetrics {
  width: number;
  /** The x at which the runs start. */
  runOffset: number;
}

function measureEntry({ lines }: Entry): number {
  return lines.length * LINE_HEIGHT + 2 * STEP_PADDING;
}

/** Splits a step only if it is taller than a whole column. */
function fillColumns(steps: readonly WeaveStep[], { width, runOffset }: ColumnMetrics, height: number): Entry[][] {
  const maxLineCount = Math.floor((height - 2 * STEP_PADDING) / LINE_HEIGHT);
  const entries = steps.flatMap((step) =>
    splitIntoChunks(wrapRuns(step.runs, width - runOffset), maxLineCount).map((lines, index) => ({
      step,
      lines,
      isContinuation: index > 0,
    })),
  );
  const columns: Entry[][] = [];
  let remainingHeight = 0;
  for (const entry of entries) {
    if (measureEntry(entry) > remainingHeight) {
      columns.push([]);
      remainingHeight = height;
    }
    columns[columns.length - 1].push(entry);
    remainingHeight -= measureEntry(entry);
  }
  return columns;
}

function drawEntryLabel({ step, isContinuation }: Entry, runOffset: number, centerY: number): Shape[] {
  if (isContinuation) return [createText('continued', CHECKBOX_WIDTH, centerY + 3, TEXT_STYLES.caption)];
  const pathData = `M${runOffset - ARROW_WIDTH + ARROW_HALF_LENGTH} ${centerY}${ARROW_PATHS[step.direction]}`;
  return [
    { kind: 'rect', x: 0.5, y: centerY - 3.5, width: 7, height: 7, radius: 2, stroke: INK.outline, strokeWidth: 0.6 },
    createText(formatStepLabel(step), CHECKBOX_WIDTH, centerY + 3, LABEL_STYLE),
    { kind: 'stroke', pathData, color: INK.accent, width: 0.8 },
  ];
}

function drawColumn(chart: Chart, entries: readonly Entry[], metrics: ColumnMetrics, isMonochrome: boolean): Shape[] {
  const output: RunShapes = { textShapes: [createRule(0, metrics.width)], centersByColorIndex: new Map() };
  let top = 0;
  for (const entry of entries) {
    const centerY = top + STEP_PADDING + LINE_HEIGHT / 2;
    top += measureEntry(entry);
    output.textShapes.push(...drawEntryLabel(entry, metrics.runOffset, centerY), createRule(top, metrics.width));
    entry.lines.forEach((runs, index) =>
      appendRunShapes(output, runs, metrics.runOffset, centerY + index * LINE_HEIGHT),
    );
  }
  const colorsByIndex = mapColorsByIndex(chart.pattern.colors);
  const swatches = Array.from(output.centersByColorIndex, ([colorIndex, centers]): Shape => {
    const style = createSwatchStyle(colorsByIndex.get(colorIndex), SWATCH_SIZE, isMonochrome);
    return { kind: 'beads', style, centers };
  });
  return [...output.textShapes, ...swatches];
}

function describeWordChart({ layout, steps }: Chart): string {
  return [
    'Pick up the beads as listed: each number counts the bead after it. Arrows show the direction on the chart.',
    layout.isMesh && 'At “through”, pass the needle through that bead of the row before.',
    ...listOrderNotes(steps),
    steps.some((step) => step.kind === 'fringe') &&
      'Fringe strands are counted from the left, and listed from top to tip.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** One block for each page. */
export function buildWordChartBlocks(chart: Chart, page: Size, isMonochrome: boolean): Block[] {
  const { steps } = chart;
  const heading = buildHeadingBlock('Word chart', describeWordChart(chart), page.width);
  const height = page.height - heading.height;
  const runCount = steps.reduce((sum, step) => sum + step.runs.length, 0);
  const fitsOneColumn = steps.length * (LINE_HEIGHT + 2 * STEP_PADDING) <= height;
  const columnCount = !fitsOneColumn && runCount <= steps.length * MAX_TWO_COLUMN_RUN_COUNT ? 2 : 1;
  const columnPitch = (page.width + COLUMN_GAP) / columnCount;
  const longestLabel = steps
    .map(formatStepLabel)
    .reduce((longest, label) => (label.length > longest.length ? label : longest), '');
  const metrics = {
    width: columnPitch - COLUMN_GAP,
    runOffset: CHECKBOX_WIDTH + Math.ceil(estimateTextWidth(longestLabel, LABEL_STYLE)) + ARROW_WIDTH,
  };
  return splitIntoChunks(fillColumns(steps, metrics, height), columnCount).map((columns) => {
    const drawShapes = (): Shape[] =>
      columns.map((entries, index) =>
        createGroup(index * columnPitch, 0, drawColumn(chart, entries, metrics, isMonochrome)),
      );
    return buildPageBlock([heading, { height, drawShapes }]);
  });
}

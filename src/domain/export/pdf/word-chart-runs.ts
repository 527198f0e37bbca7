/** One line of runs in the word chart: each is a count followed by its bead. */
import { EMPTY_CELL } from '../../pattern/types';
import type { WeaveRun } from '../../weave/types';
import { createText, type Shape, TEXT_STYLES } from '../drawing/shapes';

export const SWATCH_SIZE = 10.5;

const COUNT_STYLE = { ...TEXT_STYLES.body, size: 8.5 };
/** Widths are whole points, which keeps the coordinates in a long word chart short. */
const DIGIT_WIDTH = 5;
const DIGIT_ONE_WIDTH = 4;
const SWATCH_WIDTH = 12;
const RUN_GAP = 5;
const SKIP_LABEL_WIDTH = 17;
const THROUGH_LABEL_WIDTH = 30;
const SIZE_LABEL_WIDTH = 26;
const BASELINE_OFFSET = 3.1;

/** Collects the runs of a column, so that all its beads of one color become one shape. */
export interface RunShapes {
  textShapes: Shape[];
  centersByColorIndex: Map<number, number[]>;
}

function measureRun({ colorIndex, beadCount, size, passThroughColorIndex }: WeaveRun): number {
  return (
    String(beadCount).length * DIGIT_WIDTH +
    (colorIndex === EMPTY_CELL ? SKIP_LABEL_WIDTH : SWATCH_WIDTH) +
    (size === undefined ? 0 : SIZE_LABEL_WIDTH) +
    (passThroughColorIndex === undefined ? 0 : RUN_GAP + THROUGH_LABEL_WIDTH + SWATCH_WIDTH) +
    RUN_GAP
  );
}

/** Returns at least one line, which is empty if `runs` is. */
export function wrapRuns(runs: readonly WeaveRun[], maxWidth: number): WeaveRun[][] {
  let line: WeaveRun[] = [];
  const lines = [line];
  let lineWidth = -RUN_GAP;
  for (const run of runs) {
    const runWidth = measureRun(run);
    if (lineWidth + runWidth > maxWidth) {
      line = [];
      lines.push(line);
      lineWidth = -RUN_GAP;
    }
    line.push(run);
    lineWidth += runWidth;
  }
  return lines;
}

export function appendRunShapes(output: RunShapes, runs: readonly WeaveRun[], left: number, centerY: number): void {
  const y = centerY + BASELINE_OFFSET;
  const offsets: number[] = [];
  let digits = '';
  let x = left;

  function appendLabel(text: string, width: number): void {
    output.textShapes.push(createText(text, x, y, TEXT_STYLES.caption));
    x += width;
  }

  function appendSwatch(colorIndex: number): void {
    const centers = output.centersByColorIndex.get(colorIndex) ?? [];
    output.centersByColorIndex.set(colorIndex, centers);
    centers.push(x + SWATCH_WIDTH / 2, centerY);
    x += SWATCH_WIDTH;
  }

  if (runs.length === 0) return appendLabel('No beads', 0);
  for (const { colorIndex, beadCount, size, passThroughColorIndex } of runs) {
    if (colorIndex === EMPTY_CELL) appendLabel('skip', SKIP_LABEL_WIDTH);
    // A lone 1 takes the room of any other digit, which keeps the beads of most lines in columns.
    if (beadCount === 1) x += DIGIT_WIDTH - DIGIT_ONE_WIDTH;
    for (const digit of String(beadCount)) {
      digits += digit;
      offsets.push(x);
      x += digit === '1' ? DIGIT_ONE_WIDTH : DIGIT_WIDTH;
    }
    if (colorIndex !== EMPTY_CELL) appendSwatch(colorIndex);
    if (size !== undefined) appendLabel(`(${size})`, SIZE_LABEL_WIDTH);
    if (passThroughColorIndex !== undefined) {
      x += RUN_GAP;
      appendLabel('through', THROUGH_LABEL_WIDTH);
      appendSwatch(passThroughColorIndex);
    }
    x += RUN_GAP;
  }
  output.textShapes.push({ kind: 'digits', digits, offsets, y, style: COUNT_STYLE });
}

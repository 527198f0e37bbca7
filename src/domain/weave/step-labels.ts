/** The text of steps and runs, as Weaving mode and the PDF show it. */
import type { WeaveBranch, WeaveDirection, WeaveRun, WeaveStep } from './types';
import { EMPTY_CELL } from '../pattern/types';
import { formatCount } from '../text';

export const DIRECTION_LABELS: Record<WeaveDirection, string> = {
  leftToRight: 'Left to right',
  rightToLeft: 'Right to left',
  topToTip: 'Top to tip',
  startToEnd: 'Start to end',
};

const BRANCH_LABELS: Record<WeaveBranch['kind'], string> = { strap: 'Strap', point: 'Point' };

/** The instruction for a step with `isBelowFirstRow`. */
export const BELOW_FIRST_ROW_NOTE = 'Go back to row 1, and work down from it.';

/** A working-row number beside the chart, `centerRow` row pitches below its top. */
export type RowLabel = Pick<WeaveStep, 'number' | 'centerRow'>;

/** "Row 3", "Rows 1 & 2", "Fringe 4" or "Strand". */
export function formatStepTitle({ kind, number, rowCount }: WeaveStep): string {
  if (kind === 'pendant') return 'Strand';
  if (kind === 'fringe') return `Fringe ${number}`;
  return rowCount === 2 ? `Rows ${number} & ${number + 1}` : `Row ${number}`;
}

/** Like `formatStepTitle`, but unique within a pattern: "Strap 2, row 3". */
export function formatStepLabel(step: WeaveStep): string {
  if (step.kind === 'pendant') return 'Pendant strand';
  const title = formatStepTitle(step);
  const { branch } = step;
  return branch ? `${BRANCH_LABELS[branch.kind]} ${branch.number}, ${title.toLowerCase()}` : title;
}

/** Sentences on where the order of `steps` differs from one row after another, top to bottom. */
export function listOrderNotes(steps: readonly WeaveStep[]): string[] {
  const lowerStep = steps.find((step) => step.isBelowFirstRow);
  const branchKinds = [...new Set(steps.flatMap((step) => step.branch?.kind ?? []))];
  const [topLabel] = listRowLabels(steps);
  return [
    steps.some((step) => step.rowCount === 2) && 'String the first two rows together, from the right.',
    topLabel !== undefined && topLabel.number > 1 && 'Start at row 1, the widest, and work up.',
    lowerStep !== undefined && `For row ${lowerStep.number}, go back to row 1 and work down from it.`,
    branchKinds.length > 0 && `Weave each ${branchKinds.join(' and ')} whole, from the left one to the right one.`,
  ].filter((note) => note !== false);
}

/** "3 × Red", "skip 3", "1 × Gold (8/0)" or "3 × Red, pass through Black". */
export function formatRun(run: WeaveRun, getColorLabel: (colorIndex: number) => string): string {
  const { colorIndex, beadCount, size, passThroughColorIndex } = run;
  const beads = colorIndex === EMPTY_CELL ? `skip ${beadCount}` : `${beadCount} × ${getColorLabel(colorIndex)}`;
  if (size !== undefined) return `${beads} (${size})`;
  return passThroughColorIndex === undefined ? beads : `${beads}, pass through ${getColorLabel(passThroughColorIndex)}`;
}

/** Lists each working-row number of the body once, from the top of the chart to its bottom. */
export function listRowLabels(steps: readonly WeaveStep[]): RowLabel[] {
  const centerRowsByNumber = new Map<number, number>();
  for (const { kind, number, rowCount, centerRow } of steps) {
    if (kind !== 'row') continue;
    centerRowsByNumber.set(number, centerRow);
    if (rowCount === 2) centerRowsByNumber.set(number + 1, centerRow + 0.5);
  }
  return Array.from(centerRowsByNumber, ([number, centerRow]) => ({ number, centerRow })).sort(
    (first, second) => first.centerRow - second.centerRow,
  );
}

/** The text after the title: "of 20 · 13 beads", "of 85 · strap 2 · 7 beads". */
export function formatStepDetail(step: WeaveStep, steps: readonly WeaveStep[]): string {
  const beads = formatCount(step.beadCount, 'bead');
  if (step.kind === 'pendant') return beads;
  const lastNumber = steps
    .filter(({ kind }) => kind === step.kind)
    .reduce((max, { number, rowCount }) => Math.max(max, number + rowCount - 1), 0);
  return `of ${lastNumber}${step.branch ? ` · ${step.branch.kind} ${step.branch.number}` : ''} · ${beads}`;
}

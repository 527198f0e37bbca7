/** What the voice says for each run, and how long it waits afterwards. */
import { BELOW_FIRST_ROW_NOTE, DIRECTION_LABELS, formatStepLabel } from './step-labels';
import type { WeaveRun, WeaveStep } from './types';
import { EMPTY_CELL } from '../pattern/types';
import { formatCount } from '../text';

export const DICTATION_PACES = ['slow', 'medium', 'fast'] as const;
export type DictationPace = (typeof DICTATION_PACES)[number];

const PAUSES_MS: Record<DictationPace, { perRun: number; perBead: number }> = {
  slow: { perRun: 2000, perBead: 3000 },
  medium: { perRun: 1000, perBead: 1400 },
  fast: { perRun: 400, perBead: 600 },
};

/** Beaders say "size 11" for 11/0, which a voice would read as a fraction or a date. */
function formatSpokenSize(size: string): string {
  return `size ${size.replace('/0', '').replace('mm', ' millimeters')}`;
}

/** A number in the name, as in "Navy 2" or "310", would be heard as part of the count. */
function formatSpokenBeads(beadCount: number, colorName: string): string {
  return /\d/.test(colorName) ? `${formatCount(beadCount, 'bead')} of ${colorName}` : `${beadCount} ${colorName}`;
}

function formatSpokenRun(run: WeaveRun, getColorName: (colorIndex: number) => string): string {
  const { colorIndex, beadCount, size, passThroughColorIndex } = run;
  const phrases = [
    colorIndex === EMPTY_CELL ? `Skip ${beadCount}` : formatSpokenBeads(beadCount, getColorName(colorIndex)),
  ];
  if (size !== undefined) phrases.push(formatSpokenSize(size));
  if (passThroughColorIndex !== undefined) phrases.push(`then pass through ${getColorName(passThroughColorIndex)}`);
  return phrases.join(', ');
}

/** The first run of a step is preceded by the step's name and direction. */
export function formatUtterance(
  step: WeaveStep,
  runIndex: number,
  getColorName: (colorIndex: number) => string,
): string {
  const label = formatStepLabel(step).replace('&', 'and');
  if (step.runs.length === 0) return `${label} has no beads.`;
  const runText = `${formatSpokenRun(step.runs[runIndex], getColorName)}.`;
  if (runIndex > 0) return runText;
  const heading = step.isBelowFirstRow ? `${label}. ${BELOW_FIRST_ROW_NOTE}` : `${label}.`;
  return `${heading} ${DIRECTION_LABELS[step.direction]}. ${runText}`;
}

export function formatClosingUtterance(step: WeaveStep): string {
  return step.kind === 'row' ? 'End of row.' : 'End of strand.';
}

/** Returns the milliseconds allowed for picking up `run`. A pass through an earlier bead counts as one more. */
export function getPauseDuration(run: WeaveRun, pace: DictationPace): number {
  const pickUpCount = run.colorIndex === EMPTY_CELL ? 0 : run.beadCount;
  const { perRun, perBead } = PAUSES_MS[pace];
  return perRun + perBead * (pickUpCount + Number(run.passThroughColorIndex !== undefined));
}

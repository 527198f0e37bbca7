/** The order in which the spans of the body are woven. */
import { buildLines, buildPanels, getSpanWidth, type Panel, type Span } from './panels';
import type { WeaveBranch } from './types';
import type { OutlineSource } from '../grid/outline';

export interface OrderedSpan {
  span: Span;
  /** One-based position of the span's line in the weaving order. */
  lineNumber: number;
  branch: WeaveBranch | null;
  isBelowFirstRow: boolean;
}

/** Shaped brick starts at its widest line; of several, at the one nearest the fringe. All else starts at the top. */
function findStartLine(pattern: OutlineSource, lines: Span[][]): number {
  if (pattern.stitch !== 'brick') return 0;
  const widths = lines.map((spans) => Math.max(...spans.map(getSpanWidth)));
  const maxWidth = Math.max(...widths);
  if (widths.every((width) => width === maxWidth)) return 0;
  const hasFringe = lines.length < pattern.height;
  return hasFringe ? widths.lastIndexOf(maxWidth) : widths.indexOf(maxWidth);
}

/** Orders the panels and their spans from `startLine` up to the top, then from below it down to the bottom. */
function orderPanels(panels: Panel[], startLine: number): Panel[] {
  const startPanels: Panel[] = [];
  const upwardPanels: Panel[] = [];
  const downwardPanels: Panel[] = [];
  for (const { spans, isBranch } of panels) {
    const upwardSpans = spans.filter((span) => span.lineIndex <= startLine).reverse();
    const downwardSpans = spans.slice(upwardSpans.length);
    if (upwardSpans.length === 0) {
      downwardPanels.push({ spans, isBranch });
    } else if (upwardSpans[0].lineIndex < startLine) {
      upwardPanels.push({ spans: upwardSpans, isBranch });
    } else if (isBranch) {
      startPanels.push({ spans: [...upwardSpans, ...downwardSpans], isBranch });
    } else {
      startPanels.push({ spans: upwardSpans, isBranch });
      downwardPanels.push({ spans: downwardSpans, isBranch });
    }
  }
  upwardPanels.sort(
    ({ spans: [first] }, { spans: [second] }) =>
      second.lineIndex - first.lineIndex || first.startColumn - second.startColumn,
  );
  return [...startPanels, ...upwardPanels, ...downwardPanels];
}

function getBranchKind(spans: Span[]): WeaveBranch['kind'] {
  const isHanging = spans.every((span) => span.upperSpans.length > 0);
  return isHanging && spans.some((span) => span.lowerSpanCount === 0) ? 'point' : 'strap';
}

export function listOrderedSpans(pattern: OutlineSource): OrderedSpan[] {
  const lines = buildLines(pattern);
  const startLine = findStartLine(pattern, lines);
  const orderedSpans: OrderedSpan[] = [];
  const branchCounts = { strap: 0, point: 0 };
  for (const { spans, isBranch } of orderPanels(buildPanels(lines), startLine)) {
    const kind = getBranchKind(spans);
    if (isBranch) branchCounts[kind] += 1;
    const branch = isBranch ? { kind, number: branchCounts[kind] } : null;
    for (const span of spans) {
      const lineNumber = (span.lineIndex <= startLine ? startLine - span.lineIndex : span.lineIndex) + 1;
      const isBelowFirstRow = startLine > 0 && span.lineIndex === startLine + 1;
      orderedSpans.push({ span, lineNumber, branch, isBelowFirstRow });
    }
  }
  return orderedSpans;
}

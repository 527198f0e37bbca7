import { STITCH_LABELS } from '@/domain/pattern/labels';
import type { Pattern, Section, SectionShape } from '@/domain/pattern/types';
import type { Axis, LineRange } from '@/domain/shape/lines';
import type { RowRange } from '@/domain/shape/sections';
import { formatCount } from '@/domain/text';

export const AXIS_LABELS: Record<Axis, string> = { row: 'Row', column: 'Column' };

export const SECTION_SHAPE_LABELS: Record<SectionShape, string> = {
  rect: 'Rectangle',
  taper: 'Taper',
  custom: 'Custom',
};

/** Formats a range as "Row 4" or "Columns 4–7". */
export function formatLines(axis: Axis, { index, count }: LineRange): string {
  return count > 1 ? `${AXIS_LABELS[axis]}s ${index + 1}–${index + count}` : `${AXIS_LABELS[axis]} ${index + 1}`;
}

export function formatRowRange({ startRow, endRow }: RowRange): string {
  return formatLines('row', { index: startRow, count: endRow - startRow + 1 });
}

export function describeSection({ fringeStartRow }: Pattern, { shape, width, endWidth, startRow }: Section): string {
  if (fringeStartRow !== null && startRow >= fringeStartRow) return 'Shapes the fringe';
  if (shape === 'custom') return 'Custom outline';
  const hasOneWidth = endWidth === null || endWidth === width;
  return hasOneWidth
    ? `${formatCount(width, 'bead')} wide`
    : `Tapers from ${width} to ${formatCount(endWidth, 'bead')}`;
}

/** Explains why lines go in groups of `period`. */
export function describePeriod({ stitch }: Pattern, axis: Axis, period: number): string {
  return `${STITCH_LABELS[stitch]} ${axis}s go ${period} at a time here, so your design keeps its shape.`;
}

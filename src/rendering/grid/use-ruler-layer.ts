/** Row and column numbers. They follow the grid's edges, and stay in view once those have scrolled out. */
import type { SkCanvas } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useTheme } from '@/components/use-theme';
import { getGridGeometry, type GridGeometry, type GridLayout } from '@/domain/grid/grid-layout';
import { getRowAt, getRowTop } from '@/domain/grid/positions';
import { applyOpacity } from '@/lib/theme';

import { drawNumbers, type NumberLabel } from './draw-numbers';
import { type CanvasLayer, drawWithPaint } from '../canvas/canvas-layer';
import { useRulerFont } from '../typefaces';
import type { ViewportController } from '../viewport/use-viewport';
import type { Viewport } from '../viewport/viewport';

export const RULER_WIDTH = 32;
export const RULER_HEIGHT = 24;

export const LABEL_MARGIN = 8;
export const DIGIT_HEIGHT = 8;
const MIN_COLUMN_LABEL_SPACING = 30;
export const MIN_ROW_LABEL_SPACING = 17;
export const LABEL_INTERVALS = [1, 5, 10, 25, 50, 100];

/** Lists the one-based numbers to show between two fractional line indexes. `pitch` and `minSpacing` are in points. */
function listNumbers(start: number, end: number, lineCount: number, pitch: number, minSpacing: number): number[] {
  'worklet';
  const interval = LABEL_INTERVALS.find((candidate) => candidate * pitch >= minSpacing) ?? lineCount;
  const labels = interval > 1 && start < 1 ? [1] : [];
  const firstLabel = Math.max(Math.ceil((start + 0.5) / interval), 1) * interval;
  for (let label = firstLabel; label <= Math.min(end + 1, lineCount); label += interval) labels.push(label);
  return labels;
}

/**
 * Returns the right edge of the row ruler and the bottom edge of the column ruler, in points.
 * `contentTop` is negative for content that rises above the grid, such as a pendant's loop.
 */
export function getRulerEdges({ x, y, scale }: Viewport, contentTop: number): { right: number; bottom: number } {
  'worklet';
  return { right: Math.max(x, RULER_WIDTH), bottom: Math.max(y + Math.min(contentTop, 0) * scale, RULER_HEIGHT) };
}

function layoutLabels(
  geometry: GridGeometry,
  { x, y, scale }: Viewport,
  size: { width: number; height: number },
  contentTop: number,
): NumberLabel[] {
  'worklet';
  const edges = getRulerEdges({ x, y, scale }, contentTop);
  const top = Math.max(y, RULER_HEIGHT);
  const columnPitch = geometry.columnPitch * scale;
  const rowPitch =
    Math.min(geometry.rowPitch, geometry.fringeStartRow < geometry.height ? geometry.fringePitch : Infinity) * scale;
  const [startColumn, endColumn] = [(edges.right - x) / columnPitch, (size.width - x) / columnPitch];
  const columnLabels = listNumbers(startColumn, endColumn, geometry.width, columnPitch, MIN_COLUMN_LABEL_SPACING).map(
    (number): NumberLabel => ({
      number,
      x: x + (number - 0.5) * columnPitch,
      y: edges.bottom - LABEL_MARGIN,
      anchor: 'middle',
    }),
  );
  const [startRow, endRow] = [getRowAt(geometry, (top - y) / scale), getRowAt(geometry, (size.height - y) / scale)];
  const rowLabels = listNumbers(startRow, endRow, geometry.height, rowPitch, MIN_ROW_LABEL_SPACING).map(
    (number): NumberLabel => ({
      number,
      x: edges.right - LABEL_MARGIN,
      y: y + getRowTop(geometry, number - 0.5) * scale + DIGIT_HEIGHT / 2,
      anchor: 'end',
    }),
  );
  return [...columnLabels, ...rowLabels];
}

/** `backgroundColor` is that of the view behind the canvas. It backs the numbers where they overlap beads. */
export function useRulerLayer(
  layout: GridLayout,
  { viewport, size, frame }: ViewportController,
  backgroundColor: string,
): CanvasLayer {
  const textColor = useTheme().colors.textMuted;
  const font = useRulerFont();
  const contentTop = frame.content.y;
  return useMemo(() => {
    const geometry = getGridGeometry(layout);
    const bandColor = applyOpacity(backgroundColor, 0.94);
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      if (!font) return;
      const { right, bottom } = getRulerEdges(viewport.get(), contentTop);
      drawWithPaint({ color: bandColor }, (paint) => {
        if (bottom === RULER_HEIGHT) canvas.drawRect({ x: 0, y: 0, width: size.width, height: bottom }, paint);
        if (right === RULER_WIDTH) canvas.drawRect({ x: 0, y: 0, width: right, height: size.height }, paint);
      });
      drawNumbers(canvas, font, layoutLabels(geometry, viewport.get(), size, contentTop), textColor);
    };
    return { drawLayer, inputs: [viewport] };
  }, [layout, backgroundColor, textColor, font, viewport, size, contentTop]);
}

/** Row and column numbers. They follow the grid's edges, and stay in view once those have scrolled out. */
import { type SkCanvas, type SkFont, type SkPaint } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useTheme } from '@/components/use-theme';
import { getGridGeometry, type GridGeometry, type GridLayout } from '@/domain/grid/grid-layout';
import { getRowAt, getRowTop } from '@/domain/grid/positions';
import { applyOpacity } from '@/lib/theme';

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
function listLabels(start: number, end: number, lineCount: number, pitch: number, minSpacing: number): number[] {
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

export function measureLabel(font: SkFont, text: string): number {
  'worklet';
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

function drawLabels(
  canvas: SkCanvas,
  paint: SkPaint,
  font: SkFont,
  geometry: GridGeometry,
  { x, y, scale }: Viewport,
  size: { width: number; height: number },
  contentTop: number,
): void {
  'worklet';
  const edges = getRulerEdges({ x, y, scale }, contentTop);
  const top = Math.max(y, RULER_HEIGHT);
  const columnPitch = geometry.columnPitch * scale;
  const rowPitch =
    Math.min(geometry.rowPitch, geometry.fringeStartRow < geometry.height ? geometry.fringePitch : Infinity) * scale;
  for (const label of listLabels(
    (edges.right - x) / columnPitch,
    (size.width - x) / columnPitch,
    geometry.width,
    columnPitch,
    MIN_COLUMN_LABEL_SPACING,
  )) {
    const text = String(label);
    canvas.drawText(
      text,
      x + (label - 0.5) * columnPitch - measureLabel(font, text) / 2,
      edges.bottom - LABEL_MARGIN,
      paint,
      font,
    );
  }
  const [startRow, endRow] = [getRowAt(geometry, (top - y) / scale), getRowAt(geometry, (size.height - y) / scale)];
  for (const label of listLabels(startRow, endRow, geometry.height, rowPitch, MIN_ROW_LABEL_SPACING)) {
    const text = String(label);
    canvas.drawText(
      text,
      edges.right - LABEL_MARGIN - measureLabel(font, text),
      y + getRowTop(geometry, label - 0.5) * scale + DIGIT_HEIGHT / 2,
      paint,
      font,
    );
  }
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
      drawWithPaint({ color: textColor }, (paint) =>
        drawLabels(canvas, paint, font, geometry, viewport.get(), size, contentTop),
      );
    };
    return { drawLayer, inputs: [viewport] };
  }, [layout, backgroundColor, textColor, font, viewport, size, contentTop]);
}

import type { SkCanvas } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useTheme } from '@/components/use-theme';
import { clampNumber } from '@/domain/math';
import { applyOpacity, RADIUS, SPACING } from '@/lib/theme';
import { type CanvasLayer, drawWithPaint } from '@/rendering/canvas/canvas-layer';
import type { ViewportController } from '@/rendering/viewport/use-viewport';
import { convertToGridPoint, convertToScreenPoint } from '@/rendering/viewport/viewport';

const FRAME_MARGIN = SPACING.tiny;
const FRAME_WIDTH = 1.5;
const FRAME_FILL_OPACITY = 0.55;

/** Highlights the part of the pendant that `chart` shows. It redraws on the UI thread as `chart` pans and zooms. */
export function useVisibleAreaLayers(
  chart: ViewportController,
  overview: ViewportController,
): [CanvasLayer, CanvasLayer] {
  const { accent, surface } = useTheme().colors;
  return useMemo(() => {
    const { viewport: chartViewport, size: chartSize } = chart;
    const { viewport, size } = overview;
    const { left, top, height } = chart.frame.clearArea;
    const convertCorner = (screenX: number, screenY: number): { x: number; y: number } => {
      'worklet';
      const point = convertToScreenPoint(viewport.get(), convertToGridPoint(chartViewport.get(), { screenX, screenY }));
      return {
        x: clampNumber(point.screenX, FRAME_MARGIN, size.width - FRAME_MARGIN),
        y: clampNumber(point.screenY, FRAME_MARGIN, size.height - FRAME_MARGIN),
      };
    };
    const createLayer = (paintOptions: Parameters<typeof drawWithPaint>[0]): CanvasLayer => ({
      inputs: [viewport, chartViewport],
      drawLayer: (canvas: SkCanvas): void => {
        'worklet';
        const start = convertCorner(left, top);
        const end = convertCorner(chartSize.width, top + height);
        const rect = { x: start.x, y: start.y, width: end.x - start.x, height: end.y - start.y };
        drawWithPaint(paintOptions, (paint) => canvas.drawRRect({ rect, rx: RADIUS.badge, ry: RADIUS.badge }, paint));
      },
    });
    return [
      createLayer({ color: applyOpacity(surface, FRAME_FILL_OPACITY) }),
      createLayer({ color: accent, strokeWidth: FRAME_WIDTH }),
    ];
  }, [chart, overview, accent, surface]);
}

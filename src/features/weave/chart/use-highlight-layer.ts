import { type SkCanvas, Skia, type SkPath } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/components/use-theme';
import type { GridRect } from '@/domain/grid/positions';
import type { ChartHighlight } from '@/domain/weave/chart-highlight';
import { RADIUS } from '@/lib/theme';
import { type CanvasLayer, drawWithPaint } from '@/rendering/canvas/canvas-layer';
import { useSkiaResource } from '@/rendering/canvas/use-skia-resource';
import type { Viewport } from '@/rendering/viewport/viewport';

/** In points. */
const LINE_WIDTH = 2;
const FRAME_MARGIN = 4;
/** A fraction of the rectangle's shorter side. */
const OUTLINE_CORNER_RATIO = 0.3;

function createOutlinePath(rects: GridRect[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const rect of rects) {
    const radius = OUTLINE_CORNER_RATIO * Math.min(rect.width, rect.height);
    builder.addRRect({ rect, rx: radius, ry: radius });
  }
  const path = builder.build();
  builder.dispose();
  return path;
}

/** Frames the current step in the accent color, and outlines the current run inside it. */
export function useHighlightLayer(
  { stepRect, runRects, remainingRects }: ChartHighlight,
  viewport: SharedValue<Viewport>,
): CanvasLayer {
  const { accentText, surface, text } = useTheme().colors;
  const runPath = useSkiaResource(useCallback(() => createOutlinePath(runRects), [runRects]));
  const remainingPath = useSkiaResource(useCallback(() => createOutlinePath(remainingRects), [remainingRects]));
  return useMemo(() => {
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      const [runOutline, beadOutlines] = [runPath.get(), remainingPath.get()];
      if (!runOutline || !beadOutlines) return;
      const { x, y, scale } = viewport.get();
      const strokeWidth = LINE_WIDTH / scale;
      const margin = FRAME_MARGIN / scale;
      const radius = RADIUS.badge / scale;
      const rect = {
        x: stepRect.x - margin,
        y: stepRect.y - margin,
        width: stepRect.width + 2 * margin,
        height: stepRect.height + 2 * margin,
      };
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      drawWithPaint({ color: accentText, strokeWidth: strokeWidth / 2 }, (paint) =>
        canvas.drawPath(beadOutlines, paint),
      );
      // The wider line below the outline separates it from beads of its own color.
      drawWithPaint({ color: surface, strokeWidth: 2.5 * strokeWidth }, (paint) => canvas.drawPath(runOutline, paint));
      drawWithPaint({ color: text, strokeWidth }, (paint) => canvas.drawPath(runOutline, paint));
      drawWithPaint({ color: accentText, strokeWidth }, (paint) =>
        canvas.drawRRect({ rect, rx: radius, ry: radius }, paint),
      );
      canvas.restore();
    };
    return { drawLayer, inputs: [viewport, runPath, remainingPath] };
  }, [stepRect, runPath, remainingPath, viewport, accentText, surface, text]);
}

import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useTheme } from '@/components/use-theme';
import type { GridLayout } from '@/domain/grid/grid-layout';
import { getLineRect } from '@/domain/shape/lines';
import { applyOpacity } from '@/lib/theme';
import { type CanvasLayer, drawWithPaint } from '@/rendering/canvas/canvas-layer';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import { useCanvasStore } from './canvas-state';

const LINE_WIDTH = 2;
const CORNER_RADIUS = 6;
const UNMARKED_COVER_OPACITY = 0.35;
const DESTRUCTIVE_FILL_OPACITY = 0.35;

/** Frames the marked lines and fades the others into `backgroundColor`. */
export function useMarkLayer(
  layout: GridLayout,
  { viewport }: ViewportController,
  backgroundColor: string,
): CanvasLayer | null {
  const { colors } = useTheme();
  const mark = useCanvasStore((state) => state.canvasState?.mark);
  return useMemo(() => {
    if (!mark || mark.count === 0) return null;
    const gridRect = getLineRect(layout, mark.axis, mark);
    const frameColor = mark.isDestructive ? colors.danger : colors.accent;
    const fillColor = applyOpacity(frameColor, mark.isDestructive ? DESTRUCTIVE_FILL_OPACITY : 0);
    const coverColor = applyOpacity(backgroundColor, UNMARKED_COVER_OPACITY);
    const clipDifference = ClipOp.Difference;
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      const { x, y, scale } = viewport.get();
      const rect = {
        x: x + gridRect.x * scale - LINE_WIDTH / 2,
        y: y + gridRect.y * scale - LINE_WIDTH / 2,
        width: gridRect.width * scale + LINE_WIDTH,
        height: gridRect.height * scale + LINE_WIDTH,
      };
      const frame = { rect, rx: CORNER_RADIUS, ry: CORNER_RADIUS };
      canvas.save();
      canvas.clipRect(rect, clipDifference, false);
      drawWithPaint({ color: coverColor }, (paint) => canvas.drawPaint(paint));
      canvas.restore();
      drawWithPaint({ color: fillColor }, (paint) => canvas.drawRRect(frame, paint));
      drawWithPaint({ color: frameColor, strokeWidth: LINE_WIDTH }, (paint) => canvas.drawRRect(frame, paint));
    };
    return { drawLayer, inputs: [viewport] };
  }, [layout, mark, colors, backgroundColor, viewport]);
}

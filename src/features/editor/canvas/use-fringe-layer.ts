import type { SkCanvas } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useTheme } from '@/components/use-theme';
import type { GridLayout } from '@/domain/grid/grid-layout';
import { getRowTop } from '@/domain/grid/positions';
import { type CanvasLayer, drawWithPaint } from '@/rendering/canvas/canvas-layer';
import type { ViewportController } from '@/rendering/viewport/use-viewport';
import { convertToScreenPoint } from '@/rendering/viewport/viewport';

/** In points. */
const LINE_WIDTH = 2;

/** Draws the line between the last woven row and the fringe, which otherwise look alike. */
export function useFringeLayer(layout: GridLayout, { viewport }: ViewportController): CanvasLayer | null {
  const { textMuted } = useTheme().colors;
  return useMemo(() => {
    if (layout.fringeStartRow >= layout.height) return null;
    const { columnPitch, width } = layout;
    const top = getRowTop(layout, layout.fringeStartRow);
    const hasOffsetColumns = layout.offsetLines === 'columns';
    // Offset columns need a line for the even and one for the odd columns, each dashed to skip the others.
    const lineStarts = [
      { x: 0, y: top },
      ...(hasOffsetColumns ? [{ x: columnPitch, y: top + layout.rowPitch / 2 }] : []),
    ];
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      const { x, scale } = viewport.get();
      const dashLength = hasOffsetColumns ? columnPitch * scale : undefined;
      drawWithPaint({ color: textMuted, strokeWidth: LINE_WIDTH, dashLength }, (paint) => {
        for (const lineStart of lineStarts) {
          const { screenX, screenY } = convertToScreenPoint(viewport.get(), lineStart);
          canvas.drawLine(screenX, screenY, x + width * columnPitch * scale, screenY, paint);
        }
      });
    };
    return { drawLayer, inputs: [viewport] };
  }, [layout, textMuted, viewport]);
}

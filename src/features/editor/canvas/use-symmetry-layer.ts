import type { SkCanvas } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useTheme } from '@/components/use-theme';
import { isAxisActive, type Symmetry } from '@/domain/editor/symmetry';
import type { Draft, Editor, EditorState } from '@/domain/editor/types';
import { getGridGeometry, type GridLayout } from '@/domain/grid/grid-layout';
import { type CanvasLayer, drawWithPaint } from '@/rendering/canvas/canvas-layer';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import { getAxisHandles, getAxisIntersection } from './axis-handles';
import { useDraftValue } from './use-draft-value';

const HANDLE_RADIUS = 8;
const HANDLE_DOT_RADIUS = 3;

function getVisibleSymmetry(state: EditorState, draft: Draft): Symmetry {
  return draft.symmetry ?? state.symmetry;
}

export function useSymmetryLayer(
  editor: Editor,
  layout: GridLayout,
  { viewport, size, frame }: ViewportController,
): CanvasLayer {
  const { accent, surface } = useTheme().colors;
  const sharedSymmetry = useDraftValue(editor, getVisibleSymmetry);
  return useMemo(() => {
    const geometry = getGridGeometry(layout);
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      const symmetry = sharedSymmetry.get();
      const intersection = getAxisIntersection(geometry, symmetry, viewport.get());
      const handles = getAxisHandles(intersection, viewport.get(), frame);
      for (const axis of ['columnSum', 'rowSum'] as const) {
        if (!isAxisActive(symmetry.mode, axis)) continue;
        const { screenX: x, screenY: y } = handles[axis];
        drawWithPaint({ color: accent, strokeWidth: 1.5, dashLength: 4 }, (paint) => {
          if (axis === 'columnSum') canvas.drawLine(intersection.screenX, y, intersection.screenX, size.height, paint);
          else canvas.drawLine(x, intersection.screenY, size.width, intersection.screenY, paint);
        });
        drawWithPaint({ color: accent }, (paint) => canvas.drawCircle(x, y, HANDLE_RADIUS, paint));
        drawWithPaint({ color: surface }, (paint) => canvas.drawCircle(x, y, HANDLE_DOT_RADIUS, paint));
      }
    };
    return { drawLayer, inputs: [viewport, sharedSymmetry] };
  }, [layout, accent, surface, viewport, size, frame, sharedSymmetry]);
}

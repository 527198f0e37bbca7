import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useTheme } from '@/components/use-theme';
import { getSelectionRect, type Selection } from '@/domain/editor/selection/selection';
import type { Draft, Editor, EditorState } from '@/domain/editor/types';
import { getGridGeometry, type GridLayout } from '@/domain/grid/grid-layout';
import { THEMES } from '@/lib/theme';
import { type CanvasLayer, drawWithPaint } from '@/rendering/canvas/canvas-layer';
import type { ViewportController } from '@/rendering/viewport/use-viewport';
import { convertToScreenPoint } from '@/rendering/viewport/viewport';

import { useDraftValue } from './use-draft-value';

const HANDLE_RADIUS = 8;
const LINE_WIDTH = 2;
const DASH_LENGTH = 6;
/** Alternates with the accent, so that the frame shows on any bead color. */
const CONTRAST_COLOR = THEMES.light.colors.surface;

function getVisibleSelection(state: EditorState, draft: Draft): Selection | null {
  return draft.selection ?? state.selection;
}

export function useSelectionLayer(editor: Editor, layout: GridLayout, { viewport }: ViewportController): CanvasLayer {
  const { accent } = useTheme().colors;
  const sharedSelection = useDraftValue(editor, getVisibleSelection);
  return useMemo(() => {
    const geometry = getGridGeometry(layout);
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      const selection = sharedSelection.get();
      if (!selection) return;
      const gridRect = getSelectionRect(geometry, selection);
      const { screenX: x, screenY: y } = convertToScreenPoint(viewport.get(), gridRect);
      const rect = {
        x,
        y,
        width: gridRect.width * viewport.get().scale,
        height: gridRect.height * viewport.get().scale,
      };
      const drawFrame = (paint: SkPaint): void => canvas.drawRect(rect, paint);
      const drawHandles = (paint: SkPaint): void => {
        for (const cornerX of [x, x + rect.width]) {
          for (const cornerY of [y, y + rect.height]) canvas.drawCircle(cornerX, cornerY, HANDLE_RADIUS, paint);
        }
      };
      drawWithPaint({ color: CONTRAST_COLOR, strokeWidth: LINE_WIDTH }, drawFrame);
      drawWithPaint({ color: accent, strokeWidth: LINE_WIDTH, dashLength: DASH_LENGTH }, drawFrame);
      drawWithPaint({ color: CONTRAST_COLOR }, drawHandles);
      drawWithPaint({ color: accent, strokeWidth: LINE_WIDTH }, drawHandles);
    };
    return { drawLayer, inputs: [viewport, sharedSelection] };
  }, [layout, accent, viewport, sharedSelection]);
}

import { useMemo } from 'react';

import type { Editor, EditorState } from '@/domain/editor/types';
import { getGridGeometry, type GridLayout } from '@/domain/grid/grid-layout';
import type { GridRect } from '@/domain/grid/positions';
import { RULER_HEIGHT, RULER_WIDTH } from '@/rendering/grid/use-ruler-layer';
import { TOUCH_SLOP } from '@/rendering/viewport/touch-tracker';
import type { CanvasInput } from '@/rendering/viewport/use-canvas-gesture';
import { convertToGridPoint, type ScreenPoint, type Viewport, type ViewportFrame } from '@/rendering/viewport/viewport';

import { findAxisAt } from './axis-handles';
import { useDraftValue } from './use-draft-value';

function getSymmetry(state: EditorState): EditorState['symmetry'] {
  return state.symmetry;
}

/** A selection, or a drag of the reference photo, can start beside the chart. */
function canStartInMargin({ toolId, overrideTool }: EditorState): boolean {
  return toolId === 'select' || overrideTool !== null;
}

function isInMargin(content: GridRect, viewport: Viewport, point: ScreenPoint): boolean {
  'worklet';
  const { x, y } = convertToGridPoint(viewport, point);
  const distanceX = Math.max(content.x - x, x - content.x - content.width);
  const distanceY = Math.max(content.y - y, y - content.y - content.height);
  return Math.max(distanceX, distanceY) * viewport.scale > TOUCH_SLOP;
}

/** One pointer pans instead of drawing if it starts on a ruler or beside the chart, but not on a symmetry handle. */
export function usePanArea(editor: Editor, layout: GridLayout, frame: ViewportFrame): CanvasInput['isInPanArea'] {
  const symmetry = useDraftValue(editor, getSymmetry);
  const isMarginUsed = useDraftValue(editor, canStartInMargin);
  return useMemo(() => {
    const geometry = getGridGeometry(layout);
    return (point: ScreenPoint, viewport: Viewport): boolean => {
      'worklet';
      if (findAxisAt(geometry, symmetry.get(), viewport, frame, point)) return false;
      const isOnRuler = point.screenX < RULER_WIDTH || point.screenY < RULER_HEIGHT;
      return isOnRuler || (!isMarginUsed.get() && isInMargin(frame.content, viewport, point));
    };
  }, [layout, frame, symmetry, isMarginUsed]);
}

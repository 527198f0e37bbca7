/** Turns the canvas's touch actions into editor commands. */
import { showToast } from '@/components/overlays/toast';
import { beginAxisDrag } from '@/domain/editor/tools/axis-tool';
import { getColorIndexAt } from '@/domain/editor/tools/paint-tools';
import type { Editor } from '@/domain/editor/types';
import type { GridPoint } from '@/domain/grid/positions';
import { findStrandTool } from '@/features/pendant';
import { handleShapeTap } from '@/features/shape';
import { playHaptic } from '@/lib/haptics';
import { SIZE } from '@/lib/theme';
import { TOUCH_SLOP, type TouchAction } from '@/rendering/viewport/touch-tracker';
import { convertToGridPoint, type ScreenPoint, type Viewport, type ViewportFrame } from '@/rendering/viewport/viewport';

import { findAxisAt } from './axis-handles';

export const LONG_PRESS_MS = 600;

function pickColor(editor: Editor, point: GridPoint): void {
  const { pattern, toolId, overrideTool } = editor.store.getState();
  const colorIndex = getColorIndexAt(editor, point);
  const color = pattern.colors.find(({ index }) => index === colorIndex);
  if (!color || toolId === 'select' || overrideTool) return;
  editor.cancelGesture();
  editor.selectColor(colorIndex);
  playHaptic('selection');
  showToast(`Picked ${color.name}`);
}

export function createTouchHandler(
  editor: Editor,
  frame: ViewportFrame,
): (action: TouchAction, viewport: Viewport) => void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let startPoint: ScreenPoint = { screenX: 0, screenY: 0 };

  function beginDrawing(point: ScreenPoint, viewport: Viewport): void {
    const { layout, symmetry } = editor.store.getState();
    const pointer = { ...convertToGridPoint(viewport, point), hitRadius: SIZE.target / 2 / viewport.scale };
    const axis = findAxisAt(layout, symmetry, viewport, frame, point);
    startPoint = point;
    if (axis) {
      editor.beginGesture(pointer, () => beginAxisDrag(editor, axis));
    } else {
      editor.beginGesture(pointer, findStrandTool(editor, pointer));
      longPressTimer = setTimeout(() => pickColor(editor, pointer), LONG_PRESS_MS);
    }
  }

  function isStationary({ screenX, screenY }: ScreenPoint): boolean {
    return Math.hypot(screenX - startPoint.screenX, screenY - startPoint.screenY) <= TOUCH_SLOP;
  }

  return (action, viewport) => {
    if (action.type !== 'drawMove' || !isStationary(action.point)) clearTimeout(longPressTimer);
    if (action.type === 'drawStart') beginDrawing(action.point, viewport);
    if (action.type === 'drawMove') editor.moveGesture(convertToGridPoint(viewport, action.point));
    if (action.type === 'drawEnd') editor.endGesture();
    if (action.type === 'drawCancel') editor.cancelGesture();
    if (action.type === 'tap' && action.touchCount === 1) {
      handleShapeTap(editor, convertToGridPoint(viewport, action.point));
    }
    if (action.type === 'tap' && action.touchCount === 2) editor.undoEdit();
    if (action.type === 'tap' && action.touchCount === 3) editor.redoEdit();
  };
}

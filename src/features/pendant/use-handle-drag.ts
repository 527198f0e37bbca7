import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Editor } from '@/domain/editor/types';
import type { GridPoint } from '@/domain/grid/positions';
import type { StrandEnd } from '@/domain/pendant/anchors';
import type { HandlePlacement } from '@/domain/pendant/handle-placement';
import { beginAnchorDrag } from '@/domain/pendant/strand-tools';
import { playHaptic } from '@/lib/haptics';
import { SIZE, SPACING } from '@/lib/theme';
import { TOUCH_SLOP } from '@/rendering/viewport/touch-tracker';
import {
  convertToGridPoint,
  convertToScreenPoint,
  type ScreenPoint,
  type Viewport,
} from '@/rendering/viewport/viewport';

export const HANDLE_SIZE = SIZE.row;

const HANDLE_CLEARANCE = HANDLE_SIZE / 2 + SPACING.tiny;

interface HandleDrag {
  gesture: PanGesture;
  /** The handle's center during a drag, else null. */
  dragCenter: SharedValue<ScreenPoint | null>;
  /** True from the start of a drag until the next press. A browser ends a mouse drag with a click. */
  hasDragged: SharedValue<boolean>;
}

interface DragContext extends Omit<HandleDrag, 'gesture'> {
  editor: Editor;
  end: StrandEnd;
  placement: HandlePlacement;
  viewport: SharedValue<Viewport>;
  /** From the pointer's position in the window to the handle's center on the canvas. */
  grabOffset: SharedValue<{ x: number; y: number }>;
}

export function getRestCenter({ corner, direction }: HandlePlacement, viewport: Viewport): ScreenPoint {
  'worklet';
  const { screenX, screenY } = convertToScreenPoint(viewport, corner);
  return { screenX: screenX + direction.x * HANDLE_CLEARANCE, screenY: screenY + direction.y * HANDLE_CLEARANCE };
}

function createGesture({
  editor,
  end,
  placement,
  viewport,
  dragCenter,
  hasDragged,
  grabOffset,
}: DragContext): PanGesture {
  const beginDrag = (point: GridPoint, scale: number): void => {
    playHaptic('selection');
    const pointer = { ...point, hitRadius: HANDLE_SIZE / 2 / scale };
    editor.beginGesture(pointer, () => beginAnchorDrag(editor, pointer, end));
  };
  const { moveGesture, endGesture, cancelGesture } = editor;

  return Gesture.Pan()
    .withTestId(`${end}-handle`)
    .minDistance(TOUCH_SLOP)
    .maxPointers(1)
    .onBegin((event) => {
      'worklet';
      const { screenX, screenY } = getRestCenter(placement, viewport.get());
      grabOffset.set({ x: screenX - event.absoluteX, y: screenY - event.absoluteY });
      hasDragged.set(false);
    })
    .onStart(() => {
      'worklet';
      hasDragged.set(true);
      const restPoint = convertToGridPoint(viewport.get(), getRestCenter(placement, viewport.get()));
      scheduleOnRN(beginDrag, restPoint, viewport.get().scale);
    })
    .onUpdate((event) => {
      'worklet';
      const center = { screenX: event.absoluteX + grabOffset.get().x, screenY: event.absoluteY + grabOffset.get().y };
      dragCenter.set(center);
      scheduleOnRN(moveGesture, convertToGridPoint(viewport.get(), center));
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      dragCenter.set(null);
      scheduleOnRN(isCompleted ? endGesture : cancelGesture);
    });
}

/** The handle follows the finger on the UI thread, while the editor previews where the strand would attach. */
export function useHandleDrag(
  editor: Editor,
  end: StrandEnd,
  placement: HandlePlacement,
  viewport: SharedValue<Viewport>,
): HandleDrag {
  const dragCenter = useSharedValue<ScreenPoint | null>(null);
  const hasDragged = useSharedValue(false);
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const gesture = useMemo(
    () => createGesture({ editor, end, placement, viewport, dragCenter, hasDragged, grabOffset }),
    [editor, end, placement, viewport, dragCenter, hasDragged, grabOffset],
  );
  return { gesture, dragCenter, hasDragged };
}

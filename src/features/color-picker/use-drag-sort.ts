/** Reorders rows of equal height under a finger, on the UI thread. */
import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { moveItem } from '@/domain/color/color-list';
import { clampNumber } from '@/domain/math';
import { playHaptic } from '@/lib/haptics';

/** Points a millisecond, reached when the dragged row is a full row past the edge of the list. */
const MAX_SCROLL_SPEED = 1;

interface Drag {
  id: number;
  sourcePosition: number;
  targetPosition: number;
  /** Top of the row within the visible part of the list, when the drag began. */
  startViewportY: number;
  translationY: number;
  /** Top of the row within the list's content. */
  contentY: number;
}

interface DragSortOptions {
  ids: number[];
  rowHeight: number;
  viewportHeight: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  onMove: (sourcePosition: number, targetPosition: number) => void;
  /** Receives the id of the dragged row, and null when it is dropped. */
  onDragChange: (id: number | null) => void;
}

export interface DragSort {
  /** The order on screen, which runs ahead of `ids` during a drag. */
  visibleIds: SharedValue<number[]>;
  drag: SharedValue<Drag | null>;
  createGesture: (id: number) => PanGesture;
}

export function useDragSort(options: DragSortOptions): DragSort {
  const { ids, rowHeight, viewportHeight, scrollRef, scrollOffset, onMove, onDragChange } = options;
  const visibleIds = useSharedValue(ids);
  const drag = useSharedValue<Drag | null>(null);
  const contentHeight = ids.length * rowHeight;

  useEffect(() => visibleIds.set(ids), [ids, visibleIds]);

  const updateDrag = (translationY: number): void => {
    'worklet';
    const current = drag.get();
    if (!current) return;
    const contentY = clampNumber(
      current.startViewportY + translationY + scrollOffset.get(),
      0,
      contentHeight - rowHeight,
    );
    const targetPosition = Math.round(contentY / rowHeight);
    drag.set({ ...current, translationY, contentY, targetPosition });
    if (targetPosition === current.targetPosition) return;
    visibleIds.set(moveItem(visibleIds.get(), current.targetPosition, targetPosition));
    scheduleOnRN(playHaptic, 'selection');
  };

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const current = drag.get();
    if (!current) return;
    const viewportY = current.startViewportY + current.translationY;
    const overshoot = viewportY - clampNumber(viewportY, 0, viewportHeight - rowHeight);
    if (overshoot === 0) return;
    const distance = clampNumber(overshoot / rowHeight, -1, 1) * MAX_SCROLL_SPEED * (timeSincePreviousFrame ?? 0);
    scrollOffset.set(clampNumber(scrollOffset.get() + distance, 0, Math.max(contentHeight - viewportHeight, 0)));
    scrollTo(scrollRef, 0, scrollOffset.get(), false);
    updateDrag(current.translationY);
  }, false);

  const reportDrag = (id: number | null): void => {
    edgeScroll.setActive(id !== null);
    onDragChange(id);
  };

  const createGesture = (id: number): PanGesture =>
    Gesture.Pan()
      .withTestId(`drag-${id}`)
      .minDistance(0)
      .onStart(() => {
        'worklet';
        if (drag.get()) return;
        const position = visibleIds.get().indexOf(id);
        const contentY = position * rowHeight;
        const startViewportY = contentY - scrollOffset.get();
        drag.set({ id, sourcePosition: position, targetPosition: position, startViewportY, translationY: 0, contentY });
        scheduleOnRN(reportDrag, id);
      })
      .onUpdate((event) => {
        'worklet';
        if (drag.get()?.id === id) updateDrag(event.translationY);
      })
      .onFinalize(() => {
        'worklet';
        const current = drag.get();
        if (current?.id !== id) return;
        drag.set(null);
        scheduleOnRN(onMove, current.sourcePosition, current.targetPosition);
        scheduleOnRN(reportDrag, null);
      });

  return { visibleIds, drag, createGesture };
}

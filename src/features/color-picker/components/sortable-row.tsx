import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/icon';
import { createStyles } from '@/components/use-theme';
import { TIMING } from '@/lib/motion';
import { RADIUS, SHADOW, SIZE, SPACING } from '@/lib/theme';
import { usePreventFling } from '@/lib/use-prevent-fling';

import type { DragSort } from '../use-drag-sort';

interface SortableRowProps {
  dragSort: DragSort;
  id: number;
  position: number;
  height: number;
  isDragged: boolean;
  children: ReactNode;
}

/** A row with a drag handle. Screen readers skip the handle, and reorder through the row's menu. */
export function SortableRow({ dragSort, id, position, height, isDragged, children }: SortableRowProps): ReactNode {
  const styles = useStyles();
  const { visibleIds, drag, createGesture } = dragSort;
  const handleRef = useRef<View>(null);
  usePreventFling(handleRef);
  // It stays null for every other row, so a pointer move restyles the dragged row only.
  const draggedY = useDerivedValue(() => {
    const current = drag.get();
    return current?.id === id ? current.contentY : null;
  });
  const positionStyle = useAnimatedStyle(() => {
    // A new row renders once before `visibleIds` holds it.
    const visiblePosition = visibleIds.get().indexOf(id);
    const restingY = (visiblePosition === -1 ? position : visiblePosition) * height;
    return { transform: [{ translateY: draggedY.get() ?? withTiming(restingY, TIMING.medium) }] };
  });
  return (
    <Animated.View role="listitem" style={[styles.row, { height }, isDragged && styles.dragged, positionStyle]}>
      <GestureDetector gesture={createGesture(id)}>
        <View ref={handleRef} testID={`drag-handle-${id}`} collapsable={false} style={styles.handle}>
          <Icon icon={GripVertical} color={isDragged ? 'accentText' : 'textMuted'} />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    top: 0,
    left: SPACING.tiny,
    right: SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
  },
  dragged: { zIndex: 1, backgroundColor: colors.surfaceRaised, boxShadow: SHADOW.raised },
  handle: {
    width: SIZE.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
}));

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { BeadSwatch } from '@/components/bead-swatch';
import { IconButton } from '@/components/icon-button';
import { type MenuItem, openMenu } from '@/components/overlays/menu';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Color } from '@/domain/color/types';
import { SIZE, SPACING } from '@/lib/theme';

import { useDragSort } from '../use-drag-sort';
import { useScaledHeight } from '../use-scaled-height';
import { SortableRow } from './sortable-row';

/** Rows mount in blocks of this size, with one block of margin on each side of the visible ones. */
const BLOCK_ROW_COUNT = 12;

interface SortableColorListProps {
  colors: readonly Color[];
  getDetail: (color: Color) => string;
  /** The last items of a color's menu, after those that edit and move it. */
  listActions: (color: Color) => readonly MenuItem[];
  onEdit: (color: Color) => void;
  /** Defaults to `onEdit`. */
  onPress?: (color: Color) => void;
  onMove: (sourcePosition: number, targetPosition: number) => void;
}

/** It windows its own rows, because FlatList and FlashList unmount or recycle a row that is dragged far. */
export function SortableColorList({
  colors,
  getDetail,
  listActions,
  onEdit,
  onPress,
  onMove,
}: SortableColorListProps): ReactNode {
  const rowHeight = useScaledHeight(SIZE.row);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [topBlock, setTopBlock] = useState(0);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const [measuredColorCount, setMeasuredColorCount] = useState(colors.length);
  const ids = colors.map((color) => color.index);
  const dragSort = useDragSort({
    ids,
    rowHeight,
    viewportHeight,
    scrollRef,
    scrollOffset,
    onMove,
    onDragChange: setDraggedIndex,
  });
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / rowHeight / BLOCK_ROW_COUNT),
    (block, previousBlock) => {
      if (block !== previousBlock) scheduleOnRN(setTopBlock, block);
    },
  );

  function revealAddedColors(): void {
    if (colors.length > measuredColorCount) scrollRef.current?.scrollToEnd();
    setMeasuredColorCount(colors.length);
  }

  function openColorMenu(color: Color, position: number): void {
    const isFirst = position === 0;
    const isLast = position === colors.length - 1;
    openMenu(color.name, [
      { label: 'Edit', icon: PencilLine, onPress: () => onEdit(color) },
      { label: 'Move to top', icon: ArrowUpToLine, isDisabled: isFirst, onPress: () => onMove(position, 0) },
      { label: 'Move up', icon: ArrowUp, isDisabled: isFirst, onPress: () => onMove(position, position - 1) },
      { label: 'Move down', icon: ArrowDown, isDisabled: isLast, onPress: () => onMove(position, position + 1) },
      ...listActions(color),
    ]);
  }

  const startPosition = (topBlock - 1) * BLOCK_ROW_COUNT;
  const endPosition = (topBlock + 2) * BLOCK_ROW_COUNT + viewportHeight / rowHeight;
  return (
    <Animated.ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      onScroll={handleScroll}
      scrollEventThrottle={1}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={revealAddedColors}
      style={styles.list}
    >
      <View role="list" aria-label="Colors" style={{ height: colors.length * rowHeight }}>
        {colors.map((color, position) => {
          const isDragged = color.index === draggedIndex;
          if (!isDragged && (position < startPosition || position > endPosition)) return null;
          return (
            <SortableRow
              key={color.index}
              dragSort={dragSort}
              id={color.index}
              position={position}
              height={rowHeight}
              isDragged={isDragged}
            >
              <Touchable
                label={`${color.name}: ${getDetail(color)}`}
                onPress={() => (onPress ?? onEdit)(color)}
                style={styles.color}
              >
                <BeadSwatch hex={color.hex} symbol={color.symbol} />
                <View style={styles.labels}>
                  <Text weight="medium" numberOfLines={1}>
                    {color.name}
                  </Text>
                  <Text variant="caption" color="textMuted" numberOfLines={1}>
                    {color.productCode ? `${getDetail(color)} · ${color.productCode}` : getDetail(color)}
                  </Text>
                </View>
              </Touchable>
              <IconButton
                icon={Ellipsis}
                label={`Actions for ${color.name}`}
                color="textMuted"
                onPress={() => openColorMenu(color, position)}
              />
            </SortableRow>
          );
        })}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1, marginVertical: SPACING.tiny },
  color: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  labels: { flex: 1 },
});

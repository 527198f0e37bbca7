import { type RefObject, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface ScrollOptions {
  /** The item to keep in view. */
  itemIndex: number;
  /** The size of every item along the list. */
  itemLength: number;
  isHorizontal: boolean;
}

type ScrollProps<Item> = Pick<
  FlatListProps<Item>,
  'horizontal' | 'getItemLayout' | 'onLayout' | 'onContentSizeChange' | 'onScroll'
> & {
  ref: RefObject<FlatList<Item> | null>;
};

/** Returns FlatList props that center the item at `itemIndex` if it is out of view when `itemIndex` or a size changes. */
export function useScrollToItem<Item>({ itemIndex, itemLength, isHorizontal }: ScrollOptions): ScrollProps<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportLength, setViewportLength] = useState(0);
  const [contentLength, setContentLength] = useState(0);
  const isMotionReduced = useReducedMotion();
  const itemStart = itemIndex * itemLength;
  // A list cannot scroll to a new item before its content has grown.
  const isLaidOut = viewportLength > 0 && itemStart + itemLength / 2 < contentLength;

  useEffect(() => {
    const visibleStart = itemStart - scrollOffsetRef.current;
    if (!isLaidOut || (visibleStart >= 0 && visibleStart + itemLength <= viewportLength)) return;
    const offset = Math.max(itemStart - (viewportLength - itemLength) / 2, 0);
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [itemStart, itemLength, viewportLength, isLaidOut, isMotionReduced]);

  return {
    ref: listRef,
    horizontal: isHorizontal,
    getItemLayout: (_, index) => ({ index, length: itemLength, offset: index * itemLength }),
    onLayout: ({ nativeEvent: { layout } }) => setViewportLength(isHorizontal ? layout.width : layout.height),
    onContentSizeChange: (width, height) => setContentLength(isHorizontal ? width : height),
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      scrollOffsetRef.current = isHorizontal ? contentOffset.x : contentOffset.y;
    },
  };
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Children, type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, RefreshControl, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { clampNumber } from '@/domain/math';
import { SPACING } from '@/lib/theme';

import { groupIntoRows } from './group-into-rows';
import { useTabBarClearance } from './screen/screen-scroll';
import { Skeleton } from './skeleton';
import { useTheme } from './use-theme';

const MIN_COLUMN_WIDTH = 200;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;
const CELL_PADDING = SPACING.gap / 2;
const SKELETON_ROW_COUNT = 3;

export function useColumnCount(): number {
  const { width } = useWindowDimensions();
  return clampNumber(Math.floor(width / MIN_COLUMN_WIDTH), MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
}

function getCellWidth(columnCount: number): ViewStyle {
  // Rounding down keeps the last column from wrapping.
  return { width: `${Math.floor(10_000 / columnCount) / 100}%` };
}

/** Returns the pull-to-refresh control of a list. It spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh: () => Promise<unknown>): FlashListProps<unknown>['refreshControl'] {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}

interface CardGridProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
  /** Selects the items that take a whole row. */
  isFullWidth?: (item: Item) => boolean;
  /** The grid scrolls to its top when this changes. */
  filterKey?: string;
  onRefresh: () => Promise<unknown>;
}

/** The virtualized grid of a tab, with more columns in a wider window. */
export function CardGrid<Item>({
  items,
  getKey,
  renderCard,
  isFullWidth,
  filterKey,
  onRefresh,
}: CardGridProps<Item>): ReactNode {
  const columnCount = useColumnCount();
  const paddingBottom = useTabBarClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item[]>>(null);
  // FlashList's `numColumns` overlaps two rows after cards of different heights change order.
  const rows = groupIntoRows(items, columnCount, (item) => isFullWidth?.(item) ?? false);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((item, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, getCellWidth(isFullWidth?.(item) ? 1 : columnCount)]}>
              {renderCard(item)}
            </View>
          ))}
        </View>
      )}
      keyExtractor={([firstItem]) => getKey(firstItem)}
      getItemType={([firstItem]) => (isFullWidth?.(firstItem) ? 'fullWidth' : 'cards')}
      // The default keeps the first visible card in position, which would hide a new card above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      // A browser reports every scroll as a drag, including the one caused by a search shortening the list.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

/** Lays out a few cards in the columns of a `CardGrid`, inside a padded parent. */
export function CardRows({ children }: { children: ReactNode }): ReactNode {
  const columnCount = useColumnCount();
  return (
    <View style={styles.rows}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, getCellWidth(columnCount)]}>{child}</View>
      ))}
    </View>
  );
}

export function CardGridSkeleton(): ReactNode {
  const columnCount = useColumnCount();
  return (
    <View style={styles.skeleton}>
      <CardRows>
        {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
          <Skeleton key={index} style={styles.skeletonCard} />
        ))}
      </CardRows>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  row: { flexDirection: 'row' },
  rows: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  skeleton: { flex: 1, paddingHorizontal: SPACING.gutter, paddingTop: CELL_PADDING, overflow: 'hidden' },
  skeletonCard: { aspectRatio: 0.82 },
});

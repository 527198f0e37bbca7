import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTabBarClearance } from '@/components/screen/screen-scroll';
import { Skeleton } from '@/components/skeleton';
import type { PatternSummary } from '@/data/records/read-records';
import { isPaidPlan } from '@/domain/plans/limits';
import { AdCard } from '@/features/plans';
import { SIZE, SPACING } from '@/lib/theme';
import { usePlan } from '@/stores/session';

import { PatternCard } from './pattern-card';

const MIN_COLUMN_WIDTH = 200;
const CELL_PADDING = SPACING.gap / 2;
const ROW_COUNT_BEFORE_AD = 2;
const SKELETON_ROW_COUNT = 3;

type GridItem = PatternSummary | 'ad';

function useColumnCount(): number {
  const { width } = useWindowDimensions();
  return Math.max(2, Math.floor(Math.min(width, SIZE.maxContentWidth - 1) / MIN_COLUMN_WIDTH));
}

function insertAd(summaries: PatternSummary[], adIndex: number): GridItem[] {
  return [...summaries.slice(0, adIndex), 'ad', ...summaries.slice(adIndex)];
}

function renderItem({ item }: { item: GridItem }): ReactElement {
  return <View style={styles.cell}>{item === 'ad' ? <AdCard /> : <PatternCard summary={item} />}</View>;
}

export function PatternGrid({ summaries }: { summaries: PatternSummary[] }): ReactNode {
  const columnCount = useColumnCount();
  const paddingBottom = useTabBarClearance();
  const items = isPaidPlan(usePlan()) ? summaries : insertAd(summaries, ROW_COUNT_BEFORE_AD * columnCount);
  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      renderItem={renderItem}
      keyExtractor={(item) => (item === 'ad' ? item : item.id)}
      getItemType={(item) => (item === 'ad' ? item : 'pattern')}
      overrideItemLayout={(layout, item) => {
        layout.span = item === 'ad' ? columnCount : 1;
      }}
      // The default keeps the first visible card in place, which would hide a new pattern above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

export function PatternGridSkeleton(): ReactNode {
  const columnCount = useColumnCount();
  return (
    <View style={[styles.content, styles.skeletonGrid]}>
      {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Skeleton style={styles.skeletonCard} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  skeletonGrid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  skeletonCard: { aspectRatio: 0.82 },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { createStyles } from '@/components/use-theme';
import type { Color } from '@/domain/color/types';
import type { WeaveRun } from '@/domain/weave/types';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';

import { RunRow } from './run-row';

interface RunListProps {
  runs: WeaveRun[];
  runIndex: number;
  colorsByIndex: Map<number, Color>;
  onSelectRun: (runIndex: number) => void;
}

/** A run with no more than this height cut off is still readable. */
const MAX_HIDDEN_HEIGHT = SIZE.row / 3;

function isScrolledToEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - layoutMeasurement.height - contentOffset.y <= MAX_HIDDEN_HEIGHT;
}

/** The dictation list of the current step. It keeps the current run in the middle of the view. */
export function RunList({ runs, runIndex, colorsByIndex, onSelectRun }: RunListProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<WeaveRun>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [runsScrolledToEnd, setRunsScrolledToEnd] = useState<WeaveRun[] | null>(null);
  // A list that is cut between two runs looks complete, and the weaver would drop the rest of the row.
  const hasHiddenRuns = runsScrolledToEnd !== runs && contentHeight - listHeight > MAX_HIDDEN_HEIGHT;
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (runIndex === 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    else void listRef.current?.scrollToIndex({ index: runIndex, viewPosition: 0.5, animated: !isMotionReduced });
  }, [runs, runIndex, listHeight, isMotionReduced]);

  if (runs.length === 0) {
    return (
      <View style={styles.empty}>
        <Text color="textMuted" align="center">
          There are no beads to pick up here.
        </Text>
      </View>
    );
  }
  return (
    <>
      <FlashList
        ref={listRef}
        data={runs}
        maintainVisibleContentPosition={{ disabled: true }}
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={(event) => setRunsScrolledToEnd(isScrolledToEnd(event.nativeEvent) ? runs : null)}
        onLoad={() => void listRef.current?.scrollToIndex({ index: runIndex, viewPosition: 0.5 })}
        renderItem={({ item, index }) => (
          <RunRow
            run={item}
            colorsByIndex={colorsByIndex}
            isDone={index < runIndex}
            isCurrent={index === runIndex}
            onPress={() => onSelectRun(index)}
          />
        )}
      />
      {hasHiddenRuns && (
        <View style={styles.moreBadge}>
          <Text variant="caption" weight="semibold" color="accentText" allowFontScaling={false}>
            More
          </Text>
          <Icon icon={ChevronDown} size={SIZE.iconSmall} color="accentText" />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  empty: { flex: 1, justifyContent: 'center', padding: SPACING.card },
  moreBadge: {
    position: 'absolute',
    right: SPACING.gap,
    bottom: SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingVertical: SPACING.tiny,
    paddingLeft: SPACING.gap,
    paddingRight: SPACING.small,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));

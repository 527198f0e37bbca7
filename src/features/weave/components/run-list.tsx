import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/text';
import type { Color } from '@/domain/color/types';
import type { WeaveRun } from '@/domain/weave/types';
import { SPACING } from '@/lib/theme';

import { RunRow } from './run-row';

interface RunListProps {
  runs: WeaveRun[];
  runIndex: number;
  colorsByIndex: Map<number, Color>;
  onSelectRun: (runIndex: number) => void;
}

/** The dictation list of one step. It keeps the current run in the middle of the view. */
export function RunList({ runs, runIndex, colorsByIndex, onSelectRun }: RunListProps): ReactNode {
  const listRef = useRef<FlashListRef<WeaveRun>>(null);
  const [listHeight, setListHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: runIndex, viewPosition: 0.5, animated: !isMotionReduced });
  }, [runIndex, listHeight, isMotionReduced]);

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
    <FlashList
      ref={listRef}
      data={runs}
      maintainVisibleContentPosition={{ disabled: true }}
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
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
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, justifyContent: 'center', padding: SPACING.card },
});

import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { CanvasPanel } from '@/components/canvas-panel';
import { ListRow } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { Stepper } from '@/components/stepper';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import type { Direction } from '@/domain/editor/selection/mirror';
import {
  planRepeat,
  type RepeatAdjustment,
  type RepeatOptions,
  suggestRepeatDirection,
} from '@/domain/editor/selection/repeat';
import { getSelectionRect, type Selection } from '@/domain/editor/selection/selection';
import { deselectAll } from '@/domain/editor/selection/selection-commands';
import type { Editor } from '@/domain/editor/types';
import type { GridLayout } from '@/domain/grid/grid-layout';
import type { GridRect } from '@/domain/grid/positions';
import { MAX_GRID_SIZE } from '@/domain/pattern/types';
import { SPACING } from '@/lib/theme';
import { usePatternPreview } from '@/rendering/grid/use-pattern-preview';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

const DEFAULT_COPY_COUNT = 2;
const DIRECTION_OPTIONS = [
  { value: 'vertical', label: 'Down' },
  { value: 'horizontal', label: 'Across' },
] as const;
const EXTENT_OPTIONS = [
  { value: true, label: 'To edges' },
  { value: false, label: 'Copies' },
] as const;

/** Returns the area of the selection and its first copies. */
function getPreviewRect(layout: GridLayout, selection: Selection, direction: Direction): GridRect {
  const extendEnd = (start: number, end: number, lineCount: number): number =>
    Math.min(end + DEFAULT_COPY_COUNT * (end - start + 2), 2 * lineCount - 1);
  const { left, top, right, bottom } = selection;
  return getSelectionRect(
    layout,
    direction === 'vertical'
      ? { ...selection, bottom: extendEnd(top, bottom, layout.height) }
      : { ...selection, right: extendEnd(left, right, layout.width) },
  );
}

function describeAdjustment(adjustment: RepeatAdjustment, direction: Direction): string {
  const line = direction === 'horizontal' ? 'column' : 'row';
  return {
    overlapped: `Copies share a ${line}`,
    spaced: 'Gap widened to line up',
    staggered: 'Every other copy is offset',
  }[adjustment];
}

interface RepeatPanelProps {
  editor: Editor;
  controller: ViewportController;
  selection: Selection;
  onClose: () => void;
}

export function RepeatPanel({ editor, controller, selection, onClose }: RepeatPanelProps): ReactNode {
  const pattern = useStore(editor.store, (state) => state.pattern);
  const layout = useStore(editor.store, (state) => state.layout);
  const [options, setOptions] = useState<RepeatOptions>({
    direction: suggestRepeatDirection(layout, selection),
    copyCount: 'toEdges',
    gap: 0,
    isAlternating: false,
    isStaggered: false,
  });
  const updateOptions = (change: Partial<RepeatOptions>): void => setOptions({ ...options, ...change });

  const {
    pattern: result,
    adjustment,
    canStagger,
  } = useMemo(() => planRepeat(pattern, layout, selection, options), [pattern, layout, selection, options]);
  const hasChanges = result.cells.some((colorIndex, index) => colorIndex !== pattern.cells[index]);
  const status = hasChanges ? adjustment && describeAdjustment(adjustment, options.direction) : 'Adds no beads';
  const crossesOffsetLines = layout.offsetLines === (options.direction === 'horizontal' ? 'columns' : 'rows');
  usePatternPreview(editor, result);

  useEffect(() => {
    controller.showRect(getPreviewRect(layout, selection, options.direction));
  }, [controller, layout, selection, options.direction]);

  function applyRepeat(): void {
    editor.applyEdit(() => result);
    deselectAll(editor);
    onClose();
  }

  return (
    <CanvasPanel
      title="Repeat"
      status={
        status && (
          <Text variant="caption" color="textMuted">
            {status}
          </Text>
        )
      }
      actions={
        <>
          <Button variant="plain" label="Cancel" onPress={onClose} />
          <Button isCompact label="Apply" onPress={applyRepeat} />
        </>
      }
    >
      <View style={styles.choices}>
        <SegmentedControl<Direction>
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={options.direction}
          onChange={(direction) => updateOptions({ direction })}
          style={styles.choice}
        />
        <SegmentedControl<boolean>
          label="How far"
          options={EXTENT_OPTIONS}
          value={options.copyCount === 'toEdges'}
          onChange={(isToEdges) => updateOptions({ copyCount: isToEdges ? 'toEdges' : DEFAULT_COPY_COUNT })}
          style={styles.choice}
        />
      </View>
      <View>
        {options.copyCount !== 'toEdges' && (
          <ListRow label="Copies">
            <Stepper
              label="Copies"
              min={1}
              max={MAX_GRID_SIZE - 1}
              value={options.copyCount}
              onChange={(copyCount) => updateOptions({ copyCount })}
            />
          </ListRow>
        )}
        <ListRow label="Gap" detail="Beads between copies">
          <Stepper
            label="Gap"
            min={0}
            max={MAX_GRID_SIZE - 1}
            value={options.gap}
            onChange={(gap) => updateOptions({ gap })}
          />
        </ListRow>
        <SwitchRow
          label="Mirror every other copy"
          value={options.isAlternating}
          onChange={(isAlternating) => updateOptions({ isAlternating })}
        />
        {crossesOffsetLines && (
          <SwitchRow
            label="Stagger copies"
            detail={canStagger ? 'Exact gap, every other copy offset' : 'These copies already line up'}
            isDisabled={!canStagger}
            value={options.isStaggered}
            onChange={(isStaggered) => updateOptions({ isStaggered })}
          />
        )}
      </View>
    </CanvasPanel>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: SPACING.small },
  choice: { flexGrow: 1, flexShrink: 1 },
});

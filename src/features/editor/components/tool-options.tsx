import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/chip';
import type { Editor, ToolId } from '@/domain/editor/types';
import { SPACING } from '@/lib/theme';

interface ToolOption {
  label: string;
  field: 'isFillGlobal' | 'isRectangleFilled';
  offLabel: string;
  onLabel: string;
}

const TOOL_OPTIONS: Partial<Record<ToolId, ToolOption>> = {
  fill: { label: 'Beads to fill', field: 'isFillGlobal', offLabel: 'One area', onLabel: 'Everywhere' },
  rectangle: { label: 'Rectangle style', field: 'isRectangleFilled', offLabel: 'Outline', onLabel: 'Filled' },
};

export function useHasToolOptions(editor: Editor): boolean {
  return useStore(editor.store, (state) => state.toolId in TOOL_OPTIONS);
}

/** The two modes of the current tool, if it has any. */
export function ToolOptions({ editor }: { editor: Editor }): ReactNode {
  const option = useStore(editor.store, (state) => TOOL_OPTIONS[state.toolId]);
  const currentValue = useStore(editor.store, (state) => option && state[option.field]);
  if (!option) return null;
  return (
    <View role="radiogroup" aria-label={option.label} style={styles.row}>
      {[false, true].map((value) => (
        <Chip
          key={String(value)}
          role="radio"
          label={value ? option.onLabel : option.offLabel}
          isSelected={value === currentValue}
          onPress={() => editor.store.setState({ [option.field]: value })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center', flexDirection: 'row', gap: SPACING.small },
});

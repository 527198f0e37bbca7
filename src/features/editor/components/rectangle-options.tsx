import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/chip';
import type { Editor } from '@/domain/editor/types';
import { SPACING } from '@/lib/theme';

export function RectangleOptions({ editor }: { editor: Editor }): ReactNode {
  const isFilled = useStore(editor.store, (state) => state.isRectangleFilled);
  return (
    <View role="radiogroup" aria-label="Rectangle style" style={styles.row}>
      <Chip
        role="radio"
        label="Outline"
        isSelected={!isFilled}
        onPress={() => editor.store.setState({ isRectangleFilled: false })}
      />
      <Chip
        role="radio"
        label="Filled"
        isSelected={isFilled}
        onPress={() => editor.store.setState({ isRectangleFilled: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center', flexDirection: 'row', gap: SPACING.small },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme';

import { Text } from './text';

const MAX_FONT_SCALE = 1.2;

/** One figure under its label. Several share a row in a card. */
export function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="subheading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, gap: SPACING.tiny },
});

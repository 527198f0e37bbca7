/** The compact fields of the shape pages, which must leave most of a small screen to the canvas. */
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { SPACING } from '@/lib/theme';

/** Two fields side by side. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function StepperField({ detail, ...props }: ComponentProps<typeof Stepper> & { detail?: string }): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="medium">
        {props.label}
        {detail ? <Text variant="caption" color="textMuted">{` · ${detail}`}</Text> : null}
      </Text>
      <Stepper {...props} />
    </View>
  );
}

export function Hint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  field: { flex: 1, gap: SPACING.tiny },
});

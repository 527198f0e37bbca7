import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import { SPACING } from '@/lib/theme';

import type { NewPatternForm } from '../use-new-pattern-form';

/** A bracelet of 16.3 cm counts as one of 16.5 cm. */
const LENGTH_TOLERANCE = 0.015;

interface LengthRowProps {
  form: NewPatternForm;
  label: string;
  options: { label: string; height: number }[];
}

/** Shortcuts that set the height to a common length. */
export function LengthRow({ form, label, options }: LengthRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(({ label: optionLabel, height }) => (
          <Chip
            key={optionLabel}
            role="radio"
            label={optionLabel}
            isSelected={Math.abs(form.values.settings.height / height - 1) < LENGTH_TOLERANCE}
            onPress={() => form.changeSettings({ height })}
            style={styles.chip}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.small,
  },
  label: { flexGrow: 1 },
  options: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  chip: { paddingHorizontal: SPACING.gap },
});

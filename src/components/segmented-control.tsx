import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { applyOpacity, RADIUS, SHADOW, SIZE, SPACING } from '@/lib/theme';

import { Text } from './text';
import { Touchable } from './touchable';
import { createStyles } from './use-theme';

const SEGMENT_INSET = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                weight="medium"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: applyOpacity(colors.text, 0.06) },
  target: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.target, minWidth: SIZE.target, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap - SEGMENT_INSET,
    borderRadius: RADIUS.control - SEGMENT_INSET,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.surfaceRaised, borderColor: colors.border, boxShadow: SHADOW.resting },
}));

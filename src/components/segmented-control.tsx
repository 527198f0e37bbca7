import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { applyOpacity, RADIUS, SHADOW, SIZE, SPACING } from '@/lib/theme';

import { Text } from './text';
import { Touchable } from './touchable';
import { createStyles } from './use-theme';

const SEGMENT_INSET = 3;
const MAX_FONT_SCALE = 1.2;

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
              <View style={styles.spacer} />
              <Text
                weight="medium"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
              <View style={styles.spacer} />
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - SEGMENT_INSET,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 0 },
  // Unlike padding, a spacer shrinks to make room for a larger label.
  spacer: { flexShrink: 1, width: SPACING.gap - SEGMENT_INSET },
  selected: { backgroundColor: colors.surfaceRaised, borderColor: colors.border, boxShadow: SHADOW.resting },
}));

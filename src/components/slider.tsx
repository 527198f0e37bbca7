import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '@/domain/math';
import { SIZE } from '@/lib/theme';

import { Text } from './text';
import { useArrowKeys } from './use-arrow-keys';
import { useTheme } from './use-theme';

interface SliderProps {
  label: string;
  /** `value` as the user reads it, such as "50%". */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  onRelease?: (value: number) => void;
}

export function Slider({ label, valueText, value, min, max, step = 1, onChange, onRelease }: SliderProps): ReactNode {
  const { colors } = useTheme();
  const focusProps = useArrowKeys(({ x, y }) => {
    const newValue = clampNumber(value + (x + y) * step, min, max);
    onChange(newValue);
    onRelease?.(newValue);
  });
  return (
    <View>
      {/* On iOS the slider's label stays on a wrapper that VoiceOver skips, so it reads this row instead. */}
      <View accessible style={styles.labels}>
        <Text weight="medium">{label}</Text>
        <Text color="textMuted">{valueText}</Text>
      </View>
      <NativeSlider
        {...focusProps}
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onRelease}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: SIZE.target },
});

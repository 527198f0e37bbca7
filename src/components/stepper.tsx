import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { clampNumber } from '@/domain/math';
import { scaleTextStyle } from '@/lib/font-scale';
import { RADIUS, SIZE } from '@/lib/theme';

import { IconButton } from './icon-button';
import { getTextStyle, Text } from './text';
import { getSelectionProps } from './text-field';
import { createStyles, useTheme } from './use-theme';

const MAX_FONT_SCALE = 1.3;

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Receives whole numbers from `min` to `max` only. */
  onChange: (value: number) => void;
  /**
   * Receives any other typed value (NaN for text), for a form that shows its own error.
   * Without it the stepper shows the range, and restores `value` on blur.
   */
  onInvalidInput?: (value: number) => void;
}

export function Stepper({ label, value, min, max, step = 1, onChange, onInvalidInput }: StepperProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [previousValue, setPreviousValue] = useState(value);

  // Another control can set the value while this field keeps the focus.
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (typedText !== null && !Object.is(parseNumber(typedText), value)) setTypedText(null);
  }

  function isInRange(candidate: number): boolean {
    return Number.isInteger(candidate) && candidate >= min && candidate <= max;
  }

  function handleChangeText(text: string): void {
    setTypedText(text);
    const typedValue = parseNumber(text);
    if (isInRange(typedValue)) onChange(typedValue);
    else onInvalidInput?.(typedValue);
  }

  function addStep(delta: number): void {
    setTypedText(null);
    onChange(Number.isNaN(value) ? min : clampNumber(Math.round(value) + delta, min, max));
  }

  const isInvalid = !isInRange(typedText === null ? value : parseNumber(typedText));
  return (
    <View>
      <View style={styles.track}>
        <IconButton
          icon={Minus}
          color="textMuted"
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= min}
          onPress={() => addStep(-step)}
        />
        <TextInput
          aria-label={label}
          value={typedText ?? (Number.isNaN(value) ? '' : String(value))}
          onChangeText={handleChangeText}
          onBlur={() => setTypedText(null)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...getSelectionProps(colors.accent)}
          style={scaleTextStyle([styles.input, isInvalid && styles.invalid], MAX_FONT_SCALE)}
        />
        <IconButton
          icon={Plus}
          color="textMuted"
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= max}
          onPress={() => addStep(step)}
        />
      </View>
      {isInvalid && !onInvalidInput && (
        <Text role="alert" variant="caption" color="danger" align="center">{`From ${min} to ${max}`}</Text>
      )}
    </View>
  );
}

function parseNumber(text: string): number {
  return text.trim() === '' ? NaN : Number(text);
}

const { fontFamily, fontSize } = getTextStyle('input', 'semibold');

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    width: SIZE.target + 4,
    height: SIZE.target,
    padding: 0,
    borderRadius: RADIUS.control,
    textAlign: 'center',
    color: colors.text,
    outlineColor: colors.accent,
    fontFamily,
    fontSize,
  },
  invalid: { color: colors.danger },
}));

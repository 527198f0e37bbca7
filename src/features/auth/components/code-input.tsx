import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/text';
import { createStyles, useTheme } from '@/components/use-theme';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '@/lib/theme';

import { CODE_LENGTH, parseCodeInput } from '../credentials';

/** iOS delivers no touches to a view whose opacity is below 0.01. */
const HIDDEN_INPUT_OPACITY = 0.02;

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One box for each digit, under an invisible text input that takes typing, pasting and autofill. */
export function CodeInput({ code, onChange, onSubmit }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === CODE_LENGTH / 2 && styles.groupStart,
              index < code.length && styles.filled,
              isFocused && index === code.length && styles.active,
            ]}
          >
            <Text variant="heading">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        value={code}
        selection={{ start: code.length, end: code.length }}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: SPACING.tiny },
  box: {
    flex: 1,
    height: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  groupStart: { marginLeft: SPACING.small },
  filled: { backgroundColor: colors.surfaceMuted },
  active: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentMuted },
  // Safari zooms the page to an input whose font is smaller than 16 px.
  input: {
    opacity: HIDDEN_INPUT_OPACITY,
    color: 'transparent',
    fontSize: TYPOGRAPHY.input.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

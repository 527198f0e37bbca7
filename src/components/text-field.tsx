import { type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { scaleTextStyle } from '@/lib/font-scale';
import { applyOpacity, MAX_FONT_SCALES, SIZE, SPACING } from '@/lib/theme';

import { getTextStyle, Text, type TextVariant } from './text';
import { createStyles, useTheme } from './use-theme';

const SELECTION_OPACITY = 0.4;

/** Android paints the selection in the exact color, behind which text would be hard to read. iOS fades it itself. */
export function getSelectionProps(color: string): TextInputProps {
  if (Platform.OS !== 'android') return { selectionColor: color };
  return { selectionColor: applyOpacity(color, SELECTION_OPACITY), cursorColor: color, selectionHandleColor: color };
}

interface ThemedTextInputProps extends Omit<TextInputProps, 'style'> {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A text input without a label or border. It fills the rest of its row. */
export function ThemedTextInput({ variant = 'input', ...props }: ThemedTextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle(variant);
  return (
    <TextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      placeholderTextColor={colors.textMuted}
      {...getSelectionProps(colors.accent)}
      {...props}
      style={scaleTextStyle([styles.input, { fontFamily, fontSize }], MAX_FONT_SCALES[variant])}
    />
  );
}

export interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** A control at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({ label, error, hint, trailing, onFocus, onBlur, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={[styles.underline, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <ThemedTextInput
          aria-label={label}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.message}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  underline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    paddingBottom: 1,
    borderColor: colors.borderStrong,
  },
  focused: { borderBottomWidth: 2, paddingBottom: 0, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  message: { marginTop: SPACING.tiny },
}));

import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorToken, RADIUS, SHADOW, SIZE, SPACING } from '@/lib/theme';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';
import { createStyles, useTheme } from './use-theme';

export type ButtonVariant = 'primary' | 'secondary' | 'success' | 'danger' | 'plain';

const CONTENT_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'textInverse',
  secondary: 'text',
  success: 'textInverse',
  danger: 'textInverse',
  plain: 'accentText',
};

interface ButtonProps extends Pick<TouchableProps, 'label' | 'onPress' | 'isDisabled' | 'isBusy' | 'style'> {
  icon?: IconComponent;
  variant?: ButtonVariant;
  /** A 44 pt pill, for headers and cards. */
  isCompact?: boolean;
}

export function Button({ icon, variant = 'primary', isCompact = false, style, ...props }: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isPlain = variant === 'plain';
  return (
    <Touchable {...props} style={[styles.base, isCompact && styles.compact, styles[variant], style]}>
      {props.isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !props.isBusy && <Icon icon={icon} size={SIZE.iconSmall} color={color} />}
      <Text
        variant={isPlain ? 'body' : 'button'}
        weight={isPlain ? 'medium' : undefined}
        color={color}
        align="center"
        style={styles.label}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  base: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: SIZE.target, paddingHorizontal: SPACING.gutter, borderRadius: RADIUS.round },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.text, boxShadow: SHADOW.resting },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  success: { backgroundColor: colors.success, boxShadow: SHADOW.resting },
  danger: { backgroundColor: colors.danger, boxShadow: SHADOW.resting },
  plain: { minHeight: SIZE.target, paddingHorizontal: SPACING.gap },
}));

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme';

import { createStyles } from '../use-theme';

interface ScreenFooterProps extends ViewProps {
  /** Separates the footer from content that scrolls under its top edge. */
  hasDivider?: boolean;
}

/** Keeps the main action at the bottom of the screen, above the home indicator. */
export function ScreenFooter({ hasDivider = true, style, ...props }: ScreenFooterProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  return <View {...props} style={[styles.footer, hasDivider && styles.divider, { paddingBottom }, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '@/lib/theme';

import { createStyles } from './use-theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.card, style]} />;
}

/** A fully round row of controls. */
export function FloatingBar({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.bar, style]} />;
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border, boxShadow: SHADOW.resting },
  card: { borderRadius: RADIUS.card, padding: SPACING.card },
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.round, padding: SPACING.tiny },
  divider: { height: 1, backgroundColor: colors.border },
}));

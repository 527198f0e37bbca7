import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme';

export const CONTROLS_COLUMN_WIDTH = 380;

interface SplitLayoutProps {
  /** It fills its column with `flex: 1`. Without it, the controls take the whole width. */
  picture: ReactNode;
  children: ReactNode;
}

/** The body of a screen that has room for a picture beside its controls. */
export function SplitLayout({ picture, children }: SplitLayoutProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  return (
    <View style={styles.row}>
      {picture ? <View style={[styles.picture, { paddingBottom }]}>{picture}</View> : null}
      <View style={picture ? styles.sideColumn : styles.onlyColumn}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  picture: { flex: 1, paddingLeft: SPACING.gutter, paddingTop: SPACING.tiny },
  sideColumn: { width: CONTROLS_COLUMN_WIDTH },
  onlyColumn: { flex: 1 },
});

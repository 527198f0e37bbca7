import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { useWindowClass } from '@/components/use-window-class';
import { SIZE, SPACING } from '@/lib/theme';

interface StepLayoutProps {
  title: string;
  subtitle: string;
  onBack: () => void;
  picture: ReactNode;
  /** In a portrait window, the height of the controls relative to the picture's. By default they take what they need. */
  controlsFlex?: number;
  /** The controls, ending in a `ScreenFooter`. */
  children: ReactNode;
}

/** A picture above its controls, or beside them in a landscape window. */
export function StepLayout({ picture, controlsFlex, children, ...headerProps }: StepLayoutProps): ReactNode {
  const { isWide, isShort } = useWindowClass();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  const { width, height } = useWindowDimensions();
  const isRow = isShort || (isWide && width > height);
  return (
    <Screen width="wide">
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, isRow && styles.row]}>
        <View style={[styles.picture, isRow && { paddingRight: 0, paddingBottom }]}>{picture}</View>
        <View style={isRow ? styles.sideControls : [styles.lowerControls, { flex: controlsFlex }]}>{children}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  picture: {
    flex: 1,
    paddingTop: SPACING.tiny,
    paddingRight: SPACING.gutter,
    paddingBottom: SPACING.small,
    paddingLeft: SPACING.gutter,
  },
  lowerControls: { width: '100%', maxWidth: SIZE.maxFormWidth, alignSelf: 'center' },
  sideControls: { width: '46%', maxWidth: SIZE.maxDialogWidth },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const { isLandscape } = useWindowClass();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  return (
    <Screen width={isLandscape ? 'wide' : 'form'}>
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, isLandscape && styles.row]}>
        <View style={[styles.picture, isLandscape && { paddingRight: 0, paddingBottom }]}>{picture}</View>
        <View style={isLandscape ? styles.sideControls : { flex: controlsFlex }}>{children}</View>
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
  sideControls: { width: '46%', maxWidth: SIZE.maxDialogWidth },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '@/lib/theme';

import { useWindowClass } from '../use-window-class';

const MIN_PICTURE_HEIGHT = 180;

/** The body of a screen whose `picture` takes all free space, with its details below or, in landscape, beside it. */
export function PictureLayout({ picture, children }: { picture: ReactNode; children: ReactNode }): ReactNode {
  const { isLandscape } = useWindowClass();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  return (
    <View style={[styles.fill, isLandscape && styles.columns]}>
      <View style={[styles.picture, isLandscape && { paddingRight: 0, paddingBottom }]}>{picture}</View>
      <ScrollView
        alwaysBounceVertical={false}
        style={isLandscape ? styles.sidePane : styles.bottomPane}
        contentContainerStyle={[
          styles.details,
          isLandscape ? styles.besidePicture : styles.belowPicture,
          { paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  picture: { flex: 1, minHeight: MIN_PICTURE_HEIGHT, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
  bottomPane: { flexGrow: 0 },
  sidePane: { flex: 1, maxWidth: SIZE.maxDialogWidth },
  details: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
  besidePicture: { flexGrow: 1, justifyContent: 'center' },
  belowPicture: { paddingTop: SPACING.gap },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoFailureNotice, PhotoSourceButtons, usePhotoPicker } from '@/components/photo-picker';
import { Screen } from '@/components/screen/screen';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenHeader } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import type { Photo } from '@/lib/photo';
import { SIZE, SPACING } from '@/lib/theme';

import { SourceIllustration } from './source-illustration';

export function SourceStep({ onPick }: { onPick: (photo: Photo) => void }): ReactNode {
  const picker = usePhotoPicker(onPick);
  const { isShort } = useWindowClass();
  return (
    <Screen>
      <ScreenHeader title="From photo" subtitle="Step 1 of 3" />
      <ScreenScroll contentContainerStyle={[styles.content, isShort && styles.row]}>
        <View style={[styles.illustration, isShort && styles.smallIllustration]}>
          <SourceIllustration />
        </View>
        <View style={styles.text}>
          <Text role="heading" aria-level={2} variant="heading" align="center">
            Turn a picture into beads
          </Text>
          <Text color="textMuted" align="center">
            Bold shapes and clear colors work best. It all happens on this device, even offline.
          </Text>
        </View>
      </ScreenScroll>
      <ScreenFooter hasDivider={false}>
        {picker.failure && <PhotoFailureNotice failure={picker.failure} />}
        <PhotoSourceButtons picker={picker} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.card },
  row: { flexDirection: 'row' },
  illustration: { width: '100%', maxWidth: SIZE.maxDialogWidth },
  smallIllustration: { width: '30%' },
  text: { flexShrink: 1, maxWidth: SIZE.maxDialogWidth, gap: SPACING.small, paddingHorizontal: SPACING.gutter },
});

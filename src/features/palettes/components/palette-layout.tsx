import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { SplitLayout } from '@/components/screen/split-layout';
import { useWindowClass } from '@/components/use-window-class';
import type { Color } from '@/domain/color/types';
import { RADIUS, SPACING } from '@/lib/theme';

import { PaletteSample } from './palette-sample';

const BANNER_SIZE = { columnCount: 28, rowCount: 5 };
const BANNER_ASPECT_RATIO = 5;
const SIDE_SAMPLE_SIZE = { columnCount: 28, rowCount: 24 };

interface PaletteLayoutProps {
  colors: readonly Color[];
  footer: ReactNode;
  /** The list of `colors`. */
  children: ReactNode;
}

/** The body of a palette's screen: a woven sample of `colors` above their list, or beside it in a wide window. */
export function PaletteLayout({ colors, footer, children }: PaletteLayoutProps): ReactNode {
  const { isWide, isShort } = useWindowClass();
  const sideSample = (isWide || isShort) && (
    <Card style={[styles.card, styles.fill]}>
      <View style={[styles.clip, styles.fill]}>
        <PaletteSample colors={colors} size={SIDE_SAMPLE_SIZE} />
      </View>
    </Card>
  );
  return (
    <SplitLayout picture={sideSample}>
      <View style={styles.body}>
        <Card style={styles.card}>
          <View style={styles.clip}>
            {!sideSample && (
              <View style={styles.banner}>
                <PaletteSample colors={colors} size={BANNER_SIZE} />
              </View>
            )}
            {children}
          </View>
        </Card>
      </View>
      <ScreenFooter hasDivider={false}>{footer}</ScreenFooter>
    </SplitLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  body: { flex: 1, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
  card: { flexShrink: 1, padding: 0 },
  clip: { flexShrink: 1, borderRadius: RADIUS.card - 1, overflow: 'hidden' },
  banner: { aspectRatio: BANNER_ASPECT_RATIO },
});

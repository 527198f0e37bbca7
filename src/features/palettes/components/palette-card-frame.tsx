import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { useWindowClass } from '@/components/use-window-class';
import type { Color } from '@/domain/color/types';
import { RADIUS, SPACING } from '@/lib/theme';

import { PaletteSample } from './palette-sample';

const SAMPLE_SIZE = { columnCount: 28, rowCount: 5 };
const SAMPLE_ASPECT_RATIO = 5;

/** The body of a palette's screen: a woven sample of `colors` above their list. */
export function PaletteCardFrame({ colors, children }: { colors: readonly Color[]; children: ReactNode }): ReactNode {
  const { isShort } = useWindowClass();
  return (
    <View style={styles.body}>
      <Card style={styles.card}>
        <View style={styles.clip}>
          {!isShort && (
            <View style={styles.sample}>
              <PaletteSample colors={colors} size={SAMPLE_SIZE} />
            </View>
          )}
          {children}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
  card: { flexShrink: 1, padding: 0 },
  clip: { flexShrink: 1, borderRadius: RADIUS.card - 1, overflow: 'hidden' },
  sample: { aspectRatio: SAMPLE_ASPECT_RATIO },
});

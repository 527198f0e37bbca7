import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { createDesignPattern } from '@/domain/presets/designs';
import { SPACING } from '@/lib/theme';
import { PiecePicture } from '@/rendering/piece/piece-picture';

/** The artwork is laid out at this size and scaled down, so that the keyboard causes no new render of the collar. */
const ARTWORK_SIZE = { width: 600, height: 520 };
const WORDMARK_FONT_SIZE = 68;
/** How far the center of the neck opening lies above the center of the collar. */
const OPENING_OFFSET = 50;
/** Above the form, the collar may be this much wider than the screen, so that its tips run off both edges. */
const MAX_WIDTH_RATIO = 1.14;
const MIN_COLLAR_HEIGHT = 170;
const MIN_TAGLINE_SCALE = 0.5;
const MIN_WORDMARK_HEIGHT = 48;

function Wordmark({ fontSize }: { fontSize?: number }): ReactNode {
  const style = fontSize === undefined ? undefined : { fontSize, lineHeight: fontSize * 1.2 };
  return (
    <Text variant="title" allowFontScaling={false} style={style}>
      Picot
      <Text variant="title" color="accent" allowFontScaling={false} style={style}>
        .
      </Text>
    </Text>
  );
}

/** A beaded collar around the wordmark. It fits the space that the form leaves, down to the wordmark alone. */
export function SignInArtwork({ isBesideForm }: { isBesideForm: boolean }): ReactNode {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const maxWidth = isBesideForm ? width : width * MAX_WIDTH_RATIO;
  const scale = Math.min(1, maxWidth / ARTWORK_SIZE.width, (height - SPACING.gutter) / ARTWORK_SIZE.height);
  return (
    <View
      accessible
      role="img"
      aria-label="Picot, bead by bead"
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.centered, styles.frame, !isBesideForm && styles.frameAboveForm]}
    >
      {height >= MIN_COLLAR_HEIGHT ? (
        <View style={[styles.centered, styles.artwork, { transform: [{ scale }] }]}>
          <PiecePicture pattern={createDesignPattern('poppy-collar')} style={StyleSheet.absoluteFill} />
          <View style={styles.opening}>
            <Wordmark fontSize={WORDMARK_FONT_SIZE} />
            {scale >= MIN_TAGLINE_SCALE && (
              <Text variant="large" weight="regular" color="textMuted" allowFontScaling={false}>
                bead by bead
              </Text>
            )}
          </View>
        </View>
      ) : (
        <View style={styles.detached}>{height >= MIN_WORDMARK_HEIGHT && <Wordmark />}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { flexGrow: 1 },
  frameAboveForm: { maxHeight: ARTWORK_SIZE.height + 2 * SPACING.card },
  detached: { position: 'absolute' },
  artwork: { position: 'absolute', ...ARTWORK_SIZE, pointerEvents: 'none' },
  opening: { alignItems: 'center', top: -OPENING_OFFSET },
});

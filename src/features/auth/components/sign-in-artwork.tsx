import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/text';
import { createDesignPattern } from '@/domain/presets/designs';
import { PiecePicture } from '@/rendering/piece/piece-picture';

/** The artwork is laid out at this size and scaled down, so that the keyboard causes no new render of the collar. */
const ARTWORK_SIZE = { width: 600, height: 480 };
const WORDMARK_FONT_SIZE = 66;
/** The collar may be this much wider than the screen, as its tips run off both edges. */
const MAX_WIDTH_RATIO = 1.1;
const MIN_COLLAR_HEIGHT = 170;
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
export function SignInArtwork({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const scale = Math.min(1, (width * MAX_WIDTH_RATIO) / ARTWORK_SIZE.width, height / ARTWORK_SIZE.height);
  return (
    <View
      accessible
      role="img"
      aria-label="Picot, bead by bead"
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.centered, style]}
    >
      {height >= MIN_COLLAR_HEIGHT ? (
        <View style={[styles.centered, styles.artwork, { transform: [{ scale }] }]}>
          <PiecePicture pattern={createDesignPattern('poppy-collar')} style={StyleSheet.absoluteFill} />
          <View style={styles.opening}>
            <Wordmark fontSize={WORDMARK_FONT_SIZE} />
            <Text variant="large" weight="regular" color="textMuted" allowFontScaling={false}>
              bead by bead
            </Text>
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
  detached: { position: 'absolute' },
  artwork: { position: 'absolute', ...ARTWORK_SIZE, pointerEvents: 'none' },
  opening: { alignItems: 'center', marginBottom: 100 },
});

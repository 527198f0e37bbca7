import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createDesignPattern } from '@/domain/presets/designs';
import { SPACING } from '@/lib/theme';

import { usePieceBackdrop } from './piece-backdrop';
import { PiecePicture } from './piece-picture';

/** A ready-made design on its backdrop. `style` gives it its size. */
export function DesignPicture({ designId, style }: { designId: string; style: StyleProp<ViewStyle> }): ReactNode {
  const pattern = createDesignPattern(designId);
  const backgroundColor = usePieceBackdrop(pattern.pieceType);
  return (
    <View style={[{ backgroundColor }, style]}>
      <PiecePicture pattern={pattern} style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, margin: SPACING.tiny },
});

import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import type { PieceFraming } from '@/domain/piece/types';
import { usePieceBackdrop } from '@/rendering/piece/piece-backdrop';
import { PiecePicture } from '@/rendering/piece/piece-picture';

import type { NewPatternValues } from '../form-values';
import { useLivePiece } from '../use-live-piece';

const PICTURE_MARGIN = 0.04;

interface LivePieceProps {
  values: NewPatternValues;
  framing: PieceFraming;
  style: StyleProp<ViewStyle>;
}

export function LivePiece({ values: { settings, designId }, framing, style }: LivePieceProps): ReactNode {
  const piece = useLivePiece(settings, designId);
  const backgroundColor = usePieceBackdrop(settings.pieceType);
  return (
    <View
      accessible
      role="img"
      aria-label={`${PIECE_TYPE_LABELS[settings.pieceType]} preview`}
      style={[styles.frame, { backgroundColor }, style]}
    >
      {piece && (
        <PiecePicture
          pattern={piece}
          framing={framing}
          margin={PICTURE_MARGIN}
          redrawDelayMs={0}
          style={styles.picture}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  picture: { flex: 1 },
});

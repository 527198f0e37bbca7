import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { SPACING } from '@/lib/theme';

import { usePieceBackdrop } from './piece-backdrop';
import { PiecePicture } from './piece-picture';

interface PiecePictureCardProps extends ComponentProps<typeof PiecePicture> {
  /** Lies over the picture. */
  children?: ReactNode;
}

/** The whole piece on a tinted card, which takes the free space of its parent. */
export function PiecePictureCard({ style, children, ...props }: PiecePictureCardProps): ReactNode {
  const backgroundColor = usePieceBackdrop(props.pattern.pieceType);
  return (
    <Card style={[styles.card, { backgroundColor }, style]}>
      <PiecePicture framing="whole" {...props} style={styles.picture} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: { position: 'absolute', inset: SPACING.gutter },
});

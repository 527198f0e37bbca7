import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { LabeledValue } from '@/components/labeled-value';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import { getFinishedSize } from '@/domain/grid/positions';
import { listBeadQuantities, sumBeadQuantities } from '@/domain/pattern/count-beads';
import { formatBeadType, formatSize, PIECE_TYPE_LABELS, STITCH_LABELS } from '@/domain/pattern/labels';
import type { Pattern } from '@/domain/pattern/types';
import { formatNumber } from '@/domain/text';
import { RADIUS, SPACING } from '@/lib/theme';
import { usePieceBackdrop } from '@/rendering/piece/piece-backdrop';
import { PiecePicture } from '@/rendering/piece/piece-picture';
import { PiecePictureCard } from '@/rendering/piece/piece-picture-card';
import { useLengthUnit } from '@/stores/preferences';

const PICTURE_SIZE = 88;

export function SharedPatternSummary({ pattern }: { pattern: Pattern }): ReactNode {
  const backgroundColor = usePieceBackdrop(pattern.pieceType);
  const { isLarge, isLandscape } = useWindowClass();
  const hasLargePicture = isLarge && isLandscape;
  const lengthUnit = useLengthUnit();
  const beadCount = useMemo(() => formatNumber(sumBeadQuantities(listBeadQuantities(pattern)).beadCount), [pattern]);
  return (
    <>
      {hasLargePicture && <PiecePictureCard pattern={pattern} />}
      <Card style={[styles.card, !hasLargePicture && styles.aroundPicture]}>
        {!hasLargePicture && <PiecePicture pattern={pattern} style={[styles.picture, { backgroundColor }]} />}
        <View style={styles.facts}>
          <Text variant="caption" color="textMuted">
            {[PIECE_TYPE_LABELS[pattern.pieceType], STITCH_LABELS[pattern.stitch], formatBeadType(pattern)].join(' · ')}
          </Text>
          <View style={styles.figures}>
            <LabeledValue label="Size" value={formatSize(getFinishedSize(pattern), lengthUnit)} />
            <LabeledValue label="Beads" value={pattern.pieceType === 'earrings' ? `2 × ${beadCount}` : beadCount} />
          </View>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  aroundPicture: { padding: SPACING.small },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADIUS.button, overflow: 'hidden' },
  facts: { flex: 1, gap: SPACING.small },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { LabeledValue } from '@/components/labeled-value';
import { getFinishedSize } from '@/domain/grid/positions';
import { countAllBeads, countBeads } from '@/domain/pattern/count-beads';
import { formatSize } from '@/domain/pattern/labels';
import type { Pattern } from '@/domain/pattern/types';
import { formatNumber } from '@/domain/text';
import { SPACING } from '@/lib/theme';
import { useLengthUnit } from '@/stores/preferences';

export function PieceFacts({ pattern }: { pattern: Pattern }): ReactNode {
  const lengthUnit = useLengthUnit();
  const beadCount = countAllBeads(pattern);
  const pairPrefix = pattern.pieceType === 'earrings' && beadCount > 0 ? '2 × ' : '';
  return (
    <Card style={styles.card}>
      <LabeledValue label="Size" value={formatSize(getFinishedSize(pattern), lengthUnit)} />
      <LabeledValue label="Beads" value={pairPrefix + formatNumber(beadCount)} />
      <LabeledValue label="Colors" value={formatNumber(countBeads(pattern).size)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap, paddingVertical: SPACING.gutter },
});

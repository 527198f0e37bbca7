import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/card';
import { LabeledValue } from '@/components/labeled-value';
import { Notice } from '@/components/notice';
import { SegmentedControl } from '@/components/segmented-control';
import { countEmptyBeads, countStrandBeads, PIECE_COUNT_LABELS, type PieceCount } from '@/domain/color/color-totals';
import { fillEmptyBeads } from '@/domain/color/pattern-color-edits';
import { getFinishedSize } from '@/domain/grid/positions';
import { formatBeadType, formatSize } from '@/domain/pattern/labels';
import type { Pattern } from '@/domain/pattern/types';
import { formatCount } from '@/domain/text';
import { requestColorChoice } from '@/features/color-picker';
import { SPACING } from '@/lib/theme';
import { useLengthUnit } from '@/stores/preferences';

import { formatSizeCounts } from '../format-size-counts';

const PIECE_COUNTS: readonly PieceCount[] = [1, 2];

export type PatternEdit = (pattern: Pattern) => Pattern;

interface CountsSummaryProps {
  pattern: Pattern;
  pieceCount: PieceCount;
  onPieceCountChange: (pieceCount: PieceCount) => void;
  onEdit?: (edit: PatternEdit) => void;
}

export function CountsSummary({ pattern, pieceCount, onPieceCountChange, onEdit }: CountsSummaryProps): ReactNode {
  const lengthUnit = useLengthUnit();
  const emptyCount = countEmptyBeads(pattern);
  const strandCounts = countStrandBeads(pattern);
  const pieceCountLabels = PIECE_COUNT_LABELS[pattern.pieceType];

  async function requestFill(): Promise<void> {
    const color = await requestColorChoice({
      title: `Fill ${formatCount(emptyCount, 'empty bead')}`,
      message: 'Choose the background color.',
      colors: pattern.colors,
    });
    if (color) onEdit?.((current) => fillEmptyBeads(current, color.index));
  }

  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <View style={styles.values}>
          <LabeledValue label="Beads" value={formatBeadType(pattern)} />
          <LabeledValue label="Finished size" value={formatSize(getFinishedSize(pattern), lengthUnit)} />
        </View>
        {strandCounts.length > 0 && (
          <>
            <Divider />
            <LabeledValue label="Strand, included below" value={formatSizeCounts(strandCounts)} />
          </>
        )}
      </Card>
      {pieceCountLabels && (
        <SegmentedControl
          label="Count beads for"
          options={PIECE_COUNTS.map((value) => ({ value, label: pieceCountLabels[value] }))}
          value={pieceCount}
          onChange={onPieceCountChange}
        />
      )}
      {emptyCount > 0 && (
        <Notice
          tone="warning"
          icon={CircleDashed}
          message={`${formatCount(emptyCount, 'bead')} ${emptyCount === 1 ? 'is' : 'are'} still empty and not counted.`}
          action={onEdit && { label: 'Fill', onPress: () => void requestFill() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gap },
  card: { gap: SPACING.gap, paddingVertical: SPACING.gutter },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
});

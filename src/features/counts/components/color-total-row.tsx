import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { Text } from '@/components/text';
import { createStyles } from '@/components/use-theme';
import type { ColorTotal } from '@/domain/color/color-totals';
import { formatGrams } from '@/domain/pattern/labels';
import { formatCount, formatNumber } from '@/domain/text';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';

/** Returns the accessible name of a row: "Red: 24 beads". */
export function formatColorTotal({ color, beadCount }: Pick<ColorTotal, 'color' | 'beadCount'>): string {
  return `${color.name}: ${formatCount(beadCount, 'bead')}`;
}

export interface ColorTotalRowProps extends Omit<ColorTotal, 'quantities'> {
  /** The count that fills the bar. */
  maxBeadCount: number;
  detail?: string;
  /** Truncates the name, for a row of fixed height. */
  maxNameLines?: number;
}

/** The content of one row. The view or control around it carries the accessible name. */
export function ColorTotalRow({
  color,
  beadCount,
  grams,
  maxBeadCount,
  detail,
  maxNameLines,
}: ColorTotalRowProps): ReactNode {
  const styles = useStyles();
  const isUsed = beadCount > 0;
  return (
    <View style={styles.row}>
      <BeadSwatch hex={color.hex} symbol={color.symbol} />
      <View style={styles.description}>
        <View style={styles.names}>
          <Text weight="medium" numberOfLines={maxNameLines} style={styles.name}>
            {color.name}
          </Text>
          {color.productCode ? (
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.productCode}>
              {color.productCode}
            </Text>
          ) : null}
        </View>
        {isUsed && <View style={[styles.bar, { width: `${(100 * beadCount) / maxBeadCount}%` }]} />}
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.amount}>
        <Text variant="subheading" color={isUsed ? 'text' : 'textMuted'}>
          {formatNumber(beadCount)}
        </Text>
        {isUsed && (
          <Text variant="caption" color="textMuted">
            {formatGrams(grams)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  description: { flex: 1, gap: 6 },
  names: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.small },
  name: { flexShrink: 1 },
  productCode: { flexShrink: 0, maxWidth: '55%' },
  bar: { minWidth: SPACING.tiny, height: SPACING.tiny, borderRadius: RADIUS.round, backgroundColor: colors.border },
  amount: { minWidth: SIZE.target, alignItems: 'flex-end' },
}));

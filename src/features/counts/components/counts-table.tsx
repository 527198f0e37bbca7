import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { WEB_TAB_INDEX } from '@/components/tab-index';
import { Text } from '@/components/text';
import { createStyles } from '@/components/use-theme';
import { type ColorTotal, sumColorTotals } from '@/domain/color/color-totals';
import { formatGrams } from '@/domain/pattern/labels';
import { formatCount, formatNumber } from '@/domain/text';
import { RADIUS, SPACING } from '@/lib/theme';

import { formatSizeCounts } from '../format-size-counts';
import { ColorTotalRow, formatColorTotal } from './color-total-row';

interface CountsTableProps {
  totals: readonly ColorTotal[];
  defaultBeadSize: string;
  /** Scrolls with the table, above it. */
  header: ReactNode;
}

function TotalRow({ totals }: Pick<CountsTableProps, 'totals'>): ReactNode {
  const styles = useStyles();
  const { beadCount, grams } = sumColorTotals(totals);
  return (
    <>
      <View
        accessible
        role="group"
        aria-label={`Total: ${formatCount(beadCount, 'bead')}`}
        accessibilityHint={formatGrams(grams)}
        style={[styles.cardSlice, styles.total]}
      >
        <Text variant="heading">Total</Text>
        <View>
          <Text variant="heading" align="right">
            {formatNumber(beadCount)}
          </Text>
          <Text variant="caption" color="textMuted" align="right">
            {formatGrams(grams)}
          </Text>
        </View>
      </View>
      <Text variant="caption" color="textMuted" align="center" style={styles.note}>
        Weights and sizes are approximate. Buy a little extra.
      </Text>
    </>
  );
}

/** Each row draws its slice of the card, so that the list can recycle up to 255 of them. */
export function CountsTable({ totals, defaultBeadSize, header }: CountsTableProps): ReactNode {
  const styles = useStyles();
  const maxBeadCount = Math.max(...totals.map((total) => total.beadCount));

  function renderRow({ color, beadCount, grams, quantities }: ColorTotal, isFirst: boolean): ReactElement {
    const hasOtherSizes = quantities.some(({ size }) => size !== defaultBeadSize);
    const detail = hasOtherSizes ? formatSizeCounts(quantities) : undefined;
    return (
      <View style={[styles.cardSlice, isFirst && styles.firstSlice]}>
        <View
          accessible
          role="group"
          aria-label={formatColorTotal({ color, beadCount })}
          accessibilityHint={[formatGrams(grams), color.productCode, detail].filter(Boolean).join(', ')}
          style={styles.row}
        >
          <ColorTotalRow
            color={color}
            beadCount={beadCount}
            grams={grams}
            maxBeadCount={maxBeadCount}
            detail={detail}
          />
        </View>
        <Divider />
      </View>
    );
  }

  return (
    <FlashList
      data={totals}
      keyExtractor={({ color }) => String(color.index)}
      renderItem={({ item, index }) => renderRow(item, index === 0)}
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={WEB_TAB_INDEX}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<EmptyState title="No beads yet" message="Each color shows up here once it is drawn." />}
      ListFooterComponent={totals.length > 0 ? <TotalRow totals={totals} /> : null}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
  header: { paddingBottom: SPACING.gap },
  cardSlice: {
    // The slices overlap, because fractional row offsets would leave seams between them.
    marginBottom: -1,
    paddingBottom: 1,
    paddingHorizontal: SPACING.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSlice: {
    paddingTop: SPACING.tiny,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  row: { paddingVertical: SPACING.gap },
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.gutter,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  note: { paddingVertical: SPACING.gap },
}));

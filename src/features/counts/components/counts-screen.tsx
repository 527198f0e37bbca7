import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { showToast } from '@/components/overlays/toast';
import { Screen } from '@/components/screen/screen';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenHeader } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { useWindowClass } from '@/components/use-window-class';
import { listColorTotals, type PieceCount } from '@/domain/color/color-totals';
import { formatShoppingList } from '@/domain/color/shopping-list';
import type { Pattern } from '@/domain/pattern/types';
import { shareText } from '@/lib/share-text';
import { SPACING } from '@/lib/theme';
import { PiecePictureCard } from '@/rendering/piece/piece-picture-card';

import { CountsSummary, type PatternEdit } from './counts-summary';
import { CountsTable } from './counts-table';

const MIN_PICTURE_HEIGHT = 88;

interface CountsScreenProps {
  pattern: Pattern;
  /** Omit it for a read-only pattern. */
  onEdit?: (edit: PatternEdit) => void;
  onBack?: () => void;
}

async function shareShoppingList(pattern: Pattern, pieceCount: PieceCount): Promise<void> {
  try {
    if ((await shareText(formatShoppingList(pattern, pieceCount))) === 'copied') showToast('Shopping list copied');
  } catch {
    showToast('The shopping list wasn’t shared. Try again.');
  }
}

export function CountsScreen({ pattern, onEdit, onBack }: CountsScreenProps): ReactNode {
  const { isWide } = useWindowClass();
  const [pieceCount, setPieceCount] = useState<PieceCount>(1);
  const totals = listColorTotals(pattern, pieceCount).filter((total) => total.beadCount > 0);

  const summary = (
    <CountsSummary pattern={pattern} pieceCount={pieceCount} onPieceCountChange={setPieceCount} onEdit={onEdit} />
  );
  const table = <CountsTable totals={totals} defaultBeadSize={pattern.defaultBeadSize} header={!isWide && summary} />;
  const footer = (
    <ScreenFooter hasDivider={!isWide}>
      <Button
        label="Share shopping list"
        icon={Share2}
        isDisabled={totals.length === 0}
        onPress={() => void shareShoppingList(pattern, pieceCount)}
      />
    </ScreenFooter>
  );

  return (
    <Screen width="wide">
      <ScreenHeader title="Bead counts" onBack={onBack} />
      {isWide ? (
        <View style={styles.columns}>
          <View style={styles.summaryColumn}>
            <ScreenScroll contentContainerStyle={styles.summaryContent}>
              <PiecePictureCard pattern={pattern} style={styles.picture} />
              {summary}
            </ScreenScroll>
            {footer}
          </View>
          <View style={styles.tableColumn}>{table}</View>
        </View>
      ) : (
        <>
          {table}
          {footer}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  summaryColumn: { flex: 4 },
  summaryContent: { paddingBottom: SPACING.small },
  picture: { minHeight: MIN_PICTURE_HEIGHT },
  tableColumn: { flex: 5, marginLeft: -SPACING.gutter },
});

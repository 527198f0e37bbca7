import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { WEB_TAB_INDEX } from '@/components/tab-index';
import { Text } from '@/components/text';
import { createStyles } from '@/components/use-theme';
import type { Conflict } from '@/data/sync/conflicts';
import type { Color } from '@/domain/color/types';
import { RADIUS, SPACING } from '@/lib/theme';

import { describePaletteDifferences, findDifferingColorIndexes } from '../describe-differences';
import { ConflictLayout } from './conflict-layout';
import { ConflictLoader } from './conflict-loader';

function ColorRow({ color, isDifferent }: { color: Color; isDifferent: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={isDifferent ? `${color.name}, differs` : color.name}
      style={[styles.row, isDifferent && styles.markedRow]}
    >
      <BeadSwatch hex={color.hex} symbol={color.symbol} />
      <View style={styles.labels}>
        <Text variant="caption" weight="medium" numberOfLines={1}>
          {color.name}
        </Text>
        <Text variant="tiny" color="textMuted" numberOfLines={1}>
          {[color.hex, color.productCode].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

function PaletteConflict({ conflict }: { conflict: Conflict<'palette'> }): ReactNode {
  const styles = useStyles();
  const [mine, theirs] = [conflict.mine.document, conflict.theirs.document];
  const differingIndexes = mine && theirs ? findDifferingColorIndexes(mine, theirs) : new Set<number>();
  return (
    <ConflictLayout
      conflict={conflict}
      differences={mine && theirs && describePaletteDifferences(mine, theirs, differingIndexes)}
      renderPicture={(side) => (
        <FlashList
          data={conflict[side].document?.colors}
          tabIndex={WEB_TAB_INDEX}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => <ColorRow color={item} isDifferent={differingIndexes.has(item.index)} />}
        />
      )}
    />
  );
}

export function PaletteConflictScreen(): ReactNode {
  return <ConflictLoader entity="palette">{(conflict) => <PaletteConflict conflict={conflict} />}</ConflictLoader>;
}

const useStyles = createStyles(({ colors }) => ({
  list: { padding: SPACING.small },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    marginVertical: 2,
    paddingVertical: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  markedRow: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  labels: { flex: 1 },
}));

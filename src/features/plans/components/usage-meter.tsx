import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { Text } from '@/components/text';
import { createStyles, useTheme } from '@/components/use-theme';
import { countRecords } from '@/data/records/read-records';
import { formatNumber } from '@/domain/text';
import { SPACING } from '@/lib/theme';
import { useDatabaseQuery } from '@/services/database-query';

const BEAD_SIZE = 25;

interface UsageMeterProps {
  label: string;
  entity: 'pattern' | 'palette';
  /** Null if the plan has no limit. */
  limit: number | null;
}

/** Shows a record count, and a limit as a row with one bead for each record in use. */
export function UsageMeter({ label, entity, limit }: UsageMeterProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: count } = useDatabaseQuery('count', { entity }, (database) => countRecords(database, entity));
  return (
    <View style={styles.meter}>
      <Text variant="label">{label}</Text>
      <Text variant="heading">
        {count === undefined ? '–' : formatNumber(count)}
        <Text color="textMuted"> {limit === null ? '· no limit' : `of ${limit}`}</Text>
      </Text>
      {limit !== null && (
        <View style={styles.beads}>
          {Array.from({ length: limit }, (_, index) =>
            index < (count ?? 0) ? (
              <BeadSwatch key={index} hex={colors.accent} size={BEAD_SIZE} />
            ) : (
              <View key={index} style={styles.emptyBead} />
            ),
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: { flex: 1, gap: 2 },
  beads: { flexDirection: 'row', gap: 2, marginTop: SPACING.tiny },
  emptyBead: {
    height: BEAD_SIZE,
    aspectRatio: 0.84,
    borderRadius: BEAD_SIZE / 4,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { createStyles, useTheme } from '@/components/use-theme';
import type { SyncState } from '@/data/records/read-records';
import { RADIUS, SPACING } from '@/lib/theme';

const BADGES = {
  pending: { label: 'Pending', color: 'warning' },
  conflict: { label: 'Conflict', color: 'danger' },
} as const;

/** The tilted badge of a record that is not synced. Its parent positions it. */
export function SyncBadge({ syncState }: { syncState: SyncState }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (syncState === 'synced') return null;
  const { label, color } = BADGES[syncState];
  return (
    <View style={[styles.badge, { borderColor: colors[color] }]}>
      <Text variant="label" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.small,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-4deg' }],
  },
}));

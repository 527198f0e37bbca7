import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { PictureCard } from '@/components/picture-card';
import { Text } from '@/components/text';
import { createStyles, useTheme } from '@/components/use-theme';
import type { SyncState } from '@/data/records/read-records';
import { type ColorToken, RADIUS, SPACING } from '@/lib/theme';

interface SyncStatus {
  label: string;
  color: ColorToken;
}

const SYNC_STATUSES: Record<SyncState, SyncStatus> = {
  synced: { label: 'Synced', color: 'success' },
  awaitingMedia: { label: 'Awaiting photo', color: 'info' },
  pending: { label: 'Pending', color: 'warning' },
  conflict: { label: 'Conflict', color: 'danger' },
};

function SyncBadge({ label, color }: SyncStatus): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors[color] }]}>
      <Text variant="label" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

interface RecordCardProps extends Omit<ComponentProps<typeof PictureCard>, 'label' | 'status' | 'badge'> {
  syncState: SyncState;
}

/** The card of a pattern or a palette. It has a check mark once it is synced, and a tilted badge until then. */
export function RecordCard({ syncState, ...props }: RecordCardProps): ReactNode {
  const status = SYNC_STATUSES[syncState];
  const isSynced = syncState === 'synced';
  return (
    <PictureCard
      {...props}
      label={`${props.title}, ${props.detail}, ${status.label.toLowerCase()}`}
      status={isSynced ? { ...status, icon: Check } : undefined}
      badge={!isSynced && <SyncBadge {...status} />}
    />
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

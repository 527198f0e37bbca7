import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { Card } from '@/components/card';
import { showWriteFailure } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { UserDatabase } from '@/data/database/user-database';
import type { DeletedRecord } from '@/data/records/deleted-records';
import { findRecord } from '@/data/records/read-records';
import { restoreRecord } from '@/data/records/write-records';
import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import { formatCount } from '@/domain/text';
import { PatternThumbnail } from '@/features/preview';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';
import { usePieceBackdrop } from '@/rendering/piece/piece-backdrop';
import { useDatabase } from '@/services/database-context';

import { openConflict } from '../blocker-notices';
import { checkNewRecord } from '../check-new-record';

const PICTURE_SIZE = 84;
const SWATCH_COUNT = 6;
const SWATCH_SIZE = 24;

async function restoreWithinPlan(database: UserDatabase, { entity, id }: DeletedRecord): Promise<void> {
  const record = await findRecord(database, entity, id);
  if (!record || !(await checkNewRecord(database, record.document))) return;
  await restoreRecord(database, entity, id);
  showToast(`Restored “${record.document.name}”`);
}

export function DeletedRecordCard({ record }: { record: DeletedRecord }): ReactNode {
  const database = useDatabase();
  const isPattern = record.entity === 'pattern';
  const backgroundColor = usePieceBackdrop(isPattern ? record.pieceType : 'freeform');
  const { mutate: restoreDeletedRecord, isPending } = useMutation({
    mutationFn: () => restoreWithinPlan(database, record),
    // One at a time, so that two quick taps cannot both pass the plan check.
    scope: { id: 'restore' },
    onError: () => showWriteFailure('It wasn’t restored'),
  });
  const name = isPattern ? record.name : record.document.name;
  const isInConflict = record.syncState === 'conflict';
  const actionLabel = isInConflict ? 'Review' : 'Restore';
  return (
    <Card style={styles.card}>
      <View style={[styles.picture, { backgroundColor }]}>
        {isPattern ? (
          <PatternThumbnail summary={record} style={styles.thumbnail} />
        ) : (
          record.document.colors
            .slice(0, SWATCH_COUNT)
            .map(({ index, hex }) => <BeadSwatch key={index} hex={hex} size={SWATCH_SIZE} />)
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {isPattern ? PIECE_TYPE_LABELS[record.pieceType] : 'Palette'} ·{' '}
          {isInConflict ? 'changed on another device' : `${formatCount(Math.ceil(record.remainingDays), 'day')} left`}
        </Text>
      </View>
      <Touchable
        label={`${actionLabel} ${name}`}
        isBusy={isPending}
        onPress={() => (isInConflict ? openConflict(record) : restoreDeletedRecord())}
        style={styles.action}
      >
        <Text weight="medium" color="accentText">
          {actionLabel}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.gap, padding: SPACING.small },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.button,
  },
  thumbnail: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  labels: { flex: 1, gap: 2, paddingLeft: SPACING.gap },
  action: { minHeight: SIZE.target, justifyContent: 'center', paddingHorizontal: SPACING.gap },
});

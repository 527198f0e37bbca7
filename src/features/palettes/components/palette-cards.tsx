import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PictureCard } from '@/components/picture-card';
import type { StoredRecord } from '@/data/records/read-records';
import type { BuiltInPalette, Palette } from '@/domain/color/types';
import { formatCount } from '@/domain/text';
import { RecordCard } from '@/features/sync';
import { useDatabase } from '@/services/database-context';
import { usePlan } from '@/stores/session';

import { openPaletteMenu } from '../palette-actions';
import { PaletteSample } from './palette-sample';

const SAMPLE_SIZE = { columnCount: 14, rowCount: 10 };

export function UserPaletteCard({ record }: { record: StoredRecord<Palette> }): ReactNode {
  const database = useDatabase();
  const plan = usePlan();
  const { id, document, syncState } = record;
  return (
    <RecordCard
      title={document.name}
      detail={formatCount(document.colors.length, 'color')}
      syncState={syncState}
      onPress={() => router.navigate(syncState === 'conflict' ? `/palette/${id}/conflict` : `/palette/${id}`)}
      onOpenMenu={() => openPaletteMenu(database, plan, record)}
    >
      <PaletteSample colors={document.colors} size={SAMPLE_SIZE} />
    </RecordCard>
  );
}

export function BuiltInPaletteCard({ palette }: { palette: BuiltInPalette }): ReactNode {
  return (
    <PictureCard
      title={palette.name}
      detail={formatCount(palette.colors.length, 'color')}
      onPress={() => router.navigate(`/palette/${palette.id}`)}
    >
      <PaletteSample colors={palette.colors} size={SAMPLE_SIZE} />
    </PictureCard>
  );
}

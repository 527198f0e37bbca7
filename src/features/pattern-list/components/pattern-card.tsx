import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PictureCard } from '@/components/picture-card';
import type { PatternSummary } from '@/data/records/read-records';
import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import { PatternThumbnail } from '@/features/preview';
import { SyncBadge } from '@/features/sync';
import { useDatabase } from '@/services/database-context';

import { openPattern, openPatternMenu } from '../pattern-actions';

const SYNCED_STATUS = { label: 'Synced', icon: Check, color: 'success' } as const;

export function PatternCard({ summary }: { summary: PatternSummary }): ReactNode {
  const database = useDatabase();
  const { name, pieceType, syncState } = summary;
  return (
    <PictureCard
      title={name}
      detail={PIECE_TYPE_LABELS[pieceType]}
      label={`${name}, ${PIECE_TYPE_LABELS[pieceType]}, ${syncState}`}
      status={syncState === 'synced' ? SYNCED_STATUS : undefined}
      badge={<SyncBadge syncState={syncState} />}
      onPress={() => openPattern(summary)}
      onOpenMenu={() => openPatternMenu(database, summary)}
    >
      <PatternThumbnail summary={summary} style={StyleSheet.absoluteFill} />
    </PictureCard>
  );
}

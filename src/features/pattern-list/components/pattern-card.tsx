import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PatternSummary } from '@/data/records/read-records';
import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import { PatternThumbnail } from '@/features/preview';
import { RecordCard } from '@/features/sync';
import { useDatabase } from '@/services/database-context';

import { openPattern, openPatternMenu } from '../pattern-actions';

export function PatternCard({ summary }: { summary: PatternSummary }): ReactNode {
  const database = useDatabase();
  const { name, pieceType, syncState } = summary;
  return (
    <RecordCard
      title={name}
      detail={PIECE_TYPE_LABELS[pieceType]}
      syncState={syncState}
      onPress={() => openPattern(summary)}
      onOpenMenu={() => openPatternMenu(database, summary)}
    >
      <PatternThumbnail summary={summary} style={StyleSheet.absoluteFill} />
    </RecordCard>
  );
}

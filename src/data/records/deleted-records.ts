import type { Palette } from '@/domain/color/types';

import { decodeRecord, type PatternSummary, type RecordRow, type StoredRecord } from './read-records';
import { METADATA_COLUMNS, PATTERN_SUMMARY_COLUMNS } from './record-sql';
import type { UserDatabase } from '../database/user-database';

export const DELETION_RETENTION_DAYS = 30;

type Deletion<E> = { entity: E; remainingDays: number };

export type DeletedRecord = (PatternSummary & Deletion<'pattern'>) | (StoredRecord<Palette> & Deletion<'palette'>);

/** Lists the patterns and palettes that can still be restored, most recently deleted first. */
export function listDeletedRecords(database: UserDatabase): Promise<DeletedRecord[]> {
  return database.runTransaction(async (connection) => {
    const selectDeletions = <Row, E extends string>(entity: E, columns: string): Promise<(Row & Deletion<E>)[]> =>
      connection.selectRows(
        `SELECT entity, ? - max(julianday(?) - julianday(deleted_at), 0) AS remainingDays, ${columns}
         FROM records WHERE user_id = ? AND entity = ? AND remainingDays > 0`,
        [DELETION_RETENTION_DAYS, database.getTimestamp(), database.userId, entity],
      );
    const patterns = await selectDeletions<PatternSummary, 'pattern'>('pattern', PATTERN_SUMMARY_COLUMNS);
    const paletteRows = await selectDeletions<RecordRow, 'palette'>('palette', `${METADATA_COLUMNS}, fields, cells`);
    const palettes = paletteRows.map(({ entity, remainingDays, ...row }) => ({
      entity,
      remainingDays,
      ...decodeRecord(entity, row),
    }));
    return [...patterns, ...palettes].sort((first, second) => second.remainingDays - first.remainingDays);
  });
}

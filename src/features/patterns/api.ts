import type { UseQueryResult } from '@tanstack/react-query';

import { showWriteFailure } from '@/components/overlays/dialog';
import type { UserDatabase } from '@/data/database/user-database';
import { findRecord, listPatternSummaries, type PatternSummary, type StoredRecord } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import type { Pattern } from '@/domain/pattern/types';
import { checkNewPattern } from '@/features/plans';
import { useDatabaseQuery } from '@/services/database-query';

export function usePatternSummaries(): UseQueryResult<PatternSummary[]> {
  return useDatabaseQuery('summaries', { entity: 'pattern' }, listPatternSummaries);
}

export function usePatternRecord(id: string): UseQueryResult<StoredRecord<Pattern> | null> {
  return useDatabaseQuery('record', { entity: 'pattern', entityId: id }, (database) =>
    findRecord(database, 'pattern', id),
  );
}

/**
 * The one way to add a pattern: new, from a photo, duplicated or imported.
 * Resolves to its id, or to null after it has shown the plan limit or the failure to the user.
 */
export async function addPattern(database: UserDatabase, pattern: Pattern): Promise<string | null> {
  try {
    if (!(await checkNewPattern(database, pattern))) return null;
    const id = database.createId();
    await saveRecord(database, 'pattern', id, pattern);
    return id;
  } catch {
    showWriteFailure('The pattern wasn’t saved');
    return null;
  }
}

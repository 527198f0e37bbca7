import type { UseQueryResult } from '@tanstack/react-query';

import { showWriteFailure } from '@/components/overlays/dialog';
import type { UserDatabase } from '@/data/database/user-database';
import { listRecords, type StoredRecord } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import type { Palette } from '@/domain/color/types';
import { checkPaletteCount } from '@/features/plans';
import { useDatabaseQuery } from '@/services/database-query';

export function usePaletteRecords(): UseQueryResult<StoredRecord<Palette>[]> {
  return useDatabaseQuery('records', { entity: 'palette' }, (database) => listRecords(database, 'palette'));
}

export function showSaveFailure(): void {
  showWriteFailure('The palette wasn’t saved');
}

/** Resolves to the new palette's id, or to null after it has shown the plan limit or the failure to the user. */
export async function addPalette(database: UserDatabase, palette: Palette): Promise<string | null> {
  try {
    if (!(await checkPaletteCount(database))) return null;
    const id = database.createId();
    await saveRecord(database, 'palette', id, palette);
    return id;
  } catch {
    showSaveFailure();
    return null;
  }
}

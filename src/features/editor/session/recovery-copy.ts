/** A save is asynchronous, so a closing tab or a suspended app can cut it off. This copy is written synchronously. */
import { useEffect } from 'react';
import * as v from 'valibot';

import type { UserDatabase } from '@/data/database/user-database';
import { decodePatternPayload, encodePatternPayload } from '@/data/records/documents';
import { findRecord } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import { createPatch } from '@/domain/editor/patch';
import type { Pattern } from '@/domain/pattern/types';
import { plainStorage } from '@/lib/device-storage';
import { useDatabase } from '@/services/database-context';

const recoveryCopySchema = v.object({
  id: v.string(),
  baseRevision: v.pipe(v.number(), v.integer()),
  payload: v.looseObject({ cells: v.string() }),
});

function getStorageKey(database: UserDatabase): string {
  return `picot.recovery.${database.userId}`;
}

export function writeRecoveryCopy(database: UserDatabase, id: string, pattern: Pattern, baseRevision: number): void {
  plainStorage.setItem(
    getStorageKey(database),
    JSON.stringify({ id, baseRevision, payload: encodePatternPayload(pattern) }),
  );
}

export function deleteRecoveryCopy(database: UserDatabase): void {
  plainStorage.removeItem(getStorageKey(database));
}

async function restoreRecoveryCopy(database: UserDatabase): Promise<void> {
  const text = await plainStorage.getItem(getStorageKey(database));
  if (text === null) return;
  const { id, baseRevision, payload } = v.parse(recoveryCopySchema, JSON.parse(text));
  const pattern = decodePatternPayload(payload);
  const record = await findRecord(database, 'pattern', id);
  const wasSaved = record !== null && createPatch(record.document, pattern) === null;
  if (!wasSaved) await saveRecord(database, 'pattern', id, pattern, baseRevision);
  deleteRecoveryCopy(database);
}

/** Completes an interrupted save when the app starts. After a failure, the copy stays for the next start. */
export function useRecoveryCopy(): void {
  const database = useDatabase();
  useEffect(() => void restoreRecoveryCopy(database).catch(console.error), [database]);
}

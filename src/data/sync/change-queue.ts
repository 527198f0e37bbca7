/** The life cycle of a pending change: unsent, sent, then accepted or unsent again. */
import { decodeRemoteRecord, reconcileRecord } from './reconcile';
import { updateBase } from './record-updates';
import type { SyncContext } from './sync-context';
import type { ApiSchemas } from '../api/api-error';
import type { SqlConnection } from '../database/connection';
import type { UserDatabase } from '../database/user-database';
import { convertColumnsToPayload, type DocumentColumns, type Entity } from '../records/documents';
import { BY_KEY, HAS_SNAPSHOT, type RecordKey } from '../records/record-sql';

const MAX_BATCH_BYTES = 1_000_000;
/** An upper bound on the JSON around one payload. */
const CHANGE_ENVELOPE_BYTES = 320;
const CHANGES_WITH_RECORDS = 'pending_changes AS changes JOIN records USING (user_id, entity, entity_id)';

interface ChangeRow extends DocumentColumns {
  id: string;
  entity: Entity;
  entityId: string;
  op: 'upsert' | 'delete';
  baseVersion: number;
  isForced: number;
  queuedAt: string;
  /** A deletion carries the content too, so that every device can restore it, unless that content is invalid. */
  hasPayload: number;
}

export type PendingChange = Omit<ChangeRow, 'cells' | 'hasPayload'> & { payload: unknown };

interface BatchCandidate {
  id: string;
  byteCount: number;
}

/** Returns the ids of the leading candidates that fit in one request, and at least one. */
function selectBatchIds(candidates: readonly BatchCandidate[]): string[] {
  const ids: string[] = [];
  let batchBytes = 0;
  for (const { id, byteCount } of candidates) {
    batchBytes += byteCount + CHANGE_ENVELOPE_BYTES;
    if (batchBytes > MAX_BATCH_BYTES && ids.length > 0) break;
    ids.push(id);
  }
  return ids;
}

/** Marks the next batch as sent and returns it: the oldest change of each record, in queue order. */
export function claimBatch({ database, refusedIds }: SyncContext): Promise<PendingChange[]> {
  return database.runTransaction(async (connection) => {
    const candidates = await connection.selectRows<BatchCandidate>(
      `SELECT id, octet_length(changes.fields) + coalesce(length(changes.cells), 0) * 4 / 3 AS byteCount
       FROM ${CHANGES_WITH_RECORDS}
       WHERE sequence IN (SELECT min(sequence) FROM pending_changes WHERE user_id = ? GROUP BY entity, entity_id)
         AND (is_sent OR NOT ${HAS_SNAPSHOT})
       ORDER BY sequence`,
      [database.userId],
    );
    const idsJson = JSON.stringify(selectBatchIds(candidates.filter(({ id }) => !refusedIds.has(id))));
    const inBatch = 'id IN (SELECT value FROM json_each(?))';
    const rows = await connection.selectRows<ChangeRow>(
      `SELECT id, entity, entity_id AS entityId, op, base_version AS baseVersion, is_forced AS isForced,
         queued_at AS queuedAt, op = 'upsert' OR refusal IS NOT 'invalid' AS hasPayload, changes.fields, changes.cells
       FROM ${CHANGES_WITH_RECORDS} WHERE ${inBatch} ORDER BY sequence`,
      [idsJson],
    );
    // Encoding a large pattern and sending it are both slow. The `await` below puts them in separate tasks.
    const changes = rows.map(({ cells, hasPayload, ...change }) => ({
      ...change,
      payload: hasPayload ? convertColumnsToPayload({ fields: change.fields, cells }) : null,
    }));
    await connection.executeStatement(`UPDATE pending_changes SET is_sent = 1 WHERE ${inBatch}`, [idsJson]);
    return changes;
  });
}

export async function applyAcceptance(
  database: UserDatabase,
  connection: SqlConnection,
  change: PendingChange,
  version: number,
): Promise<void> {
  const key: RecordKey = [database.userId, change.entity, change.entityId];
  await connection.executeStatement('DELETE FROM pending_changes WHERE id = ?', [change.id]);
  await updateBase(connection, key, version, change.op === 'upsert' ? change.fields : null);
  // Other devices may now depend on the file, so it is uploaded even if a later edit removes it.
  await connection.executeStatement(
    `UPDATE media SET upload_state = 'queued'
     WHERE user_id = ? AND key IN (? ->> 'referenceImageKey', ? ->> 'logoKey') AND upload_state = 'local'`,
    [database.userId, change.fields, change.fields],
  );
}

export async function applyRefusal(
  database: UserDatabase,
  connection: SqlConnection,
  change: PendingChange,
  refusal: ApiSchemas['Refusal'],
): Promise<void> {
  const key: RecordKey = [database.userId, change.entity, change.entityId];
  // The change counts as unsent again, so a newer one replaces it.
  await connection.executeStatement(
    `DELETE FROM pending_changes WHERE id = ? AND sequence < (SELECT max(sequence) FROM pending_changes WHERE ${BY_KEY})`,
    [change.id, ...key],
  );
  await connection.executeStatement('UPDATE pending_changes SET is_sent = 0 WHERE id = ?', [change.id]);
  if (refusal.reason === 'version_conflict') {
    await reconcileRecord(database, connection, key, refusal.record ? decodeRemoteRecord(refusal.record) : null);
  } else {
    await connection.executeStatement(`UPDATE records SET refusal = ? WHERE ${BY_KEY}`, [
      refusal.limit ?? 'invalid',
      ...key,
    ]);
  }
}

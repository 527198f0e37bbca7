import { callApi, emitReferringRecords, emitSyncChanges, type SyncContext } from './sync-context';
import { enforceRequestTimeout } from '../api/request-timeout';
import type { MediaFile } from '../media';
import { IS_MEDIA_MISSING } from '../records/record-sql';

async function downloadFile(context: SyncContext, key: string, purpose: MediaFile['purpose']): Promise<void> {
  const { database } = context;
  const { data, response } = await callApi(context, (api) =>
    enforceRequestTimeout(api.GET('/media/{key}', { params: { path: { key } }, parseAs: 'arrayBuffer' })),
  );
  if (!data) throw new Error(`GET /media/${key} returned status ${response.status}`);
  await database.runTransaction((connection) =>
    connection.executeStatement(
      "REPLACE INTO media (user_id, key, purpose, content_type, upload_state, bytes) VALUES (?, ?, ?, ?, 'uploaded', ?)",
      [database.userId, key, purpose, response.headers.get('Content-Type'), new Uint8Array(data)],
    ),
  );
  emitSyncChanges(database, [{ entity: 'media', entityId: key }]);
  await emitReferringRecords(database, key);
}

/** Downloads the files that records refer to and the device lacks, those of recent records first. */
export async function downloadMedia(context: SyncContext): Promise<void> {
  const rows = await context.database.runTransaction((connection) =>
    connection.selectRows<{ key: string; purpose: MediaFile['purpose'] }>(
      `SELECT media_key AS key, iif(entity = 'pattern', 'reference', 'logo') AS purpose FROM records
       WHERE user_id = ? AND ${IS_MEDIA_MISSING} GROUP BY media_key ORDER BY max(updated_at) DESC`,
      [context.database.userId],
    ),
  );
  for (const { key, purpose } of rows) {
    // The next sync retries a file that failed, or that its device has not uploaded yet.
    await downloadFile(context, key, purpose).catch(() => undefined);
  }
}

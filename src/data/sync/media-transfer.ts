import { callApi, emitSyncChanges, type SyncContext } from './sync-context';
import type { ApiClient } from '../api/api-client';
import { hasErrorReason, unwrapResponse } from '../api/api-error';
import { enforceRequestTimeout } from '../api/request-timeout';
import type { ChangeEvent } from '../database/user-database';
import { findMedia, type MediaFile } from '../media';
import { SAME_MEDIA } from '../records/record-sql';

/** Resolves to `refused` if the server rejects the file itself, so that a retry cannot succeed. */
async function sendFile(api: ApiClient, key: string, file: MediaFile): Promise<'uploaded' | 'refused'> {
  try {
    await unwrapResponse(
      api.PUT('/media/{key}', {
        params: { path: { key }, query: { purpose: file.purpose } },
        headers: { 'Content-Type': file.contentType },
        // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
        body: '',
        bodySerializer: () => file.bytes,
      }),
    );
    return 'uploaded';
  } catch (error) {
    if (hasErrorReason(error, 'unsupported_media') || hasErrorReason(error, 'payload_too_large')) return 'refused';
    throw error;
  }
}

export async function uploadMedia(context: SyncContext): Promise<void> {
  const { database } = context;
  const rows = await database.runTransaction((connection) =>
    connection.selectRows<{ key: string }>(
      "SELECT key FROM media WHERE user_id = ? AND upload_state = 'queued' ORDER BY length(bytes)",
      [database.userId],
    ),
  );
  for (const { key } of rows) {
    const file = await findMedia(database, key);
    if (!file) continue;
    const uploadState = await callApi(context, (api) => sendFile(api, key, file));
    const records = await database.runTransaction(async (connection) => {
      await connection.executeStatement('UPDATE media SET upload_state = ? WHERE user_id = ? AND key = ?', [
        uploadState,
        database.userId,
        key,
      ]);
      return connection.selectRows<ChangeEvent>(
        'SELECT entity, entity_id AS entityId FROM records WHERE user_id = ? AND media_key = ?',
        [database.userId, key],
      );
    });
    emitSyncChanges(database, records);
  }
}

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
}

/** Downloads the files that records refer to and the device lacks, those of recent records first. */
export async function downloadMedia(context: SyncContext): Promise<void> {
  const rows = await context.database.runTransaction((connection) =>
    connection.selectRows<{ key: string; purpose: MediaFile['purpose'] }>(
      `SELECT media_key AS key, iif(entity = 'pattern', 'reference', 'logo') AS purpose FROM records
       WHERE user_id = ? AND media_key IS NOT NULL AND NOT EXISTS (SELECT 1 FROM media WHERE ${SAME_MEDIA})
       GROUP BY media_key ORDER BY max(updated_at) DESC`,
      [context.database.userId],
    ),
  );
  for (const { key, purpose } of rows) {
    // The next sync retries a file that failed, or that its device has not uploaded yet.
    await downloadFile(context, key, purpose).catch(() => undefined);
  }
}

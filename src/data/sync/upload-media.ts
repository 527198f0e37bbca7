import { callApi, emitReferringRecords, type SyncContext } from './sync-context';
import type { ApiClient } from '../api/api-client';
import { hasErrorReason, unwrapResponse } from '../api/api-error';
import { findMedia, type MediaFile } from '../media';

/** The new `upload_state`. `refused` is final, because the file itself is invalid. `overQuota` is tried again. */
type UploadResult = 'uploaded' | 'refused' | 'overQuota';

async function sendFile(api: ApiClient, key: string, file: MediaFile): Promise<UploadResult> {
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
    if (hasErrorReason(error, 'quota_exceeded')) return 'overQuota';
    throw error;
  }
}

async function uploadFile(context: SyncContext, key: string): Promise<void> {
  const { database } = context;
  const file = await findMedia(database, key);
  if (!file) return;
  const result = await callApi(context, (api) => sendFile(api, key, file));
  if (result === 'overQuota') context.refusedIds.add(key);
  await database.runTransaction((connection) =>
    connection.executeStatement('UPDATE media SET upload_state = ? WHERE user_id = ? AND key = ?', [
      result,
      database.userId,
      key,
    ]),
  );
  await emitReferringRecords(database, key);
}

/** Uploads the files that the server lacks, smallest first. */
export async function uploadMedia(context: SyncContext): Promise<void> {
  const rows = await context.database.runTransaction((connection) =>
    connection.selectRows<{ key: string }>(
      "SELECT key FROM media WHERE user_id = ? AND upload_state IN ('queued', 'overQuota') ORDER BY length(bytes)",
      [context.database.userId],
    ),
  );
  for (const { key } of rows) {
    if (!context.refusedIds.has(key)) await uploadFile(context, key);
  }
}

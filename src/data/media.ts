/** Reference photos and PDF logos. A media file never changes: new content gets a new key. */
import { fromUint8Array } from 'js-base64';

import type { UserDatabase } from './database/user-database';

export interface MediaFile {
  purpose: 'reference' | 'logo';
  contentType: 'image/jpeg' | 'image/png';
  bytes: Uint8Array;
}

/** Stores `file` and returns its key. */
export async function saveMedia(database: UserDatabase, file: MediaFile): Promise<string> {
  const key = database.createId();
  await database.runTransaction((connection) =>
    connection.executeStatement(
      'INSERT INTO media (user_id, key, purpose, content_type, bytes) VALUES (?, ?, ?, ?, ?)',
      [database.userId, key, file.purpose, file.contentType, file.bytes],
    ),
  );
  database.emitChange({ entity: 'media', entityId: key });
  return key;
}

/** Returns null until the file of another device has been downloaded. */
export async function findMedia(database: UserDatabase, key: string): Promise<MediaFile | null> {
  const [file] = await database.runTransaction((connection) =>
    connection.selectRows<MediaFile>(
      'SELECT purpose, content_type AS contentType, bytes FROM media WHERE user_id = ? AND key = ?',
      [database.userId, key],
    ),
  );
  return file ?? null;
}

export function createDataUri({ contentType, bytes }: Pick<MediaFile, 'contentType' | 'bytes'>): string {
  return `data:${contentType};base64,${fromUint8Array(bytes)}`;
}

import type { PieceType } from '@/domain/pattern/types';

import { decodeDocument, type DocumentColumns, type Documents, type Entity } from './documents';
import { METADATA_COLUMNS, PATTERN_SUMMARY_COLUMNS } from './record-sql';
import type { UserDatabase } from '../database/user-database';

/** `awaitingMedia`: the record is synced, but the file that it refers to has not been downloaded. */
export type SyncState = 'synced' | 'awaitingMedia' | 'pending' | 'conflict';

export interface RecordMetadata {
  id: string;
  /** The server's version. It is 0 until the server accepts the record. */
  version: number;
  /** A local counter that increases whenever the document changes, by an edit or by a pull. */
  revision: number;
  updatedAt: string;
  deletedAt: string | null;
  syncState: SyncState;
}

export interface StoredRecord<Document> extends RecordMetadata {
  document: Document;
}

export interface PatternSummary extends RecordMetadata {
  name: string;
  pieceType: PieceType;
  paletteId: string | null;
}

export type RecordRow = RecordMetadata & DocumentColumns;

export function decodeRecord<E extends Entity>(
  entity: E,
  { fields, cells, ...metadata }: RecordRow,
): StoredRecord<Documents[E]> {
  return { ...metadata, document: decodeDocument(entity, { fields, cells }) };
}

/** Returns the record even if it is soft-deleted. */
export async function findRecord<E extends Entity>(
  database: UserDatabase,
  entity: E,
  id: string,
): Promise<StoredRecord<Documents[E]> | null> {
  const [row] = await database.runTransaction((connection) =>
    connection.selectRows<RecordRow>(
      `SELECT ${METADATA_COLUMNS}, fields, cells FROM records WHERE user_id = ? AND entity = ? AND entity_id = ?`,
      [database.userId, entity, id],
    ),
  );
  return row ? decodeRecord(entity, row) : null;
}

/** Lists the records that are not deleted, most recently changed first. */
export async function listRecords<E extends Entity>(
  database: UserDatabase,
  entity: E,
): Promise<StoredRecord<Documents[E]>[]> {
  const rows = await database.runTransaction((connection) =>
    connection.selectRows<RecordRow>(
      `SELECT ${METADATA_COLUMNS}, fields, cells FROM records
       WHERE user_id = ? AND entity = ? AND deleted_at IS NULL ORDER BY updated_at DESC`,
      [database.userId, entity],
    ),
  );
  return rows.map((row) => decodeRecord(entity, row));
}

/** Like `listRecords`, without loading the cells. */
export function listPatternSummaries(database: UserDatabase): Promise<PatternSummary[]> {
  return database.runTransaction((connection) =>
    connection.selectRows<PatternSummary>(
      `SELECT ${PATTERN_SUMMARY_COLUMNS}
       FROM records WHERE user_id = ? AND entity = 'pattern' AND deleted_at IS NULL ORDER BY updated_at DESC`,
      [database.userId],
    ),
  );
}

export async function countRecords(database: UserDatabase, entity: Entity): Promise<number> {
  const [{ recordCount }] = await database.runTransaction((connection) =>
    connection.selectRows<{ recordCount: number }>(
      'SELECT count(*) AS recordCount FROM records WHERE user_id = ? AND entity = ? AND deleted_at IS NULL',
      [database.userId, entity],
    ),
  );
  return recordCount;
}

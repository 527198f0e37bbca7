/**
 * In a browser, expo-sqlite returns a blob as a view of SQLite's whole memory. The next row overwrites it, and posting
 * it from the worker copies 16 MB or more. Blobs therefore cross as hexadecimal text.
 */
import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlValue } from './connection';

const BLOB_COLUMN_NAME = /\b(cells|bytes)\b/;

async function listColumnNames(database: SQLiteDatabase, sql: string): Promise<string[]> {
  const statement = await database.prepareAsync(sql);
  return statement.getColumnNamesAsync().finally(() => statement.finalizeAsync());
}

/** `characterCode` is that of 0–9 or A–F. */
function parseHexDigit(characterCode: number): number {
  return characterCode - (characterCode < 65 ? 48 : 55);
}

function decodeHex(hex: string): Uint8Array {
  const bytes = new Uint8Array(hex.length / 2);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = 16 * parseHexDigit(hex.charCodeAt(2 * index)) + parseHexDigit(hex.charCodeAt(2 * index + 1));
  }
  return bytes;
}

/** A statement that returns blobs must be a `SELECT` that names their columns. */
export async function selectRows<Row>(database: SQLiteDatabase, sql: string, parameters: SqlValue[]): Promise<Row[]> {
  const columnNames = BLOB_COLUMN_NAME.test(sql) ? await listColumnNames(database, sql) : [];
  const blobNames = columnNames.filter((name) => BLOB_COLUMN_NAME.test(name));
  if (blobNames.length === 0) return database.getAllAsync(sql, parameters);

  const columns = columnNames.map((name) =>
    blobNames.includes(name) ? `iif(${name} IS NULL, NULL, hex(${name})) AS ${name}` : name,
  );
  const rows = await database.getAllAsync<Record<string, SqlValue>>(
    `SELECT ${columns.join()} FROM (${sql})`,
    parameters,
  );
  for (const row of rows) {
    for (const name of blobNames) if (typeof row[name] === 'string') row[name] = decodeHex(row[name]);
  }
  return rows as Row[];
}

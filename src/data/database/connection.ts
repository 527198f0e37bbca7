export type SqlValue = string | number | Uint8Array | null;

/** The part of a SQLite driver that the app uses. */
export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

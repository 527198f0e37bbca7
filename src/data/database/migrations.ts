/** `MIGRATIONS[n]` upgrades `PRAGMA user_version` n to n + 1. A released entry never changes: append a new one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE records (
    user_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    fields TEXT NOT NULL,
    cells BLOB,
    PRIMARY KEY (user_id, entity, entity_id)
  );

  CREATE TABLE pending_changes (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    op TEXT NOT NULL,
    base_version INTEGER NOT NULL,
    is_forced INTEGER NOT NULL DEFAULT 0,
    is_sent INTEGER NOT NULL DEFAULT 0,
    queued_at TEXT NOT NULL,
    fields TEXT NOT NULL,
    cells BLOB
  );
  CREATE INDEX pending_changes_by_entity ON pending_changes (user_id, entity, entity_id);

  CREATE TABLE server_snapshots (
    user_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    fields TEXT,
    cells BLOB,
    PRIMARY KEY (user_id, entity, entity_id)
  );

  CREATE TABLE media (
    user_id TEXT NOT NULL,
    key TEXT NOT NULL,
    purpose TEXT NOT NULL,
    content_type TEXT NOT NULL,
    is_uploaded INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL,
    bytes BLOB NOT NULL,
    PRIMARY KEY (user_id, key)
  );

  CREATE TABLE cache_entries (
    user_id TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (user_id, key)
  );
  `,
];

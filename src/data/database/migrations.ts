/** `MIGRATIONS[n]` upgrades `PRAGMA user_version` n to n + 1. A released entry never changes: append a new one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE records (
    user_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    -- The newest server version that this device knows of.
    version INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    -- The state at that version. base_fields is kept only for the entities that merge.
    is_base_deleted INTEGER NOT NULL DEFAULT 0,
    base_fields TEXT,
    -- Set while a full pull has not listed the record yet.
    is_unlisted INTEGER NOT NULL DEFAULT 0,
    -- Why the server refused the last change: a plan limit, or 'invalid'.
    refusal TEXT,
    media_key TEXT AS (coalesce(fields ->> 'referenceImageKey', fields ->> 'logoKey')) STORED,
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
    -- Set if the snapshot includes a local change that the server may lack.
    is_pending INTEGER NOT NULL DEFAULT 0,
    -- The columns below are null for a record that the server has purged.
    updated_at TEXT,
    deleted_at TEXT,
    fields TEXT,
    cells BLOB,
    PRIMARY KEY (user_id, entity, entity_id)
  );

  CREATE TABLE sync_state (
    user_id TEXT PRIMARY KEY,
    cursor TEXT NOT NULL,
    pulled_at TEXT NOT NULL,
    -- The highest revision of a purged record. A record that is pulled again starts above it, and so reuses none.
    purged_revision INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE media (
    user_id TEXT NOT NULL,
    key TEXT NOT NULL,
    purpose TEXT NOT NULL,
    content_type TEXT NOT NULL,
    -- 'local' until the server accepts a record that refers to the file, then 'queued', then 'uploaded' or 'refused'.
    upload_state TEXT NOT NULL DEFAULT 'local',
    orphaned_at TEXT,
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

import type { SqlConnection } from '@/services/core';

import { migrateConflicts } from './migrateConflicts';

function buildQueueTrigger(name: string, event: string, values: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event} BEGIN
    INSERT INTO sync_queue (record_id, record_type) VALUES (${values})
    ON CONFLICT DO UPDATE SET record_type = ifnull(record_type, excluded.record_type);
  END;`;
}

/**
 * Entry N upgrades `user_version` N to N + 1. `applyRecordDefinitions` then defines the `priority`
 * columns and the filter indexes. A change to a released schema is a new entry.
 */
const MIGRATIONS = [
  `
  CREATE TABLE records (
    id TEXT PRIMARY KEY NOT NULL,
    record_type TEXT NOT NULL,
    child_id TEXT NOT NULL,
    parent_id TEXT,
    updated_at INTEGER NOT NULL,
    change_tag TEXT NOT NULL,
    ancestor_tags TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    deletion_staged INTEGER NOT NULL DEFAULT 0,
    is_local_edit INTEGER NOT NULL DEFAULT 0,
    sort_key,
    search_text TEXT,
    payload TEXT NOT NULL
  );
  CREATE INDEX records_by_type ON records (record_type, sort_key) WHERE deleted = 0;
  CREATE INDEX records_by_child ON records (child_id, record_type, sort_key) WHERE deleted = 0;
  CREATE INDEX records_by_parent ON records (parent_id, record_type, sort_key) WHERE deleted = 0;
  CREATE INDEX records_by_barcode ON records (record_type, payload ->> 'barcode', sort_key)
    WHERE deleted = 0 AND payload ->> 'barcode' IS NOT NULL;
  CREATE INDEX records_by_lookup_status ON records (record_type, payload ->> 'lookupStatus', sort_key)
    WHERE deleted = 0 AND payload ->> 'lookupStatus' IS NOT NULL;
  CREATE INDEX records_by_outcome ON records (parent_id, record_type, payload ->> 'outcome', sort_key)
    WHERE deleted = 0 AND payload ->> 'outcome' IS NOT NULL;
  CREATE INDEX records_by_reaction ON records (child_id, record_type, payload ->> 'reactionId', sort_key)
    WHERE deleted = 0 AND payload ->> 'reactionId' IS NOT NULL;
  CREATE INDEX staged_deletions ON records (id) WHERE deletion_staged = 1;

  CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  CREATE TABLE sync_state (name TEXT PRIMARY KEY NOT NULL, value TEXT);

  CREATE TABLE cloud_files (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    revision TEXT NOT NULL,
    record_id TEXT NOT NULL,
    record_type TEXT,
    child_id TEXT,
    status TEXT NOT NULL,
    change_tag TEXT,
    deferred_run_id TEXT,
    priority INTEGER
  );
  CREATE INDEX cloud_files_by_record ON cloud_files (record_id);
  CREATE INDEX cloud_files_by_status ON cloud_files (status, priority);

  CREATE TABLE sync_queue (
    record_id TEXT PRIMARY KEY NOT NULL,
    record_type TEXT,
    deferred_run_id TEXT,
    priority INTEGER
  );
  CREATE INDEX sync_queue_by_priority ON sync_queue (priority);
  ${buildQueueTrigger('record_inserted', 'INSERT ON records', 'new.id, new.record_type')}
  ${buildQueueTrigger('record_updated', 'UPDATE OF change_tag ON records', 'new.id, new.record_type')}
  ${buildQueueTrigger('file_inserted', 'INSERT ON cloud_files', 'new.record_id, new.record_type')}
  ${buildQueueTrigger('file_updated', 'UPDATE OF revision ON cloud_files', 'new.record_id, new.record_type')}
  ${buildQueueTrigger('file_deleted', 'DELETE ON cloud_files', 'old.record_id, old.record_type')}

  CREATE TABLE conflict_copies (
    id INTEGER PRIMARY KEY,
    record_id TEXT NOT NULL,
    child_id TEXT NOT NULL,
    parent_id TEXT,
    record TEXT NOT NULL
  );
  `,
  `
  CREATE TABLE record_types (name TEXT PRIMARY KEY NOT NULL, signature TEXT NOT NULL);
  DROP INDEX records_by_barcode;
  DROP INDEX records_by_lookup_status;
  DROP INDEX records_by_outcome;
  DROP INDEX records_by_reaction;
  `,
  `
  ALTER TABLE cloud_files DROP COLUMN deferred_run_id;
  ALTER TABLE cloud_files ADD COLUMN is_deferred INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE sync_queue DROP COLUMN deferred_run_id;
  ALTER TABLE sync_queue ADD COLUMN is_deferred INTEGER NOT NULL DEFAULT 0;
  -- Makes applyRecordDefinitions rebuild the priority indexes.
  DELETE FROM record_types;

  CREATE TABLE referenced_photos (name TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
  INSERT OR IGNORE INTO referenced_photos SELECT name FROM cloud_files WHERE status = 'referenced';
  ALTER TABLE cloud_files ADD COLUMN size INTEGER;
  -- The next run lists every photo again, with its size.
  UPDATE cloud_files SET status = 'listed', revision = '' WHERE record_type IS NULL;
  DELETE FROM sync_state WHERE name = 'completeListingAt';
  INSERT OR IGNORE INTO sync_queue (record_id, record_type)
    SELECT id, record_type FROM records WHERE json_array_length(payload, '$.photoNames') > 0;

  CREATE TABLE missing_photos (name TEXT PRIMARY KEY NOT NULL, is_dismissed INTEGER NOT NULL DEFAULT 0);
  CREATE TABLE missing_records (id TEXT PRIMARY KEY NOT NULL, record_type TEXT NOT NULL, child_id TEXT NOT NULL);
  CREATE INDEX missing_records_by_type ON missing_records (record_type);
  CREATE TABLE imported_children (id TEXT PRIMARY KEY NOT NULL, imported_at INTEGER NOT NULL);
  `,
  `
  ALTER TABLE records ADD COLUMN conflicts TEXT;
  ALTER TABLE records ADD COLUMN versions TEXT;
  CREATE INDEX disputed_records ON records (updated_at) WHERE conflicts IS NOT NULL;
  -- A format 1 release stores the version data that it receives as an unknown field.
  UPDATE records SET versions = payload -> 'versions', payload = json_remove(payload, '$.versions')
    WHERE json_type(payload, '$.versions') = 'object';

  ALTER TABLE sync_queue ADD COLUMN unsynced_tag TEXT;
  UPDATE sync_queue SET unsynced_tag = (
    SELECT change_tag FROM records WHERE id = sync_queue.record_id AND is_local_edit = 1
      AND NOT EXISTS (
        SELECT 1 FROM cloud_files WHERE record_id = records.id AND change_tag = records.change_tag));
  ALTER TABLE records DROP COLUMN is_local_edit;

  CREATE TABLE deleted_records (
    id TEXT PRIMARY KEY NOT NULL,
    record_type TEXT NOT NULL,
    child_id TEXT NOT NULL,
    parent_id TEXT,
    group_id TEXT NOT NULL,
    deletion_tag TEXT,
    deleted_at INTEGER NOT NULL,
    is_unseen INTEGER NOT NULL,
    retained_from INTEGER,
    updated_at INTEGER NOT NULL,
    change_tag TEXT NOT NULL,
    ancestor_tags TEXT NOT NULL,
    payload TEXT NOT NULL,
    conflicts TEXT,
    versions TEXT
  );
  CREATE INDEX deleted_records_by_group ON deleted_records (group_id, retained_from);
  CREATE INDEX deleted_group_roots ON deleted_records (id) WHERE group_id = id;
  CREATE INDEX deletion_notices ON deleted_records (retained_from, group_id) WHERE retained_from IS NULL;
  `,
  // The conditions and expressions must equal those in `diaryQueries.ts`.
  `
  CREATE INDEX linked_reactions ON records (record_type, sort_key, id)
    WHERE deleted = 0 AND payload ->> 'source' IS NOT NULL;
  CREATE INDEX entries_with_reaction ON records (record_type, sort_key, id)
    WHERE deleted = 0 AND payload ->> 'outcome' IN ('reaction', 'unsure');
  CREATE INDEX doses_with_reaction ON records (record_type, sort_key, id)
    WHERE deleted = 0 AND payload ->> 'reaction' IS NOT NULL;
  CREATE INDEX reaction_foods ON records (
      child_id, payload ->> 'food', ifnull(payload -> 'ruledOutAllergenIds', '[]'),
      (payload ->> '$.source.isUncertain' IS 1 AND payload ->> 'severity' IS NULL), sort_key DESC, id)
    WHERE deleted = 0 AND deletion_staged = 0 AND record_type = 'reaction';
  `,
];

/** The first `user_version` without the `conflict_copies` table. */
const FIELD_MERGE_VERSION = 4;

export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version ${version} exceeds the supported ${MIGRATIONS.length}`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= version) {
      await connection.executeScript(`${migration} PRAGMA user_version = ${index + 1};`);
    }
  }
  // It writes through the current code, so it needs the final schema.
  if (version < FIELD_MERGE_VERSION) {
    await migrateConflicts(connection);
  }
}

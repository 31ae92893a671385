import type { SqlConnection } from '@/services/core';

/** Entry N upgrades `user_version` N to N + 1. A released entry is never edited. */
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
    sort_key,
    search_text TEXT,
    payload TEXT NOT NULL
  );
  CREATE INDEX records_by_type ON records (record_type, sort_key) WHERE deleted = 0;
  CREATE INDEX records_by_child ON records (child_id, record_type, sort_key) WHERE deleted = 0;
  CREATE INDEX records_by_parent ON records (parent_id, record_type, sort_key) WHERE deleted = 0;
  CREATE INDEX staged_deletions ON records (id) WHERE deletion_staged = 1;

  CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  `,
];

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
}

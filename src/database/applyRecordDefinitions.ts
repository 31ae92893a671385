import { upgradeStoredRecord } from '@/domain/records/parseRecord';
import { TRANSFER_PRIORITIES, type FilterIndex } from '@/schemas/recordDefinition';
import { getRecordRules, RECORD_TYPES, type RecordType } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

import { buildPathExpression } from './recordQueries';
import { toRecordRow, toStoredRecord, type RecordRow } from './recordRows';

const UPGRADE_PAGE_SIZE = 250;

const SCOPE_COLUMNS = { childId: 'child_id', parentId: 'parent_id' };

/** Serializes the rules of `recordType` on which rows, indexes and columns depend. */
function getStorageSignature(recordType: RecordType): string {
  const { version, sortField, searchFields, filterIndexes, transferPriority } =
    getRecordRules(recordType);
  return JSON.stringify({ version, sortField, searchFields, filterIndexes, transferPriority });
}

function buildPriorityColumnScript(): string {
  const cases = RECORD_TYPES.map(recordType => {
    const priority = TRANSFER_PRIORITIES.indexOf(getRecordRules(recordType).transferPriority);
    return `WHEN '${recordType}' THEN ${priority}`;
  });
  const column = `priority INTEGER GENERATED ALWAYS AS
    (CASE record_type ${cases.join(' ')} ELSE ${TRANSFER_PRIORITIES.indexOf('normal')} END)`;
  return `
    DROP INDEX cloud_files_by_status;
    ALTER TABLE cloud_files DROP COLUMN priority;
    ALTER TABLE cloud_files ADD COLUMN ${column};
    CREATE INDEX cloud_files_by_status ON cloud_files (status, priority, is_deferred);
    DROP INDEX sync_queue_by_priority;
    ALTER TABLE sync_queue DROP COLUMN priority;
    ALTER TABLE sync_queue ADD COLUMN ${column};
    CREATE INDEX sync_queue_by_priority ON sync_queue (priority, is_deferred);`;
}

function buildFilterIndexScript({ field, scope, secondField, sortPath }: FilterIndex): string {
  const fields = secondField ? [field, secondField] : [field];
  const paths = sortPath ? [sortPath] : [];
  const values = [
    ...fields.map(name => `payload ->> '${name}'`),
    ...paths.map(buildPathExpression),
  ];
  const ownerColumns = scope ? [SCOPE_COLUMNS[scope]] : [];
  const indexName = ['filter', ...ownerColumns, ...fields, ...paths].join('_').replace(/\./g, '_');
  return `CREATE INDEX IF NOT EXISTS ${indexName}
    ON records (${[...ownerColumns, 'record_type', ...values, 'sort_key'].join()})
    WHERE deleted = 0 AND ${values.map(value => `${value} IS NOT NULL`).join(' AND ')};`;
}

async function rebuildFilterIndexes(connection: SqlConnection): Promise<void> {
  const storedIndexes = await connection.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'index' AND name GLOB 'filter_*'",
    []
  );
  const indexes = RECORD_TYPES.flatMap(
    recordType => getRecordRules(recordType).filterIndexes ?? []
  );
  await connection.executeScript(
    [
      ...storedIndexes.map(({ name }) => `DROP INDEX ${name};`),
      ...indexes.map(buildFilterIndexScript),
    ].join('\n')
  );
}

async function upgradeRow(connection: SqlConnection, storedRow: RecordRow): Promise<void> {
  const row = toRecordRow(upgradeStoredRecord(toStoredRecord(storedRow)));
  const columns = ['sort_key', 'search_text', 'payload', 'conflicts'] as const;
  if (columns.some(column => row[column] !== storedRow[column])) {
    await connection.runStatement(
      'UPDATE records SET sort_key = ?, search_text = ?, payload = ?, conflicts = ? WHERE id = ?',
      [...columns.map(column => row[column]), row.id]
    );
  }
}

async function upgradeRows(connection: SqlConnection, recordTypes: RecordType[]): Promise<void> {
  let rows: (RecordRow & { rowid: number })[] = [];
  do {
    rows = await connection.selectRows(
      // The index by type would sort all matching rows again for each page.
      `SELECT rowid, * FROM records NOT INDEXED
       WHERE rowid > ? AND deleted = 0 AND record_type IN (SELECT value FROM json_each(?))
       ORDER BY rowid LIMIT ?`,
      [rows.at(-1)?.rowid ?? 0, JSON.stringify(recordTypes), UPGRADE_PAGE_SIZE]
    );
    for (const row of rows) {
      await upgradeRow(connection, row);
    }
  } while (rows.length === UPGRADE_PAGE_SIZE);
}

/** Clears the `incompatible` status of the files of `recordType` that this release can read. */
function updateFileStatuses(connection: SqlConnection, recordType: RecordType): Promise<void> {
  return connection.runStatement(
    `UPDATE cloud_files SET status = 'merged' WHERE status = 'incompatible' AND record_type = ?
       AND (SELECT payload ->> 'schemaVersion' FROM records WHERE id = record_id) <= ?`,
    [recordType, getRecordRules(recordType).version]
  );
}

/**
 * Updates the rows, indexes and priority columns that derive from `RECORD_DEFINITIONS`. Rows are
 * upgraded in place because SQL sorts and filters them. With no changed definition it is one query.
 */
export async function applyRecordDefinitions(connection: SqlConnection): Promise<void> {
  const rows = await connection.selectRows<{ name: string; signature: string }>(
    'SELECT name, signature FROM record_types',
    []
  );
  const signatures = new Map(rows.map(row => [row.name, row.signature]));
  const changedTypes = RECORD_TYPES.filter(
    recordType => signatures.get(recordType) !== getStorageSignature(recordType)
  );
  if (changedTypes.length === 0) {
    return;
  }

  await upgradeRows(connection, changedTypes);
  await rebuildFilterIndexes(connection);
  await connection.executeScript(buildPriorityColumnScript());
  for (const recordType of changedTypes) {
    await updateFileStatuses(connection, recordType);
    await connection.runStatement('REPLACE INTO record_types (name, signature) VALUES (?, ?)', [
      recordType,
      getStorageSignature(recordType),
    ]);
  }
}

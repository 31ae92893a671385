import { normalizeSearchText } from '@/domain/records/searchText';
import { FAMILY_ID } from '@/schemas/recordEnvelope';
import type { FamilyRecord, RecordFields, RecordOf, RecordType } from '@/schemas/records';
import type { SqlConnection, SqlValue } from '@/services/core';

import { CONTENT_COLUMNS, parseRecordRow, type RecordRow } from './recordRows';

/** Omits `versions`, which grows with every edit. */
export const QUERY_COLUMNS = [
  ...CONTENT_COLUMNS.filter(name => name !== 'versions'),
  'deleted',
].join();

type FilterValue = string | number | boolean;

/** A query of any record type. Callers use `RecordQuery`, which checks the field names. */
export interface BaseRecordQuery {
  recordType: RecordType;
  id?: string;
  childId?: string;
  parentId?: string;
  /** Inclusive bounds on the record type's sort field. */
  minSortKey?: string;
  maxSortKey?: string;
  /** Fields and their required values, as stored: a schema's default does not apply. */
  fieldValues?: object;
  /** Words that must all occur in the record type's search fields. */
  searchText?: string;
  /** A dotted payload path to sort by before the sort field. A record without it is omitted. */
  sortPath?: string;
  order?: 'ascending' | 'descending';
  limit?: number;
  offset?: number;
}

type FieldValues<TFields> = { [K in keyof TFields]?: Extract<TFields[K], FilterValue> };

export interface RecordQuery<T extends RecordType> extends BaseRecordQuery {
  recordType: T;
  fieldValues?: FieldValues<RecordFields<NoInfer<T>>>;
}

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

function buildOwnerCondition(column: 'child_id' | 'parent_id'): string {
  return `EXISTS (SELECT 1 FROM records AS owner
    WHERE owner.id = records.${column} AND owner.deleted = 0 AND owner.deletion_staged = 0)`;
}

/** Sync can deliver a record before its owner. Such a record is hidden until the owner arrives. */
export const VISIBLE_CONDITION = `deleted = 0 AND deletion_staged = 0
  AND (child_id = '${FAMILY_ID}' OR ${buildOwnerCondition('child_id')})
  AND (parent_id IS NULL OR ${buildOwnerCondition('parent_id')})`;

export function buildPathExpression(path: string): string {
  return `payload ->> '$.${path}'`;
}

function buildFilter(query: BaseRecordQuery): SqlFragment {
  const conditions = [VISIBLE_CONDITION];
  const parameters: SqlValue[] = [];
  const columnConditions = {
    'record_type = ?': query.recordType,
    'id = ?': query.id,
    'child_id = ?': query.childId,
    'parent_id = ?': query.parentId,
    'sort_key >= ?': query.minSortKey,
    'sort_key <= ?': query.maxSortKey,
  };

  for (const [condition, value] of Object.entries(columnConditions)) {
    if (value !== undefined) {
      conditions.push(condition);
      parameters.push(value);
    }
  }
  for (const [field, value] of Object.entries<FilterValue>({ ...query.fieldValues })) {
    // An expression index applies only to a literal path. `field` is a constant, never user input.
    conditions.push(`payload ->> '${field}' = ?`);
    parameters.push(typeof value === 'boolean' ? Number(value) : value);
  }
  if (query.sortPath) {
    conditions.push(`${buildPathExpression(query.sortPath)} IS NOT NULL`);
  }
  for (const word of normalizeSearchText(query.searchText ?? '').match(/\S+/g) ?? []) {
    conditions.push('instr(search_text, ?) > 0');
    parameters.push(word);
  }
  return { sql: conditions.join(' AND '), parameters };
}

export interface RecordPage<TRecord = FamilyRecord> {
  records: TRecord[];
  /** Exceeds `records.length` by the number of rows that this release cannot read. */
  rowCount: number;
}

export function hasUnreadableRows(page: RecordPage<unknown>): boolean {
  return page.records.length < page.rowCount;
}

export function toRecordPage<T extends RecordType>(rows: RecordRow[]): RecordPage<RecordOf<T>> {
  const records = rows.flatMap(row => parseRecordRow(row) ?? []);
  return { records: records as RecordOf<T>[], rowCount: rows.length };
}

/** Also selects the values that it sorts by: `path_key`, `sort_key` and `row_id`. */
function buildPageStatement(query: BaseRecordQuery): SqlFragment {
  const filter = buildFilter(query);
  const direction = query.order === 'descending' ? 'DESC' : 'ASC';
  const pathKey = query.sortPath ? buildPathExpression(query.sortPath) : 'NULL';
  const pathOrder = query.sortPath ? `${pathKey} ${direction},` : '';
  return {
    sql: `SELECT ${QUERY_COLUMNS}, ${pathKey} AS path_key, sort_key, rowid AS row_id
      FROM records WHERE ${filter.sql}
      ORDER BY ${pathOrder} sort_key ${direction}, rowid ${direction} LIMIT ? OFFSET ?`,
    parameters: [...filter.parameters, query.limit ?? -1, query.offset ?? 0],
  };
}

export async function selectRecordPage<T extends RecordType>(
  connection: SqlConnection,
  query: RecordQuery<T>
): Promise<RecordPage<RecordOf<T>>> {
  const { sql, parameters } = buildPageStatement(query);
  return toRecordPage<T>(await connection.selectRows<RecordRow>(sql, parameters));
}

/** Returns the page of each of `queries`, read with one statement. */
export async function selectRecordPages(
  connection: SqlConnection,
  queries: BaseRecordQuery[]
): Promise<RecordPage[]> {
  const statements = queries.map(buildPageStatement);
  const terms = statements.map(
    ({ sql }, index) => `SELECT ${index} AS query_index, * FROM (${sql})`
  );
  const rows = await connection.selectRows<RecordRow & { query_index: number }>(
    `SELECT query_index, ${QUERY_COLUMNS} FROM (${terms.join(' UNION ALL ')})
     ORDER BY path_key, sort_key, row_id`,
    statements.flatMap(({ parameters }) => parameters)
  );
  const rowsByQueryIndex = Map.groupBy(rows, row => row.query_index);
  return queries.map(({ order }, index) => {
    const queryRows = rowsByQueryIndex.get(index) ?? [];
    return toRecordPage(order === 'descending' ? queryRows.reverse() : queryRows);
  });
}

/** Counts the matching rows, up to `query.limit`. */
export async function selectRecordCount(
  connection: SqlConnection,
  query: BaseRecordQuery
): Promise<number> {
  const filter = buildFilter(query);
  const [row] = await connection.selectRows<{ row_count: number }>(
    `SELECT count(*) AS row_count FROM (SELECT 1 FROM records WHERE ${filter.sql} LIMIT ?)`,
    [...filter.parameters, query.limit ?? -1]
  );
  return row?.row_count ?? 0;
}

function buildPhotoCondition(table: 'records' | 'deleted_records'): string {
  return `EXISTS (SELECT 1 FROM ${table} AS owner
    WHERE owner.id = substr(file.value, 1, instr(file.value, '.') - 1)
      AND instr(owner.payload || ifnull(owner.conflicts, ''), json_quote(file.value)) > 0)`;
}

/** Returns the `photoNames` that no live version and no recently deleted record lists. */
export async function selectUnreferencedPhotoNames(
  connection: SqlConnection,
  photoNames: string[]
): Promise<string[]> {
  const rows = await connection.selectRows<{ photo_name: string }>(
    `SELECT file.value AS photo_name FROM json_each(?) AS file
     WHERE NOT ${buildPhotoCondition('records')} AND NOT ${buildPhotoCondition('deleted_records')}`,
    [JSON.stringify(photoNames)]
  );
  return rows.map(row => row.photo_name);
}

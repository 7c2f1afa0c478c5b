import type { TableName } from './schema';
import type { SqlValue } from './sql-connection';

export interface SqlStatement {
  /** The table that the statement writes. Its observers are notified after the transaction. */
  table: TableName;
  sql: string;
  parameters: SqlValue[];
}

/** The right-hand side of `in`, for one parameter that holds a JSON array of any length. */
export const JSON_LIST = '(select value from json_each(?))';

/**
 * Inserts `rows`, which must all have the keys of the first. A row whose `id` exists gets
 * `updatedColumns` instead, and is not written when those are equal.
 */
export function createUpsertStatement<Row extends { id: string }>(
  table: TableName,
  rows: Row[],
  updatedColumns?: (keyof Row & string)[],
): SqlStatement {
  const columns = Object.keys(rows[0] ?? { id: '' }) as (keyof Row & string)[];
  const targets = (updatedColumns ?? columns).filter((column) => column !== 'id');
  const newValues = targets.map((column) => `excluded.${column}`).join();
  const conflictAction =
    targets.length === 0
      ? 'nothing'
      : `update set (${targets.join()}) = (${newValues})
         where (${targets.join()}) is not (${newValues})`;
  return {
    table,
    // One JSON parameter replaces one native call for each row. `where true` is SQLite's required
    // separator between a select and its conflict clause.
    sql: `insert into ${table} (${columns.join()})
          select ${columns.map((_, index) => `value ->> ${index}`).join()}
          from json_each(?) where true
          on conflict (id) do ${conflictAction}`,
    parameters: [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  };
}

export function createDeleteStatement(
  table: TableName,
  values: string[],
  column = 'id',
): SqlStatement {
  return {
    table,
    sql: `delete from ${table} where ${column} in ${JSON_LIST}`,
    parameters: [JSON.stringify(values)],
  };
}

export function createClearStatement(table: TableName): SqlStatement {
  return { table, sql: `delete from ${table}`, parameters: [] };
}

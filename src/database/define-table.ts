import { tableSchema, type TableSchema } from '@nozbe/watermelondb';

type ColumnDefinition<Value> = null extends Value
  ? `${ColumnType<NonNullable<Value>>}?`
  : ColumnType<Value>;
type ColumnType<Value> = Value extends string ? 'string' : 'number';

/** SQLite has no boolean type. */
export type SqlBoolean = 0 | 1;

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}

/**
 * Declares a table whose columns are checked against `Row`. A `?` marks a nullable column. Each
 * entry of `indexes` maps a name to the part of `create index` that follows the table name.
 */
export function defineTable<Row extends { id: string }>(
  name: string,
  columns: { [Column in Exclude<keyof Row, 'id'>]: ColumnDefinition<Row[Column]> },
  indexes: Record<string, string> = {},
): TableSchema {
  const indexSql = Object.entries(indexes)
    .map(([indexName, definition]) => `create index ${name}_${indexName} on ${name} ${definition};`)
    .join('');
  return tableSchema({
    name,
    columns: Object.entries<string>(columns).map(([columnName, definition]) => ({
      name: columnName,
      type: definition.startsWith('string') ? 'string' : 'number',
      isOptional: definition.endsWith('?'),
    })),
    unsafeSql: (sql) => sql + indexSql,
  });
}

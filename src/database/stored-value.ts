import * as v from 'valibot';

import type { LocalDatabase } from './local-database';
import type { SqlStatement } from './sql-statement';
import type { StoredValueRow } from './tables/stored-values';

/** One JSON value in the database, such as the settings. */
export class StoredValue<Value> {
  constructor(
    private readonly key: string,
    private readonly schema: v.GenericSchema<unknown, Value>,
    private readonly defaultValue: Value,
  ) {}

  async read(database: LocalDatabase): Promise<Value> {
    const [row] = await database.selectRows<StoredValueRow>(
      'select json from stored_values where id = ?',
      [this.key],
    );
    return row ? v.parse(this.schema, JSON.parse(row.json)) : this.defaultValue;
  }

  write(database: LocalDatabase, value: Value): Promise<void> {
    return database.executeStatements([this.createWriteStatement(value)]);
  }

  /** For a write that must share a transaction with others. */
  createWriteStatement(value: Value): SqlStatement {
    // `createUpsertStatement` would encode the JSON a second time, and a value can be megabytes.
    return {
      table: 'stored_values',
      sql: `insert into stored_values (id, json) values (?, ?)
            on conflict (id) do update set json = excluded.json where json is not excluded.json`,
      parameters: [this.key, JSON.stringify(value)],
    };
  }
}

import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';

import type { SqlConnection, SqlRow, SqlValue } from '../../src/database/sql-connection';

const IN_MEMORY_PATH = ':memory:';

export class NodeSqlConnection implements SqlConnection {
  constructor(protected readonly database: DatabaseSync) {}

  async executeScript(sql: string): Promise<void> {
    this.getDatabase().exec(sql);
  }

  async selectRows(sql: string, parameters: SqlValue[]): Promise<SqlRow[]> {
    // node:sqlite returns null-prototype objects; expo-sqlite returns plain ones.
    return this.prepareStatement(sql)
      .all(...parameters)
      .map((row) => ({ ...row }) as SqlRow);
  }

  async executeStatementBatch(sql: string, parameterLists: SqlValue[][]): Promise<void> {
    const statement = this.prepareStatement(sql);
    for (const parameters of parameterLists) statement.run(...parameters);
  }

  async close(): Promise<void> {
    this.database.close();
  }

  protected getDatabase(): DatabaseSync {
    return this.database;
  }

  protected prepareStatement(sql: string): StatementSync {
    return this.getDatabase().prepare(sql);
  }
}

/** `path` is a file, whose directory is created, or `:memory:`. */
export async function openNodeSqlConnection(path: string): Promise<SqlConnection> {
  if (path !== IN_MEMORY_PATH) mkdirSync(dirname(path), { recursive: true });
  const database = new DatabaseSync(path);
  database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
  return new NodeSqlConnection(database);
}

import { DatabaseSync, type StatementSync } from 'node:sqlite';

import { NodeSqlConnection } from '../../dev/stand-ins/node-sql-connection';
import type { SqlConnection } from '../../src/database/sql-connection';

/** Closing it ends its transaction and its access, and keeps the shared database's contents. */
class SharedSqlConnection extends NodeSqlConnection {
  private isClosed = false;
  private readonly statements = new Map<string, StatementSync>();

  override async close(): Promise<void> {
    if (!this.isClosed && this.database.isTransaction) this.database.exec('ROLLBACK');
    this.isClosed = true;
  }

  protected override getDatabase(): DatabaseSync {
    if (this.isClosed) throw new Error('The SQL connection is closed');
    return this.database;
  }

  /** On a small database, compiling a statement takes longer than running it. */
  protected override prepareStatement(sql: string): StatementSync {
    const database = this.getDatabase();
    const statement = this.statements.get(sql) ?? database.prepare(sql);
    this.statements.set(sql, statement);
    return statement;
  }
}

/** One phone's databases. Its persistent database outlives a connection, without a file. */
export class MemorySqlStorage {
  private database: DatabaseSync | null = null;

  async openConnection(storage: 'persistent' | 'memory'): Promise<SqlConnection> {
    if (storage === 'memory') return new NodeSqlConnection(new DatabaseSync(':memory:'));
    this.database ??= new DatabaseSync(':memory:');
    // An open transaction belongs to a launch that ended without closing its connection.
    if (this.database.isTransaction) this.database.exec('ROLLBACK');
    return new SharedSqlConnection(this.database);
  }

  /** The next persistent connection gets an empty database, as after a reinstall. */
  deleteDatabase(): void {
    this.database = null;
  }
}

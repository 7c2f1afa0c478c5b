import { Database, Q, type Collection, type Model } from '@nozbe/watermelondb';

import { migrateSchema } from './migrate-schema';
import { AlbumModel } from './models/album-model';
import { PendingEditModel } from './models/pending-edit-model';
import { migrations, MODEL_TABLES, schema, SQL_TABLES, type TableName } from './schema';
import type { SqlConnection, SqlValue } from './sql-connection';
import { SqlDatabaseAdapter } from './sql-database-adapter';
import { createClearStatement, type SqlStatement } from './sql-statement';

type ChangeListener = (tables: TableName[]) => void;

/** The phone's index of its own library and of the cloud's, with its queues and settings. */
export class LocalDatabase {
  readonly albums: Collection<AlbumModel>;
  readonly pendingEdits: Collection<PendingEditModel>;
  private readonly watermelon: Database;
  private readonly listeners = new Set<ChangeListener>();

  /** Rejects with `SchemaMigrationError` when the stored schema cannot be migrated. */
  static async open(connection: SqlConnection): Promise<LocalDatabase> {
    await migrateSchema(connection, schema, migrations);
    return new LocalDatabase(new SqlDatabaseAdapter(connection, schema));
  }

  private constructor(private readonly adapter: SqlDatabaseAdapter) {
    this.watermelon = new Database({ adapter, modelClasses: [AlbumModel, PendingEditModel] });
    this.albums = this.watermelon.get(AlbumModel.table);
    this.pendingEdits = this.watermelon.get(PendingEditModel.table);
    for (const table of Object.keys(MODEL_TABLES) as TableName[]) {
      this.watermelon.get(table).changes.subscribe(() => this.notifyListeners([table]));
    }
  }

  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    // A raw query can read any table, whichever collection issues it.
    return this.albums.query(Q.unsafeSqlQuery(sql, parameters)).unsafeFetchRaw() as Promise<Row[]>;
  }

  /** The first column of the first row as a number, or 0 when it is null or there is no row. */
  async selectNumber(sql: string, parameters: SqlValue[] = []): Promise<number> {
    const [row = {}] = await this.selectRows<Record<string, SqlValue>>(sql, parameters);
    return Number(Object.values(row)[0] ?? 0);
  }

  /** Runs `statements` in one transaction. They must not write a table that has a model. */
  async executeStatements(statements: SqlStatement[]): Promise<void> {
    if (statements.length === 0) return;
    await this.watermelon.write(() =>
      this.watermelon.adapter.unsafeExecute({
        sqls: statements.map(({ sql, parameters }) => [sql, parameters]),
      }),
    );
    this.notifyListeners([...new Set(statements.map(({ table }) => table))]);
  }

  /** Saves, in one transaction, the models that `prepareModels` prepares. */
  async saveModels(prepareModels: () => Model[]): Promise<void> {
    await this.watermelon.write(async () => this.watermelon.batch(prepareModels()));
  }

  /** Calls `listener` after each transaction. Returns a function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Empties every table in one transaction. */
  async deleteAllRows(): Promise<void> {
    const models = [
      ...(await this.pendingEdits.query().fetch()),
      ...(await this.albums.query().fetch()),
    ];
    const tables = Object.keys({ ...MODEL_TABLES, ...SQL_TABLES }) as TableName[];
    await this.executeStatements(tables.map(createClearStatement));
    // Their rows are gone. This removes the models from WatermelonDB's cache.
    await this.saveModels(() => models.map((model) => model.prepareDestroyPermanently()));
  }

  close(): Promise<void> {
    return this.adapter.close();
  }

  private notifyListeners(tables: TableName[]): void {
    for (const listener of [...this.listeners]) listener(tables);
  }
}

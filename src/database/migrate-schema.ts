import type { AppSchema } from '@nozbe/watermelondb';
import {
  encodeMigrationSteps,
  encodeSchema,
} from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration';

import { runTransaction } from './run-transaction';
import type { SqlConnection } from './sql-connection';

export class SchemaMigrationError extends Error {
  override readonly name = 'SchemaMigrationError';

  constructor(fromVersion: number, toVersion: number) {
    super(`No migration leads from schema version ${fromVersion} to ${toVersion}`);
  }
}

function encodeMigration(
  schema: AppSchema,
  migrations: SchemaMigrations,
  fromVersion: number,
): string {
  if (fromVersion === 0) return encodeSchema(schema);
  const toVersion = schema.version;
  const steps =
    fromVersion < toVersion && stepsForMigration({ migrations, fromVersion, toVersion });
  if (!steps) throw new SchemaMigrationError(fromVersion, toVersion);
  return encodeMigrationSteps(steps);
}

/**
 * Creates or migrates the schema. A database with no migration path is left unchanged and rejects
 * with `SchemaMigrationError`: a reset would lose its pending edits.
 */
export async function migrateSchema(
  connection: SqlConnection,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<void> {
  const [row] = await connection.selectRows('pragma user_version', []);
  const fromVersion = Number(row?.user_version);
  if (fromVersion === schema.version) return;
  const sql = encodeMigration(schema, migrations, fromVersion);
  await runTransaction(connection, () =>
    connection.executeScript(`${sql}; pragma user_version = ${schema.version}`),
  );
}

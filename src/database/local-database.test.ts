import { addColumns, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { openNodeSqlConnection } from '../../dev/stand-ins/node-sql-connection';
import { LocalDatabase } from './local-database';
import { migrateSchema, SchemaMigrationError } from './migrate-schema';
import { schema } from './schema';
import { createUpsertStatement } from './sql-statement';

async function openDatabase() {
  const connection = await openNodeSqlConnection(':memory:');
  return { connection, database: await LocalDatabase.open(connection) };
}

const createValueStatement = (id, json) => createUpsertStatement('stored_values', [{ id, json }]);

test('stores quotes and SQL syntax as text', async () => {
  const { database } = await openDatabase();
  const text = `'); drop table albums; -- "\n😀`;

  await database.executeStatements([createValueStatement(text, text)]);

  expect(await database.selectRows('select id, json from stored_values')).toEqual([
    { id: text, json: text },
  ]);
});

test('does not write a row that is unchanged', async () => {
  const { database } = await openDatabase();
  await database.executeStatements([createValueStatement('key', '1')]);

  await database.executeStatements([createValueStatement('key', '1')]);

  expect(await database.selectNumber('select total_changes()')).toBe(1);
});

test('rolls back every statement when one fails', async () => {
  const { database } = await openDatabase();
  const invalidStatement = { table: 'albums', sql: 'delete from missing_table', parameters: [] };

  const result = database.executeStatements([createValueStatement('key', '1'), invalidStatement]);

  await expect(result).rejects.toThrow('missing_table');
  expect(await database.selectNumber('select count(*) from stored_values')).toBe(0);
});

test('reports the table that a statement wrote', async () => {
  const { database } = await openDatabase();
  const changes = [];
  database.subscribe((tables) => changes.push(tables));

  await database.executeStatements([createValueStatement('key', '1')]);

  expect(changes).toEqual([['stored_values']]);
});

test('reports the table of a saved model', async () => {
  const { database } = await openDatabase();
  const changes = [];
  database.subscribe((tables) => changes.push(tables));

  await database.saveModels(() => [database.albums.prepareCreateFromDirtyRaw({ id: 'album' })]);

  expect(changes).toEqual([['albums']]);
});

test('leaves a database from a newer app unchanged', async () => {
  const { connection, database } = await openDatabase();
  await database.executeStatements([createValueStatement('key', '1')]);
  await connection.executeScript('pragma user_version = 99');

  await expect(LocalDatabase.open(connection)).rejects.toThrow(SchemaMigrationError);

  expect(await connection.selectRows('select id from stored_values', [])).toEqual([{ id: 'key' }]);
});

test('keeps the rows of a database that it migrates', async () => {
  const { connection, database } = await openDatabase();
  await database.executeStatements([createValueStatement('key', '1')]);
  const toVersion = schema.version + 1;
  const step = addColumns({ table: 'stored_values', columns: [{ name: 'size', type: 'number' }] });

  await migrateSchema(
    connection,
    { ...schema, version: toVersion },
    schemaMigrations({ migrations: [{ toVersion, steps: [step] }] }),
  );

  expect(await connection.selectRows('select id, size from stored_values', [])).toEqual([
    { id: 'key', size: 0 },
  ]);
});

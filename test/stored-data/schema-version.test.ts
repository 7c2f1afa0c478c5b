import { openNodeSqlConnection } from '../../dev/stand-ins/node-sql-connection';
import { migrateSchema } from '../../src/database/migrate-schema';
import { migrations, schema } from '../../src/database/schema';
import type { SqlConnection } from '../../src/database/sql-connection';
import { setUpTemporaryDirectory } from '../fakes/set-up-temporary-directory';
import { listFixtureVersions } from './fixture-files';
import { openFixtureDatabase } from './load-fixture';

const resolvePath = setUpTemporaryDirectory();

/**
 * Every column, index and trigger after migration. A migration appends its columns, so it sorts.
 */
async function describeMigratedSchema(connection: SqlConnection): Promise<string[]> {
  await migrateSchema(connection, schema, migrations);
  const rows = await connection.selectRows(
    `select object.name || '.' || field.name as definition
     from sqlite_schema object, pragma_table_info(object.name) field where object.type = 'table'
     union all select sql from sqlite_schema where type != 'table' and sql is not null`,
    [],
  );
  await connection.close();
  return rows.map(({ definition }) => String(definition).replace(/\s+/g, ' ')).sort();
}

test('has a fixture for every schema version, which create-fixture.ts makes', () => {
  const expectedVersions = Array.from({ length: schema.version }, (_, index) => index + 1);

  expect(new Set(listFixtureVersions())).toEqual(new Set(expectedVersions));
});

// A failure means that the schema changed without a higher version and a migration to it.
test.each(listFixtureVersions())(
  'migrates version %i to the schema of a new database',
  async (version) => {
    const expectedSchema = await describeMigratedSchema(await openNodeSqlConnection(':memory:'));

    const connection = await openFixtureDatabase(version, resolvePath('database.sqlite'));

    expect(await describeMigratedSchema(connection)).toEqual(expectedSchema);
  },
);

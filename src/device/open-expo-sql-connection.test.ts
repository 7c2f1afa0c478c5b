import { openExpoSqlConnection } from './open-expo-sql-connection';

// Runs on node:sqlite. Like expo-sqlite, it shares a connection by name unless told otherwise, and
// refuses to close one with an unfinalized statement.
jest.mock('expo-sqlite', () => {
  const { DatabaseSync } = jest.requireActual('node:sqlite');
  const sharedDatabase = new DatabaseSync(':memory:');
  return {
    async openDatabaseAsync(_name: string, { useNewConnection = false } = {}) {
      const database = useNewConnection ? new DatabaseSync(':memory:') : sharedDatabase;
      let statementCount = 0;
      return {
        execAsync: async (sql: string) => database.exec(sql),
        getAllAsync: async (sql: string, values: unknown[]) => database.prepare(sql).all(...values),
        async prepareAsync(sql: string) {
          statementCount++;
          return {
            executeAsync: async (values: unknown[]) => database.prepare(sql).run(...values),
            finalizeAsync: async () => statementCount--,
          };
        },
        async closeAsync() {
          if (statementCount > 0) throw new Error('Unable to close due to unfinalized statements');
        },
      };
    },
  };
});

const INSERT_SQL = 'INSERT INTO names VALUES (?)';

async function openConnectionWithTable() {
  const connection = await openExpoSqlConnection('memory');
  await connection.executeScript('CREATE TABLE names (name TEXT PRIMARY KEY)');
  return connection;
}

test('executes a statement for each parameter list', async () => {
  const connection = await openConnectionWithTable();

  await connection.executeStatementBatch(INSERT_SQL, [['a'], ["b'"]]);

  expect(await connection.selectRows('SELECT * FROM names', [])).toEqual([
    { name: 'a' },
    { name: "b'" },
  ]);
});

test('finalizes the statement of a failed batch', async () => {
  const connection = await openConnectionWithTable();

  await expect(connection.executeStatementBatch(INSERT_SQL, [['a'], ['a']])).rejects.toThrow(
    'UNIQUE',
  );

  await expect(connection.close()).resolves.toBeUndefined();
});

test('opens an empty database for each memory connection', async () => {
  await openConnectionWithTable();

  const connection = await openExpoSqlConnection('memory');

  expect(await connection.selectRows('SELECT * FROM sqlite_master', [])).toEqual([]);
});

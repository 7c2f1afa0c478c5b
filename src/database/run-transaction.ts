import type { SqlConnection } from './sql-connection';

export async function runTransaction(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  await connection.executeScript('begin immediate');
  try {
    await task();
    await connection.executeScript('commit');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('rollback').catch(() => undefined);
    throw error;
  }
}

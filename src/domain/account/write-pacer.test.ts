import { openNodeSqlConnection } from '../../../dev/stand-ins/node-sql-connection';
import { DEFAULT_TIME_MS, FakeClock } from '../../../test/fakes/fake-clock';
import { LocalDatabase } from '../../database/local-database';
import { WritePacer } from './write-pacer';

async function reserveWrites(kind, writeCount) {
  const clock = new FakeClock();
  const database = await LocalDatabase.open(await openNodeSqlConnection(':memory:'));
  const pacer = new WritePacer(kind, database, clock);
  for (let index = 0; index < writeCount; index += 1) await pacer.reserveWrite();
  return { clock, database, pacer };
}

test.each([
  ['push', 6, 0],
  ['push', 7, 60_000],
  ['rest', 3, 2000],
])('%s: %d writes take %d ms', async (kind, writeCount, expectedMs) => {
  const { clock } = await reserveWrites(kind, writeCount);

  expect(clock.getTimeMs() - DEFAULT_TIME_MS).toBe(expectedMs);
});

test('counts the writes of an earlier launch', async () => {
  const { clock, database } = await reserveWrites('push', 6);

  await new WritePacer('push', database, clock).reserveWrite();

  expect(clock.getTimeMs() - DEFAULT_TIME_MS).toBe(60_000);
});

test('reports the end of the hour after 450 REST writes', async () => {
  const { pacer } = await reserveWrites('rest', 450);

  await expect(pacer.reserveWrite()).rejects.toMatchObject({
    kind: 'rateLimited',
    resetAtMs: DEFAULT_TIME_MS + 3_600_000,
  });
});

test('does not wait for writes dated in the future after the clock is set back', async () => {
  const { clock, pacer } = await reserveWrites('push', 6);
  clock.setTime(0);

  await pacer.reserveWrite();

  expect(clock.getTimeMs()).toBe(0);
});

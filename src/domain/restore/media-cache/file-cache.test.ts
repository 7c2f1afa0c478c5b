import { openNodeSqlConnection } from '../../../../dev/stand-ins/node-sql-connection';
import { MemoryFileStore } from '../../../../test/fakes/memory-file-store';
import { LocalDatabase } from '../../../database/local-database';
import { FileCache } from './file-cache';

const MAX_BYTE_COUNT = 250;

let fileStore: MemoryFileStore;
let database: LocalDatabase;

beforeEach(async () => {
  fileStore = new MemoryFileStore();
  database = await LocalDatabase.open(await openNodeSqlConnection(':memory:'));
});

afterEach(() => database.close());

function openCache(): FileCache {
  return new FileCache(fileStore, database, 'cache', MAX_BYTE_COUNT);
}

async function addFile(cache: FileCache, name: string, byteCount = 100): Promise<void> {
  await fileStore.writeBytes('source', new Uint8Array(byteCount));
  await cache.addFiles([{ name, sourcePath: 'source' }]);
}

describe('FileCache', () => {
  test('evicts the least recently used file', async () => {
    const cache = openCache();
    await addFile(cache, 'a');
    await addFile(cache, 'b');
    await cache.findFile('a');

    await addFile(cache, 'c');

    expect(fileStore.listPaths()).toEqual(['cache/a', 'cache/c']);
  });

  test('counts the files of an earlier launch', async () => {
    await addFile(openCache(), 'a');
    await addFile(openCache(), 'b');

    await addFile(openCache(), 'c');

    expect(fileStore.listPaths()).toEqual(['cache/b', 'cache/c']);
  });

  test('keeps a new file that exceeds the limit', async () => {
    const cache = openCache();
    await addFile(cache, 'a');

    await addFile(cache, 'large', MAX_BYTE_COUNT + 1);

    expect(fileStore.listPaths()).toEqual(['cache/large']);
  });

  test('does not find a purged file', async () => {
    const cache = openCache();
    await addFile(cache, 'a');

    fileStore.purgeFiles();

    expect(await cache.findFile('a')).toBeNull();
  });
});

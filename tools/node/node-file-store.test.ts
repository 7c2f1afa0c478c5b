import { createHash, randomBytes } from 'node:crypto';

import { StorageFullError, type FileStore } from '../../src/domain/ports/file-store';
import { MemoryFileStore } from '../../test/fakes/memory-file-store';
import { setUpTemporaryDirectory } from '../../test/fakes/set-up-temporary-directory';
import { NodeFileStore } from './node-file-store';

const resolvePath = setUpTemporaryDirectory();

describe.each([
  ['NodeFileStore', () => new NodeFileStore(resolvePath('root'))],
  ['MemoryFileStore', () => new MemoryFileStore()],
])('%s', (_, createFileStore) => {
  let fileStore: FileStore;
  const readText = async (path: string) => Buffer.from(await fileStore.readBytes(path)).toString();

  beforeEach(async () => {
    fileStore = createFileStore();
    await fileStore.writeBytes('a/digits', Buffer.from('0123456789'));
  });

  test('returns a short read at the end of the file', async () => {
    const bytes = await fileStore.readBytes('a/digits', { offset: 8, byteCount: 100 });

    expect(Buffer.from(bytes).toString()).toBe('89');
  });

  test('appends a range of another file', async () => {
    await fileStore.appendBytes('b/copy', Buffer.from('x'));

    await fileStore.appendFile('b/copy', 'a/digits', { offset: 2, byteCount: 3 });

    expect(await readText('b/copy')).toBe('x234');
  });

  test('copies and hashes a file of several chunks', async () => {
    const bytes = randomBytes(2_500_000);
    await fileStore.writeBytes('large', bytes);

    await fileStore.appendFile('copy', 'large');

    const expectedDigest = createHash('sha256').update(bytes).digest('hex');
    expect(await fileStore.computeDigest('SHA-256', 'copy')).toBe(expectedDigest);
  });

  test('overwrites bytes inside a file', async () => {
    await fileStore.overwriteBytes('a/digits', 3, Buffer.from('xy'));

    expect(await readText('a/digits')).toBe('012xy56789');
  });

  test('replaces the destination of a move', async () => {
    await fileStore.writeBytes('b/old', Buffer.from('old'));

    await fileStore.moveFile('a/digits', 'b/old');

    expect(await readText('b/old')).toBe('0123456789');
  });

  test('deletes a directory with its contents', async () => {
    await fileStore.deletePath('a');

    expect(await fileStore.getByteCount('a/digits')).toBeNull();
  });

  test.each(['../outside', 'a/../../outside'])('refuses to write %s', async (path) => {
    await expect(fileStore.writeBytes(path, new Uint8Array())).rejects.toThrow('outside the file');
  });
});

test('NodeFileStore refuses an absolute path', () => {
  const fileStore = new NodeFileStore(resolvePath('root'));

  expect(() => fileStore.resolvePath(resolvePath('outside'))).toThrow(RangeError);
});

test('NodeFileStore reports ENOSPC as StorageFullError', async () => {
  const error = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });

  const write = new NodeFileStore(resolvePath()).writePath('file', () => Promise.reject(error));

  await expect(write).rejects.toThrow(StorageFullError);
});

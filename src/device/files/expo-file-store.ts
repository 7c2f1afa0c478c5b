import { FileMode, Paths, type File, type FileHandle } from 'expo-file-system';

import type { DigestAlgorithm } from '../../domain/ports/cryptography';
import type { ByteRange, FileStore } from '../../domain/ports/file-store';
import {
  createParentDirectory,
  deleteIfPresent,
  getCacheDirectory,
  getCacheFile,
} from './cache-files';
import { computeFileDigest } from './compute-file-digest';
import { detectStorageFull } from './detect-storage-full';
import { moveToCache } from './relocate-file';

/** Android allocates each read on the Java heap. */
const COPY_CHUNK_BYTE_COUNT = 2 * 1024 * 1024;

async function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await operation(handle);
  } finally {
    handle.close();
  }
}

/**
 * Writes through a handle. On iOS, `File.write` appends with a Foundation method that raises an
 * uncatchable exception when the volume is full.
 */
async function createAndWrite(path: string, mode: FileMode, bytes: Uint8Array): Promise<void> {
  const file = getCacheFile(path);
  await detectStorageFull(bytes.length, async () => {
    if (!file.exists) {
      createParentDirectory(file);
      file.create();
    }
    await runWithHandle(file, mode, (handle) => handle.writeBytes(bytes));
  });
}

export class ExpoFileStore implements FileStore {
  getUri(path: string): string {
    return getCacheFile(path).uri;
  }

  async getByteCount(path: string): Promise<number | null> {
    const file = getCacheFile(path);
    return file.exists ? file.size : null;
  }

  async readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
    const file = getCacheFile(path);
    if (!range) return file.bytes();
    return runWithHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = range.offset;
      return handle.readBytes(range.byteCount);
    });
  }

  writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return createAndWrite(path, FileMode.Truncate, bytes);
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    return createAndWrite(path, FileMode.Append, bytes);
  }

  async appendFile(path: string, sourcePath: string, range?: ByteRange): Promise<void> {
    await runWithHandle(getCacheFile(sourcePath), FileMode.ReadOnly, async (source) => {
      source.offset = range?.offset ?? 0;
      let remainingByteCount = range?.byteCount ?? Infinity;
      let chunk: Uint8Array;
      do {
        chunk = await source.readBytes(Math.min(remainingByteCount, COPY_CHUNK_BYTE_COUNT));
        await this.appendBytes(path, chunk);
        remainingByteCount -= chunk.length;
      } while (chunk.length > 0 && remainingByteCount > 0);
    });
  }

  async overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    const file = getCacheFile(path);
    // Android would create the file when it opens the handle.
    if (!file.exists) throw new Error(`Cannot overwrite bytes of the missing file "${path}"`);
    await detectStorageFull(bytes.length, () =>
      runWithHandle(file, FileMode.ReadWrite, (handle) => {
        handle.offset = offset;
        return handle.writeBytes(bytes);
      }),
    );
  }

  async computeDigest(algorithm: DigestAlgorithm, path: string): Promise<string> {
    return computeFileDigest(algorithm, getCacheFile(path));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await moveToCache(getCacheFile(sourcePath), destinationPath);
  }

  async deletePath(path: string): Promise<void> {
    const directory = getCacheDirectory(path);
    deleteIfPresent(directory.exists ? directory : getCacheFile(path));
  }

  async getFreeByteCount(): Promise<number> {
    return Paths.availableDiskSpace;
  }
}

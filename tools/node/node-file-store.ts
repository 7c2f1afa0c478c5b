import { createHash } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { dirname, isAbsolute, relative, resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { DigestAlgorithm } from '../../src/domain/ports/cryptography';
import type { ByteRange, FileStore } from '../../src/domain/ports/file-store';
import { catchMissingPath, convertWriteError } from './file-system-errors';
import { NODE_DIGEST_NAMES } from './node-cryptography';

const CHUNK_BYTE_COUNT = 1024 * 1024;
const WHOLE_FILE: ByteRange = { offset: 0, byteCount: Infinity };

async function runWithOpenFile<Result>(
  absolutePath: string,
  flags: string,
  operation: (file: fs.FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await fs.open(absolutePath, flags);
  try {
    return await operation(file);
  } finally {
    await file.close();
  }
}

async function countAvailableBytes(file: fs.FileHandle, range: ByteRange): Promise<number> {
  const { size } = await file.stat();
  return Math.max(0, Math.min(range.byteCount, size - range.offset));
}

/** Every chunk is a view of one buffer, valid only until the next iteration. */
async function* readChunks(file: fs.FileHandle, range: ByteRange): AsyncGenerator<Uint8Array> {
  const endOffset = range.offset + (await countAvailableBytes(file, range));
  const buffer = new Uint8Array(Math.min(CHUNK_BYTE_COUNT, endOffset - range.offset));
  for (let offset = range.offset; offset < endOffset;) {
    const byteCount = Math.min(buffer.length, endOffset - offset);
    const { bytesRead } = await file.read(buffer, 0, byteCount, offset);
    if (bytesRead === 0) return;
    yield buffer.subarray(0, bytesRead);
    offset += bytesRead;
  }
}

/** A `FileStore` in `rootDirectory`, which is created on the first write. */
export class NodeFileStore implements FileStore {
  readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = resolve(rootDirectory);
  }

  /** The absolute form of `path`. Throws when it is outside `rootDirectory`. */
  resolvePath(path: string): string {
    const absolutePath = resolve(this.rootDirectory, path);
    const relativePath = relative(this.rootDirectory, absolutePath);
    if (isAbsolute(path) || isAbsolute(relativePath) || relativePath.split(sep)[0] === '..') {
      throw new RangeError(`path ${JSON.stringify(path)} is outside the file store`);
    }
    return absolutePath;
  }

  /** Creates the parent directory of `path`, then calls `write` with its absolute form. */
  async writePath<Result>(
    path: string,
    write: (absolutePath: string) => Promise<Result>,
  ): Promise<Result> {
    const absolutePath = this.resolvePath(path);
    try {
      await fs.mkdir(dirname(absolutePath), { recursive: true });
      return await write(absolutePath);
    } catch (error) {
      throw convertWriteError(error, path);
    }
  }

  getUri(path: string): string {
    return pathToFileURL(this.resolvePath(path)).href;
  }

  async getByteCount(path: string): Promise<number | null> {
    const stats = await catchMissingPath(fs.stat(this.resolvePath(path)));
    return stats?.isFile() ? stats.size : null;
  }

  async readBytes(path: string, range = WHOLE_FILE): Promise<Uint8Array> {
    return runWithOpenFile(this.resolvePath(path), 'r', async (file) => {
      const bytes = new Uint8Array(await countAvailableBytes(file, range));
      const { bytesRead } = await file.read(bytes, 0, bytes.length, range.offset);
      return bytes.subarray(0, bytesRead);
    });
  }

  writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.writePath(path, (absolutePath) => fs.writeFile(absolutePath, bytes));
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.writePath(path, (absolutePath) => fs.appendFile(absolutePath, bytes));
  }

  async appendFile(path: string, sourcePath: string, range = WHOLE_FILE): Promise<void> {
    await runWithOpenFile(this.resolvePath(sourcePath), 'r', (source) =>
      this.writePath(path, (absolutePath) =>
        fs.writeFile(absolutePath, readChunks(source, range), { flag: 'a' }),
      ),
    );
  }

  overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    return this.writePath(path, async (absolutePath) => {
      await runWithOpenFile(absolutePath, 'r+', (file) =>
        file.write(bytes, 0, bytes.length, offset),
      );
    });
  }

  async computeDigest(algorithm: DigestAlgorithm, path: string): Promise<string> {
    return runWithOpenFile(this.resolvePath(path), 'r', async (file) => {
      const hash = createHash(NODE_DIGEST_NAMES[algorithm]);
      for await (const chunk of readChunks(file, WHOLE_FILE)) hash.update(chunk);
      return hash.digest('hex');
    });
  }

  moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    return this.writePath(destinationPath, (absolutePath) =>
      fs.rename(this.resolvePath(sourcePath), absolutePath),
    );
  }

  async deletePath(path: string): Promise<void> {
    await fs.rm(this.resolvePath(path), { recursive: true, force: true });
  }

  async getFreeByteCount(): Promise<number> {
    await fs.mkdir(this.rootDirectory, { recursive: true });
    const { bavail, bsize } = await fs.statfs(this.rootDirectory);
    return bavail * bsize;
  }
}

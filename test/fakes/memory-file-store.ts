import type { DigestAlgorithm } from '../../src/domain/ports/cryptography';
import {
  StorageFullError,
  type ByteRange,
  type FileStore,
} from '../../src/domain/ports/file-store';
import { NodeCryptography } from '../../tools/node/node-cryptography';

interface MemoryFile {
  /** Appends are concatenated on the next read, so that n appends do not copy n times. */
  chunks: Uint8Array[];
  byteCount: number;
}

export class MemoryFileStore implements FileStore {
  capacityByteCount = 64 * 1024 ** 3;
  usedByteCount = 0;
  peakUsedByteCount = 0;
  private readonly files = new Map<string, MemoryFile>();

  /** Every file at any depth, sorted. */
  listPaths(): string[] {
    return [...this.files.keys()].sort();
  }

  /** Deletes every file, as the system does to a cache directory. */
  purgeFiles(): void {
    this.files.clear();
    this.usedByteCount = 0;
  }

  getUri(path: string): string {
    return `file:///cache/${encodeURI(path)}`;
  }

  async getByteCount(path: string): Promise<number | null> {
    return this.files.get(path)?.byteCount ?? null;
  }

  async readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
    return this.getBytes(path).slice(range?.offset, range && range.offset + range.byteCount);
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.deleteFile(path);
    await this.appendBytes(path, bytes);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (path.startsWith('/') || path.split('/').includes('..')) {
      throw new RangeError(`path ${JSON.stringify(path)} is outside the file store`);
    }
    if (this.usedByteCount + bytes.length > this.capacityByteCount) {
      throw new StorageFullError(`No space left to write ${path}`);
    }
    const file = this.files.get(path) ?? { chunks: [], byteCount: 0 };
    file.chunks.push(new Uint8Array(bytes));
    file.byteCount += bytes.length;
    this.files.set(path, file);
    this.usedByteCount += bytes.length;
    this.peakUsedByteCount = Math.max(this.peakUsedByteCount, this.usedByteCount);
  }

  async appendFile(path: string, sourcePath: string, range?: ByteRange): Promise<void> {
    await this.appendBytes(path, await this.readBytes(sourcePath, range));
  }

  async overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    this.getBytes(path).set(bytes, offset);
  }

  async computeDigest(algorithm: DigestAlgorithm, path: string): Promise<string> {
    return new NodeCryptography().computeDigest(algorithm, this.getBytes(path));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const file = this.getFile(sourcePath);
    this.files.delete(sourcePath);
    this.deleteFile(destinationPath);
    this.files.set(destinationPath, file);
  }

  async deletePath(path: string): Promise<void> {
    if (this.files.has(path)) return this.deleteFile(path);
    for (const filePath of this.files.keys()) {
      if (filePath.startsWith(`${path}/`)) this.deleteFile(filePath);
    }
  }

  async getFreeByteCount(): Promise<number> {
    return Math.max(0, this.capacityByteCount - this.usedByteCount);
  }

  private getFile(path: string): MemoryFile {
    const file = this.files.get(path);
    if (!file) throw new Error(`No file exists at ${path}`);
    return file;
  }

  private getBytes(path: string): Uint8Array {
    const file = this.getFile(path);
    const [firstChunk] = file.chunks;
    if (firstChunk?.length === file.byteCount) return firstChunk;
    const bytes = new Uint8Array(Buffer.concat(file.chunks));
    file.chunks = [bytes];
    return bytes;
  }

  private deleteFile(path: string): void {
    this.usedByteCount -= this.files.get(path)?.byteCount ?? 0;
    this.files.delete(path);
  }
}

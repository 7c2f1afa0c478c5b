import type { DigestAlgorithm } from './cryptography';

export interface ByteRange {
  offset: number;
  byteCount: number;
}

/** Thrown by any port that writes a file when the volume has no space left. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}

/**
 * The app's cache directory. Paths are relative to it and use `/`. The system can purge any file
 * between calls. Writes create missing parent directories.
 */
export interface FileStore {
  /** A URI that image and video views can load. Do not persist it. */
  getUri(path: string): string;
  /** Returns null when no file exists at `path`. */
  getByteCount(path: string): Promise<number | null>;
  /** Returns fewer bytes than `range.byteCount` at the end of the file. Read a few MB at most. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends `sourcePath`, or `range` of it, in bounded memory. Creates `path` if it is missing. */
  appendFile(path: string, sourcePath: string, range?: ByteRange): Promise<void>;
  /** Replaces bytes inside an existing file, starting at `offset`. */
  overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Lowercase hexadecimal digest of the whole file, computed natively in bounded memory. */
  computeDigest(algorithm: DigestAlgorithm, path: string): Promise<string>;
  /** Atomically replaces `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Succeeds when `path` is missing. */
  deletePath(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}

import type { StoredFile } from '../../cloud-library/manifest-entry';
import { DamagedFileError } from '../../failure';
import type { FileStore } from '../../ports/file-store';

/** Where the unverified bytes of a file are: all of `path`, or the part from `offset`. */
export interface LocalCopy {
  path: string;
  offset?: number;
}

/** The system deleted a temporary file. It says nothing about the stored copy. */
export class PurgedFileError extends Error {
  override readonly name = 'PurgedFileError';

  constructor(path: string) {
    super(`The temporary file ${path} was purged before it was used`);
  }
}

/** The result of `downloadFiles`. It hands out a file only after checking it. */
export class DownloadedFiles {
  constructor(
    private readonly fileStore: FileStore,
    private readonly copies: ReadonlyMap<StoredFile, LocalCopy>,
  ) {}

  /**
   * Calls `consumeFile` with a local file whose SHA-256 is `storedHash`, and deletes that file
   * afterwards unless it was moved. Rejects with `DamagedFileError` when there is no such file.
   * Call it at most once for each of the objects that were passed to `downloadFiles`.
   */
  async consumeVerifiedFile(
    file: StoredFile,
    consumeFile?: (path: string) => Promise<unknown>,
  ): Promise<void> {
    const copy = this.copies.get(file);
    if (!copy) throw new DamagedFileError(file.fileName, 'missing');
    const path = copy.offset === undefined ? copy.path : `${copy.path}-${copy.offset}`;
    try {
      if (copy.offset !== undefined) {
        const range = { offset: copy.offset, byteCount: file.bytes };
        await this.fileStore.appendFile(path, copy.path, range);
      }
      const hash = await this.fileStore.computeDigest('SHA-256', path);
      if (hash !== file.storedHash) throw new DamagedFileError(file.fileName, 'altered');
      await consumeFile?.(path);
    } catch (error) {
      const isPurged = (await this.fileStore.getByteCount(copy.path)) === null;
      throw isPurged ? new PurgedFileError(copy.path) : error;
    } finally {
      await this.fileStore.deletePath(path);
    }
  }
}

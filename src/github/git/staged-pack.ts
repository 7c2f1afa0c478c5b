import { createId } from '../../domain/create-id';
import { getExistingByteCount } from '../../domain/get-existing-byte-count';
import type { StagedFiles } from '../../domain/ports/repository-client';
import type { LocalServices } from '../github-services';
import { PackWriter } from './pack-writer';
import { TimeSlicer } from './time-slicer';

/** The start of a pack, holding only blobs. A commit appends its own objects in place. */
export class StagedPack implements StagedFiles {
  private constructor(
    private readonly services: LocalServices,
    private readonly path: string,
    private readonly byteCount: number,
    readonly blobIds: ReadonlyMap<string, string>,
  ) {}

  static async create(
    services: LocalServices,
    sourcePaths: string[],
    scratchDirectory: string,
    signal?: AbortSignal,
  ): Promise<StagedPack> {
    const { fileStore, cryptography, clock } = services;
    const path = `${scratchDirectory}/${createId(cryptography)}.pack`;
    const timeSlicer = new TimeSlicer(clock, signal);
    try {
      const packWriter = await PackWriter.create(services, path, timeSlicer);
      const blobIds = new Map<string, string>();
      for (const sourcePath of sourcePaths) {
        blobIds.set(sourcePath, await packWriter.addFile(sourcePath));
      }
      await packWriter.flush();
      return new StagedPack(services, path, await getExistingByteCount(fileStore, path), blobIds);
    } catch (error) {
      await fileStore.deletePath(path);
      throw error;
    }
  }

  /** Returns a writer positioned after the blobs. Only one may be in use at a time. */
  async resumeWriting(timeSlicer: TimeSlicer): Promise<PackWriter> {
    const byteCount = await getExistingByteCount(this.services.fileStore, this.path);
    if (byteCount > this.byteCount) await this.removeAppendedObjects();
    return new PackWriter(this.services, this.path, timeSlicer, this.blobIds.values());
  }

  /** Undoes an earlier attempt. It copies the blobs, because `FileStore` cannot truncate. */
  private async removeAppendedObjects(): Promise<void> {
    const { fileStore } = this.services;
    const copyPath = `${this.path}.copy`;
    try {
      await fileStore.appendFile(copyPath, this.path, { offset: 0, byteCount: this.byteCount });
      await fileStore.moveFile(copyPath, this.path);
    } finally {
      await fileStore.deletePath(copyPath);
    }
  }
}

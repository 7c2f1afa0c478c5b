import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import {
  listStoredFiles,
  type ManifestEntry,
  type StoredFile,
} from '../../src/domain/cloud-library/manifest-entry';
import { DamagedFileError } from '../../src/domain/failure';
import type { Clock } from '../../src/domain/ports/clock';
import type { CodeHost } from '../../src/domain/ports/code-host';
import { downloadInBatches } from '../../src/domain/restore/download/download-in-batches';
import type { DownloadedFiles } from '../../src/domain/restore/download/downloaded-files';
import { STORAGE_LIMITS } from '../../src/domain/storage-limits';
import { NodeCryptography } from '../node/node-cryptography';
import { NodeFileStore } from '../node/node-file-store';
import { checkCollectionFiles, writeCollectionFiles } from './collection-files';
import { openRepository, type RepositoryReader } from './open-repository';
import { OutputDirectory } from './output-directory';
import type { ExportArguments } from './parse-arguments';
import { readLibrary } from './read-library';

/** Inside the output directory, so that a finished file moves into place without a copy. */
const SCRATCH_DIRECTORY_NAME = '.private-photo-backup-scratch';

export interface ExportProgress {
  finishedFileCount: number;
  totalFileCount: number;
  downloadedByteCount: number;
}

export interface ExportServices {
  clock: Clock;
  /** The code host must download into `fileStore`. */
  createCodeHost(fileStore: NodeFileStore): CodeHost;
  printMessage(message: string): void;
  reportProgress(progress: ExportProgress): void;
}

export interface ExportSummary {
  writtenFileCount: number;
  /** Files that an earlier run wrote, and whose hashes still match. */
  unchangedFileCount: number;
  damagedFiles: { path: string; problem: DamagedFileError['problem'] }[];
  trashedItemCount: number;
  invalidRecordCount: number;
  hasUnreadableAlbums: boolean;
}

interface ExportItem {
  entry: ManifestEntry;
  path: string;
  files: [StoredFile];
}

class MediaExporter {
  /** The path of the main file of each item that is in the output directory. */
  readonly pathsByHash = new Map<string, string>();
  readonly damagedFiles: ExportSummary['damagedFiles'] = [];
  writtenFileCount = 0;
  unchangedFileCount = 0;
  private downloadedByteCount = 0;
  private totalFileCount = 0;

  constructor(
    private readonly services: ExportServices,
    private readonly scratchStore: NodeFileStore,
    private readonly output: OutputDirectory,
  ) {}

  exportEntries(access: RepositoryReader, entries: ManifestEntry[]): Promise<void> {
    this.totalFileCount = entries.flatMap(listStoredFiles).length;
    const services = { cryptography: new NodeCryptography(), fileStore: this.scratchStore };
    return downloadInBatches(
      { access, services, limits: STORAGE_LIMITS },
      {
        items: this.listNewFiles(entries),
        consumeBatch: async (items, downloadedFiles) => {
          for (const item of items) await this.writeFile(item, downloadedFiles);
        },
        onProgress: (byteCount) => {
          this.downloadedByteCount = byteCount;
          this.reportProgress();
        },
      },
    );
  }

  private async *listNewFiles(entries: ManifestEntry[]): AsyncGenerator<ExportItem> {
    for (const entry of entries) {
      for (const file of listStoredFiles(entry)) {
        const { path, isPresent } = await this.output.assignPath(entry, file);
        const item: ExportItem = { entry, path, files: [file] };
        if (isPresent) {
          this.unchangedFileCount += 1;
          this.recordPath(item);
          this.reportProgress();
        } else {
          yield item;
        }
      }
    }
  }

  private async writeFile(item: ExportItem, downloadedFiles: DownloadedFiles): Promise<void> {
    const takenAt = new Date(item.entry.takenAt);
    try {
      await downloadedFiles.consumeVerifiedFile(item.files[0], (sourcePath) =>
        this.output.addFile(this.scratchStore.resolvePath(sourcePath), item.path, takenAt),
      );
      this.writtenFileCount += 1;
      this.recordPath(item);
    } catch (error) {
      if (!(error instanceof DamagedFileError)) throw error;
      this.damagedFiles.push({ path: item.path, problem: error.problem });
    }
    this.reportProgress();
  }

  private recordPath({ entry, path, files }: ExportItem): void {
    if (files[0].hash === entry.hash) this.pathsByHash.set(entry.hash, path);
  }

  private reportProgress(): void {
    this.services.reportProgress({
      finishedFileCount: this.writtenFileCount + this.unchangedFileCount + this.damagedFiles.length,
      totalFileCount: this.totalFileCount,
      downloadedByteCount: this.downloadedByteCount,
    });
  }
}

/** Writes the files that `outputDirectory` lacks. A damaged file does not stop the others. */
export async function exportLibrary(
  services: ExportServices,
  exportArguments: ExportArguments,
): Promise<ExportSummary> {
  const { outputDirectory } = exportArguments;
  await mkdir(outputDirectory, { recursive: true });
  await checkCollectionFiles(outputDirectory);
  const scratchStore = new NodeFileStore(join(outputDirectory, SCRATCH_DIRECTORY_NAME));
  await scratchStore.deletePath('');
  try {
    const codeHost = services.createCodeHost(scratchStore);
    const access = await openRepository({ ...services, codeHost }, exportArguments);
    const library = await access.read(readLibrary);
    const exporter = new MediaExporter(
      services,
      scratchStore,
      new OutputDirectory(outputDirectory),
    );
    await exporter.exportEntries(access, library.entries);
    await writeCollectionFiles(outputDirectory, scratchStore, library, exporter.pathsByHash);
    return {
      writtenFileCount: exporter.writtenFileCount,
      unchangedFileCount: exporter.unchangedFileCount,
      damagedFiles: exporter.damagedFiles,
      trashedItemCount: library.trashedItemCount,
      invalidRecordCount: library.invalidRecordCount,
      hasUnreadableAlbums: library.albums === null,
    };
  } finally {
    await scratchStore.deletePath('');
  }
}

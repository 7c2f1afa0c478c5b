import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';

import {
  getEntryCaptureTime,
  type ManifestEntry,
  type StoredFile,
} from '../../src/domain/cloud-library/manifest-entry';
import { getCaptureMonth } from '../../src/domain/media/capture-time';
import { getRestoredFileName, splitFileName } from '../../src/domain/restore/file-names';
import { catchMissingPath } from '../node/file-system-errors';
import { NodeFileStore } from '../node/node-file-store';
import { ExportError } from './export-error';

const HASH_SUFFIX_LENGTH = 8;

interface OutputFile {
  /** Relative to the output directory, with `/`. */
  path: string;
  /** Whether a file with the right bytes is there already. */
  isPresent: boolean;
}

/** Names that macOS and Windows treat as one get the same key. */
function toNameKey(name: string): string {
  return name.normalize('NFD').toLowerCase().toUpperCase();
}

/** `fileName`, then `NAME (hash).EXT`, then `NAME (hash-2).EXT`, and so on. */
function getCandidateName(fileName: string, storedHash: string, index: number): string {
  if (index === 0) return fileName;
  const { baseName, extension } = splitFileName(fileName);
  const suffix = storedHash.slice(0, HASH_SUFFIX_LENGTH) + (index === 1 ? '' : `-${index}`);
  return `${baseName} (${suffix})${extension}`;
}

/**
 * Chooses the path of each exported file. It keeps no state between runs: a file is recognised by
 * its hash under one of its candidate names, and any other file is left alone.
 */
export class OutputDirectory {
  private readonly files: NodeFileStore;
  /** For each month directory, the names that were on disk, by `toNameKey`. */
  private readonly listings = new Map<string, Map<string, string>>();
  private readonly assignedPathKeys = new Set<string>();

  constructor(private readonly rootDirectory: string) {
    this.files = new NodeFileStore(rootDirectory);
  }

  async assignPath(entry: ManifestEntry, file: StoredFile): Promise<OutputFile> {
    const directory = getCaptureMonth(getEntryCaptureTime(entry)).replace(/-(?=\d+$)/, '/');
    const existingNames = await this.listNames(directory);
    const fileName = getRestoredFileName(entry, file);
    let freePath: string | null = null;
    // Looks past a free name, because the file that took it in an earlier run may be gone.
    for (let index = 0; ; index++) {
      const name = getCandidateName(fileName, file.storedHash, index);
      const existingName = existingNames.get(toNameKey(name));
      const path = `${directory}/${existingName ?? name}`;
      if (this.assignedPathKeys.has(toNameKey(path))) continue;
      if (existingName === undefined) {
        freePath ??= path;
        if (index > 0) return this.reservePath({ path: freePath, isPresent: false });
      } else if (await this.hasContent(path, file)) {
        return this.reservePath({ path, isPresent: true });
      }
    }
  }

  /** Atomically moves a complete file, on the same volume, to a path from `assignPath`. */
  async addFile(absoluteSourcePath: string, path: string, modifiedAt: Date): Promise<void> {
    const destinationPath = this.files.resolvePath(path);
    await fs.utimes(absoluteSourcePath, modifiedAt, modifiedAt);
    await fs.mkdir(dirname(destinationPath), { recursive: true });
    // A hard link would make the check atomic, but exFAT drives have none.
    if (await catchMissingPath(fs.lstat(destinationPath))) {
      throw new ExportError(`${destinationPath} was created during the export. Run it again.`);
    }
    await fs.rename(absoluteSourcePath, destinationPath);
  }

  private reservePath(outputFile: OutputFile): OutputFile {
    this.assignedPathKeys.add(toNameKey(outputFile.path));
    return outputFile;
  }

  private async hasContent(path: string, file: StoredFile): Promise<boolean> {
    return (
      (await this.files.getByteCount(path)) === file.bytes &&
      (await this.files.computeDigest('SHA-256', path)) === file.storedHash
    );
  }

  private async listNames(directory: string): Promise<Map<string, string>> {
    let listing = this.listings.get(directory);
    if (!listing) {
      const names = await catchMissingPath(fs.readdir(join(this.rootDirectory, directory)));
      listing = new Map(names?.map((name) => [toNameKey(name), name]));
      this.listings.set(directory, listing);
    }
    return listing;
  }
}

import { splitIntoChunks } from '../split-into-chunks';
import type { CloudIndex } from './cloud-index';
import type { DraftTree } from './draft-tree';
import { getMonthDirectory } from './get-month-directory';
import { isManifestEntry, listEntryPaths, type ManifestEntry } from './manifest-entry';

interface MediaFile {
  /** The record that the file is for. */
  itemHash: string;
  /** `YYYY-MM`. */
  month: string;
  /** `<hash>.<extension>`. */
  name: string;
  blobId: string;
  byteCount: number;
}

export interface EntryChange {
  previousEntry: ManifestEntry | null;
  entry: ManifestEntry;
}

/** The library at one head, with the changes of the commit that is being built. */
export class LibraryDraft {
  /** The bytes that this draft writes under `media/`. */
  addedMediaByteCount = 0;
  private readonly confirmedEntries = new Map<string, ManifestEntry | null>();
  private readonly changedEntries = new Map<string, ManifestEntry>();

  constructor(
    private readonly index: CloudIndex,
    readonly tree: DraftTree,
    /** Called for each record or file, so that a large change does not block rendering. */
    private readonly yieldPeriodically: () => Promise<void>,
  ) {}

  /** Loads the records for `hashes` in one query. Deleted records are included. */
  async findEntries(hashes: string[]): Promise<Map<string, ManifestEntry>> {
    await this.loadConfirmedEntries(hashes);
    const entries = new Map<string, ManifestEntry>();
    for (const hash of hashes) {
      const entry = this.changedEntries.get(hash) ?? this.confirmedEntries.get(hash);
      if (entry) entries.set(hash, entry);
    }
    return entries;
  }

  /**
   * Adds or replaces the record for `entry.hash`. Files and assets that only the previous record
   * named are deleted.
   */
  async putEntry(entry: ManifestEntry): Promise<void> {
    const { hash } = entry;
    if (!isManifestEntry(entry)) throw new Error(`The record for ${hash} fails validation`);
    await this.loadConfirmedEntries([hash]);
    const confirmedEntry = this.confirmedEntries.get(hash);
    if (confirmedEntry && JSON.stringify(entry) === JSON.stringify(confirmedEntry)) {
      this.changedEntries.delete(hash);
    } else {
      this.changedEntries.set(hash, entry);
    }
    await this.yieldPeriodically();
  }

  /** Writes a blob into the first directory for its month with room. Returns its path. */
  async addMediaFile(file: MediaFile): Promise<string> {
    const { month, name, blobId } = file;
    for (let sequenceNumber = 1; ; sequenceNumber += 1) {
      const directory = getMonthDirectory('media', month, sequenceNumber);
      if (!(await this.canWriteMediaFile(directory, file))) continue;
      const isWritten = await this.tree.writeBlob(directory, name, blobId);
      if (isWritten) this.addedMediaByteCount += file.byteCount;
      return `${directory}/${name}`;
    }
  }

  /** Writes an item's thumbnail. Returns its path. */
  async addThumbnail(month: string, hash: string, blobId: string): Promise<string> {
    const name = `${hash}.jpg`;
    let directory = 'thumbs';
    for (
      let sequenceNumber = 1;
      !(await this.tree.hasCapacityFor(directory, name));
      sequenceNumber++
    ) {
      directory = getMonthDirectory('thumbs-by-month', month, sequenceNumber);
    }
    await this.tree.writeBlob(directory, name, blobId);
    return `${directory}/${name}`;
  }

  listEntryChanges(): EntryChange[] {
    return [...this.changedEntries.values()].map((entry) => ({
      previousEntry: this.confirmedEntries.get(entry.hash) ?? null,
      entry,
    }));
  }

  /** The records that name a path after this draft, among those that can name one of `paths`. */
  async findPathOwners(paths: string[]): Promise<ManifestEntry[]> {
    // A file is named by one of its record's hashes.
    const hashes = paths.map((path) => path.slice(path.lastIndexOf('/') + 1).replace(/\..*/, ''));
    const confirmedEntries: ManifestEntry[] = [];
    for (const chunk of splitIntoChunks(hashes)) {
      confirmedEntries.push(...(await this.index.findEntriesByAnyHash(chunk)));
    }
    const pathSet = new Set(paths);
    return [
      ...confirmedEntries.filter(({ hash }) => !this.changedEntries.has(hash)),
      ...this.changedEntries.values(),
    ].filter((entry) => listEntryPaths(entry).some((path) => pathSet.has(path)));
  }

  /** One item's reduced copy and another's resource can have one name and different bytes. */
  private async canWriteMediaFile(directory: string, file: MediaFile): Promise<boolean> {
    const existingBlobId = await this.tree.findBlobId(directory, file.name);
    if (existingBlobId === null) return this.tree.hasCapacityFor(directory, file.name);
    if (existingBlobId === file.blobId) return true;
    const owners = await this.findPathOwners([`${directory}/${file.name}`]);
    return owners.every(({ hash }) => hash === file.itemHash);
  }

  private async loadConfirmedEntries(hashes: string[]): Promise<void> {
    const unknownHashes = hashes.filter((hash) => !this.confirmedEntries.has(hash));
    if (unknownHashes.length === 0) return;
    const entries = await this.index.findEntries(unknownHashes);
    for (const hash of unknownHashes) this.confirmedEntries.set(hash, entries.get(hash) ?? null);
  }
}

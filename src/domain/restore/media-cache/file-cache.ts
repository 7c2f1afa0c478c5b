import pLimit from 'p-limit';

import type { LocalDatabase } from '../../../database/local-database';
import { createDeleteStatement, createUpsertStatement } from '../../../database/sql-statement';
import type { CachedFileRow } from '../../../database/tables/cached-files';
import type { FileStore } from '../../ports/file-store';

/** Several screens of tiles. It bounds the memory, and the work of `removePurgedPaths`. */
const MAX_KNOWN_FILE_COUNT = 600;
const MAX_UNSAVED_USE_COUNT = 200;
const EVICTION_PAGE_SIZE = 100;

/**
 * A directory whose least recently used files are deleted above `maxByteCount`. Sizes and the order
 * of use are in the database, so a launch lists no files. Only the disk says what is cached.
 */
export class FileCache {
  /** Paths that were seen on disk recently, least recent first. */
  private readonly knownPaths = new Set<string>();
  /** The size of each file that was used since the last save, least recent first. */
  private readonly unsavedUses = new Map<string, number>();
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly fileStore: FileStore,
    private readonly database: LocalDatabase,
    private readonly directory: string,
    private readonly maxByteCount: number,
  ) {}

  getPath(name: string): string {
    return `${this.directory}/${name}`;
  }

  /** Whether the file was on disk when it was last used. Reads neither disk nor database. */
  isKnownFile(name: string): boolean {
    return this.knownPaths.has(this.getPath(name));
  }

  /** Does not count as a use. */
  async hasFile(name: string): Promise<boolean> {
    return (await this.fileStore.getByteCount(this.getPath(name))) !== null;
  }

  /** Returns the path and records a use, or returns null when the file is not on disk. */
  async findFile(name: string): Promise<string | null> {
    const path = this.getPath(name);
    const byteCount = await this.fileStore.getByteCount(path);
    if (byteCount === null) {
      this.knownPaths.delete(path);
      return null;
    }
    this.addKnownPath(path);
    this.recordUse(path, byteCount);
    if (this.unsavedUses.size >= MAX_UNSAVED_USE_COUNT) await this.saveUses();
    return path;
  }

  /** Moves the files into the cache. They stay, even if they alone exceed `maxByteCount`. */
  addFiles(files: { name: string; sourcePath: string }[]): Promise<void> {
    return this.runExclusively(async () => {
      for (const { name, sourcePath } of files) {
        this.recordUse(this.getPath(name), (await this.fileStore.getByteCount(sourcePath)) ?? 0);
      }
      // The rows come first: a file without a row would never be evicted.
      await this.writeUses();
      for (const { name, sourcePath } of files) {
        await this.fileStore.moveFile(sourcePath, this.getPath(name));
        this.addKnownPath(this.getPath(name));
      }
      await this.evictFiles(new Set(files.map(({ name }) => this.getPath(name))));
    });
  }

  private saveUses(): Promise<void> {
    return this.runExclusively(() => this.writeUses());
  }

  async removePurgedPaths(): Promise<void> {
    for (const path of [...this.knownPaths]) {
      if ((await this.fileStore.getByteCount(path)) === null) this.knownPaths.delete(path);
    }
  }

  /** Drops what is held in memory. The files stay. */
  clearMemoryState(): void {
    this.knownPaths.clear();
    this.unsavedUses.clear();
  }

  private addKnownPath(path: string): void {
    this.knownPaths.delete(path);
    this.knownPaths.add(path);
    for (const oldestPath of this.knownPaths) {
      if (this.knownPaths.size <= MAX_KNOWN_FILE_COUNT) break;
      this.knownPaths.delete(oldestPath);
    }
  }

  private recordUse(path: string, byteCount: number): void {
    this.unsavedUses.delete(path);
    this.unsavedUses.set(path, byteCount);
  }

  private async writeUses(): Promise<void> {
    const uses = [...this.unsavedUses];
    if (uses.length === 0) return;
    this.unsavedUses.clear();
    const lastUseNumber = await this.database.selectNumber(
      'select max(use_number) from cached_files where directory = ?',
      [this.directory],
    );
    const rows = uses.map(([path, byteCount], index): CachedFileRow => ({
      id: path,
      directory: this.directory,
      byte_count: byteCount,
      use_number: lastUseNumber + index + 1,
    }));
    await this.database.executeStatements([createUpsertStatement('cached_files', rows)]);
  }

  private async evictFiles(protectedPaths: Set<string>): Promise<void> {
    let byteCount = await this.database.selectNumber(
      'select sum(byte_count) from cached_files where directory = ?',
      [this.directory],
    );
    while (byteCount > this.maxByteCount) {
      const oldestRows = await this.database.selectRows<Pick<CachedFileRow, 'id' | 'byte_count'>>(
        'select id, byte_count from cached_files where directory = ? order by use_number limit ?',
        [this.directory, EVICTION_PAGE_SIZE],
      );
      const evictedPaths: string[] = [];
      for (const row of oldestRows.filter(({ id }) => !protectedPaths.has(id))) {
        if (byteCount <= this.maxByteCount) break;
        this.knownPaths.delete(row.id);
        await this.fileStore.deletePath(row.id);
        evictedPaths.push(row.id);
        byteCount -= row.byte_count;
      }
      if (evictedPaths.length === 0) return;
      await this.database.executeStatements([createDeleteStatement('cached_files', evictedPaths)]);
    }
  }
}

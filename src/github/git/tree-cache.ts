import type { TreeEntry } from './tree';

/** About 15 MB, or 20 full directories. */
const MAX_CACHED_ENTRY_COUNT = 50_000;

/** A least-recently-used cache that is bounded by the total number of tree entries. */
export class TreeCache {
  /** A `Map` iterates in insertion order, so the first tree is the least recently set. */
  private readonly trees = new Map<string, TreeEntry[]>();
  private entryCount = 0;

  constructor(private readonly maxEntryCount = MAX_CACHED_ENTRY_COUNT) {}

  get(objectId: string): TreeEntry[] | undefined {
    const entries = this.trees.get(objectId);
    if (entries) this.set(objectId, entries);
    return entries;
  }

  set(objectId: string, entries: TreeEntry[]): void {
    this.delete(objectId);
    this.trees.set(objectId, entries);
    this.entryCount += entries.length;
    for (const oldestObjectId of this.trees.keys()) {
      if (this.entryCount <= this.maxEntryCount) break;
      this.delete(oldestObjectId);
    }
  }

  private delete(objectId: string): void {
    this.entryCount -= this.trees.get(objectId)?.length ?? 0;
    this.trees.delete(objectId);
  }
}

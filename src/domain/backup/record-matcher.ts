import type { LocalDatabase } from '../../database/local-database';
import { JSON_LIST } from '../../database/sql-statement';
import { listEntryHashes, type ManifestEntry } from '../cloud-library/manifest-entry';

interface RecordSource {
  findEntries(hashes: string[]): Promise<Map<string, ManifestEntry>>;
}

/** Finds the record that a file belongs to, by the same rule as `createCloudStateStatement`. */
export class RecordMatcher {
  private readonly recordsByItemHash = new Map<string, ManifestEntry>();
  private readonly itemHashesByFileHash = new Map<string, Set<string>>();

  /** Loads every record that holds one of `fileHashes`. */
  static async load(
    database: LocalDatabase,
    source: RecordSource,
    fileHashes: string[],
  ): Promise<RecordMatcher> {
    const aliases = await database.selectRows<{ item_hash: string }>(
      `select item_hash from hash_aliases where hash in ${JSON_LIST}`,
      [JSON.stringify(fileHashes)],
    );
    const itemHashes = new Set([...fileHashes, ...aliases.map((alias) => alias.item_hash)]);
    const matcher = new RecordMatcher();
    for (const record of (await source.findEntries([...itemHashes])).values()) {
      matcher.putRecord(record);
    }
    return matcher;
  }

  putRecord(record: ManifestEntry): void {
    this.recordsByItemHash.set(record.hash, record);
    for (const fileHash of listEntryHashes(record)) {
      const itemHashes = this.itemHashesByFileHash.get(fileHash) ?? new Set();
      this.itemHashesByFileHash.set(fileHash, itemHashes.add(record.hash));
    }
  }

  /** Prefers a record that is not deleted, and then the file's own record. */
  findRecord(fileHash: string): ManifestEntry | null {
    const records = [fileHash, ...(this.itemHashesByFileHash.get(fileHash) ?? [])].flatMap(
      (itemHash) => this.recordsByItemHash.get(itemHash) ?? [],
    );
    return records.find((record) => record.deletedAt === undefined) ?? records[0] ?? null;
  }
}

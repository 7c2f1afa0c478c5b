import pLimit from 'p-limit';

import { createCloudStateStatement } from '../../database/cloud-state-statement';
import { toSqlBoolean } from '../../database/define-table';
import type { LocalDatabase } from '../../database/local-database';
import {
  createClearStatement,
  createDeleteStatement,
  createUpsertStatement,
  JSON_LIST,
  type SqlStatement,
} from '../../database/sql-statement';
import type { HashAliasRow, ManifestRecordRow } from '../../database/tables/manifest-records';
import type { Clock } from '../ports/clock';
import { splitIntoChunks } from '../split-into-chunks';
import type { CloudIndex } from './cloud-index';
import {
  isManifestEntry,
  listEntryAssetIds,
  listEntryHashes,
  type ManifestEntry,
} from './manifest-entry';
import type { PendingEdits } from './pending-edits';
import { toCloudItemRow } from './to-cloud-item-row';

interface RecordPosition {
  segmentIndex: number;
  isInSegment: boolean;
}

function listAliasRows(entry: ManifestEntry): HashAliasRow[] {
  return listEntryHashes(entry)
    .filter((hash) => hash !== entry.hash)
    .map((hash) => ({ id: `${hash}:${entry.hash}`, hash, item_hash: entry.hash }));
}

/** Writes manifest records to the database, with the cloud items and states that follow. */
export class RecordWriter {
  /** Each chunk reads rows and writes what it derives from them, so chunks must not interleave. */
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly database: LocalDatabase,
    private readonly clock: Clock,
    private readonly index: CloudIndex,
    private readonly pendingEdits: PendingEdits,
  ) {}

  /** Saves the valid `records`, in any order of segments. Returns the number of invalid ones. */
  async saveRecords(records: unknown[], source: RecordPosition): Promise<number> {
    let invalidRecordCount = 0;
    for (const chunk of splitIntoChunks(records)) {
      const entries = chunk.filter(isManifestEntry);
      invalidRecordCount += chunk.length - entries.length;
      await this.runExclusively(() => this.saveEntries(entries, source));
      await this.clock.yieldToEventLoop();
    }
    return invalidRecordCount;
  }

  /** Derives the cloud items for `hashes` again, after their pending edits changed. */
  async updateCloudItems(hashes: string[]): Promise<void> {
    for (const [index, chunk] of splitIntoChunks(hashes).entries()) {
      if (index > 0) await this.clock.yieldToEventLoop();
      await this.runExclusively(async () => {
        const entries = [...(await this.index.findEntries(chunk)).values()];
        await this.database.executeStatements(this.createCloudItemStatements(entries));
      });
    }
  }

  /** Deletes every record, in one transaction with `otherStatements`. */
  clearRecords(otherStatements: SqlStatement[]): Promise<void> {
    return this.runExclusively(() =>
      this.database.executeStatements([
        ...otherStatements,
        ...(['manifest_records', 'hash_aliases', 'cloud_items'] as const).map(createClearStatement),
        {
          table: 'phone_items',
          sql: `update phone_items set item_hash = null, cloud_state = 'absent'
                where item_hash is not null`,
          parameters: [],
        },
      ]),
    );
  }

  private async saveEntries(entries: ManifestEntry[], source: RecordPosition): Promise<void> {
    const entriesByHash = new Map(entries.map((entry) => [entry.hash, entry]));
    const newerRows = await this.database.selectRows<{ id: string }>(
      `select id from manifest_records where id in ${JSON_LIST} and segment_index > ?`,
      [JSON.stringify([...entriesByHash.keys()]), source.segmentIndex],
    );
    for (const { id } of newerRows) entriesByHash.delete(id);
    if (entriesByHash.size === 0) return;

    const latestEntries = [...entriesByHash.values()];
    const rows = latestEntries.map((entry): ManifestRecordRow => ({
      id: entry.hash,
      segment_index: source.segmentIndex,
      is_in_segment: toSqlBoolean(source.isInSegment),
      asset_ids: JSON.stringify(listEntryAssetIds(entry)),
      json: JSON.stringify(entry),
    }));
    await this.database.executeStatements([
      createUpsertStatement('manifest_records', rows),
      createDeleteStatement('hash_aliases', [...entriesByHash.keys()], 'item_hash'),
      createUpsertStatement('hash_aliases', latestEntries.flatMap(listAliasRows)),
      ...this.createCloudItemStatements(latestEntries),
    ]);
  }

  private createCloudItemStatements(entries: ManifestEntry[]): SqlStatement[] {
    const rows = entries.map((entry) => toCloudItemRow(this.pendingEdits.replayOnEntry(entry)));
    return [
      createUpsertStatement('cloud_items', rows),
      createCloudStateStatement({ itemHashes: entries.map(({ hash }) => hash) }),
    ];
  }
}

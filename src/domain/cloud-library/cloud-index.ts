import * as v from 'valibot';

import { createCloudStateStatement } from '../../database/cloud-state-statement';
import type { LocalDatabase } from '../../database/local-database';
import {
  createDeleteStatement,
  createUpsertStatement,
  JSON_LIST,
  type SqlStatement,
} from '../../database/sql-statement';
import type { SqlValue } from '../../database/sql-connection';
import { StoredValue } from '../../database/stored-value';
import type { DamagedFileRow } from '../../database/tables/damaged-files';
import {
  albumsFileSchema,
  EMPTY_ALBUMS_FILE,
  EMPTY_MANIFEST,
  manifestSchema,
  type AlbumsFile,
  type Manifest,
} from './index-files';
import { isManifestEntry, type ManifestEntry } from './manifest-entry';

const positionSchema = v.object({
  /** The commit that the stored index files come from. */
  headId: v.nullable(v.string()),
  /** False until the rows that derive from those files are written. */
  isApplied: v.boolean(),
  /** Null when unknown. It saves downloading an unchanged `albums.json`. */
  albumsBlobId: v.nullable(v.string()),
  unreadSegmentIndexes: v.array(v.number()),
  invalidManifestRecordCount: v.number(),
  invalidSegmentRecordCount: v.number(),
  /** Whether a file has a higher format version than this app writes. */
  isReadOnly: v.boolean(),
});

/** How far the local index has followed the repository. */
type SyncPosition = v.InferOutput<typeof positionSchema>;

export const INITIAL_POSITION: SyncPosition = {
  headId: null,
  isApplied: true,
  albumsBlobId: null,
  unreadSegmentIndexes: [],
  invalidManifestRecordCount: 0,
  invalidSegmentRecordCount: 0,
  isReadOnly: false,
};

interface IndexFiles {
  manifest?: Manifest;
  albumsFile?: AlbumsFile;
}

type DamagedFileKey = Pick<DamagedFileRow, 'item_hash' | 'file_hash'>;

const storedPosition = new StoredValue('sync_position', positionSchema, INITIAL_POSITION);
const storedManifest = new StoredValue('manifest', manifestSchema, EMPTY_MANIFEST);
const storedAlbumsFile = new StoredValue('albums_file', albumsFileSchema, EMPTY_ALBUMS_FILE);

function getDamagedFileId(file: DamagedFileKey): string {
  return `${file.item_hash}:${file.file_hash ?? 'thumbnail'}`;
}

/** The local copy of the repository's records, as of the last sync. */
export class CloudIndex {
  private position = INITIAL_POSITION;
  private manifest = EMPTY_MANIFEST;
  private albumsFile: AlbumsFile | null = null;

  constructor(private readonly database: LocalDatabase) {}

  async load(): Promise<void> {
    this.position = await storedPosition.read(this.database);
    this.manifest = await storedManifest.read(this.database);
    this.albumsFile = null;
  }

  getPosition(): SyncPosition {
    return this.position;
  }

  getManifest(): Manifest {
    return this.manifest;
  }

  /** It can hold megabytes of hashes, so it is not read at launch. */
  async loadAlbumsFile(): Promise<AlbumsFile> {
    if (this.albumsFile) return this.albumsFile;
    const albumsFile = await storedAlbumsFile.read(this.database);
    return (this.albumsFile ??= albumsFile);
  }

  /** Saves the position and the files in one transaction, which `execute` runs. */
  async savePosition(
    changes: Partial<SyncPosition>,
    { manifest, albumsFile }: IndexFiles = {},
    execute = (statements: SqlStatement[]): Promise<void> =>
      this.database.executeStatements(statements),
  ): Promise<void> {
    const position = { ...this.position, ...changes };
    await execute([
      storedPosition.createWriteStatement(position),
      ...(manifest ? [storedManifest.createWriteStatement(manifest)] : []),
      ...(albumsFile ? [storedAlbumsFile.createWriteStatement(albumsFile)] : []),
    ]);
    this.position = position;
    this.manifest = manifest ?? this.manifest;
    this.albumsFile = albumsFile ?? this.albumsFile;
  }

  /** Null before the first sync. */
  getHeadId(): string | null {
    return this.position.headId;
  }

  getTreeMediaByteCount(): number {
    return this.manifest.treeMediaBytes;
  }

  /** Records that failed validation. They are preserved in the repository, and not shown. */
  getInvalidRecordCount(): number {
    return this.position.invalidManifestRecordCount + this.position.invalidSegmentRecordCount;
  }

  /** For an element of the manifest's `entries`. Validates it only if some element is invalid. */
  isValidManifestRecord(record: unknown): record is ManifestEntry {
    return this.position.invalidManifestRecordCount === 0 || isManifestEntry(record);
  }

  /** By item hash. Deleted records are included. */
  async findEntries(hashes: string[]): Promise<Map<string, ManifestEntry>> {
    const entries = await this.selectEntries(`id in ${JSON_LIST}`, [JSON.stringify(hashes)]);
    return new Map(entries.map((entry) => [entry.hash, entry]));
  }

  /** The records that hold any of `hashes`, as their own or as that of a file. */
  findEntriesByAnyHash(hashes: string[]): Promise<ManifestEntry[]> {
    const hashesJson = JSON.stringify(hashes);
    return this.selectEntries(
      `id in (select value from json_each(?) union all
              select item_hash from hash_aliases where hash in ${JSON_LIST})`,
      [hashesJson, hashesJson],
    );
  }

  /** At most `limit` records whose hash sorts after `afterHash`, in hash order. */
  listEntries(afterHash: string, limit: number): Promise<ManifestEntry[]> {
    return this.selectEntries('id > ? order by id limit ?', [afterHash, limit]);
  }

  /** Those of `assetIds` that a record names. */
  async findReferencedAssetIds(assetIds: number[]): Promise<Set<number>> {
    const rows = await this.database.selectRows<{ asset_id: number }>(
      `select distinct asset.value as asset_id
       from (select distinct asset_ids from manifest_records), json_each(asset_ids) asset
       where asset.value in ${JSON_LIST}`,
      [JSON.stringify(assetIds)],
    );
    return new Set(rows.map((row) => row.asset_id));
  }

  /** An item with a damaged file is not backed up, so the backup uploads that file again. */
  markDamaged(files: Omit<DamagedFileRow, 'id'>[]): Promise<void> {
    const rows = files.map(({ item_hash, file_hash, problem }) => ({
      id: getDamagedFileId({ item_hash, file_hash }),
      item_hash,
      file_hash,
      problem,
    }));
    return this.changeDamage(files, createUpsertStatement('damaged_files', rows));
  }

  clearDamage(files: DamagedFileKey[]): Promise<void> {
    const statement = createDeleteStatement('damaged_files', files.map(getDamagedFileId));
    return this.changeDamage(files, statement);
  }

  private async changeDamage(files: DamagedFileKey[], statement: SqlStatement): Promise<void> {
    if (files.length === 0) return;
    const itemHashes = files.map((file) => file.item_hash);
    await this.database.executeStatements([statement, createCloudStateStatement({ itemHashes })]);
  }

  private async selectEntries(condition: string, parameters: SqlValue[]): Promise<ManifestEntry[]> {
    const rows = await this.database.selectRows<{ json: string }>(
      `select json from manifest_records where ${condition}`,
      parameters,
    );
    // Only validated records are stored.
    return rows.map((row) => JSON.parse(row.json) as ManifestEntry);
  }
}

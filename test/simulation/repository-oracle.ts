import type { Album } from '../../src/domain/cloud-library/index-files';
import type { ManifestEntry, StoredFile } from '../../src/domain/cloud-library/manifest-entry';
import type { FakeRepository } from '../fakes/code-host/fake-repository';
import { computeSha256 } from '../support/compute-sha256';
import { assertEqual, InvariantError } from './invariant-error';

export function listRecordFiles(record: ManifestEntry): StoredFile[] {
  return [record, ...(record.resources ?? [])];
}

function listFileAssetIds(file: StoredFile): number[] {
  if (file.releaseAssetId === null) return [];
  return [file.releaseAssetId, ...(file.continuationAssetIds ?? [])];
}

/** Reads a repository by its documented format. It shares types with the app, and no logic. */
export class RepositoryOracle {
  /** The latest record for each hash, deleted ones included. */
  readonly records = new Map<string, ManifestEntry>();
  readonly albums: Album[];

  static fromFake(repository: FakeRepository): RepositoryOracle {
    const files = repository
      .listPaths()
      .map((path) => [path, repository.readFile(path) as Uint8Array] as const);
    const assets = repository.releases
      .listAssets()
      .map(({ id, bytes, isComplete }) => [id, isComplete ? bytes : null] as const);
    return new RepositoryOracle(new Map(files), new Map(assets));
  }

  /** `assets` maps an incomplete asset to null. */
  constructor(
    readonly files: Map<string, Uint8Array>,
    readonly assets: Map<number, Uint8Array | null>,
  ) {
    const manifest = this.readJson('manifest.json');
    const segments = manifest.segments.map((path: string) => this.readJson(path));
    for (const { entries } of [...segments, manifest]) {
      for (const record of entries) this.records.set(record.hash, record);
    }
    this.albums = this.readJson('albums.json').albums;
  }

  listLiveRecords(): ManifestEntry[] {
    return [...this.records.values()].filter(({ deletedAt }) => deletedAt === undefined);
  }

  readStoredFile(file: StoredFile): Buffer {
    if (file.path !== null) return this.readTreeFile(file.path);
    const bytes = Buffer.concat(listFileAssetIds(file).map((id) => this.readAsset(id)));
    const offset = file.assetOffsetBytes;
    return offset === undefined ? bytes : bytes.subarray(offset, offset + file.bytes);
  }

  assertRecordsNameExistingFiles(): void {
    for (const record of this.listLiveRecords()) {
      if (record.thumb !== null) this.readTreeFile(record.thumb);
      for (const file of listRecordFiles(record)) {
        const hash = computeSha256(this.readStoredFile(file));
        const subject = `The SHA-256 of ${file.fileName}`;
        assertEqual('recordNamesExistingFile', subject, hash, file.storedHash);
      }
    }
  }

  /** An archive is never rewritten, so one that is still needed may hold other bytes as well. */
  assertFilesAreStoredOnce(): void {
    const records = this.listLiveRecords();
    const files = records.flatMap(listRecordFiles);
    const namedPaths = [...files.map(({ path }) => path), ...records.map(({ thumb }) => thumb)];
    const namedAssetIds = files.flatMap(listFileAssetIds);
    const hashes = files.map(({ hash }) => hash);
    const surplus = [
      ...[...this.files.keys()].filter(
        (path) => /^(media|thumbs)/.test(path) && !namedPaths.includes(path),
      ),
      ...[...this.assets.keys()].filter((id) => !namedAssetIds.includes(id)),
      ...hashes.filter((hash, index) => hashes.indexOf(hash) !== index),
    ];
    assertEqual('fileIsStoredOnce', 'The list of surplus paths, assets and hashes', surplus, []);
  }

  private readTreeFile(path: string): Buffer {
    const bytes = this.files.get(path);
    if (!bytes) throw new InvariantError('recordNamesExistingFile', `${path} is missing`);
    return Buffer.from(bytes);
  }

  private readAsset(assetId: number): Uint8Array {
    const bytes = this.assets.get(assetId);
    if (!bytes) throw new InvariantError('recordNamesExistingFile', `Asset ${assetId} is missing`);
    return bytes;
  }

  private readJson(path: string) {
    return JSON.parse(this.readTreeFile(path).toString());
  }
}

import { createHash } from 'node:crypto';

import type { ManifestEntry } from '../../src/domain/cloud-library/manifest-entry';
import type { LibraryItem } from '../../src/domain/library/library-item';
import type { FakeRepository } from '../fakes/code-host/fake-repository';
import { InvariantError } from './invariant-error';
import type { AssetVersion } from './phone-library';
import { RepositoryOracle } from './repository-oracle';
import type { SimulatedDevice } from './simulated-device';

const QUALITY_ORDER = ['saver', 'balanced', 'high', 'original'];

function hasRegressed(previous: ManifestEntry, record: ManifestEntry | undefined): boolean {
  if (!record) return true;
  if (previous.deletedAt ?? record.deletedAt) return false;
  return (
    QUALITY_ORDER.indexOf(record.quality) < QUALITY_ORDER.indexOf(previous.quality) ||
    (record.resources ?? []).length < (previous.resources ?? []).length
  );
}

/** The invariants that hold at every moment, whatever the faults. */
export class StepInvariants {
  oracle: RepositoryOracle;
  /** Every item that has been deleted permanently, even if it was uploaded again. */
  readonly deletedHashes = new Set<string>();
  private checkedState = '';

  constructor(private readonly repository: FakeRepository) {
    this.oracle = RepositoryOracle.fromFake(repository);
  }

  /** Cheap unless a commit or an asset has changed since the last call. */
  checkRepository(): void {
    const { headId, releases } = this.repository;
    const state = [headId, ...releases.listAssets().map(({ id }) => id)].join();
    if (state === this.checkedState) return;
    this.checkedState = state;

    const previousRecords = this.oracle.records;
    this.oracle = RepositoryOracle.fromFake(this.repository);
    this.oracle.assertRecordsNameExistingFiles();
    for (const previous of previousRecords.values()) {
      if (hasRegressed(previous, this.oracle.records.get(previous.hash))) {
        const detail = `${previous.fileName} lost its record, a resource or quality`;
        throw new InvariantError('recordNeverRegresses', detail);
      }
    }
    for (const { hash, deletedAt } of this.oracle.records.values()) {
      if (deletedAt) this.deletedHashes.add(hash);
    }
  }

  /** A device learns of a permanent deletion only when it syncs, hence `exemptHashes`. */
  async checkDevice(device: SimulatedDevice, exemptHashes = this.deletedHashes): Promise<void> {
    const items = [
      ...(await device.listItems({ type: 'phone' })),
      ...(await device.listItems({ type: 'cloud' })),
    ];
    for (const item of items.filter(({ backupState }) => backupState === 'done')) {
      if (exemptHashes.has(item.hash ?? '') || this.isStored(device, item)) continue;
      const detail = `${device.name} shows ${item.fileName} (${item.id}) as backed up`;
      throw new InvariantError('backedUpItemIsStored', detail);
    }
  }

  private isStored({ phoneLibrary }: SimulatedDevice, item: LibraryItem): boolean {
    const record = this.oracle.records.get(item.hash ?? '');
    if (!record || record.deletedAt) return false;
    if (item.id.startsWith('cloud:')) return true;

    // The tile shows the version of the last scan. The copy can have been made from a later one.
    const { original, versions } = phoneLibrary.getAsset(item.assetId);
    return (
      this.holdsOriginal(record, original) &&
      versions
        .filter(({ modifiedAtMs }) => modifiedAtMs >= Number(item.modifiedAtMs))
        .some((version) => this.holdsResources(record, version))
    );
  }

  /** `FakeImageProcessor` fills a reduced copy with the SHA-1 of its source. */
  private holdsOriginal(record: ManifestEntry, original: Uint8Array): boolean {
    const bytes = this.oracle.readStoredFile(record);
    if (record.quality === 'original') return bytes.equals(original);
    return bytes.includes(createHash('sha1').update(original).digest('hex'));
  }

  private holdsResources(record: ManifestEntry, { resources }: AssetVersion): boolean {
    const storedFiles = (record.resources ?? []).map((file) => this.oracle.readStoredFile(file));
    return resources.every((bytes) => storedFiles.some((stored) => stored.equals(bytes)));
  }
}

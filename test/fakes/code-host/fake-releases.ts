import { createHash } from 'node:crypto';

import { CodeHostError, type RejectionReason } from '../../../src/domain/ports/code-host-error';
import type { Release, ReleaseAsset } from '../../../src/domain/ports/repository-client';

interface FakeAsset extends ReleaseAsset {
  releaseId: number;
  bytes: Uint8Array;
}

export function createRejection(reason: RejectionReason): CodeHostError {
  return new CodeHostError('rejected', `The code host refused the request: ${reason}`, { reason });
}

function describeContent(bytes: Uint8Array): Pick<FakeAsset, 'bytes' | 'byteCount' | 'sha256'> {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { bytes, byteCount: bytes.length, sha256 };
}

/** The releases of one repository. The returned objects are its live state. */
export class FakeReleases {
  maxAssetCount = 1000;
  maxAssetByteCount = 2 * 1024 ** 3 - 1;
  areNewReleasesImmutable = false;
  private readonly releases = new Map<number, Release>();
  private readonly assets = new Map<number, FakeAsset>();

  constructor(private readonly allocateId: () => number) {}

  listReleases(): Release[] {
    return [...this.releases.values()];
  }

  findRelease(tag: string): Release | null {
    return this.listReleases().find((release) => release.tag === tag) ?? null;
  }

  getRelease(releaseId: number): Release {
    const release = this.releases.get(releaseId);
    if (!release) throw new CodeHostError('notFound', `Release ${releaseId} does not exist`);
    return release;
  }

  createRelease(tag: string): Release {
    if (this.findRelease(tag)) throw createRejection('alreadyExists');
    const release = { id: this.allocateId(), tag, isImmutable: this.areNewReleasesImmutable };
    this.releases.set(release.id, release);
    return release;
  }

  /** Without `releaseId`, the assets of every release. */
  listAssets(releaseId?: number): FakeAsset[] {
    const assets = [...this.assets.values()];
    return assets.filter((asset) => releaseId === undefined || asset.releaseId === releaseId);
  }

  getAsset(assetId: number): FakeAsset {
    const asset = this.assets.get(assetId);
    if (!asset?.isComplete) throw new CodeHostError('notFound', `Asset ${assetId} does not exist`);
    return asset;
  }

  addAsset(releaseId: number, name: string, bytes: Uint8Array): FakeAsset {
    const assets = this.listAssets(releaseId);
    if (this.getRelease(releaseId).isImmutable) throw createRejection('releaseImmutable');
    if (assets.some((asset) => asset.name === name)) throw createRejection('alreadyExists');
    if (assets.length >= this.maxAssetCount) throw createRejection('releaseFull');
    if (bytes.length > this.maxAssetByteCount) throw createRejection('tooLarge');
    const id = this.allocateId();
    const asset = { id, releaseId, name, isComplete: true, ...describeContent(bytes) };
    this.assets.set(id, asset);
    return asset;
  }

  /** Adds the remains of an interrupted upload. */
  addIncompleteAsset(releaseId: number, name: string): FakeAsset {
    const asset = this.addAsset(releaseId, name, new Uint8Array());
    return Object.assign(asset, { isComplete: false, sha256: null });
  }

  /** Keeps the asset's id, and updates its size and digest. */
  replaceAssetBytes(assetId: number, bytes: Uint8Array): void {
    Object.assign(this.getAsset(assetId), describeContent(bytes));
  }

  deleteAsset(assetId: number): void {
    this.assets.delete(assetId);
  }
}

import type { FakeMediaLibrary } from '../fakes/fake-media-library';
import { createCatalogAsset, createCatalogEdit, isCatalogVideo } from './media-catalog';
import { computeSha256 } from '../support/compute-sha256';

export interface AssetVersion {
  modifiedAtMs: number;
  /** The motion and the edit, where the asset has them. */
  resources: Uint8Array[];
}

export interface TrackedAsset {
  id: string;
  catalogIndex: number;
  original: Uint8Array;
  hash: string;
  motion: Uint8Array[];
  /** Oldest first. */
  versions: AssetVersion[];
  isRemoved: boolean;
}

/** Changes a phone's library, and remembers the bytes of every version of every asset. */
export class PhoneLibrary {
  private readonly assets = new Map<string, TrackedAsset>();

  constructor(private readonly mediaLibrary: FakeMediaLibrary) {}

  getAsset(assetId: string | null): TrackedAsset {
    const asset = this.assets.get(assetId ?? '');
    if (!asset) throw new Error(`The phone never had an asset with id ${assetId}`);
    return asset;
  }

  listAssets(): TrackedAsset[] {
    return [...this.assets.values()].filter(({ isRemoved }) => !isRemoved);
  }

  addAsset(catalogIndex: number, hasMotion: boolean): void {
    const input = createCatalogAsset(catalogIndex, hasMotion);
    const { id, modifiedAtMs } = this.mediaLibrary.addAsset(input);
    const original = this.mediaLibrary.getAssetBytes(id);
    const motion = input.pairedVideo instanceof Uint8Array ? [input.pairedVideo] : [];
    const versions = [{ modifiedAtMs, resources: motion }];
    const hash = computeSha256(original);
    this.assets.set(id, { id, catalogIndex, original, hash, motion, versions, isRemoved: false });
  }

  editAsset(asset: TrackedAsset, editIndex: number): void {
    if (isCatalogVideo(asset.catalogIndex)) return;
    const editBytes = createCatalogEdit(asset.catalogIndex, editIndex);
    const { modifiedAtMs } = this.mediaLibrary.modifyAsset(asset.id, { editBytes });
    asset.versions.push({ modifiedAtMs, resources: [...asset.motion, editBytes] });
  }

  removeAsset(asset: TrackedAsset): void {
    asset.isRemoved = true;
    this.mediaLibrary.removeAsset(asset.id);
  }
}

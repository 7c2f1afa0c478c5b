import type { StorageLimits } from '../../src/domain/storage-limits';
import type { FakeAssetInput } from '../fakes/fake-media-library';
import { createCatalogAsset, createCatalogEdit, SMALL_LIMITS } from '../simulation/media-catalog';

export const FIXTURE_LIMITS: StorageLimits = { ...SMALL_LIMITS, maxTreeMediaByteCount: 3000 };

/** Backed up in the order of these groups. `IMG_9.JPG` is stored as a Space saver copy. */
export const ORIGINAL_QUALITY_ASSETS: FakeAssetInput[] = [
  ...[0, 1, 2, 3, 6, 11, 15].map((catalogIndex) => createCatalogAsset(catalogIndex)),
  createCatalogAsset(4, true),
  { ...createCatalogAsset(5), editBytes: createCatalogEdit(5, 0) },
];
export const SAVER_QUALITY_ASSETS = [createCatalogAsset(9)];
export const QUEUED_ASSETS = [createCatalogAsset(10), createCatalogAsset(12)];

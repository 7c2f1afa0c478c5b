import type { StorageLimits } from '../../src/domain/storage-limits';

/** Limits under which a photo of the default 1 KB is stored in each of the four ways. */
export const STORAGE_LAYOUTS = {
  tree: {},
  asset: { maxTreeFileByteCount: 100 },
  archive: { maxTreeMediaByteCount: 0 },
  split: { maxTreeFileByteCount: 100, maxAssetByteCount: 400 },
} satisfies Record<string, Partial<StorageLimits>>;

export const STORAGE_LAYOUT_CASES = Object.entries(STORAGE_LAYOUTS);

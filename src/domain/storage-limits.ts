const MB = 1_000_000;

/** The thresholds of the repository format. Tests pass small ones to reach every path. */
export interface StorageLimits {
  /** A larger file becomes a release asset. */
  maxTreeFileByteCount: number;
  /** From this `treeMediaBytes`, batches go into archives. */
  maxTreeMediaByteCount: number;
  /** A larger video becomes its own asset instead of joining an archive. */
  maxArchivedVideoByteCount: number;
  /** A larger file is split into parts. */
  maxAssetByteCount: number;
  maxAssetsPerRelease: number;
  maxFilesPerDirectory: number;
  maxRecordsPerSegment: number;
  maxBatchByteCount: number;
  maxBatchItemCount: number;
}

export const STORAGE_LIMITS: StorageLimits = {
  maxTreeFileByteCount: 50 * MB,
  maxTreeMediaByteCount: 3000 * MB,
  maxArchivedVideoByteCount: 20 * MB,
  maxAssetByteCount: 2 ** 31 - 1,
  maxAssetsPerRelease: 1000,
  maxFilesPerDirectory: 2500,
  maxRecordsPerSegment: 500,
  maxBatchByteCount: 200 * MB,
  maxBatchItemCount: 500,
};

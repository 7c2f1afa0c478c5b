import type { ByteRange } from './file-store';
import type { TransferOptions } from './http-transport';

export interface DirectoryEntry {
  name: string;
  type: 'file' | 'directory';
  /** For a file, its blob id. */
  objectId: string;
}

/** Local files, encoded ahead of the commit that sends them. */
export interface StagedFiles {
  /** The blob id of each staged `FileStore` path. Files with equal bytes share one. */
  readonly blobIds: ReadonlyMap<string, string>;
}

export type FileChange =
  | { type: 'writeBytes'; path: string; bytes: Uint8Array }
  /** `blobId` is in the commit's `stagedFiles`, or the host already has it. */
  | { type: 'writeBlob'; path: string; blobId: string }
  /** Deleting a missing path has no effect. */
  | { type: 'delete'; path: string };

export interface CommitRequest extends TransferOptions {
  /** The commit's parent; null only for a repository with no commit. */
  expectedHeadId: string | null;
  message: string;
  /** The last change to a path wins. */
  changes: FileChange[];
  /** Sent whole. Can be passed again to a later attempt. */
  stagedFiles?: StagedFiles;
}

export interface BlobDownload {
  blobId: string;
  destinationPath: string;
}

export interface Release {
  id: number;
  tag: string;
  isImmutable: boolean;
}

export interface ReleaseAsset {
  id: number;
  name: string;
  byteCount: number;
  /** Lowercase hexadecimal SHA-256, or null when the host reports none. */
  sha256: string | null;
  /** False for the remains of an interrupted upload, which block the name. */
  isComplete: boolean;
}

export interface AssetUpload extends TransferOptions {
  releaseId: number;
  name: string;
  contentType: string;
  sourcePath: string;
}

export interface AssetDownload extends TransferOptions {
  assetId: number;
  destinationPath: string;
  range?: ByteRange;
}

/** The default branch and the releases of one repository. Local paths are `FileStore` paths. */
export interface RepositoryClient {
  /** Never served from a cache. Returns null when the repository has no commit. */
  getHeadId(): Promise<string | null>;
  /** `path` is '' for the root. Empty when the directory is missing. Cached by object id. */
  listDirectory(commitId: string, path: string): Promise<DirectoryEntry[]>;
  /** The blob id of every file in the commit, by path. Downloads no file content. */
  listAllFiles(commitId: string, signal?: AbortSignal): Promise<Map<string, string>>;
  /**
   * Reads small files into memory, by path; a missing path is absent from the result. Takes one
   * request for a single path, else one for each uncached directory and one for all contents.
   */
  readFiles(commitId: string, paths: string[]): Promise<Map<string, Uint8Array>>;
  /** The commits up to `commitId` that changed `path`, newest first, at most 100. */
  listFileHistory(commitId: string, path: string): Promise<string[]>;
  /**
   * Downloads the blobs in one request, in bounded memory. Rejects with `notFound` when any one is
   * absent. A destination file is either complete or missing.
   */
  downloadBlobs(downloads: BlobDownload[], options?: TransferOptions): Promise<void>;
  /** A short-lived URL that supports Range requests and needs no credentials. */
  getFileUrl(commitId: string, path: string): Promise<string>;

  /**
   * Does the CPU-bound work of a commit and makes no request, so it can overlap another transfer.
   * The result does not depend on `sourcePaths` afterwards. Its files go in `scratchDirectory`,
   * which the caller deletes.
   */
  stageFiles(
    sourcePaths: string[],
    scratchDirectory: string,
    signal?: AbortSignal,
  ): Promise<StagedFiles>;
  /**
   * Atomically adds one commit and returns its id. Rejects with `conflict` when the head is no
   * longer `expectedHeadId`, and with `rejected` for any other refusal, such as an absent blob.
   * After any failure but `rejected`, the commit may have been applied.
   */
  createCommit(request: CommitRequest): Promise<string>;

  listReleases(): Promise<Release[]>;
  findRelease(tag: string): Promise<Release | null>;
  /** Rejects with reason `alreadyExists` when `tag` has a release. */
  createRelease(tag: string): Promise<Release>;
  listAssets(releaseId: number): Promise<ReleaseAsset[]>;
  /**
   * Rejects with reason `alreadyExists`, `releaseFull`, `releaseImmutable` or `tooLarge`. After
   * any other failure, a complete or incomplete asset named `name` may exist.
   */
  uploadAsset(upload: AssetUpload): Promise<ReleaseAsset>;
  /** Succeeds when the asset is already gone. */
  deleteAsset(assetId: number): Promise<void>;
  /** Rejects with `notFound` for a missing asset. A rejection can leave a partial file. */
  downloadAsset(download: AssetDownload): Promise<void>;
  /** A short-lived URL that supports Range requests and needs no credentials. */
  getAssetUrl(assetId: number): Promise<string>;
}

import { throwIfAborted } from '../../../src/domain/ports/abort-error';
import { CodeHostError } from '../../../src/domain/ports/code-host-error';
import type { FileStore } from '../../../src/domain/ports/file-store';
import type { TransferOptions } from '../../../src/domain/ports/http-transport';
import type {
  AssetDownload,
  AssetUpload,
  BlobDownload,
  CommitRequest,
  DirectoryEntry,
  Release,
  ReleaseAsset,
  RepositoryClient,
  StagedFiles,
} from '../../../src/domain/ports/repository-client';
import type { FakeRepository } from './fake-repository';
import { computeObjectId, findNode, getObjectId, listTreeFiles } from './git-tree';
import type { Operation } from './operation-pipeline';

/** Authenticates `operation` and calls `apply` with the repository that it addresses. */
export type RepositoryRequester = <T>(
  operation: Operation,
  apply: (repository: FakeRepository) => T | Promise<T>,
) => Promise<T>;

const MAX_HISTORY_COMMIT_COUNT = 100;
const SIGNED_URL_ORIGIN = 'https://files.code-host.test';

function describeAsset({ id, name, byteCount, sha256, isComplete }: ReleaseAsset): ReleaseAsset {
  return { id, name, byteCount, sha256, isComplete };
}

function reportTransfer(options: TransferOptions | undefined, files: Iterable<Uint8Array>): void {
  const byteCount = [...files].reduce((sum, bytes) => sum + bytes.length, 0);
  options?.onProgress?.(byteCount, byteCount);
}

export class FakeRepositoryClient implements RepositoryClient {
  private static readonly stagingDirectories = new WeakMap<StagedFiles, string>();

  constructor(
    private readonly request: RepositoryRequester,
    private readonly fileStore: FileStore,
    private readonly allocateId: () => number,
  ) {}

  getHeadId(): Promise<string | null> {
    return this.request({ name: 'getHeadId', parameters: [] }, ({ headId }) => headId);
  }

  listDirectory(commitId: string, path: string): Promise<DirectoryEntry[]> {
    return this.request({ name: 'listDirectory', parameters: [commitId, path] }, (repository) => {
      const directory = findNode(repository.getCommit(commitId).tree, path);
      if (typeof directory !== 'object') return [];
      const entries = [...directory].map(([name, node]): DirectoryEntry => {
        const type = typeof node === 'string' ? 'file' : 'directory';
        return { name, type, objectId: getObjectId(node) };
      });
      return entries.sort((first, second) => (first.name < second.name ? -1 : 1));
    });
  }

  listAllFiles(commitId: string, signal?: AbortSignal): Promise<Map<string, string>> {
    return this.request(
      { name: 'listAllFiles', parameters: [commitId], signal },
      (repository) => new Map(listTreeFiles(repository.getCommit(commitId).tree)),
    );
  }

  readFiles(commitId: string, paths: string[]): Promise<Map<string, Uint8Array>> {
    return this.request({ name: 'readFiles', parameters: [commitId, paths] }, (repository) => {
      const { tree } = repository.getCommit(commitId);
      const files = new Map<string, Uint8Array>();
      for (const path of paths) {
        const blobId = findNode(tree, path);
        if (typeof blobId === 'string') files.set(path, repository.getBlob(blobId));
      }
      return files;
    });
  }

  listFileHistory(commitId: string, path: string): Promise<string[]> {
    return this.request({ name: 'listFileHistory', parameters: [commitId, path] }, (repository) => {
      const commitCount = repository.commits.indexOf(repository.getCommit(commitId)) + 1;
      const commits = repository.commits.slice(0, commitCount);
      const nodes = commits.map(({ tree }) => findNode(tree, path));
      return commits
        .filter((_, index) => nodes[index] !== nodes[index - 1])
        .map(({ id }) => id)
        .reverse()
        .slice(0, MAX_HISTORY_COMMIT_COUNT);
    });
  }

  downloadBlobs(downloads: BlobDownload[], options?: TransferOptions): Promise<void> {
    return this.request(
      { name: 'downloadBlobs', parameters: [downloads], signal: options?.signal },
      async (repository) => {
        const files = new Map(
          downloads.map((item) => [item.destinationPath, repository.getBlob(item.blobId)]),
        );
        for (const [path, bytes] of files) await this.fileStore.writeBytes(path, bytes);
        reportTransfer(options, files.values());
      },
    );
  }

  getFileUrl(commitId: string, path: string): Promise<string> {
    return this.request({ name: 'getFileUrl', parameters: [commitId, path] }, (repository) => {
      if (typeof findNode(repository.getCommit(commitId).tree, path) !== 'string') {
        throw new CodeHostError('notFound', `Commit ${commitId} has no file at ${path}`);
      }
      return `${SIGNED_URL_ORIGIN}/${path}?signature=${this.allocateId()}`;
    });
  }

  async stageFiles(
    sourcePaths: string[],
    scratchDirectory: string,
    signal?: AbortSignal,
  ): Promise<StagedFiles> {
    const directory = `${scratchDirectory}/staged-${this.allocateId()}`;
    const blobIds = new Map<string, string>();
    const stagedFiles = { blobIds };
    try {
      for (const sourcePath of sourcePaths) {
        throwIfAborted(signal);
        const bytes = await this.fileStore.readBytes(sourcePath);
        const blobId = computeObjectId('blob', bytes);
        await this.fileStore.writeBytes(`${directory}/${blobId}`, bytes);
        blobIds.set(sourcePath, blobId);
      }
    } catch (error) {
      await this.fileStore.deletePath(directory);
      throw error;
    }
    FakeRepositoryClient.stagingDirectories.set(stagedFiles, directory);
    return stagedFiles;
  }

  createCommit(commit: CommitRequest): Promise<string> {
    return this.request(
      { name: 'createCommit', parameters: [commit], signal: commit.signal },
      async (repository) => {
        const blobs = await this.readStagedBlobs(commit.stagedFiles);
        reportTransfer(commit, blobs.values());
        return repository.receivePush(commit.expectedHeadId, commit.message, commit.changes, blobs);
      },
    );
  }

  listReleases(): Promise<Release[]> {
    return this.request({ name: 'listReleases', parameters: [] }, ({ releases }) =>
      releases.listReleases().map((release) => ({ ...release })),
    );
  }

  findRelease(tag: string): Promise<Release | null> {
    return this.request({ name: 'findRelease', parameters: [tag] }, ({ releases }) => {
      const release = releases.findRelease(tag);
      return release && { ...release };
    });
  }

  createRelease(tag: string): Promise<Release> {
    return this.request({ name: 'createRelease', parameters: [tag] }, (repository) => {
      repository.assertWritable();
      return { ...repository.releases.createRelease(tag) };
    });
  }

  listAssets(releaseId: number): Promise<ReleaseAsset[]> {
    return this.request({ name: 'listAssets', parameters: [releaseId] }, ({ releases }) =>
      releases.listAssets(releases.getRelease(releaseId).id).map(describeAsset),
    );
  }

  uploadAsset(upload: AssetUpload): Promise<ReleaseAsset> {
    return this.request(
      { name: 'uploadAsset', parameters: [upload], signal: upload.signal },
      async (repository) => {
        repository.assertWritable();
        const bytes = await this.fileStore.readBytes(upload.sourcePath);
        reportTransfer(upload, [bytes]);
        return describeAsset(repository.releases.addAsset(upload.releaseId, upload.name, bytes));
      },
    );
  }

  deleteAsset(assetId: number): Promise<void> {
    return this.request({ name: 'deleteAsset', parameters: [assetId] }, (repository) => {
      repository.assertWritable();
      repository.releases.deleteAsset(assetId);
    });
  }

  downloadAsset(download: AssetDownload): Promise<void> {
    const { assetId, destinationPath, range, signal } = download;
    return this.request(
      { name: 'downloadAsset', parameters: [download], signal },
      async ({ releases }) => {
        const endOffset = range && range.offset + range.byteCount;
        const bytes = releases.getAsset(assetId).bytes.subarray(range?.offset, endOffset);
        await this.fileStore.writeBytes(destinationPath, bytes);
        reportTransfer(download, [bytes]);
      },
    );
  }

  getAssetUrl(assetId: number): Promise<string> {
    return this.request({ name: 'getAssetUrl', parameters: [assetId] }, ({ releases }) => {
      const { id } = releases.getAsset(assetId);
      return `${SIGNED_URL_ORIGIN}/assets/${id}?signature=${this.allocateId()}`;
    });
  }

  private async readStagedBlobs(stagedFiles?: StagedFiles): Promise<Map<string, Uint8Array>> {
    const blobs = new Map<string, Uint8Array>();
    if (!stagedFiles) return blobs;
    const directory = FakeRepositoryClient.stagingDirectories.get(stagedFiles);
    for (const blobId of stagedFiles.blobIds.values()) {
      blobs.set(blobId, await this.fileStore.readBytes(`${directory}/${blobId}`));
    }
    return blobs;
  }
}

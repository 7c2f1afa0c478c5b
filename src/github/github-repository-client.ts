import type { Repository } from '../domain/ports/code-host';
import type { TransferOptions } from '../domain/ports/http-transport';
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
} from '../domain/ports/repository-client';
import { CommitPusher } from './commit-pusher';
import { ContentReader } from './content-reader';
import type { GitHubServices } from './github-services';
import type { GitRemote } from './git/git-remote';
import { StagedPack } from './git/staged-pack';
import { formatRepositoryPath } from './rest/format-repository-path';
import { ReleaseClient } from './rest/release-client';
import type { RestClient } from './rest/rest-client';
import { TreeReader } from './tree-reader';

/** Routes each operation to the class that implements it. */
export class GitHubRepositoryClient implements RepositoryClient {
  private readonly treeReader: TreeReader;
  private readonly contentReader: ContentReader;
  private readonly commitPusher: CommitPusher;
  private readonly releaseClient: ReleaseClient;

  constructor(
    private readonly services: GitHubServices,
    restClient: RestClient,
    private readonly remote: GitRemote,
    { owner, name }: Repository,
  ) {
    const repositoryPath = formatRepositoryPath(owner.login, name);
    this.treeReader = new TreeReader(restClient, remote, repositoryPath);
    this.contentReader = new ContentReader(
      services,
      restClient,
      remote,
      this.treeReader,
      repositoryPath,
    );
    this.commitPusher = new CommitPusher(services, remote, this.treeReader, owner);
    this.releaseClient = new ReleaseClient(services, restClient, repositoryPath);
  }

  getHeadId(): Promise<string | null> {
    return this.remote.getHeadId();
  }

  listDirectory(commitId: string, path: string): Promise<DirectoryEntry[]> {
    return this.treeReader.listDirectory(commitId, path);
  }

  listAllFiles(commitId: string, signal?: AbortSignal): Promise<Map<string, string>> {
    return this.treeReader.listAllFiles(commitId, signal);
  }

  readFiles(commitId: string, paths: string[]): Promise<Map<string, Uint8Array>> {
    return this.contentReader.readFiles(commitId, paths);
  }

  listFileHistory(commitId: string, path: string): Promise<string[]> {
    return this.contentReader.listFileHistory(commitId, path);
  }

  downloadBlobs(downloads: BlobDownload[], options?: TransferOptions): Promise<void> {
    return this.contentReader.downloadBlobs(downloads, options);
  }

  getFileUrl(commitId: string, path: string): Promise<string> {
    return this.contentReader.getFileUrl(commitId, path);
  }

  stageFiles(
    sourcePaths: string[],
    scratchDirectory: string,
    signal?: AbortSignal,
  ): Promise<StagedFiles> {
    return StagedPack.create(this.services, sourcePaths, scratchDirectory, signal);
  }

  createCommit(request: CommitRequest): Promise<string> {
    return this.commitPusher.createCommit(request);
  }

  listReleases(): Promise<Release[]> {
    return this.releaseClient.listReleases();
  }

  findRelease(tag: string): Promise<Release | null> {
    return this.releaseClient.findRelease(tag);
  }

  createRelease(tag: string): Promise<Release> {
    return this.releaseClient.createRelease(tag);
  }

  listAssets(releaseId: number): Promise<ReleaseAsset[]> {
    return this.releaseClient.listAssets(releaseId);
  }

  uploadAsset(upload: AssetUpload): Promise<ReleaseAsset> {
    return this.releaseClient.uploadAsset(upload);
  }

  deleteAsset(assetId: number): Promise<void> {
    return this.releaseClient.deleteAsset(assetId);
  }

  downloadAsset(download: AssetDownload): Promise<void> {
    return this.releaseClient.downloadAsset(download);
  }

  getAssetUrl(assetId: number): Promise<string> {
    return this.releaseClient.getAssetUrl(assetId);
  }
}

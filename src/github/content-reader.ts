import { CodeHostError } from '../domain/ports/code-host-error';
import type { TransferOptions } from '../domain/ports/http-transport';
import type { BlobDownload } from '../domain/ports/repository-client';
import { catchNotFound } from './catch-not-found';
import type { GitHubServices } from './github-services';
import type { GitRemote } from './git/git-remote';
import { getObjectFile, readObjectFile } from './git/object-file';
import { splitPath } from './git/split-path';
import { resolveAllowedUrl } from './http/resolve-allowed-url';
import { commitListSchema, contentSchema } from './rest/response-schemas';
import { PAGE_SIZE, type RestClient, type RestRequest } from './rest/rest-client';
import type { TreeReader } from './tree-reader';

/** Reads the files of one repository. `RepositoryClient` documents each method. */
export class ContentReader {
  constructor(
    private readonly services: GitHubServices,
    private readonly restClient: RestClient,
    private readonly remote: GitRemote,
    private readonly treeReader: TreeReader,
    private readonly repositoryPath: string,
  ) {}

  async readFiles(commitId: string, paths: string[]): Promise<Map<string, Uint8Array>> {
    const [firstPath] = paths;
    if (firstPath !== undefined && paths.length === 1) {
      const content = await this.readRawFile(commitId, firstPath);
      if (content) return new Map([[firstPath, content]]);
      // A 404 also stands for an unknown commit or repository. Only the tree proves an absence.
    }

    const blobIds = await this.findBlobIds(commitId, paths);
    return this.remote.fetchBlobs([...blobIds.values()], {}, async (objects) => {
      const contents = new Map<string, Uint8Array>();
      for (const [path, blobId] of blobIds) {
        const blob = getObjectFile(objects, blobId);
        contents.set(path, await readObjectFile(this.services.fileStore, blob));
      }
      return contents;
    });
  }

  async listFileHistory(commitId: string, path: string): Promise<string[]> {
    const query = { sha: commitId, path, per_page: String(PAGE_SIZE) };
    const request = { path: `${this.repositoryPath}/commits`, query };
    const commits = await this.restClient.requestJson(request, commitListSchema);
    return commits.map((commit) => commit.sha);
  }

  downloadBlobs(downloads: BlobDownload[], options: TransferOptions = {}): Promise<void> {
    const { fileStore } = this.services;
    const blobIds = downloads.map((download) => download.blobId);
    const lastIndexByBlobId = new Map(blobIds.map((blobId, index) => [blobId, index]));

    return this.remote.fetchBlobs(blobIds, options, async (objects) => {
      for (const [index, { blobId, destinationPath }] of downloads.entries()) {
        const blob = getObjectFile(objects, blobId);
        if (blob.type !== 'blob') {
          throw new CodeHostError('notFound', `Object ${blobId} is a ${blob.type}, not a blob`);
        }
        const isNeededAgain = index !== lastIndexByBlobId.get(blobId);
        const completePath = isNeededAgain ? `${blob.path}.copy` : blob.path;
        if (isNeededAgain) await fileStore.appendFile(completePath, blob.path);
        await fileStore.moveFile(completePath, destinationPath);
      }
    });
  }

  async getFileUrl(commitId: string, path: string): Promise<string> {
    const { apiOrigin, downloadOrigins } = this.services.hosts;
    const request = this.buildContentRequest(commitId, path, 'object');
    const { download_url: url } = await this.restClient.requestJson(request, contentSchema);
    if (url === null) throw new CodeHostError('notFound', `${path} is not a file in ${commitId}`);
    return resolveAllowedUrl(url, apiOrigin, downloadOrigins).href;
  }

  /** Returns null for a 404, and for a directory, whose listing comes as JSON. */
  private async readRawFile(commitId: string, path: string): Promise<Uint8Array | null> {
    const request = this.buildContentRequest(commitId, path, 'raw');
    const response = await catchNotFound(this.restClient.send(request));
    if (!response || response.headers['content-type']?.startsWith('application/json')) return null;
    return response.body;
  }

  private async findBlobIds(commitId: string, paths: string[]): Promise<Map<string, string>> {
    const fileListings = new Map<string, Map<string, string>>();
    const blobIds = new Map<string, string>();
    for (const path of paths) {
      const directoryPath = splitPath(path).slice(0, -1).join('/');
      const listing =
        fileListings.get(directoryPath) ?? (await this.listFiles(commitId, directoryPath));
      fileListings.set(directoryPath, listing);
      const blobId = listing.get(path);
      if (blobId !== undefined) blobIds.set(path, blobId);
    }
    return blobIds;
  }

  /** The blob id of each file directly inside `directoryPath`, by full path. */
  private async listFiles(commitId: string, directoryPath: string): Promise<Map<string, string>> {
    const entries = await this.treeReader.listDirectory(commitId, directoryPath);
    const prefix = directoryPath === '' ? '' : `${directoryPath}/`;
    const files = entries.filter((entry) => entry.type === 'file');
    return new Map(files.map((file) => [prefix + file.name, file.objectId]));
  }

  private buildContentRequest(
    commitId: string,
    path: string,
    mediaType: 'raw' | 'object',
  ): RestRequest {
    const encodedPath = splitPath(path).map(encodeURIComponent).join('/');
    return {
      path: `${this.repositoryPath}/contents/${encodedPath}`,
      query: { ref: commitId },
      headers: { Accept: `application/vnd.github.${mediaType}+json` },
    };
  }
}

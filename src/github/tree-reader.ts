import type { DirectoryEntry } from '../domain/ports/repository-client';
import { catchNotFound } from './catch-not-found';
import { assertObjectId } from './git/git-object';
import type { GitRemote } from './git/git-remote';
import { splitPath } from './git/split-path';
import { isDirectory, isFile, type TreeEntry } from './git/tree';
import { TreeCache } from './git/tree-cache';
import { treeSchema } from './rest/response-schemas';
import type { RestClient } from './rest/rest-client';

/** Reads the directories of one repository. A commit id stands for the commit's root tree. */
export class TreeReader {
  private readonly cache = new TreeCache();

  constructor(
    private readonly restClient: RestClient,
    private readonly remote: GitRemote,
    private readonly repositoryPath: string,
  ) {}

  async readTree(objectId: string, signal?: AbortSignal): Promise<TreeEntry[]> {
    const cachedEntries = this.cache.get(objectId);
    if (cachedEntries) return cachedEntries;
    const entries = await this.downloadTree(objectId, signal);
    this.cache.set(objectId, entries);
    return entries;
  }

  cacheTree(objectId: string, entries: TreeEntry[]): void {
    this.cache.set(objectId, entries);
  }

  async listDirectory(commitId: string, path: string): Promise<DirectoryEntry[]> {
    let entries = await this.readTree(commitId);
    for (const name of path === '' ? [] : splitPath(path)) {
      const directory = entries.find((entry) => entry.name === name && isDirectory(entry));
      if (!directory) return [];
      entries = await this.readTree(directory.objectId);
    }
    return entries
      .filter((entry) => isFile(entry) || isDirectory(entry))
      .map((entry) => ({
        name: entry.name,
        type: isFile(entry) ? 'file' : 'directory',
        objectId: entry.objectId,
      }));
  }

  /** Uses git, because the REST API truncates a recursive listing at 100,000 entries or 7 MB. */
  listAllFiles(commitId: string, signal?: AbortSignal): Promise<Map<string, string>> {
    return this.remote.fetchTrees(commitId, signal, (trees) => trees.listAllFiles(commitId));
  }

  private async downloadTree(objectId: string, signal?: AbortSignal): Promise<TreeEntry[]> {
    assertObjectId(objectId, 'notFound');
    const path = `${this.repositoryPath}/git/trees/${objectId}`;
    const listing = await catchNotFound(this.restClient.requestJson({ path, signal }, treeSchema));
    if (listing && !listing.truncated) return listing.tree;

    // A commit built on a partial listing would delete files, and the REST API answers 404 for an
    // empty tree. Git has neither limit, but sends every subtree too.
    return this.remote.fetchTrees(objectId, signal, (trees) => trees.readTree(objectId));
  }
}

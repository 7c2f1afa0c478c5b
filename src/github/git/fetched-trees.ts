import { CodeHostError } from '../../domain/ports/code-host-error';
import { createInvalidResponseError } from '../create-invalid-response-error';
import type { LocalServices } from '../github-services';
import { decodeCommitTreeId } from './commit';
import { getObjectFile, readObjectFile, type ObjectFiles } from './object-file';
import { TimeSlicer } from './time-slicer';
import { decodeTree, isDirectory, isFile, type TreeEntry } from './tree';

/** A few trees that refer to one another can describe billions of paths. */
const MAX_LISTED_ENTRY_COUNT = 2_000_000;

/** Reads the trees of a fetched pack. A commit id stands for the commit's root tree. */
export class FetchedTrees {
  private readonly timeSlicer: TimeSlicer;

  constructor(
    private readonly services: LocalServices,
    private readonly objects: ObjectFiles,
    signal?: AbortSignal,
  ) {
    this.timeSlicer = new TimeSlicer(services.clock, signal);
  }

  async readTree(objectId: string): Promise<TreeEntry[]> {
    const object = getObjectFile(this.objects, objectId);
    if (object.type !== 'commit' && object.type !== 'tree') {
      throw new CodeHostError('notFound', `Object ${objectId} is a ${object.type}, not a tree`);
    }
    const content = await readObjectFile(this.services.fileStore, object);
    return object.type === 'commit'
      ? this.readTree(decodeCommitTreeId(content))
      : decodeTree(content, this.timeSlicer);
  }

  /** The blob id of every file, by path. */
  async listAllFiles(rootId: string): Promise<Map<string, string>> {
    const blobIds = new Map<string, string>();
    const directories = [{ pathPrefix: '', treeId: rootId }];
    // The iteration also visits the directories that it adds.
    for (const { pathPrefix, treeId } of directories) {
      for (const entry of await this.readTree(treeId)) {
        const path = pathPrefix + entry.name;
        if (isFile(entry)) blobIds.set(path, entry.objectId);
        if (isDirectory(entry)) {
          directories.push({ pathPrefix: `${path}/`, treeId: entry.objectId });
        }
      }
      if (blobIds.size + directories.length > MAX_LISTED_ENTRY_COUNT) {
        throw createInvalidResponseError(`${rootId} has over ${MAX_LISTED_ENTRY_COUNT} entries`);
      }
      await this.timeSlicer.yieldIfDue();
    }
    return blobIds;
  }
}

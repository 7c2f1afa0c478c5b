import type { CodeHostUser } from '../domain/ports/code-host';
import { CodeHostError, isCodeHostError } from '../domain/ports/code-host-error';
import type { CommitRequest, FileChange } from '../domain/ports/repository-client';
import { runInScratchDirectory } from '../domain/run-in-scratch-directory';
import type { LocalServices } from './github-services';
import { encodeCommit } from './git/commit';
import { assertObjectId } from './git/git-object';
import type { GitRemote } from './git/git-remote';
import { PackWriter } from './git/pack-writer';
import { StagedPack } from './git/staged-pack';
import { TimeSlicer } from './git/time-slicer';
import { encodeTree, type TreeEntry } from './git/tree';
import { updateTree, type TreeStore } from './git/update-tree';
import type { TreeReader } from './tree-reader';

interface PackedCommit {
  commitId: string;
  /** The entries of each new tree by its id, and those of the root also by `commitId`. */
  trees: Map<string, TreeEntry[]>;
}

/** Makes a commit without a clone: one push of the new blobs, the changed trees and the commit. */
export class CommitPusher {
  constructor(
    private readonly services: LocalServices,
    private readonly remote: GitRemote,
    private readonly treeReader: TreeReader,
    private readonly author: CodeHostUser,
  ) {}

  createCommit(request: CommitRequest): Promise<string> {
    const { expectedHeadId, signal, onProgress } = request;
    return runInScratchDirectory(this.services, async (directoryPath) => {
      const timeSlicer = new TimeSlicer(this.services.clock, signal);
      const packWriter = await this.openPack(request, directoryPath, timeSlicer);
      const { commitId, trees } = await this.packCommit(request, packWriter, timeSlicer).catch(
        (error: unknown) => this.rethrowPackingError(error, request),
      );

      // `oldId` must be the commit's parent: the server would accept any other as a force push.
      const update = { oldId: expectedHeadId, newId: commitId, pack: await packWriter.finish() };
      const refusal = await this.remote.pushPack(update, { signal, onProgress });
      if (refusal) {
        const headId = await this.remote.getHeadId(signal);
        // The phone's HTTP stack can repeat a request, and the repetition of a push is refused.
        if (headId !== commitId) {
          throw headId === expectedHeadId ? refusal : createConflictError(expectedHeadId, headId);
        }
      }

      for (const [objectId, entries] of trees) this.treeReader.cacheTree(objectId, entries);
      return commitId;
    });
  }

  private async openPack(
    { stagedFiles }: CommitRequest,
    directoryPath: string,
    timeSlicer: TimeSlicer,
  ): Promise<PackWriter> {
    if (!stagedFiles) return PackWriter.create(this.services, `${directoryPath}/pack`, timeSlicer);
    if (stagedFiles instanceof StagedPack) return stagedFiles.resumeWriting(timeSlicer);
    throw new TypeError('stagedFiles was not created by stageFiles of this code host');
  }

  private async packCommit(
    { expectedHeadId: parentId, message, changes, signal }: CommitRequest,
    packWriter: PackWriter,
    timeSlicer: TimeSlicer,
  ): Promise<PackedCommit> {
    const trees = new Map<string, TreeEntry[]>();
    const treeStore: TreeStore = {
      readTree: (treeId) => this.treeReader.readTree(treeId, signal),
      writeTree: async (entries) => {
        const tree = await encodeTree(entries, timeSlicer);
        const treeId = await packWriter.addObject('tree', tree.content);
        trees.set(treeId, tree.sortedEntries);
        return treeId;
      },
    };

    const blobIds = await packBlobs(changes, packWriter);
    const parentEntries = parentId === null ? [] : await treeStore.readTree(parentId);
    const rootEntries = await updateTree(parentEntries, blobIds, treeStore, timeSlicer);
    const treeId = await treeStore.writeTree(rootEntries);

    const { id, login } = this.author;
    const commit = encodeCommit({
      treeId,
      parentId,
      authorName: login,
      // An account setting rejects pushes that expose any other address of the user.
      authorEmail: `${id}+${login}@users.noreply.github.com`,
      timeMs: this.services.clock.getTimeMs(),
      message,
    });
    const commitId = await packWriter.addObject('commit', commit);
    return { commitId, trees: trees.set(commitId, trees.get(treeId) ?? rootEntries) };
  }

  /** The parent commit is unknown to the server after the branch's history was replaced. */
  private async rethrowPackingError(error: unknown, request: CommitRequest): Promise<never> {
    if (!isCodeHostError(error, 'notFound')) throw error;
    const headId = await this.remote.getHeadId(request.signal);
    if (headId === request.expectedHeadId) throw error;
    throw createConflictError(request.expectedHeadId, headId);
  }
}

/** Returns the new blob id of each changed path; null for a deletion. */
async function packBlobs(
  changes: FileChange[],
  packWriter: PackWriter,
): Promise<Map<string, string | null>> {
  const lastChanges = new Map(changes.map((change) => [change.path, change]));
  const blobIds = new Map<string, string | null>();
  for (const [path, change] of lastChanges) {
    switch (change.type) {
      case 'writeBytes':
        blobIds.set(path, await packWriter.addObject('blob', change.bytes));
        break;
      case 'writeBlob':
        assertObjectId(change.blobId, 'rejected');
        blobIds.set(path, change.blobId);
        break;
      case 'delete':
        blobIds.set(path, null);
    }
  }
  return blobIds;
}

function createConflictError(expectedHeadId: string | null, headId: string | null): CodeHostError {
  return new CodeHostError('conflict', `The head is ${headId}; expected ${expectedHeadId}`);
}

import type { CodeHostUser, Repository } from '../../../src/domain/ports/code-host';
import { CodeHostError } from '../../../src/domain/ports/code-host-error';
import type { FileChange } from '../../../src/domain/ports/repository-client';
import { createRejection, FakeReleases } from './fake-releases';
import {
  computeObjectId,
  EMPTY_TREE,
  findNode,
  listTreeFiles,
  updateTree,
  type Tree,
} from './git-tree';

interface FakeCommit {
  id: string;
  message: string;
  tree: Tree;
}

/** One repository's state. Its file methods act on the head, as the user does on the website. */
export class FakeRepository {
  readonly id: number;
  readonly releases: FakeReleases;
  readonly previousNames: string[] = [];
  /** Oldest first. */
  readonly commits: FakeCommit[] = [];
  readonly blobs = new Map<string, Uint8Array>();
  defaultBranch = 'main';
  isPrivate = true;
  isArchived = false;
  isBlocked = false;
  isOverQuota = false;
  shouldKeepConflictingBlobs = true;
  maxBlobByteCount = 100 * 1024 ** 2;

  constructor(
    readonly owner: CodeHostUser,
    public name: string,
    private readonly allocateId: () => number,
  ) {
    this.id = allocateId();
    this.releases = new FakeReleases(allocateId);
  }

  get headId(): string | null {
    return this.commits.at(-1)?.id ?? null;
  }

  describeRepository(): Repository {
    const { id, owner, name, defaultBranch, isPrivate, isArchived } = this;
    const webUrl = `https://code-host.test/${owner.login}/${name}`;
    return { id, owner, name, defaultBranch, isPrivate, isArchived, webUrl };
  }

  renameRepository(name: string): void {
    this.previousNames.push(this.name);
    this.name = name;
  }

  /** The paths that start with `prefix`, sorted. */
  listPaths(prefix = ''): string[] {
    const paths = listTreeFiles(this.getHeadTree()).map(([path]) => path);
    return paths.filter((path) => path.startsWith(prefix)).sort();
  }

  readFile(path: string): Uint8Array | null {
    const blobId = findNode(this.getHeadTree(), path);
    return typeof blobId === 'string' ? this.getBlob(blobId) : null;
  }

  readText(path: string): string {
    const bytes = this.readFile(path);
    if (!bytes) throw new Error(`The head has no file at ${path}`);
    return Buffer.from(bytes).toString();
  }

  readJson<T = unknown>(path: string): T {
    return JSON.parse(this.readText(path)) as T;
  }

  writeFile(path: string, content: Uint8Array | string): void {
    this.writeFiles({ [path]: content });
  }

  /** Makes one commit. */
  writeFiles(contentByPath: Record<string, Uint8Array | string>): void {
    const changes = Object.entries(contentByPath).map(([path, content]): FileChange => {
      return { type: 'writeBytes', path, bytes: new Uint8Array(Buffer.from(content)) };
    });
    this.addCommit('Update files', changes);
  }

  deleteFile(path: string): void {
    this.addCommit(`Delete ${path}`, [{ type: 'delete', path }]);
  }

  getCommit(commitId: string): FakeCommit {
    const commit = this.commits.findLast(({ id }) => id === commitId);
    if (!commit) throw new CodeHostError('notFound', `Commit ${commitId} does not exist`);
    return commit;
  }

  getBlob(blobId: string): Uint8Array {
    const bytes = this.blobs.get(blobId);
    if (!bytes) throw new CodeHostError('notFound', `Blob ${blobId} does not exist`);
    return new Uint8Array(bytes);
  }

  assertWritable(): void {
    if (this.isArchived) throw createRejection('archived');
    if (this.isOverQuota) throw createRejection('overQuota');
  }

  receivePush(
    expectedHeadId: string | null,
    message: string,
    changes: FileChange[],
    sentBlobs: ReadonlyMap<string, Uint8Array>,
  ): string {
    this.assertWritable();
    if ([...sentBlobs.values()].some((bytes) => bytes.length > this.maxBlobByteCount)) {
      throw createRejection('tooLarge');
    }
    const hasConflict = expectedHeadId !== this.headId;
    if (!hasConflict || this.shouldKeepConflictingBlobs) {
      for (const [blobId, bytes] of sentBlobs) this.blobs.set(blobId, bytes);
    }
    if (hasConflict) throw new CodeHostError('conflict', `The head is not ${expectedHeadId}`);
    return this.addCommit(message, changes);
  }

  private getHeadTree(): Tree {
    return this.commits.at(-1)?.tree ?? EMPTY_TREE;
  }

  private addCommit(message: string, changes: FileChange[]): string {
    const finalChanges = new Map(changes.map((change) => [change.path, change]));
    const blobIds = new Map(
      [...finalChanges].map(([path, change]) => [path, this.resolveBlobId(change)]),
    );
    const id = computeObjectId('commit', Buffer.from(String(this.allocateId())));
    this.commits.push({ id, message, tree: updateTree(this.getHeadTree(), blobIds) });
    return id;
  }

  private resolveBlobId(change: FileChange): string | null {
    if (change.type === 'delete') return null;
    if (change.type === 'writeBlob') {
      if (this.blobs.has(change.blobId)) return change.blobId;
      throw new CodeHostError('rejected', `Blob ${change.blobId} of ${change.path} is absent`);
    }
    const blobId = computeObjectId('blob', change.bytes);
    this.blobs.set(blobId, new Uint8Array(change.bytes));
    return blobId;
  }
}

import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import { SECOND_MS } from '../limits';
import type { ServerClock } from '../server-context';
import { runGit, streamGit, tryGit } from './run-git';

const CONFIGURATION = `[receive]
\tfsckObjects = true
\tunpackLimit = 1
\tautogc = false
[uploadpack]
\tallowFilter = true
\tallowAnySHA1InWant = true
`;

const LOG_FORMAT = ['%H', '%T', '%P', '%an', '%ae', '%ct', '%B'].join('%x1f');

export interface TreeEntry {
  mode: string;
  type: string;
  objectId: string;
  /** Null for a tree. */
  byteCount: number | null;
  path: string;
}

export interface Commit {
  id: string;
  treeId: string;
  parentIds: string[];
  authorName: string;
  authorEmail: string;
  committedAtMs: number;
  message: string;
}

/** The content of each path; null deletes it. */
export type FileContents = Record<string, string | Buffer | null>;

/** A bare repository, read and written with the installed git. */
export class BareRepository {
  private readonly branchRef: string;

  constructor(
    readonly directory: string,
    private readonly defaultBranch: string,
    private readonly clock: ServerClock,
  ) {
    this.branchRef = `refs/heads/${defaultBranch}`;
  }

  async initialize(): Promise<void> {
    const branchOption = `--initial-branch=${this.defaultBranch}`;
    await runGit(this.directory, ['init', '--bare', '--template=', branchOption]);
    await appendFile(path.join(this.directory, 'config'), CONFIGURATION);
  }

  getHeadId(): Promise<string | null> {
    return this.resolveRevision(this.branchRef, 'commit');
  }

  /** Returns null when `revision` does not lead to an object of `type`. */
  async resolveRevision(revision: string, type: 'commit' | 'tree'): Promise<string | null> {
    // `^{type}` after `commit:path` would be read as part of the path.
    const objectId = await this.parseRevision(revision);
    return objectId && this.parseRevision(`${objectId}^{${type}}`);
  }

  async listTree(treeId: string, isRecursive = false): Promise<TreeEntry[]> {
    return this.runListTree([...(isRecursive ? ['-r', '-t'] : []), treeId]);
  }

  async findEntry(commitId: string, entryPath: string): Promise<TreeEntry | undefined> {
    if (entryPath.split('/').some((name) => ['', '.', '..'].includes(name))) return undefined;
    return (await this.runListTree([commitId, '--', entryPath]))[0];
  }

  /** The path of every file at the head. */
  async listFiles(): Promise<string[]> {
    return (await this.runListTree(['-r', this.branchRef])).map((entry) => entry.path);
  }

  readFile(filePath: string, revision = this.branchRef): Promise<Buffer> {
    return runGit(this.directory, ['cat-file', 'blob', `${revision}:${filePath}`]);
  }

  streamBlob(blobId: string): AsyncIterable<Buffer> {
    return streamGit(this.directory, ['cat-file', 'blob', blobId]);
  }

  /** Newest first. With `filePath`, only the commits that changed it. */
  async listCommits(commitId = this.branchRef, filePath?: string): Promise<Commit[]> {
    return this.runLog([commitId, '--', ...(filePath ? [filePath] : [])]);
  }

  async createTag(tag: string, commitId: string): Promise<void> {
    await runGit(this.directory, ['update-ref', `refs/tags/${tag}`, commitId]);
  }

  /** Commits on the head, as an edit on the website does. */
  async commitFiles(message: string, files: FileContents): Promise<Commit> {
    const commit = await this.tryCommitFiles(await this.getHeadId(), message, files);
    if (!commit) throw new Error(`${this.branchRef} moved during the commit "${message}"`);
    return commit;
  }

  /** Returns null when the head is no longer `parentId`. */
  async tryCommitFiles(
    parentId: string | null,
    message: string,
    files: FileContents,
  ): Promise<Commit | null> {
    const timeSec = Math.floor(this.clock.getTimeMs() / SECOND_MS);
    const commands = [
      `commit ${this.branchRef}\nmark :1\n`,
      `committer GitHub <noreply@github.com> ${timeSec} +0000\n`,
      ...encodeData(message),
      parentId ? `from ${parentId}\n` : '',
      ...Object.entries(files).flatMap(([filePath, content]) =>
        content === null
          ? [`D ${JSON.stringify(filePath)}\n`]
          : [`M 100644 inline ${JSON.stringify(filePath)}\n`, ...encodeData(content)],
      ),
      '\nget-mark :1\n',
    ];
    const input = commands.map((command) => Buffer.from(command));
    const result = await tryGit(this.directory, ['fast-import', '--quiet'], { input });
    if (result.exitCode === 0) {
      return (await this.runLog(['-1', result.output.toString().trim()]))[0] ?? null;
    }
    if ((await this.getHeadId()) !== parentId) return null;
    throw new Error(`git fast-import exited with ${result.exitCode}: ${result.errorOutput}`);
  }

  private async parseRevision(revision: string): Promise<string | null> {
    const command = ['rev-parse', '--verify', '--quiet', '--end-of-options', revision];
    const { exitCode, output } = await tryGit(this.directory, command);
    return exitCode === 0 ? output.toString().trim() : null;
  }

  private async runListTree(commandArguments: string[]): Promise<TreeEntry[]> {
    const output = await runGit(this.directory, ['ls-tree', '-z', '--long', ...commandArguments]);
    return [...output.toString().matchAll(/(\d+) (\w+) (\w+) +(\S+)\t([^\0]+)\0/g)].map(
      ([, mode = '', type = '', objectId = '', size, entryPath = '']) => ({
        mode,
        type,
        objectId,
        byteCount: type === 'blob' ? Number(size) : null,
        path: entryPath,
      }),
    );
  }

  private async runLog(commandArguments: string[]): Promise<Commit[]> {
    const command = ['log', '-z', `--format=${LOG_FORMAT}`, ...commandArguments];
    const output = await runGit(this.directory, command);
    return output.toString().split('\0').filter(Boolean).map(parseCommit);
  }
}

function encodeData(content: string | Buffer): (string | Buffer)[] {
  return [`data ${Buffer.byteLength(content)}\n`, content, '\n'];
}

function parseCommit(record: string): Commit {
  const [id = '', treeId = '', parents = '', authorName = '', authorEmail = '', time, body = ''] =
    record.split('\x1f');
  return {
    id,
    treeId,
    parentIds: parents.split(' ').filter(Boolean),
    authorName,
    authorEmail,
    committedAtMs: Number(time) * SECOND_MS,
    message: body.trimEnd(),
  };
}

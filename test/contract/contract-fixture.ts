import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { CodeHostSession, Repository, Tokens } from '../../src/domain/ports/code-host';
import { CodeHostError } from '../../src/domain/ports/code-host-error';
import type {
  FileChange,
  ReleaseAsset,
  RepositoryClient,
} from '../../src/domain/ports/repository-client';
import { NodeFileStore } from '../../tools/node/node-file-store';
import { FakeClock } from '../fakes/fake-clock';
import type { Connection, ContractTarget } from './contract-targets';

export const ABSENT_OBJECT_ID = '1234567890'.repeat(4);

/** Connects to the target and creates a repository before each test, and cleans up afterwards. */
export class ContractFixture<TargetConnection extends Connection> {
  clock: FakeClock;
  fileStore: NodeFileStore;
  connection: TargetConnection;
  tokens: Tokens;
  session: CodeHostSession;
  repository: Repository;
  client: RepositoryClient;
  /** The commit that holds only `README.md`. */
  initialHeadId: string;

  constructor(target: ContractTarget<TargetConnection>) {
    let directory: string;

    beforeEach(async () => {
      directory = await mkdtemp(path.join(tmpdir(), 'code-host-contract-'));
      const clock = (this.clock = new FakeClock());
      const fileStore = (this.fileStore = new NodeFileStore(path.join(directory, 'files')));
      const repositoryName = `photo-backup-contract-${randomUUID()}`;
      this.connection = await target.connect({ directory, fileStore, clock, repositoryName });
      this.tokens = this.connection.tokens;
      this.session = this.connection.codeHost.openSession({
        getAccessToken: async () => this.tokens.accessToken,
        replaceAccessToken: () => this.refreshAccessToken(),
      });
      this.repository = await this.session.createRepository(repositoryName);
      this.client = this.openClient();
      this.initialHeadId = await this.client.getHeadId();
    });

    afterEach(async () => {
      await this.connection.close();
      await rm(directory, { recursive: true });
    });
  }

  /** A client with an empty cache, as on another device. */
  openClient(): RepositoryClient {
    return this.session.openRepository(this.repository);
  }

  async commitChanges(changes: FileChange[]): Promise<string> {
    const expectedHeadId = await this.client.getHeadId();
    return this.client.createCommit({ expectedHeadId, message: 'Change files', changes });
  }

  /** A null content deletes the file. */
  commitFiles(files: Record<string, string | Uint8Array | null>): Promise<string> {
    return this.commitChanges(createChanges(files));
  }

  async listPaths(commitId: string): Promise<string[]> {
    return [...(await this.openClient().listAllFiles(commitId)).keys()].sort();
  }

  async readTexts(commitId: string, paths: string[]): Promise<Record<string, string>> {
    const files = await this.openClient().readFiles(commitId, paths);
    return Object.fromEntries([...files].map(([name, bytes]) => [name, decodeText(bytes)]));
  }

  async readLocalText(localPath: string): Promise<string> {
    return decodeText(await this.fileStore.readBytes(localPath));
  }

  async writeLocalFile(localPath: string, content: string | Uint8Array): Promise<void> {
    await this.fileStore.writeBytes(localPath, Buffer.from(content));
  }

  async uploadAsset(releaseId: number, name: string, content: string): Promise<ReleaseAsset> {
    const sourcePath = 'asset-source';
    await this.writeLocalFile(sourcePath, content);
    return this.client.uploadAsset({ releaseId, name, contentType: 'video/mp4', sourcePath });
  }

  private async refreshAccessToken(): Promise<string> {
    const tokens = await this.connection.codeHost.refreshTokens(this.tokens.refreshToken);
    if (!tokens) throw new CodeHostError('unauthorized', 'The refresh token was refused');
    this.tokens = tokens;
    return tokens.accessToken;
  }
}

export function createChanges(files: Record<string, string | Uint8Array | null>): FileChange[] {
  return Object.entries(files).map(([filePath, content]) =>
    content === null
      ? { type: 'delete', path: filePath }
      : { type: 'writeBytes', path: filePath, bytes: Buffer.from(content) },
  );
}

function decodeText(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString();
}

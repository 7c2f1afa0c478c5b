import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface User {
  id: number;
  login: string;
}

export const DEFAULT_USER: User = { id: 1001, login: 'local-user' };

/** Holds SHA-256 digests, so that the data directory never contains a token. */
interface GrantRecord {
  user: User;
  accessTokenDigest: string;
  refreshTokenDigest: string | null;
  accessExpiresAtMs: number | null;
  refreshExpiresAtMs: number;
}

export interface RepositorySettings {
  isPrivate: boolean;
  isArchived: boolean;
  isBlocked: boolean;
  isOverQuota: boolean;
  hasImmutableReleases: boolean;
}

export interface RepositoryRecord extends RepositorySettings {
  id: number;
  owner: User;
  name: string;
  previousNames: string[];
  description: string | null;
  defaultBranch: string;
  createdAtMs: number;
}

export interface ReleaseRecord {
  id: number;
  repositoryId: number;
  tag: string;
  name: string | null;
  body: string | null;
  isImmutable: boolean;
  createdAtMs: number;
}

export interface AssetRecord {
  id: number;
  releaseId: number;
  name: string;
  contentType: string;
  /** `starter` until the whole body has arrived, and forever when it does not. */
  state: 'starter' | 'uploaded';
  byteCount: number;
  sha256: string | null;
  createdAtMs: number;
}

interface ServerState {
  lastId: number;
  grants: GrantRecord[];
  repositories: RepositoryRecord[];
  releases: ReleaseRecord[];
  assets: AssetRecord[];
}

/** Everything that survives a restart, other than git objects and the bytes of assets. */
export class StateFile {
  readonly state: ServerState;
  private readonly filePath: string;

  constructor(readonly dataDirectory: string) {
    this.filePath = path.join(dataDirectory, 'github-state.json');
    this.state = existsSync(this.filePath)
      ? (JSON.parse(readFileSync(this.filePath, 'utf8')) as ServerState)
      : { lastId: 0, grants: [], repositories: [], releases: [], assets: [] };
  }

  createId(): number {
    this.state.lastId += 1;
    return this.state.lastId;
  }

  /** Synchronous and atomic, so that a killed process leaves a consistent file. */
  saveState(): void {
    const temporaryPath = `${this.filePath}.tmp`;
    writeFileSync(temporaryPath, JSON.stringify(this.state));
    renameSync(temporaryPath, this.filePath);
  }
}

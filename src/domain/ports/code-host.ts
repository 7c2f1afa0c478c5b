import type { RepositoryClient } from './repository-client';

export interface DeviceCode {
  deviceCode: string;
  userCode: string;
  verificationUrl: string;
  expiresInMs: number;
  intervalMs: number;
}

export interface Tokens {
  accessToken: string;
  /** Null when the access token does not expire. */
  refreshToken: string | null;
  expiresAtMs: number | null;
}

export type DeviceCodePollResult =
  | { status: 'approved'; tokens: Tokens }
  | { status: 'slowDown'; intervalMs: number | null }
  | { status: 'pending' | 'expired' | 'denied' };

export interface AccessTokenProvider {
  /** Rejects with `unauthorized` when no valid token can be obtained. */
  getAccessToken(): Promise<string>;
  /**
   * Called once after a request with `rejectedToken` got 401; the request is then repeated with
   * the result. Rejects with `unauthorized` when the token cannot be replaced.
   */
  replaceAccessToken(rejectedToken: string): Promise<string>;
}

export interface CodeHostUser {
  id: number;
  login: string;
}

export interface Repository {
  id: number;
  owner: CodeHostUser;
  name: string;
  defaultBranch: string;
  isPrivate: boolean;
  isArchived: boolean;
  webUrl: string;
}

/** The operations of one signed-in user. */
export interface CodeHostSession {
  getUser(): Promise<CodeHostUser>;
  /** Follows a rename. Returns null when the repository does not exist. */
  findRepository(ownerLogin: string, name: string): Promise<Repository | null>;
  findRepositoryById(id: number): Promise<Repository | null>;
  /**
   * Creates a private repository whose first commit holds only `README.md`. Rejects with reason
   * `alreadyExists` when `name` is taken.
   */
  createRepository(name: string): Promise<Repository>;
  /** Makes no request. The client caches immutable objects, so keep it while the name holds. */
  openRepository(repository: Repository): RepositoryClient;
}

/**
 * A service that hosts git repositories. Every operation of this port and of the objects that it
 * returns rejects with `CodeHostError`, `AbortError` or `StorageFullError`, times out after 60 s
 * without progress, and does not retry a transient failure.
 */
export interface CodeHost {
  /** False when the build has no OAuth client id. */
  readonly isConfigured: boolean;
  requestDeviceCode(): Promise<DeviceCode>;
  pollDeviceCode(deviceCode: string): Promise<DeviceCodePollResult>;
  /** Invalidates `refreshToken` and its access token. Returns null when the host refuses it. */
  refreshTokens(refreshToken: string): Promise<Tokens | null>;
  /** Makes no request. */
  openSession(tokenProvider: AccessTokenProvider): CodeHostSession;
}

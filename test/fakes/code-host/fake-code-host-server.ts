import type { Clock } from '../../../src/domain/ports/clock';
import type {
  CodeHostUser,
  DeviceCode,
  DeviceCodePollResult,
  Tokens,
} from '../../../src/domain/ports/code-host';
import { createRejection } from './fake-releases';
import { FakeRepository } from './fake-repository';

interface DeviceAuthorization {
  status: 'pending' | 'approved' | 'denied' | 'expired';
  expiresAtMs: number;
  intervalMs: number;
  lastPolledAtMs: number;
}

interface Grant extends Tokens {
  user: CodeHostUser;
}

export const DEFAULT_USER: CodeHostUser = { id: 1, login: 'octocat' };
export const OTHER_USER: CodeHostUser = { id: 2, login: 'hubot' };

const DEFAULT_REPOSITORY_NAME = 'photo-library';
const DEVICE_CODE_LIFETIME_MS = 15 * 60_000;
const POLL_INTERVAL_MS = 5000;

/** The state behind one or more `FakeCodeHost` devices, and the user's actions on the website. */
export class FakeCodeHostServer {
  /** The account that approves device codes, receives issued tokens and owns new repositories. */
  user = DEFAULT_USER;
  /** Null issues tokens that do not expire. */
  tokenLifetimeMs: number | null = 8 * 3_600_000;
  /** Approves each new device code at once. */
  shouldApproveDeviceCodes = false;
  slowDownCount = 0;
  private lastId = 1000;
  private readonly authorizations = new Map<string, DeviceAuthorization>();
  private readonly grants = new Set<Grant>();
  private readonly repositories = new Set<FakeRepository>();

  constructor(readonly clock: Clock) {}

  approveDeviceCode(): void {
    this.resolvePendingAuthorizations('approved');
  }

  denyDeviceCode(): void {
    this.resolvePendingAuthorizations('denied');
  }

  expireDeviceCode(): void {
    this.resolvePendingAuthorizations('expired');
  }

  issueTokens(user = this.user): Tokens {
    const id = this.allocateId();
    const lifetimeMs = this.tokenLifetimeMs;
    const tokens = {
      accessToken: `access-token-${id}`,
      refreshToken: lifetimeMs === null ? null : `refresh-token-${id}`,
      expiresAtMs: lifetimeMs === null ? null : this.clock.getTimeMs() + lifetimeMs,
    };
    this.grants.add({ ...tokens, user });
    return tokens;
  }

  /** Refresh tokens stay valid. */
  expireAccessTokens(): void {
    for (const grant of this.grants) grant.expiresAtMs = 0;
  }

  revokeTokens(): void {
    this.grants.clear();
  }

  /** Without `files`, the repository has no commit. */
  createRepository(
    name = DEFAULT_REPOSITORY_NAME,
    files?: Record<string, Uint8Array | string>,
    owner = this.user,
  ): FakeRepository {
    if (this.findRepository(owner.login, name)?.name === name) {
      throw createRejection('alreadyExists');
    }
    const repository = new FakeRepository(owner, name, () => this.allocateId());
    if (files) repository.writeFiles(files);
    this.repositories.add(repository);
    return repository;
  }

  getRepository(name = DEFAULT_REPOSITORY_NAME): FakeRepository {
    const repository = this.findRepository(this.user.login, name);
    if (!repository) throw new Error(`${this.user.login} has no repository named ${name}`);
    return repository;
  }

  deleteRepository(name = DEFAULT_REPOSITORY_NAME): void {
    this.repositories.delete(this.getRepository(name));
  }

  listRepositories(): FakeRepository[] {
    return [...this.repositories];
  }

  /** A previous name resolves until another repository takes it. */
  findRepository(ownerLogin: string, name: string): FakeRepository | null {
    const candidates = this.listRepositories().filter(({ owner }) => owner.login === ownerLogin);
    return (
      candidates.find((repository) => repository.name === name) ??
      candidates.find((repository) => repository.previousNames.includes(name)) ??
      null
    );
  }

  createDeviceCode(): DeviceCode {
    const id = this.allocateId();
    const deviceCode = `device-code-${id}`;
    this.authorizations.set(deviceCode, {
      status: this.shouldApproveDeviceCodes ? 'approved' : 'pending',
      expiresAtMs: this.clock.getTimeMs() + DEVICE_CODE_LIFETIME_MS,
      intervalMs: POLL_INTERVAL_MS,
      lastPolledAtMs: -Infinity,
    });
    return {
      deviceCode,
      userCode: `WDJB-${id}`,
      verificationUrl: 'https://code-host.test/login/device',
      expiresInMs: DEVICE_CODE_LIFETIME_MS,
      intervalMs: POLL_INTERVAL_MS,
    };
  }

  pollDeviceCode(deviceCode: string): DeviceCodePollResult {
    const authorization = this.authorizations.get(deviceCode);
    const timeMs = this.clock.getTimeMs();
    if (!authorization || timeMs >= authorization.expiresAtMs) return { status: 'expired' };
    const isEarly = timeMs - authorization.lastPolledAtMs < authorization.intervalMs;
    authorization.lastPolledAtMs = timeMs;
    if (isEarly) {
      this.slowDownCount += 1;
      authorization.intervalMs += POLL_INTERVAL_MS;
      return { status: 'slowDown', intervalMs: authorization.intervalMs };
    }
    if (authorization.status !== 'approved') return { status: authorization.status };
    this.authorizations.delete(deviceCode);
    return { status: 'approved', tokens: this.issueTokens() };
  }

  rotateTokens(refreshToken: string): Tokens | null {
    const grant = [...this.grants].find((candidate) => candidate.refreshToken === refreshToken);
    if (!grant) return null;
    this.grants.delete(grant);
    return this.issueTokens(grant.user);
  }

  /** Returns null when `accessToken` is unknown or expired. */
  authenticateUser(accessToken: string): CodeHostUser | null {
    const grant = [...this.grants].find((candidate) => candidate.accessToken === accessToken);
    return grant && this.clock.getTimeMs() < (grant.expiresAtMs ?? Infinity) ? grant.user : null;
  }

  allocateId(): number {
    return ++this.lastId;
  }

  private resolvePendingAuthorizations(status: DeviceAuthorization['status']): void {
    const pending = [...this.authorizations.values()].filter((item) => item.status === 'pending');
    if (pending.length === 0) throw new Error('No device code is pending');
    for (const authorization of pending) authorization.status = status;
  }
}

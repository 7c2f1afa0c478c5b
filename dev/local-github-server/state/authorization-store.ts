import { hash, randomBytes } from 'node:crypto';

import { customAlphabet } from 'nanoid';

import type { Tokens } from '../../../src/domain/ports/code-host';
import { SECOND_MS, type Limits } from '../limits';
import type { ServerClock } from '../server-context';
import { DEFAULT_USER, type StateFile, type User } from './state-file';

const SLOW_DOWN_INCREMENT_MS = 5 * SECOND_MS;

const createUserCodeGroup = customAlphabet('0123456789ABCDEF', 4);

export interface DeviceAuthorization {
  deviceCode: string;
  userCode: string;
  expiresAtMs: number;
  intervalMs: number;
  lastPolledAtMs: number | null;
  decision: 'pending' | 'denied' | { approvedBy: User };
}

type PollError =
  'incorrect_device_code' | 'expired_token' | 'access_denied' | 'authorization_pending';

type PollResult =
  { tokens: Tokens } | { error: PollError } | { error: 'slow_down'; intervalMs: number };

/** Device codes and tokens. A method that takes `userCode` defaults to the latest code. */
export class AuthorizationStore {
  private deviceAuthorizations: DeviceAuthorization[] = [];

  constructor(
    private readonly stateFile: StateFile,
    private readonly clock: ServerClock,
    private readonly limits: Limits,
  ) {}

  createCode(): DeviceAuthorization {
    const authorization: DeviceAuthorization = {
      deviceCode: randomBytes(20).toString('hex'),
      userCode: `${createUserCodeGroup()}-${createUserCodeGroup()}`,
      expiresAtMs: this.clock.getTimeMs() + this.limits.deviceCodeLifetimeMs,
      intervalMs: this.limits.pollIntervalMs,
      lastPolledAtMs: null,
      decision: 'pending',
    };
    this.deviceAuthorizations.push(authorization);
    return authorization;
  }

  findPendingCode(userCode?: string): DeviceAuthorization | undefined {
    return this.deviceAuthorizations.findLast(
      (candidate) =>
        candidate.userCode === (userCode ?? candidate.userCode) &&
        candidate.decision === 'pending' &&
        this.clock.getTimeMs() < candidate.expiresAtMs,
    );
  }

  approveCode(userCode?: string, user: User = DEFAULT_USER): void {
    this.getPendingCode(userCode).decision = { approvedBy: user };
  }

  denyCode(userCode?: string): void {
    this.getPendingCode(userCode).decision = 'denied';
  }

  expireCode(userCode?: string): void {
    this.getPendingCode(userCode).expiresAtMs = this.clock.getTimeMs();
  }

  pollCode(deviceCode: string): PollResult {
    const nowMs = this.clock.getTimeMs();
    const code = this.deviceAuthorizations.find((entry) => entry.deviceCode === deviceCode);
    if (!code) return { error: 'incorrect_device_code' };
    if (nowMs >= code.expiresAtMs) return { error: 'expired_token' };

    const isEarly = code.lastPolledAtMs !== null && nowMs - code.lastPolledAtMs < code.intervalMs;
    code.lastPolledAtMs = nowMs;
    if (isEarly) {
      code.intervalMs += SLOW_DOWN_INCREMENT_MS;
      return { error: 'slow_down', intervalMs: code.intervalMs };
    }
    if (code.decision === 'pending') return { error: 'authorization_pending' };
    if (code.decision === 'denied') return { error: 'access_denied' };

    this.deviceAuthorizations = this.deviceAuthorizations.filter((entry) => entry !== code);
    return { tokens: this.issueTokens(code.decision.approvedBy) };
  }

  /** Revokes the oldest token of `user` when it would exceed `maxTokensPerUser`. */
  issueTokens(user: User = DEFAULT_USER): Tokens {
    const nowMs = this.clock.getTimeMs();
    const isExpiring = Number.isFinite(this.limits.accessTokenLifetimeMs);
    const tokens: Tokens = {
      accessToken: `gho_${randomBytes(18).toString('hex')}`,
      refreshToken: isExpiring ? `ghr_${randomBytes(38).toString('hex')}` : null,
      expiresAtMs: isExpiring ? nowMs + this.limits.accessTokenLifetimeMs : null,
    };

    const { state } = this.stateFile;
    state.grants.push({
      user,
      accessTokenDigest: hash('sha256', tokens.accessToken),
      refreshTokenDigest: tokens.refreshToken && hash('sha256', tokens.refreshToken),
      accessExpiresAtMs: tokens.expiresAtMs,
      refreshExpiresAtMs: nowMs + this.limits.refreshTokenLifetimeMs,
    });
    const excessGrants = state.grants
      .filter((grant) => grant.user.id === user.id)
      .slice(0, -this.limits.maxTokensPerUser);
    state.grants = state.grants.filter((grant) => !excessGrants.includes(grant));
    this.stateFile.saveState();
    return tokens;
  }

  /** Invalidates `refreshToken` and its access token. Returns null when it is not valid. */
  rotateTokens(refreshToken: string): Tokens | null {
    const { state } = this.stateFile;
    const digest = hash('sha256', refreshToken);
    const grant = state.grants.find((candidate) => candidate.refreshTokenDigest === digest);
    if (!grant || this.clock.getTimeMs() >= grant.refreshExpiresAtMs) return null;
    state.grants = state.grants.filter((candidate) => candidate !== grant);
    return this.issueTokens(grant.user);
  }

  /** What "Revoke access" does on the website. */
  revokeTokens(): void {
    this.stateFile.state.grants = [];
    this.stateFile.saveState();
  }

  /** Leaves the refresh tokens valid. */
  expireAccessTokens(): void {
    for (const grant of this.stateFile.state.grants) {
      grant.accessExpiresAtMs = this.clock.getTimeMs();
    }
    this.stateFile.saveState();
  }

  findUser(accessToken: string): User | undefined {
    const digest = hash('sha256', accessToken);
    return this.stateFile.state.grants.find(
      (grant) =>
        grant.accessTokenDigest === digest &&
        this.clock.getTimeMs() < (grant.accessExpiresAtMs ?? Infinity),
    )?.user;
  }

  private getPendingCode(userCode?: string): DeviceAuthorization {
    const code = this.findPendingCode(userCode);
    if (!code) throw new Error(`No device code is pending for userCode ${userCode ?? '(latest)'}`);
    return code;
  }
}

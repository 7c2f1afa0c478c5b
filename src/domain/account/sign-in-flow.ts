import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceCode, DeviceCodePollResult, Tokens } from '../ports/code-host';
import { isCodeHostError } from '../ports/code-host-error';
import type { Services } from '../ports/services';

export type SignInState =
  | {
      status: 'waiting';
      userCode: string;
      verificationUrl: string;
      expiresAtMs: number;
      isReconnecting: boolean;
    }
  | { status: 'loading' | 'approved' | 'expired' | 'denied' | 'unreachable' | 'notConfigured' };

const SLOW_DOWN_INCREMENT_MS = 5000;

/** One device code. Callbacks compare it with `attempt` to ignore a code that was replaced. */
interface Attempt {
  code: DeviceCode;
  expiresAtMs: number;
  intervalMs: number;
  /** Null while a poll is in flight. */
  nextPollAtMs: number | null;
}

function getFailureStatus(error: unknown): 'notConfigured' | 'unreachable' {
  const isMisconfigured = isCodeHostError(error) && error.reason === 'clientMisconfigured';
  return isMisconfigured ? 'notConfigured' : 'unreachable';
}

/** The device flow. On approval, the account's stage becomes `repositorySetup`. */
export class SignInFlow {
  readonly state: StoreApi<SignInState> = createStore<SignInState>(() => ({ status: 'loading' }));
  private attempt: Attempt | null = null;
  private generation = 0;
  private cancelTimer: (() => void) | null = null;
  private unsubscribeFromLifecycle: (() => void) | null = null;

  constructor(
    private readonly services: Pick<Services, 'appLifecycle' | 'clock' | 'codeHost'>,
    private readonly saveTokens: (tokens: Tokens) => Promise<void>,
  ) {}

  /** Requests a new code and polls until an outcome. Never rejects. */
  async start(): Promise<void> {
    const { codeHost } = this.services;
    this.stopWithStatus(codeHost.isConfigured ? 'loading' : 'notConfigured');
    if (!codeHost.isConfigured) return;
    const { generation } = this;
    try {
      const code = await codeHost.requestDeviceCode();
      if (generation === this.generation) this.startPolling(code);
    } catch (error) {
      if (generation === this.generation) this.stopWithStatus(getFailureStatus(error));
    }
  }

  stop(): void {
    this.generation += 1;
    this.attempt = null;
    this.cancelTimer?.();
    this.unsubscribeFromLifecycle?.();
    this.unsubscribeFromLifecycle = null;
  }

  private startPolling(code: DeviceCode): void {
    const attempt: Attempt = {
      code,
      expiresAtMs: this.services.clock.getTimeMs() + code.expiresInMs,
      intervalMs: code.intervalMs,
      nextPollAtMs: null,
    };
    this.attempt = attempt;
    // Timers stop in the background, so the due time is checked again on return.
    this.unsubscribeFromLifecycle = this.services.appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) this.pollWhenDue(attempt);
    });
    this.continueWaiting(attempt, false);
  }

  private continueWaiting(attempt: Attempt, isReconnecting: boolean): void {
    const nowMs = this.services.clock.getTimeMs();
    const { code, expiresAtMs } = attempt;
    if (nowMs >= expiresAtMs) return this.stopWithStatus('expired');
    const { userCode, verificationUrl } = code;
    this.state.setState(
      { status: 'waiting', userCode, verificationUrl, expiresAtMs, isReconnecting },
      true,
    );
    attempt.nextPollAtMs = nowMs + attempt.intervalMs;
    this.pollWhenDue(attempt);
  }

  /** A poll before the interval has elapsed would get `slow_down`. */
  private pollWhenDue(attempt: Attempt): void {
    if (attempt.nextPollAtMs === null) return;
    this.cancelTimer?.();
    const { clock } = this.services;
    const delayMs = Math.min(attempt.nextPollAtMs - clock.getTimeMs(), attempt.intervalMs);
    if (delayMs <= 0) void this.pollDeviceCode(attempt);
    else this.cancelTimer = clock.setTimer(delayMs, () => void this.pollDeviceCode(attempt));
  }

  private async pollDeviceCode(attempt: Attempt): Promise<void> {
    attempt.nextPollAtMs = null;
    try {
      const result = await this.services.codeHost.pollDeviceCode(attempt.code.deviceCode);
      if (attempt === this.attempt) await this.applyPollResult(attempt, result);
    } catch (error) {
      if (attempt !== this.attempt) return;
      const isTransient = isCodeHostError(error) && error.kind !== 'rejected';
      if (isTransient) this.continueWaiting(attempt, true);
      else this.stopWithStatus(getFailureStatus(error));
    }
  }

  private async applyPollResult(attempt: Attempt, result: DeviceCodePollResult): Promise<void> {
    switch (result.status) {
      case 'approved':
        await this.saveTokens(result.tokens);
        return this.stopWithStatus('approved');
      case 'slowDown':
        attempt.intervalMs = result.intervalMs ?? attempt.intervalMs + SLOW_DOWN_INCREMENT_MS;
        return this.continueWaiting(attempt, false);
      case 'pending':
        return this.continueWaiting(attempt, false);
      case 'expired':
      case 'denied':
        return this.stopWithStatus(result.status);
    }
  }

  private stopWithStatus(status: Exclude<SignInState['status'], 'waiting'>): void {
    this.stop();
    this.state.setState({ status }, true);
  }
}

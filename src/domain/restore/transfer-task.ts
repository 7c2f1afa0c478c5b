import type { AccessState } from '../account/repository-access';
import type { AppContext } from '../app-context';
import { CoalescingTask } from '../coalescing-task';
import { classifyFailure, type Failure } from '../failure';
import type { ConnectionType } from '../ports/network-monitor';
import { RetryTimer } from '../retry-timer';
import { isTransferAllowed } from '../settings/settings-store';

type TransferInterruption =
  { kind: 'offline' | 'cellularBlocked' } | { kind: 'stopped'; failure: Failure };

export interface Transfer {
  keepAwakeTag: string;
  /** Whether there is work, and the user has not paused it. */
  shouldRun(): boolean;
  /** Whether the work downloads media, and so falls under the cellular rule. */
  isMetered(): boolean;
  /** Continues from the persisted position. It is called again after an abort or a failure. */
  run(signal: AbortSignal): Promise<void>;
  reportInterruption(interruption: TransferInterruption): void;
}

/** The other failures end through `RepositoryAccess.state`, or need the user. */
const RETRIED_FAILURE_KINDS: Failure['kind'][] = ['unreachable', 'unknown'];

function hasAccessProblemEnded(current: AccessState, previous: AccessState): boolean {
  const problems = ['isUnauthorized', 'rateLimitedUntilMs', 'repositoryProblem'] as const;
  return problems.some((problem) => previous[problem] && !current[problem]);
}

/** Runs a long download whenever the network and the settings allow it, and retries failures. */
export class TransferTask {
  private readonly task = new CoalescingTask((signal) => this.runTransfer(signal));
  private unsubscribeFunctions: (() => void)[] = [];
  private connectionType: ConnectionType = 'offline';
  private isRunning = false;
  private readonly retryTimer: RetryTimer;

  constructor(
    private readonly context: AppContext,
    private readonly transfer: Transfer,
  ) {
    this.retryTimer = new RetryTimer(context.services.clock, () => this.requestRun());
  }

  start(): void {
    if (this.isStarted()) return;
    const { access, services, settings } = this.context;
    this.unsubscribeFunctions = [
      services.networkMonitor.subscribe((connectionType) => {
        this.connectionType = connectionType;
        this.applyConditions();
      }),
      services.appLifecycle.subscribe((isInForeground) => {
        if (isInForeground) this.applyConditions();
      }),
      settings.state.subscribe((current, previous) => {
        if (current.allowCellular !== previous.allowCellular) this.applyConditions();
      }),
      access.state.subscribe((current, previous) => {
        if (hasAccessProblemEnded(current, previous)) this.applyConditions();
      }),
    ];
    this.requestRun();
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.unsubscribeFunctions.splice(0)) unsubscribe();
    await this.abortRun();
  }

  requestRun(): void {
    if (this.isStarted()) this.task.requestRun();
  }

  /** Resolves when nothing runs. */
  async abortRun(): Promise<void> {
    this.task.abortRun();
    await this.task.waitUntilIdle();
    this.retryTimer.cancelRetry();
  }

  waitUntilIdle(): Promise<void> {
    return this.task.waitUntilIdle();
  }

  /** Call it when the run makes progress, so that the next failure is retried soon. */
  resetBackoff(): void {
    this.retryTimer.resetBackoff();
  }

  private isStarted(): boolean {
    return this.unsubscribeFunctions.length > 0;
  }

  private applyConditions(): void {
    if (this.isRunning && this.findNetworkBlock()) this.task.abortRun();
    this.requestRun();
  }

  private findNetworkBlock(): TransferInterruption | null {
    if (this.connectionType === 'offline') return { kind: 'offline' };
    const isAllowed =
      !this.transfer.isMetered() ||
      isTransferAllowed(this.connectionType, this.context.settings.state.getState());
    return isAllowed ? null : { kind: 'cellularBlocked' };
  }

  private async runTransfer(signal: AbortSignal): Promise<void> {
    this.retryTimer.cancelRetry();
    if (!this.transfer.shouldRun()) return;
    const { appLifecycle, networkMonitor } = this.context.services;
    try {
      this.isRunning = true;
      this.connectionType = await networkMonitor.getConnectionType();
      if (signal.aborted) return;
      const networkBlock = this.findNetworkBlock();
      if (networkBlock) return this.transfer.reportInterruption(networkBlock);
      appLifecycle.setKeepAwake(this.transfer.keepAwakeTag, true);
      await this.transfer.run(signal);
    } catch (error) {
      if (!signal.aborted) this.handleFailure(classifyFailure(error));
    } finally {
      this.isRunning = false;
      appLifecycle.setKeepAwake(this.transfer.keepAwakeTag, false);
    }
  }

  private handleFailure(failure: Failure): void {
    this.transfer.reportInterruption({ kind: 'stopped', failure });
    if (RETRIED_FAILURE_KINDS.includes(failure.kind)) this.retryTimer.scheduleRetry();
  }
}

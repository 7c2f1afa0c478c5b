import { createStore } from 'zustand/vanilla';

import { RetryTimer } from '../retry-timer';
import { BackupRun, type RunRequest } from './backup-run';
import { BatchSizer } from './batch-sizer';

const KEEP_AWAKE_TAG = 'backup';
/** A shorter run consists of the first, small batches, which say little about the rate. */
const MIN_MEASURED_RUN_MS = 10_000;

interface RunnerState {
  isRunning: boolean;
  /** The run's average time for one job. */
  jobDurationMs: number | null;
  /** Set while the queue waits after a failure that was no item's own. */
  failure: { error: unknown; retryAtMs: number } | null;
}

interface RunnerOptions extends Omit<RunRequest, 'sizer' | 'onBatchFinished'> {
  /** Must not reject. The run counts as running until it resolves. */
  refreshSummary: () => Promise<void>;
  /** Called after each run, before another can start. */
  onRunEnded: () => void;
}

/** Executes one `BackupRun` at a time, and delays the next after a failure. */
export class QueueRunner {
  readonly state = createStore<RunnerState>(() => ({
    isRunning: false,
    jobDurationMs: null,
    failure: null,
  }));
  private readonly sizer: BatchSizer;
  private readonly retryTimer: RetryTimer;
  private current: { run: BackupRun; completion: Promise<void>; isAborted: boolean } | null = null;

  constructor(private readonly options: RunnerOptions) {
    this.sizer = new BatchSizer(options.context.limits);
    this.retryTimer = new RetryTimer(options.context.services.clock, () => this.cancelRetryDelay());
  }

  /** Has no effect during a run or a retry delay. */
  startRun(): void {
    if (this.current || this.state.getState().failure) return;
    const { clock } = this.options.context.services;
    const startedAtMs = clock.getTimeMs();
    let finishedJobCount = 0;
    const run = new BackupRun({
      ...this.options,
      sizer: this.sizer,
      onBatchFinished: (jobCount) => {
        const elapsedMs = clock.getTimeMs() - startedAtMs;
        finishedJobCount += jobCount;
        this.retryTimer.resetBackoff();
        if (elapsedMs >= MIN_MEASURED_RUN_MS && finishedJobCount > 0) {
          this.state.setState({ jobDurationMs: elapsedMs / finishedJobCount });
        }
        void this.options.refreshSummary();
      },
    });
    this.current = { run, completion: this.executeRun(run), isAborted: false };
    this.state.setState({ isRunning: true });
  }

  abortRun(): void {
    if (!this.current) return;
    this.current.isAborted = true;
    this.current.run.abortRun();
  }

  cancelRetryDelay(): void {
    this.retryTimer.cancelRetry();
    if (this.state.getState().failure) this.state.setState({ failure: null });
  }

  async waitUntilIdle(): Promise<void> {
    while (this.current) await this.current.completion;
  }

  private async executeRun(run: BackupRun): Promise<void> {
    const { appLifecycle } = this.options.context.services;
    let rejection: { error: unknown } | null = null;
    appLifecycle.setKeepAwake(KEEP_AWAKE_TAG, true);
    try {
      await run.execute();
      this.retryTimer.resetBackoff();
    } catch (error) {
      rejection = { error };
    }
    appLifecycle.setKeepAwake(KEEP_AWAKE_TAG, false);
    await this.options.refreshSummary();

    const failure =
      rejection && !this.current?.isAborted
        ? { ...rejection, retryAtMs: this.retryTimer.scheduleRetry() }
        : null;
    this.current = null;
    this.options.onRunEnded();
    this.state.setState({ isRunning: false, jobDurationMs: null, failure });
  }
}

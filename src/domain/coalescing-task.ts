/**
 * Runs a task one at a time. Requests that arrive during a run cause exactly one more run, so no
 * request is served by a run that started before it.
 */
export class CoalescingTask {
  private currentRun: Promise<void> | null = null;
  private abortController = new AbortController();
  private isRunRequested = false;

  /** `task` handles its own failures: nothing awaits its result. */
  constructor(private readonly task: (signal: AbortSignal) => Promise<void>) {}

  requestRun(): void {
    this.isRunRequested = true;
    this.currentRun ??= this.runWhileRequested();
  }

  /** Aborts the current run and drops the requested one. */
  abortRun(): void {
    this.isRunRequested = false;
    this.abortController.abort();
  }

  async waitUntilIdle(): Promise<void> {
    while (this.currentRun) await this.currentRun;
  }

  private async runWhileRequested(): Promise<void> {
    // Defers the task until `currentRun` is assigned, so that it can request a run itself.
    await Promise.resolve();
    try {
      while (this.isRunRequested) {
        this.isRunRequested = false;
        this.abortController = new AbortController();
        await this.task(this.abortController.signal);
      }
    } finally {
      this.currentRun = null;
    }
  }
}

export interface BackgroundScheduler {
  /**
   * Sets the task that the system runs. Call it once, synchronously, while the entry module loads.
   * `signal` aborts when the system is about to end the run.
   */
  defineTask(task: (signal: AbortSignal) => Promise<void>): void;
  /** The system decides when, and whether, an enabled task runs. Idempotent. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

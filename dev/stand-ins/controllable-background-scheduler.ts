import type { BackgroundScheduler } from '../../src/domain/ports/background-scheduler';

export class ControllableBackgroundScheduler implements BackgroundScheduler {
  isEnabled = false;
  private task: ((signal: AbortSignal) => Promise<void>) | null = null;

  /** Runs the task as the system does: only when enabled. Abort `signal` to expire the run. */
  async runTask(signal = new AbortController().signal): Promise<void> {
    if (!this.task) throw new Error('runTask was called before defineTask');
    if (this.isEnabled) await this.task(signal);
  }

  defineTask(task: (signal: AbortSignal) => Promise<void>): void {
    this.task = task;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}

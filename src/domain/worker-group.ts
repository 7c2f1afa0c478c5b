import pLimit from 'p-limit';

import type { Worker } from './worker';

/** One worker's result can start another, as when a repair queues an upload that ends an edit. */
const IDLE_ROUND_COUNT = 3;

/** Runs its workers while it is started and `shouldRun` holds. */
export class WorkerGroup implements Worker {
  private readonly runExclusively = pLimit(1);
  private isStarted = false;
  /** Null after a start or a stop has failed, when only some of the workers may be running. */
  private areWorkersRunning: boolean | null = false;

  constructor(
    private readonly workers: Worker[],
    private readonly shouldRun: () => boolean,
  ) {}

  start(): Promise<void> {
    this.isStarted = true;
    return this.updateWorkers();
  }

  stop(): Promise<void> {
    this.isStarted = false;
    return this.updateWorkers();
  }

  /** Call it whenever `shouldRun` may have changed. */
  updateWorkers(): Promise<void> {
    return this.runExclusively(() => this.setWorkersRunning(this.isStarted && this.shouldRun()));
  }

  async runWithoutWorkers(task: () => Promise<void>): Promise<void> {
    try {
      await this.runExclusively(async () => {
        await this.setWorkersRunning(false);
        await task();
      });
    } finally {
      await this.updateWorkers();
    }
  }

  async waitUntilIdle(): Promise<void> {
    for (let round = 0; round < IDLE_ROUND_COUNT; round += 1) {
      await this.updateWorkers();
      for (const worker of this.workers) await worker.waitUntilIdle();
    }
  }

  private async setWorkersRunning(isRunning: boolean): Promise<void> {
    if (isRunning === this.areWorkersRunning) return;
    this.areWorkersRunning = null;
    // Together, because one worker can wait for a lock that another holds until it is aborted.
    await Promise.all(this.workers.map((worker) => (isRunning ? worker.start() : worker.stop())));
    this.areWorkersRunning = isRunning;
  }
}

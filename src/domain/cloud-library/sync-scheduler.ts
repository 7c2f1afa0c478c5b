import { isAccessBlocked } from '../account/repository-access';
import type { AppContext } from '../app-context';
import { CoalescingTask } from '../coalescing-task';
import { RetryTimer } from '../retry-timer';
import type { Worker } from '../worker';
import type { LibraryEditor } from './library-editor';

/** Syncs when the app opens or reconnects, and commits edits as soon as the repository allows. */
export class SyncScheduler implements Worker {
  private readonly networkTask = new CoalescingTask((signal) => this.runNetworkTask(signal));
  private readonly promotionTask = new CoalescingTask(() => this.promoteWaitingEdits());
  private unsubscribeFunctions: (() => void)[] = [];
  private readonly retryTimer: RetryTimer;
  private isSyncRequested = false;

  constructor(
    private readonly context: AppContext,
    private readonly editor: LibraryEditor,
  ) {
    this.retryTimer = new RetryTimer(context.services.clock, () => {
      this.promotionTask.requestRun();
      this.networkTask.requestRun();
    });
  }

  async start(): Promise<void> {
    if (this.unsubscribeFunctions.length > 0) return;
    const { services, database, access, cloudLibrary } = this.context;
    this.unsubscribeFunctions = [
      services.appLifecycle.subscribe((isInForeground) => {
        if (isInForeground) this.requestSync();
      }),
      services.networkMonitor.subscribe(() => this.requestSync()),
      access.state.subscribe((state, previousState) => {
        if (isAccessBlocked(previousState) && !isAccessBlocked(state)) {
          this.networkTask.requestRun();
        }
      }),
      cloudLibrary.pendingEdits.additionListeners.subscribe(() => this.networkTask.requestRun()),
      // A commit can release assets, which are then due for deletion.
      cloudLibrary.commitWriter.commitListeners.subscribe(() => this.networkTask.requestRun()),
      database.subscribe((tables) => {
        if (tables.includes('phone_items')) this.promotionTask.requestRun();
      }),
    ];
    this.promotionTask.requestRun();
    this.requestSync();
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.unsubscribeFunctions.splice(0)) unsubscribe();
    this.promotionTask.abortRun();
    this.networkTask.abortRun();
    await this.waitUntilIdle();
    this.retryTimer.cancelRetry();
  }

  async waitUntilIdle(): Promise<void> {
    await this.promotionTask.waitUntilIdle();
    await this.networkTask.waitUntilIdle();
  }

  private requestSync(): void {
    this.isSyncRequested = true;
    this.networkTask.requestRun();
  }

  private async promoteWaitingEdits(): Promise<void> {
    await this.editor.promoteWaitingEdits().catch(() => this.retryTimer.scheduleRetry());
  }

  private async runNetworkTask(signal: AbortSignal): Promise<void> {
    const { access, cloudLibrary } = this.context;
    try {
      if (this.isSyncRequested) await this.syncLibrary(signal);
      if (isAccessBlocked(access.state.getState())) return;
      if (cloudLibrary.pendingEdits.listEdits().length > 0) {
        const applyChange = async (): Promise<void> => undefined;
        await cloudLibrary.commitChange({ message: 'Edit the library', applyChange, signal });
      }
      await cloudLibrary.commitWriter.deleteReleasedAssets(signal);
      this.retryTimer.resetBackoff();
    } catch {
      // The screens show the failure through the sync and access states, and "Waiting to sync".
      if (!signal.aborted && !isAccessBlocked(access.state.getState())) {
        this.retryTimer.scheduleRetry();
      }
    }
  }

  private async syncLibrary(signal: AbortSignal): Promise<void> {
    this.isSyncRequested = false;
    try {
      await this.context.cloudLibrary.sync(signal);
    } catch (error) {
      this.isSyncRequested = true;
      throw error;
    }
  }
}

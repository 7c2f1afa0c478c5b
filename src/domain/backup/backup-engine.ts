import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';

import type { AppContext } from '../app-context';
import { hasLibraryAccess } from '../has-library-access';
import type { LiveQuery } from '../library/live-query';
import type { MediaPermission } from '../ports/media-library';
import type { Worker } from '../worker';
import { ActivityReporter, type BackupActivity } from './activity-reporter';
import { BackupScheduler, type BackupState } from './backup-scheduler';
import type { UploadFailureReason } from './backup-status';
import {
  queryFailedUploads,
  queryFailureReason,
  queryUpgradableCount,
  type FailedUpload,
} from './queue/backup-queries';
import { QueueMonitor } from './queue/queue-monitor';
import { storedIsPaused } from './queue/stored-queue-state';
import { UploadQueue } from './queue/upload-queue';
import { estimateBackup, type BackupEstimate } from './scan/estimate-backup';
import { LibraryScanner } from './scan/library-scanner';
import { subscribeToTriggers } from './subscribe-to-triggers';

/** Scans the phone library and uploads what the repository lacks. */
export class BackupEngine implements Worker {
  readonly state: StoreApi<BackupState>;
  readonly activity: StoreApi<BackupActivity>;
  private readonly queue: UploadQueue;
  private readonly scanner: LibraryScanner;
  private readonly monitor: QueueMonitor;
  private readonly scheduler: BackupScheduler;
  private readonly runExclusively = pLimit(1);
  private isStarted = false;
  /** Set while the engine is active: started, or running a background task. */
  private unsubscribe: (() => void) | null = null;

  constructor(private readonly context: AppContext) {
    const reporter = new ActivityReporter(context.services.clock);
    this.queue = new UploadQueue(context);
    this.monitor = new QueueMonitor(context, (error) => this.scanner.scheduleRetry(error));
    this.scanner = new LibraryScanner(context, async () => {
      const { autoBackup } = context.settings.state.getState();
      if (autoBackup) await this.queue.enqueueNewItems();
      await this.monitor.refreshSummary();
    });
    this.scheduler = new BackupScheduler(context, this.scanner, this.monitor, reporter);
    this.state = this.scheduler.state;
    this.activity = reporter.activity;
  }

  start(): Promise<void> {
    return this.runExclusively(async () => {
      if (this.isStarted) return;
      await this.activate('foreground');
      this.isStarted = true;
    });
  }

  stop(): Promise<void> {
    return this.runExclusively(async () => {
      const wasStarted = this.isStarted;
      this.isStarted = false;
      await this.deactivate();
      // A process that only ran the background task leaves it enabled for the next time.
      if (wasStarted) await this.context.services.backgroundScheduler.setEnabled(false);
    });
  }

  async waitUntilIdle(): Promise<void> {
    const { scanner, monitor } = this;
    const { runner } = this.scheduler;
    do {
      await runner.waitUntilIdle();
      await scanner.waitUntilIdle();
      await monitor.waitUntilIdle();
    } while (runner.state.getState().isRunning || scanner.state.getState().isScanning);
  }

  /** Asks the system for photo access, then scans if the engine is started. */
  async requestPermission(): Promise<MediaPermission> {
    await this.context.services.mediaLibrary.requestPermission();
    const permission = await this.scanner.readPermission();
    if (this.unsubscribe) this.scanner.requestScan();
    return permission;
  }

  /** Reads the phone library again, and queues new items if `autoBackup` is on. Never rejects. */
  async scanLibrary(): Promise<void> {
    if (!this.unsubscribe) return;
    this.scanner.requestScan();
    await this.scanner.waitUntilIdle();
  }

  /** Queues every item in scope that is not backed up, and resumes a paused queue. */
  async backUpNow(): Promise<void> {
    await this.scanLibrary();
    await this.queue.enqueueNewItems();
    await this.queue.retryJobs();
    await this.resume();
  }

  /** Queues these items ahead of the others, whatever the scope, even after a deletion. */
  async requestUpload(assetIds: string[]): Promise<void> {
    await this.queue.enqueueRequestedItems(assetIds);
    await this.runDueJobs();
  }

  /** Queues the phone's copy of every item that has a damaged file, whatever the scope. */
  async requestRepair(): Promise<void> {
    await this.queue.enqueueDamagedItems();
    await this.runDueJobs();
  }

  async pause(): Promise<void> {
    // The transfer stops even if the setting cannot be saved.
    this.scheduler.controls.setState({ isPaused: true });
    await storedIsPaused.write(this.context.database, true);
  }

  async resume(): Promise<void> {
    this.scheduler.controls.setState({ isPaused: false });
    await storedIsPaused.write(this.context.database, false);
    await this.runDueJobs();
  }

  /**
   * Runs failed and delayed jobs now: those of `assetIds`, or all. Also rechecks the repository.
   */
  async retryUploads(assetIds?: string[]): Promise<void> {
    const { access, cloudLibrary } = this.context;
    await this.queue.retryJobs(assetIds);
    if (access.state.getState().repositoryProblem) await cloudLibrary.refresh();
    if (this.state.getState().hasScanFailed) await this.scanLibrary();
    await this.runDueJobs();
  }

  /** Replaces the reduced copies that `queryUpgradableCount` counts. */
  async upgradeQuality(): Promise<void> {
    await this.queue.enqueueUpgrades(this.context.settings.state.getState().quality);
    await this.runDueJobs();
  }

  /** One small backup without a screen. Works whether or not the engine is started. */
  async runInBackground(signal: AbortSignal): Promise<void> {
    const { settings, services } = this.context;
    const { controls, runner } = this.scheduler;
    if (!settings.state.getState().autoBackup) return;
    const isOnScreen = (): boolean => this.isStarted && services.appLifecycle.isInForeground();
    const suspendWork = (): void => {
      controls.setState({ mode: 'suspended' });
      this.scanner.abortScan();
    };
    signal.addEventListener('abort', suspendWork);
    try {
      await this.runExclusively(async () => {
        // A run that is already in progress continues, in place of the task's own.
        if (runner.state.getState().isRunning) return;
        await this.activate(isOnScreen() ? 'foreground' : 'background');
      });
      if (signal.aborted) suspendWork();
      await this.waitUntilIdle();
    } finally {
      signal.removeEventListener('abort', suspendWork);
      await this.runExclusively(async () => {
        if (!this.isStarted) return this.deactivate();
        controls.setState({ mode: isOnScreen() ? 'foreground' : 'suspended' });
        if (isOnScreen() && signal.aborted) this.scanner.requestScan();
      });
    }
  }

  /** For the current scope and quality, without reading a file. Null without permission. */
  async estimateBackup(): Promise<BackupEstimate | null> {
    if (!hasLibraryAccess(await this.scanner.readPermission())) return null;
    return estimateBackup(this.context.services, this.context.settings.state.getState());
  }

  queryFailedUploads(limit: number): LiveQuery<FailedUpload[]> {
    return queryFailedUploads(this.context.database, limit);
  }

  /** Why the asset's last attempt failed, or null when none has. */
  queryFailureReason(assetId: string): LiveQuery<UploadFailureReason | null> {
    return queryFailureReason(this.context.database, assetId);
  }

  /** Items stored below the current quality whose originals are on this phone, and not queued. */
  queryUpgradableCount(): LiveQuery<number> {
    return queryUpgradableCount(this.context.database, this.context.settings);
  }

  private async runDueJobs(): Promise<void> {
    if (!this.unsubscribe) return;
    await this.monitor.refreshSummary();
    this.scheduler.runner.cancelRetryDelay();
  }

  private async activate(mode: 'foreground' | 'background'): Promise<void> {
    const { context, scanner, monitor, scheduler } = this;
    const isPaused = await storedIsPaused.read(context.database);
    await scanner.readPermission();
    this.unsubscribe ??= subscribeToTriggers({ context, scanner, monitor, scheduler });
    const connectionType = await context.services.networkMonitor.getConnectionType();
    await monitor.refreshSummary();
    scheduler.runner.cancelRetryDelay();
    scheduler.controls.setState({ isPaused, connectionType });
    scanner.requestScan();
    // A background task has one run, which must wait for the items that the scan queues.
    if (mode === 'background') scanner.invalidateScan();
    scheduler.controls.setState({ mode });
  }

  private async deactivate(): Promise<void> {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.scheduler.controls.setState({ mode: 'suspended' });
    this.scanner.abortScan();
    await this.scheduler.runner.waitUntilIdle();
    await this.scanner.waitUntilIdle();
    await this.monitor.stop();
    await this.scanner.stop();
  }
}

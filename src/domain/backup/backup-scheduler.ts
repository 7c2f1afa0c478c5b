import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { isAccessBlocked } from '../account/repository-access';
import type { AppContext } from '../app-context';
import { hasLibraryAccess } from '../has-library-access';
import type { MediaPermission } from '../ports/media-library';
import type { ConnectionType } from '../ports/network-monitor';
import { isTransferAllowed } from '../settings/settings-store';
import type { ActivityReporter } from './activity-reporter';
import type { BackupCounts, BackupStatus } from './backup-status';
import { getBackupStatus } from './get-backup-status';
import { QueueRunner } from './queue-runner';
import type { QueueMonitor } from './queue/queue-monitor';
import { isAttemptDue } from './queue/queued-job';
import type { LibraryScanner } from './scan/library-scanner';
import { getScopeKey } from './scan/load-scope';
import { Throttle } from './throttle';

export interface BackupState extends BackupCounts {
  status: BackupStatus;
  permission: MediaPermission;
  /** Whether a scan has finished since `start`. Until then, an empty Timeline is loading. */
  hasScanned: boolean;
  hasScanFailed: boolean;
  /** When false, backed-up files lack their locations. */
  hasLocationAccess: boolean;
  lastBackupAtMs: number | null;
  /** Why the scan or the queue is waiting to retry. For diagnosis; not text for the user. */
  lastError: unknown;
}

interface Controls {
  /** `background` allows one small run, and then becomes `suspended`, which allows none. */
  mode: 'foreground' | 'background' | 'suspended';
  isPaused: boolean;
  connectionType: ConnectionType;
}

/** Starts and aborts runs as conditions change, and derives the state that the screens show. */
export class BackupScheduler {
  readonly controls = createStore<Controls>(() => ({
    mode: 'suspended',
    isPaused: false,
    connectionType: 'offline',
  }));
  readonly runner: QueueRunner;
  readonly state: StoreApi<BackupState>;
  private readonly nextAttemptTimer: Throttle;

  constructor(
    private readonly context: AppContext,
    private readonly scanner: LibraryScanner,
    private readonly monitor: QueueMonitor,
    reporter: ActivityReporter,
  ) {
    const isInBackground = (): boolean => this.controls.getState().mode === 'background';
    this.runner = new QueueRunner({
      context,
      reporter,
      isInBackground,
      getLibraryChangeCount: () => scanner.changeCount,
      refreshSummary: () => monitor.refreshSummary(),
      onRunEnded: () => {
        if (isInBackground()) this.controls.setState({ mode: 'suspended' });
      },
    });
    this.nextAttemptTimer = new Throttle(context.services.clock, () => this.applyConditions());
    this.state = createStore(() => this.deriveState());
    const { access, settings } = context;
    const inputs = [this.controls, this.runner.state, scanner.state, monitor.summary];
    for (const store of [...inputs, access.state, settings.state]) {
      store.subscribe(() => this.applyConditions());
    }
  }

  private applyConditions(): void {
    this.nextAttemptTimer.cancelCall();
    if (!this.isRunAllowed()) {
      this.runner.abortRun();
      this.runner.cancelRetryDelay();
    } else if (isAccessBlocked(this.context.access.state.getState())) {
      // A transfer in progress may still succeed, so only the next run waits.
      this.runner.cancelRetryDelay();
    } else {
      this.scheduleRun();
    }

    const state = this.deriveState();
    const previousState = this.state.getState();
    if (shallow(state.status, previousState.status)) state.status = previousState.status;
    if (!shallow(state, previousState)) this.state.setState(state);
  }

  private isRunAllowed(): boolean {
    const { mode, isPaused, connectionType } = this.controls.getState();
    const { permission, scopeKey } = this.scanner.state.getState();
    const settings = this.context.settings.state.getState();
    return (
      mode !== 'suspended' &&
      !isPaused &&
      isTransferAllowed(connectionType, settings) &&
      hasLibraryAccess(permission ?? 'undetermined') &&
      // Until a scan has applied the scope, the queue can hold items that the user has left out.
      scopeKey === getScopeKey(settings)
    );
  }

  private scheduleRun(): void {
    const { queuedCount, hasResolvableUploads } = this.monitor.summary.getState();
    const delayedUntilMs = this.getJobsDelayedUntilMs();
    if (delayedUntilMs !== null) {
      this.nextAttemptTimer.requestCall(delayedUntilMs - this.context.services.clock.getTimeMs());
    }
    if (hasResolvableUploads || (queuedCount > 0 && delayedUntilMs === null)) {
      this.runner.startRun();
    }
  }

  /** Null unless every queued job is waiting for its next attempt. */
  private getJobsDelayedUntilMs(): number | null {
    const { nextAttemptAtMs } = this.monitor.summary.getState();
    const nowMs = this.context.services.clock.getTimeMs();
    return nextAttemptAtMs === null || isAttemptDue(nextAttemptAtMs, nowMs)
      ? null
      : nextAttemptAtMs;
  }

  private deriveState(): BackupState {
    const scan = this.scanner.state.getState();
    const run = this.runner.state.getState();
    const summary = this.monitor.summary.getState();
    const { backedUpCount, queuedCount, failedCount, pendingCount, lastBackupAtMs } = summary;
    const queueRetryAtMs = run.failure?.retryAtMs ?? this.getJobsDelayedUntilMs();
    const status = getBackupStatus({
      ...this.context.access.state.getState(),
      ...this.controls.getState(),
      ...summary,
      settings: this.context.settings.state.getState(),
      // An unread permission must not show as a refused one.
      permission: scan.permission ?? 'granted',
      isScanning: scan.isScanning || !scan.hasScanned,
      isRunning: run.isRunning,
      remainingMs: run.jobDurationMs === null ? null : Math.round(run.jobDurationMs * queuedCount),
      retryAtMs: scan.failure?.retryAtMs ?? (queuedCount > 0 ? queueRetryAtMs : null),
    });
    return {
      status,
      backedUpCount,
      queuedCount,
      failedCount,
      pendingCount,
      lastBackupAtMs,
      permission: scan.permission ?? 'undetermined',
      hasScanned: scan.hasScanned,
      hasScanFailed: scan.failure !== null,
      hasLocationAccess: scan.hasLocationAccess,
      lastError: (scan.failure ?? run.failure)?.error ?? null,
    };
  }
}

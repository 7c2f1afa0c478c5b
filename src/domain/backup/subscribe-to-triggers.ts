import type { AppContext } from '../app-context';
import type { BackupScheduler } from './backup-scheduler';
import type { QueueMonitor } from './queue/queue-monitor';
import type { LibraryScanner } from './scan/library-scanner';
import { getScopeKey } from './scan/load-scope';

interface TriggerTargets {
  context: AppContext;
  scanner: LibraryScanner;
  monitor: QueueMonitor;
  scheduler: BackupScheduler;
}

/** Connects the outside events that the backup reacts to. Returns a function that unsubscribes. */
export function subscribeToTriggers({
  context: { cloudLibrary, database, services, settings },
  scanner,
  monitor,
  scheduler: { controls, runner },
}: TriggerTargets): () => void {
  // If the system refuses the task, backups still run whenever the app is open.
  const updateBackgroundTask = (): void => {
    services.backgroundScheduler
      .setEnabled(settings.state.getState().autoBackup)
      .catch((error: unknown) => console.warn('Cannot update the background task', error));
  };
  updateBackgroundTask();

  const unsubscribeFunctions = [
    services.mediaLibrary.subscribe(() => scanner.recordLibraryChange()),

    services.networkMonitor.subscribe((connectionType) => {
      if (connectionType === controls.getState().connectionType) return;
      controls.setState({ connectionType });
      runner.cancelRetryDelay();
    }),

    services.appLifecycle.subscribe((isInForeground) => {
      if (!isInForeground) return;
      scanner.requestScan();
      controls.setState({ mode: 'foreground' });
      runner.cancelRetryDelay();
    }),

    settings.state.subscribe((current, previous) => {
      const hasScopeChanged = getScopeKey(current) !== getScopeKey(previous);
      if (hasScopeChanged || (current.autoBackup && !previous.autoBackup)) scanner.requestScan();
      if (current.autoBackup !== previous.autoBackup) updateBackgroundTask();
    }),

    database.subscribe((tables) => {
      if (!tables.includes('phone_items') && !tables.includes('upload_jobs')) return;
      monitor.recordChange(
        scanner.state.getState().isScanning ||
          runner.state.getState().isRunning ||
          cloudLibrary.state.getState().isSyncing,
      );
    }),

    cloudLibrary.state.subscribe((current, previous) => {
      if (previous.isSyncing && !current.isSyncing) monitor.flushChanges();
    }),

    // A sync can find that records are gone, which leaves their items neither stored nor queued.
    monitor.summary.subscribe((current, previous) => {
      const hasLostRecords = current.pendingCount > previous.pendingCount;
      const isIdle = !scanner.state.getState().isScanning;
      if (hasLostRecords && isIdle && settings.state.getState().autoBackup) {
        scanner.requestDelayedScan();
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

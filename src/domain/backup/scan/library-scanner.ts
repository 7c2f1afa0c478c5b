import { createStore } from 'zustand/vanilla';

import type { AppContext } from '../../app-context';
import { CoalescingTask } from '../../coalescing-task';
import { hasLibraryAccess } from '../../has-library-access';
import type { MediaPermission } from '../../ports/media-library';
import { RetryTimer } from '../../retry-timer';
import { Throttle } from '../throttle';
import { getScopeKey } from './load-scope';
import { scanLibrary } from './scan-library';

const MIN_CHANGE_DELAY_MS = 1000;
const MAX_CHANGE_DELAY_MS = 30_000;
/** While the library keeps changing, as in a restore, scans take about a fifth of the time. */
const CHANGE_DELAY_PER_SCAN_MS = 4;

interface ScanState {
  /** Null until it is first read. */
  permission: MediaPermission | null;
  hasLocationAccess: boolean;
  isScanning: boolean;
  hasScanned: boolean;
  /** The `getScopeKey` of the last complete scan. */
  scopeKey: string | null;
  failure: { error: unknown; retryAtMs: number } | null;
}

const INITIAL_STATE: ScanState = {
  permission: null,
  hasLocationAccess: true,
  isScanning: false,
  hasScanned: false,
  scopeKey: null,
  failure: null,
};

/** Runs one scan at a time, and retries a failed one. */
export class LibraryScanner {
  readonly state = createStore(() => INITIAL_STATE);
  /** The number of times that the phone library has reported a change. */
  changeCount = 0;
  private readonly task = new CoalescingTask((signal) => this.runScan(signal));
  private readonly changeThrottle: Throttle;
  private readonly retryTimer: RetryTimer;
  private lastDurationMs = 0;

  /** `finishScan` runs as the last step of each scan. */
  constructor(
    private readonly context: AppContext,
    private readonly finishScan: () => Promise<void>,
  ) {
    this.changeThrottle = new Throttle(context.services.clock, () => this.requestScan());
    this.retryTimer = new RetryTimer(context.services.clock, () => this.requestScan());
  }

  requestScan(): void {
    this.changeThrottle.cancelCall();
    this.retryTimer.cancelRetry();
    this.task.requestRun();
  }

  /** Holds back every run until the next scan is complete. */
  invalidateScan(): void {
    this.state.setState({ scopeKey: null });
  }

  recordLibraryChange(): void {
    this.changeCount += 1;
    this.requestDelayedScan();
  }

  requestDelayedScan(): void {
    const delayMs = this.lastDurationMs * CHANGE_DELAY_PER_SCAN_MS;
    this.changeThrottle.requestCall(
      Math.min(Math.max(delayMs, MIN_CHANGE_DELAY_MS), MAX_CHANGE_DELAY_MS),
    );
  }

  /** Also scans for a change whose delay has not ended. */
  waitUntilIdle(): Promise<void> {
    this.changeThrottle.flushCall();
    return this.task.waitUntilIdle();
  }

  abortScan(): void {
    this.changeThrottle.cancelCall();
    this.retryTimer.cancelRetry();
    this.task.abortRun();
  }

  async stop(): Promise<void> {
    this.abortScan();
    await this.task.waitUntilIdle();
    this.state.setState({ ...INITIAL_STATE, permission: this.state.getState().permission });
  }

  async readPermission(): Promise<MediaPermission> {
    const { mediaLibrary } = this.context.services;
    const permission = await mediaLibrary.getPermission();
    this.state.setState({ permission, hasLocationAccess: await mediaLibrary.hasLocationAccess() });
    return permission;
  }

  private async runScan(signal: AbortSignal): Promise<void> {
    const { clock } = this.context.services;
    const startedAtMs = clock.getTimeMs();
    const settings = this.context.settings.state.getState();
    this.state.setState({ isScanning: true });
    try {
      if (hasLibraryAccess(await this.readPermission())) {
        await scanLibrary(this.context, settings, signal);
        await this.finishScan();
        this.state.setState({ scopeKey: getScopeKey(settings) });
      }
      this.retryTimer.resetBackoff();
      this.state.setState({ hasScanned: true, failure: null });
    } catch (error) {
      if (!signal.aborted) this.scheduleRetry(error);
    } finally {
      this.lastDurationMs = clock.getTimeMs() - startedAtMs;
      this.state.setState({ isScanning: false });
    }
  }

  /** Reports `error` as the scan's failure. */
  scheduleRetry(error: unknown): void {
    const retryAtMs = this.retryTimer.scheduleRetry();
    this.state.setState({ hasScanned: true, failure: { error, retryAtMs } });
  }
}

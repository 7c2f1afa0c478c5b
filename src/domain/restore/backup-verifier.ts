import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppContext } from '../app-context';
import type { Failure } from '../failure';
import type { LiveQuery } from '../library/live-query';
import type { Worker } from '../worker';
import { TransferTask } from './transfer-task';
import { checkContents } from './verify/check-contents';
import { checkIndexFiles } from './verify/check-index-files';
import { checkListings } from './verify/check-listings';
import { countDamagedItems, listDamagedItems, type DamagedItem } from './verify/damaged-items';
import {
  storedCheck,
  storedReport,
  type CheckKind,
  type CheckReport,
  type StoredCheck,
} from './verify/stored-check';

export interface VerifyState {
  /** The unfinished check. A full one keeps its position across launches. */
  check: {
    kind: CheckKind;
    status: 'running' | 'paused' | 'offline' | 'cellularBlocked' | 'stopped';
    /** Set when `status` is `stopped`. */
    failure: Failure | null;
    checkedItemCount: number;
    totalItemCount: number;
  } | null;
  lastReport: CheckReport | null;
}

type CheckState = NonNullable<VerifyState['check']>;

/**
 * Both kinds of check compare the records with the repository's listings. A full check then
 * downloads and hashes every file.
 */
export class BackupVerifier implements Worker {
  readonly state: StoreApi<VerifyState> = createStore<VerifyState>(() => ({
    check: null,
    lastReport: null,
  }));
  private readonly task: TransferTask;
  private readonly runExclusively = pLimit(1);
  private check: StoredCheck | null = null;
  private isChangingCheck = false;

  constructor(
    private readonly context: AppContext,
    private readonly requestRepair: () => Promise<void>,
  ) {
    this.task = new TransferTask(context, {
      keepAwakeTag: 'verify',
      shouldRun: () => this.check?.isPaused === false && !this.isChangingCheck,
      isMetered: () => this.check?.kind === 'full',
      run: (signal) => this.runCheck(signal),
      reportInterruption: (interruption) =>
        this.publishCheck({
          status: interruption.kind,
          failure: interruption.kind === 'stopped' ? interruption.failure : null,
        }),
    });
  }

  start(): Promise<void> {
    return this.changeCheck(async () => {
      this.check = await storedCheck.read(this.context.database);
      this.state.setState({ lastReport: await storedReport.read(this.context.database) });
      this.task.start();
    });
  }

  stop(): Promise<void> {
    return this.runExclusively(() => this.task.stop());
  }

  waitUntilIdle(): Promise<void> {
    return this.task.waitUntilIdle();
  }

  /** Starts a check, or continues the unfinished one of the same kind. Resolves once it runs. */
  startCheck(kind: CheckKind): Promise<void> {
    return this.changeCheck(async () => {
      if (this.check?.kind === kind) return this.saveCheck({ ...this.check, isPaused: false });
      await this.saveCheck({
        kind,
        isPaused: false,
        contentCursor: null,
        checkedItemCount: 0,
        totalItemCount: await this.countItems(),
        recoveredPaths: [],
      });
    });
  }

  pauseCheck(): Promise<void> {
    return this.changeCheck(() => this.updateCheck({ isPaused: true }));
  }

  cancelCheck(): Promise<void> {
    return this.changeCheck(() => this.saveCheck(null));
  }

  /** Items leave the list as they are repaired. */
  queryDamagedItems(limit: number): LiveQuery<DamagedItem[]> {
    return {
      key: ['damagedItems', limit],
      tables: ['damaged_files', 'cloud_items', 'phone_items', 'upload_jobs'],
      load: () => listDamagedItems(this.context.database, limit),
    };
  }

  /** Applies `change` while no check runs, then continues with the check as it is afterwards. */
  private changeCheck(change: () => Promise<void>): Promise<void> {
    return this.runExclusively(async () => {
      this.isChangingCheck = true;
      try {
        await this.task.abortRun();
        await change();
      } finally {
        this.isChangingCheck = false;
        this.publishCheck();
        this.task.requestRun();
      }
    });
  }

  private async runCheck(signal: AbortSignal): Promise<void> {
    this.publishCheck();
    if (!this.check?.contentCursor) await this.runListingCheck(signal);
    if (this.check?.kind === 'full') await this.runContentCheck(this.check, signal);
    // No report is made about a repository that was deleted during the check.
    await this.context.cloudLibrary.sync(signal);
    if (this.check) await this.finishCheck(this.check);
  }

  private async runListingCheck(signal: AbortSignal): Promise<void> {
    const newPaths = await checkIndexFiles(this.context, signal);
    const recoveredPaths = [...new Set([...(this.check?.recoveredPaths ?? []), ...newPaths])];
    await this.updateCheck({ recoveredPaths, totalItemCount: await this.countItems() });
    this.publishCheck();

    const isQuick = this.check?.kind === 'quick';
    const itemCount = await checkListings(this.context, signal, (checkedItemCount) => {
      if (isQuick) this.publishCheck({ checkedItemCount });
    });
    if (isQuick) await this.updateCheck({ checkedItemCount: itemCount });
  }

  private runContentCheck(check: StoredCheck, signal: AbortSignal): Promise<void> {
    let { checkedItemCount } = check;
    return checkContents(this.context, check.contentCursor, signal, async (itemCount, cursor) => {
      checkedItemCount += itemCount;
      await this.updateCheck({ checkedItemCount, contentCursor: cursor });
      this.task.resetBackoff();
      this.publishCheck();
    });
  }

  private async finishCheck({
    kind,
    checkedItemCount,
    recoveredPaths,
  }: StoredCheck): Promise<void> {
    const { cloudLibrary, database, services } = this.context;
    const lastReport: CheckReport = {
      kind,
      finishedAtMs: services.clock.getTimeMs(),
      checkedItemCount,
      ...(await countDamagedItems(database)),
      invalidRecordCount: cloudLibrary.index.getInvalidRecordCount(),
      recoveredPaths,
    };
    if (lastReport.damagedItemCount > 0) await this.requestRepair();
    await database.executeStatements([
      storedReport.createWriteStatement(lastReport),
      storedCheck.createWriteStatement(null),
    ]);
    this.check = null;
    this.task.resetBackoff();
    this.state.setState({ check: null, lastReport });
  }

  private countItems(): Promise<number> {
    return this.context.database.selectNumber(
      "select count(*) from cloud_items where visibility in ('trashed', 'visible')",
    );
  }

  private async updateCheck(changes: Partial<StoredCheck>): Promise<void> {
    if (this.check) await this.saveCheck({ ...this.check, ...changes });
  }

  private async saveCheck(check: StoredCheck | null): Promise<void> {
    await storedCheck.write(this.context.database, check);
    this.check = check;
  }

  private publishCheck(changes: Partial<CheckState> = {}): void {
    if (!this.check) return this.state.setState({ check: null });
    const { kind, isPaused, totalItemCount } = this.check;
    const checkedItemCount = changes.checkedItemCount ?? this.check.checkedItemCount;
    this.state.setState({
      check: {
        kind,
        status: isPaused ? 'paused' : 'running',
        failure: null,
        checkedItemCount,
        // Items can be backed up while the check runs.
        totalItemCount: Math.max(totalItemCount, checkedItemCount),
        ...changes,
      },
    });
  }
}

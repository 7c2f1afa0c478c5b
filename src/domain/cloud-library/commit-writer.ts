import pLimit, { type LimitFunction } from 'p-limit';

import type { LocalDatabase } from '../../database/local-database';
import type { RepositoryAccess } from '../account/repository-access';
import { classifyFailure, RepositoryUnavailableError } from '../failure';
import { ListenerSet } from '../listener-set';
import { isCodeHostError } from '../ports/code-host-error';
import type { TransferOptions } from '../ports/http-transport';
import type { StagedFiles } from '../ports/repository-client';
import type { Services } from '../ports/services';
import type { StorageLimits } from '../storage-limits';
import type { CloudIndex } from './cloud-index';
import type { IndexUpdater } from './index-updater';
import type { LibraryDraft } from './library-draft';
import type { PendingEdits } from './pending-edits';
import { planCommit, type CommitPlan } from './plan-commit';
import { ReleasedAssets } from './released-assets';

export interface LibraryChange extends TransferOptions {
  message: string;
  stagedFiles?: StagedFiles;
  /**
   * Checks the change against the latest state and applies it. It runs again after a conflict or a
   * lost response, when `draft` may already hold the change.
   */
  applyChange(draft: LibraryDraft): Promise<void>;
}

interface CommitWriterOptions {
  services: Services;
  limits: StorageLimits;
  database: LocalDatabase;
  access: RepositoryAccess;
  index: CloudIndex;
  indexUpdater: IndexUpdater;
  pendingEdits: PendingEdits;
  lockIndex: LimitFunction;
  getDeviceId: () => Promise<string>;
}

const IMMEDIATE_RETRY_COUNT = 3;
const BASE_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Writes one commit at a time, replaying it on each head that another phone writes first. */
export class CommitWriter {
  readonly releasedAssets: ReleasedAssets;
  readonly commitListeners = new ListenerSet();
  private readonly lockCommits = pLimit(1);

  constructor(private readonly options: CommitWriterOptions) {
    this.releasedAssets = new ReleasedAssets(options.database);
  }

  async commitChange(change: LibraryChange): Promise<void> {
    try {
      await this.lockCommits(() => this.commitUntilApplied(change));
    } catch (error) {
      // A deleted repository answers every request with 404.
      if (isCodeHostError(error, 'notFound')) await this.options.access.checkRepository();
      throw error;
    }
    this.commitListeners.notifyListeners();
  }

  /** Deletes the assets that commits have released and that no record at the head names. */
  async deleteReleasedAssets(signal: AbortSignal): Promise<void> {
    const { access, index, indexUpdater, lockIndex } = this.options;
    if ((await this.releasedAssets.listIds()).length === 0) return;
    const obsoleteIds = await this.lockCommits(() =>
      lockIndex(async () => {
        await indexUpdater.updateToHead(signal);
        this.assertWritableIndex();
        const assetIds = await this.releasedAssets.listIds();
        const referencedIds = await index.findReferencedAssetIds(assetIds);
        await this.releasedAssets.removeIds([...referencedIds]);
        return assetIds.filter((assetId) => !referencedIds.has(assetId));
      }),
    );
    for (const assetId of obsoleteIds) {
      await access
        .write('rest', (client) => client.deleteAsset(assetId), signal)
        .catch((error: unknown) => {
          // An immutable release never lets go of an asset, so a retry cannot succeed.
          if (!isCodeHostError(error, 'rejected')) throw error;
        });
      await this.releasedAssets.removeIds([assetId]);
    }
  }

  private async commitUntilApplied(change: LibraryChange): Promise<void> {
    let shouldSendBlobs = true;
    let conflictCount = 0;
    for (;;) {
      const plan = await this.planOnHead(change);
      if (!plan) return;
      let commitId: string;
      try {
        commitId = await this.pushPlan(plan, change, shouldSendBlobs);
      } catch (error) {
        if (!shouldSendBlobs && isCodeHostError(error, 'rejected')) {
          shouldSendBlobs = true;
          continue;
        }
        if (!(await this.hasHeadMoved(plan, error))) throw error;
        // Git usually keeps the blobs of a push that it did not apply.
        shouldSendBlobs = change.stagedFiles === undefined;
        conflictCount += 1;
        await this.waitForBackoff(conflictCount, change.signal);
        continue;
      }
      return this.applyOwnCommit(commitId, plan);
    }
  }

  private planOnHead(change: LibraryChange): Promise<CommitPlan | null> {
    const { access, indexUpdater, lockIndex, pendingEdits } = this.options;
    return lockIndex(async () => {
      const headId = await indexUpdater.updateToHead(change.signal);
      this.assertWritableIndex();
      const deviceId = await this.options.getDeviceId();
      return access.read((client) =>
        planCommit({
          ...this.options,
          client,
          headId,
          deviceId,
          edits: pendingEdits.listEdits(),
          applyChange: (draft) => change.applyChange(draft),
        }),
      );
    });
  }

  private async pushPlan(
    { parentId, changes, releasedAssetIds }: CommitPlan,
    { message, stagedFiles, signal, onProgress }: LibraryChange,
    shouldSendBlobs: boolean,
  ): Promise<string> {
    await this.releasedAssets.addIds(releasedAssetIds);
    const hasBlobs = shouldSendBlobs && changes.some(({ type }) => type === 'writeBlob');
    const request = { expectedHeadId: parentId, message, changes, signal };
    return this.options.access.write(
      'push',
      (client) => client.createCommit(hasBlobs ? { ...request, stagedFiles, onProgress } : request),
      signal,
    );
  }

  /** After a lost response, the new head may be this push or another phone's. */
  private async hasHeadMoved(plan: CommitPlan, error: unknown): Promise<boolean> {
    if (isCodeHostError(error, 'conflict')) return true;
    if (classifyFailure(error).kind !== 'unreachable') return false;
    return (await this.options.indexUpdater.fetchHeadId()) !== plan.parentId;
  }

  private async waitForBackoff(conflictCount: number, signal?: AbortSignal): Promise<void> {
    if (conflictCount < IMMEDIATE_RETRY_COUNT) return;
    const { clock, cryptography } = this.options.services;
    const exponent = conflictCount - IMMEDIATE_RETRY_COUNT;
    const delayMs = Math.min(BASE_BACKOFF_MS * 2 ** exponent, MAX_BACKOFF_MS);
    const [randomByte = 0] = cryptography.getRandomBytes(1);
    await clock.sleep(Math.round(delayMs * (0.5 + randomByte / 256)), signal);
  }

  /** Saves a round trip: the plan already holds everything that a sync would download. */
  private applyOwnCommit(headId: string, plan: CommitPlan): Promise<void> {
    const { index, indexUpdater, lockIndex } = this.options;
    return lockIndex(async () => {
      const position = index.getPosition();
      if (position.headId !== plan.parentId || !position.isApplied) {
        await indexUpdater.updateToHead();
        return;
      }
      const { manifest, albumsFile, newSegments } = plan;
      const albumsBlobId = albumsFile ? null : position.albumsBlobId;
      await indexUpdater.applyHeadFiles({ headId, manifest, albumsFile, albumsBlobId });
      const firstSegmentIndex = manifest.segments.length - newSegments.length;
      for (const [offset, segment] of newSegments.entries()) {
        await indexUpdater.applySegment(firstSegmentIndex + offset, segment);
      }
    });
  }

  private assertWritableIndex(): void {
    if (!this.options.index.getPosition().isReadOnly) return;
    this.options.access.setRepositoryProblem('needsNewerApp');
    throw new RepositoryUnavailableError('needsNewerApp');
  }
}

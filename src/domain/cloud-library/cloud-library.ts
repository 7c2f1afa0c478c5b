import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDatabase } from '../../database/local-database';
import { createClearStatement } from '../../database/sql-statement';
import { loadDeviceId } from '../account/load-device-id';
import type { RepositoryAccess } from '../account/repository-access';
import { classifyFailure, type Failure } from '../failure';
import { AbortError } from '../ports/abort-error';
import type { Services } from '../ports/services';
import type { StorageLimits } from '../storage-limits';
import { AlbumWriter } from './album-writer';
import { CloudIndex } from './cloud-index';
import { CommitWriter, type LibraryChange } from './commit-writer';
import type { Edit } from './edit';
import { IndexUpdater } from './index-updater';
import {
  listEditedAlbumIds,
  listEditedHashes,
  PendingEdits,
  type PendingEdit,
} from './pending-edits';
import { planIndexRecovery } from './plan-index-recovery';
import { RecordWriter } from './record-writer';

interface SyncState {
  isSyncing: boolean;
  /** Whether the database holds the repository's index. */
  hasIndex: boolean;
  /** Why the last sync failed; null after a success. */
  failure: Failure | null;
}

interface CloudLibraryOptions {
  services: Services;
  limits: StorageLimits;
  database: LocalDatabase;
  access: RepositoryAccess;
}

/** Keeps the local index equal to the repository, and writes every commit. */
export class CloudLibrary {
  readonly state: StoreApi<SyncState> = createStore<SyncState>(() => ({
    isSyncing: false,
    hasIndex: false,
    failure: null,
  }));
  readonly index: CloudIndex;
  readonly pendingEdits: PendingEdits;
  readonly albumWriter: AlbumWriter;
  readonly commitWriter: CommitWriter;
  private readonly recordWriter: RecordWriter;
  private readonly indexUpdater: IndexUpdater;
  /** Held while the index moves to another head, and while a commit is planned on it. */
  private readonly lockIndex = pLimit(1);
  private deviceId: string | null = null;
  private runningSyncCount = 0;

  constructor(private readonly options: CloudLibraryOptions) {
    const { services, database } = options;
    const { clock, cryptography } = services;
    const index = new CloudIndex(database);
    const pendingEdits = new PendingEdits(database, clock);
    const getDeviceId = async (): Promise<string> =>
      (this.deviceId ??= await loadDeviceId(services, database));
    const parts = { ...options, index, pendingEdits, getDeviceId };
    this.index = index;
    this.pendingEdits = pendingEdits;
    this.albumWriter = new AlbumWriter(database, clock, index, pendingEdits);
    this.recordWriter = new RecordWriter(database, clock, index, pendingEdits);
    const { albumWriter, recordWriter, lockIndex } = this;
    this.indexUpdater = new IndexUpdater({
      ...parts,
      clock,
      cryptography,
      albumWriter,
      recordWriter,
    });
    this.commitWriter = new CommitWriter({ ...parts, indexUpdater: this.indexUpdater, lockIndex });
  }

  /** Reads the persisted state, and shows any edit that the last process saved but did not show. */
  async load(): Promise<void> {
    this.deviceId = null;
    await this.index.load();
    await this.pendingEdits.load();
    await this.showEdits(this.pendingEdits.listEdits());
    this.state.setState({ hasIndex: this.index.getHeadId() !== null, failure: null });
  }

  /** Checks the repository and reads everything new. Takes two requests when nothing changed. */
  async sync(signal?: AbortSignal): Promise<void> {
    const { access } = this.options;
    this.runningSyncCount += 1;
    this.state.setState({ isSyncing: true });
    try {
      const writeProblem = await access.checkRepository();
      await this.lockIndex(() => this.indexUpdater.updateToHead(signal));
      const { isReadOnly } = this.index.getPosition();
      access.setRepositoryProblem(writeProblem ?? (isReadOnly ? 'needsNewerApp' : null));
      this.state.setState({ failure: null });
    } catch (error) {
      if (!(error instanceof AbortError)) this.state.setState({ failure: classifyFailure(error) });
      throw error;
    } finally {
      this.runningSyncCount -= 1;
      const hasIndex = this.index.getHeadId() !== null;
      this.state.setState({ isSyncing: this.runningSyncCount > 0, hasIndex });
    }
  }

  /** As `sync`, but reports a failure only in `state`. For pull to refresh and "Try again". */
  async refresh(): Promise<void> {
    await this.sync().catch(() => undefined);
  }

  /** The first part of a sync: the latest records and the albums, without the segments. */
  async readIndexFiles(headId: string): Promise<void> {
    await this.lockIndex(() => this.indexUpdater.readIndexFiles(headId));
    this.state.setState({ hasIndex: true });
  }

  /**
   * Commits `change` together with the pending edits, retrying conflicts. When it resolves, the
   * repository and the local index both hold the change. Makes no commit for an empty change.
   */
  commitChange(change: LibraryChange): Promise<void> {
    return this.commitWriter.commitChange(change);
  }

  /** Saves `edit` and shows it. The next commit carries it. */
  async addEdit(edit: Edit): Promise<void> {
    await this.pendingEdits.addEdit(edit);
    await this.showEdits([{ edit }]);
  }

  /**
   * Restores each missing or unreadable index file from the repository's history, then syncs.
   * Returns the restored paths.
   */
  async recoverIndex(): Promise<string[]> {
    const { access, services } = this.options;
    const expectedHeadId = await this.indexUpdater.fetchHeadId();
    const changes = await access.read((client) =>
      planIndexRecovery(client, services.cryptography, expectedHeadId),
    );
    if (changes.length > 0) {
      const message = 'Restore the index from history';
      await access.write('push', (client) =>
        client.createCommit({ expectedHeadId, message, changes }),
      );
    }
    await this.sync();
    return changes.map(({ path }) => path);
  }

  /** Forgets what the repository held. Pending edits stay, in case it comes back. */
  async clearIndex(): Promise<void> {
    await this.lockIndex(() => this.indexUpdater.clearIndex());
    this.state.setState({ hasIndex: false });
  }

  /** Forgets everything about the repository, before the account moves to another one. */
  async discardLibrary(): Promise<void> {
    const { releasedAssets } = this.commitWriter;
    await this.pendingEdits.deleteEdits(Infinity);
    await releasedAssets.removeIds(await releasedAssets.listIds());
    await this.clearIndex();
    await this.options.database.executeStatements([
      createClearStatement('damaged_files'),
      createClearStatement('waiting_edits'),
    ]);
  }

  /** Resolves when no sync changes the index. */
  waitUntilIdle(): Promise<void> {
    return this.lockIndex(async () => undefined);
  }

  private async showEdits(edits: readonly Pick<PendingEdit, 'edit'>[]): Promise<void> {
    await this.recordWriter.updateCloudItems(listEditedHashes(edits));
    await this.albumWriter.updateAlbums(listEditedAlbumIds(edits));
  }
}

import pLimit from 'p-limit';

import {
  createDeleteStatement,
  createUpsertStatement,
  JSON_LIST,
} from '../../database/sql-statement';
import type { AppContext } from '../app-context';
import { createId } from '../create-id';
import type { ItemId } from '../library/library-item';
import { splitIntoChunks } from '../split-into-chunks';
import type { ItemEdit } from './edit';
import { MAX_ALBUM_NAME_LENGTH } from './index-files';
import { listStoredFiles, type ManifestEntry } from './manifest-entry';
import { parseAlbumName } from './parse-album-name';
import { resolveEditTargets } from './resolve-edit-targets';
import {
  listRecordEdits,
  listStoredItemEdits,
  toWaitingEditRow,
  type WaitingEditGroup,
} from './waiting-edits';

interface EditResult {
  /** Items that are backed up first, and get the edit afterwards. */
  waitingItemCount: number;
}

function requireAlbumName(text: string): string {
  const name = parseAlbumName(text);
  if (name !== null) return name;
  throw new RangeError(`An album name must have 1 to ${MAX_ALBUM_NAME_LENGTH} characters`);
}

/** The user's edits. Each is saved, and visible in queries, when its promise resolves. */
export class LibraryEditor {
  /** Each edit reads the state that the previous one left. */
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly context: AppContext,
    private readonly requestUpload: (assetIds: string[]) => Promise<void>,
  ) {}

  /** Returns the album's id. `name` must pass `parseAlbumName`. */
  createAlbum(name: string): Promise<string> {
    return this.runExclusively(async () => {
      const albumId = createId(this.context.services.cryptography);
      const fields = { albumId, name: requireAlbumName(name), at: this.createTimestamp() };
      await this.context.cloudLibrary.addEdit({ type: 'createAlbum', ...fields });
      return albumId;
    });
  }

  renameAlbum(albumId: string, name: string): Promise<void> {
    const { cloudLibrary } = this.context;
    return this.runExclusively(async () => {
      const album = await cloudLibrary.albumWriter.findAlbum(albumId);
      const at = this.createTimestamp([album?.nameUpdatedAt]);
      await cloudLibrary.addEdit({
        type: 'renameAlbum',
        albumId,
        name: requireAlbumName(name),
        at,
      });
    });
  }

  setAlbumCover(albumId: string, itemId: ItemId): Promise<void> {
    const { cloudLibrary, database } = this.context;
    return this.runExclusively(async () => {
      const [coverHash] = (await resolveEditTargets(database, [itemId])).hashes;
      if (!coverHash) throw new Error(`Item ${itemId} has no record, so it cannot be a cover`);
      const album = await cloudLibrary.albumWriter.findAlbum(albumId);
      const at = this.createTimestamp([album?.coverUpdatedAt]);
      await cloudLibrary.addEdit({ type: 'setAlbumCover', albumId, coverHash, at });
    });
  }

  deleteAlbum(albumId: string): Promise<void> {
    const { cloudLibrary, database } = this.context;
    return this.runExclusively(async () => {
      await cloudLibrary.addEdit({ type: 'deleteAlbum', albumId, at: this.createTimestamp() });
      await database.executeStatements([
        createDeleteStatement('waiting_edits', [albumId], 'album_id'),
      ]);
    });
  }

  addToAlbum(albumId: string, itemIds: ItemId[]): Promise<EditResult> {
    return this.includeItems(albumId, itemIds);
  }

  removeFromAlbum(albumId: string, itemIds: ItemId[]): Promise<void> {
    return this.excludeItems(albumId, itemIds);
  }

  async setFavourite(itemIds: ItemId[], isFavourite: boolean): Promise<EditResult> {
    if (isFavourite) return this.includeItems(null, itemIds);
    await this.excludeItems(null, itemIds);
    return { waitingItemCount: 0 };
  }

  moveToTrash(itemIds: ItemId[]): Promise<void> {
    return this.changeTrash('trash', itemIds);
  }

  restoreFromTrash(itemIds: ItemId[]): Promise<void> {
    return this.changeTrash('restoreFromTrash', itemIds);
  }

  /** Affects only items that are still in the trash when the edit reaches the repository. */
  deletePermanently(itemIds: ItemId[]): Promise<void> {
    return this.changeTrash('deleteItems', itemIds);
  }

  /** Where bytes of these items would remain after `deletePermanently`. */
  async findRemainingCopies(
    itemIds: ItemId[],
  ): Promise<{ isInHistory: boolean; isInArchive: boolean }> {
    const { hashes } = await resolveEditTargets(this.context.database, itemIds);
    const files = (await this.loadEntries(hashes)).flatMap(listStoredFiles);
    return {
      isInHistory: files.some((file) => file.path !== null),
      isInArchive: files.some((file) => file.assetOffsetBytes !== undefined),
    };
  }

  /** Turns each waiting edit whose item is now backed up into a pending edit. */
  promoteWaitingEdits(): Promise<void> {
    return this.runExclusively(async () => {
      for (const group of await listStoredItemEdits(this.context.database)) {
        await this.restoreTrashedHashes(group.hashes);
        await this.promoteEditGroup(group);
      }
    });
  }

  private async promoteEditGroup({ albumId, hashes, ids }: WaitingEditGroup): Promise<void> {
    await this.includeHashes(albumId, hashes);
    await this.context.database.executeStatements([createDeleteStatement('waiting_edits', ids)]);
  }

  /** Adds the items to an album, or to the favourites when `albumId` is null. */
  private async includeItems(albumId: string | null, itemIds: ItemId[]): Promise<EditResult> {
    const { database } = this.context;
    const waitingItemCount = await this.runExclusively(async () => {
      const { storedHashes, unstoredAssetIds } = await resolveEditTargets(database, itemIds);
      await this.restoreTrashedHashes(storedHashes);
      await this.includeHashes(albumId, storedHashes);
      if (unstoredAssetIds.length === 0) return 0;
      await this.requestUpload(unstoredAssetIds);
      const rows = unstoredAssetIds.map((assetId) => toWaitingEditRow(assetId, albumId));
      await database.executeStatements([createUpsertStatement('waiting_edits', rows)]);
      return rows.length;
    });
    // An upload may have finished before its waiting edit was saved.
    await this.promoteWaitingEdits();
    return { waitingItemCount };
  }

  private excludeItems(albumId: string | null, itemIds: ItemId[]): Promise<void> {
    const { cloudLibrary, database } = this.context;
    return this.runExclusively(async () => {
      const { hashes, assetIds } = await resolveEditTargets(database, itemIds);
      const ids = assetIds.map((assetId) => toWaitingEditRow(assetId, albumId).id);
      await database.executeStatements([createDeleteStatement('waiting_edits', ids)]);
      if (hashes.length === 0) return;
      if (albumId === null) return this.saveFavouriteEdit(hashes, false);
      const at = this.createTimestamp();
      await cloudLibrary.addEdit({ type: 'removeFromAlbum', albumId, hashes, at });
    });
  }

  /**
   * The phone's copy of a trashed item is still on the Timeline, and the user expects to see it.
   */
  private async restoreTrashedHashes(hashes: string[]): Promise<void> {
    const trashedHashes = await this.listShownTrashedHashes(hashes);
    if (trashedHashes.length === 0) return;
    const fields = { hashes: trashedHashes, at: this.createTimestamp() };
    await this.context.cloudLibrary.addEdit({ type: 'restoreFromTrash', ...fields });
  }

  private async includeHashes(albumId: string | null, hashes: string[]): Promise<void> {
    if (hashes.length === 0) return;
    if (albumId === null) return this.saveFavouriteEdit(hashes, true);
    const at = this.createTimestamp();
    await this.context.cloudLibrary.addEdit({ type: 'addToAlbum', albumId, hashes, at });
  }

  private async saveFavouriteEdit(hashes: string[], isFavourite: boolean): Promise<void> {
    const entries = await this.loadEntries(hashes);
    const at = this.createTimestamp(entries.map((entry) => entry.favouriteUpdatedAt));
    await this.context.cloudLibrary.addEdit({ type: 'setFavourite', hashes, isFavourite, at });
  }

  private changeTrash(
    type: Exclude<ItemEdit['type'], 'setFavourite'>,
    itemIds: ItemId[],
  ): Promise<void> {
    const { cloudLibrary, database } = this.context;
    return this.runExclusively(async () => {
      const { hashes, assetIds } = await resolveEditTargets(database, itemIds);
      if (hashes.length === 0) return;
      // An earlier edit or upload request that still waits would undo this edit when it ends.
      if (type !== 'restoreFromTrash') {
        for (const group of await listRecordEdits(database, hashes)) {
          await this.promoteEditGroup(group);
        }
      }
      if (type === 'deleteItems') {
        await database.executeStatements([createDeleteStatement('upload_jobs', assetIds)]);
        await this.undoUnshownRestores(hashes);
      }
      await cloudLibrary.addEdit({ type, hashes, at: this.createTimestamp() });
    });
  }

  /** A restore that was saved but not shown, after a failed write, would void a later deletion. */
  private async undoUnshownRestores(hashes: string[]): Promise<void> {
    const restoredEntries = (await this.loadEntries(hashes)).filter((entry) => !entry.trashedAt);
    const staleHashes = await this.listShownTrashedHashes(restoredEntries.map(({ hash }) => hash));
    if (staleHashes.length === 0) return;
    const at = this.createTimestamp();
    await this.context.cloudLibrary.addEdit({ type: 'trash', hashes: staleHashes, at });
  }

  private async listShownTrashedHashes(hashes: string[]): Promise<string[]> {
    const rows = await this.context.database.selectRows<{ id: string }>(
      `select id from cloud_items where id in ${JSON_LIST} and +visibility = 'trashed'`,
      [JSON.stringify(hashes)],
    );
    return rows.map(({ id }) => id);
  }

  /** The records as the user sees them, with the pending edits applied. */
  private async loadEntries(hashes: string[]): Promise<ManifestEntry[]> {
    const { cloudLibrary, services } = this.context;
    const entries: ManifestEntry[] = [];
    for (const chunk of splitIntoChunks(hashes)) {
      if (entries.length > 0) await services.clock.yieldToEventLoop();
      for (const entry of (await cloudLibrary.index.findEntries(chunk)).values()) {
        entries.push(cloudLibrary.pendingEdits.replayOnEntry(entry));
      }
    }
    return entries;
  }

  /** Now, or just after the latest of `replacedTimestamps` when another phone's clock is ahead. */
  private createTimestamp(replacedTimestamps: (string | null | undefined)[] = []): string {
    let timeMs = this.context.services.clock.getTimeMs();
    for (const timestamp of replacedTimestamps) {
      if (timestamp) timeMs = Math.max(timeMs, Date.parse(timestamp) + 1);
    }
    return new Date(timeMs).toISOString();
  }
}

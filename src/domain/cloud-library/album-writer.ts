import { Q } from '@nozbe/watermelondb';
import pLimit from 'p-limit';

import type { LocalDatabase } from '../../database/local-database';
import { createDeleteStatement, createUpsertStatement } from '../../database/sql-statement';
import type { AlbumItemRow } from '../../database/tables/album-items';
import type { Clock } from '../ports/clock';
import { splitIntoChunks } from '../split-into-chunks';
import type { CloudIndex } from './cloud-index';
import { findAlbumRecord, isAlbum, type Album } from './index-files';
import { listEditedAlbumIds, type PendingEdits } from './pending-edits';

const MEMBERS_PER_STATEMENT = 2000;

/** Writes the albums that the screens show: the repository's, with the pending edits applied. */
export class AlbumWriter {
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly database: LocalDatabase,
    private readonly clock: Clock,
    private readonly index: CloudIndex,
    private readonly pendingEdits: PendingEdits,
  ) {}

  /** The album as the user sees it, or null when it does not exist. */
  async findAlbum(albumId: string): Promise<Album | null> {
    const { albums } = await this.index.loadAlbumsFile();
    return this.pendingEdits.replayOnAlbum(albumId, findAlbumRecord(albums, albumId));
  }

  async updateAlbums(albumIds: string[]): Promise<void> {
    for (const albumId of albumIds) {
      await this.runExclusively(async () => {
        const album = await this.findAlbum(albumId);
        await this.saveMembers(albumId, album?.itemHashes ?? []);
        await this.saveModel(albumId, album);
      });
    }
  }

  async updateAllAlbums(): Promise<void> {
    const { albums } = await this.index.loadAlbumsFile();
    const albumIds = new Set([
      ...albums.filter(isAlbum).map(({ id }) => id),
      ...(await this.database.albums.query().fetchIds()),
      ...listEditedAlbumIds(this.pendingEdits.listEdits()),
    ]);
    for (const albumId of albumIds) {
      await this.updateAlbums([albumId]);
      await this.clock.yieldToEventLoop();
    }
  }

  private async saveMembers(albumId: string, itemHashes: string[]): Promise<void> {
    const [row] = await this.database.selectRows<{ hashes: string }>(
      'select json_group_array(item_hash) as hashes from album_items where album_id = ?',
      [albumId],
    );
    const obsoleteHashes = new Set(JSON.parse(row?.hashes ?? '[]') as string[]);
    const addedHashes = itemHashes.filter((hash) => !obsoleteHashes.delete(hash));
    const toRow = (hash: string): AlbumItemRow => ({
      id: `${albumId}:${hash}`,
      album_id: albumId,
      item_hash: hash,
    });

    for (const hashes of splitIntoChunks([...obsoleteHashes], MEMBERS_PER_STATEMENT)) {
      const ids = hashes.map((hash) => toRow(hash).id);
      await this.database.executeStatements([createDeleteStatement('album_items', ids)]);
      await this.clock.yieldToEventLoop();
    }
    for (const hashes of splitIntoChunks(addedHashes, MEMBERS_PER_STATEMENT)) {
      const rows = hashes.map(toRow);
      await this.database.executeStatements([createUpsertStatement('album_items', rows)]);
      await this.clock.yieldToEventLoop();
    }
  }

  private async saveModel(albumId: string, album: Album | null): Promise<void> {
    const [model] = await this.database.albums.query(Q.where('id', albumId)).fetch();
    if (!album) {
      if (model) await this.database.saveModels(() => [model.prepareDestroyPermanently()]);
      return;
    }
    const fields = {
      name: album.name,
      coverHash: album.coverHash,
      updatedAtMs: Date.parse(album.updatedAt),
      hasPendingEdits: listEditedAlbumIds(this.pendingEdits.listEdits()).includes(albumId),
    };
    // A model keeps the values of a failed write, so it can differ from its row.
    const isRowCurrent = await this.database.selectNumber(
      `select count(*) from albums
       where (id, name, cover_hash, updated_at_ms, has_pending_edits) is (?, ?, ?, ?, ?)`,
      [albumId, fields.name, fields.coverHash, fields.updatedAtMs, Number(fields.hasPendingEdits)],
    );
    const keys = Object.keys(fields) as (keyof typeof fields)[];
    if (isRowCurrent && keys.every((key) => model?.[key] === fields[key])) return;
    await this.database.saveModels(() => [
      model
        ? model.prepareUpdate(() => Object.assign(model, fields))
        : this.database.albums.prepareCreateFromDirtyRaw({
            id: albumId,
            name: fields.name,
            cover_hash: fields.coverHash,
            updated_at_ms: fields.updatedAtMs,
            has_pending_edits: fields.hasPendingEdits,
          }),
    ]);
  }
}

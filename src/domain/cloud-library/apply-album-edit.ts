import type { LocalDatabase } from '../../database/local-database';
import { JSON_LIST } from '../../database/sql-statement';
import { isLaterThan, type AlbumEdit } from './edit';
import type { Album } from './index-files';

async function findNewestHash(database: LocalDatabase, hashes: string[]): Promise<string | null> {
  const [row] = await database.selectRows<{ id: string }>(
    `select id from cloud_items where id in ${JSON_LIST} and +visibility = 'visible'
     order by day desc, taken_at_ms desc, id desc limit 1`,
    [JSON.stringify(hashes)],
  );
  return row?.id ?? null;
}

async function removeItems(
  database: LocalDatabase,
  album: Album,
  hashes: string[],
): Promise<Album> {
  const removedHashes = new Set(hashes);
  const itemHashes = album.itemHashes.filter((hash) => !removedHashes.has(hash));
  if (itemHashes.length === album.itemHashes.length) return album;
  const isCoverRemoved = album.coverHash !== null && removedHashes.has(album.coverHash);
  const coverHash = isCoverRemoved ? await findNewestHash(database, itemHashes) : album.coverHash;
  return { ...album, itemHashes, coverHash };
}

async function changeAlbum(database: LocalDatabase, album: Album, edit: AlbumEdit): Promise<Album> {
  switch (edit.type) {
    case 'renameAlbum':
      return isLaterThan(edit.at, album.nameUpdatedAt)
        ? { ...album, name: edit.name, nameUpdatedAt: edit.at }
        : album;
    case 'setAlbumCover':
      return isLaterThan(edit.at, album.coverUpdatedAt) && album.itemHashes.includes(edit.coverHash)
        ? { ...album, coverHash: edit.coverHash, coverUpdatedAt: edit.at }
        : album;
    case 'addToAlbum':
      return { ...album, itemHashes: [...new Set(album.itemHashes.concat(edit.hashes))] };
    case 'removeFromAlbum':
      return removeItems(database, album, edit.hashes);
    case 'createAlbum':
    case 'deleteAlbum':
      return album;
  }
}

/**
 * Applies `edit` to the album with its id. Null stands for an album that does not exist. Returns
 * `album` itself when the edit has no effect.
 */
export async function applyAlbumEdit(
  database: LocalDatabase,
  album: Album | null,
  edit: AlbumEdit,
): Promise<Album | null> {
  if (edit.type === 'deleteAlbum') return null;
  if (album === null) {
    if (edit.type !== 'createAlbum') return null;
    const { albumId: id, name, at } = edit;
    const timestamps = { updatedAt: at, nameUpdatedAt: at, coverUpdatedAt: at };
    return { id, name, coverHash: null, itemHashes: [], ...timestamps };
  }
  const changedAlbum = await changeAlbum(database, album, edit);
  const isNewest = changedAlbum !== album && isLaterThan(edit.at, album.updatedAt);
  return isNewest ? { ...changedAlbum, updatedAt: edit.at } : changedAlbum;
}

import type { LocalDatabase } from '../../database/local-database';
import type { Clock } from '../ports/clock';
import { splitIntoChunks } from '../split-into-chunks';
import { applyAlbumEdit } from './apply-album-edit';
import { applyItemEdit } from './apply-item-edit';
import { isAlbumEdit, type AlbumEdit, type Edit, type ItemEdit } from './edit';
import { findAlbumRecord, isAlbum } from './index-files';
import type { LibraryDraft } from './library-draft';

/** Returns the hashes of the records that the edit deleted. */
async function replayItemEdit(draft: LibraryDraft, edit: ItemEdit): Promise<string[]> {
  const deletedHashes: string[] = [];
  for (const hashes of splitIntoChunks(edit.hashes)) {
    for (const entry of (await draft.findEntries(hashes)).values()) {
      const editedEntry = applyItemEdit(entry, edit);
      if (editedEntry === entry) continue;
      await draft.putEntry(editedEntry);
      if (editedEntry.deletedAt) deletedHashes.push(entry.hash);
    }
  }
  return deletedHashes;
}

/** Invalid records keep their positions. Returns `records` itself when nothing changed. */
async function replayAlbumEdit(
  database: LocalDatabase,
  records: unknown[],
  edit: AlbumEdit,
): Promise<unknown[]> {
  const album = findAlbumRecord(records, edit.albumId);
  const editedAlbum = await applyAlbumEdit(database, album, edit);
  if (editedAlbum === album) return records;
  if (album === null) return [...records, editedAlbum];
  if (editedAlbum === null) return records.filter((record) => record !== album);
  return records.map((record) => (record === album ? editedAlbum : record));
}

/**
 * Applies `edits` in order to `draft` and to `albumRecords`. Returns the new album records, or
 * `albumRecords` itself when no album changed.
 */
export async function replayEdits(
  database: LocalDatabase,
  clock: Clock,
  draft: LibraryDraft,
  albumRecords: unknown[],
  edits: Edit[],
): Promise<unknown[]> {
  let records = albumRecords;
  for (const edit of edits) {
    if (isAlbumEdit(edit)) {
      records = await replayAlbumEdit(database, records, edit);
      continue;
    }
    const hashes = await replayItemEdit(draft, edit);
    if (hashes.length === 0) continue;
    for (const { id: albumId } of records.filter(isAlbum)) {
      await clock.yieldToEventLoop();
      const removal: AlbumEdit = { type: 'removeFromAlbum', albumId, hashes, at: edit.at };
      records = await replayAlbumEdit(database, records, removal);
    }
  }
  return records;
}

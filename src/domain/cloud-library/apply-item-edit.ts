import { isLaterThan, type ItemEdit } from './edit';
import { EMPTY_LOCATION, type ManifestEntry } from './manifest-entry';

/** Keeps the hashes, which stop every phone from uploading the item again. */
function toDeletedEntry(entry: ManifestEntry, deletedAt: string): ManifestEntry {
  return {
    ...entry,
    ...EMPTY_LOCATION,
    thumb: null,
    thumbBlobId: null,
    thumbhash: null,
    favourite: false,
    resources: entry.resources?.map((resource) => ({ ...resource, ...EMPTY_LOCATION })),
    trashedAt: undefined,
    deletedAt,
  };
}

/** Returns `entry` itself when `edit` has no effect on its current state. */
export function applyItemEdit(entry: ManifestEntry, edit: ItemEdit): ManifestEntry {
  if (entry.deletedAt) return entry;
  switch (edit.type) {
    case 'setFavourite':
      return isLaterThan(edit.at, entry.favouriteUpdatedAt)
        ? { ...entry, favourite: edit.isFavourite, favouriteUpdatedAt: edit.at }
        : entry;
    case 'trash':
      return entry.trashedAt ? entry : { ...entry, trashedAt: edit.at };
    case 'restoreFromTrash':
      return entry.trashedAt ? { ...entry, trashedAt: undefined } : entry;
    case 'deleteItems':
      return entry.trashedAt ? toDeletedEntry(entry, edit.at) : entry;
  }
}

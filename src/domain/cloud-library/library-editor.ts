import type { ItemId } from '../library/library-item';

export interface EditResult {
  /** Items that are backed up first, and get the edit afterwards. */
  waitingItemCount: number;
}

/** The user's edits. Each is saved, and visible in queries, when its promise resolves. */
export declare class LibraryEditor {
  /** Returns the album's id. `name` must pass `parseAlbumName`. */
  createAlbum(name: string): Promise<string>;
  renameAlbum(albumId: string, name: string): Promise<void>;
  setAlbumCover(albumId: string, itemId: ItemId): Promise<void>;
  deleteAlbum(albumId: string): Promise<void>;
  addToAlbum(albumId: string, itemIds: ItemId[]): Promise<EditResult>;
  removeFromAlbum(albumId: string, itemIds: ItemId[]): Promise<void>;
  setFavourite(itemIds: ItemId[], isFavourite: boolean): Promise<EditResult>;
  moveToTrash(itemIds: ItemId[]): Promise<void>;
  restoreFromTrash(itemIds: ItemId[]): Promise<void>;
  /** Affects only items that are still in the trash when the edit reaches the repository. */
  deletePermanently(itemIds: ItemId[]): Promise<void>;
  /** Where bytes of these items would remain after `deletePermanently`. */
  findRemainingCopies(itemIds: ItemId[]): Promise<{ isInHistory: boolean; isInArchive: boolean }>;
}

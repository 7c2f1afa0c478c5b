import * as v from 'valibot';

const hashesSchema = v.custom<string[]>(Array.isArray);
const albumFields = { albumId: v.string(), at: v.string() };
const itemFields = { hashes: hashesSchema, at: v.string() };

/** The stored form of a pending edit. `at` is an ISO timestamp. */
export const editSchema = v.variant('type', [
  v.object({ type: v.picklist(['createAlbum', 'renameAlbum']), ...albumFields, name: v.string() }),
  v.object({ type: v.literal('setAlbumCover'), ...albumFields, coverHash: v.string() }),
  v.object({ type: v.literal('deleteAlbum'), ...albumFields }),
  v.object({
    type: v.picklist(['addToAlbum', 'removeFromAlbum']),
    ...albumFields,
    hashes: hashesSchema,
  }),
  v.object({ type: v.literal('setFavourite'), ...itemFields, isFavourite: v.boolean() }),
  v.object({ type: v.picklist(['trash', 'restoreFromTrash', 'deleteItems']), ...itemFields }),
]);

export type Edit = v.InferOutput<typeof editSchema>;
export type AlbumEdit = Extract<Edit, { albumId: string }>;
export type ItemEdit = Exclude<Edit, AlbumEdit>;

export function isAlbumEdit(edit: Edit): edit is AlbumEdit {
  return 'albumId' in edit;
}

export function isLaterThan(timestamp: string, otherTimestamp: string | null | undefined): boolean {
  return !otherTimestamp || Date.parse(timestamp) > Date.parse(otherTimestamp);
}

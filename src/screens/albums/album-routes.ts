import { router } from 'expo-router';

/** The `id` of the route `/album/[id]` that shows the favourites. No album id is this short. */
export const FAVOURITES_ID = 'favourites';

export type PickerMode = 'phone' | 'cloud' | 'cover';

export function openAlbum(albumId: string): void {
  router.push({ pathname: '/album/[id]', params: { id: albumId } });
}

export function openPicker(albumId: string, mode: PickerMode): void {
  router.push({ pathname: '/pick', params: { albumId, mode } });
}

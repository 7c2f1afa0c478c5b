import type { ItemId } from '../../domain/library/library-item';
import { formatCount } from '../../ui/format/numbers';
import { useToast } from '../../ui/toast/toast-provider';
import { useApp } from '../shell/use-app';

type AddToAlbum = (album: { id: string; name: string }, itemIds: ItemId[]) => Promise<void>;

/** Returns a function that adds the items and confirms it with a toast. */
export function useAddToAlbum(): AddToAlbum {
  const { editor } = useApp();
  const showToast = useToast();
  return async ({ id, name }, itemIds) => {
    const { waitingItemCount } = await editor.addToAlbum(id, itemIds);
    showToast(
      waitingItemCount === 0
        ? `Added to ${name}`
        : `${formatCount(waitingItemCount)} will appear in ${name} once backed up`,
    );
  };
}

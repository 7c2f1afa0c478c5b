import { useState, type ReactElement } from 'react';

import { PHONE_ID_PREFIX, type ItemId } from '../../domain/library/library-item';
import { formatCount } from '../../ui/format/numbers';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { useToast } from '../../ui/toast/toast-provider';
import { useSignInGuard } from '../shell/sign-in-guard';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useRunAction } from '../shell/use-run-action';
import { AddToAlbumSheet } from './add-to-album-sheet';
import { describeDeletion, type RemainingCopies } from './describe-deletion';
import { ShareProgress } from './share-progress';
import { useSaveToPhone } from './use-save-to-phone';
import { MAX_SHARED_ITEM_COUNT, useShareItems } from './use-share-items';

type ItemAction = (itemIds: ItemId[]) => void;

/** Each action offers to sign in during the demo, and reports its own result or failure. */
export interface ItemActions {
  /** Unfavourites the items if all are favourites, else favourites them. */
  toggleFavourite: ItemAction;
  addToAlbum: ItemAction;
  saveToPhone: ItemAction;
  share: ItemAction;
  moveToTrash: ItemAction;
  restoreFromTrash: ItemAction;
  deletePermanently: ItemAction;
  /** The sheets and the progress card. Render it last in a view that fills the screen. */
  overlays: ReactElement;
}

/** `onComplete` runs after an action succeeds, and not when it fails or is cancelled. */
export function useItemActions(onComplete?: () => void): ItemActions {
  const { editor, services } = useApp();
  const { browser } = useLibrary();
  const guard = useSignInGuard();
  const runAction = useRunAction();
  const showToast = useToast();
  const saveToPhone = useSaveToPhone();
  const { progress: shareProgress, shareItems } = useShareItems();
  const [albumItemIds, setAlbumItemIds] = useState<ItemId[] | null>(null);
  const [deletion, setDeletion] = useState<{ itemIds: ItemId[]; copies: RemainingCopies } | null>(
    null,
  );

  function createAction(execute: (itemIds: ItemId[]) => Promise<void>): ItemAction {
    return (itemIds) =>
      guard(() =>
        runAction(async () => {
          await execute(itemIds);
          onComplete?.();
        }),
      );
  }

  async function toggleFavourite(itemIds: ItemId[]): Promise<void> {
    services.systemUi.playHaptic('lightImpact');
    const isFavourite = !(await browser.areAllFavourites(itemIds));
    const { waitingItemCount } = await editor.setFavourite(itemIds, isFavourite);
    if (isFavourite && waitingItemCount > 0) {
      showToast(`Added to Favourites. ${formatCount(waitingItemCount)} queued for backup.`);
    }
  }

  function share(itemIds: ItemId[]): void {
    if (itemIds.length > MAX_SHARED_ITEM_COUNT) {
      showToast(`You can share up to ${MAX_SHARED_ITEM_COUNT} items at a time`);
    } else {
      createAction(shareItems)(itemIds);
    }
  }

  async function moveToTrash(itemIds: ItemId[]): Promise<void> {
    const phoneItems = await browser.listItems(
      itemIds.filter((itemId) => itemId.startsWith(PHONE_ID_PREFIX)),
    );
    const backedUpCount = itemIds.length - phoneItems.filter((item) => item.hash === null).length;
    if (backedUpCount === 0) {
      showToast('Only backed-up items can be moved to Trash');
      return;
    }
    await editor.moveToTrash(itemIds);
    showToast(`${formatCount(backedUpCount)} moved to Trash`, {
      label: 'Undo',
      onPress: () => runAction(() => editor.restoreFromTrash(itemIds)),
    });
  }

  async function restoreFromTrash(itemIds: ItemId[]): Promise<void> {
    await editor.restoreFromTrash(itemIds);
    showToast(`${formatCount(itemIds.length)} restored`);
  }

  async function confirmDeletion(itemIds: ItemId[]): Promise<void> {
    setDeletion({ itemIds, copies: await editor.findRemainingCopies(itemIds) });
  }

  async function deletePermanently(itemIds: ItemId[]): Promise<void> {
    await editor.deletePermanently(itemIds);
    showToast(`${formatCount(itemIds.length)} deleted`);
  }

  return {
    toggleFavourite: createAction(toggleFavourite),
    addToAlbum: (itemIds) => guard(() => setAlbumItemIds(itemIds)),
    saveToPhone: (itemIds) =>
      guard(() =>
        runAction(async () => {
          if (await saveToPhone(itemIds)) onComplete?.();
        }),
      ),
    share,
    moveToTrash: createAction(moveToTrash),
    restoreFromTrash: createAction(restoreFromTrash),
    deletePermanently: (itemIds) => guard(() => runAction(() => confirmDeletion(itemIds))),
    overlays: (
      <>
        {shareProgress && <ShareProgress {...shareProgress} />}
        {albumItemIds && (
          <AddToAlbumSheet
            itemIds={albumItemIds}
            onAdded={() => onComplete?.()}
            onClose={() => setAlbumItemIds(null)}
          />
        )}
        {deletion && (
          <ConfirmationSheet
            isOpen
            title={`Delete ${formatCount(deletion.itemIds.length)} permanently?`}
            message={describeDeletion(deletion.itemIds.length, deletion.copies)}
            confirmLabel="Delete permanently"
            isDestructive
            onConfirm={() => createAction(deletePermanently)(deletion.itemIds)}
            onClose={() => setDeletion(null)}
          />
        )}
      </>
    ),
  };
}

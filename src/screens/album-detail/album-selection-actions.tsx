import { useState, type ReactElement } from 'react';

import type { ItemId } from '../../domain/library/library-item';
import { formatCount } from '../../ui/format/numbers';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { SelectionActions } from '../item-actions/selection-actions';
import type { Selection } from '../media-grid/selection';
import { useSignInGuard } from '../shell/sign-in-guard';
import { useApp } from '../shell/use-app';
import { useRunAction } from '../shell/use-run-action';

interface AlbumSelectionActionsProps {
  albumId: string;
  selection: Selection;
}

export function AlbumSelectionActions({
  albumId,
  selection,
}: AlbumSelectionActionsProps): ReactElement {
  const { editor } = useApp();
  const guard = useSignInGuard();
  const runAction = useRunAction();
  const [removedIds, setRemovedIds] = useState<ItemId[] | null>(null);

  async function removeItems(itemIds: ItemId[]): Promise<void> {
    await editor.removeFromAlbum(albumId, itemIds);
    selection.clear();
  }

  return (
    <>
      <SelectionActions
        selection={selection}
        actionNames={['favourite', 'removeFromAlbum', 'share', 'save', 'addToAlbum', 'trash']}
        onRemoveFromAlbum={(itemIds) => guard(() => setRemovedIds(itemIds))}
      />
      {removedIds && (
        <ConfirmationSheet
          isOpen
          onClose={() => setRemovedIds(null)}
          title={`Remove ${formatCount(removedIds.length)} from this album?`}
          message={removedIds.length === 1 ? 'It stays backed up.' : 'They stay backed up.'}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => runAction(() => removeItems(removedIds))}
        />
      )}
    </>
  );
}

import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { ItemId } from '../../domain/library/library-item';
import { MenuSheet } from '../../ui/sheet/menu-sheet';
import { LARGE_FONT_SCALE } from '../../ui/theme/tokens';
import type { Selection } from '../media-grid/selection';
import { useIsSelecting, useSelectedCount } from '../media-grid/use-selection';
import { SelectionActionBar, type SelectionAction } from '../shell/selection-action-bar';
import { useLibrary } from '../shell/use-library';
import { useRunAction } from '../shell/use-run-action';
import { SHARE_ICON } from './share-icon';
import { useItemActions } from './use-item-actions';

/** Fits the longest label with a margin. Most phones then show four actions. */
const MIN_BAR_ACTION_WIDTH = 88;
/** Spares a query for each step of a drag. */
const FAVOURITE_CHECK_DELAY_MS = 100;

type SelectionActionName =
  | 'favourite'
  | 'addToAlbum'
  | 'share'
  | 'save'
  | 'removeFromAlbum'
  | 'trash'
  | 'restore'
  | 'delete';

interface SelectionActionsProps {
  selection: Selection;
  /** In the order of the bar. Those that do not fit move to a menu. */
  actionNames: SelectionActionName[];
  onRemoveFromAlbum?: (itemIds: ItemId[]) => void;
}

/** The action bar during a selection, and its sheets. Render it last in a screen. */
export function SelectionActions({
  selection,
  actionNames,
  onRemoveFromAlbum,
}: SelectionActionsProps): ReactElement {
  const itemActions = useItemActions(() => selection.clear());
  const isSelecting = useIsSelecting(selection);
  const selectedCount = useSelectedCount(selection);
  const areAllFavourites = useAreAllFavourites(selection);
  const { width, fontScale } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function bindToSelection(action: ((itemIds: ItemId[]) => void) | undefined): () => void {
    return () => action?.(selection.getItemIds());
  }

  const actionsByName: Record<SelectionActionName, SelectionAction & { barLabel?: string }> = {
    favourite: {
      icon: areAllFavourites ? HeartOff : Heart,
      label: areAllFavourites ? 'Unfavourite' : 'Favourite',
      onPress: bindToSelection(itemActions.toggleFavourite),
    },
    addToAlbum: {
      icon: FolderPlus,
      label: 'Add to album',
      onPress: bindToSelection(itemActions.addToAlbum),
    },
    share: { icon: SHARE_ICON, label: 'Share', onPress: bindToSelection(itemActions.share) },
    save: {
      icon: Download,
      label: 'Save to phone',
      barLabel: 'Save',
      onPress: bindToSelection(itemActions.saveToPhone),
    },
    removeFromAlbum: {
      icon: FolderMinus,
      label: 'Remove',
      onPress: bindToSelection(onRemoveFromAlbum),
    },
    trash: {
      icon: Trash,
      label: 'Move to Trash',
      barLabel: 'Trash',
      isDestructive: true,
      onPress: bindToSelection(itemActions.moveToTrash),
    },
    restore: {
      icon: Undo2,
      label: 'Restore',
      onPress: bindToSelection(itemActions.restoreFromTrash),
    },
    delete: {
      icon: Trash,
      label: 'Delete',
      isDestructive: true,
      onPress: bindToSelection(itemActions.deletePermanently),
    },
  };
  const actions = actionNames.map((name) => actionsByName[name]);
  const slotCount = Math.floor(
    width / (MIN_BAR_ACTION_WIDTH * Math.min(fontScale, LARGE_FONT_SCALE)),
  );
  const menuActions = actions.length > slotCount ? actions.splice(slotCount - 1) : [];
  const barActions: SelectionAction[] = actions.map(({ barLabel, ...action }) => ({
    ...action,
    label: barLabel ?? action.label,
  }));
  if (menuActions.length > 0) {
    barActions.push({ icon: Ellipsis, label: 'More', onPress: () => setIsMenuOpen(true) });
  }

  return (
    <>
      {isSelecting && <SelectionActionBar actions={barActions} isDisabled={selectedCount === 0} />}
      <MenuSheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} actions={menuActions} />
      {itemActions.overlays}
    </>
  );
}

function useAreAllFavourites(selection: Selection): boolean {
  const { browser } = useLibrary();
  const runAction = useRunAction();
  const itemIds = useStore(selection.state, (state) => state.itemIds);
  const [areAllFavourites, setAreAllFavourites] = useState(false);
  if (itemIds.size === 0 && areAllFavourites) setAreAllFavourites(false);

  useEffect(() => {
    if (itemIds.size === 0) return undefined;
    const timer = setTimeout(
      () =>
        runAction(async () => setAreAllFavourites(await browser.areAllFavourites([...itemIds]))),
      FAVOURITE_CHECK_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [browser, itemIds, runAction]);

  return areAllFavourites;
}

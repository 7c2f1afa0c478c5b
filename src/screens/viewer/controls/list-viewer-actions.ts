import Download from 'lucide-react-native/icons/download';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Collection } from '../../../domain/library/collection';
import type { LibraryItem } from '../../../domain/library/library-item';
import type { MenuAction } from '../../../ui/sheet/menu-sheet';
import { SHARE_ICON } from '../../item-actions/share-icon';
import type { ItemActions } from '../../item-actions/use-item-actions';

export interface BarAction extends MenuAction {
  /** Makes the action a toggle. */
  isSelected?: boolean;
}

interface ViewerActions {
  barActions: BarAction[];
  menuActions: MenuAction[];
}

interface ViewerActionOptions {
  collection: Collection;
  itemActions: ItemActions;
  onShowInfo: () => void;
}

export function listViewerActions(
  item: LibraryItem,
  { collection, itemActions, onShowInfo }: ViewerActionOptions,
): ViewerActions {
  const itemIds = [item.id];
  const info = { icon: Info, label: 'Info', onPress: onShowInfo };
  if (collection.type === 'trash') {
    return {
      barActions: [
        { icon: Undo2, label: 'Restore', onPress: () => itemActions.restoreFromTrash(itemIds) },
        info,
        {
          icon: Trash,
          label: 'Delete',
          isDestructive: true,
          onPress: () => itemActions.deletePermanently(itemIds),
        },
      ],
      menuActions: [],
    };
  }

  const menuActions: MenuAction[] = [];
  if (item.assetId === null) {
    menuActions.push({
      icon: Download,
      label: 'Save to phone',
      onPress: () => itemActions.saveToPhone(itemIds),
    });
  }
  // Trash holds backups only. On the Timeline, the action would suggest deleting the phone's copy.
  if (item.hash !== null && !item.isTrashed && collection.type !== 'phone') {
    menuActions.push({
      icon: Trash,
      label: 'Move to Trash',
      isDestructive: true,
      onPress: () => itemActions.moveToTrash(itemIds),
    });
  }
  return {
    barActions: [
      { icon: SHARE_ICON, label: 'Share', onPress: () => itemActions.share(itemIds) },
      {
        icon: Heart,
        label: 'Favourite',
        isSelected: item.isFavourite,
        onPress: () => itemActions.toggleFavourite(itemIds),
      },
      { icon: FolderPlus, label: 'Add to album', onPress: () => itemActions.addToAlbum(itemIds) },
      info,
    ],
    menuActions,
  };
}

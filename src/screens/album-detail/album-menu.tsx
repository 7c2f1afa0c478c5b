import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Image from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { AlbumSummary } from '../../domain/library/load-album-summaries';
import { IconButton } from '../../ui/icon-button';
import { navigateBack } from '../../ui/navigate-back';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { MenuSheet, type MenuAction } from '../../ui/sheet/menu-sheet';
import { Sheet } from '../../ui/sheet/sheet';
import { useToast } from '../../ui/toast/toast-provider';
import { openPicker } from '../albums/album-routes';
import { AlbumNameForm } from '../item-actions/album-name-form';
import { useSignInGuard } from '../shell/sign-in-guard';
import { useApp } from '../shell/use-app';
import { useRunAction } from '../shell/use-run-action';

interface AlbumMenuProps {
  album: AlbumSummary;
  onSelect: () => void;
}

/** The header button of an album, with the sheets that it leads to. */
export function AlbumMenu({ album, onSelect }: AlbumMenuProps): ReactElement {
  const { editor } = useApp();
  const guard = useSignInGuard();
  const runAction = useRunAction();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const createGuardedAction = (action: () => void) => (): void => guard(action);

  const itemActions: MenuAction[] = [
    { icon: CircleCheck, label: 'Select', onPress: onSelect },
    {
      icon: Image,
      label: 'Set cover',
      onPress: createGuardedAction(() => openPicker(album.id, 'cover')),
    },
    {
      icon: Download,
      label: 'Save album to phone',
      onPress: createGuardedAction(() =>
        router.push({ pathname: '/restore', params: { albumId: album.id } }),
      ),
    },
  ];
  const actions: MenuAction[] = [
    {
      icon: Smartphone,
      label: 'Add from phone',
      onPress: createGuardedAction(() => openPicker(album.id, 'phone')),
    },
    {
      icon: Cloud,
      label: 'Add from cloud',
      onPress: createGuardedAction(() => openPicker(album.id, 'cloud')),
    },
    ...(album.itemCount > 0 ? itemActions : []),
    { icon: Pencil, label: 'Rename', onPress: createGuardedAction(() => setOpenSheet('rename')) },
    {
      icon: Trash,
      label: 'Delete album',
      isDestructive: true,
      onPress: createGuardedAction(() => setOpenSheet('delete')),
    },
  ];

  async function deleteAlbum(): Promise<void> {
    await editor.deleteAlbum(album.id);
    navigateBack();
    showToast('Album deleted');
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Album options" onPress={() => setOpenSheet('menu')} />
      <MenuSheet isOpen={openSheet === 'menu'} onClose={closeSheet} actions={actions} />
      <Sheet isOpen={openSheet === 'rename'} onClose={closeSheet} title="Rename album">
        <AlbumNameForm
          initialName={album.name}
          submitLabel="Save"
          onSubmit={(name) => editor.renameAlbum(album.id, name)}
        />
      </Sheet>
      <ConfirmationSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete ${album.name}?`}
        message="Its items stay backed up."
        confirmLabel="Delete album"
        isDestructive
        onConfirm={() => runAction(deleteAlbum)}
      />
    </>
  );
}

import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { hasLibraryAccess } from '../../domain/has-library-access';
import { BackHeader } from '../../ui/back-header';
import { DelayedSpinner } from '../../ui/delayed-spinner';
import { EmptyState } from '../../ui/empty-state';
import { LoadErrorState } from '../../ui/load-error-state';
import { Screen } from '../../ui/screen';
import { PhotoAccessDenied } from '../shell/photo-access-denied';
import { useApp } from '../shell/use-app';
import { useCommonActions } from '../shell/use-common-actions';
import { AlbumChecklist } from './album-checklist';

/** Edits the chosen albums under the album scope, and the excluded albums otherwise. */
export function PhoneAlbumsScreen(): ReactElement {
  const { backup, services, settings } = useApp();
  const { appLifecycle, mediaLibrary } = services;
  const { openAppSettings } = useCommonActions();
  const isAlbumScope = useStore(settings.state, ({ scope }) => scope === 'albums');
  const title = isAlbumScope ? 'Albums to back up' : 'Albums to leave out';

  const { data, isError, refetch } = useQuery({
    queryKey: ['phoneAlbums'],
    queryFn: async () => {
      let permission = await mediaLibrary.getPermission();
      if (permission === 'undetermined') permission = await backup.requestPermission();
      const hasAccess = hasLibraryAccess(permission);
      return { hasAccess, albums: hasAccess ? await mediaLibrary.listAlbums() : null };
    },
  });

  // The user can change the permission in the system's settings and come back.
  useEffect(
    () =>
      appLifecycle.subscribe((isInForeground) => {
        if (isInForeground) void refetch();
      }),
    [appLifecycle, refetch],
  );

  if (data?.albums && data.albums.length > 0) {
    return <AlbumChecklist title={title} albums={data.albums} />;
  }

  function renderPlaceholder(): ReactElement {
    if (isError) {
      return <LoadErrorState title="Couldn't load your albums" onRetry={refetch} />;
    }
    if (!data) return <DelayedSpinner shouldFill />;
    if (!data.hasAccess) return <PhotoAccessDenied />;
    if (!data.albums) {
      return (
        <EmptyState
          icon={ImageOff}
          tone="warning"
          title="Albums need full access"
          message="Only some photos are shared. Allow full access in Settings to choose albums."
          actions={[openAppSettings]}
        />
      );
    }
    return (
      <EmptyState
        icon={Images}
        title="No albums on this phone"
        message="Albums that you make in your photos app will appear here."
      />
    );
  }

  return (
    <Screen isGrouped>
      <BackHeader title={title} />
      {renderPlaceholder()}
    </Screen>
  );
}

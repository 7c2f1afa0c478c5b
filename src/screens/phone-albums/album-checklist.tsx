import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PhoneAlbum } from '../../domain/ports/media-library';
import { AppText } from '../../ui/app-text';
import { formatCount } from '../../ui/format/numbers';
import { ListScreen } from '../../ui/list/list-screen';
import { RowThumbnail } from '../../ui/list/row-thumbnail';
import { CheckboxRow } from '../../ui/list/rows';
import { spacing } from '../../ui/theme/tokens';
import { NO_ALBUM_CHOSEN_MESSAGE } from '../settings/backup-sections';
import { useSettings } from '../settings/use-settings';
import { useApp } from '../shell/use-app';

interface AlbumChecklistProps {
  title: string;
  albums: PhoneAlbum[];
}

export function AlbumChecklist({ title, albums }: AlbumChecklistProps): ReactElement {
  const { mediaLibrary } = useApp().services;
  const { settings, updateBackupSettings } = useSettings();
  const isAlbumScope = settings.scope === 'albums';
  const settingName = isAlbumScope ? 'scopeAlbumIds' : 'excludedAlbumIds';
  const checkedIds = settings[settingName];

  // Ids that are not listed stay: Android omits an album for as long as it is empty.
  function toggleAlbum(albumId: string): void {
    updateBackupSettings({
      [settingName]: checkedIds.includes(albumId)
        ? checkedIds.filter((id) => id !== albumId)
        : [...checkedIds, albumId],
    });
  }

  function getGuidance(): string {
    if (!isAlbumScope) return "Checked albums aren't backed up. Existing backups are kept.";
    return checkedIds.length === 0 ? NO_ALBUM_CHOSEN_MESSAGE : 'Only checked albums are backed up.';
  }

  return (
    <ListScreen
      title={title}
      rows={albums}
      getRowKey={(album) => album.id}
      renderRow={({ id, title: albumTitle, assetCount, coverAssetId }) => (
        <CheckboxRow
          leading={
            <RowThumbnail
              source={coverAssetId === null ? null : mediaLibrary.getImageUri(coverAssetId)}
            />
          }
          title={albumTitle}
          subtitle={formatCount(assetCount)}
          isChecked={checkedIds.includes(id)}
          onPress={() => toggleAlbum(id)}
        />
      )}
    >
      <AppText variant="bodySmall" color="textSecondary" style={styles.guidance}>
        {getGuidance()}
      </AppText>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  guidance: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});

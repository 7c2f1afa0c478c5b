import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LibraryItem } from '../../domain/library/library-item';
import { AppText } from '../../ui/app-text';
import { formatDuration } from '../../ui/format/durations';
import { Icon } from '../../ui/icon';
import { BackupBadge } from '../../ui/media/backup-badge';
import { MediaBadge } from '../../ui/media/media-badge';
import { mediaSizes } from '../../ui/media/media-tokens';
import { useApp } from '../shell/use-app';

interface TileOverlaysProps {
  item: LibraryItem;
  tileSize: number;
  shouldShowBackupState: boolean;
}

export function TileOverlays({
  item,
  tileSize,
  shouldShowBackupState,
}: TileOverlaysProps): ReactElement {
  return (
    <>
      {item.kind === 'video' && (
        <View style={styles.topEnd}>
          <VideoBadge
            durationSec={tileSize < mediaSizes.minTileWithDuration ? null : item.durationSec}
          />
        </View>
      )}
      {item.isFavourite && (
        <View style={styles.bottomStart}>
          <MediaBadge>
            <Icon icon={Heart} color="onMedia" size={mediaSizes.badgeGlyphSmall} isFilled />
          </MediaBadge>
        </View>
      )}
      {shouldShowBackupState && <LiveBackupBadge item={item} />}
    </>
  );
}

function VideoBadge({ durationSec }: { durationSec: number | null }): ReactElement {
  return (
    <MediaBadge hasText={durationSec !== null}>
      {durationSec === null ? (
        <Icon icon={Play} color="onMedia" size={mediaSizes.badgeGlyphSmall} isFilled />
      ) : (
        <AppText variant="badge" color="onMedia" isTabular>
          {formatDuration(durationSec)}
        </AppText>
      )}
    </MediaBadge>
  );
}

/** The only part of a tile that renders again as an upload advances. */
function LiveBackupBadge({ item: { assetId, backupState } }: { item: LibraryItem }): ReactElement {
  const uploadProgress = useStore(useApp().backup.activity, (activity) =>
    assetId === null ? undefined : activity.uploadProgress.get(assetId),
  );
  return (
    <View style={styles.bottomEnd}>
      <BackupBadge backupState={backupState} uploadProgress={uploadProgress} />
    </View>
  );
}

const INSET = mediaSizes.overlayInset;

const styles = StyleSheet.create({
  topEnd: { position: 'absolute', top: INSET, end: INSET },
  bottomStart: { position: 'absolute', bottom: INSET, start: INSET },
  bottomEnd: { position: 'absolute', bottom: INSET, end: INSET },
});

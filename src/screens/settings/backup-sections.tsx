import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { JPEG_PRESETS, QUALITIES, type Quality } from '../../domain/media/quality';
import { formatCount } from '../../ui/format/numbers';
import { QUALITY_LABELS } from '../../ui/format/quality-labels';
import { ListSection } from '../../ui/list/list-section';
import { NavigationRow, RadioRow, SwitchRow } from '../../ui/list/rows';
import { useSignInGuard } from '../shell/sign-in-guard';
import { useSettings } from './use-settings';

export const NO_ALBUM_CHOSEN_MESSAGE = 'Choose at least one album.';

const QUALITIES_BEST_FIRST = [...QUALITIES].reverse();

function describeAlbumCount(albumIds: string[]): string {
  return albumIds.length === 0 ? 'None' : formatCount(albumIds.length, 'album');
}

function describeQuality(quality: Quality): string {
  return quality === 'original' ? 'Exact copy' : `Up to ${JPEG_PRESETS[quality].maxLongEdge} px`;
}

export function ScopeSection(): ReactElement {
  const { settings, updateBackupSettings } = useSettings();
  const guard = useSignInGuard();
  const isAlbumScope = settings.scope === 'albums';
  const openChecklist = (): void => guard(() => router.push('/phone-albums'));

  function chooseAlbumScope(): void {
    updateBackupSettings({ scope: 'albums' });
    openChecklist();
  }

  return (
    <ListSection
      title="Back up"
      footer={
        isAlbumScope && settings.scopeAlbumIds.length === 0 ? NO_ALBUM_CHOSEN_MESSAGE : undefined
      }
    >
      <RadioRow
        title="Everything"
        isChecked={!isAlbumScope}
        onPress={() => updateBackupSettings({ scope: 'all' })}
      />
      <RadioRow title="Chosen albums" isChecked={isAlbumScope} onPress={chooseAlbumScope} />
      <NavigationRow
        title={isAlbumScope ? 'Albums to back up' : 'Albums to leave out'}
        value={describeAlbumCount(
          isAlbumScope ? settings.scopeAlbumIds : settings.excludedAlbumIds,
        )}
        onPress={openChecklist}
      />
    </ListSection>
  );
}

export function QualitySection(): ReactElement {
  const { settings, updateBackupSettings } = useSettings();
  return (
    <ListSection title="Quality" footer="Applies to new photo backups. Videos are never changed.">
      {QUALITIES_BEST_FIRST.map((quality) => (
        <RadioRow
          key={quality}
          title={QUALITY_LABELS[quality]}
          subtitle={describeQuality(quality)}
          isChecked={settings.quality === quality}
          onPress={() => updateBackupSettings({ quality })}
        />
      ))}
    </ListSection>
  );
}

export function ScheduleSection(): ReactElement {
  const { settings, updateBackupSettings } = useSettings();
  const footer = settings.autoBackup
    ? 'Your phone may also let the app back up a few items in the background, when it chooses. Keep the app open for large backups.'
    : 'New photos wait until you tap Back up now.';
  return (
    <ListSection title="When" footer={footer}>
      <SwitchRow
        title="Back up when the app opens"
        isOn={settings.autoBackup}
        onChange={(autoBackup) => updateBackupSettings({ autoBackup })}
      />
      <SwitchRow
        title="Back up over cellular"
        isOn={settings.allowCellular}
        onChange={(allowCellular) => updateBackupSettings({ allowCellular })}
      />
    </ListSection>
  );
}

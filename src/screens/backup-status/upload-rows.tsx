import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { BackupActivity } from '../../domain/backup/activity-reporter';
import type { FailedUpload } from '../../domain/backup/queue/backup-queries';
import { PHONE_ID_PREFIX, type LibraryItem } from '../../domain/library/library-item';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { formatShortDateTime } from '../../ui/format/dates';
import { formatByteProgress } from '../../ui/format/numbers';
import { ListSection } from '../../ui/list/list-section';
import { RowThumbnail } from '../../ui/list/row-thumbnail';
import { ValueRow } from '../../ui/list/rows';
import { ProgressBar } from '../../ui/progress-bar';
import { spacing } from '../../ui/theme/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useApp } from '../shell/use-app';
import { useLiveQuery } from '../shell/use-live-query';
import { useRunAction } from '../shell/use-run-action';
import { UPLOAD_FAILURE_MESSAGES } from './upload-failure-messages';

type CurrentUpload = NonNullable<BackupActivity['current']>;

function getRowTitle(item: LibraryItem): string {
  return `${item.kind === 'video' ? 'Video' : 'Photo'} · ${formatShortDateTime(item)}`;
}

function describeProgress({ stage, sentByteCount, totalByteCount }: CurrentUpload): {
  label: string;
  fraction: number;
} {
  switch (stage) {
    case 'prepare':
      return { label: 'Preparing', fraction: 0 };
    case 'thumb':
      return { label: 'Making preview', fraction: 0 };
    case 'upload':
      return {
        label: `Uploading ${formatByteProgress(sentByteCount, totalByteCount)}`,
        fraction: sentByteCount / Math.max(totalByteCount, 1),
      };
    case 'manifest':
      return { label: 'Finishing', fraction: 1 };
  }
}

export function CurrentUploadSection(): ReactElement | null {
  const { backup, library } = useApp();
  const current = useStore(backup.activity, (activity) => activity.current);
  const { data: item } = useLiveQuery(
    library.browser.queryItem(`${PHONE_ID_PREFIX}${current?.assetId}`),
    { isEnabled: current !== null },
  );
  if (!current || !item) return null;
  const { label, fraction } = describeProgress(current);
  return (
    <ListSection title="Now">
      <View style={styles.row}>
        <RowThumbnail source={library.mediaSources.getAvailableThumbnail(item)} />
        <View style={styles.details}>
          <View>
            <AppText>{getRowTitle(item)}</AppText>
            <AppText variant="bodySmall" color="textSecondary" isTabular>
              {label}
            </AppText>
          </View>
          <ProgressBar fraction={fraction} accessibilityLabel="Current item" isThin />
        </View>
      </View>
    </ListSection>
  );
}

export function FailedUploadRow({ item, reason }: FailedUpload): ReactElement {
  const { backup, library } = useApp();
  const runAction = useRunAction();
  const isLargeText = useIsLargeText();
  const { assetId } = item;
  // An empty file has no thumbnail, so only its name identifies it.
  const title = reason === 'emptyFile' && item.fileName !== '' ? item.fileName : getRowTitle(item);
  return (
    <ValueRow
      leading={
        !isLargeText && <RowThumbnail source={library.mediaSources.getAvailableThumbnail(item)} />
      }
      title={title}
      subtitle={UPLOAD_FAILURE_MESSAGES[reason]}
      trailing={
        assetId !== null && (
          <View style={styles.retry}>
            <Button
              label="Retry"
              accessibilityLabel={`Retry ${title}`}
              variant="text"
              isCompact
              onPress={() => runAction(() => backup.retryUploads([assetId]))}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  details: { flex: 1, gap: spacing.sm },
  retry: { marginHorizontal: -spacing.md },
});

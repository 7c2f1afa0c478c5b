import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/app-text';
import { BackHeader } from '../../ui/back-header';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format/numbers';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/theme/tokens';
import { CloudIndexGate } from '../cloud/cloud-index-gate';
import { OfflineChip } from '../cloud/offline-chip';
import { SyncBanner } from '../cloud/sync-banner';
import { SelectionActions } from '../item-actions/selection-actions';
import { TRASH_COLLECTION } from '../media-grid/collections';
import { MediaGrid } from '../media-grid/media-grid';
import { SelectionHeader } from '../media-grid/selection-header';
import { useSelection } from '../media-grid/use-selection';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';

const ERROR_TITLE = "Couldn't load Trash";

export function TrashScreen(): ReactElement {
  const { cloudLibrary } = useApp();
  const selection = useSelection();
  const itemCount =
    useLiveQuery(useLibrary().browser.queryCloudTotals()).data?.trashedItemCount ?? 0;
  const explanation = (
    <AppText variant="bodySmall" color="textSecondary" style={styles.explanation}>
      {formatCount(itemCount)} · Trash never empties by itself
    </AppText>
  );
  return (
    <Screen>
      <SelectionHeader selection={selection} wholeCollection={TRASH_COLLECTION}>
        <BackHeader title="Trash">
          <OfflineChip />
          {itemCount > 0 && (
            <Button label="Select" variant="text" isCompact onPress={() => selection.start()} />
          )}
        </BackHeader>
      </SelectionHeader>
      <SyncBanner />
      <MediaGrid
        collection={TRASH_COLLECTION}
        selection={selection}
        header={itemCount > 0 ? explanation : undefined}
        emptyState={
          <CloudIndexGate errorTitle={ERROR_TITLE}>
            <EmptyState
              icon={Trash}
              title="Trash is empty"
              message="Items you remove from your backup wait here until you restore or delete them."
            />
          </CloudIndexGate>
        }
        errorTitle={ERROR_TITLE}
        onRefresh={() => cloudLibrary.refresh()}
      />
      <SelectionActions selection={selection} actionNames={['restore', 'delete']} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

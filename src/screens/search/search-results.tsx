import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Collection } from '../../domain/library/collection';
import { AppText } from '../../ui/app-text';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format/numbers';
import { spacing } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { MediaGrid } from '../media-grid/media-grid';
import type { Selection } from '../media-grid/selection';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';

export type SearchCollection = Extract<Collection, { type: 'search' }>;

interface SearchResultsProps {
  collection: SearchCollection;
  selection: Selection;
  onClearFilters: () => void;
}

export function SearchResults({
  collection,
  selection,
  onClearFilters,
}: SearchResultsProps): ReactElement {
  const dayCounts = useLiveQuery(useLibrary().browser.queryDayCounts(collection)).data;
  const resultCount = dayCounts?.reduce((sum, { itemCount }) => sum + itemCount, 0);
  const resultText = resultCount === undefined ? null : formatCount(resultCount, 'result');
  const hasFilters = collection.filters.length > 0;
  useAnnouncement(resultText);

  const resultCaption = (
    <AppText variant="caption" color="textSecondary" isTabular style={styles.caption}>
      {resultText}
    </AppText>
  );
  return (
    <MediaGrid
      collection={collection}
      selection={selection}
      header={resultCount ? resultCaption : undefined}
      emptyState={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No results"
          message={
            hasFilters
              ? 'Nothing matches with these filters on.'
              : 'Try a date such as “May\u00A02024” or “3\u00A0May”, an album name or a file name.'
          }
          actions={hasFilters ? [{ label: 'Clear filters', onPress: onClearFilters }] : []}
        />
      }
      errorTitle="Couldn't search your library"
      shouldShowBackupState
    />
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});

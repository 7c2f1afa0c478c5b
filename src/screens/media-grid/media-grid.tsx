import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Collection } from '../../domain/library/collection';
import type { LibraryItem } from '../../domain/library/library-item';
import { getToday } from '../../ui/format/dates';
import { LoadErrorState } from '../../ui/load-error-state';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import { useLiveQuery } from '../shell/use-live-query';
import type { GridContext } from './grid-context';
import { buildGridLayout } from './grid-layout';
import { GridList } from './grid-list';
import { GridPlaceholder } from './grid-placeholder';
import { RefreshableView } from './refreshable-view';
import type { Selection } from './selection';
import { useGridMetrics } from './use-grid-metrics';
import { useRefreshControl } from './use-refresh-control';
import { useIsSelecting } from './use-selection';
import { openViewer } from './viewer-link';

interface MediaGridProps {
  /** Must keep its identity between renders, like `onPressItem`, or every tile renders again. */
  collection: Collection;
  selection: Selection;
  /** Scrolls with the grid, and stays above `emptyState`. */
  header?: ReactElement;
  /** Keeps the placeholder, so that a late `header` does not push the first tiles down. */
  isHeaderLoading?: boolean;
  emptyState: ReactNode;
  errorTitle: string;
  shouldShowBackupState?: boolean;
  /** Whether the tab bar, and not the edge of the screen, is below the grid. */
  isAboveTabBar?: boolean;
  /** Shows the members of this album as checked and disabled. */
  lockedAlbumId?: string;
  /** Replaces opening the Viewer. */
  onPressItem?: (item: LibraryItem) => void;
  onRefresh?: () => Promise<unknown>;
  onHeaderVisibilityChange?: (isVisible: boolean) => void;
}

/** A collection grouped by month and day. It reads the day counts, and only the items near view. */
export function MediaGrid({
  collection,
  selection,
  header,
  isHeaderLoading = false,
  emptyState,
  errorTitle,
  shouldShowBackupState = false,
  isAboveTabBar = false,
  lockedAlbumId,
  onPressItem,
  onRefresh,
  onHeaderVisibilityChange,
}: MediaGridProps): ReactElement {
  const today = getToday(useApp().services.clock);
  const insets = useSafeAreaInsets();
  const metrics = useGridMetrics();
  const { columnCount } = metrics;
  const refreshControl = useRefreshControl(onRefresh);
  const hasActionBar = useIsSelecting(selection) && selection.mode === 'onDemand';
  const dayCountsQuery = useLiveQuery(useLibrary().browser.queryDayCounts(collection));
  const dayCounts = dayCountsQuery.data;

  const layout = useMemo(
    () => buildGridLayout(dayCounts ?? [], columnCount),
    [dayCounts, columnCount],
  );
  const grid = useMemo<GridContext>(
    () => ({
      collection,
      layout,
      metrics,
      selection,
      shouldShowBackupState,
      lockedAlbumId: lockedAlbumId ?? null,
      today,
      onPressItem: onPressItem ?? ((item) => openViewer(collection, item.id)),
    }),
    [
      collection,
      layout,
      metrics,
      selection,
      shouldShowBackupState,
      lockedAlbumId,
      today,
      onPressItem,
    ],
  );

  if (dayCountsQuery.isLoadingError) {
    return <LoadErrorState title={errorTitle} onRetry={dayCountsQuery.refetch} />;
  }
  if (!dayCounts || isHeaderLoading) {
    return (
      <>
        {header}
        <GridPlaceholder />
      </>
    );
  }
  if (layout.itemCount === 0) {
    return (
      <RefreshableView testID="media-grid" refreshControl={refreshControl}>
        {header}
        {emptyState}
      </RefreshableView>
    );
  }
  return (
    <GridList
      key={JSON.stringify(collection)}
      grid={grid}
      header={header}
      refreshControl={refreshControl}
      bottomInset={isAboveTabBar || hasActionBar ? 0 : insets.bottom}
      onHeaderVisibilityChange={onHeaderVisibilityChange}
    />
  );
}

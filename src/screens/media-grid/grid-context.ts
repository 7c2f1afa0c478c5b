import type { Collection } from '../../domain/library/collection';
import type { LibraryItem } from '../../domain/library/library-item';
import type { GridMetrics } from './grid-geometry';
import type { GridLayout } from './grid-layout';
import type { Selection } from './selection';

/** What every part of one grid needs to know. */
export interface GridContext {
  collection: Collection;
  layout: GridLayout;
  metrics: GridMetrics;
  selection: Selection;
  shouldShowBackupState: boolean;
  /** The album whose members cannot be selected. */
  lockedAlbumId: string | null;
  today: string;
  onPressItem: (item: LibraryItem) => void;
}

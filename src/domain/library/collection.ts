import type { LibraryItem } from './library-item';

export type SearchFilter = 'videos' | 'favourites' | 'livePhotos' | 'notBackedUp';

/** A list of items, newest first. It is plain JSON, so it can be a route parameter. */
export type Collection =
  | { type: 'phone' | 'cloud' | 'favourites' | 'trash' }
  | { type: 'album'; albumId: string }
  /** The phone's and the cloud's items that match `text` and every filter. */
  | { type: 'search'; text: string; filters: SearchFilter[] }
  /** The phone's and the cloud's items of one local capture day. */
  | { type: 'day'; day: string };

export interface DayCount {
  /** `YYYY-MM-DD`. */
  day: string;
  itemCount: number;
}

/** `limit` consecutive items, starting at item `offset` of `day` and continuing into older days. */
export interface ItemWindow {
  day: string;
  offset: number;
  limit: number;
  /** Ends the window with `day`, so that a sparse collection needs no search of older days. */
  isWithinDay?: boolean;
}

/** The fields that order an item within a collection. */
export type SortKey = Pick<LibraryItem, 'id' | 'day' | 'takenAtMs'>;

/** Consecutive items on both sides of an anchor, newest first. */
export interface Neighbourhood {
  items: LibraryItem[];
  /** The anchor's index in `items`, or the index that it would have if it is absent. */
  anchorIndex: number;
}

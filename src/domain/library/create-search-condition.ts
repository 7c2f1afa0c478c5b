import type { AlbumModel } from '../../database/models/album-model';
import { combineConditions, createFragment, type SqlFragment } from '../../database/sql-fragment';
import { JSON_LIST } from '../../database/sql-statement';
import { toSearchText } from '../../database/to-search-text';
import type { SearchFilter } from './collection';
import { parseSearchDates } from './parse-search-dates';

export type ItemOrigin = 'phone' | 'cloud';

export interface Search {
  text: string;
  filters: SearchFilter[];
  albums: Pick<AlbumModel, 'id' | 'name'>[];
}

/** Later words are ignored. It keeps a pasted paragraph within SQLite's expression limits. */
const MAX_WORD_COUNT = 16;

/** Whether the phone item `item` is a favourite, or waits to become one. */
export const IS_PHONE_ITEM_FAVOURITE = `(
  exists (select 1 from waiting_edits where id = item.id || ':') or
  exists (select 1 from cloud_items
          where id = item.item_hash and +is_favourite = 1 and +visibility = 'visible'))`;

const FILTER_CONDITIONS: Record<SearchFilter, Record<ItemOrigin, string>> = {
  videos: { phone: `item.kind = 'video'`, cloud: `item.kind = 'video'` },
  livePhotos: { phone: 'item.is_live_photo = 1', cloud: 'item.is_live_photo = 1' },
  favourites: { phone: IS_PHONE_ITEM_FAVOURITE, cloud: 'item.is_favourite = 1' },
  notBackedUp: { phone: `+item.cloud_state != 'stored'`, cloud: 'false' },
};

/** Every word must be in the file name, or in the name of an album that holds the item. */
function createWordsCondition(origin: ItemOrigin, words: string[], search: Search): SqlFragment {
  const hashColumn = origin === 'phone' ? 'item.item_hash' : 'item.id';
  const conditions = words.map((word) => {
    const fileNameCondition = createFragment('instr(item.search_name, ?) > 0', word);
    const albums = search.albums.filter(({ name }) => toSearchText(name).includes(word));
    if (albums.length === 0) return fileNameCondition;
    const albumCondition = createFragment(
      `${hashColumn} in (select item_hash from album_items where album_id in ${JSON_LIST})`,
      JSON.stringify(albums.map(({ id }) => id)),
    );
    return combineConditions('or', [fileNameCondition, albumCondition]);
  });
  return combineConditions('and', conditions);
}

/** The condition on the table alias `item`. "May" finds both the month and "Maya.jpg". */
export function createSearchCondition(origin: ItemOrigin, search: Search): SqlFragment {
  const words = toSearchText(search.text)
    .split(/[\s,]+/)
    .filter((word) => word !== '')
    .slice(0, MAX_WORD_COUNT);
  const dateConditions = parseSearchDates(words).map(({ dayPattern, otherWords }) =>
    combineConditions('and', [
      createFragment('item.day glob ?', dayPattern),
      createWordsCondition(origin, otherWords, search),
    ]),
  );
  return combineConditions('and', [
    ...search.filters.map((filter) => createFragment(FILTER_CONDITIONS[filter][origin])),
    combineConditions('or', [...dateConditions, createWordsCondition(origin, words, search)]),
  ]);
}

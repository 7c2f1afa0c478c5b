import { Q } from '@nozbe/watermelondb';

import type { LocalDatabase } from '../../database/local-database';
import type { AlbumModel } from '../../database/models/album-model';
import { CLOUD_ID_PREFIX, type LibraryItem } from './library-item';
import { loadItems } from './load-items';

export interface AlbumSummary {
  id: string;
  name: string;
  itemCount: number;
  /** The chosen cover, else the newest item. */
  cover: LibraryItem | null;
  newestDay: string | null;
  oldestDay: string | null;
  /** Phone items that join the album once they are backed up. */
  waitingItemCount: number;
  /** Whether the album has edits that the repository does not hold yet. */
  hasPendingEdits: boolean;
}

interface MemberTotals extends Pick<AlbumSummary, 'itemCount' | 'newestDay' | 'oldestDay'> {
  coverHash: string | null;
}

const HASH_LENGTH = 64;

async function loadAlbumSummary(database: LocalDatabase, album: AlbumModel): Promise<AlbumSummary> {
  // The greatest sort key belongs to the chosen cover, else to the newest item, and ends in its id.
  const [totals] = await database.selectRows<MemberTotals>(
    `select count(*) as itemCount, max(day) as newestDay, min(day) as oldestDay,
       substr(max(format('%d%s%020d%s', item.id is ?, day, taken_at_ms, item.id)), -${HASH_LENGTH})
         as coverHash
     from album_items member cross join cloud_items item on item.id = member.item_hash
     where member.album_id = ? and item.visibility = 'visible'`,
    [album.coverHash, album.id],
  );
  const coverIds = totals?.coverHash ? [CLOUD_ID_PREFIX + totals.coverHash] : [];
  const [cover = null] = await loadItems(database, coverIds);
  return {
    id: album.id,
    name: album.name,
    hasPendingEdits: album.hasPendingEdits,
    itemCount: totals?.itemCount ?? 0,
    newestDay: totals?.newestDay ?? null,
    oldestDay: totals?.oldestDay ?? null,
    cover,
    waitingItemCount: await database.selectNumber(
      'select count(*) from waiting_edits where album_id = ?',
      [album.id],
    ),
  };
}

/** The album with `albumId`, or every album, most recently changed first. */
export async function loadAlbumSummaries(
  database: LocalDatabase,
  albumId?: string,
): Promise<AlbumSummary[]> {
  const clause = albumId === undefined ? Q.sortBy('updated_at_ms', Q.desc) : Q.where('id', albumId);
  const summaries: AlbumSummary[] = [];
  for (const album of await database.albums.query(clause).fetch()) {
    summaries.push(await loadAlbumSummary(database, album));
  }
  return summaries;
}

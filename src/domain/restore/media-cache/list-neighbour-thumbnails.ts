import type { LocalDatabase } from '../../../database/local-database';

async function listOneDirection(
  database: LocalDatabase,
  itemHash: string,
  direction: 'older' | 'newer',
  limit: number,
): Promise<(string | null)[]> {
  const [comparison, order] = direction === 'older' ? ['<', 'desc'] : ['>', 'asc'];
  const rows = await database.selectRows<{ thumb_blob_id: string | null }>(
    `select thumb_blob_id from cloud_items
     where visibility = (select visibility from cloud_items where id = ?)
       and (day, taken_at_ms, id) ${comparison}
         (select day, taken_at_ms, id from cloud_items where id = ?)
     order by day ${order}, taken_at_ms ${order}, id ${order} limit ?`,
    [itemHash, itemHash, limit],
  );
  return rows.map((row) => row.thumb_blob_id);
}

/** The thumbnail blob ids of up to `limit` items on each side of an item, nearest first. */
export async function listNeighbourThumbnails(
  database: LocalDatabase,
  itemHash: string,
  limit: number,
): Promise<string[]> {
  const olderIds = await listOneDirection(database, itemHash, 'older', limit);
  const newerIds = await listOneDirection(database, itemHash, 'newer', limit);
  return Array.from({ length: limit }, (_, index) => [olderIds[index], newerIds[index]])
    .flat()
    .filter((blobId) => typeof blobId === 'string');
}

import type { AlbumSummary } from '../../domain/library/load-album-summaries';
import { formatMonth } from '../../ui/format/dates';
import { formatCount } from '../../ui/format/numbers';

type DescribedAlbum = Pick<
  AlbumSummary,
  'itemCount' | 'oldestDay' | 'newestDay' | 'hasPendingEdits'
>;

/** "128 items · May 2026", or a range of months. */
export function describeAlbum({
  itemCount,
  oldestDay,
  newestDay,
  hasPendingEdits,
}: DescribedAlbum): string {
  const months = new Set([oldestDay, newestDay].filter((day) => day !== null).map(formatMonth));
  return [formatCount(itemCount), [...months].join(' – '), hasPendingEdits && 'Waiting to sync']
    .filter(Boolean)
    .join(' · ');
}

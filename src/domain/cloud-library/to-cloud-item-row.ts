import { toSqlBoolean } from '../../database/define-table';
import type { CloudItemRow, Visibility } from '../../database/tables/cloud-items';
import { toSearchText } from '../../database/to-search-text';
import { getCaptureDay } from '../media/capture-time';
import {
  findLatestResource,
  getEntryCaptureTime,
  listStoredFiles,
  sumStoredByteCounts,
  type ManifestEntry,
} from './manifest-entry';

function getVisibility(entry: ManifestEntry): Visibility {
  if (entry.deletedAt) return 'deleted';
  return entry.trashedAt ? 'trashed' : 'visible';
}

export function toCloudItemRow(entry: ManifestEntry): CloudItemRow {
  const captureTime = getEntryCaptureTime(entry);
  return {
    id: entry.hash,
    file_name: entry.fileName,
    search_name: toSearchText(entry.fileName),
    kind: entry.kind,
    taken_at_ms: captureTime.takenAtMs,
    utc_offset_minutes: captureTime.utcOffsetMinutes,
    day: getCaptureDay(captureTime),
    width: entry.width,
    height: entry.height,
    duration_sec: entry.durationSec,
    is_live_photo: toSqlBoolean(findLatestResource(entry, 'pairedVideo') !== null),
    is_favourite: toSqlBoolean(entry.favourite),
    visibility: getVisibility(entry),
    quality: entry.quality,
    byte_count: sumStoredByteCounts(listStoredFiles(entry)),
    thumb_blob_id: entry.thumbBlobId,
    thumbhash: entry.thumbhash,
  };
}

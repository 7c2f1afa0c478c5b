import { createCloudStateStatement } from '../../../database/cloud-state-statement';
import type { SqlStatement } from '../../../database/sql-statement';
import { getCaptureDay } from '../../media/capture-time';
import type { PreparedItem } from './prepared-item';

/** Saves the hashes and capture times that were read from the items' files. */
export function createHashStatements(items: PreparedItem[]): SqlStatement[] {
  const updates = items.map(({ job, files, inspectedOriginal }): SqlStatement => {
    const { byteCount, captureTime } = inspectedOriginal;
    return {
      table: 'phone_items',
      // A row that a scan has changed since the job was selected does not describe these files.
      sql: `update phone_items
            set previous_item_hash = coalesce(item_hash, previous_item_hash),
                hashed_modified_at_ms = modified_at_ms, hash = ?, edited_hash = ?,
                paired_video_hash = ?, byte_count = ?,
                taken_at_ms = ?, utc_offset_minutes = ?, day = ?
            where id = ? and modified_at_ms = ?`,
      parameters: [
        files.original.hash,
        files.edit?.hash ?? null,
        files.pairedVideo?.hash ?? null,
        byteCount,
        captureTime.takenAtMs,
        captureTime.utcOffsetMinutes,
        getCaptureDay(captureTime),
        job.id,
        job.modified_at_ms,
      ],
    };
  });
  return [...updates, createCloudStateStatement({ assetIds: items.map(({ job }) => job.id) })];
}

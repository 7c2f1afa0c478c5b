import type { TableSchema } from '@nozbe/watermelondb';

import { defineTable, type SqlBoolean } from '../define-table';

/** Only an `automatic` job depends on the scope. Only a `requested` job undoes a deletion. */
export type UploadPurpose = 'automatic' | 'requested' | 'repair' | 'upgrade';

export interface UploadJobRow {
  /** The asset id. */
  id: string;
  purpose: UploadPurpose;
  /** Higher values run first. A failure lowers it, so that no item blocks the queue. */
  priority: number;
  /** `prepare` while the item's files are read; a run that starts and finds it follows a crash. */
  stage: 'prepare' | 'upload' | null;
  /** Whether the process ended while this item, perhaps among others, was being prepared. */
  is_crash_suspect: SqlBoolean;
  is_failed: SqlBoolean;
  attempt_count: number;
  last_error: string | null;
  /** With the error `storageFull`, the space that the user has to free. */
  required_byte_count: number | null;
  /** For a failed job, the time from which an automatic backup queues it again. */
  next_attempt_at_ms: number;
  taken_at_ms: number;
}

// Ends a job in the transaction that settles its item, whether an upload or a sync wrote it.
const END_SETTLED_JOB_TRIGGER = `
  create trigger end_settled_upload_job after update of cloud_state on phone_items begin
    delete from upload_jobs where id = new.id
      and (new.cloud_state = 'stored' and purpose != 'upgrade'
        or new.cloud_state = 'removed' and purpose != 'requested');
  end;`;

const table = defineTable<UploadJobRow>(
  'upload_jobs',
  {
    purpose: 'string',
    priority: 'number',
    stage: 'string?',
    is_crash_suspect: 'number',
    is_failed: 'number',
    attempt_count: 'number',
    last_error: 'string?',
    required_byte_count: 'number?',
    next_attempt_at_ms: 'number',
    taken_at_ms: 'number',
  },
  {
    by_priority: '(is_failed, priority desc, taken_at_ms)',
    by_next_attempt: '(is_failed, next_attempt_at_ms)',
    not_automatic: "(id) where purpose != 'automatic'",
    preparing: "(id) where stage = 'prepare'",
    needing_space: '(required_byte_count) where required_byte_count is not null',
  },
);

/** Must follow `phone_items` in the schema. */
export const uploadJobsTable: TableSchema = {
  ...table,
  unsafeSql: (sql) => (table.unsafeSql?.(sql) ?? sql) + END_SETTLED_JOB_TRIGGER,
};

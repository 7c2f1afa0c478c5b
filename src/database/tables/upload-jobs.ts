import { defineTable, type SqlBoolean } from '../define-table';

export interface UploadJobRow {
  /** The asset id. */
  id: string;
  stage: 'prepare' | 'thumb' | 'upload' | 'manifest';
  /** Whether the user asked for this item. Such jobs run first and ignore the scope. */
  is_requested: SqlBoolean;
  is_failed: SqlBoolean;
  attempt_count: number;
  last_error: string | null;
  next_attempt_at_ms: number;
  taken_at_ms: number;
}

export const uploadJobsTable = defineTable<UploadJobRow>(
  'upload_jobs',
  {
    stage: 'string',
    is_requested: 'number',
    is_failed: 'number',
    attempt_count: 'number',
    last_error: 'string?',
    next_attempt_at_ms: 'number',
    taken_at_ms: 'number',
  },
  { by_priority: '(is_failed, is_requested desc, taken_at_ms)' },
);

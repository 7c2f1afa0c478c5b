import { defineTable } from '../define-table';

export type RestoreJobStatus = 'queued' | 'restored' | 'skipped' | 'failed';

/** A cloud item that the user asked to save to the phone. */
export interface RestoreJobRow {
  /** The item's hash. */
  id: string;
  status: RestoreJobStatus;
  file_name: string;
  taken_at_ms: number;
  byte_count: number;
  /** The `Failure` of a failed job. */
  failure_json: string | null;
}

export const restoreJobsTable = defineTable<RestoreJobRow>(
  'restore_jobs',
  {
    status: 'string',
    file_name: 'string',
    taken_at_ms: 'number',
    byte_count: 'number',
    failure_json: 'string?',
  },
  { by_status: '(status, taken_at_ms, id, byte_count)' },
);

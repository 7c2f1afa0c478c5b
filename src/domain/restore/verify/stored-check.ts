import * as v from 'valibot';

import { StoredValue } from '../../../database/stored-value';

const checkKindSchema = v.picklist(['quick', 'full']);

/** The `visibility`, `day`, `taken_at_ms` and `id` of a row of `cloud_items`. */
const contentCursorSchema = v.tuple([v.string(), v.string(), v.number(), v.string()]);

const storedCheckSchema = v.object({
  kind: checkKindSchema,
  isPaused: v.boolean(),
  /** The last item whose files were hashed. */
  contentCursor: v.nullable(contentCursorSchema),
  checkedItemCount: v.number(),
  totalItemCount: v.number(),
  recoveredPaths: v.array(v.string()),
});

const checkReportSchema = v.object({
  kind: checkKindSchema,
  finishedAtMs: v.number(),
  checkedItemCount: v.number(),
  damagedItemCount: v.number(),
  /** Damaged items that this phone has, and that were queued for upload. */
  repairableItemCount: v.number(),
  invalidRecordCount: v.number(),
  /** Index files that were restored from the repository's history. */
  recoveredPaths: v.array(v.string()),
});

export type CheckKind = v.InferOutput<typeof checkKindSchema>;
export type ContentCursor = v.InferOutput<typeof contentCursorSchema>;
export type StoredCheck = v.InferOutput<typeof storedCheckSchema>;
export type CheckReport = v.InferOutput<typeof checkReportSchema>;

export const storedCheck = new StoredValue('unfinished_check', v.nullable(storedCheckSchema), null);
export const storedReport = new StoredValue(
  'last_check_report',
  v.nullable(checkReportSchema),
  null,
);

import type { TableName } from '../../database/schema';

/** A database read whose result can change whenever one of `tables` is written. */
export interface LiveQuery<Result> {
  /** JSON values that identify the query within its library. */
  key: readonly unknown[];
  tables: readonly TableName[];
  load(): Promise<Result>;
}

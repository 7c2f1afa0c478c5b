import { defineTable } from '../define-table';

export interface StoredValueRow {
  /** The key. */
  id: string;
  json: string;
}

export const storedValuesTable = defineTable<StoredValueRow>('stored_values', { json: 'string' });

import * as v from 'valibot';

import { StoredValue } from '../../../database/stored-value';

export const storedIsPaused = new StoredValue('is_backup_paused', v.boolean(), false);

export const storedLastBackupAtMs = new StoredValue<number | null>(
  'last_backup_time',
  v.nullable(v.number()),
  null,
);

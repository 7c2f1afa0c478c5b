import * as v from 'valibot';

import { StoredValue } from '../../../database/stored-value';

export const storedIsPaused = new StoredValue('isBackupPaused', v.boolean(), false);

export const storedLastBackupAtMs = new StoredValue<number | null>(
  'lastBackupAtMs',
  v.nullable(v.number()),
  null,
);

import type { LocalDatabase } from '../../../database/local-database';
import { LibraryBrowser } from '../../library/library-browser';
import { PHONE_ID_PREFIX, type LibraryItem } from '../../library/library-item';
import type { LiveQuery } from '../../library/live-query';
import type { SettingsStore } from '../../settings/settings-store';
import type { UploadFailureReason } from '../backup-status';
import { createUpgradableFilter } from './upload-queue';

export interface FailedUpload {
  item: LibraryItem;
  reason: UploadFailureReason;
}

export function queryFailedUploads(
  database: LocalDatabase,
  limit: number,
): LiveQuery<FailedUpload[]> {
  return {
    key: ['failedUploads', limit],
    tables: ['upload_jobs', 'phone_items'],
    async load() {
      const jobs = await database.selectRows<{ id: string; reason: UploadFailureReason }>(
        `select id, last_error as reason from upload_jobs where is_failed = 1
         order by taken_at_ms desc limit ?`,
        [limit],
      );
      const reasons = new Map(jobs.map(({ id, reason }) => [PHONE_ID_PREFIX + id, reason]));
      const items = await new LibraryBrowser(database).listItems([...reasons.keys()]);
      return items.map((item) => ({ item, reason: reasons.get(item.id) ?? 'unknown' }));
    },
  };
}

export function queryFailureReason(
  database: LocalDatabase,
  assetId: string,
): LiveQuery<UploadFailureReason | null> {
  return {
    key: ['failureReason', assetId],
    tables: ['upload_jobs', 'phone_items'],
    async load() {
      const [job] = await database.selectRows<{ reason: UploadFailureReason | null }>(
        'select last_error as reason from upload_jobs where id = ?',
        [assetId],
      );
      return job?.reason ?? null;
    },
  };
}

export function queryUpgradableCount(
  database: LocalDatabase,
  settings: SettingsStore,
): LiveQuery<number> {
  return {
    key: ['upgradableCount', settings.state.getState().quality],
    tables: ['phone_items', 'cloud_items', 'upload_jobs', 'stored_values'],
    async load() {
      const { quality } = settings.state.getState();
      const filter = createUpgradableFilter(quality);
      return database.selectNumber(
        `select count(distinct hash) from phone_items
         where ${filter.sql} and id not in (select id from upload_jobs)`,
        filter.parameters,
      );
    },
  };
}

import { isDeepStrictEqual } from 'node:util';

import type { BackupStatus } from '../../src/domain/backup/backup-status';
import type { Quality } from '../../src/domain/media/quality';
import type { BareRepository } from '../local-github-server/state/bare-repository';
import { readManifestRecords } from './read-manifest-records';
import { runHeadlessApp, type HeadlessOptions } from './run-headless-app';
import { summarizeTraffic } from './summarize-traffic';

interface BackupOptions extends HeadlessOptions {
  sourceDirectory: string;
  quality: Quality;
}

interface BackupResult {
  status: BackupStatus;
  /** One line for each item that failed. */
  failureMessages: string[];
  summary: {
    /** The items in the phone's library. The other members count this run. */
    itemCount: number;
    uploadedItemCount: number;
    failedItemCount: number;
    requestCount: number;
    sentByteCount: number;
  };
}

/** Runs the app's backup until no job can run without a retry delay. */
export function runBackup({ quality, ...options }: BackupOptions): Promise<BackupResult> {
  const settings = { quality, autoBackup: true };
  return runHeadlessApp({ ...options, settings }, async (app, { server, mediaLibrary }) => {
    const repository = server.repositories.open();
    const initialHeadId = await repository.getHeadId();

    await app.start();
    await app.waitUntilIdle();

    const { status, failedCount, queuedCount } = app.backup.state.getState();
    const failedUploads = await app.backup.queryFailedUploads(failedCount).load();
    const { requestCount, sentByteCount } = summarizeTraffic(server);
    return {
      status,
      failureMessages: failedUploads.map(({ item, reason }) => `${item.fileName}: ${reason}`),
      summary: {
        itemCount: (await mediaLibrary.listAssets()).length,
        uploadedItemCount: await countChangedRecords(repository, initialHeadId),
        // An item that is still queued did not get through in this run either.
        failedItemCount: failedCount + queuedCount,
        requestCount,
        sentByteCount,
      },
    };
  });
}

async function countChangedRecords(
  repository: BareRepository,
  initialHeadId: string | null,
): Promise<number> {
  if (initialHeadId === null || initialHeadId === (await repository.getHeadId())) return 0;
  const initialRecords = await readManifestRecords(repository, initialHeadId);
  const records = [...(await readManifestRecords(repository))];
  return records.filter(([hash, record]) => !isDeepStrictEqual(record, initialRecords.get(hash)))
    .length;
}

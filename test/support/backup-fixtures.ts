import type { UploadJobRow } from '../../src/database/tables/upload-jobs';
import type { BackupState } from '../../src/domain/backup/backup-scheduler';
import { CodeHostError } from '../../src/domain/ports/code-host-error';
import type { TestApp } from './launch-app';

export const SERVER_ERROR = new CodeHostError('server', 'The server responded with status 502');
export const HOUR_MS = 3_600_000;

export async function runBackup(app: TestApp): Promise<void> {
  await app.start();
  await app.waitUntilIdle();
}

export async function advanceTime(app: TestApp, durationMs: number): Promise<void> {
  app.services.clock.advanceTime(durationMs);
  await app.waitUntilIdle();
}

/** Lets the four retries of a failing item run. */
export async function exhaustAttempts(app: TestApp): Promise<void> {
  for (const delayMs of [30_000, 60_000, 120_000, 240_000]) await advanceTime(app, delayMs);
}

export function getBackupState(app: TestApp): BackupState {
  return app.backup.state.getState();
}

export function listJobs(app: TestApp): Promise<UploadJobRow[]> {
  return app.database.selectRows('select * from upload_jobs order by taken_at_ms');
}

export async function listAttemptCounts(app: TestApp): Promise<number[]> {
  return (await listJobs(app)).map((job) => job.attempt_count);
}

import { createHash } from 'node:crypto';

import type { UploadJobRow } from '../../src/database/tables/upload-jobs';
import type { BackupState } from '../../src/domain/backup/backup-engine';
import { listAssetIds, type StoredFile } from '../../src/domain/cloud-library/manifest-entry';
import { CodeHostError } from '../../src/domain/ports/code-host-error';
import { createFakeJpeg } from '../fakes/create-fake-jpeg';
import type { FakeAssetInput } from '../fakes/fake-media-library';
import { createSignedInApp, type LaunchOptions, type TestApp } from './launch-app';
import { listItems, readEntries } from './read-library';
import { getRepository } from './restore-fixtures';

export const SERVER_ERROR = new CodeHostError('server', 'The server responded with status 502');
export const HOUR_MS = 3_600_000;

/** A signed-in phone with `assets`, whose first backup runs at `start`. */
export async function createPhone(
  assets: FakeAssetInput[],
  options: LaunchOptions = {},
): Promise<TestApp> {
  const app = await createSignedInApp(options);
  for (const asset of assets) app.services.mediaLibrary.addAsset(asset);
  return app;
}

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

export function createPhotoInput(fileName: string, byteCount: number): FakeAssetInput {
  return { fileName, bytes: createFakeJpeg({ seed: fileName, byteCount }) };
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function getBackupState(app: TestApp): BackupState {
  return app.backup.state.getState();
}

export function listJobs(app: TestApp): Promise<UploadJobRow[]> {
  return app.database.selectRows('select * from upload_jobs order by taken_at_ms');
}

/** The names in the repository's records, sorted. */
export function listStoredNames(app: TestApp): string[] {
  return readEntries(app.services.codeHostServer)
    .map(({ fileName }) => fileName)
    .sort();
}

/** The badge of each Timeline tile, newest first. */
export async function listBadges(app: TestApp): Promise<string[]> {
  return (await listItems(app, { type: 'phone' })).map(({ backupState }) => backupState);
}

/** Reads a file from the repository without the app, wherever it is stored. */
export function readStoredBytes(app: TestApp, file: StoredFile): Uint8Array | null {
  const repository = getRepository(app);
  if (file.path !== null) return repository.readFile(file.path);
  const parts = listAssetIds(file).map((id) => repository.releases.getAsset(id).bytes);
  const offset = file.assetOffsetBytes ?? 0;
  return new Uint8Array(Buffer.concat(parts).subarray(offset, offset + file.bytes));
}

export async function listAttemptCounts(app: TestApp): Promise<number[]> {
  return (await listJobs(app)).map((job) => job.attempt_count);
}

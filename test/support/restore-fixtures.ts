import type { ManifestEntry } from '../../src/domain/cloud-library/manifest-entry';
import type { RestoreScope } from '../../src/domain/restore/restore-engine';
import type { CheckKind, CheckReport } from '../../src/domain/restore/backup-verifier';
import type { StorageLimits } from '../../src/domain/storage-limits';
import type { FakeRepository } from '../fakes/code-host/fake-repository';
import { createTestServices } from '../fakes/create-test-services';
import type { FakeAssetInput } from '../fakes/fake-media-library';
import { launchSignedInApp, type LaunchOptions, type TestApp } from './launch-app';
import { listItems, readEntries } from './read-library';

/** Limits under which a photo of the default 1 KB is stored in each of the four ways. */
export const STORAGE_LAYOUTS = {
  tree: {},
  asset: { maxTreeFileByteCount: 100 },
  archive: { maxTreeMediaByteCount: 0 },
  split: { maxTreeFileByteCount: 100, maxAssetByteCount: 400 },
} satisfies Record<string, Partial<StorageLimits>>;

export const STORAGE_LAYOUT_CASES = Object.entries(STORAGE_LAYOUTS);

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** A phone that has backed up `assets`. */
export function launchBackedUpPhone(
  assets: FakeAssetInput[],
  options: LaunchOptions = {},
): Promise<TestApp> {
  const services = createTestServices();
  for (const asset of assets) services.mediaLibrary.addAsset(asset);
  return launchSignedInApp({ ...options, services });
}

/** `IMG_0.JPG` is the oldest. */
export function createPhotoInputs(count: number): FakeAssetInput[] {
  return Array.from({ length: count }, (_, index) => ({
    fileName: `IMG_${index}.JPG`,
    createdAtMs: Date.parse('2025-03-04T10:00:00Z') + index * 60_000,
  }));
}

/** Sorted by name. */
export async function listPhoneFiles({
  services: { mediaLibrary },
}: TestApp): Promise<{ fileName: string; bytes: Uint8Array }[]> {
  return (await mediaLibrary.listAssets())
    .map(({ id, fileName }) => ({ fileName, bytes: mediaLibrary.getAssetBytes(id) }))
    .sort((first, second) => first.fileName.localeCompare(second.fileName));
}

export async function listPhoneFileNames(app: TestApp): Promise<string[]> {
  return (await listPhoneFiles(app)).map(({ fileName }) => fileName);
}

export function getRepository(app: TestApp): FakeRepository {
  return app.services.codeHostServer.getRepository();
}

export function getEntry(app: TestApp, fileName: string): ManifestEntry {
  const entries = readEntries(app.services.codeHostServer);
  const entry = entries.find((candidate) => candidate.fileName === fileName);
  if (!entry) throw new Error(`The repository has no record for ${fileName}`);
  return entry;
}

export function getItemId(app: TestApp, fileName: string): string {
  return `cloud:${getEntry(app, fileName).hash}`;
}

export async function getCloudItem(app: TestApp, fileName: string) {
  const items = await listItems(app, { type: 'cloud' });
  const item = items.find((candidate) => candidate.fileName === fileName);
  if (!item) throw new Error(`The Cloud tab has no item named ${fileName}`);
  return item;
}

/** Changes one byte of a file inside its asset, which keeps every size. */
export function corruptAssetFile(app: TestApp, fileName: string): void {
  const { releases } = getRepository(app);
  const { releaseAssetId, assetOffsetBytes = 0 } = getEntry(app, fileName);
  const bytes = releases.getAsset(Number(releaseAssetId)).bytes.slice();
  bytes[assetOffsetBytes + 10] ^= 0xff;
  releases.replaceAssetBytes(Number(releaseAssetId), bytes);
}

export async function runRestore(
  app: TestApp,
  scope: RestoreScope = { type: 'everything' },
): Promise<void> {
  await app.restore.restoreItems(scope);
  await app.waitUntilIdle();
}

/** Also waits for the repairs. */
export async function runCheck(app: TestApp, kind: CheckKind): Promise<CheckReport | null> {
  await app.verifier.startCheck(kind);
  await app.waitUntilIdle();
  return app.verifier.state.getState().lastReport;
}

import type { RestoreScope } from '../../src/domain/restore/queue/list-scope-items';
import type { CheckKind, CheckReport } from '../../src/domain/restore/verify/stored-check';
import type { TestApp } from './launch-app';
import { getEntry, getRepository } from './read-library';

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

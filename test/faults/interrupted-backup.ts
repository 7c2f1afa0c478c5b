import { createApp, type App } from '../../src/domain/create-app';
import type { Tokens } from '../../src/domain/ports/code-host';
import type { Services } from '../../src/domain/ports/services';
import type { StorageLimits } from '../../src/domain/storage-limits';
import type { FakeMediaLibrary } from '../fakes/fake-media-library';
import { createCatalogAsset, SMALL_LIMITS } from '../simulation/media-catalog';
import type { RepositoryOracle } from '../simulation/repository-oracle';
import { computeSha256 } from '../support/compute-sha256';

/** The first item fills the tree, so that the next ones go into an archive. */
export const BACKUP_LIMITS: StorageLimits = { ...SMALL_LIMITS, maxTreeMediaByteCount: 1 };

/** Oldest first: a photo for the tree, two for an archive, and a video for an asset. */
const BACKUP_ASSETS = [0, 1, 5, 11].map((catalogIndex) => createCatalogAsset(catalogIndex));

/** Signs in on a phone that has `BACKUP_ASSETS`, and closes the app before it uploads them. */
export async function setUpPhone(
  services: Services,
  mediaLibrary: FakeMediaLibrary,
  tokens: Tokens,
): Promise<void> {
  for (const asset of BACKUP_ASSETS) mediaLibrary.addAsset(asset);
  const app = await createApp(services, BACKUP_LIMITS);
  await app.account.signIn(tokens);
  await app.repositorySetup.run();
  await app.account.completeFirstRun();
  await app.close();
}

/** Launches the app, runs `task`, and closes the app once it is idle. Returns its backup state. */
export async function runApp(services: Services, task?: (app: App) => Promise<unknown>) {
  const app = await createApp(services, BACKUP_LIMITS);
  await app.start();
  await task?.(app);
  await app.waitUntilIdle();
  const state = app.backup.state.getState();
  await app.close();
  return state;
}

/** Each of `BACKUP_ASSETS` is stored byte for byte, and nothing else is. */
export function expectCompleteBackup(oracle: RepositoryOracle): void {
  const storedHashes = oracle
    .listLiveRecords()
    .map((record) => computeSha256(oracle.readStoredFile(record)));
  const expectedHashes = BACKUP_ASSETS.map(({ bytes }) => computeSha256(bytes as Uint8Array));
  expect(storedHashes.sort()).toEqual(expectedHashes.sort());
  oracle.assertRecordsNameExistingFiles();
  oracle.assertFilesAreStoredOnce();
}

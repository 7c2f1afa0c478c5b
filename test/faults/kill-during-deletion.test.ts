import type { App } from '../../src/domain/create-app';
import { createTestServices, type TestServices } from '../fakes/create-test-services';
import { createCatalogAsset } from '../simulation/media-catalog';
import { RepositoryOracle } from '../simulation/repository-oracle';
import { computeSha256 } from '../support/compute-sha256';
import { launchSignedInApp } from '../support/launch-app';
import { listItems } from '../support/read-library';
import { listPhoneFiles, runRestore } from '../support/restore-fixtures';
import { createFakeProcessServices } from './create-fake-process-services';
import { BACKUP_LIMITS, runApp, setUpPhone } from './interrupted-backup';
import { isDatabaseCommit, isRequest, type KillableProcess } from './killable-process';
import { runAtEveryKillPoint } from './run-at-every-kill-point';

/** A tree file, one of the two files of an archive, an asset and a split file. */
const DELETED_FILE_NAMES = ['IMG_0.JPG', 'IMG_1.JPG', 'VID_11.MOV', 'VID_15.MOV'];
const KEPT_ASSETS = [5, 7].map((catalogIndex) => createCatalogAsset(catalogIndex));

function readRepository({ codeHostServer }: TestServices): RepositoryOracle {
  return RepositoryOracle.fromFake(codeHostServer.getRepository());
}

async function createPhoneWithTrash(): Promise<TestServices> {
  const services = createTestServices();
  const { codeHostServer, mediaLibrary } = services;
  await setUpPhone(services, mediaLibrary, codeHostServer.issueTokens());
  for (const catalogIndex of [7, 15]) mediaLibrary.addAsset(createCatalogAsset(catalogIndex));
  await runApp(services);
  await runApp(services, async (app) => {
    const items = await listItems(app, { type: 'cloud' });
    const trashedItems = items.filter(({ fileName }) => DELETED_FILE_NAMES.includes(fileName));
    await app.editor.moveToTrash(trashedItems.map(({ id }) => id));
  });
  return services;
}

async function emptyTrash({ editor, library }: App): Promise<void> {
  await editor.deletePermanently(await library.browser.listItemIds({ type: 'trash' }));
}

async function expectKeptAssetsToRestore({ codeHostServer }: TestServices): Promise<void> {
  const services = createTestServices({ codeHostServer });
  const app = await launchSignedInApp({ services, limits: BACKUP_LIMITS });
  await runRestore(app);
  const restoredFiles = await listPhoneFiles(app);
  await app.close();

  expect(restoredFiles.map(({ bytes }) => computeSha256(bytes))).toEqual(
    KEPT_ASSETS.map(({ bytes }) => computeSha256(bytes as Uint8Array)),
  );
}

async function runInterruptedDeletion(process: KillableProcess): Promise<void> {
  const services = await createPhoneWithTrash();
  const processServices = createFakeProcessServices(process, services, services.codeHostServer);

  await process.runUntilKilled(runApp(processServices, emptyTrash));

  await expectKeptAssetsToRestore(services);
  readRepository(services).assertRecordsNameExistingFiles();

  // The trash is still full only when the kill came before the deletion was saved.
  await runApp(services, emptyTrash);

  await expectKeptAssetsToRestore(services);
  expect(readRepository(services).listLiveRecords()).toHaveLength(KEPT_ASSETS.length);
  readRepository(services).assertFilesAreStoredOnce();
}

test('stores a deleted item and a kept item in one archive', async () => {
  const records = readRepository(await createPhoneWithTrash()).listLiveRecords();

  const archivedRecords = records.filter(({ assetOffsetBytes }) => assetOffsetBytes !== undefined);

  expect(archivedRecords.map(({ fileName }) => fileName)).toEqual(['IMG_1.JPG', 'IMG_5.JPG']);
  expect(archivedRecords[0].releaseAssetId).toBe(archivedRecords[1].releaseAssetId);
});

test.each(['before', 'after'])(
  'restores every other item after a kill %s any step of a permanent deletion',
  async (stage) => {
    const killPoints = await runAtEveryKillPoint(
      (point) => (isRequest(point) || isDatabaseCommit(point)) && point.stage === stage,
      runInterruptedDeletion,
    );

    expect(killPoints.map(({ method }) => method)).toEqual(
      expect.arrayContaining(['executeScript', 'createCommit', 'deleteAsset']),
    );
  },
);

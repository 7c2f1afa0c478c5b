import { createPhotoInputs } from '../support/asset-inputs';
import {
  launchBackedUpPhone,
  launchSecondDevice,
  relaunchApp,
  type TestApp,
} from '../support/launch-app';
import {
  getEntry,
  getItemId,
  getRepository,
  readEntries,
  readManifest,
} from '../support/read-library';
import {
  corruptAssetFile,
  listPhoneFiles,
  runCheck,
  runRestore,
} from '../support/restore-fixtures';
import { STORAGE_LAYOUT_CASES, STORAGE_LAYOUTS } from '../support/storage-layouts';

const FILE_NAME = 'IMG_0.JPG';

function deleteMediaFile(app: TestApp): void {
  getRepository(app).deleteFile(String(getEntry(app, FILE_NAME).path));
}

function replaceMediaFile(app: TestApp): void {
  getRepository(app).writeFile(String(getEntry(app, FILE_NAME).path), 'other bytes');
}

function deleteThumbnail(app: TestApp): void {
  getRepository(app).deleteFile(String(getEntry(app, FILE_NAME).thumb));
}

function deleteAsset(app: TestApp): void {
  getRepository(app).releases.deleteAsset(Number(getEntry(app, FILE_NAME).releaseAssetId));
}

function deleteLastPart(app: TestApp): void {
  const assetId = getEntry(app, FILE_NAME).continuationAssetIds?.at(-1);
  getRepository(app).releases.deleteAsset(Number(assetId));
}

function truncateAsset(app: TestApp): void {
  const assetId = Number(getEntry(app, FILE_NAME).releaseAssetId);
  getRepository(app).releases.replaceAssetBytes(assetId, new Uint8Array(200));
}

function corruptAsset(app: TestApp): void {
  corruptAssetFile(app, FILE_NAME);
}

describe.each([
  ['a deleted media file', 'quick', 'tree', deleteMediaFile],
  ['a replaced media file', 'quick', 'tree', replaceMediaFile],
  ['a deleted thumbnail', 'quick', 'tree', deleteThumbnail],
  ['a deleted asset', 'quick', 'asset', deleteAsset],
  ['an altered asset', 'quick', 'asset', corruptAsset],
  ['a deleted archive', 'quick', 'archive', deleteAsset],
  ['a truncated archive', 'quick', 'archive', truncateAsset],
  ['a deleted part', 'quick', 'split', deleteLastPart],
  ['a deleted media file', 'full', 'tree', deleteMediaFile],
  ['an altered archive', 'full', 'archive', corruptAsset],
  ['an altered part', 'full', 'split', corruptAsset],
] as const)('%s, in a %s check,', (_, kind, layout, damageRepository) => {
  async function launchDamagedBackup(): Promise<TestApp> {
    const limits = STORAGE_LAYOUTS[layout];
    const app = await launchBackedUpPhone(createPhotoInputs(1), { limits });
    damageRepository(app);
    return app;
  }

  test('is found', async () => {
    const app = await launchDamagedBackup();

    const report = await runCheck(app, kind);

    expect(report).toMatchObject({ damagedItemCount: 1, repairableItemCount: 1 });
  });

  test('is repaired', async () => {
    const app = await launchDamagedBackup();

    await runCheck(app, kind);

    const otherPhone = await launchSecondDevice(app);
    expect(await runCheck(otherPhone, 'full')).toMatchObject({ damagedItemCount: 0 });
  });
});

describe('an intact backup', () => {
  test.each(STORAGE_LAYOUT_CASES)('of %s files passes a full check', async (_, limits) => {
    const app = await launchBackedUpPhone(createPhotoInputs(6), { limits });

    const report = await runCheck(app, 'full');

    expect(report).toMatchObject({ kind: 'full', checkedItemCount: 6, damagedItemCount: 0 });
  });

  test.each(STORAGE_LAYOUT_CASES)(
    'of %s files is not downloaded by a quick check',
    async (_, limits) => {
      const app = await launchBackedUpPhone(createPhotoInputs(2), { limits });

      await runCheck(app, 'quick');

      const names = app.services.codeHost.operations.map(({ name }) => name);
      expect(names.filter((name) => name.startsWith('download'))).toEqual([]);
    },
  );

  test('keeps its report across a relaunch', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(1));
    const report = await runCheck(app, 'quick');

    const relaunchedApp = await relaunchApp(app);

    expect(relaunchedApp.verifier.state.getState()).toEqual({ check: null, lastReport: report });
  });
});

describe('a damaged item that the phone lacks', () => {
  test('is listed by name', async () => {
    const app = await launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(2)));
    deleteMediaFile(app);

    await runCheck(app, 'quick');

    expect(await app.verifier.queryDamagedItems(10).load()).toMatchObject([
      { fileName: FILE_NAME, problem: 'missing', isThumbnailOnly: false, isOnPhone: false },
    ]);
  });

  test('leaves the list when its file is back', async () => {
    const app = await launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(1)));
    const path = String(getEntry(app, FILE_NAME).path);
    const bytes = getRepository(app).readFile(path);
    deleteMediaFile(app);
    await runCheck(app, 'quick');
    getRepository(app).writeFile(path, bytes as Uint8Array);

    await runCheck(app, 'quick');

    expect(await app.verifier.queryDamagedItems(10).load()).toEqual([]);
  });

  test('stays listed after a quick check, which cannot see inside an archive', async () => {
    const limits = STORAGE_LAYOUTS.archive;
    const oldPhone = await launchBackedUpPhone(createPhotoInputs(1), { limits });
    const app = await launchSecondDevice(oldPhone);
    corruptAsset(app);
    await runCheck(app, 'full');

    const report = await runCheck(app, 'quick');

    expect(report).toMatchObject({ damagedItemCount: 1, repairableItemCount: 0 });
  });
});

describe('a damaged index', () => {
  test.each(['manifest.json', 'albums.json'])('gets a deleted %s back', async (path) => {
    const app = await launchBackedUpPhone(createPhotoInputs(2));
    const expectedText = getRepository(app).readText(path);
    getRepository(app).deleteFile(path);

    const report = await runCheck(app, 'quick');

    expect(report?.recoveredPaths).toEqual([path]);
    expect(getRepository(app).readText(path)).toBe(expectedText);
  });

  test('gets back a segment that changed after a check', async () => {
    const limits = { maxRecordsPerSegment: 2 };
    const app = await launchBackedUpPhone(createPhotoInputs(5), { limits });
    await runCheck(app, 'quick');
    const [path] = readManifest(app.services.codeHostServer).segments;
    getRepository(app).writeFile(path, 'not JSON');

    await runCheck(app, 'quick');

    const newPhone = await launchSecondDevice(app);
    await runRestore(newPhone);
    expect(await listPhoneFiles(newPhone)).toEqual(await listPhoneFiles(app));
  });
});

describe('a change during a check', () => {
  test.each([
    ['quick', 'listReleases'],
    ['full', 'downloadAsset'],
  ] as const)(
    'is no damage when a %s check reaches a deleted item',
    async (kind, operationName) => {
      const limits = STORAGE_LAYOUTS.asset;
      const otherPhone = await launchBackedUpPhone(createPhotoInputs(1), { limits });
      const app = await launchSecondDevice(otherPhone);
      app.services.codeHost.onNextOperation(operationName, 'before', async () => {
        await otherPhone.editor.moveToTrash([getItemId(app, FILE_NAME)]);
        await otherPhone.editor.deletePermanently([getItemId(app, FILE_NAME)]);
        await otherPhone.waitUntilIdle();
      });

      const report = await runCheck(app, kind);

      expect(getRepository(app).releases.listAssets()).toEqual([]);
      expect(report).toMatchObject({ damagedItemCount: 0 });
    },
  );

  test('is no damage when an item is added after the listing', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(1));
    app.services.codeHost.onNextOperation('listAllFiles', 'after', async () => {
      app.services.mediaLibrary.addAsset();
      await app.backup.scanLibrary();
      await app.backup.waitUntilIdle();
    });

    const report = await runCheck(app, 'quick');

    expect(readEntries(app.services.codeHostServer)).toHaveLength(2);
    expect(report).toMatchObject({ damagedItemCount: 0 });
  });
});

describe('damage that a download found while automatic backup is off', () => {
  async function launchWithDamage(): Promise<TestApp> {
    const app = await launchBackedUpPhone(createPhotoInputs(1));
    await app.settings.updateSettings({ autoBackup: false });
    await app.backup.pause();
    deleteMediaFile(app);
    const { hash } = getEntry(app, FILE_NAME);
    await app.cloudLibrary.index.markDamaged([
      { item_hash: hash, file_hash: hash, problem: 'missing' },
    ]);
    return app;
  }

  test('is not listed as queued', async () => {
    const app = await launchWithDamage();

    const items = await app.verifier.queryDamagedItems(10).load();

    expect(items).toMatchObject([{ isOnPhone: true, isQueued: false }]);
  });

  test('is listed as queued after a check', async () => {
    const app = await launchWithDamage();

    await runCheck(app, 'quick');

    expect(await app.verifier.queryDamagedItems(10).load()).toMatchObject([{ isQueued: true }]);
  });
});

import type { Settings } from '../../src/domain/settings/settings-store';
import { createFakeJpeg } from '../fakes/create-fake-jpeg';
import type { FakeAssetInput } from '../fakes/fake-media-library';
import { createPhotoInputs } from '../support/asset-inputs';
import { advanceTime, getBackupState, listJobs, runBackup } from '../support/backup-fixtures';
import {
  createPhone,
  createTestApp,
  launchBackedUpPhone,
  relaunchApp,
  type TestApp,
} from '../support/launch-app';
import { getRepository, listBadges, listFileNames, listStoredNames } from '../support/read-library';

const ALBUM_SCOPE: Partial<Settings> = { scope: 'albums', scopeAlbumIds: ['camera'] };
const MIXED_ASSETS = [
  { fileName: 'IN.JPG', albumIds: ['camera'] },
  { fileName: 'OUT.JPG', albumIds: ['screenshots'] },
];

async function launchPausedPhone(assets: FakeAssetInput[]): Promise<TestApp> {
  const app = await createPhone(assets);
  await app.backup.pause();
  await runBackup(app);
  return app;
}

async function listQueuedIds(app: TestApp): Promise<string[]> {
  return (await listJobs(app)).map(({ id }) => id);
}

test('finds an item with an old capture date that arrives after a finished backup', async () => {
  const app = await launchBackedUpPhone([{ fileName: 'NEW.JPG' }]);

  app.services.mediaLibrary.addAsset({ fileName: 'OLD.JPG', createdAtMs: Date.UTC(2009, 5) });
  await app.waitUntilIdle();

  expect(listStoredNames(app)).toEqual(['NEW.JPG', 'OLD.JPG']);
});

test('finds an item that arrives during a scan', async () => {
  const app = await launchBackedUpPhone([{ fileName: 'A.JPG' }]);
  const { mediaLibrary } = app.services;
  const staleListing = await mediaLibrary.listAssets();
  jest.spyOn(mediaLibrary, 'listAssets').mockImplementationOnce(async () => {
    mediaLibrary.addAsset({ fileName: 'B.JPG' });
    return staleListing;
  });

  await app.backup.scanLibrary();
  await app.waitUntilIdle();

  expect(listStoredNames(app)).toEqual(['A.JPG', 'B.JPG']);
});

test('lists every item of a library that spans several pages', async () => {
  const app = await launchPausedPhone(createPhotoInputs(2300));

  expect(getBackupState(app)).toMatchObject({ queuedCount: 2300, pendingCount: 0 });
});

test('retries a scan that failed', async () => {
  const app = await createPhone([{ fileName: 'A.JPG' }]);
  jest.spyOn(app.services.mediaLibrary, 'listAssets').mockRejectedValueOnce(new Error('Busy'));
  await runBackup(app);

  await advanceTime(app, 30_000);

  expect(listStoredNames(app)).toEqual(['A.JPG']);
});

test.each([
  ['limited to one photo', 'limited', ['asset-1']],
  ['limited to none', 'limited', []],
  ['denied', 'denied', []],
] as const)('makes no commit when access is %s and then granted', async (_, permission, ids) => {
  const app = await launchBackedUpPhone(createPhotoInputs(2));
  const { headId } = getRepository(app);

  app.services.mediaLibrary.setPermission(permission, [...ids]);
  await app.waitUntilIdle();
  app.services.mediaLibrary.setPermission('granted');
  await app.waitUntilIdle();

  expect(getRepository(app).headId).toEqual(headId);
  expect(await listBadges(app)).toEqual(['done', 'done']);
});

describe('the scope', () => {
  test.each([
    ['chosen albums', ALBUM_SCOPE],
    ['excluded albums', { excludedAlbumIds: ['screenshots'] }],
  ])('follows %s', async (_, settings) => {
    const app = await launchBackedUpPhone(MIXED_ASSETS, { settings });

    expect(listStoredNames(app)).toEqual(['IN.JPG']);
  });

  test('keeps a chosen album that is emptied and then gets a photo', async () => {
    const app = await launchBackedUpPhone(MIXED_ASSETS, { settings: ALBUM_SCOPE });
    app.services.mediaLibrary.removeAsset('asset-1');
    await app.waitUntilIdle();

    app.services.mediaLibrary.addAsset({ fileName: 'LATER.JPG', albumIds: ['camera'] });
    await app.waitUntilIdle();

    expect(listStoredNames(app)).toEqual(['IN.JPG', 'LATER.JPG']);
  });

  test('drops the jobs outside it when it is narrowed', async () => {
    const app = await launchPausedPhone(MIXED_ASSETS);

    await app.settings.updateSettings(ALBUM_SCOPE);
    await app.waitUntilIdle();

    expect(await listQueuedIds(app)).toEqual(['asset-1']);
  });

  test('keeps a job that the user asked for when it is narrowed', async () => {
    const app = await launchPausedPhone(MIXED_ASSETS);
    await app.backup.requestUpload(['asset-2']);

    await app.settings.updateSettings(ALBUM_SCOPE);
    await app.waitUntilIdle();

    expect(await listQueuedIds(app)).toEqual(['asset-1', 'asset-2']);
  });

  test('stops the transfer of an item that it no longer holds', async () => {
    const app = await createPhone([...MIXED_ASSETS].reverse());
    const push = app.services.codeHost.holdNextOperation('createCommit');
    await app.start();
    await push.reached;

    await app.settings.updateSettings(ALBUM_SCOPE);
    await app.waitUntilIdle();

    expect(listStoredNames(app)).toEqual(['IN.JPG']);
  });

  test('reads an item in two chosen albums once', async () => {
    const settings: Partial<Settings> = { scope: 'albums', scopeAlbumIds: ['camera', 'trip'] };

    const app = await launchBackedUpPhone([{ albumIds: ['camera', 'trip'] }], { settings });

    expect(app.services.mediaLibrary.copiedAssetIds).toEqual(['asset-1']);
  });

  test('limits the estimate', async () => {
    const app = await createPhone(MIXED_ASSETS, { settings: ALBUM_SCOPE });

    expect(await app.backup.estimateBackup()).toEqual({ itemCount: 1, byteCount: 3_048_192 });
  });
});

describe('an item that is deleted from the phone', () => {
  test('loses its job', async () => {
    const app = await launchPausedPhone([{}]);

    app.services.mediaLibrary.removeAsset('asset-1');
    await app.waitUntilIdle();

    expect(await listJobs(app)).toEqual([]);
  });

  test('loses the edits that waited for its upload', async () => {
    const app = await launchPausedPhone([{}]);
    await app.editor.setFavourite(['phone:asset-1'], true);

    app.services.mediaLibrary.removeAsset('asset-1');
    await app.waitUntilIdle();

    expect((await app.countUnsavedWork()).editCount).toBe(0);
  });

  test('keeps its backup', async () => {
    const app = await launchBackedUpPhone([{ fileName: 'A.JPG' }]);

    app.services.mediaLibrary.removeAsset('asset-1');
    await app.waitUntilIdle();

    expect(await listFileNames(app, { type: 'cloud' })).toEqual(['A.JPG']);
  });
});

describe('app data on another phone', () => {
  async function moveAppData(app: TestApp, assets: FakeAssetInput[]): Promise<TestApp> {
    await app.close();
    app.services.mediaLibrary.removeAsset('asset-1');
    for (const asset of assets) app.services.mediaLibrary.addAsset(asset);
    const movedApp = await createTestApp({ services: app.services });
    await runBackup(movedApp);
    return movedApp;
  }

  test('uploads nothing for a photo with another asset id', async () => {
    const oldApp = await launchBackedUpPhone([{ fileName: 'A.JPG' }]);
    const { headId } = getRepository(oldApp);

    const app = await moveAppData(oldApp, [{ id: 'other-id', fileName: 'A.JPG' }]);

    expect(getRepository(app).headId).toEqual(headId);
    expect(await listBadges(app)).toEqual(['done']);
  });

  test('uploads another photo that has a known asset id', async () => {
    const modifiedAtMs = Date.UTC(2025, 0);
    const oldApp = await launchBackedUpPhone([{ fileName: 'A.JPG', modifiedAtMs }]);
    const bytes = createFakeJpeg({ seed: 'other' });

    const app = await moveAppData(oldApp, [
      { id: 'asset-1', fileName: 'B.JPG', bytes, modifiedAtMs },
    ]);

    expect(listStoredNames(app)).toEqual(['A.JPG', 'B.JPG']);
  });
});

describe('a launch with nothing new', () => {
  test('reads no file', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(3));
    app.services.mediaLibrary.copiedAssetIds.length = 0;

    await relaunchApp(app);

    expect(app.services.mediaLibrary.copiedAssetIds).toEqual([]);
  });

  test('writes to no table', async () => {
    const firstApp = await launchBackedUpPhone(createPhotoInputs(3));
    await firstApp.close();
    const app = await createTestApp({ services: firstApp.services });
    const writtenTables: string[] = [];
    app.database.subscribe((tables) => writtenTables.push(...tables));

    await runBackup(app);

    expect(writtenTables).toEqual([]);
  });

  test('makes only the requests of a sync', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(3));
    app.services.codeHost.operations.length = 0;

    await relaunchApp(app);

    expect(app.services.codeHost.operations).toHaveLength(2);
  });
});

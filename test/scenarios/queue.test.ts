import { createPhotoInputs } from '../support/asset-inputs';
import { getBackupState, listAttemptCounts, runBackup } from '../support/backup-fixtures';
import { createPhone, launchBackedUpPhone, relaunchApp, type TestApp } from '../support/launch-app';
import { getRepository, listBadges, listStoredNames, readEntries } from '../support/read-library';

async function startHeldTransfer(assetCount: number): Promise<TestApp> {
  const app = await createPhone(createPhotoInputs(assetCount));
  const push = app.services.codeHost.holdNextOperation('createCommit');
  await app.start();
  await push.reached;
  return app;
}

function listUploadOrder(app: TestApp): string[] {
  return readEntries(app.services.codeHostServer).map(({ fileName }) => fileName);
}

describe('a backup', () => {
  test('runs oldest first', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(3).reverse());

    expect(listUploadOrder(app)).toEqual(['IMG_0.JPG', 'IMG_1.JPG', 'IMG_2.JPG']);
  });

  test('starts with the item that the user asked for', async () => {
    const app = await createPhone(createPhotoInputs(3));
    await app.backup.pause();
    await runBackup(app);

    await app.backup.requestUpload(['asset-3']);
    await app.backup.resume();
    await app.waitUntilIdle();

    expect(listUploadOrder(app)).toEqual(['IMG_2.JPG', 'IMG_0.JPG', 'IMG_1.JPG']);
  });

  test('grows its batches fourfold', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(30));

    expect(
      getRepository(app)
        .commits.slice(-4)
        .map(({ message }) => message),
    ).toEqual(['Back up 1 item', 'Back up 4 items', 'Back up 16 items', 'Back up 9 items']);
  });

  test('prepares the next batch during a transfer', async () => {
    const nextCopy = Promise.withResolvers<void>();
    const app = await createPhone([{}, { onCopy: nextCopy.resolve }]);
    app.services.codeHost.holdNextOperation('createCommit');

    await app.start();
    await nextCopy.promise;

    expect(listStoredNames(app)).toEqual([]);
  });

  test('shows the item in transfer', async () => {
    const app = await startHeldTransfer(2);

    expect(app.backup.activity.getState()).toEqual({
      uploadProgress: new Map([['asset-1', 0]]),
      current: { assetId: 'asset-1', stage: 'upload', sentByteCount: 0, totalByteCount: 1024 },
    });
  });

  test('keeps the screen on while it runs', async () => {
    const app = await startHeldTransfer(1);

    expect(app.services.appLifecycle.isKeptAwake()).toBe(true);
  });

  test('lets the screen turn off once it is paused', async () => {
    const app = await startHeldTransfer(1);

    await app.backup.pause();
    await app.waitUntilIdle();

    expect(app.services.appLifecycle.isKeptAwake()).toBe(false);
  });

  test('records its time', async () => {
    const app = await launchBackedUpPhone([{}]);

    expect(getBackupState(app).lastBackupAtMs).toBe(app.services.clock.getTimeMs());
  });

  test('stays paused after a relaunch', async () => {
    const app = await startHeldTransfer(1);
    await app.backup.pause();

    const relaunchedApp = await relaunchApp(app);

    expect(getBackupState(relaunchedApp).status).toEqual({ kind: 'paused' });
  });

  test('stores two items of one batch whose thumbnails are identical', async () => {
    const app = await createPhone(createPhotoInputs(3));
    app.services.imageProcessor.encodeJpeg = async (_, { destinationPath }) => {
      await app.services.fileStore.writeBytes(destinationPath, Uint8Array.of(1));
      return { width: 1, height: 1 };
    };

    await runBackup(app);

    expect(await listBadges(app)).toEqual(['done', 'done', 'done']);
  });
});

describe('with automatic backup off', () => {
  const options = { settings: { autoBackup: false } };

  test('new items are only counted', async () => {
    const app = await launchBackedUpPhone([{}], options);

    expect(getBackupState(app)).toMatchObject({ status: { kind: 'pending' }, pendingCount: 1 });
  });

  test('"Back up now" stores them', async () => {
    const app = await launchBackedUpPhone([{}], options);

    await app.backup.backUpNow();
    await app.waitUntilIdle();

    expect(await listBadges(app)).toEqual(['done']);
  });
});

describe.each([
  ['a pause', (app: TestApp) => app.backup.pause(), 'paused'],
  [
    'going offline',
    (app: TestApp) => app.services.networkMonitor.setConnectionType('offline'),
    'offline',
  ],
  [
    'a change to cellular',
    (app: TestApp) => app.services.networkMonitor.setConnectionType('cellular'),
    'cellularBlocked',
  ],
])('%s during a transfer', (_, interruptTransfer, expectedKind) => {
  async function interruptBackup(): Promise<TestApp> {
    const app = await startHeldTransfer(3);
    await interruptTransfer(app);
    await app.waitUntilIdle();
    return app;
  }

  test('stops the transfer with its reason', async () => {
    const app = await interruptBackup();

    expect(getBackupState(app)).toMatchObject({ status: { kind: expectedKind }, queuedCount: 3 });
  });

  test('counts against no item', async () => {
    const app = await interruptBackup();

    expect(await listAttemptCounts(app)).toEqual([0, 0, 0]);
  });

  test('leaves no temporary file', async () => {
    const app = await interruptBackup();

    expect(app.services.fileStore.listPaths()).toEqual([]);
  });
});

test('continues when cellular is allowed', async () => {
  const app = await startHeldTransfer(1);
  app.services.networkMonitor.setConnectionType('cellular');

  await app.settings.updateSettings({ allowCellular: true });
  await app.waitUntilIdle();

  expect(await listBadges(app)).toEqual(['done']);
});

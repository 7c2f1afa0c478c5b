import { createPhotoInput, createPhotoInputs } from '../support/asset-inputs';
import { advanceTime, getBackupState, runBackup } from '../support/backup-fixtures';
import { computeSha256 } from '../support/compute-sha256';
import { createPhone, type TestApp } from '../support/launch-app';
import { getEntry, listBadges, readStoredBytes } from '../support/read-library';
import { STORAGE_LAYOUT_CASES, STORAGE_LAYOUTS } from '../support/storage-layouts';

test.each(STORAGE_LAYOUT_CASES)(
  'backs up %s files that together exceed the free space',
  async (_, limits) => {
    const app = await createPhone(createPhotoInputs(30), { limits });
    app.services.fileStore.capacityByteCount = 6000;

    await runBackup(app);

    expect(getBackupState(app).backedUpCount).toBe(30);
  },
);

test('keeps temporary files within two batches, one of them in two forms', async () => {
  const assets = Array.from({ length: 60 }, (_, index) => createPhotoInput(`${index}.JPG`, 10_000));
  const app = await createPhone(assets, { limits: { maxBatchByteCount: 50_000 } });

  await runBackup(app);

  expect(app.services.fileStore.peakUsedByteCount).toBeLessThan(3.1 * 50_000);
});

test('holds only one file that is larger than a batch, and one of its parts', async () => {
  const videos = ['A.MOV', 'B.MOV'].map((name) => createPhotoInput(name, 100_000));
  const limits = {
    maxTreeFileByteCount: 5000,
    maxBatchByteCount: 20_000,
    maxAssetByteCount: 30_000,
  };
  const app = await createPhone(videos, { limits });

  await runBackup(app);

  expect(app.services.fileStore.peakUsedByteCount).toBeLessThan(131_000);
});

describe('with too little space for one item', () => {
  async function backUpWithLittleSpace(): Promise<TestApp> {
    const app = await createPhone([{}, createPhotoInput('LARGE.JPG', 50_000), {}]);
    app.services.fileStore.capacityByteCount = 60_000;
    await runBackup(app);
    return app;
  }

  test('smaller items are backed up', async () => {
    const app = await backUpWithLittleSpace();

    expect(await listBadges(app)).toEqual(['done', 'queued', 'done']);
  });

  test('the status says how much to free', async () => {
    const app = await backUpWithLittleSpace();

    expect(getBackupState(app).status).toEqual({ kind: 'storageLow', requiredByteCount: 90_000 });
  });

  test('the item is backed up once there is space', async () => {
    const app = await backUpWithLittleSpace();

    app.services.fileStore.capacityByteCount += 90_000;
    await advanceTime(app, 30_000);

    expect(getBackupState(app).status.kind).toBe('complete');
  });
});

describe('a prepared file that the system purges', () => {
  test.each(STORAGE_LAYOUT_CASES)(
    'before a transfer of %s files is prepared again',
    async (_, limits) => {
      const app = await createPhone(createPhotoInputs(1), { limits });
      const { codeHost, fileStore } = app.services;
      codeHost.onNextOperation('uploadAsset', 'before', () => fileStore.purgeFiles());
      codeHost.onNextOperation('createCommit', 'before', () => fileStore.purgeFiles());
      await runBackup(app);

      await advanceTime(app, 30_000);
      await advanceTime(app, 60_000);

      expect(await listBadges(app)).toEqual(['done']);
    },
  );

  test('while its archive is written is not stored as a partial archive', async () => {
    const app = await createPhone(createPhotoInputs(1), { limits: STORAGE_LAYOUTS.archive });
    const { fileStore } = app.services;
    const appendFile = fileStore.appendFile.bind(fileStore);
    jest.spyOn(fileStore, 'appendFile').mockImplementationOnce(async (path, sourcePath) => {
      await fileStore.deletePath(path);
      await appendFile(path, sourcePath);
    });
    await runBackup(app);

    await advanceTime(app, 30_000);

    const entry = getEntry(app, 'IMG_0.JPG');
    expect(computeSha256(readStoredBytes(app, entry) ?? new Uint8Array())).toBe(entry.hash);
  });
});

import { strToU8 } from 'fflate';

import { createFakeJpeg } from '../fakes/create-fake-jpeg';
import { createPhotoInputs } from '../support/asset-inputs';
import { launchBackedUpPhone, launchSecondDevice } from '../support/launch-app';
import { getEntry, getItemId, getRepository } from '../support/read-library';
import {
  corruptAssetFile,
  listPhoneFileNames,
  listPhoneFiles,
  runRestore,
} from '../support/restore-fixtures';
import { STORAGE_LAYOUT_CASES, STORAGE_LAYOUTS } from '../support/storage-layouts';

const EDITED_LIVE_PHOTO = {
  fileName: 'LIVE.JPG',
  pairedVideo: strToU8('motion'),
  editBytes: createFakeJpeg({ seed: 'edit' }),
};

describe('restoring to a new phone', () => {
  test.each(STORAGE_LAYOUT_CASES)('returns the bytes and names of %s files', async (_, limits) => {
    const oldPhone = await launchBackedUpPhone(createPhotoInputs(6), { limits });
    const newPhone = await launchSecondDevice(oldPhone);

    await runRestore(newPhone);

    expect(await listPhoneFiles(newPhone)).toEqual(await listPhoneFiles(oldPhone));
  });

  test('keeps the capture time', async () => {
    const createdAtMs = Date.parse('2019-08-01T09:30:00Z');
    const newPhone = await launchSecondDevice(await launchBackedUpPhone([{ createdAtMs }]));

    await runRestore(newPhone);

    expect(await newPhone.services.mediaLibrary.listAssets()).toMatchObject([{ createdAtMs }]);
  });

  test('saves every part of an edited Live Photo', async () => {
    const newPhone = await launchSecondDevice(await launchBackedUpPhone([EDITED_LIVE_PHOTO]));

    await runRestore(newPhone);

    expect((await listPhoneFiles(newPhone)).map(({ bytes }) => bytes)).toEqual([
      EDITED_LIVE_PHOTO.editBytes,
      expect.any(Uint8Array),
      EDITED_LIVE_PHOTO.pairedVideo,
    ]);
  });

  test.each(['original', 'saver'] as const)(
    'causes no upload after a %s backup',
    async (quality) => {
      const assets = [...createPhotoInputs(2), EDITED_LIVE_PHOTO];
      const oldPhone = await launchBackedUpPhone(assets, { settings: { quality } });
      const newPhone = await launchSecondDevice(oldPhone);
      const { headId } = getRepository(oldPhone);

      await runRestore(newPhone);
      await newPhone.backup.scanLibrary();
      await newPhone.waitUntilIdle();

      expect(newPhone.backup.state.getState()).toMatchObject({ backedUpCount: 5, queuedCount: 0 });
      expect(getRepository(oldPhone).headId).toBe(headId);
    },
  );

  test('reports its totals when it finishes', async () => {
    const newPhone = await launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(3)));
    const { byteCount } = await newPhone.restore.planRestore({ type: 'everything' });

    await runRestore(newPhone);

    expect(newPhone.restore.state.getState()).toEqual({
      status: { kind: 'finished' },
      totalItemCount: 3,
      restoredItemCount: 3,
      skippedItemCount: 0,
      failedItemCount: 0,
      totalByteCount: byteCount,
      completedByteCount: byteCount,
    });
  });

  test('leaves no temporary file', async () => {
    const limits = STORAGE_LAYOUTS.archive;
    const oldPhone = await launchBackedUpPhone(createPhotoInputs(3), { limits });
    const newPhone = await launchSecondDevice(oldPhone);

    await runRestore(newPhone);

    expect(newPhone.services.fileStore.listPaths()).toEqual([]);
  });

  test('downloads each archive in one request', async () => {
    const limits = STORAGE_LAYOUTS.archive;
    const oldPhone = await launchBackedUpPhone(createPhotoInputs(20), { limits });
    const newPhone = await launchSecondDevice(oldPhone);

    await runRestore(newPhone);

    const archiveCount = getRepository(oldPhone).releases.listAssets().length;
    expect(newPhone.services.codeHost.countOperations('downloadAsset')).toBe(archiveCount);
  });
});

describe('the scope of a restore', () => {
  test('is limited to an album', async () => {
    const app = await launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(3)));
    const albumId = await app.editor.createAlbum('Trip');
    await app.editor.addToAlbum(albumId, [getItemId(app, 'IMG_1.JPG')]);

    await runRestore(app, { type: 'album', albumId });

    expect(await listPhoneFileNames(app)).toEqual(['IMG_1.JPG']);
  });

  test('is limited to the favourites', async () => {
    const app = await launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(3)));
    await app.editor.setFavourite([getItemId(app, 'IMG_2.JPG')], true);

    await runRestore(app, { type: 'favourites' });

    expect(await listPhoneFileNames(app)).toEqual(['IMG_2.JPG']);
  });

  test('is limited to the selected items', async () => {
    const app = await launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(3)));

    await runRestore(app, { type: 'items', itemIds: [getItemId(app, 'IMG_0.JPG')] });

    expect(await listPhoneFileNames(app)).toEqual(['IMG_0.JPG']);
  });

  test('leaves out the trash', async () => {
    const app = await launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(2)));
    await app.editor.moveToTrash([getItemId(app, 'IMG_0.JPG')]);

    await runRestore(app);

    expect(await listPhoneFileNames(app)).toEqual(['IMG_1.JPG']);
  });

  test('loses an item that is trashed while it is queued', async () => {
    const app = await launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(2)));
    app.services.networkMonitor.setConnectionType('cellular');
    await runRestore(app);

    await app.editor.moveToTrash([getItemId(app, 'IMG_0.JPG')]);
    app.services.networkMonitor.setConnectionType('wifi');
    await app.waitUntilIdle();

    expect(await listPhoneFileNames(app)).toEqual(['IMG_1.JPG']);
  });

  test('includes the items of an index that is not read yet', async () => {
    const limits = { maxRecordsPerSegment: 2 };
    const oldPhone = await launchBackedUpPhone(createPhotoInputs(5), { limits });
    const newPhone = await launchSecondDevice(oldPhone);
    await newPhone.cloudLibrary.clearIndex();

    const addedCount = await newPhone.restore.restoreItems({ type: 'everything' });

    expect(addedCount).toBe(5);
  });
});

describe('a file that the phone has', () => {
  test('is not in the plan', async () => {
    const app = await launchBackedUpPhone([...createPhotoInputs(2), EDITED_LIVE_PHOTO]);
    app.services.mediaLibrary.removeAsset('asset-1');
    await app.backup.scanLibrary();

    const plan = await app.restore.planRestore({ type: 'everything' });

    expect(plan).toMatchObject({ itemCount: 1, onPhoneItemCount: 2 });
  });

  test.each([
    ['its name', { fileName: 'IMG_0.JPG' }],
    ['a numbered name', { fileName: 'IMG_0 (1).JPG' }],
    ['its capture time', { ...createPhotoInputs(1)[0], fileName: 'renamed.jpg' }],
  ])('is recognised by %s before it is hashed', async (_, asset) => {
    const oldPhone = await launchBackedUpPhone(createPhotoInputs(1));
    const app = await launchSecondDevice(oldPhone, { settings: { autoBackup: false } });
    await app.backup.stop();
    const bytes = oldPhone.services.mediaLibrary.getAssetBytes('asset-1');
    app.services.mediaLibrary.addAsset({ ...asset, bytes });

    await runRestore(app);

    expect(await listPhoneFileNames(app)).toEqual([asset.fileName]);
  });

  test('is not confused with another file of the same name', async () => {
    const oldPhone = await launchBackedUpPhone(createPhotoInputs(1));
    const app = await launchSecondDevice(oldPhone, { settings: { autoBackup: false } });
    app.services.mediaLibrary.addAsset({ fileName: 'IMG_0.JPG', bytes: strToU8('other') });

    await runRestore(app);

    expect(await listPhoneFileNames(app)).toEqual(['IMG_0.JPG', 'IMG_0.JPG']);
  });

  test('still gets the part that the phone lacks', async () => {
    const oldPhone = await launchBackedUpPhone([
      { fileName: 'LIVE.JPG', pairedVideo: strToU8('motion') },
    ]);
    const app = await launchSecondDevice(oldPhone);
    app.services.mediaLibrary.addAsset({ fileName: 'LIVE.JPG' });
    await app.backup.scanLibrary();
    await app.waitUntilIdle();

    await runRestore(app);

    expect(await listPhoneFileNames(app)).toEqual(['LIVE.JPG', 'LIVE.MOV']);
  });
});

describe('a damaged file', () => {
  test('does not stop the other files of its request', async () => {
    const app = await launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(3)));
    getRepository(app).blobs.delete(String(getEntry(app, 'IMG_1.JPG').blobId));

    await runRestore(app);

    expect(await listPhoneFileNames(app)).toEqual(['IMG_0.JPG', 'IMG_2.JPG']);
  });

  test.each(['asset', 'archive', 'split'] as const)('is not saved from a %s', async (layout) => {
    const limits = STORAGE_LAYOUTS[layout];
    const oldPhone = await launchBackedUpPhone(createPhotoInputs(3), { limits });
    const app = await launchSecondDevice(oldPhone);
    corruptAssetFile(app, 'IMG_1.JPG');

    await runRestore(app);

    expect(await listPhoneFileNames(app)).toEqual(['IMG_0.JPG', 'IMG_2.JPG']);
  });

  test('is named in the failure', async () => {
    const app = await launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(2)));
    getRepository(app).blobs.delete(String(getEntry(app, 'IMG_1.JPG').blobId));

    await runRestore(app);

    expect(await app.restore.queryFailedRestores(10).load()).toMatchObject([
      { failure: { kind: 'damagedFile', fileName: 'IMG_1.JPG', problem: 'missing' } },
    ]);
  });

  test('is restored from its new location when another device has repaired it', async () => {
    const limits = STORAGE_LAYOUTS.asset;
    const oldPhone = await launchBackedUpPhone(createPhotoInputs(1), { limits });
    const newPhone = await launchSecondDevice(oldPhone);
    corruptAssetFile(oldPhone, 'IMG_0.JPG');
    await oldPhone.verifier.startCheck('quick');
    await oldPhone.waitUntilIdle();

    await runRestore(newPhone);

    expect(await listPhoneFiles(newPhone)).toEqual(await listPhoneFiles(oldPhone));
  });
});

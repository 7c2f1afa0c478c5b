import { createFakeJpeg } from '../../../test/fakes/create-fake-jpeg';
import { launchBackedUpPhone, type TestApp } from '../../../test/support/launch-app';
import { getEntry, getItemId } from '../../../test/support/read-library';

const FILE_NAME = 'IMG_1.JPG';

/** A backed-up photo is edited and then favourited, which waits for Wi-Fi to upload the edit. */
async function launchWithWaitingFavourite() {
  const app = await launchBackedUpPhone([{ id: 'asset', fileName: FILE_NAME }]);
  app.services.networkMonitor.setConnectionType('cellular');
  app.services.mediaLibrary.modifyAsset('asset', { editBytes: createFakeJpeg({ seed: 'edit' }) });
  await app.waitUntilIdle();
  await app.editor.setFavourite(['phone:asset'], true);
  return { app, cloudItemIds: [getItemId(app, FILE_NAME)] };
}

async function connectToWifi(app: TestApp): Promise<void> {
  await app.waitUntilIdle();
  app.services.networkMonitor.setConnectionType('wifi');
  await app.waitUntilIdle();
}

test('keeps an item in the trash when an earlier favourite was waiting for its upload', async () => {
  const { app, cloudItemIds } = await launchWithWaitingFavourite();

  await app.editor.moveToTrash(cloudItemIds);
  await connectToWifi(app);

  expect(getEntry(app, FILE_NAME)).toMatchObject({
    trashedAt: expect.any(String),
    favourite: true,
  });
});

test('keeps an item deleted when an earlier favourite had requested its upload', async () => {
  const { app, cloudItemIds } = await launchWithWaitingFavourite();

  await app.editor.moveToTrash(cloudItemIds);
  await app.editor.deletePermanently(cloudItemIds);
  await connectToWifi(app);

  expect(getEntry(app, FILE_NAME).deletedAt).toBeDefined();
});

test('cancels a waiting favourite when the cloud item is unfavourited', async () => {
  const { app, cloudItemIds } = await launchWithWaitingFavourite();

  await app.editor.setFavourite(cloudItemIds, false);
  await connectToWifi(app);

  expect(getEntry(app, FILE_NAME).favourite).toBe(false);
});

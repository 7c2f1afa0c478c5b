import { createPhotoInput } from '../support/asset-inputs';
import { launchBackedUpPhone, launchSecondDevice, type TestApp } from '../support/launch-app';
import {
  getEntry,
  getItemId,
  getRepository,
  listBadges,
  readStoredBytes,
} from '../support/read-library';
import { runRestore } from '../support/restore-fixtures';

describe('after the quality is raised', () => {
  const photo = createPhotoInput('A.JPG', 20_000);

  async function raiseQuality(): Promise<TestApp> {
    const app = await launchBackedUpPhone([photo], { settings: { quality: 'saver' } });
    await app.settings.updateSettings({ quality: 'original' });
    await app.waitUntilIdle();
    return app;
  }

  async function runUpgrade(app: TestApp): Promise<void> {
    await app.backup.upgradeQuality();
    await app.waitUntilIdle();
  }

  test('the reduced copy is only offered for an upgrade', async () => {
    const app = await raiseQuality();

    expect(await app.backup.queryUpgradableCount().load()).toBe(1);
  });

  test('an upgrade stores the original', async () => {
    const app = await raiseQuality();

    await runUpgrade(app);

    expect(readStoredBytes(app, getEntry(app, 'A.JPG'))).toEqual(photo.bytes);
  });

  test('an upgrade keeps the favourite and the hash of the reduced copy', async () => {
    const app = await raiseQuality();
    const { storedHash } = getEntry(app, 'A.JPG');
    await app.editor.setFavourite([getItemId(app, 'A.JPG')], true);

    await runUpgrade(app);

    expect(getEntry(app, 'A.JPG')).toMatchObject({
      favourite: true,
      previousStoredHashes: [storedHash],
    });
  });

  test('an upgraded item is backed up again', async () => {
    const app = await raiseQuality();

    await runUpgrade(app);

    expect(await listBadges(app)).toEqual(['done']);
  });

  test('a restored reduced copy is not offered as an original', async () => {
    const newPhone = await launchSecondDevice(await raiseQuality());

    await runRestore(newPhone);

    expect(await newPhone.backup.queryUpgradableCount().load()).toBe(0);
  });
});

describe('a repair', () => {
  async function removeStoredFile(app: TestApp): Promise<void> {
    const { hash, path } = getEntry(app, 'A.JPG');
    getRepository(app).deleteFile(path ?? '');
    await app.cloudLibrary.index.markDamaged([
      { item_hash: hash, file_hash: hash, problem: 'missing' },
    ]);
    await app.backup.requestRepair();
    await app.waitUntilIdle();
  }

  test('keeps the original although the setting is now Space saver', async () => {
    const photo = createPhotoInput('A.JPG', 20_000);
    const app = await launchBackedUpPhone([photo]);
    await app.settings.updateSettings({ quality: 'saver' });

    await removeStoredFile(app);

    expect(readStoredBytes(app, getEntry(app, 'A.JPG'))).toEqual(photo.bytes);
  });

  test('uses a restored reduced copy without reducing it again', async () => {
    const settings = { quality: 'saver' } as const;
    const oldPhone = await launchBackedUpPhone([createPhotoInput('A.JPG', 20_000)], { settings });
    const entry = getEntry(oldPhone, 'A.JPG');
    const expectedBytes = readStoredBytes(oldPhone, entry);
    const app = await launchSecondDevice(oldPhone, { settings });
    await runRestore(app);

    await removeStoredFile(app);

    expect(readStoredBytes(app, getEntry(app, 'A.JPG'))).toEqual(expectedBytes);
  });

  test('never replaces an original with its edit', async () => {
    const editBytes = createPhotoInput('edit', 2000).bytes;
    const oldPhone = await launchBackedUpPhone([{ fileName: 'A.JPG', editBytes }]);
    const app = await launchSecondDevice(oldPhone);
    app.services.mediaLibrary.addAsset({ bytes: editBytes });
    await app.waitUntilIdle();

    await removeStoredFile(app);

    expect(readStoredBytes(app, getEntry(app, 'A.JPG'))).toBeNull();
  });
});

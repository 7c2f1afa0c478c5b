import { strToU8 } from 'fflate';

import { createPhotoInput, createPhotoInputs } from '../support/asset-inputs';
import { getBackupState, listJobs, runBackup } from '../support/backup-fixtures';
import {
  createPhone,
  createSecondPhone,
  launchBackedUpPhone,
  launchSecondDevice,
  type TestApp,
} from '../support/launch-app';
import {
  getEntry,
  getItemId,
  getRepository,
  listBadges,
  listStoredNames,
  readEntries,
  readStoredBytes,
} from '../support/read-library';
import { runRestore } from '../support/restore-fixtures';
import { STORAGE_LAYOUT_CASES, STORAGE_LAYOUTS } from '../support/storage-layouts';

const PHOTO = createPhotoInput('A.JPG', 20_000);
const SPACE_SAVER = { settings: { quality: 'saver' } } as const;

/** `second` finishes its backup while the first push of `first` is on its way. */
async function raceBackups(first: TestApp, second: TestApp): Promise<void> {
  first.services.codeHost.onNextOperation('createCommit', 'before', () => runBackup(second));
  await runBackup(first);
}

async function trashItem(app: TestApp): Promise<void> {
  await app.editor.moveToTrash([getItemId(app, 'A.JPG')]);
  await app.waitUntilIdle();
}

async function deleteItem(app: TestApp): Promise<void> {
  await trashItem(app);
  await app.editor.deletePermanently([getItemId(app, 'A.JPG')]);
  await app.waitUntilIdle();
}

describe.each(STORAGE_LAYOUT_CASES)('two simultaneous backups of %s files', (_, limits) => {
  async function backUpTogether(): Promise<[TestApp, TestApp]> {
    const photos = createPhotoInputs(12);
    const first = await createPhone(photos.slice(0, 8), { limits });
    const second = await createSecondPhone(first, photos.slice(0, 4).concat(photos.slice(8)));
    await Promise.all([runBackup(first), runBackup(second)]);
    return [first, second];
  }

  test('both back up all of their photos', async () => {
    const apps = await backUpTogether();

    expect(apps.map((app) => getBackupState(app).backedUpCount)).toEqual([8, 8]);
  });

  test('leave one record for each photo', async () => {
    const [app] = await backUpTogether();

    expect(listStoredNames(app)).toHaveLength(12);
  });
});

test('does not wait for a device whose transfer is stalled', async () => {
  const first = await createPhone([{ fileName: 'A.JPG' }]);
  const second = await createSecondPhone(first, [{ fileName: 'B.JPG' }]);
  const push = first.services.codeHost.holdNextOperation('createCommit');
  await first.start();
  await push.reached;

  await runBackup(second);

  expect(listStoredNames(second)).toEqual(['B.JPG']);
});

test('deletes its own asset when the other device stored the file first', async () => {
  const first = await createPhone([PHOTO], { limits: STORAGE_LAYOUTS.asset });

  await raceBackups(first, await createSecondPhone(first, [PHOTO]));

  expect(getRepository(first).releases.listAssets()).toMatchObject([
    { id: getEntry(first, 'A.JPG').releaseAssetId },
  ]);
});

test("ends a waiting job when a sync finds the other device's upload", async () => {
  const first = await createPhone([PHOTO]);
  first.services.codeHost.onNextOperation('createCommit', 'before', () => first.backup.pause());
  await runBackup(first);
  await runBackup(await createSecondPhone(first, [PHOTO]));

  await first.cloudLibrary.sync();

  expect(await listJobs(first)).toEqual([]);
});

test('adds only the motion to a record that the other device stored without it', async () => {
  const first = await launchBackedUpPhone([PHOTO]);
  const entry = getEntry(first, 'A.JPG');

  await runBackup(await createSecondPhone(first, [{ ...PHOTO, pairedVideo: strToU8('motion') }]));

  expect(getEntry(first, 'A.JPG')).toEqual({
    ...entry,
    resources: [expect.objectContaining({ role: 'pairedVideo' })],
  });
});

describe.each([
  ['trashed', trashItem, 'trashedAt'],
  ['deleted permanently', deleteItem, 'deletedAt'],
])('an item that one device has %s', (_, removeItem, expectedField) => {
  test('is not uploaded again by another that has the file', async () => {
    const first = await launchBackedUpPhone([PHOTO]);
    await removeItem(first);
    const { headId } = getRepository(first);
    const second = await createSecondPhone(first, [PHOTO]);

    await runBackup(second);

    expect(getRepository(first).headId).toEqual(headId);
    expect(await listJobs(second)).toEqual([]);
  });

  test('is not brought back by an upload that was already in flight', async () => {
    const first = await createPhone([PHOTO]);
    const second = await createSecondPhone(first, [PHOTO]);
    first.services.codeHost.onNextOperation('createCommit', 'before', async () => {
      await runBackup(second);
      await removeItem(second);
    });

    await runBackup(first);

    expect(getEntry(first, 'A.JPG')).toHaveProperty(expectedField);
  });
});

test('stores a deleted item again when the user asks for it', async () => {
  const app = await launchBackedUpPhone([{ ...PHOTO, pairedVideo: strToU8('motion') }]);
  await deleteItem(app);

  await app.backup.requestUpload(['asset-1']);
  await app.waitUntilIdle();

  expect(readStoredBytes(app, getEntry(app, 'A.JPG'))).toEqual(PHOTO.bytes);
  expect(await listBadges(app)).toEqual(['done']);
});

describe('the original stays when a Space saver device', () => {
  test('backs up the same photo', async () => {
    const first = await launchBackedUpPhone([PHOTO]);

    await runBackup(await createSecondPhone(first, [PHOTO], SPACE_SAVER));

    expect(readStoredBytes(first, getEntry(first, 'A.JPG'))).toEqual(PHOTO.bytes);
  });

  test.each([
    ['loses', 'saver', 'original'],
    ['wins', 'original', 'saver'],
  ] as const)('%s a race with it', async (_, firstQuality, secondQuality) => {
    const first = await createPhone([PHOTO], { settings: { quality: firstQuality } });
    const second = await createSecondPhone(first, [PHOTO], {
      settings: { quality: secondQuality },
    });

    await raceBackups(first, second);

    expect(readStoredBytes(first, getEntry(first, 'A.JPG'))).toEqual(PHOTO.bytes);
  });
});

test.each([
  [
    'favourite',
    (app: TestApp, ids: string[]) => app.editor.setFavourite(ids, true),
    { favourite: true },
  ],
  [
    'move to the trash',
    (app: TestApp, ids: string[]) => app.editor.moveToTrash(ids),
    { trashedAt: expect.any(String) },
  ],
])("keeps both an upgrade in flight and the other device's %s", async (_, editItems, fields) => {
  const first = await launchBackedUpPhone([PHOTO], SPACE_SAVER);
  const second = await launchSecondDevice(first);
  await first.settings.updateSettings({ quality: 'original' });
  first.services.codeHost.onNextOperation('createCommit', 'before', async () => {
    await editItems(second, [getItemId(second, 'A.JPG')]);
    await second.waitUntilIdle();
  });

  await first.backup.upgradeQuality();
  await first.waitUntilIdle();

  expect(readEntries(first.services.codeHostServer)).toMatchObject([
    { quality: 'original', ...fields },
  ]);
});

test('uploads no reduced copy, edit or paired video that a restore saved', async () => {
  const editBytes = createPhotoInput('edit', 2000).bytes;
  const livePhoto = { ...PHOTO, editBytes, pairedVideo: strToU8('motion') };
  const newPhone = await launchSecondDevice(await launchBackedUpPhone([livePhoto], SPACE_SAVER));
  const { headId } = getRepository(newPhone);

  await runRestore(newPhone);

  expect(getRepository(newPhone).headId).toEqual(headId);
  expect(await listBadges(newPhone)).toEqual(['done', 'done', 'done']);
});

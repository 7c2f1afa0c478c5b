import { strToU8 } from 'fflate';

import { createFakeJpeg } from '../../../test/fakes/create-fake-jpeg';
import { createPhotoInputs } from '../../../test/support/asset-inputs';
import {
  launchBackedUpPhone,
  launchSecondDevice,
  relaunchApp,
  type TestApp,
} from '../../../test/support/launch-app';
import {
  getCloudItem,
  getEntry,
  getRepository,
  listItems,
} from '../../../test/support/read-library';
import { corruptAssetFile } from '../../../test/support/restore-fixtures';
import { STORAGE_LAYOUT_CASES, STORAGE_LAYOUTS } from '../../../test/support/storage-layouts';
import { DamagedFileError } from '../failure';
import type { LibraryItem } from '../library/library-item';
import { AbortError } from '../ports/abort-error';

const FILE_NAME = 'IMG_0.JPG';
const VIDEO = { fileName: 'CLIP.MOV', bytes: strToU8('video '.repeat(200)) };
const LIVE_PHOTO = { fileName: 'LIVE.JPG', pairedVideo: strToU8('motion') };

async function launchCloudOnlyPhone(
  ...parameters: Parameters<typeof launchBackedUpPhone>
): Promise<TestApp> {
  return launchSecondDevice(await launchBackedUpPhone(...parameters));
}

function readSource({ services: { fileStore } }: TestApp, source: unknown): Promise<Uint8Array> {
  return fileStore.readBytes(decodeURI(String(source).replace(fileStore.getUri(''), '')));
}

function loadThumbnail(app: TestApp, item: LibraryItem) {
  return app.mediaLoader.loadThumbnail(item, new AbortController().signal);
}

describe('a thumbnail', () => {
  test("is the phone's own copy when it has one", async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(1));

    const source = app.mediaLoader.getAvailableThumbnail(await getCloudItem(app, FILE_NAME));

    expect(source).toBe('ph://asset-1');
  });

  test('is downloaded from the repository', async () => {
    const app = await launchCloudOnlyPhone(createPhotoInputs(1));

    const source = await loadThumbnail(app, await getCloudItem(app, FILE_NAME));

    const path = String(getEntry(app, FILE_NAME).thumb);
    expect(await readSource(app, source)).toEqual(getRepository(app).readFile(path));
  });

  test('comes with its neighbours, a hundred in each request', async () => {
    const app = await launchCloudOnlyPhone(createPhotoInputs(250));

    for (const item of await listItems(app, { type: 'cloud' })) await loadThumbnail(app, item);

    expect(app.services.codeHost.countOperations('downloadBlobs')).toBe(3);
  });

  test('is served offline after a relaunch', async () => {
    const app = await launchCloudOnlyPhone(createPhotoInputs(1));
    const item = await getCloudItem(app, FILE_NAME);
    const expectedSource = await loadThumbnail(app, item);
    app.services.networkMonitor.setConnectionType('offline');

    const source = await loadThumbnail(await relaunchApp(app), item);

    expect(source).toBe(expectedSource);
  });

  test('is no longer available after a purge in the background', async () => {
    const app = await launchCloudOnlyPhone(createPhotoInputs(1));
    const item = await getCloudItem(app, FILE_NAME);
    await loadThumbnail(app, item);

    app.services.appLifecycle.setInForeground(false);
    app.services.fileStore.purgeFiles();
    app.services.appLifecycle.setInForeground(true);
    await app.waitUntilIdle();

    expect(app.mediaLoader.getAvailableThumbnail(item)).toBeNull();
  });

  test('stops its download when its only requester aborts', async () => {
    const app = await launchCloudOnlyPhone(createPhotoInputs(1));
    const download = app.services.codeHost.holdNextOperation('downloadBlobs');
    const controller = new AbortController();
    const item = await getCloudItem(app, FILE_NAME);
    const result = app.mediaLoader.loadThumbnail(item, controller.signal);
    const { signal } = await download.reached;

    controller.abort();

    await expect(result).rejects.toThrow(AbortError);
    expect(signal?.aborted).toBe(true);
  });

  test('arrives when another requester of its page aborts', async () => {
    const app = await launchCloudOnlyPhone(createPhotoInputs(2));
    const [firstItem, secondItem] = await listItems(app, { type: 'cloud' });
    const controller = new AbortController();
    app.services.codeHost.onNextOperation('downloadBlobs', 'before', () => controller.abort());

    const results = await Promise.allSettled([
      app.mediaLoader.loadThumbnail(firstItem, controller.signal),
      loadThumbnail(app, secondItem),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  test('is null when the host lacks it, while its page still arrives', async () => {
    const app = await launchCloudOnlyPhone(createPhotoInputs(2));
    getRepository(app).blobs.delete(String(getEntry(app, FILE_NAME).thumbBlobId));
    const items = await listItems(app, { type: 'cloud' });

    const sources = await Promise.all(items.map((item) => loadThumbnail(app, item)));

    expect(sources).toEqual([expect.any(String), null]);
  });
});

describe('a full image', () => {
  test.each(STORAGE_LAYOUT_CASES)('has the bytes of a %s file', async (_, limits) => {
    const bytes = createFakeJpeg({ seed: 'photo' });
    const app = await launchCloudOnlyPhone([{ fileName: FILE_NAME, bytes }], { limits });

    const source = await app.mediaLoader.loadImage(await getCloudItem(app, FILE_NAME), {});

    expect(await readSource(app, source)).toEqual(bytes);
  });

  test('is the latest edit', async () => {
    const editBytes = createFakeJpeg({ seed: 'edit' });
    const app = await launchCloudOnlyPhone([{ fileName: FILE_NAME, editBytes }]);

    const source = await app.mediaLoader.loadImage(await getCloudItem(app, FILE_NAME), {});

    expect(await readSource(app, source)).toEqual(editBytes);
  });

  test('is refused when it is altered', async () => {
    const app = await launchCloudOnlyPhone(createPhotoInputs(1), { limits: STORAGE_LAYOUTS.asset });
    corruptAssetFile(app, FILE_NAME);

    const result = app.mediaLoader.loadImage(await getCloudItem(app, FILE_NAME), {});

    await expect(result).rejects.toEqual(new DamagedFileError(FILE_NAME, 'altered'));
  });
});

describe('a video', () => {
  test.each([
    ['tree', expect.stringMatching(/^https:.*#\.mov$/)],
    ['asset', expect.stringMatching(/^https:.*#\.mov$/)],
    ['archive', null],
    ['split', null],
  ] as const)('stored as %s has the stream %p', async (layout, expectedSource) => {
    const app = await launchCloudOnlyPhone([VIDEO], { limits: STORAGE_LAYOUTS[layout] });

    const source = await app.mediaLoader.getVideoStream(await getCloudItem(app, VIDEO.fileName));

    expect(source).toEqual(expectedSource);
  });

  test.each([
    ['the phone', launchBackedUpPhone],
    ['the cloud', launchCloudOnlyPhone],
  ])('is the motion of a Live Photo in %s', async (_, launchApp) => {
    const app = await launchApp([LIVE_PHOTO]);

    const source = await app.mediaLoader.downloadVideo(await getCloudItem(app, 'LIVE.JPG'), {});

    expect(await readSource(app, source)).toEqual(LIVE_PHOTO.pairedVideo);
  });
});

describe('sharing', () => {
  test.each([
    ['the phone', launchBackedUpPhone],
    ['the cloud', launchCloudOnlyPhone],
  ])("passes the latest edit from %s under the item's name", async (_, launchApp) => {
    const editBytes = createFakeJpeg({ seed: 'edit' });
    const app = await launchApp([{ fileName: FILE_NAME, editBytes }]);

    await app.mediaLoader.shareItems([await getCloudItem(app, FILE_NAME)], {});

    const [[path]] = app.services.systemUi.sharedPathLists;
    expect(path).toMatch(/\/IMG_0\.JPG$/);
    expect(await app.services.fileStore.readBytes(path)).toEqual(editBytes);
  });
});

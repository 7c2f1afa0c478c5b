import { strToU8 } from 'fflate';

import { PAIRED_VIDEO_TIMEOUT_MS } from '../../src/domain/backup/prepare/copy-phone-files';
import { listStoredFiles } from '../../src/domain/cloud-library/manifest-entry';
import { createFakeJpeg } from '../fakes/create-fake-jpeg';
import { advanceTime, getBackupState, runBackup } from '../support/backup-fixtures';
import { createPhone, launchBackedUpPhone, type TestApp } from '../support/launch-app';
import {
  getEntry,
  getRepository,
  listBadges,
  listFileNames,
  listStoredNames,
  readStoredBytes,
} from '../support/read-library';

const ORIGINAL = createFakeJpeg({ seed: 'original' });
const EDIT = createFakeJpeg({ seed: 'edit' });
const MOTION = strToU8('motion');

function readAllParts(app: TestApp, fileName: string): (Uint8Array | null)[] {
  return listStoredFiles(getEntry(app, fileName)).map((file) => readStoredBytes(app, file));
}

function getFailureReason(app: TestApp, assetId: string): Promise<string | null> {
  return app.backup.queryFailureReason(assetId).load();
}

test('reads no file, and so downloads none from iCloud, while cellular is not allowed', async () => {
  const app = await createPhone([{}]);
  app.services.networkMonitor.setConnectionType('cellular');

  await runBackup(app);

  expect(app.services.mediaLibrary.copiedAssetIds).toEqual([]);
});

test('stores nothing for an original that cannot be downloaded from iCloud', async () => {
  const app = await launchBackedUpPhone([{ copyError: new Error('The download failed') }]);

  expect(listStoredNames(app)).toEqual([]);
});

describe('without access to locations', () => {
  async function backUpRedactedPhoto(): Promise<TestApp> {
    const app = await createPhone([{ fileName: 'A.JPG', bytes: ORIGINAL }]);
    app.services.mediaLibrary.isLocationAccessGranted = false;
    await runBackup(app);
    return app;
  }

  test('reports that locations are missing', async () => {
    const app = await backUpRedactedPhoto();

    expect(getBackupState(app).hasLocationAccess).toBe(false);
  });

  test('adds no second item when the file is read again with its location', async () => {
    const app = await backUpRedactedPhoto();

    app.services.mediaLibrary.isLocationAccessGranted = true;
    app.services.mediaLibrary.modifyAsset('asset-1', { bytes: createFakeJpeg({ seed: 'GPS' }) });
    await app.waitUntilIdle();

    expect(await listFileNames(app, { type: 'cloud' })).toEqual(['A.JPG']);
  });
});

describe.each([
  ['beside the original, as on iOS', { editBytes: EDIT }],
  ['in place, as on Android', { bytes: EDIT }],
])('a photo edited after its backup %s', (_, change) => {
  async function editPhoto(): Promise<TestApp> {
    const app = await launchBackedUpPhone([{ fileName: 'A.JPG', bytes: ORIGINAL }]);
    app.services.mediaLibrary.modifyAsset('asset-1', change);
    await app.waitUntilIdle();
    return app;
  }

  test('has both versions in one record', async () => {
    const app = await editPhoto();

    expect(readAllParts(app, 'A.JPG')).toEqual([ORIGINAL, EDIT]);
  });

  test('is one backed-up tile', async () => {
    const app = await editPhoto();

    expect(await listBadges(app)).toEqual(['done']);
  });
});

test('ignores an edit that equals the original', async () => {
  const app = await launchBackedUpPhone([
    { fileName: 'A.JPG', bytes: ORIGINAL, editBytes: ORIGINAL },
  ]);

  expect(readAllParts(app, 'A.JPG')).toEqual([ORIGINAL]);
});

describe('a Live Photo', () => {
  /** The Live Photo is `asset-1`. */
  async function timeOutPairedVideo(): Promise<TestApp> {
    const app = await createPhone([
      { fileName: 'LIVE.JPG', bytes: ORIGINAL, isLivePhoto: true },
      {},
    ]);
    const { mediaLibrary, clock } = app.services;
    const copySpy = jest.spyOn(mediaLibrary, 'copyPairedVideo').mockImplementationOnce(() => {
      queueMicrotask(() => clock.advanceTime(PAIRED_VIDEO_TIMEOUT_MS));
      return new Promise(() => {});
    });
    await runBackup(app);
    copySpy.mockRestore();
    return app;
  }

  test('has its still and its motion in one record', async () => {
    const app = await launchBackedUpPhone([
      { fileName: 'LIVE.JPG', bytes: ORIGINAL, pairedVideo: MOTION },
    ]);

    expect(readAllParts(app, 'LIVE.JPG')).toEqual([ORIGINAL, MOTION]);
  });

  test('whose motion never arrives is not backed up, while the next item is', async () => {
    const app = await timeOutPairedVideo();

    expect(await listBadges(app)).toEqual(['done', 'queued']);
  });

  test('whose motion never arrives is reported as missing it', async () => {
    const app = await timeOutPairedVideo();

    expect(await getFailureReason(app, 'asset-1')).toBe('pairedVideoMissing');
  });

  test('gets its motion when a later attempt can read it', async () => {
    const app = await timeOutPairedVideo();

    app.services.mediaLibrary.modifyAsset('asset-1', { pairedVideo: MOTION });
    await advanceTime(app, 30_000);

    expect(readAllParts(app, 'LIVE.JPG')).toEqual([ORIGINAL, MOTION]);
  });
});

describe('an empty file', () => {
  const assets = [{ bytes: new Uint8Array() }, {}];

  test('fails while the next item is backed up', async () => {
    const app = await launchBackedUpPhone(assets);

    expect(await listBadges(app)).toEqual(['done', 'failed']);
  });

  test('is listed with its reason', async () => {
    const app = await launchBackedUpPhone(assets);

    expect(await app.backup.queryFailedUploads(10).load()).toMatchObject([
      { item: { assetId: 'asset-1' }, reason: 'emptyFile' },
    ]);
  });

  test('is backed up once it has content', async () => {
    const app = await launchBackedUpPhone(assets);

    app.services.mediaLibrary.modifyAsset('asset-1', { bytes: ORIGINAL });
    await app.waitUntilIdle();

    expect(await listBadges(app)).toEqual(['done', 'done']);
  });
});

describe('a file that changes while it is read', () => {
  async function backUpChangingFile(): Promise<TestApp> {
    let version = 0;
    const onCopy = (): void => {
      const bytes = createFakeJpeg({ seed: `version ${version++}` });
      app.services.mediaLibrary.modifyAsset('asset-1', { bytes, modifiedAtMs: 1e12 });
    };
    const app = await createPhone([{ onCopy, modifiedAtMs: 1e12 }, { fileName: 'B.JPG' }]);
    await runBackup(app);
    return app;
  }

  test('is not stored, while the next item is', async () => {
    const app = await backUpChangingFile();

    expect(listStoredNames(app)).toEqual(['B.JPG']);
  });

  test('has its reason', async () => {
    const app = await backUpChangingFile();

    expect(await getFailureReason(app, 'asset-1')).toBe('fileChanged');
  });
});

test('stores two different files with one name as two items', async () => {
  const app = await launchBackedUpPhone(
    [ORIGINAL, EDIT].map((bytes) => ({ fileName: 'A.JPG', bytes })),
  );

  expect(listStoredNames(app)).toEqual(['A.JPG', 'A.JPG']);
});

describe('one file under several names', () => {
  const copies = ['A', 'B', 'C'].map((name) => ({ fileName: `${name}.JPG`, bytes: ORIGINAL }));

  test('is uploaded once', async () => {
    const app = await launchBackedUpPhone(copies, { limits: { maxTreeFileByteCount: 100 } });

    expect(getRepository(app).releases.listAssets()).toHaveLength(1);
  });

  test('marks every tile', async () => {
    const app = await launchBackedUpPhone(copies);

    expect(await listBadges(app)).toEqual(['done', 'done', 'done']);
  });
});

import { unzipSync } from 'fflate';

import { CodeHostError } from '../../src/domain/ports/code-host-error';
import { createFakeVideo } from '../fakes/create-fake-video';
import { createPhotoInputs } from '../support/asset-inputs';
import { getBackupState, runBackup } from '../support/backup-fixtures';
import { computeSha256 } from '../support/compute-sha256';
import { createPhone, launchBackedUpPhone, type TestApp } from '../support/launch-app';
import { getEntry, getRepository, readEntries, readStoredBytes } from '../support/read-library';
import { STORAGE_LAYOUT_CASES, STORAGE_LAYOUTS } from '../support/storage-layouts';

function listReleaseTags(app: TestApp): string[] {
  return getRepository(app)
    .releases.listReleases()
    .map(({ tag }) => tag);
}

test.each(STORAGE_LAYOUT_CASES)('stores the exact bytes of %s files', async (_, limits) => {
  const app = await launchBackedUpPhone(createPhotoInputs(6), { limits });

  const storedBytes = createPhotoInputs(6).map(({ fileName = '' }) =>
    readStoredBytes(app, getEntry(app, fileName)),
  );

  expect(storedBytes).toEqual(
    [1, 2, 3, 4, 5, 6].map((number) => app.services.mediaLibrary.getAssetBytes(`asset-${number}`)),
  );
});

test('names a large file by its hash, in the release of its month', async () => {
  const app = await launchBackedUpPhone(createPhotoInputs(1), { limits: STORAGE_LAYOUTS.asset });

  const { releases } = getRepository(app);

  expect(releases.listAssets(releases.findRelease('media-2025-03')?.id ?? 0)).toMatchObject([
    { name: expect.stringMatching(`^${getEntry(app, 'IMG_0.JPG').hash}-[0-9a-z]{20}\\.jpg$`) },
  ]);
});

test('splits a file into parts whose names sort in order', async () => {
  const app = await launchBackedUpPhone(createPhotoInputs(1), { limits: STORAGE_LAYOUTS.split });

  const assets = getRepository(app).releases.listAssets();
  assets.sort((first, second) => (first.name < second.name ? -1 : 1));

  expect(computeSha256(Buffer.concat(assets.map(({ bytes }) => bytes)))).toBe(
    getEntry(app, 'IMG_0.JPG').hash,
  );
});

describe('archives', () => {
  test('start when the tree holds its share of media', async () => {
    const limits = { maxTreeMediaByteCount: 5000 };

    const app = await launchBackedUpPhone(createPhotoInputs(8), { limits });

    expect(getRepository(app).listPaths('media/')).toHaveLength(5);
  });

  test('hold a whole batch, under the paths that the tree would use', async () => {
    const assets = ['2025-01', '2025-02', '2025-03'].map((month) => ({
      fileName: `${month}.JPG`,
      createdAtMs: Date.parse(`${month}-15`),
    }));
    const app = await launchBackedUpPhone(assets, { limits: STORAGE_LAYOUTS.archive });
    const [february, march] = [getEntry(app, '2025-02.JPG'), getEntry(app, '2025-03.JPG')];

    const { bytes } = getRepository(app).releases.getAsset(february.releaseAssetId ?? 0);

    expect(Object.keys(unzipSync(bytes))).toEqual([
      `media/2025/02/${february.hash}.jpg`,
      `media/2025/03/${march.hash}.jpg`,
    ]);
  });

  test('leave out a large video, so that it streams', async () => {
    const limits = { ...STORAGE_LAYOUTS.archive, maxArchivedVideoByteCount: 100 };

    const app = await launchBackedUpPhone([{ kind: 'video', bytes: createFakeVideo() }], {
      limits,
    });

    expect(getRepository(app).releases.listAssets()).toMatchObject([
      { name: expect.stringMatching(/\.mov$/) },
    ]);
  });

  test('stay within the size of an asset', async () => {
    const limits = { ...STORAGE_LAYOUTS.archive, maxAssetByteCount: 3000 };
    const app = await createPhone(createPhotoInputs(5), { limits });
    getRepository(app).releases.maxAssetByteCount = 3000;

    await runBackup(app);

    expect(getBackupState(app).backedUpCount).toBe(5);
  });
});

describe('a release continues in the next one when', () => {
  const TAGS = ['media-2025-03', 'media-2025-03-2'];

  test('it reaches the limit', async () => {
    const limits = { ...STORAGE_LAYOUTS.asset, maxAssetsPerRelease: 2 };

    const app = await launchBackedUpPhone(createPhotoInputs(3), { limits });

    expect(listReleaseTags(app)).toEqual(TAGS);
  });

  test('the host says that it is full', async () => {
    const app = await createPhone(createPhotoInputs(3), { limits: STORAGE_LAYOUTS.asset });
    getRepository(app).releases.maxAssetCount = 2;

    await runBackup(app);

    expect(listReleaseTags(app)).toEqual(TAGS);
  });

  test('it is immutable', async () => {
    const app = await createPhone(createPhotoInputs(1), { limits: STORAGE_LAYOUTS.asset });
    getRepository(app).releases.createRelease('media-2025-03').isImmutable = true;

    await runBackup(app);

    expect(listReleaseTags(app)).toEqual(TAGS);
  });
});

test('creates one release, not a series, when the repository makes them immutable', async () => {
  const app = await createPhone(createPhotoInputs(3), { limits: STORAGE_LAYOUTS.asset });
  getRepository(app).releases.areNewReleasesImmutable = true;

  await runBackup(app);

  expect(listReleaseTags(app)).toEqual(['media-2025-03']);
});

test('commits no record for an asset whose digest differs from the file', async () => {
  const app = await createPhone(createPhotoInputs(1), { limits: STORAGE_LAYOUTS.asset });
  app.services.codeHost.addInterceptor(async ({ name }, execute) => {
    const result = await execute();
    return name === 'uploadAsset' ? { ...(result as object), sha256: '0'.repeat(64) } : result;
  });

  await runBackup(app);

  expect(readEntries(app.services.codeHostServer)).toEqual([]);
});

test('reports a file that the host finds too large', async () => {
  const app = await createPhone([{}], { limits: STORAGE_LAYOUTS.asset });
  const error = new CodeHostError('rejected', 'Too large', { reason: 'tooLarge' });
  app.services.codeHost.failOperations('uploadAsset', error);

  await runBackup(app);

  expect(await app.backup.queryFailedUploads(1).load()).toMatchObject([{ reason: 'tooLarge' }]);
});

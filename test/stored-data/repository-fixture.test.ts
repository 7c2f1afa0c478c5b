import { readFileSync } from 'node:fs';

import { createTestServices } from '../fakes/create-test-services';
import { setUpTemporaryDirectory } from '../fakes/set-up-temporary-directory';
import { createCatalogAsset } from '../simulation/media-catalog';
import { RepositoryOracle } from '../simulation/repository-oracle';
import { computeSha256 } from '../support/compute-sha256';
import { launchSignedInApp, type TestApp } from '../support/launch-app';
import { getRepository, listFileNames } from '../support/read-library';
import { listPhoneFiles, runCheck, runRestore } from '../support/restore-fixtures';
import { getFixturePaths, listFixtureVersions } from './fixture-files';
import { loadFixtureServer } from './load-fixture';

const resolvePath = setUpTemporaryDirectory();

describe.each(listFixtureVersions())('a new phone with the repository of fixture %i', (version) => {
  let app: TestApp;

  beforeEach(async () => {
    const codeHostServer = loadFixtureServer(version, resolvePath('clone'));
    app = await launchSignedInApp({ services: createTestServices({ codeHostServer }) });
  });

  test('meets every kind of record and location', () => {
    const { records, files } = RepositoryOracle.fromFake(getRepository(app));

    const fieldNames = [...records.values()].flatMap((record) => Object.keys(record));
    const directories = [...files.keys()].map((path) => path.split('/')[0]);

    expect(fieldNames).toEqual(
      expect.arrayContaining([
        'assetOffsetBytes',
        'continuationAssetIds',
        'resources',
        'trashedAt',
        'deletedAt',
      ]),
    );
    expect(directories).toEqual(
      expect.arrayContaining(['manifest', 'media', 'thumbs', 'thumbs-by-month']),
    );
  });

  test.each([
    [
      'cloud',
      [
        'VID_15.MOV',
        'VID_11.MOV',
        'IMG_9.JPG',
        'IMG_5.JPG',
        'VID_3.MOV',
        'IMG_1.JPG',
        'IMG_4.JPG',
        'IMG_0.JPG',
      ],
    ],
    ['favourites', ['IMG_4.JPG']],
    ['trash', ['IMG_2.JPG']],
  ] as const)('shows the %s collection', async (type, expectedFileNames) => {
    expect(await listFileNames(app, { type })).toEqual(expectedFileNames);
  });

  test('shows the album with its members', async () => {
    const [{ id: albumId, name }] = await app.library.browser.queryAlbums().load();

    expect(name).toBe('Zürich "2025"');
    expect(await listFileNames(app, { type: 'album', albumId })).toEqual([
      'VID_3.MOV',
      'IMG_0.JPG',
    ]);
  });

  test('restores every file byte for byte', async () => {
    const expectedHashes = JSON.parse(readFileSync(getFixturePaths(version).restoredFiles, 'utf8'));

    await runRestore(app);

    const files = await listPhoneFiles(app);
    const hashes = files.map(({ fileName, bytes }) => [fileName, computeSha256(bytes)]);
    expect(Object.fromEntries(hashes)).toEqual(expectedHashes);
  });

  test('finds no damage in a full check', async () => {
    const report = await runCheck(app, 'full');

    expect(report).toMatchObject({
      checkedItemCount: 9,
      damagedItemCount: 0,
      invalidRecordCount: 0,
    });
  });

  test('does not upload the deleted item again', async () => {
    const { headId } = getRepository(app);

    app.services.mediaLibrary.addAsset(createCatalogAsset(6));
    await app.waitUntilIdle();

    expect(getRepository(app).headId).toBe(headId);
  });

  test('keeps every record when it adds an item', async () => {
    const earlierRecords = [...RepositoryOracle.fromFake(getRepository(app)).records.values()];

    app.services.mediaLibrary.addAsset();
    await app.waitUntilIdle();

    const records = [...RepositoryOracle.fromFake(getRepository(app)).records.values()];
    expect(records).toEqual([
      ...earlierRecords,
      expect.objectContaining({ fileName: 'IMG_0001.JPG' }),
    ]);
  });
});

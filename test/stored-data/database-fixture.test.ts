import { createTestServices } from '../fakes/create-test-services';
import { setUpTemporaryDirectory } from '../fakes/set-up-temporary-directory';
import { createTestApp, type TestApp } from '../support/launch-app';
import { getEntry, listFileNames, listItems, readAlbums } from '../support/read-library';
import { listFixtureVersions } from './fixture-files';
import { ORIGINAL_QUALITY_ASSETS, QUEUED_ASSETS, SAVER_QUALITY_ASSETS } from './fixture-phone';
import { loadFixtureServer, openFixtureDatabase } from './load-fixture';

const resolvePath = setUpTemporaryDirectory();

describe.each(listFixtureVersions())('the app with the database of fixture %i', (version) => {
  let app: TestApp;

  async function startApp(): Promise<void> {
    await app.start();
    await app.waitUntilIdle();
  }

  beforeEach(async () => {
    const codeHostServer = loadFixtureServer(version, resolvePath('clone'));
    const services = createTestServices({
      codeHostServer,
      openSqlConnection: () => openFixtureDatabase(version, resolvePath('database.sqlite')),
    });
    services.secureStore.items.set('tokens', JSON.stringify(codeHostServer.issueTokens()));
    for (const asset of [...ORIGINAL_QUALITY_ASSETS, ...SAVER_QUALITY_ASSETS, ...QUEUED_ASSETS]) {
      services.mediaLibrary.addAsset(asset);
    }
    app = await createTestApp({ services });
  });

  test('is still signed in', () => {
    expect(app.account.state.getState()).toMatchObject({ stage: 'ready', login: 'local-user' });
  });

  test('keeps the settings', () => {
    expect(app.settings.state.getState().quality).toBe('saver');
  });

  test('keeps the backup state of each phone item', async () => {
    const items = await listItems(app, { type: 'phone' });

    const unstoredItems = items.filter(({ backupState }) => backupState !== 'done');

    expect(items).toHaveLength(12);
    expect(unstoredItems).toMatchObject([
      { fileName: 'IMG_12.JPG', backupState: 'queued' },
      { fileName: 'IMG_10.JPG', backupState: 'queued' },
      { fileName: 'IMG_6.JPG', backupState: 'none' },
    ]);
  });

  test('shows the pending edits before any request', async () => {
    expect(await listFileNames(app, { type: 'favourites' })).toEqual(['IMG_1.JPG', 'IMG_4.JPG']);
    expect(await app.library.browser.queryAlbums().load()).toMatchObject([
      { name: 'Renamed offline', itemCount: 2, waitingItemCount: 1, hasPendingEdits: true },
    ]);
  });

  test('commits the pending edits', async () => {
    await startApp();

    const [album] = readAlbums(app.services.codeHostServer);
    expect(album.name).toBe('Renamed offline');
    expect(album.itemHashes).toContain(getEntry(app, 'IMG_10.JPG').hash);
    expect(getEntry(app, 'IMG_1.JPG').favourite).toBe(true);
  });

  test('uploads the queued items without reading the others', async () => {
    await startApp();

    expect(app.services.mediaLibrary.copiedAssetIds).toEqual(['asset-11', 'asset-12']);
    expect(app.backup.state.getState().status.kind).toBe('complete');
  });
});

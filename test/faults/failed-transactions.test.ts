import { createManifestEntry } from '../support/create-manifest-entry';
import { launchSignedInApp, relaunchApp, type TestApp } from '../support/launch-app';
import { listFileNames, readAlbums } from '../support/read-library';
import { createServicesWithLibrary, toCloudItemId } from '../support/seed-library';
import { KillableProcess } from './killable-process';

const RETRY_DELAY_MS = 30_000;
const segmentEntry = createManifestEntry({ fileName: 'old.jpg' });

/** `failNextWrite` fails the next transaction with a matching statement, as a full disk does. */
async function launchWithFailableDatabase() {
  let failingPattern: RegExp | null = null;
  const process = new KillableProcess(({ method, parameters }) => {
    if (method !== 'executeStatementBatch' || !failingPattern?.test(String(parameters[0]))) return;
    failingPattern = null;
    throw new Error('database or disk is full');
  });
  const services = createServicesWithLibrary([], [[segmentEntry]]);
  const { openSqlConnection } = process.guardServices(services);
  const app = await launchSignedInApp({ services: { ...services, openSqlConnection } });
  return { app, failNextWrite: (pattern: RegExp) => (failingPattern = pattern) };
}

async function waitForRetry(app: TestApp): Promise<void> {
  await app.waitUntilIdle();
  app.services.clock.advanceTime(RETRY_DELAY_MS);
  await app.cloudLibrary.sync();
  await app.waitUntilIdle();
}

test('does not repeat a committed edit whose row could not be deleted', async () => {
  const { app, failNextWrite } = await launchWithFailableDatabase();
  failNextWrite(/delete from "pending_edits"/);
  const albumId = await app.editor.createAlbum('Trip');
  await waitForRetry(app);
  await app.editor.deleteAlbum(albumId);
  await app.waitUntilIdle();

  await relaunchApp(app);

  expect(readAlbums(app.services.codeHostServer)).toEqual([]);
});

test('saves a synced album name again after its first write failed', async () => {
  const { app, failNextWrite } = await launchWithFailableDatabase();
  await app.editor.createAlbum('Trip');
  await app.waitUntilIdle();
  const repository = app.services.codeHostServer.getRepository();
  repository.writeFile('albums.json', repository.readText('albums.json').replace('Trip', 'Rome'));
  failNextWrite(/update "albums"/);
  await app.cloudLibrary.refresh();
  await waitForRetry(app);

  const relaunchedApp = await relaunchApp(app);

  const albums = await relaunchedApp.library.browser.queryAlbums().load();
  expect(albums).toMatchObject([{ name: 'Rome' }]);
});

test('shows a saved edit that could not be shown at first, even if it changes no record', async () => {
  const { app, failNextWrite } = await launchWithFailableDatabase();
  const itemIds = [toCloudItemId(segmentEntry)];
  app.services.networkMonitor.setConnectionType('offline');
  await app.editor.moveToTrash(itemIds);
  failNextWrite(/insert into cloud_items/);
  await expect(app.editor.restoreFromTrash(itemIds)).rejects.toThrow('disk is full');

  app.services.networkMonitor.setConnectionType('wifi');
  await app.waitUntilIdle();

  expect(await listFileNames(app, { type: 'cloud' })).toEqual(['old.jpg']);
});

test('stops showing an album as waiting to sync after the write of that flag failed', async () => {
  const { app, failNextWrite } = await launchWithFailableDatabase();
  const albumId = await app.editor.createAlbum('Trip');
  await app.waitUntilIdle();
  app.services.networkMonitor.setConnectionType('offline');
  failNextWrite(/update "albums"/);
  const removal = app.editor.removeFromAlbum(albumId, [toCloudItemId(segmentEntry)]);
  await expect(removal).rejects.toThrow('disk is full');

  app.services.networkMonitor.setConnectionType('wifi');
  await app.waitUntilIdle();

  const albums = await app.library.browser.queryAlbums().load();
  expect(albums).toMatchObject([{ hasPendingEdits: false }]);
});

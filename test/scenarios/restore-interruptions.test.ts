import { strToU8 } from 'fflate';

import { CodeHostError } from '../../src/domain/ports/code-host-error';
import type { NewAsset } from '../../src/domain/ports/media-library';
import { createFakeJpeg } from '../fakes/create-fake-jpeg';
import { createPhotoInputs } from '../support/asset-inputs';
import {
  createTestApp,
  launchBackedUpPhone,
  launchSecondDevice,
  relaunchApp,
  type TestApp,
} from '../support/launch-app';
import { listPhoneFileNames, runRestore } from '../support/restore-fixtures';

const FILE_NAMES = ['IMG_0.JPG', 'IMG_1.JPG'];

async function launchNewPhone(): Promise<TestApp> {
  return launchSecondDevice(await launchBackedUpPhone(createPhotoInputs(2)));
}

function getStatus(app: TestApp) {
  return app.restore.state.getState().status;
}

/** Resolves once the database and the library are as a kill at that save would leave them. */
function killAtSave(app: TestApp, saveIndex: number, stage: 'before' | 'after'): Promise<void> {
  const { mediaLibrary } = app.services;
  const saveAsset = mediaLibrary.saveAsset.bind(mediaLibrary);
  const killed = Promise.withResolvers<void>();
  let saveCount = 0;
  mediaLibrary.saveAsset = async (asset: NewAsset) => {
    if (saveCount++ !== saveIndex) return saveAsset(asset);
    if (stage === 'after') await saveAsset(asset);
    await app.database.close();
    killed.resolve();
    throw new Error('The process was killed');
  };
  return killed.promise;
}

describe('a restore that is killed', () => {
  const cases = [0, 1, 2].flatMap((index) => [
    ['before', index] as const,
    ['after', index] as const,
  ]);

  test.each(cases)('%s save %i finishes without a duplicate', async (stage, saveIndex) => {
    const livePhoto = { fileName: 'LIVE.JPG', pairedVideo: strToU8('motion') };
    const oldPhone = await launchBackedUpPhone([...createPhotoInputs(1), livePhoto]);
    const app = await launchSecondDevice(oldPhone);
    await app.backup.stop();
    const killed = killAtSave(app, saveIndex, stage);
    await app.restore.restoreItems({ type: 'everything' });
    await killed;
    await app.close();

    const relaunchedApp = await createTestApp({ services: app.services });
    await relaunchedApp.restore.start();
    await relaunchedApp.restore.waitUntilIdle();

    expect(await listPhoneFileNames(relaunchedApp)).toEqual(['IMG_0.JPG', 'LIVE.JPG', 'LIVE.MOV']);
  });

  test('during a download continues at the next launch', async () => {
    const app = await launchNewPhone();
    const download = app.services.codeHost.holdNextOperation('downloadBlobs', 'after');
    await app.restore.restoreItems({ type: 'everything' });
    await download.reached;

    const relaunchedApp = await relaunchApp(app);

    expect(await listPhoneFileNames(relaunchedApp)).toEqual(FILE_NAMES);
  });
});

describe('the network', () => {
  test.each([
    ['offline', 'offline'],
    ['cellular', 'cellularBlocked'],
  ] as const)('stops a download when it becomes %s', async (connectionType, kind) => {
    const app = await launchNewPhone();
    const download = app.services.codeHost.holdNextOperation('downloadBlobs');
    await app.restore.restoreItems({ type: 'everything' });
    await download.reached;

    app.services.networkMonitor.setConnectionType(connectionType);
    await app.waitUntilIdle();

    expect(getStatus(app)).toEqual({ kind });
  });

  test('is used on cellular once the user allows it', async () => {
    const app = await launchNewPhone();
    app.services.networkMonitor.setConnectionType('cellular');
    await runRestore(app);

    await app.settings.updateSettings({ allowCellular: true });
    await app.waitUntilIdle();

    expect(await listPhoneFileNames(app)).toEqual(FILE_NAMES);
  });

  test.each([
    ['a server error', new CodeHostError('server', 'HTTP 502')],
    ['a rate limit', new CodeHostError('rateLimited', 'HTTP 429')],
  ])('is tried again a minute after %s', async (_, error) => {
    const app = await launchNewPhone();
    app.services.codeHost.failNextOperation('downloadBlobs', error);
    await runRestore(app);

    app.services.clock.advanceTime(60_000);
    await app.waitUntilIdle();

    expect(await listPhoneFileNames(app)).toEqual(FILE_NAMES);
  });

  test('fails no item when the repository is deleted', async () => {
    const app = await launchNewPhone();
    app.services.codeHostServer.deleteRepository();

    await runRestore(app);

    expect(app.restore.state.getState()).toMatchObject({
      status: { kind: 'stopped' },
      failedItemCount: 0,
    });
  });
});

describe('the phone', () => {
  test('stays awake during a download', async () => {
    const app = await launchNewPhone();
    const download = app.services.codeHost.holdNextOperation('downloadBlobs');

    await app.restore.restoreItems({ type: 'everything' });
    await download.reached;

    expect(app.services.appLifecycle.isKeptAwake()).toBe(true);
  });

  test('may sleep after the restore', async () => {
    const app = await launchNewPhone();

    await runRestore(app);

    expect(app.services.appLifecycle.isKeptAwake()).toBe(false);
  });

  test('blocks the restore without photo access', async () => {
    const app = await launchNewPhone();
    app.services.mediaLibrary.setPermission('denied');

    await runRestore(app);

    expect(getStatus(app)).toEqual({ kind: 'permissionDenied' });
  });

  test('gets the smaller items when one does not fit', async () => {
    const largePhoto = { bytes: createFakeJpeg({ seed: 'large', byteCount: 100_000 }) };
    const oldPhone = await launchBackedUpPhone([...createPhotoInputs(2), largePhoto]);
    const app = await launchSecondDevice(oldPhone);
    app.services.fileStore.capacityByteCount = 50_000;

    await runRestore(app);

    expect(await listPhoneFileNames(app)).toEqual(FILE_NAMES);
    expect(getStatus(app)).toEqual({ kind: 'stopped', failure: { kind: 'storageFull' } });
  });

  test('finishes the restore although the last cleanup fails', async () => {
    const app = await launchNewPhone();
    app.restore.state.subscribe(({ restoredItemCount }) => {
      if (restoredItemCount < FILE_NAMES.length) return;
      app.services.fileStore.deletePath = () => Promise.reject(new Error('I/O error'));
    });

    await runRestore(app);

    expect(getStatus(app)).toEqual({ kind: 'finished' });
  });

  test('downloads a purged temporary file again', async () => {
    const app = await launchNewPhone();
    const { clock, codeHost, fileStore } = app.services;
    codeHost.onNextOperation('downloadBlobs', 'after', () => fileStore.purgeFiles());
    await runRestore(app);

    clock.advanceTime(60_000);
    await app.waitUntilIdle();

    expect(await listPhoneFileNames(app)).toEqual(FILE_NAMES);
  });
});

describe('the controls', () => {
  async function launchPausedRestore(): Promise<TestApp> {
    const app = await launchNewPhone();
    const download = app.services.codeHost.holdNextOperation('downloadBlobs');
    await app.restore.restoreItems({ type: 'everything' });
    await download.reached;
    await app.restore.pause();
    return app;
  }

  test('keep a pause across a relaunch', async () => {
    const app = await relaunchApp(await launchPausedRestore());

    expect(getStatus(app)).toEqual({ kind: 'paused' });
  });

  test('resume a paused restore', async () => {
    const app = await launchPausedRestore();

    await app.restore.resume();
    await app.waitUntilIdle();

    expect(await listPhoneFileNames(app)).toEqual(FILE_NAMES);
  });

  test('retry the items that the library refused', async () => {
    const app = await launchNewPhone();
    app.services.mediaLibrary.saveError = new Error('Unsupported file');
    await runRestore(app);
    app.services.mediaLibrary.saveError = null;

    await app.restore.resume();
    await app.waitUntilIdle();

    expect(await listPhoneFileNames(app)).toEqual(FILE_NAMES);
  });

  test('clear the queue', async () => {
    const app = await launchPausedRestore();

    await app.restore.clearQueue();

    expect(app.restore.state.getState()).toMatchObject({
      status: { kind: 'idle' },
      totalItemCount: 0,
    });
  });
});

import { act, screen } from '@testing-library/react-native';
import ExifReader from 'exifreader';

import { ControllableNetworkMonitor } from '../../dev/stand-ins/controllable-network-monitor';
import { createTestServices } from '../fakes/create-test-services';
import { FakeClock } from '../fakes/fake-clock';
import {
  pressControl,
  renderWithServices,
  waitUntilSettled,
} from '../screens/render-with-services';
import { createSignedInApp, createTestApp, type TestApp } from '../support/launch-app';
import { readEntries } from '../support/read-library';

/** Ends the current launch, runs `whileClosed`, and renders the next launch on the same phone. */
async function reopenApp(app: TestApp, whileClosed: () => void): Promise<TestApp> {
  await screen.unmount();
  await app.close();
  whileClosed();
  const nextApp = await createTestApp({ services: app.services, limits: app.limits });
  await renderWithServices(nextApp);
  await waitUntilSettled(nextApp);
  return nextApp;
}

describe('Space saver preset', () => {
  async function backUpLargePhoto(): Promise<TestApp> {
    const firstLaunch = await createSignedInApp();
    await renderWithServices(firstLaunch, '/settings');
    await pressControl(/^Space saver/, 'radio');
    await waitUntilSettled(firstLaunch);
    return reopenApp(firstLaunch, () =>
      firstLaunch.services.mediaLibrary.addAsset({ width: 4000, height: 3000 }),
    );
  }

  test('uploads a 4000×3000 photo with a long edge of 1600 px', async () => {
    const app = await backUpLargePhoto();

    const repository = app.services.codeHostServer.getRepository();
    const [path] = repository.listPaths('media/');
    const tags = ExifReader.load(Buffer.from(repository.readFile(path) ?? []));
    expect(tags['Image Width']?.value).toEqual(1600);
    expect(tags['Image Height']?.value).toEqual(1200);
  });

  test('shows the photo as backed up', async () => {
    await backUpLargePhoto();

    expect(await screen.findByLabelText(/^Photo, .*\d.*, backed up$/)).toBeOnTheScreen();
  });
});

describe('resume after force-quit', () => {
  /**
   * The first launch never returns from its sixth commit, and runs no clean-up before the second.
   */
  async function relaunchAfterFiveUploads(): Promise<TestApp> {
    const firstLaunch = await createSignedInApp({ limits: { maxBatchItemCount: 1 } });
    const { services, limits } = firstLaunch;
    services.mediaLibrary.addAssets(20);
    const sixthCommit = Promise.withResolvers<void>();
    const removeInterceptor = services.codeHost.addInterceptor(async (operation, execute) => {
      if (operation.name !== 'createCommit' || readEntries(services.codeHostServer).length < 5) {
        return execute();
      }
      sixthCommit.resolve();
      return new Promise(() => {});
    });
    await renderWithServices(firstLaunch);
    await act(() => sixthCommit.promise);
    await screen.unmount();
    removeInterceptor();

    const networkMonitor = new ControllableNetworkMonitor();
    networkMonitor.setConnectionType('offline');
    const { clock, codeHostServer, fileStore, mediaLibrary, secureStore, sqlStorage } = services;
    const app = await createTestApp({
      services: createTestServices({
        clock: new FakeClock(clock.getTimeMs()),
        codeHostServer,
        fileStore,
        mediaLibrary,
        networkMonitor,
        secureStore,
        sqlStorage,
      }),
      limits,
    });
    await renderWithServices(app, '/backup-status');
    await waitUntilSettled(app);
    return app;
  }

  test('has 15 of 20 items left in the queue', async () => {
    await relaunchAfterFiveUploads();

    expect(await screen.findByLabelText('Queued: 15')).toBeOnTheScreen();
  });

  test('stores each of the 20 items once', async () => {
    const app = await relaunchAfterFiveUploads();

    await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('wifi'));

    expect(await screen.findByLabelText('Backed up: 20')).toBeOnTheScreen();
    expect(app.services.codeHostServer.getRepository().listPaths('media/')).toHaveLength(20);
  });
});

describe('album backup scope', () => {
  async function chooseCameraAlbum(): Promise<{ app: TestApp; albumId: string }> {
    const app = await createSignedInApp();
    const albumId = app.services.mediaLibrary.addAlbum('Camera');
    await renderWithServices(app, '/settings');
    await pressControl('Chosen albums', 'radio');
    await pressControl(/^Camera/, 'checkbox');
    await waitUntilSettled(app);
    return { app, albumId };
  }

  test('does not queue a photo outside the chosen album', async () => {
    const { app } = await chooseCameraAlbum();

    await reopenApp(app, () => app.services.mediaLibrary.addAsset());

    expect(await screen.findByLabelText(/^Photo, .*not backed up$/)).toBeOnTheScreen();
    expect(readEntries(app.services.codeHostServer)).toEqual([]);
  });

  test('backs up a photo inside the chosen album', async () => {
    const { app, albumId } = await chooseCameraAlbum();

    await reopenApp(app, () => app.services.mediaLibrary.addAsset({ albumIds: [albumId] }));

    expect(readEntries(app.services.codeHostServer)).toHaveLength(1);
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CodeHostError } from '../../../src/domain/ports/code-host-error';
import { createFakeJpeg } from '../../fakes/create-fake-jpeg';
import { pressControl, waitUntilSettled } from '../render-with-services';
import {
  createDailyPhotos,
  createPhotoOfDay,
  openItem,
  openSettledItem,
  readSource,
  renderCloudLibrary,
  renderPhoneLibrary,
} from './viewer-driver';

const PHONE = { type: 'phone' } as const;
const CLOUD = { type: 'cloud' } as const;

function listImageUris(testId = 'viewer-image'): string[] {
  return screen
    .queryAllByTestId(testId, { includeHiddenElements: true })
    .flatMap((image) => image.props.source.map(({ uri }: { uri: string }) => uri));
}

describe('loading', () => {
  test('shows the thumbnail while the full image downloads', async () => {
    const app = await renderCloudLibrary(createDailyPhotos(1));
    jest.spyOn(app.library.mediaSources, 'loadImage').mockReturnValue(new Promise(() => {}));

    await openItem(app, CLOUD);

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    await waitFor(() => expect(listImageUris('viewer-thumbnail')).toHaveLength(1));
  });

  test('shows the latest edit of a cloud photo', async () => {
    const editBytes = Uint8Array.from(createFakeJpeg({ seed: 'edit' }));
    const app = await renderCloudLibrary([{ editBytes }]);

    await openSettledItem(app, CLOUD);

    expect(await readSource(app, listImageUris()[0])).toEqual(editBytes);
  });

  test.each([
    ['wifi', 3],
    ['cellular', 1],
  ] as const)('on %s, downloads %d of 5 full images', async (connectionType, expectedCount) => {
    const app = await renderCloudLibrary(createDailyPhotos(5));
    await waitUntilSettled(app, () =>
      app.services.networkMonitor.setConnectionType(connectionType),
    );

    await openSettledItem(app, CLOUD, 2);

    expect(listImageUris()).toHaveLength(expectedCount);
  });

  test('aborts the download when the Viewer closes', async () => {
    const app = await renderCloudLibrary(createDailyPhotos(1));
    const loadImage = jest
      .spyOn(app.library.mediaSources, 'loadImage')
      .mockReturnValue(new Promise(() => {}));
    await openItem(app, CLOUD);

    await pressControl('Back');

    await waitFor(() => expect(loadImage.mock.calls[0][1].signal?.aborted).toBe(true));
  });

  test('shows a preview while offline', async () => {
    const app = await renderCloudLibrary(createDailyPhotos(1));
    await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('offline'));

    await openItem(app, CLOUD);

    expect(await screen.findByText('Offline. Showing a preview.')).toBeOnTheScreen();
  });

  test('loads the full image after reconnecting', async () => {
    const app = await renderCloudLibrary(createDailyPhotos(1));
    await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('offline'));
    await openSettledItem(app, CLOUD);

    await act(() => app.services.networkMonitor.setConnectionType('wifi'));

    await waitFor(() => expect(listImageUris()).toHaveLength(1));
  });

  test('loads a failed photo after "Try again"', async () => {
    const app = await renderCloudLibrary(createDailyPhotos(1));
    const stopFailing = app.services.codeHost.failOperations(
      'downloadBlobs',
      new CodeHostError('server', 'Status 502'),
    );
    await openItem(app, CLOUD);
    await screen.findByText("Couldn't load this photo");
    stopFailing();

    await pressControl('Try again');

    await waitFor(() => expect(listImageUris()).toHaveLength(1));
  });

  test('reports an image that cannot be decoded', async () => {
    await openSettledItem(await renderPhoneLibrary(createDailyPhotos(1)), PHONE);
    const image = screen.getByTestId('viewer-image', { includeHiddenElements: true });

    await fireEvent(image, 'error', { nativeEvent: { error: 'Unsupported format' } });

    expect(screen.getByText("Couldn't load this photo")).toBeOnTheScreen();
    expect(screen.getByText(/^It may be damaged/)).toBeOnTheScreen();
  });
});

describe('info sheet', () => {
  test('lists the name, size, backup state and quality', async () => {
    const bytes = createFakeJpeg({ seed: 'info', width: 4000, height: 3000, byteCount: 24_000 });
    const app = await renderCloudLibrary([
      { ...createPhotoOfDay(1), bytes, width: 4000, height: 3000 },
    ]);
    await openSettledItem(app, CLOUD);

    await pressControl('Info');

    expect(screen.getByTestId('sheet')).toHaveTextContent(
      /Nameday-1\.jpgSize4000 × 3000 · 24 KBBackupBacked up · Not on this phoneQualityOriginal$/,
    );
  });

  test('"Back up" uploads an item that is not backed up', async () => {
    const app = await renderPhoneLibrary(createDailyPhotos(1), { autoBackup: false });
    await openSettledItem(app, PHONE);
    await pressControl('Info');

    await pressControl('Back up');

    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
  });

  test('gives the reason for a failed backup', async () => {
    await openSettledItem(await renderPhoneLibrary([{ bytes: new Uint8Array() }]), PHONE);

    await pressControl('Info');

    expect(await screen.findByText('Backup failed. The file is empty.')).toBeOnTheScreen();
  });

  test('"Retry" uploads a failed item', async () => {
    const app = await renderPhoneLibrary([{ id: 'asset', bytes: new Uint8Array() }]);
    await openSettledItem(app, PHONE);
    await pressControl('Info');
    const [asset] = await app.library.browser.listItems(['phone:asset']);
    // An unchanged modification time keeps the scan from queueing the item by itself.
    app.services.mediaLibrary.modifyAsset('asset', {
      bytes: createFakeJpeg({ seed: 'repaired' }),
      modifiedAtMs: Number(asset.modifiedAtMs),
    });

    await pressControl('Retry');

    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
  });
});

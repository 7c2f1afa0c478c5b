import { act, screen } from '@testing-library/react-native';

import { CodeHostError } from '../../src/domain/ports/code-host-error';
import { createPhotoInput } from '../support/asset-inputs';
import {
  createSecondPhone,
  createSignedInApp,
  launchBackedUpPhone,
  type TestApp,
} from '../support/launch-app';
import { readEntries } from '../support/read-library';
import {
  pressAndSettle,
  pressControl,
  renderSettled,
  waitUntilSettled,
} from './render-with-services';

let oldPhone: TestApp;
let newPhone: TestApp;

beforeEach(async () => {
  oldPhone = await launchBackedUpPhone(
    ['IMG_0001.JPG', 'IMG_0002.JPG', 'IMG_0003.JPG'].map((name) => createPhotoInput(name, 1_000)),
  );
  newPhone = await createSecondPhone(oldPhone);
});

test('shows the size and the free space before it starts', async () => {
  newPhone.services.fileStore.capacityByteCount = 5e9;

  await renderSettled(newPhone, '/restore');

  expect(await screen.findByText('3 KB')).toBeOnTheScreen();
  expect(screen.getByText('5 GB')).toBeOnTheScreen();
});

test('warns when the items exceed the free space', async () => {
  newPhone.services.fileStore.capacityByteCount = 2_000;

  await renderSettled(newPhone, '/restore');

  expect(await screen.findByText(/^Not everything will fit/)).toBeOnTheScreen();
});

test('saves every item to the phone', async () => {
  await renderSettled(newPhone, '/restore');

  await pressAndSettle(newPhone, 'Restore 3 items');

  expect(await screen.findByText('Restore complete')).toBeOnTheScreen();
  expect(await newPhone.services.mediaLibrary.listAssets()).toHaveLength(3);
});

test('plans only the items of the album in the route', async () => {
  const albumId = await oldPhone.editor.createAlbum('Zürich');
  await oldPhone.editor.addToAlbum(albumId, ['phone:asset-1']);
  await oldPhone.waitUntilIdle();

  await renderSettled(newPhone, `/restore?albumId=${albumId}`);

  expect(await screen.findByRole('button', { name: 'Restore 1 item' })).toBeOnTheScreen();
});

test('has nothing to restore on the phone that made the backup', async () => {
  await renderSettled(oldPhone, '/restore');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('explains an empty library', async () => {
  await renderSettled(await createSignedInApp(), '/restore');

  expect(await screen.findByText('Nothing backed up yet')).toBeOnTheScreen();
});

test('reports an index that cannot be loaded', async () => {
  await renderSettled(newPhone, '/restore');

  await act(() =>
    newPhone.cloudLibrary.state.setState({ hasIndex: false, failure: { kind: 'unreachable' } }),
  );

  expect(await screen.findByText("Couldn't load your library")).toBeOnTheScreen();
});

test.each([
  ['offline', "You're offline"],
  ['cellular', 'Waiting for Wi-Fi'],
] as const)('waits while the connection is %s', async (connectionType, expectedTitle) => {
  await renderSettled(newPhone, '/restore');
  await waitUntilSettled(newPhone, () =>
    newPhone.services.networkMonitor.setConnectionType(connectionType),
  );

  await pressAndSettle(newPhone, 'Restore 3 items');

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('asks for photo access when it is denied', async () => {
  newPhone.services.mediaLibrary.setPermission('denied');
  await renderSettled(newPhone, '/restore');

  await pressAndSettle(newPhone, 'Restore 3 items');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('names a file that is missing from the backup', async () => {
  const repository = oldPhone.services.codeHostServer.getRepository();
  const [entry] = readEntries(oldPhone.services.codeHostServer);
  await renderSettled(newPhone, '/restore');
  repository.blobs.delete(entry.blobId ?? '');

  await pressAndSettle(newPhone, 'Restore 3 items');

  expect(
    await screen.findByText(`${entry.fileName} is missing from your backup.`),
  ).toBeOnTheScreen();
});

test('offers "Try again" after a server failure', async () => {
  await renderSettled(newPhone, '/restore');
  newPhone.services.codeHost.failOperations('*', new CodeHostError('server', 'Status 500'));

  await pressAndSettle(newPhone, 'Restore 3 items');

  expect(await screen.findByText('Restore has stopped')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('reports a plan that cannot be made', async () => {
  jest.spyOn(newPhone.restore, 'planRestore').mockRejectedValue(new Error('Disk failure'));

  await renderSettled(newPhone, '/restore');

  expect(await screen.findByText("Couldn't prepare the restore")).toBeOnTheScreen();
});

describe('in progress', () => {
  beforeEach(async () => {
    await renderSettled(newPhone, '/restore');
    await waitUntilSettled(newPhone, () =>
      newPhone.services.networkMonitor.setConnectionType('cellular'),
    );
    await pressAndSettle(newPhone, 'Restore 3 items');
  });

  test('is paused by "Pause"', async () => {
    await pressAndSettle(newPhone, 'Pause');

    expect(screen.getByText('Restore paused')).toBeOnTheScreen();
  });

  test('finishes once cellular is allowed', async () => {
    await pressAndSettle(newPhone, 'Use cellular');

    expect(await screen.findByLabelText('Restored: 3')).toBeOnTheScreen();
  });

  test('returns to the plan after it is stopped', async () => {
    await pressControl('Stop restoring');
    await pressAndSettle(newPhone, 'Stop');

    expect(await screen.findByRole('button', { name: 'Restore 3 items' })).toBeOnTheScreen();
  });
});

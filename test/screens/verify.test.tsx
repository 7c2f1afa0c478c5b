import { act, screen } from '@testing-library/react-native';

import { CodeHostError } from '../../src/domain/ports/code-host-error';
import { createPhotoInput } from '../support/asset-inputs';
import {
  createSecondPhone,
  createSignedInApp,
  launchBackedUpPhone,
  type TestApp,
} from '../support/launch-app';
import { getEntry } from '../support/read-library';
import { pressAndSettle, renderSettled } from './render-with-services';

let oldPhone: TestApp;
let newPhone: TestApp;

beforeEach(async () => {
  oldPhone = await launchBackedUpPhone(
    ['IMG_0001.JPG', 'IMG_0002.JPG', 'IMG_0003.JPG'].map((name) => createPhotoInput(name, 1_000)),
  );
  newPhone = await createSecondPhone(oldPhone);
});

function getFirstStoredPath(): string {
  return String(getEntry(oldPhone, 'IMG_0001.JPG').path);
}

test('says that no check has run', async () => {
  await renderSettled(oldPhone, '/verify');

  expect(await screen.findByText('Not checked yet')).toBeOnTheScreen();
});

test('explains an empty library', async () => {
  await renderSettled(await createSignedInApp(), '/verify');

  expect(await screen.findByText('Nothing to check yet')).toBeOnTheScreen();
});

test.each([
  [/^Quick check/, '3 items checked. Every file is on GitHub.'],
  [/^Full check/, '3 items downloaded and compared, byte for byte.'],
])('reports an intact backup after %s', async (name, expectedMessage) => {
  await renderSettled(oldPhone, '/verify');

  await pressAndSettle(oldPhone, name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('reports a repair from the phone that has the file', async () => {
  oldPhone.services.codeHostServer.getRepository().deleteFile(getFirstStoredPath());
  await renderSettled(oldPhone, '/verify');

  await pressAndSettle(oldPhone, /^Quick check/);

  expect(await screen.findByText('Your backup is repaired')).toBeOnTheScreen();
});

test('names a missing file that the phone cannot replace', async () => {
  oldPhone.services.codeHostServer.getRepository().deleteFile(getFirstStoredPath());
  await renderSettled(newPhone, '/verify');

  await pressAndSettle(newPhone, /^Quick check/);

  expect(await screen.findByText('IMG_0001.JPG')).toBeOnTheScreen();
  expect(screen.getByText('Some files need repair')).toBeOnTheScreen();
});

test('reports a recovered index', async () => {
  oldPhone.services.codeHostServer.getRepository().deleteFile('manifest.json');
  await renderSettled(oldPhone, '/verify');

  await pressAndSettle(oldPhone, /^Quick check/);

  expect(await screen.findByText(/recovered from its history/)).toBeOnTheScreen();
});

test.each([
  ['offline', "You're offline"],
  ['cellular', 'Waiting for Wi-Fi'],
] as const)(
  'holds a full check while the connection is %s',
  async (connectionType, expectedTitle) => {
    newPhone.services.networkMonitor.setConnectionType(connectionType);
    await renderSettled(newPhone, '/verify');

    await pressAndSettle(newPhone, /^Full check/);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  },
);

test('offers "Try again" after a server failure', async () => {
  await renderSettled(oldPhone, '/verify');
  oldPhone.services.codeHost.failOperations('*', new CodeHostError('server', 'Status 500'));

  await pressAndSettle(oldPhone, /^Quick check/);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test.each([
  ['running', 'Checking your backup', 'Pause'],
  ['paused', 'Check paused', 'Resume'],
] as const)('shows the progress of a %s check', async (status, expectedTitle, expectedAction) => {
  const check = {
    kind: 'full',
    status,
    failure: null,
    checkedItemCount: 1,
    totalItemCount: 3,
  } as const;
  await renderSettled(oldPhone, '/verify');

  await act(() => oldPhone.verifier.state.setState({ check }));

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.getByText(/^1 of 3 items checked/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
});

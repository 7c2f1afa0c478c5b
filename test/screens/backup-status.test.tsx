import { act, screen } from '@testing-library/react-native';

import type { BackupActivity } from '../../src/domain/backup/activity-reporter';
import type { BackupStatus } from '../../src/domain/backup/backup-status';
import { HOUR_MS } from '../support/backup-fixtures';
import { createSignedInApp, type TestApp } from '../support/launch-app';
import { readEntries } from '../support/read-library';
import { pressControl, renderWithServices, waitUntilSettled } from './render-with-services';

let app: TestApp;

beforeEach(async () => {
  app = await createSignedInApp();
});

async function renderBackupStatus(): Promise<void> {
  await renderWithServices(app, '/backup-status');
  await waitUntilSettled(app);
}

async function setStatus(status: BackupStatus): Promise<void> {
  await act(() =>
    app.backup.state.setState({ status, queuedCount: 15, failedCount: 2, pendingCount: 12 }),
  );
}

/** Lets every retry delay pass, until the unreadable assets have used all their attempts. */
async function exhaustAttempts(): Promise<void> {
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await waitUntilSettled(app, () => app.services.clock.advanceTime(HOUR_MS));
  }
}

test.each<[BackupStatus, string | RegExp, string]>([
  [
    { kind: 'unauthorized' },
    'GitHub access has ended. Your backups are still there.',
    'Sign in again',
  ],
  [{ kind: 'repositoryUnavailable', problem: 'public' }, /is public/, 'Open on GitHub'],
  [{ kind: 'repositoryUnavailable', problem: 'archived' }, /is archived/, 'Open on GitHub'],
  [{ kind: 'repositoryUnavailable', problem: 'blocked' }, /has blocked/, 'Open on GitHub'],
  [{ kind: 'repositoryUnavailable', problem: 'full' }, /is full/, 'Open on GitHub'],
  [{ kind: 'repositoryUnavailable', problem: 'deleted' }, /was deleted/, 'Start a new library'],
  [{ kind: 'repositoryUnavailable', problem: 'needsNewerApp' }, /Update the app/, 'Check again'],
  [
    { kind: 'repositoryUnavailable', problem: 'unreadableIndex' },
    /can't be read/,
    'Recover from history',
  ],
  [{ kind: 'permissionDenied' }, 'Photo access is off', 'Open Settings'],
  [{ kind: 'paused' }, '15 items waiting.', 'Resume'],
  [{ kind: 'offline' }, "You're offline", 'Pause'],
  [{ kind: 'cellularBlocked' }, 'Waiting for Wi-Fi', 'Back up over cellular'],
  [
    { kind: 'rateLimited', untilMs: Date.parse('2026-06-15T14:32Z') },
    /^Paused until (14|2)\D32/,
    'Pause',
  ],
  [{ kind: 'storageLow', requiredByteCount: 400e6 }, 'Free about 400 MB to continue.', 'Try again'],
  [
    { kind: 'uploading', remainingMs: 720_000 },
    'About 12 minutes left. Fastest with the app open.',
    'Pause',
  ],
  [{ kind: 'scanning' }, 'Looking for new photos', 'Pause'],
  [
    { kind: 'retryScheduled', retryAtMs: Date.parse('2026-06-15T14:32Z') },
    /^Trying again at/,
    'Retry now',
  ],
  [{ kind: 'failed' }, "2 items couldn't be backed up", 'Retry all'],
  [{ kind: 'pending' }, '12 items not backed up', 'Back up now'],
])('explains the status %j with an action', async (status, expectedText, expectedAction) => {
  await renderBackupStatus();

  await setStatus(status);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
});

test.each([
  [false, 'Everything is backed up'],
  [true, 'Your chosen photos are backed up'],
])('describes a complete backup with isPartial %s as "%s"', async (isPartial, expectedTitle) => {
  await renderBackupStatus();

  await setStatus({ kind: 'complete', isPartial });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test.each<[NonNullable<BackupActivity['current']>['stage'], string]>([
  ['prepare', 'Preparing'],
  ['thumb', 'Making preview'],
  ['upload', 'Uploading 1 of 3 MB'],
  ['manifest', 'Finishing'],
])('shows the stage %s of the current item as "%s"', async (stage, expectedText) => {
  const { id: assetId } = app.services.mediaLibrary.addAsset();
  await renderBackupStatus();

  await act(() =>
    app.backup.activity.setState({
      current: { assetId, stage, sentByteCount: 1e6, totalByteCount: 3e6 },
    }),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows the time of the last backup', async () => {
  app.services.mediaLibrary.addAsset();

  await renderBackupStatus();

  expect(await screen.findByText(/^Today, 12/)).toBeOnTheScreen();
});

test('says that locations are missing without location access', async () => {
  app.services.mediaLibrary.isLocationAccessGranted = false;

  await renderBackupStatus();

  expect(await screen.findByText(/^Locations are missing/)).toBeOnTheScreen();
});

test('uploads nothing after Pause', async () => {
  app.services.networkMonitor.setConnectionType('offline');
  app.services.mediaLibrary.addAsset();
  await renderBackupStatus();

  await pressControl('Pause');
  await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('wifi'));

  expect(screen.getByText('Backup paused')).toBeOnTheScreen();
  expect(readEntries(app.services.codeHostServer)).toEqual([]);
});

test.each<[string, () => unknown]>([
  ['Resume', () => app.backup.pause()],
  ['Back up now', () => app.settings.updateSettings({ autoBackup: false })],
  ['Back up over cellular', () => app.services.networkMonitor.setConnectionType('cellular')],
])('completes the backup after "%s"', async (actionLabel, blockBackup) => {
  app.services.mediaLibrary.addAsset();
  await blockBackup();
  await renderBackupStatus();

  await pressControl(actionLabel);
  await waitUntilSettled(app);

  expect(await screen.findByLabelText('Backed up: 1')).toBeOnTheScreen();
});

test('backs up to a new repository after the old one was deleted', async () => {
  app.services.mediaLibrary.addAsset();
  app.services.codeHostServer.deleteRepository();
  await renderBackupStatus();

  await pressControl('Start a new library');
  await waitUntilSettled(app);

  expect(await screen.findByLabelText('Backed up: 1')).toBeOnTheScreen();
});

test('continues after "Check again" once the repository is private again', async () => {
  const repository = app.services.codeHostServer.getRepository();
  app.services.mediaLibrary.addAsset();
  repository.isPrivate = false;
  await renderBackupStatus();
  repository.isPrivate = true;

  await pressControl('Check again');
  await waitUntilSettled(app);

  expect(await screen.findByLabelText('Backed up: 1')).toBeOnTheScreen();
});

test('lists a failed item with its reason', async () => {
  app.services.mediaLibrary.addAsset({ bytes: new Uint8Array() });
  await renderBackupStatus();

  await exhaustAttempts();

  expect(await screen.findByText('The file is empty.')).toBeOnTheScreen();
});

test('names a failed item that is an empty file', async () => {
  app.services.mediaLibrary.addAsset({ fileName: 'empty.jpg', bytes: new Uint8Array() });

  await renderBackupStatus();

  expect(await screen.findByText('empty.jpg')).toBeOnTheScreen();
});

test('backs up a failed item after its Retry', async () => {
  const { id } = app.services.mediaLibrary.addAsset({ copyError: new Error('Unreadable') });
  await renderBackupStatus();
  await exhaustAttempts();
  await waitUntilSettled(app, () => app.services.mediaLibrary.modifyAsset(id, { copyError: null }));

  await pressControl(/^Retry Photo/);
  await waitUntilSettled(app);

  expect(await screen.findByLabelText('Backed up: 1')).toBeOnTheScreen();
});

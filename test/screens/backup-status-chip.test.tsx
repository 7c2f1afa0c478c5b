import { act, screen } from '@testing-library/react-native';

import type { BackupStatus } from '../../src/domain/backup/backup-status';
import { createSignedInApp, type TestApp } from '../support/launch-app';
import { pressControl, renderWithServices, waitUntilSettled } from './render-with-services';

const RESUME_TIME_MS = Date.parse('2026-06-15T14:32Z');

let app: TestApp;

beforeEach(async () => {
  app = await createSignedInApp();
  await renderWithServices(app);
  await waitUntilSettled(app);
});

test.each<[BackupStatus, string | RegExp]>([
  [{ kind: 'unauthorized' }, 'Sign in again'],
  [{ kind: 'repositoryUnavailable', problem: 'public' }, 'Backup stopped'],
  [{ kind: 'permissionDenied' }, 'No access'],
  [{ kind: 'paused' }, 'Paused'],
  [{ kind: 'offline' }, 'Offline'],
  [{ kind: 'cellularBlocked' }, 'Waiting for Wi-Fi'],
  [{ kind: 'rateLimited', untilMs: RESUME_TIME_MS }, /^Paused until (14|2)\D32/],
  [{ kind: 'storageLow', requiredByteCount: 400e6 }, 'Phone is full'],
  [{ kind: 'uploading', remainingMs: null }, '15 left'],
  [{ kind: 'scanning' }, 'Checking…'],
  [{ kind: 'retryScheduled', retryAtMs: RESUME_TIME_MS }, 'Retrying soon'],
  [{ kind: 'failed' }, '2 failed'],
  [{ kind: 'pending' }, '12 new'],
  [{ kind: 'complete', isPartial: false }, 'Backed up'],
])('labels the status %j as "%s"', async (status, expectedLabel) => {
  await act(() =>
    app.backup.state.setState({ status, queuedCount: 15, failedCount: 2, pendingCount: 12 }),
  );

  expect(screen.getByRole('button', { name: /^Backup status/ })).toHaveTextContent(expectedLabel);
});

test('opens Backup Status', async () => {
  await pressControl(/^Backup status/);

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

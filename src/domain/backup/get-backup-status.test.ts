import { DEFAULT_SETTINGS } from '../settings/settings-store';
import { getBackupStatus, type BackupConditions } from './get-backup-status';

const COMPLETE: BackupConditions = {
  isUnauthorized: false,
  repositoryProblem: null,
  rateLimitedUntilMs: null,
  backedUpCount: 3,
  queuedCount: 0,
  failedCount: 0,
  pendingCount: 0,
  permission: 'granted',
  settings: DEFAULT_SETTINGS,
  connectionType: 'wifi',
  isPaused: false,
  isScanning: false,
  isRunning: false,
  remainingMs: null,
  retryAtMs: null,
  requiredByteCount: null,
};

/** From the lowest precedence to the highest. */
const CAUSES: [string, Partial<BackupConditions>][] = [
  ['complete', {}],
  ['pending', { pendingCount: 1 }],
  ['failed', { failedCount: 1 }],
  ['retryScheduled', { queuedCount: 1, retryAtMs: 1 }],
  ['scanning', { isScanning: true }],
  ['uploading', { isRunning: true }],
  ['storageLow', { isRunning: false, requiredByteCount: 1 }],
  ['rateLimited', { rateLimitedUntilMs: 1 }],
  ['cellularBlocked', { connectionType: 'cellular' }],
  ['offline', { connectionType: 'offline' }],
  ['paused', { isPaused: true }],
  ['permissionDenied', { permission: 'denied' }],
  ['repositoryUnavailable', { repositoryProblem: 'public' }],
  ['unauthorized', { isUnauthorized: true }],
];

test.each(CAUSES.map(([kind], index) => [kind, index] as const))(
  '%s wins over every later status',
  (expectedKind, index) => {
    const causes = CAUSES.slice(0, index + 1).map(([, cause]) => cause);

    expect(getBackupStatus(Object.assign({}, COMPLETE, ...causes)).kind).toBe(expectedKind);
  },
);

test.each<Partial<BackupConditions>>([
  { isPaused: true },
  { connectionType: 'offline' },
  { connectionType: 'cellular' },
  { rateLimitedUntilMs: 1 },
])('ignores %j when nothing is queued', (conditions) => {
  expect(getBackupStatus({ ...COMPLETE, ...conditions }).kind).toBe('complete');
});

test('shows the progress of smaller items while one item lacks space', () => {
  const conditions = { ...COMPLETE, queuedCount: 2, isRunning: true, requiredByteCount: 1 };

  expect(getBackupStatus(conditions).kind).toBe('uploading');
});

test.each<[string, Partial<BackupConditions>]>([
  ['limited access', { permission: 'limited' }],
  ['chosen albums', { settings: { ...DEFAULT_SETTINGS, scope: 'albums' } }],
  ['excluded albums', { settings: { ...DEFAULT_SETTINGS, excludedAlbumIds: ['album'] } }],
])('calls a complete backup partial under %s', (_, conditions) => {
  expect(getBackupStatus({ ...COMPLETE, ...conditions })).toEqual({
    kind: 'complete',
    isPartial: true,
  });
});

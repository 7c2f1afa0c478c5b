import {
  addEmptyPhoto,
  fillStorage,
  goOffline,
  PUSH_PATH,
  RATE_LIMIT,
  replacePhotos,
  SERVER_ERROR,
  setFault,
  stallScans,
} from '../faults';
import type { PreviewBackend } from '../../preview/preview-backend';
import { defineScenarios, type Scenario, type Scene } from '../scenario';

const STATUS_PATH = '/backup-status';
const SLOW_UPLOAD_BYTES_PER_SECOND = 60_000;
/** Exceeds the loopback socket's buffers, which would report a smaller upload as sent at once. */
const LARGE_PHOTO_BYTE_COUNT = 9_000_000;
const RECENT_PHOTO_PATHS = [
  'Camera/snowy-range-at-twilight.jpg',
  'Camera/pika-with-leaves.jpg',
  'Camera/picos-de-europa-trail.jpg',
  'Camera/aizkorri-autumn-ridge.jpg',
];

function addNewPhotos(backend: PreviewBackend): Promise<void> {
  return replacePhotos(backend, RECENT_PHOTO_PATHS, 1);
}

/** The Timeline with the status chip, then the screen that the chip opens. */
function createStatusScenes(name: string, chipText: string | RegExp, cardText: string): Scene[] {
  return [
    { name: `timeline-${name}`, expectedText: chipText },
    {
      name: `status-${name}`,
      act: (driver) => driver.pressControls('Backup status'),
      expectedText: cardText,
    },
  ];
}

/** A backup that finds the repository in the state that `change` leaves. */
function createRepositoryScenario(
  name: string,
  change: (backend: PreviewBackend) => unknown,
  expectedText: string,
): Scenario {
  return {
    fixture: 'backedUp',
    arrange: async (backend) => {
      await addNewPhotos(backend);
      await change(backend);
    },
    path: STATUS_PATH,
    scenes: [{ name: `status-repository-${name}`, expectedText }],
  };
}

export const BACKUP_SCENARIOS = defineScenarios([
  { fixture: 'signedIn', scenes: createStatusScenes('pending', '62 new', 'not backed up') },
  {
    fixture: 'backedUp',
    arrange: async (backend) => {
      await replacePhotos(backend, RECENT_PHOTO_PATHS, LARGE_PHOTO_BYTE_COUNT);
      backend.server.traffic.setThrottle({ uploadBytesPerSecond: SLOW_UPLOAD_BYTES_PER_SECOND });
    },
    scenes: [
      ...createStatusScenes('uploading', ', uploading', 'Uploading'),
      {
        name: 'status-paused',
        act: (driver) => driver.pressControls('Pause'),
        expectedText: 'Backup paused',
      },
      {
        name: 'status-offline',
        act: async (driver) => {
          goOffline(driver);
          await driver.pressControls('Resume');
        },
        expectedText: "You're offline",
      },
      {
        name: 'status-cellular',
        act: ({ phone }) => phone.networkMonitor.setConnectionType('cellular'),
        expectedText: 'Back up over cellular',
      },
      {
        name: 'timeline-cellular',
        act: (driver) => driver.pressControls(/^Back$/),
        expectedText: 'Waiting for Wi-Fi',
      },
      {
        name: 'settings-sign-out-unsaved',
        act: (driver) => driver.pressControls('Settings', 'Sign out'),
        expectedText: 'still waiting',
      },
    ],
  },
  {
    fixture: 'backedUp',
    arrange: async (backend) => {
      await addNewPhotos(backend);
      setFault(backend, PUSH_PATH, RATE_LIMIT);
    },
    scenes: [
      ...createStatusScenes('rate-limited', 'Paused until', 'GitHub asked for a break.'),
      {
        name: 'cloud-rate-limited',
        act: (driver) => driver.pressControls(/^Back$/, 'Cloud'),
        expectedText: 'GitHub asked for a break until',
      },
    ],
  },
  {
    fixture: 'backedUp',
    arrange: async (backend) => {
      await addNewPhotos(backend);
      setFault(backend, PUSH_PATH, SERVER_ERROR);
    },
    path: STATUS_PATH,
    scenes: [{ name: 'status-retry-scheduled', expectedText: 'Trying again at' }],
  },
  {
    fixture: 'backedUp',
    arrange: async (backend) => {
      await addNewPhotos(backend);
      fillStorage(backend);
    },
    path: STATUS_PATH,
    scenes: [{ name: 'status-storage-low', expectedText: 'Free about' }],
  },
  {
    fixture: 'backedUp',
    arrange: stallScans,
    path: STATUS_PATH,
    scenes: [{ name: 'status-scanning', expectedText: 'Looking for new photos' }],
  },
  {
    fixture: 'backedUp',
    arrange: addEmptyPhoto,
    scenes: [
      ...createStatusScenes('failed', '1 failed', 'The file is empty.'),
      {
        name: 'viewer-undecodable',
        act: (driver) => driver.pressControls(/^Back$/, /^Photo, .*failed/),
        expectedText: "Couldn't load this photo",
      },
      {
        name: 'viewer-info-failed',
        act: (driver) => driver.pressControls('Info'),
        expectedText: 'Backup failed',
      },
    ],
  },
  {
    fixture: 'backedUp',
    arrange: ({ server }) => server.authorization.revokeTokens(),
    scenes: [
      ...createStatusScenes('unauthorized', 'Backup has stopped.', 'GitHub access has ended.'),
      {
        name: 'cloud-unauthorized',
        act: (driver) => driver.pressControls(/^Back$/, 'Cloud'),
        expectedText: /62 items · /,
      },
    ],
  },
  createRepositoryScenario(
    'public',
    ({ server }) => server.repositories.update({ isPrivate: false }),
    'is public',
  ),
  createRepositoryScenario('deleted', ({ server }) => server.repositories.delete(), 'was deleted'),
  createRepositoryScenario(
    'archived',
    ({ server }) => server.repositories.update({ isArchived: true }),
    'is archived',
  ),
  createRepositoryScenario(
    'blocked',
    ({ server }) => server.repositories.update({ isBlocked: true }),
    'has blocked',
  ),
  createRepositoryScenario(
    'full',
    ({ server }) => server.repositories.update({ isOverQuota: true }),
    'is full',
  ),
  createRepositoryScenario(
    'newer-format',
    ({ server }) =>
      server.repositories.open().commitFiles('Upgrade', { 'manifest.json': '{"version":99}' }),
    'newer version',
  ),
]);

import {
  ANY_PATH,
  deleteStoredFiles,
  fillStorage,
  goOffline,
  goOnline,
  refuseToSaveVideos,
  SERVER_ERROR,
  setFault,
} from '../faults';
import { defineScenarios } from '../scenario';

const SLOW_DOWNLOAD = { downloadBytesPerSecond: 150_000 };

export const RECOVERY_SCENARIOS = defineScenarios([
  {
    fixture: 'newPhone',
    arrange: ({ phone }) => (phone.fileStore.maxFreeByteCount = 41_300_000_000),
    scenes: [
      { name: 'timeline-restore-offer', expectedText: 'Restore from backup' },
      {
        name: 'restore-plan',
        act: (driver) => driver.pressControls('Restore from backup'),
        expectedText: 'Download size',
      },
      {
        name: 'restore-running',
        act: async (driver) => {
          driver.server.traffic.setThrottle(SLOW_DOWNLOAD);
          await driver.pressControls('Restore 62 items');
        },
        expectedText: 'Keep the app open.',
      },
      { name: 'restore-offline', act: goOffline, expectedText: "You're offline" },
      {
        name: 'restore-cellular',
        act: ({ phone }) => phone.networkMonitor.setConnectionType('cellular'),
        expectedText: 'Use cellular',
      },
      {
        name: 'restore-paused',
        act: (driver) => driver.pressControls('Pause'),
        expectedText: 'Restore paused',
      },
      {
        name: 'restore-stop',
        act: (driver) => driver.pressControls('Stop restoring'),
        expectedText: 'Stop restoring?',
      },
      {
        name: 'restore-complete',
        act: async (driver) => {
          driver.server.traffic.setThrottle({});
          goOnline(driver);
          await driver.confirmSheet('Cancel');
          await driver.pressControls('Resume');
        },
        expectedText: 'Restore complete',
      },
      {
        name: 'restore-nothing',
        act: (driver) => driver.pressControls('Done', 'Settings', 'Restore to'),
        expectedText: 'Nothing to restore',
      },
    ],
  },
  {
    fixture: 'newPhone',
    arrange: (backend) => {
      backend.phone.fileStore.maxFreeByteCount = 4_000_000;
      goOffline(backend);
    },
    path: '/restore',
    scenes: [
      { name: 'restore-plan-warnings', expectedText: 'Not everything will fit' },
      {
        name: 'restore-stopped',
        act: async (driver) => {
          fillStorage(driver);
          goOnline(driver);
          await driver.pressControls('Restore 62 items');
        },
        expectedText: 'Restore has stopped',
      },
    ],
  },
  {
    fixture: 'newPhone',
    path: '/cloud',
    scenes: [
      {
        name: 'save-toast',
        act: async (driver) => {
          await driver.selectTiles(0, 1);
          await driver.pressControls('More');
          await driver.confirmSheet('Save to phone');
        },
        expectedText: 'Saving 2 items',
      },
    ],
  },
  {
    fixture: 'newPhone',
    arrange: (backend) => deleteStoredFiles(backend, 2),
    path: '/settings',
    scenes: [
      {
        name: 'verify-damaged',
        act: (driver) => driver.pressControls('Verify backup', 'Quick check'),
        expectedText: 'Some files need repair',
      },
      {
        name: 'restore-failed',
        act: async (driver) => {
          refuseToSaveVideos(driver);
          await driver.pressControls(/^Back$/, 'Restore to', /^Restore \d+ items/);
        },
        expectedText: "couldn't be restored",
      },
    ],
  },
  {
    fixture: 'backedUp',
    path: '/verify',
    scenes: [
      { name: 'verify-unchecked', expectedText: 'Not checked yet' },
      {
        name: 'verify-passed',
        act: (driver) => driver.pressControls('Quick check'),
        expectedText: 'No problems found',
      },
      {
        name: 'verify-repaired',
        act: async (driver) => {
          await deleteStoredFiles(driver, 2);
          await driver.pressControls('Quick check');
        },
        expectedText: 'Your backup is repaired',
      },
      {
        name: 'verify-running',
        act: async (driver) => {
          driver.server.traffic.setThrottle(SLOW_DOWNLOAD);
          await driver.pressControls('Full check');
        },
        expectedText: 'Checking your backup',
      },
      {
        name: 'verify-paused',
        act: (driver) => driver.pressControls('Pause'),
        expectedText: 'Check paused',
      },
      {
        name: 'verify-offline',
        act: async (driver) => {
          goOffline(driver);
          await driver.pressControls('Resume');
        },
        expectedText: "You're offline",
      },
      {
        name: 'verify-cellular',
        act: ({ phone }) => phone.networkMonitor.setConnectionType('cellular'),
        expectedText: 'Use cellular',
      },
      {
        name: 'verify-stopped',
        act: (driver) => {
          setFault(driver, ANY_PATH, SERVER_ERROR);
          goOnline(driver);
        },
        expectedText: 'The check has stopped',
      },
    ],
  },
]);

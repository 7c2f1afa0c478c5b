import {
  ANY_PATH,
  deleteCachedIndex,
  goOffline,
  goOnline,
  SERVER_ERROR,
  setFault,
  STALL,
} from '../faults';
import { defineScenarios } from '../scenario';

export const CLOUD_SCENARIOS = defineScenarios([
  {
    fixture: 'backedUp',
    path: '/cloud',
    scenes: [
      { name: 'cloud', expectedText: /62 items · / },
      {
        name: 'cloud-selection',
        act: (driver) => driver.selectTiles(0, 1, 2, 3, 4, 5, 6),
        expectedText: '7 selected',
      },
      {
        name: 'cloud-selection-menu',
        act: (driver) => driver.pressControls('More'),
        expectedText: 'Move to Trash',
      },
      {
        name: 'cloud-trash-toast',
        act: (driver) => driver.confirmSheet('Move to Trash'),
        expectedText: 'Undo',
      },
      {
        name: 'trash',
        act: async (driver) => {
          await driver.pressControls('Settings', 'Trash');
          await driver.page.getByText('Undo').waitFor({ state: 'hidden' });
        },
        expectedText: 'never empties',
      },
      {
        name: 'trash-selection',
        act: (driver) => driver.selectTiles(0, 1),
        expectedText: '2 selected',
      },
      {
        name: 'trash-delete',
        act: (driver) => driver.pressControls('Delete'),
        expectedText: 'permanently?',
      },
      {
        name: 'trash-viewer',
        act: async (driver) => {
          await driver.confirmSheet('Cancel');
          await driver.pressControls('Cancel selection');
          await driver.pressTile(4);
        },
        expectedText: 'Info',
      },
      {
        name: 'trash-offline',
        act: async (driver) => {
          goOffline(driver);
          await driver.pressControls(/^Back$/);
        },
        expectedText: 'Offline',
      },
    ],
  },
  {
    fixture: 'signedIn',
    path: '/cloud',
    scenes: [
      { name: 'cloud-empty', expectedText: 'Nothing backed up yet' },
      {
        name: 'trash-empty',
        act: (driver) => driver.pressControls('Settings', 'Trash'),
        expectedText: 'Trash is empty',
      },
      {
        name: 'verify-empty',
        act: (driver) => driver.pressControls(/^Back$/, 'Verify backup'),
        expectedText: 'Nothing to check yet',
      },
      {
        name: 'restore-empty',
        act: (driver) => driver.pressControls(/^Back$/, 'Restore to'),
        expectedText: 'bring them back',
      },
    ],
  },
  {
    fixture: 'newPhone',
    arrange: goOffline,
    path: '/cloud',
    scenes: [
      {
        name: 'cloud-offline',
        act: ({ page }) => page.getByTestId('thumbnail-unreachable').first().waitFor(),
        expectedText: /62 items · /,
      },
      {
        name: 'cloud-refresh-error',
        act: (driver) => {
          setFault(driver, ANY_PATH, SERVER_ERROR);
          goOnline(driver);
        },
        expectedText: "Couldn't refresh your library.",
      },
    ],
  },
  {
    fixture: 'signedIn',
    arrange: async (backend) => {
      await deleteCachedIndex(backend);
      setFault(backend, ANY_PATH, STALL);
    },
    path: '/cloud',
    scenes: [
      { name: 'cloud-loading', expectedText: 'Loading' },
      {
        name: 'albums-loading',
        act: (driver) => driver.pressControls('Albums'),
        expectedText: 'New album',
      },
      {
        name: 'cloud-offline-no-index',
        act: async (driver) => {
          await driver.pressControls('Cloud');
          goOffline(driver);
        },
        expectedText: 'Connect to see your library.',
      },
      {
        name: 'cloud-error',
        act: (driver) => {
          setFault(driver, ANY_PATH, SERVER_ERROR);
          goOnline(driver);
        },
        expectedText: "Couldn't load your library",
      },
      {
        name: 'albums-error',
        act: (driver) => driver.pressControls('Albums'),
        expectedText: "Couldn't load albums",
      },
      {
        name: 'trash-error',
        act: (driver) => driver.pressControls('Settings', 'Trash'),
        expectedText: "Couldn't load Trash",
      },
      {
        name: 'restore-error',
        act: (driver) => driver.pressControls(/^Back$/, 'Restore to'),
        expectedText: "Couldn't load your library",
      },
    ],
  },
]);

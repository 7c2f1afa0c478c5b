import { goOffline } from '../faults';
import { defineScenarios } from '../scenario';

export const ALBUM_SCENARIOS = defineScenarios([
  {
    fixture: 'backedUp',
    path: '/albums',
    scenes: [
      { name: 'albums', expectedText: 'Favourites' },
      {
        name: 'album-favourites',
        act: (driver) => driver.pressControls('Favourites'),
        expectedText: 'Album options',
      },
      {
        name: 'album-detail',
        act: (driver) => driver.pressControls(/^Back$/, 'France'),
        expectedText: '7 items · June 2026',
      },
      {
        name: 'album-menu',
        act: (driver) => driver.pressControls('Album options'),
        expectedText: 'Delete album',
      },
      {
        name: 'album-rename',
        act: (driver) => driver.confirmSheet('Rename'),
        expectedText: 'Rename album',
      },
      {
        name: 'album-name-too-long',
        act: (driver) => driver.typeText('Castles of the Loire '.repeat(5)),
        expectedText: 'characters or fewer',
      },
      {
        name: 'album-delete',
        act: async (driver) => {
          await driver.dismissSheet();
          await driver.pressControls('Album options', 'Delete album');
        },
        expectedText: 'Delete France?',
      },
      {
        name: 'album-cover-picker',
        act: async (driver) => {
          await driver.confirmSheet('Cancel');
          await driver.pressControls('Album options');
          await driver.confirmSheet('Set cover');
        },
        expectedText: 'Set cover',
      },
      {
        name: 'album-cover-toast',
        act: (driver) => driver.pressTile(0),
        expectedText: 'Cover updated',
      },
      {
        name: 'album-selection',
        act: (driver) => driver.selectTiles(0, 1, 2),
        expectedText: '3 selected',
      },
      {
        name: 'album-remove',
        act: (driver) => driver.pressControls('Remove'),
        expectedText: 'from this album?',
      },
    ],
  },
  {
    fixture: 'backedUp',
    path: '/albums',
    scenes: [
      {
        name: 'album-cloud-picker',
        act: async (driver) => {
          await driver.pressControls('Autumn in the mountains', 'Album options');
          await driver.confirmSheet('Add from cloud');
          await driver.waitForText('Cancel');
          await driver.pressTile(6);
          await driver.pressTile(8);
        },
        expectedText: 'Add 2',
      },
      {
        name: 'album-waiting-to-sync',
        act: async (driver) => {
          goOffline(driver);
          await driver.pressControls('Add 2');
        },
        expectedText: 'Waiting to sync',
      },
      {
        name: 'albums-offline',
        act: (driver) => driver.pressControls(/^Back$/),
        expectedText: 'New album',
      },
    ],
  },
  {
    fixture: 'signedIn',
    path: '/albums',
    scenes: [
      { name: 'albums-empty', expectedText: 'No albums yet' },
      {
        name: 'album-new',
        act: (driver) => driver.pressControls('New album'),
        expectedText: 'Album name',
      },
      {
        name: 'album-empty',
        act: async (driver) => {
          await driver.typeText('Zürich');
          await driver.confirmSheet('Create');
        },
        expectedText: 'Nothing here yet',
      },
      {
        name: 'album-phone-picker',
        act: async (driver) => {
          await driver.pressControls('Add from phone');
          for (const index of [0, 1, 2]) await driver.pressTile(index);
        },
        expectedText: 'Add 3',
      },
      {
        name: 'album-pending',
        act: async (driver) => {
          driver.phone.networkMonitor.setConnectionType('cellular');
          await driver.pressControls('Add 3');
        },
        expectedText: "after they're backed up",
      },
      {
        name: 'albums-missing-cover',
        act: (driver) => driver.pressControls(/^Back$/),
        expectedText: 'Zürich, ',
      },
    ],
  },
]);

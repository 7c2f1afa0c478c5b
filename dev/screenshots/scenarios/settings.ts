import { executeSql } from '../faults';
import { defineScenarios } from '../scenario';

export const SETTINGS_SCENARIOS = defineScenarios([
  {
    fixture: 'backedUp',
    path: '/settings',
    scenes: [
      { name: 'settings', expectedText: 'Everything is backed up' },
      {
        name: 'settings-library',
        act: (driver) => driver.scrollToText('Storage used'),
        expectedText: 'Storage used',
      },
      {
        name: 'settings-end',
        act: (driver) => driver.scrollToText('Sign out'),
        expectedText: 'Sign out',
      },
      {
        name: 'settings-sign-out',
        act: (driver) => driver.pressControls('Sign out'),
        expectedText: 'Sign out?',
      },
      {
        name: 'credits',
        act: async (driver) => {
          await driver.confirmSheet('Cancel');
          await driver.pressControls('Sample photo credits');
        },
        expectedText: 'CC BY',
      },
      {
        name: 'phone-albums-excluded',
        act: (driver) => driver.pressControls(/^Back$/, 'Albums to leave out', 'Pets'),
        expectedText: "aren't backed up",
      },
      {
        name: 'phone-albums-none-chosen',
        act: (driver) => driver.pressControls(/^Back$/, 'Chosen albums'),
        expectedText: 'Choose at least one album.',
      },
      {
        name: 'phone-albums-chosen',
        act: (driver) => driver.pressControls('Camera'),
        expectedText: 'Only checked albums',
      },
    ],
  },
  {
    fixture: 'signedIn',
    arrange: (backend) => backend.backUpLibrary({ quality: 'saver' }),
    path: '/settings',
    scenes: [
      {
        name: 'settings-quality-upgrade',
        act: async (driver) => {
          await driver.pressControls('Original');
          await driver.scrollToText('can be upgraded');
        },
        expectedText: 'can be upgraded',
      },
    ],
  },
  {
    fixture: 'signedIn',
    path: '/settings',
    expectedConsoleOutput: /no such table/,
    scenes: [
      {
        name: 'screen-error',
        act: async (driver) => {
          await driver.waitForText('not backed up');
          await executeSql(driver, 'DROP TABLE damaged_files');
          await driver.pressControls('Verify backup');
        },
        expectedText: 'Something went wrong',
      },
    ],
  },
  {
    fixture: 'signedIn',
    path: '/no-such-route',
    scenes: [{ name: 'not-found', expectedText: 'Nothing at this link' }],
  },
  {
    fixture: 'signedIn',
    path: '/album/deleted-elsewhere',
    scenes: [{ name: 'album-deleted', expectedText: 'This album was deleted' }],
  },
  {
    fixture: 'signedIn',
    arrange: (backend) => executeSql(backend, 'PRAGMA user_version = 999'),
    scenes: [{ name: 'launch-error', expectedText: "Couldn't open your library" }],
  },
]);

import { failScans, stallScans } from '../faults';
import { emptyPhoneLibrary } from '../fixtures';
import { defineScenarios } from '../scenario';

export const TIMELINE_SCENARIOS = defineScenarios([
  {
    fixture: 'backedUp',
    scenes: [
      { name: 'timeline', expectedText: 'Backup status: Backed up' },
      {
        name: 'status-complete',
        act: (driver) => driver.pressControls('Backup status'),
        expectedText: 'Everything is backed up',
      },
      {
        name: 'timeline-selection',
        act: async (driver) => {
          await driver.pressControls(/^Back$/);
          await driver.selectTiles(0, 2, 4);
        },
        expectedText: '3 selected',
      },
      {
        name: 'add-to-album-sheet',
        act: (driver) => driver.pressControls('Add to album'),
        expectedText: 'Spring garden',
      },
      {
        name: 'add-to-album-toast',
        act: (driver) => driver.pressControls('Pets'),
        expectedText: 'Added to Pets',
      },
      {
        name: 'timeline-scrubber',
        act: (driver) => driver.dragScrubber(260),
        expectedText: /^Date$/,
      },
    ],
  },
  {
    fixture: 'backedUp',
    startTime: '2027-05-03T09:41',
    scenes: [{ name: 'timeline-on-this-day', expectedText: '1 year ago' }],
  },
  {
    fixture: 'signedIn',
    arrange: ({ phone }) => phone.mediaLibrary.setPermission('undetermined'),
    scenes: [
      { name: 'timeline-permission-request', expectedText: 'See your photos here' },
      {
        name: 'timeline-permission-denied',
        act: ({ phone }) => phone.mediaLibrary.setPermission('denied'),
        expectedText: 'Photo access is off',
      },
      {
        name: 'status-permission-denied',
        act: (driver) => driver.pressControls('Backup status'),
        expectedText: 'Allow access to back up',
      },
      {
        name: 'phone-albums-permission-denied',
        act: (driver) => driver.pressControls(/^Back$/, /^Settings$/, 'Albums to leave out'),
        expectedText: 'Allow access in Settings',
      },
    ],
  },
  {
    fixture: 'backedUp',
    arrange: ({ phone }) => phone.mediaLibrary.setPermission('limited'),
    scenes: [
      { name: 'timeline-limited', expectedText: 'Backup status: Backed up' },
      {
        name: 'status-complete-partial',
        act: (driver) => driver.pressControls('Backup status'),
        expectedText: 'Your chosen photos',
      },
      {
        name: 'phone-albums-limited',
        act: (driver) => driver.pressControls(/^Back$/, 'Settings', 'Albums to leave out'),
        expectedText: 'Albums need full access',
      },
    ],
  },
  {
    fixture: 'signedIn',
    arrange: emptyPhoneLibrary,
    scenes: [
      { name: 'timeline-empty', expectedText: 'No photos on this phone' },
      {
        name: 'timeline-empty-limited',
        act: ({ phone }) => phone.mediaLibrary.setPermission('limited'),
        expectedText: 'Only some photos are shared.',
      },
      {
        name: 'search-empty',
        act: (driver) => driver.pressControls('Search'),
        expectedText: 'Nothing to search yet',
      },
    ],
  },
  {
    fixture: 'signedIn',
    arrange: stallScans,
    scenes: [{ name: 'timeline-loading', expectedText: 'Loading' }],
  },
  {
    fixture: 'signedIn',
    arrange: failScans,
    scenes: [{ name: 'timeline-error', expectedText: "Couldn't load your photos" }],
  },
  {
    fixture: 'backedUp',
    scenes: [
      {
        name: 'search-suggestions',
        act: (driver) => driver.pressControls('Search'),
        expectedText: 'Recent months',
      },
      {
        name: 'search-results',
        act: (driver) => driver.typeText('may 2026'),
        expectedText: '9 results',
      },
      {
        name: 'search-filter-no-results',
        act: (driver) => driver.pressControls('Videos'),
        expectedText: 'Clear filters',
      },
      {
        name: 'search-no-results',
        act: async (driver) => {
          await driver.pressControls('Clear filters');
          await driver.typeText('zebra');
        },
        expectedText: 'Try a date',
      },
    ],
  },
]);

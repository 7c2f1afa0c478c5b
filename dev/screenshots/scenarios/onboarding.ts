import { ANY_PATH, goOffline, goOnline, setFault, STALL } from '../faults';
import type { PreviewDriver } from '../preview-driver';
import { defineScenarios } from '../scenario';

const WAITING_TEXT = 'Waiting for approval';

async function approveSignIn(driver: PreviewDriver): Promise<void> {
  await driver.pressControls('Sign in');
  await driver.waitForText(WAITING_TEXT);
  driver.server.authorization.approveCode();
}

export const ONBOARDING_SCENARIOS = defineScenarios([
  {
    fixture: 'signedOut',
    scenes: [
      { name: 'welcome', expectedText: 'Try the demo' },
      {
        name: 'sign-in-loading',
        act: async (driver) => {
          setFault(driver, ANY_PATH, STALL);
          await driver.pressControls('Sign in');
        },
        expectedText: 'Getting a code',
      },
      { name: 'sign-in-unreachable', act: goOffline, expectedText: "Can't reach GitHub" },
      {
        name: 'sign-in-code',
        act: async (driver) => {
          driver.server.traffic.clearFaults();
          goOnline(driver);
          await driver.pressControls('Try again');
        },
        expectedText: WAITING_TEXT,
      },
      {
        name: 'sign-in-copied',
        act: (driver) => driver.pressControls(/^Copy$/),
        expectedText: 'Copied',
      },
      { name: 'sign-in-reconnecting', act: goOffline, expectedText: 'Reconnecting…' },
      {
        name: 'sign-in-expired',
        act: (driver) => {
          driver.server.authorization.expireCode();
          goOnline(driver);
        },
        expectedText: 'Code expired',
      },
      {
        name: 'sign-in-cancelled',
        act: async (driver) => {
          await driver.pressControls('Get new code');
          await driver.waitForText(WAITING_TEXT);
          driver.server.authorization.denyCode();
        },
        expectedText: 'Sign-in cancelled',
      },
    ],
  },
  {
    fixture: 'signedOut',
    arrange: (backend) => setFault(backend, /^\/user\/repos/, STALL),
    scenes: [
      {
        name: 'setup-running',
        act: approveSignIn,
        expectedText: 'Creating photo-library, running',
      },
      { name: 'setup-unreachable', act: goOffline, expectedText: "Can't reach GitHub." },
      {
        name: 'setup-public',
        act: async (driver) => {
          driver.server.traffic.clearFaults();
          await driver.server.repositories.create({ isPrivate: false });
          goOnline(driver);
          await driver.pressControls('Try again');
        },
        expectedText: 'photo-library is public',
      },
      {
        name: 'setup-name-taken',
        act: async (driver) => {
          driver.server.repositories.update({ isPrivate: true });
          await driver.server.repositories.open().commitFiles('Add a file', { 'index.js': '' });
          await driver.pressControls('Try again');
        },
        expectedText: 'You already have a repository',
      },
      {
        name: 'setup-unreadable-index',
        act: async (driver) => {
          const files = { 'manifest.json': '{', 'albums.json': '{' };
          await driver.server.repositories.open().commitFiles('Break the index', files);
          await driver.pressControls('Try again');
        },
        expectedText: "index can't be read",
      },
    ],
  },
  {
    fixture: 'signedOut',
    scenes: [
      { name: 'first-run', act: approveSignIn, expectedText: /62 items · about/ },
      {
        name: 'first-run-end',
        act: (driver) => driver.scrollToText('Back up over cellular'),
        expectedText: 'Back up over cellular',
      },
    ],
  },
  {
    fixture: 'signedOut',
    scenes: [
      {
        name: 'demo-timeline',
        act: (driver) => driver.pressControls('Try the demo'),
        expectedText: 'Today',
      },
      {
        name: 'demo-albums',
        act: (driver) => driver.pressControls('Albums'),
        expectedText: 'Favourites',
      },
      {
        name: 'demo-sign-in-sheet',
        act: (driver) => driver.pressControls('New album'),
        expectedText: 'Sign in to use this',
      },
      {
        name: 'demo-cloud',
        act: async (driver) => {
          await driver.confirmSheet('Not now');
          await driver.pressControls('Cloud');
        },
        expectedText: /62 items · /,
      },
      {
        name: 'demo-settings',
        act: async (driver) => {
          await driver.pressControls('Settings');
          await driver.scrollToText('Leave demo');
        },
        expectedText: 'Leave demo',
      },
    ],
  },
]);

import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import type { PreviewBackend } from '../../preview/preview-backend';
import { ANY_PATH, goOffline, goOnline, SERVER_ERROR, setFault, STALL } from '../faults';
import { defineScenarios } from '../scenario';

const VIDEO_TILE = /^Video, 14 seconds/;

function addLivePhotoMotion({ sourceDirectory }: PreviewBackend): Promise<void> {
  return copyFile(
    path.join(sourceDirectory, 'Pets', 'white-dog-resting.mp4'),
    path.join(sourceDirectory, 'Camera', 'pika-with-leaves.mov'),
  );
}

export const VIEWER_SCENARIOS = defineScenarios([
  {
    fixture: 'backedUp',
    scenes: [
      { name: 'viewer-photo', act: (driver) => driver.pressTile(1), expectedText: 'Add to album' },
      {
        name: 'viewer-info',
        act: (driver) => driver.pressControls('Info'),
        expectedText: 'summit-sunset.jpg',
      },
      {
        name: 'viewer-toast',
        act: async (driver) => {
          await driver.dismissSheet();
          await driver.pressControls('Add to album', 'India');
        },
        expectedText: 'Added to India',
      },
      {
        name: 'viewer-video',
        act: async (driver) => {
          await driver.pressControls(/^Back$/, VIDEO_TILE);
          await driver.page.waitForFunction(() => document.querySelector('video')?.currentTime);
          // The Pause button hides after 3 s, which a slow machine misses. The background also pauses.
          driver.phone.appLifecycle.setInForeground(false);
        },
        expectedText: /^Play$/,
      },
    ],
  },
  {
    fixture: 'signedIn',
    arrange: addLivePhotoMotion,
    scenes: [
      { name: 'viewer-live-photo', act: (driver) => driver.pressTile(3), expectedText: /^Live$/ },
    ],
  },
  {
    fixture: 'newPhone',
    path: '/cloud',
    scenes: [
      {
        name: 'cloud-new-phone',
        act: ({ page }) => page.locator('img[src*="/phone/files/"]').nth(11).waitFor(),
        expectedText: VIDEO_TILE,
      },
      {
        name: 'viewer-loading',
        act: async (driver) => {
          setFault(driver, ANY_PATH, STALL);
          await driver.pressTile(2);
        },
        expectedText: 'Add to album',
      },
      {
        name: 'share-progress',
        act: (driver) => driver.pressControls('Share'),
        expectedText: 'Getting ready to share',
      },
      {
        name: 'viewer-offline',
        act: async (driver) => {
          await driver.pressControls('Cancel sharing');
          goOffline(driver);
        },
        expectedText: 'Offline. Showing a preview.',
      },
      {
        name: 'viewer-menu',
        act: (driver) => driver.pressControls('More'),
        expectedText: 'Save to phone',
      },
      {
        name: 'viewer-error',
        act: async (driver) => {
          await driver.dismissSheet();
          setFault(driver, ANY_PATH, SERVER_ERROR);
          goOnline(driver);
        },
        expectedText: "Couldn't load this photo",
      },
      {
        name: 'viewer-video-error',
        act: (driver) => driver.pressControls(/^Back$/, VIDEO_TILE),
        expectedText: "Couldn't play this video",
      },
    ],
  },
]);

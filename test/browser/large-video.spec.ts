import { appendFile, copyFile, mkdir, rm, stat, truncate } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';
import { require as requireWithTsx } from 'tsx/cjs/api';

import type * as PreviewBackendModule from '../../dev/preview/preview-backend';
import { startMetro } from '../../dev/preview/web-bundle';
import { test as baseTest } from './fixtures';

// Playwright's compiler does not support the legacy decorators of the database's models.
const { PreviewBackend }: typeof PreviewBackendModule = requireWithTsx(
  '../../dev/preview/preview-backend',
  __filename,
);

const SAMPLE_VIDEO_PATH = path.join(__dirname, '../../sample-library/Pets/curious-cockatoo.mp4');
const VIDEO_BYTE_COUNT = 300_000_000;
/** 40 Mbit/s. Unthrottled, loopback would deliver the whole file before the first frame. */
const DOWNLOAD_BYTES_PER_SECOND = 5_000_000;

const test = baseTest.extend<{ backend: PreviewBackendModule.PreviewBackend }>({
  backend: async ({ temporaryDirectory }, provide) => {
    const sourceDirectory = path.join(temporaryDirectory, 'library');
    await mkdir(sourceDirectory);
    const metro = await startMetro();
    const backend = await PreviewBackend.start({
      bundle: metro,
      dataDirectory: temporaryDirectory,
      sourceDirectory,
    });
    await provide(backend);
    await backend.close();
    await metro.close();
  },
});

function getPosterPath(videoPath: string): string {
  return videoPath.replace(/\.mp4$/, '.poster.jpg');
}

/** Pads a real video with an MP4 `free` box, which players skip. */
async function createLargeVideo(videoPath: string): Promise<void> {
  await copyFile(SAMPLE_VIDEO_PATH, videoPath);
  await copyFile(getPosterPath(SAMPLE_VIDEO_PATH), getPosterPath(videoPath));
  const boxHeader = Buffer.from('\0\0\0\0free');
  boxHeader.writeUInt32BE(VIDEO_BYTE_COUNT - (await stat(videoPath)).size);
  await appendFile(videoPath, boxHeader);
  await truncate(videoPath, VIDEO_BYTE_COUNT);
}

test('a 300 MB video becomes a release asset and streams from Cloud', async ({
  backend,
  page,
  consoleProblems,
}) => {
  const { releases, repositories, traffic } = backend.server;
  const videoPath = path.join(backend.sourceDirectory, 'large-video.mp4');
  await createLargeVideo(videoPath);
  await backend.signIn();

  await test.step('back up', async () => {
    await page.goto(backend.url);
    await expect(page.getByRole('button', { name: /^Video.*\d, backed up/ })).toBeVisible();

    expect(releases.listAssets()).toMatchObject([{ byteCount: VIDEO_BYTE_COUNT }]);
    expect(await repositories.open().listFiles()).not.toContainEqual(
      expect.stringMatching(/^media\//),
    );
  });

  await test.step('play from Cloud', async () => {
    // The Viewer prefers the phone's copy.
    await rm(getPosterPath(videoPath));
    await rm(videoPath);
    await expect(page.getByText('No photos on this phone')).toBeVisible();
    traffic.setThrottle({ downloadBytesPerSecond: DOWNLOAD_BYTES_PER_SECOND });

    await page.getByRole('tab', { name: 'Cloud' }).click();
    await page.getByRole('button', { name: /^Video/ }).click();
    await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);

    const downloadedByteCount = traffic.requests
      .filter((request) => request.path.startsWith('/release-assets/'))
      .reduce((sum, request) => sum + request.responseByteCount, 0);
    expect(downloadedByteCount).toBeGreaterThan(0);
    expect(downloadedByteCount).toBeLessThan(VIDEO_BYTE_COUNT / 10);
  });

  expect(consoleProblems).toEqual([]);
});

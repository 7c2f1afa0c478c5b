import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

/** The screenshots in each image, from left to right. */
const SCREENSHOTS_BY_IMAGE = {
  overview: [
    'timeline-uploading.light',
    'viewer-photo.dark',
    'albums.light',
    'status-uploading.dark',
  ],
  recovery: ['restore-plan.light', 'verify-passed.dark', 'trash-selection.light'],
};

const SCREEN_WIDTH = 468;
const SCREEN_HEIGHT = 1013;
const CORNER_RADIUS = 48;
const GAP = 32;
const BACKGROUND_COLOR = '#DDF1F2';
const JPEG_QUALITY = 82;

const CORNER_MASK = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}"/>
  </svg>`,
);

export const DOCUMENTATION_SCENE_NAMES = Object.values(SCREENSHOTS_BY_IMAGE)
  .flat()
  .map((screenshotName) => path.parse(screenshotName).name);

/** Writes one JPEG file for each entry of `SCREENSHOTS_BY_IMAGE`. */
export async function composeDocumentationImages(
  screenshotDirectory: string,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const [imageName, screenshotNames] of Object.entries(SCREENSHOTS_BY_IMAGE)) {
    const screens = await Promise.all(
      screenshotNames.map((name) => loadScreen(path.join(screenshotDirectory, `${name}.png`))),
    );
    const width = GAP + screens.length * (SCREEN_WIDTH + GAP);
    const height = SCREEN_HEIGHT + 2 * GAP;
    await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
      .composite(
        screens.map((input, index) => ({
          input,
          top: GAP,
          left: GAP + index * (SCREEN_WIDTH + GAP),
        })),
      )
      .jpeg({ quality: JPEG_QUALITY, mozjpeg: true, chromaSubsampling: '4:4:4' })
      .toFile(path.join(outputDirectory, `${imageName}.jpg`));
  }
}

function loadScreen(filePath: string): Promise<Buffer> {
  return sharp(filePath)
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .png()
    .toBuffer();
}

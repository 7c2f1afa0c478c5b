import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import type { PreviewDriver } from './preview-driver';

interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  /** Takes effect on a resize, so variants that differ in it must differ in `viewport` too. */
  fontScale: number;
}

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const LIGHT: Variant = {
  name: 'light',
  viewport: STANDARD_VIEWPORT,
  colorScheme: 'light',
  fontScale: 1,
};
const VARIANTS: Variant[] = [
  LIGHT,
  { ...LIGHT, name: 'dark', colorScheme: 'dark' },
  { ...LIGHT, name: 'narrow', viewport: { width: 320, height: 640 } },
  { ...LIGHT, name: 'large-text', viewport: { width: 384, height: 832 }, fontScale: 2 },
];

/** The sizes in `typography`, whose module imports React Native and so cannot load in Node. */
const TEXT_SIZES = [
  { fontSize: 12, lineHeight: 16, maxScale: 1.3 },
  { fontSize: 13, lineHeight: 18 },
  { fontSize: 15, lineHeight: 20 },
  { fontSize: 17, lineHeight: 24 },
  { fontSize: 22, lineHeight: 28 },
  { fontSize: 28, lineHeight: 34 },
  { fontSize: 36, lineHeight: 44, maxScale: 1.3 },
];

/** Covers the longest transition and the delay of a loading indicator. */
const TRANSITION_DURATION_MS = 600;
const LAYOUT_PASS_COUNT = 3;
const LAYOUT_PASS_DURATION_MS = 50;

/**
 * Saves the page's current state as `<sceneName>.<variant>.png`. The page's clock is paused
 * meanwhile, so that a toast or a timer outlasts all variants on any machine.
 */
export async function captureVariants(
  { page, phone }: PreviewDriver,
  sceneName: string,
  outputDirectory: string,
): Promise<void> {
  await sleep(TRANSITION_DURATION_MS);
  // `pauseAt` rejects a time in the page's past, so the page's time must stand still first.
  const timeMs = phone.clock.getTimeMs();
  await page.clock.setFixedTime(timeMs);
  await page.clock.pauseAt(timeMs);
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(outputDirectory, `${sceneName}.${variant.name}.png`),
      animations: 'disabled',
    });
  }
  await applyVariant(page, LIGHT);
  await page.clock.setSystemTime(phone.clock.getTimeMs());
  await page.clock.resume();
}

async function applyVariant(
  page: Page,
  { viewport, colorScheme, fontScale }: Variant,
): Promise<void> {
  await page.evaluate((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, createFontScaleCss(fontScale));
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);

  // A resize causes a measurement, which causes a query, which causes a render.
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    await sleep(LAYOUT_PASS_DURATION_MS);
    await page.clock.runFor(LAYOUT_PASS_DURATION_MS);
  }
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, bottom, left } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || top >= innerHeight || left >= innerWidth;
    }),
  );
}

/**
 * Approximates the system's text size: it scales the inline sizes that `AppText` sets, with the
 * same caps, and gives `followFontScale` the value to report to the app's layout code. A browser
 * ignores `adjustsFontSizeToFit`, so text that a phone shrinks is truncated instead.
 */
function createFontScaleCss(fontScale: number): string {
  const rules = TEXT_SIZES.map(({ fontSize, lineHeight, maxScale = Infinity }) => {
    const scale = Math.min(fontScale, maxScale);
    return `[style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  return [`:root { --font-scale: ${fontScale} }`, ...rules].join('\n');
}

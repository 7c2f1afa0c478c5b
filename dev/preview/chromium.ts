import { chromium, type Browser, type LaunchOptions, type Page } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** A cold Metro bundles the whole app before the first page loads. */
const PAGE_LOAD_TIMEOUT_MS = 300_000;

interface PhonePageOptions {
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
  safeAreaInsets?: { top?: number; bottom?: number; left?: number; right?: number };
  deviceScaleFactor?: number;
}

/** Uses the installed Chromium: the one in `CHROMIUM_PATH`, or else the one on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getChromiumLaunchOptions());
}

/** Returns a blank page with the size, touch screen and safe area of a phone. */
export async function createPhonePage(
  browser: Browser,
  {
    width = 390,
    height = 844,
    colorScheme = 'light',
    safeAreaInsets = { top: 47, bottom: 34 },
    deviceScaleFactor = 2,
  }: PhonePageOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width, height },
    colorScheme,
    deviceScaleFactor,
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultNavigationTimeout(PAGE_LOAD_TIMEOUT_MS);
  // Left unconnected, Metro's sockets cannot reload the page in the middle of a script.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  return page;
}

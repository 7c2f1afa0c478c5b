import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';

import { createPhonePage } from '../../dev/preview/chromium';

interface Fixtures {
  /** Deleted after the test. */
  temporaryDirectory: string;
  /** The page's warnings, errors and uncaught exceptions so far. */
  consoleProblems: string[];
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ browser }, provide) => {
    const page = await createPhonePage(browser, { deviceScaleFactor: 1 });
    await provide(page);
    await page.context().close();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  temporaryDirectory: async ({}, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'browser-test-'));
    await provide(directory);
    await rm(directory, { recursive: true });
  },

  consoleProblems: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    await provide(problems);
  },
});

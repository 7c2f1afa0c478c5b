import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { startDevCommand, type DevCommand } from './dev-command';
import { test as baseTest } from './fixtures';

const SAMPLE_LIBRARY_DIRECTORY = path.join(__dirname, '..', '..', 'sample-library');

const test = baseTest.extend<{ devCommand: DevCommand }>({
  devCommand: async ({ temporaryDirectory }, provide) => {
    const devCommand = await startDevCommand(temporaryDirectory);
    await provide(devCommand);
    await devCommand.stop();
  },
});

function hashFiles(directory: string, pattern: string): string[] {
  return globSync(pattern, { cwd: directory, exclude: ['**/*.poster.jpg'] })
    .map((filePath) => hash('sha256', readFileSync(path.join(directory, filePath))))
    .sort();
}

test('npm run dev backs up the sample library through the screens', async ({
  devCommand,
  page,
  consoleProblems,
  temporaryDirectory,
}) => {
  await test.step('sign in', async () => {
    await page.goto(devCommand.url);
    await page.getByRole('button', { name: 'Sign in' }).click();
    const popup = page.waitForEvent('popup');
    await page.getByRole('button', { name: 'Copy code and open GitHub' }).click();
    const approvalPage = await popup;
    const copiedCode = await page.evaluate(() => navigator.clipboard.readText());
    await approvalPage.getByLabel('Code shown in the app').fill(copiedCode);
    await approvalPage.getByRole('button', { name: 'Approve' }).click();
  });

  await test.step('back up', async () => {
    await page.getByRole('button', { name: 'Start backup' }).click();
    await expect(page.getByRole('button', { name: /, backed up/ }).first()).toBeVisible();
    await expect(page.getByText('Backed up', { exact: true })).toBeVisible({ timeout: 180_000 });
  });

  await test.step('inspect a clone', () => {
    execFileSync('git', ['clone', '--quiet', '--no-local', 'photo-library.git', 'clone'], {
      cwd: temporaryDirectory,
    });
    const cloneDirectory = path.join(temporaryDirectory, 'clone');
    const runGit = (...commandArguments: string[]) =>
      execFileSync('git', commandArguments, { cwd: cloneDirectory, encoding: 'utf8' });
    const sampleHashes = hashFiles(SAMPLE_LIBRARY_DIRECTORY, '*/*.{jpg,mp4}');

    expect(runGit('fsck', '--strict', '--no-progress')).toBe('');
    expect(runGit('ls-files').trimEnd().split('\n')).toEqual([
      'README.md',
      'albums.json',
      'manifest.json',
      ...sampleHashes.map(() => expect.stringMatching(/^media\/\d{4}\/\d\d\/\w{64}\.(jpg|mp4)$/)),
      ...sampleHashes.map((sampleHash) => `thumbs/${sampleHash}.jpg`),
    ]);
    expect(hashFiles(cloneDirectory, 'media/*/*/*')).toEqual(sampleHashes);
  });

  expect(consoleProblems).toEqual([]);
});

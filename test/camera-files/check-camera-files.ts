import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, parse, resolve } from 'node:path';

import { QUALITIES, type Quality } from '../../src/domain/media/quality';
import { computeSha256 } from '../support/compute-sha256';
import { checkStoredFile } from './check-stored-file';
import { readCameraFiles } from './read-camera-files';
import { readStoredFiles } from './read-stored-files';

// Backs up and restores a directory of real camera files, and compares the results with its
// `expected.json`. Usage: tsx test/camera-files/check-camera-files.ts DIRECTORY

const RESTORED_QUALITIES: Quality[] = ['original', 'saver'];
/** Differs from the zone of every file, so that a time read in the wrong zone is detected. */
const PHONE_TIME_ZONE = 'Pacific/Auckland';
const COMMAND_TIMEOUT_MS = 10 * 60_000;

type Options = Record<string, string>;

function runScript(name: string, options: Options): string {
  const flags = Object.entries(options).flatMap(([option, value]) => [`--${option}`, value]);
  return execFileSync('npm', ['run', '--silent', name, '--', ...flags], {
    encoding: 'utf8',
    env: { ...process.env, TZ: PHONE_TIME_ZONE },
    stdio: 'pipe',
    timeout: COMMAND_TIMEOUT_MS,
  });
}

function checkBackupRun(options: Options, expectedCounts: Record<string, number>): void {
  const lastLine = runScript('dev:backup', options).trim().split('\n').at(-1) ?? '';
  assert.partialDeepStrictEqual(JSON.parse(lastLine), { failedItemCount: 0, ...expectedCounts });
}

/** Reports a failure and continues, so that one run lists every failure. */
async function runCheck(description: string, check: () => unknown): Promise<void> {
  try {
    await check();
  } catch (error) {
    console.error(`FAILED ${description}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

function checkRestore(dataDirectory: string, outputDirectory: string): void {
  const device = { 'data-directory': dataDirectory, 'device-name': 'restored' };
  runScript('dev:restore', { ...device, 'output-directory': outputDirectory });

  const expectedFiles = readStoredFiles(dataDirectory).map(({ fileName, hash, storedHash }) => {
    const isReduced = hash !== storedHash;
    return { stem: parse(fileName).name, storedHash, name: isReduced ? null : fileName };
  });
  const namesByHash = new Map(
    readdirSync(outputDirectory).map((name) => [
      computeSha256(readFileSync(join(outputDirectory, name))),
      name,
    ]),
  );
  assert.equal(readdirSync(outputDirectory).length, expectedFiles.length, 'restored file count');
  for (const { stem, storedHash, name } of expectedFiles) {
    const restoredName = namesByHash.get(storedHash);
    assert.ok(restoredName, `no restored file has the stored bytes of ${stem}`);
    // A reduced copy is a JPEG, so its extension can change.
    if (name === null) assert.equal(parse(restoredName).name, stem);
    else assert.equal(restoredName, name);
  }

  checkBackupRun({ ...device, 'source-directory': outputDirectory }, { uploadedItemCount: 0 });
}

async function checkQuality(
  sourceDirectory: string,
  workDirectory: string,
  quality: Quality,
): Promise<void> {
  const files = readCameraFiles(sourceDirectory);
  const dataDirectory = join(workDirectory, quality);
  const options = { 'source-directory': sourceDirectory, 'data-directory': dataDirectory, quality };
  checkBackupRun(options, {});

  const storedFiles = readStoredFiles(dataDirectory);
  assert.equal(storedFiles.length, files.length, 'stored file count');
  for (const file of files) {
    const sourceBytes = readFileSync(join(sourceDirectory, file.file));
    const storedFile = storedFiles.find(({ hash }) => hash === file.sha256);
    await runCheck(`${quality}, ${file.file}`, () =>
      checkStoredFile(file, sourceBytes, storedFile, quality),
    );
  }

  await runCheck(`${quality}, second run`, () => checkBackupRun(options, { uploadedItemCount: 0 }));
  if (RESTORED_QUALITIES.includes(quality)) {
    const outputDirectory = join(workDirectory, `${quality}-restored`);
    await runCheck(`${quality}, restore`, () => checkRestore(dataDirectory, outputDirectory));
  }
  const reducedCount = storedFiles.filter(({ hash, storedHash }) => hash !== storedHash).length;
  console.log(`${quality}: checked ${files.length} files, ${reducedCount} of them reduced`);
}

async function checkCameraFiles(sourceDirectory: string): Promise<void> {
  const workDirectory = mkdtempSync(join(tmpdir(), 'camera-files-'));
  try {
    for (const quality of QUALITIES) {
      await runCheck(quality, () => checkQuality(sourceDirectory, workDirectory, quality));
    }
  } finally {
    rmSync(workDirectory, { recursive: true, force: true });
  }
}

const [directory] = process.argv.slice(2);
if (directory && existsSync(join(directory, 'expected.json'))) {
  void checkCameraFiles(resolve(directory));
} else {
  console.error('Usage: check-camera-files.ts DIRECTORY, where DIRECTORY holds expected.json');
  process.exitCode = 2;
}

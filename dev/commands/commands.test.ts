import { spawnSync } from 'node:child_process';
import { copyFile, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SAMPLE_DIRECTORY = path.join(__dirname, '..', '..', 'sample-library', 'Pets');
const BACKUP_ARGUMENTS = ['--source-directory', 'my photos', '--data-directory', 'data'];
const RESTORE_ARGUMENTS = ['--data-directory', 'data', '--output-directory', 'restored'];

let directory: string;

function runCommand(name: string, commandArguments: string[]) {
  const scriptPath = path.join(__dirname, `${name}.ts`);
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

function readSummary(name: string, commandArguments: string[]) {
  const { status, stdout, stderr } = runCommand(name, commandArguments);
  if (status !== 0) throw new Error(`${name} exited with ${status}: ${stderr}`);
  return JSON.parse(stdout.trimEnd().split('\n').at(-1));
}

async function readFiles(directoryName: string) {
  const names = await readdir(path.join(directory, directoryName));
  const readEntry = async (name: string) => [
    name,
    await readFile(path.join(directory, directoryName, name), 'base64'),
  ];
  return Object.fromEntries(await Promise.all(names.map(readEntry)));
}

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'commands-'));
  await mkdir(path.join(directory, 'my photos'));
  const names = (await readdir(SAMPLE_DIRECTORY)).filter((name) => /^[^.]+\.jpg$/i.test(name));
  for (const name of names.slice(0, 2)) {
    await copyFile(path.join(SAMPLE_DIRECTORY, name), path.join(directory, 'my photos', name));
  }
});

afterEach(() => rm(directory, { recursive: true }));

describe('dev:backup', () => {
  test('uploads every item', () => {
    expect(readSummary('backup', BACKUP_ARGUMENTS)).toEqual({
      itemCount: 2,
      uploadedItemCount: 2,
      failedItemCount: 0,
      requestCount: expect.any(Number),
      sentByteCount: expect.any(Number),
    });
  });

  test.each(['default', 'second/phone'])('uploads nothing again from device %s', (deviceName) => {
    readSummary('backup', BACKUP_ARGUMENTS);

    const summary = readSummary('backup', [...BACKUP_ARGUMENTS, '--device-name', deviceName]);

    expect(summary).toMatchObject({ itemCount: 2, uploadedItemCount: 0, failedItemCount: 0 });
  });

  test('counts an empty file as failed', async () => {
    await writeFile(path.join(directory, 'my photos', 'empty.jpg'), '');

    const summary = readSummary('backup', BACKUP_ARGUMENTS);

    expect(summary).toMatchObject({ itemCount: 3, uploadedItemCount: 2, failedItemCount: 1 });
  });
});

describe('dev:restore', () => {
  test.each(['default', 'new phone'])('restores the original files on device %s', async (name) => {
    readSummary('backup', BACKUP_ARGUMENTS);

    readSummary('restore', [...RESTORE_ARGUMENTS, '--device-name', name]);

    expect(await readFiles('restored')).toEqual(await readFiles('my photos'));
  });

  test('restores nothing that the output directory already has', () => {
    readSummary('backup', BACKUP_ARGUMENTS);
    readSummary('restore', RESTORE_ARGUMENTS);

    const summary = readSummary('restore', RESTORE_ARGUMENTS);

    expect(summary).toMatchObject({ itemCount: 2, restoredItemCount: 0, failedItemCount: 0 });
  });

  test('refuses a data directory that holds no backup', async () => {
    await mkdir(path.join(directory, 'data'));

    expect(runCommand('restore', RESTORE_ARGUMENTS)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('holds no photo-library.git'),
    });
  });
});

test.each([
  ['backup', ['--data-directory', 'data'], '--source-directory is required'],
  ['backup', [...BACKUP_ARGUMENTS, '--quality', 'best'], '--quality must be one of'],
  ['backup', [...BACKUP_ARGUMENTS, '--fast'], "Unknown option '--fast'"],
  ['restore', RESTORE_ARGUMENTS, '--data-directory must be an existing directory'],
  ['start-preview', ['--port', '70000'], '--port must be an integer'],
])('%s %j is a usage error', (name, commandArguments, message) => {
  expect(runCommand(name, commandArguments)).toMatchObject({
    status: 2,
    stderr: expect.stringContaining(message),
  });
});

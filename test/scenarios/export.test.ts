import * as fs from 'node:fs';
import { join, relative } from 'node:path';

import { strToU8 } from 'fflate';

import { CodeHostError } from '../../src/domain/ports/code-host-error';
import type { ExportServices } from '../../tools/export/export-library';
import { runExportCommand } from '../../tools/export/run-export-command';
import { FakeCodeHost } from '../fakes/fake-code-host';
import { setUpTemporaryDirectory } from '../fakes/set-up-temporary-directory';
import { createPhotoInputs } from '../support/asset-inputs';
import { launchBackedUpPhone, type TestApp } from '../support/launch-app';
import { getEntry, getItemId, getRepository } from '../support/read-library';
import { listPhoneFiles } from '../support/restore-fixtures';
import { STORAGE_LAYOUT_CASES } from '../support/storage-layouts';

const MONTH = '2025/03';
const createdAtMs = Date.parse('2025-03-04T10:00:00Z');
const resolvePath = setUpTemporaryDirectory();

async function runExport(app: TestApp, prepareCodeHost?: (codeHost: FakeCodeHost) => void) {
  const { clock, codeHostServer } = app.services;
  const messages: string[] = [];
  const codeHosts: FakeCodeHost[] = [];
  const services: ExportServices = {
    clock,
    createCodeHost: (fileStore) => {
      const codeHost = new FakeCodeHost(codeHostServer, { fileStore });
      prepareCodeHost?.(codeHost);
      codeHosts.push(codeHost);
      return codeHost;
    },
    printMessage: (message) => messages.push(message),
    reportProgress: () => {},
  };
  const args = ['--repository', 'octocat/photo-library', '--output-directory', resolvePath('out')];
  const environment = { GITHUB_TOKEN: codeHostServer.issueTokens().accessToken };
  const exitCode = await runExportCommand(services, args, environment);
  return { exitCode, output: messages.join('\n'), codeHost: codeHosts[0] };
}

/** Every file around the output directory too, so that an escaped one shows. */
function listMediaPaths(): string[] {
  return fs
    .readdirSync(resolvePath(), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.json'))
    .map((entry) => relative(resolvePath('out'), join(entry.parentPath, entry.name)))
    .sort();
}

function readOutput(path: string): string {
  return fs.readFileSync(resolvePath('out', path), 'utf8');
}

function writeOutput(path: string, text: string): void {
  fs.mkdirSync(resolvePath('out', MONTH), { recursive: true });
  fs.writeFileSync(resolvePath('out', path), text);
}

function createNamedPhotos(fileNames: string[]) {
  return fileNames.map((fileName, index) => ({
    fileName,
    createdAtMs,
    bytes: strToU8(`photo ${index}`),
  }));
}

describe('an export', () => {
  test.each(STORAGE_LAYOUT_CASES)('matches the source of %s files', async (_, limits) => {
    const app = await launchBackedUpPhone(createPhotoInputs(6), { limits });

    await runExport(app);

    const exportedFiles = listMediaPaths().map((path) => ({
      fileName: relative(MONTH, path),
      bytes: new Uint8Array(fs.readFileSync(resolvePath('out', path))),
    }));
    expect(exportedFiles).toEqual(await listPhoneFiles(app));
  });

  test('sets the file time to the capture time', async () => {
    await runExport(await launchBackedUpPhone(createPhotoInputs(1)));

    expect(fs.statSync(resolvePath('out', MONTH, 'IMG_0.JPG')).mtimeMs).toBe(createdAtMs);
  });

  test('writes every part', async () => {
    const parts = { pairedVideo: strToU8('motion'), editBytes: strToU8('edit') };
    const app = await launchBackedUpPhone([{ ...createNamedPhotos(['LIVE.JPG'])[0], ...parts }]);

    await runExport(app);

    expect(listMediaPaths().map(readOutput).sort()).toEqual(['edit', 'motion', 'photo 0']);
  });

  test('lists the paths of each album', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(2));
    const albumId = await app.editor.createAlbum('../"Trip"');
    await app.editor.addToAlbum(albumId, [getItemId(app, 'IMG_1.JPG')]);
    await app.waitUntilIdle();

    await runExport(app);

    expect(JSON.parse(readOutput('albums.json')).albums).toMatchObject([
      { name: '../"Trip"', files: [`${MONTH}/IMG_1.JPG`] },
    ]);
  });

  test('lists the paths of the favourites', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(2));
    await app.editor.setFavourite([getItemId(app, 'IMG_0.JPG')], true);
    await app.waitUntilIdle();

    await runExport(app);

    expect(JSON.parse(readOutput('favourites.json')).files).toEqual([`${MONTH}/IMG_0.JPG`]);
  });

  test('keeps every file with a hostile or duplicate name in its month directory', async () => {
    const longName = `${'é'.repeat(300)}.jpg`;
    const names = ['../../../x.jpg', 'CON.jpg', 'a.jpg', 'a.jpg', 'A.JPG', longName, longName];

    await runExport(await launchBackedUpPhone(createNamedPhotos(names)));

    const pathKeys = new Set(listMediaPaths().map((path) => path.toLowerCase()));
    expect([...pathKeys]).toEqual(names.map(() => expect.stringMatching(/^2025\/03\/[^/]+$/)));
  });

  test('retries a failed download', async () => {
    const app = await launchBackedUpPhone(createPhotoInputs(1));
    const error = new CodeHostError('network', 'Connection reset');

    const { exitCode } = await runExport(app, (host) =>
      host.failNextOperation('downloadBlobs', error),
    );

    expect(exitCode).toBe(0);
  });
});

describe('a later export', () => {
  test('downloads nothing when nothing is new', async () => {
    const app = await launchBackedUpPhone(createNamedPhotos(['a.jpg', 'a.jpg', 'b.jpg']));
    await runExport(app);

    const { codeHost } = await runExport(app);

    expect(codeHost.countOperations('downloadBlobs')).toBe(0);
  });

  test('leaves a name with its file when an older photo of that name arrives', async () => {
    const app = await launchBackedUpPhone(createNamedPhotos(['a.jpg']));
    await runExport(app);
    const bytes = strToU8('older photo');
    app.services.mediaLibrary.addAsset({ fileName: 'a.jpg', createdAtMs: createdAtMs - 1, bytes });
    await app.backup.scanLibrary();
    await app.waitUntilIdle();

    await runExport(app);

    expect(listMediaPaths().map(readOutput)).toEqual(['older photo', 'photo 0']);
    expect(readOutput(`${MONTH}/a.jpg`)).toBe('photo 0');
  });
});

describe("the user's own file", () => {
  test('keeps its name and content', async () => {
    writeOutput(`${MONTH}/a.jpg`, 'my file');

    await runExport(await launchBackedUpPhone(createNamedPhotos(['a.jpg'])));

    expect(listMediaPaths().map(readOutput)).toEqual(['photo 0', 'my file']);
  });

  test('stops the export when it is named albums.json', async () => {
    writeOutput('albums.json', 'my file');

    const { exitCode } = await runExport(await launchBackedUpPhone(createPhotoInputs(1)));

    expect(exitCode).toBe(1);
    expect(readOutput('albums.json')).toBe('my file');
  });
});

describe('a missing file', () => {
  async function launchDamagedBackup(): Promise<TestApp> {
    const app = await launchBackedUpPhone(createPhotoInputs(2));
    getRepository(app).blobs.delete(String(getEntry(app, 'IMG_0.JPG').blobId));
    return app;
  }

  test('does not stop the others', async () => {
    await runExport(await launchDamagedBackup());

    expect(listMediaPaths()).toEqual([`${MONTH}/IMG_1.JPG`]);
  });

  test('fails the command with its name', async () => {
    const result = await runExport(await launchDamagedBackup());

    expect(result).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('IMG_0.JPG is missing'),
    });
  });
});

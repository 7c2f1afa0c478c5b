import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs';

import { NO_RATE_LIMITS } from '../../dev/local-github-server/limits';
import { LocalGitHubServer } from '../../dev/local-github-server/local-github-server';
import { openSignedInApp } from '../../dev/phone/open-signed-in-app';
import { SimulatedPhone } from '../../dev/phone/simulated-phone';
import { STORAGE_LIMITS, type StorageLimits } from '../../src/domain/storage-limits';
import { GitHubCodeHost } from '../../src/github/github-code-host';
import type { ExportServices } from '../../tools/export/export-library';
import { runExportCommand } from '../../tools/export/run-export-command';
import { NodeCryptography } from '../../tools/node/node-cryptography';
import { NodeHttpTransport } from '../../tools/node/node-http-transport';
import { FakeClock } from '../fakes/fake-clock';
import { setUpTemporaryDirectory } from '../fakes/set-up-temporary-directory';

const TAKEN_AT = new Date('2025-03-04T10:00:00Z');
const SOURCE_FILES = { 'photo.jpg': randomBytes(5000), 'video.mp4': randomBytes(300_000) };
const resolvePath = setUpTemporaryDirectory();

let clock: FakeClock;
let server: LocalGitHubServer;

beforeEach(async () => {
  clock = new FakeClock();
  const dataDirectory = resolvePath('server');
  server = await LocalGitHubServer.start({ dataDirectory, clock, limits: NO_RATE_LIMITS });
});

afterEach(() => server.close());

async function backUpSourceFiles(limits: Partial<StorageLimits>): Promise<void> {
  const sourceDirectory = resolvePath('source');
  fs.mkdirSync(sourceDirectory);
  for (const [fileName, bytes] of Object.entries(SOURCE_FILES)) {
    fs.writeFileSync(resolvePath('source', fileName), bytes);
    fs.utimesSync(resolvePath('source', fileName), TAKEN_AT, TAKEN_AT);
  }
  const deviceDirectory = resolvePath('device');
  const phone = new SimulatedPhone({ server, clock, deviceDirectory, sourceDirectory });
  const app = await openSignedInApp(phone, { storageLimits: { ...STORAGE_LIMITS, ...limits } });
  await app.start();
  await app.waitUntilIdle();
  await app.close();
}

async function runExport(token = server.authorization.issueTokens().accessToken): Promise<string> {
  const messages: string[] = [];
  const services: ExportServices = {
    clock,
    createCodeHost: (fileStore) =>
      new GitHubCodeHost({
        clientId: undefined,
        hosts: server.hosts,
        httpTransport: new NodeHttpTransport(fileStore),
        cryptography: new NodeCryptography(),
        fileStore,
        clock,
      }),
    printMessage: (message) => messages.push(message),
    reportProgress: () => {},
  };
  const args = [
    '--repository=local-user/photo-library',
    `--output-directory=${resolvePath('out')}`,
  ];
  await runExportCommand(services, args, { GITHUB_TOKEN: token });
  return messages.join('\n');
}

function readExportedFiles(): Record<string, Buffer> {
  const fileNames = fs.readdirSync(resolvePath('out/2025/03'));
  return Object.fromEntries(
    fileNames.map((name) => [name, fs.readFileSync(resolvePath('out/2025/03', name))]),
  );
}

describe('an export through the GitHub client', () => {
  test.each([
    ['a tree file and an asset', { maxTreeFileByteCount: 10_000 }],
    ['archives', { maxTreeMediaByteCount: 0 }],
    ['a split file', { maxTreeFileByteCount: 10_000, maxAssetByteCount: 128_000 }],
  ])('matches the source for %s', async (_, limits) => {
    await backUpSourceFiles(limits);

    await runExport();

    expect(readExportedFiles()).toEqual(SOURCE_FILES);
  });

  test('reports a file that lies past the end of its archive as altered', async () => {
    await backUpSourceFiles({ maxTreeMediaByteCount: 0 });
    const repository = server.repositories.open();
    const manifestText = String(await repository.readFile('manifest.json'));
    await repository.commitFiles('Move the offsets', {
      'manifest.json': manifestText.replace(/"assetOffsetBytes":\d+/g, '"assetOffsetBytes":900000'),
    });

    const output = await runExport();

    expect(output).toContain('video.mp4 is altered');
  });

  test('explains a refused token', async () => {
    const output = await runExport('expired-token');

    expect(output).toBe('GitHub refused the token in GITHUB_TOKEN');
  });
});

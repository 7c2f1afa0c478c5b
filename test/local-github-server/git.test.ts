import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { devNull } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { ServerFixture } from './server-fixture';

const REPOSITORY_PATH = '/local-user/photo-library.git';

const fixture = new ServerFixture();

function runGit(...commandArguments: string[]) {
  const credentials = btoa(`x-access-token:${fixture.accessToken}`);
  const options = [
    ...['-c', `http.extraHeader=Authorization: Basic ${credentials}`],
    ...['-c', 'user.name=Test', '-c', 'user.email=test@example.com'],
  ];
  return promisify(execFile)('git', [...options, ...commandArguments], {
    cwd: fixture.directory,
    env: { PATH: process.env.PATH, GIT_CONFIG_GLOBAL: devNull, GIT_TERMINAL_PROMPT: '0' },
  });
}

async function pushFile(fileName: string) {
  await writeFile(path.join(fixture.directory, 'clone', fileName), 'photo bytes');
  await runGit('-C', 'clone', 'add', fileName);
  await runGit('-C', 'clone', 'commit', '--message', 'Add a photo');
  await runGit('-C', 'clone', 'push');
}

beforeEach(async () => {
  await fixture.server.repositories.create();
  await runGit('clone', fixture.server.hosts.webOrigin + REPOSITORY_PATH, 'clone');
});

test('a clone holds the files of the repository', async () => {
  const readme = await readFile(path.join(fixture.directory, 'clone', 'README.md'), 'utf8');

  expect(readme).toBe('# photo-library\n');
});

test('a push adds its files to the repository', async () => {
  await pushFile('a.jpg');

  expect(await fixture.server.repositories.open().listFiles()).toContain('a.jpg');
});

test('a push to the previous name reaches the renamed repository', async () => {
  await fixture.server.repositories.rename('pictures');

  await pushFile('a.jpg');

  expect(await fixture.server.repositories.open('pictures').listFiles()).toContain('a.jpg');
});

test.each([
  [{ maxBlobByteCount: 10 }, 'GH001'],
  [{ maxPushByteCount: 10 }, 'pack exceeds maximum allowed size'],
  [{ pushesPerMinute: 0 }, '429'],
])('a push over %j is refused', async (limits, expectedMessage) => {
  Object.assign(fixture.server.limits, limits);

  await expect(pushFile('a.jpg')).rejects.toThrow(expectedMessage);
});

test.each([
  ['isOverQuota', 'above its size quota'],
  ['isArchived', 'archived'],
  ['isBlocked', 'disabled'],
])('%s refuses a push', async (setting, expectedMessage) => {
  fixture.server.repositories.update({ [setting]: true });

  await expect(pushFile('a.jpg')).rejects.toThrow(expectedMessage);
});

test('the Bearer scheme is refused', async () => {
  const response = await fixture.sendRequest(
    `${REPOSITORY_PATH}/info/refs?service=git-receive-pack`,
  );

  expect(response.status).toBe(401);
});

import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';

import type { FaultEffect } from '../../dev/local-github-server/http/fault';
import { ContractFixture, createChanges } from '../../test/contract/contract-fixture';
import { localServerTarget } from '../../test/contract/contract-targets';
import { getOutcome } from '../../test/github/byte-inputs';

// What the contract cannot state for every code host: requests, faults and the git repository.
const fixture = new ContractFixture(localServerTarget);
const getServer = () => fixture.connection.server;

function runGit(...commandArguments: string[]): string {
  const { directory } = getServer().repositories.open(fixture.repository.name);
  return execFileSync('git', ['--git-dir', directory, ...commandArguments], { stdio: 'pipe' })
    .toString()
    .trim();
}

function addFault(path: RegExp, effect: FaultEffect): void {
  getServer().traffic.addFault({ path, effect });
}

async function countRequests(operation: () => Promise<unknown>): Promise<number> {
  getServer().traffic.clearRequests();
  await operation();
  return getServer().traffic.requests.length;
}

function commitOn(expectedHeadId: string | null, files: Record<string, string>) {
  const changes = createChanges(files);
  return fixture.client.createCommit({ expectedHeadId, message: 'Add files', changes });
}

describe('createCommit', () => {
  test('makes the expected head the only parent', async () => {
    await fixture.commitFiles({ 'a.txt': 'a' });

    expect(runGit('log', '-1', '--format=%P')).toBe(fixture.initialHeadId);
  });

  test("uses the owner's noreply address", async () => {
    const { id, login } = fixture.repository.owner;

    await fixture.commitFiles({ 'a.txt': 'a' });

    expect(runGit('log', '-1', '--format=%ae')).toBe(`${id}+${login}@users.noreply.github.com`);
  });

  test('passes git fsck with identical directories', async () => {
    await fixture.commitFiles({ 'a/same.txt': 'same', 'b/same.txt': 'same', 'a.txt': 'same' });

    expect(() => runGit('fsck', '--strict')).not.toThrow();
  });

  test('creates the first commit of an empty repository', async () => {
    const { name } = await getServer().repositories.create({ name: 'empty', hasReadme: false });
    fixture.client = fixture.session.openRepository({ ...fixture.repository, name });

    const commitId = await fixture.commitFiles({ 'a.txt': 'a' });

    expect(await getServer().repositories.open(name).getHeadId()).toBe(commitId);
  });

  test('takes one request when it follows a commit of the same client', async () => {
    const headId = await fixture.commitFiles({ 'media/2026/a.jpg': 'a' });

    expect(await countRequests(() => commitOn(headId, { 'media/2026/b.jpg': 'b' }))).toBe(1);
  });

  test('succeeds when the refused push repeats one that was applied', async () => {
    const commitId = await commitOn(fixture.initialHeadId, { 'a.txt': 'a' });

    expect(await commitOn(fixture.initialHeadId, { 'a.txt': 'a' })).toBe(commitId);
  });

  test('keeps the files that a truncated listing omits', async () => {
    const headId = await fixture.commitFiles({ 'd/a': 'a', 'd/b': 'b', 'd/c': 'c', e: 'e' });
    getServer().limits.maxTreeEntries = 2;
    fixture.client = fixture.openClient();

    const commitId = await commitOn(headId, { 'd/d': 'd' });

    expect(await fixture.listPaths(commitId)).toEqual([
      'README.md',
      'd/a',
      'd/b',
      'd/c',
      'd/d',
      'e',
    ]);
  });

  test.each(['maxBlobByteCount', 'maxPushByteCount'])('is tooLarge over %s', async (limitName) => {
    getServer().limits[limitName] = 100;

    const commit = fixture.commitFiles({ 'a.txt': 'a'.repeat(1000) });

    await expect(commit).rejects.toMatchObject({ kind: 'rejected', reason: 'tooLarge' });
  });

  test.each<[FaultEffect, string]>([
    [{ type: 'dropResponse' }, 'network'],
    [{ type: 'truncateRequest', byteCount: 150 }, 'network'],
    [{ type: 'truncateResponse', byteCount: 10 }, 'network'],
    [{ type: 'failAfterEffect', status: 502 }, 'server'],
    [{ type: 'fail', status: 429 }, 'rateLimited'],
  ])('classifies the fault %j as %s', async (effect, expectedKind) => {
    addFault(/git-receive-pack/, effect);

    expect(await getOutcome(fixture.commitFiles({ 'a.txt': 'a' }))).toBe(expectedKind);
  });

  test('leaves no scratch file after a failure', async () => {
    addFault(/git-receive-pack/, { type: 'drop' });

    await getOutcome(fixture.commitFiles({ 'a.txt': 'a' }));

    expect(await readdir(fixture.fileStore.resolvePath('tmp'))).toEqual([]);
  });
});

describe('reads', () => {
  test.each([
    [['manifest/a.json'], 1],
    [['manifest/a.json', 'manifest/b.json', 'manifest/c.json'], 3],
  ])('readFiles of %j takes %d requests', async (paths, expectedRequestCount) => {
    const files = Object.fromEntries(paths.map((path) => [path, path]));
    const commitId = await fixture.commitFiles(files);

    const requestCount = await countRequests(() => fixture.readTexts(commitId, paths));

    expect(requestCount).toBe(expectedRequestCount);
  });

  test('readFiles refuses a path outside the repository', async () => {
    const read = fixture.client.readFiles(fixture.initialHeadId, ['../../../user']);

    expect(await getOutcome(read)).toBe('rejected');
  });

  test('listAllFiles downloads no file content', async () => {
    const commitId = await fixture.commitFiles({ photo: new Uint8Array(100_000) });
    getServer().traffic.clearRequests();

    await fixture.client.listAllFiles(commitId);

    expect(getServer().traffic.requests[0].responseByteCount).toBeLessThan(1000);
  });

  test('downloadBlobs does not take a commit for a blob', async () => {
    const downloads = [{ blobId: fixture.initialHeadId, destinationPath: 'out' }];

    expect(await getOutcome(fixture.client.downloadBlobs(downloads))).toBe('notFound');
  });

  test('downloadBlobs leaves no file after a truncated response', async () => {
    const [{ objectId }] = await fixture.client.listDirectory(fixture.initialHeadId, '');
    addFault(/git-upload-pack/, { type: 'truncateResponse', byteCount: 60 });

    await getOutcome(fixture.client.downloadBlobs([{ blobId: objectId, destinationPath: 'out' }]));

    const paths = await readdir(fixture.fileStore.rootDirectory, { recursive: true });
    expect(paths).toEqual(['tmp']);
  });
});

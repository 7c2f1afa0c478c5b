import { ABSENT_OBJECT_ID, ContractFixture, createChanges } from './contract-fixture';
import { CONTRACT_TARGETS } from './contract-targets';

describe.each(CONTRACT_TARGETS)('commits on $name', (target) => {
  const fixture = new ContractFixture(target);

  async function stageFiles(files: Record<string, string>) {
    for (const [path, text] of Object.entries(files)) await fixture.writeLocalFile(path, text);
    return fixture.client.stageFiles(Object.keys(files), 'scratch');
  }

  function commitStagedFiles(expectedHeadId: string, stagedFiles) {
    const changes = [...stagedFiles.blobIds].map(([path, blobId]) => ({
      type: 'writeBlob' as const,
      path: `media/${path}`,
      blobId,
    }));
    return fixture.client.createCommit({ expectedHeadId, message: 'Add', changes, stagedFiles });
  }

  test('makes the new commit the head', async () => {
    const commitId = await fixture.commitFiles({ 'a.txt': 'a' });

    expect(await fixture.client.getHeadId()).toBe(commitId);
  });

  test('keeps the files that a commit does not change', async () => {
    await fixture.commitFiles({ 'media/2026/01/a.jpg': 'a', 'media/2026/02/b.jpg': 'b' });

    const commitId = await fixture.commitFiles({ 'media/2026/01/c.jpg': 'c' });

    expect(await fixture.listPaths(commitId)).toEqual([
      'README.md',
      'media/2026/01/a.jpg',
      'media/2026/01/c.jpg',
      'media/2026/02/b.jpg',
    ]);
  });

  test("keeps the files of another client's commit", async () => {
    const expectedHeadId = await fixture.commitFiles({ 'media/a.jpg': 'a' });
    const changes = createChanges({ 'media/b.jpg': 'b' });

    const request = { expectedHeadId, message: 'Add', changes };
    const commitId = await fixture.openClient().createCommit(request);

    expect(await fixture.listPaths(commitId)).toEqual(['README.md', 'media/a.jpg', 'media/b.jpg']);
  });

  test('applies the last change to a path', async () => {
    const changes = [...createChanges({ 'a.txt': 'first' }), ...createChanges({ 'a.txt': 'last' })];

    const commitId = await fixture.commitChanges(changes);

    expect(await fixture.readTexts(commitId, ['a.txt'])).toEqual({ 'a.txt': 'last' });
  });

  test('removes a directory with its last file', async () => {
    await fixture.commitFiles({ 'media/2026/a.jpg': 'a' });

    const commitId = await fixture.commitFiles({ 'media/2026/a.jpg': null });

    const entries = await fixture.openClient().listDirectory(commitId, '');
    expect(entries.map((entry) => entry.name)).toEqual(['README.md']);
  });

  test('ignores the deletion of a missing path', async () => {
    const commitId = await fixture.commitFiles({ 'absent/a.jpg': null });

    expect(await fixture.listPaths(commitId)).toEqual(['README.md']);
  });

  test('stores any Unicode in a path as text', async () => {
    const path = 'Été 😀/100% "a" #1?.txt';

    const commitId = await fixture.commitFiles({ [path]: 'a' });

    expect(await fixture.readTexts(commitId, [path])).toEqual({ [path]: 'a' });
  });

  test('rejects with conflict when the head has moved', async () => {
    await fixture.commitFiles({ 'a.txt': 'a' });

    const commit = commitStagedFiles(fixture.initialHeadId, await stageFiles({ 'b.jpg': 'b' }));

    await expect(commit).rejects.toMatchObject({ kind: 'conflict' });
  });

  test.each([
    ['no commit', null],
    ['an unknown commit', ABSENT_OBJECT_ID],
  ])('rejects with conflict when the expected head is %s', async (_, expectedHeadId) => {
    const changes = createChanges({ 'a.txt': 'a' });

    const commit = fixture.client.createCommit({ expectedHeadId, message: 'Add', changes });

    await expect(commit).rejects.toMatchObject({ kind: 'conflict' });
  });

  test('rejects a blob that the host lacks', async () => {
    const commit = fixture.commitChanges([
      { type: 'writeBlob', path: 'a.jpg', blobId: ABSENT_OBJECT_ID },
    ]);

    await expect(commit).rejects.toMatchObject({ kind: 'rejected', reason: null });
  });

  test('refers to a blob that the host already has', async () => {
    const [readme] = await fixture.client.listDirectory(fixture.initialHeadId, '');

    const commitId = await fixture.commitChanges([
      { type: 'writeBlob', path: 'copy.md', blobId: readme.objectId },
    ]);

    expect((await fixture.client.listAllFiles(commitId)).get('copy.md')).toBe(readme.objectId);
  });

  test('gives a staged file the id that git gives it', async () => {
    const { blobIds } = await stageFiles({ 'a.txt': 'hello\n' });

    expect(blobIds.get('a.txt')).toBe('ce013625030ba8dba906f756967f9e9ca394464a');
  });

  test('commits staged files whose sources were deleted', async () => {
    const stagedFiles = await stageFiles({ 'a.jpg': 'a' });
    await fixture.fileStore.deletePath('a.jpg');

    const commitId = await commitStagedFiles(fixture.initialHeadId, stagedFiles);

    expect(await fixture.readTexts(commitId, ['media/a.jpg'])).toEqual({ 'media/a.jpg': 'a' });
  });

  test('commits two staged files with equal bytes', async () => {
    const stagedFiles = await stageFiles({ 'a.jpg': 'same', 'b.jpg': 'same' });

    const commitId = await commitStagedFiles(fixture.initialHeadId, stagedFiles);

    expect(await fixture.listPaths(commitId)).toEqual(['README.md', 'media/a.jpg', 'media/b.jpg']);
  });

  test('commits the same staged files again after a conflict', async () => {
    const stagedFiles = await stageFiles({ 'b.jpg': 'b' });
    const headId = await fixture.commitFiles({ 'media/a.jpg': 'a' });
    await expect(commitStagedFiles(fixture.initialHeadId, stagedFiles)).rejects.toThrow();

    const commitId = await commitStagedFiles(headId, stagedFiles);

    expect(await fixture.listPaths(commitId)).toEqual(['README.md', 'media/a.jpg', 'media/b.jpg']);
  });

  test('rejects with AbortError when the signal is aborted', async () => {
    const commit = fixture.client.createCommit({
      expectedHeadId: fixture.initialHeadId,
      message: 'Add',
      changes: createChanges({ 'a.txt': 'a' }),
      signal: AbortSignal.abort(),
    });

    await expect(commit).rejects.toMatchObject({ name: 'AbortError' });
  });
});

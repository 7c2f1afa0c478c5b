import { ContractFixture } from './contract-fixture';
import { CONTRACT_TARGETS, CONTROLLABLE_TARGETS } from './contract-targets';

describe.each(CONTRACT_TARGETS)('repositories on $name', (target) => {
  const fixture = new ContractFixture(target);

  test('creates a private repository for the signed-in user', async () => {
    const owner = await fixture.session.getUser();

    expect(fixture.repository).toMatchObject({ owner, isPrivate: true, isArchived: false });
  });

  test('starts a repository with only README.md', async () => {
    expect(await fixture.listPaths(fixture.initialHeadId)).toEqual(['README.md']);
  });

  test('rejects a name that is taken', async () => {
    const creation = fixture.session.createRepository(fixture.repository.name);

    await expect(creation).rejects.toMatchObject({ kind: 'rejected', reason: 'alreadyExists' });
  });

  test('finds a repository by name', async () => {
    const { owner, name } = fixture.repository;

    expect(await fixture.session.findRepository(owner.login, name)).toEqual(fixture.repository);
  });

  test('finds a repository by id', async () => {
    const repository = await fixture.session.findRepositoryById(fixture.repository.id);

    expect(repository).toEqual(fixture.repository);
  });

  test('returns null for an unknown name', async () => {
    const { owner, name } = fixture.repository;

    expect(await fixture.session.findRepository(owner.login, `${name}-absent`)).toBeNull();
  });

  test('returns null for an unknown id', async () => {
    expect(await fixture.session.findRepositoryById(999_999_999_999)).toBeNull();
  });

  test('rejects with notFound for the head of a missing repository', async () => {
    const name = `${fixture.repository.name}-absent`;

    const client = fixture.session.openRepository({ ...fixture.repository, name });

    await expect(client.getHeadId()).rejects.toMatchObject({ kind: 'notFound' });
  });
});

describe.each(CONTROLLABLE_TARGETS)('repository states on $name', (target) => {
  const fixture = new ContractFixture(target);

  test('follows a rename', async () => {
    const { id, owner, name } = fixture.repository;
    await fixture.connection.renameRepository('renamed');

    const repository = await fixture.session.findRepository(owner.login, name);

    expect(repository).toMatchObject({ id, name: 'renamed' });
  });

  test('commits through the previous name of a renamed repository', async () => {
    await fixture.connection.renameRepository('renamed');

    const commitId = await fixture.commitFiles({ 'a.txt': 'a' });

    expect(await fixture.readTexts(commitId, ['a.txt'])).toEqual({ 'a.txt': 'a' });
  });

  test('reads the head of an archived repository', async () => {
    fixture.connection.archiveRepository();

    expect(await fixture.client.getHeadId()).toBe(fixture.initialHeadId);
  });

  test.each([
    ['archived', 'archiveRepository'],
    ['overQuota', 'exceedQuota'],
  ] as const)('rejects a commit with the reason %s', async (reason, action) => {
    fixture.connection[action]();

    const commit = fixture.commitFiles({ 'a.txt': 'a' });

    await expect(commit).rejects.toMatchObject({ kind: 'rejected', reason });
  });
});

import { HOUR_MS, MINUTE_MS } from '../../dev/local-github-server/limits';
import { REPOSITORY_PATH, ServerFixture } from './server-fixture';

const fixture = new ServerFixture();

function putFile(filePath: string, sha?: string) {
  const json = { message: 'Write', content: btoa('content'), sha };
  return fixture.sendRequest(`${REPOSITORY_PATH}/contents/${filePath}`, { method: 'PUT', json });
}

describe('creation', () => {
  test('auto_init commits a README', async () => {
    await fixture.sendRequest('/user/repos', { json: { name: 'photo-library', auto_init: true } });

    expect(await fixture.server.repositories.open().listFiles()).toEqual(['README.md']);
  });

  test('a repository is public by default', async () => {
    const repository = await fixture.requestJson('/user/repos', { json: { name: 'notes' } });

    expect(repository.private).toBe(false);
  });

  test('the tree of an empty repository is a conflict', async () => {
    await fixture.server.repositories.create({ hasReadme: false });

    expect((await fixture.sendRequest(`${REPOSITORY_PATH}/git/trees/main`)).status).toBe(409);
  });
});

describe('with a repository', () => {
  beforeEach(() => fixture.server.repositories.create());

  test('the previous name redirects to the renamed repository', async () => {
    await fixture.server.repositories.rename('pictures');

    const response = await fixture.sendRequest(REPOSITORY_PATH);

    expect(response.status).toBe(301);
    expect((await fixture.requestJson(response.headers.get('location'))).name).toBe('pictures');
  });

  test('a deleted repository is not found', async () => {
    await fixture.server.repositories.delete();

    expect((await fixture.sendRequest(REPOSITORY_PATH)).status).toBe(404);
  });

  test("another user's repository is not found", async () => {
    const otherUser = { id: 2, login: 'other-user' };
    fixture.accessToken = fixture.server.authorization.issueTokens(otherUser).accessToken;

    expect((await fixture.sendRequest(REPOSITORY_PATH)).status).toBe(404);
  });

  test.each([
    ['isArchived', 'Repository was archived so is read-only.'],
    ['isBlocked', 'Repository access blocked'],
    ['isOverQuota', 'Repository is above its size quota.'],
  ])('%s refuses a write with 403', async (setting, message) => {
    fixture.server.repositories.update({ [setting]: true });

    expect(await (await putFile('a.txt')).json()).toMatchObject({ status: '403', message });
  });

  test.each([
    ['a new path', 'a.txt', undefined, 201],
    ['an existing path without sha', 'README.md', undefined, 422],
    ['an existing path with a stale sha', 'README.md', '0'.repeat(40), 409],
  ])('a write to %s has the documented status', async (_name, filePath, sha, expectedStatus) => {
    expect((await putFile(filePath, sha)).status).toBe(expectedStatus);
  });

  test('a file over the inline limit has empty JSON content', async () => {
    fixture.server.limits.maxInlineContentByteCount = 4;

    const file = await fixture.requestJson(`${REPOSITORY_PATH}/contents/README.md`);

    expect(file).toMatchObject({ content: '', encoding: 'none', size: 16 });
  });

  test('the raw media type returns the bytes at the given commit', async () => {
    const git = fixture.server.repositories.open();
    const commit = await git.commitFiles('First', { 'a.txt': 'first' });
    await git.commitFiles('Second', { 'a.txt': 'second' });

    const response = await fixture.sendRequest(
      `${REPOSITORY_PATH}/contents/a.txt?ref=${commit.id}`,
      { headers: { accept: 'application/vnd.github.raw+json' } },
    );

    expect(await response.text()).toBe('first');
  });

  test('download_url serves a range without credentials', async () => {
    const file = await fixture.requestJson(`${REPOSITORY_PATH}/contents/README.md`);

    const response = await fetch(file.download_url, { headers: { range: 'bytes=2-6' } });

    expect(await response.text()).toBe('photo');
  });

  test('the commits of a path leave out those that did not change it', async () => {
    const git = fixture.server.repositories.open();
    const commit = await git.commitFiles('Add a', { 'a.txt': 'a' });
    await git.commitFiles('Add b', { 'b.txt': 'b' });

    const commits = await fixture.requestJson(`${REPOSITORY_PATH}/commits?path=a.txt`);

    expect(commits).toMatchObject([{ sha: commit.id }]);
  });

  test('a write over the secondary limit gets retry-after', async () => {
    fixture.server.limits.restWritesPerMinute = 1;
    await putFile('a.txt');

    const response = await putFile('b.txt');

    expect(response.status).toEqual(403);
    expect(response.headers.get('retry-after')).toEqual('60');
  });

  test('writes resume when the secondary window has passed', async () => {
    fixture.server.limits.restWritesPerMinute = 1;
    await putFile('a.txt');

    fixture.clock.advanceTime(MINUTE_MS);

    expect((await putFile('b.txt')).status).toBe(201);
  });

  test('a request over the primary limit gets the reset time', async () => {
    fixture.server.limits.restRequestsPerHour = 1;
    await fixture.sendRequest('/user');

    const response = await fixture.sendRequest('/user');

    expect(response.status).toBe(403);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'x-ratelimit-remaining': '0',
      'x-ratelimit-reset': String((fixture.clock.getTimeMs() + HOUR_MS) / 1000),
    });
  });
});

import { createTestServices } from '../../../test/fakes/create-test-services';
import { createManifestEntry } from '../../../test/support/create-manifest-entry';
import { createTestApp } from '../../../test/support/launch-app';
import { listFileNames } from '../../../test/support/read-library';
import { createIndexFiles } from '../../../test/support/seed-library';

const LIBRARY_PATHS = ['README.md', 'albums.json', 'manifest.json'];

async function runSetup(services, options) {
  const app = await createTestApp({ services });
  await app.account.signIn(services.codeHostServer.issueTokens());
  await app.repositorySetup.run(options);
  return app;
}

function createServices(files) {
  const services = createTestServices();
  return { services, repository: services.codeHostServer.createRepository('photo-library', files) };
}

const getFailure = (app) => app.repositorySetup.state.getState().failure;

test('creates the library files in a new repository', async () => {
  const services = createTestServices();

  await runSetup(services);

  expect(services.codeHostServer.getRepository().listPaths().sort()).toEqual(LIBRARY_PATHS);
});

test.each([
  ['no commit', undefined],
  ['only the generated README', { 'README.md': '# photo-library\n' }],
])('initialises a repository with %s', async (_name, files) => {
  const { services, repository } = createServices(files);

  await runSetup(services);

  expect(repository.listPaths().sort()).toEqual(LIBRARY_PATHS);
});

test('creates one library when two phones set up at once', async () => {
  const services = createTestServices();
  const otherServices = createTestServices({ codeHostServer: services.codeHostServer });

  const apps = await Promise.all([runSetup(services), runSetup(otherServices)]);

  expect(apps.map(getFailure)).toEqual([null, null]);
});

test('shows the latest records of an existing library before any segment is read', async () => {
  const { services } = createServices(
    createIndexFiles(
      [createManifestEntry({ fileName: 'new.jpg' })],
      [[createManifestEntry({ fileName: 'old.jpg' })]],
    ),
  );

  const app = await runSetup(services);

  expect(await listFileNames(app, { type: 'cloud' })).toEqual(['new.jpg']);
});

describe.each([
  ['source code', { 'index.js': '' }, 'unrelatedContent'],
  ['a web app manifest', { 'manifest.json': '{}', 'index.html': '' }, 'unrelatedContent'],
  ['a README of its own', { 'README.md': '# Notes\n\nOne.\n\nTwo.\n' }, 'unrelatedContent'],
  ['a corrupt manifest', { ...createIndexFiles([]), 'manifest.json': '{' }, 'unreadableIndex'],
  ['media and no index file', { 'media/2024/05/a.jpg': 'a' }, 'unreadableIndex'],
])('a repository with %s', (_name, files, expectedProblem) => {
  test(`is reported as ${expectedProblem}`, async () => {
    const { services } = createServices(files);

    const app = await runSetup(services);

    expect(getFailure(app)).toEqual({ kind: 'repositoryUnavailable', problem: expectedProblem });
  });

  test('is not written', async () => {
    const { services, repository } = createServices(files);
    const { headId } = repository;

    await runSetup(services);

    expect(repository.headId).toBe(headId);
  });
});

test('refuses a public repository', async () => {
  const { services, repository } = createServices(undefined);
  repository.isPrivate = false;

  const app = await runSetup(services);

  expect(getFailure(app)).toEqual({ kind: 'repositoryUnavailable', problem: 'public' });
  expect(repository.headId).toBeNull();
});

test('creates the library after the user renames an unrelated repository', async () => {
  const { services, repository } = createServices({ 'index.js': '' });
  const app = await runSetup(services);
  repository.renameRepository('old-project');

  await app.repositorySetup.run();

  expect(services.codeHostServer.getRepository().listPaths().sort()).toEqual(LIBRARY_PATHS);
});

test('finds a renamed library from a new phone', async () => {
  const { services, repository } = createServices(createIndexFiles([]));
  repository.renameRepository('family-photos');

  const app = await runSetup(services);

  expect(app.account.state.getState().repositoryName).toBe('family-photos');
});

test('writes albums.json when the library never had one', async () => {
  const { services, repository } = createServices({
    'manifest.json': createIndexFiles([])['manifest.json'],
  });

  await runSetup(services);

  expect(repository.readJson('albums.json')).toEqual({ version: 1, albums: [] });
});

test('restores a corrupt manifest from the history when the user asks', async () => {
  const entry = createManifestEntry({ fileName: 'a.jpg' });
  const { services, repository } = createServices(createIndexFiles([entry]));
  repository.writeFile('manifest.json', '{');

  const app = await runSetup(services, { shouldRecoverIndex: true });

  expect(await listFileNames(app, { type: 'cloud' })).toEqual(['a.jpg']);
});
